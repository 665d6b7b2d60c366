import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 375;
const MAX_REGULAR_FONT_SCALE = 1.35;

/** `isNarrow` holds when a line fits few characters, through a small phone or large text. */
export default function useTextLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
  };
}
