import { useContext, useRef } from "react";
import { View } from "react-native";

import ErrorText from "./ErrorText";
import { ScrollRevealContext } from "./useScrollReveal";

/** An error that scrolls into view as it appears. */
export default function FieldError({ message }) {
  const { revealView } = useContext(ScrollRevealContext);
  const viewRef = useRef(null);
  return (
    <View ref={viewRef} onLayout={() => revealView(viewRef)}>
      <ErrorText message={message} />
    </View>
  );
}
