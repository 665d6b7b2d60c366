import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

import Text from "./Text";

/** Text that screen readers read out when it changes. iOS has no live regions. */
export default function LiveText({ children, ...props }) {
  const previousText = useRef(children);
  useEffect(() => {
    if (children !== previousText.current) AccessibilityInfo.announceForAccessibility(children);
    previousText.current = children;
  }, [children]);
  return <Text {...props}>{children}</Text>;
}
