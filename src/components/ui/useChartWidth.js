import { useWindowDimensions } from "react-native";

import { CARD_PADDING, SCREEN_PADDING } from "../../constants/dimensions";

const CARD_BORDER_WIDTH = 1;

/** Returns the inner width of a full-width Card, so that a chart is right on its first frame. */
export default function useChartWidth() {
  return useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING + CARD_BORDER_WIDTH);
}
