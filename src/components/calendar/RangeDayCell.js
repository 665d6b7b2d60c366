import { StyleSheet } from "react-native";

import { CORNER_RADII, MIN_TOUCH_SIZE } from "../../constants/dimensions";
import { useToday } from "../../store/useAppStore";
import useTheme from "../../store/useTheme";
import { formatLongDate } from "../../utils/formatDate";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const APPEARANCES = {
  boundary: { background: "accent", color: "onAccent" },
  inside: { background: "accentTint", color: "accent" },
  outside: { background: "transparent", color: "text" },
};

/** The `dayComponent` of DateRangeField. */
export default function RangeDayCell({ date, marking, onPress }) {
  const { colors } = useTheme();
  const isToday = useToday() === date.dateString;
  const { background, color } = APPEARANCES[marking.position];
  const borderColor = isToday ? colors.accent : colors.transparent;
  return (
    <Touchable
      aria-label={formatLongDate(date.dateString)}
      aria-selected={marking.position !== "outside"}
      onPress={() => onPress(date)}
      style={[styles.cell, { backgroundColor: colors[background], borderColor }]}
    >
      <Text variant="bannerTitle" color={color} isCentered isCompact>
        {date.day}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: "stretch",
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    margin: 1,
    borderWidth: 1,
    borderRadius: CORNER_RADII.cell,
  },
});
