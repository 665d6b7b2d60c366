import { useEffect, useState } from "react";
import { Animated, Easing, useWindowDimensions } from "react-native";

import { useAppStore } from "../../store/useAppStore";

const SLIDE_MS = 260;

function slideTo(offset, toValue, isInstant, onEnd) {
  if (isInstant) {
    offset.setValue(toValue);
    onEnd?.();
    return;
  }
  const config = { toValue, duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };
  Animated.timing(offset, { ...config, useNativeDriver: true }).start(onEnd);
}

/** `offset` is the sheet's distance below its open position. It slides in on mount. */
export default function useSheetMotion() {
  const { height } = useWindowDimensions();
  const isInstant = useAppStore((state) => state.isReduceMotionEnabled);
  const [offset] = useState(() => new Animated.Value(isInstant ? 0 : height));
  useEffect(() => slideTo(offset, 0, isInstant), [offset, isInstant]);

  return {
    offset,
    backdropOpacity: offset.interpolate({ inputRange: [0, height], outputRange: [1, 0] }),
    slideIn: () => slideTo(offset, 0, isInstant),
    slideOut: (onEnd) => slideTo(offset, height, isInstant, onEnd),
  };
}
