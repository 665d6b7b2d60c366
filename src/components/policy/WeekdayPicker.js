import { StyleSheet } from "react-native";

import { CORNER_RADII } from "../../constants/dimensions";
import { toggleItem } from "../../domain/collections";
import { listWeekdays } from "../../domain/dates";
import { useAppStore, useDevice } from "../../store/useAppStore";
import useTheme from "../../store/useTheme";
import { formatShortWeekday, formatWeekday } from "../../utils/formatDate";
import Icon from "../ui/Icon";
import Stack from "../ui/Stack";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export default function WeekdayPicker({ label, value, onChange }) {
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const firstWeekday = useAppStore((state) => state.firstWeekday);

  function toggleWeekday(weekday) {
    haptics.playSelection();
    onChange(toggleItem(value, weekday).sort());
  }

  return (
    <Stack isRow gap={5}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isChecked = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isChecked}
            aria-label={`${label}: ${formatWeekday(weekday)}`}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.day, { backgroundColor: isChecked ? colors.accent : colors.inset }]}
          >
            <Text
              variant="captionStrong"
              color={isChecked ? "onAccent" : "textSecondary"}
              isCompact
            >
              {formatShortWeekday(weekday)}
            </Text>
            <Icon
              name={isChecked ? "checkmark" : "add"}
              size={12}
              color={isChecked ? "onAccent" : "textMuted"}
            />
          </Touchable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 48,
    borderRadius: CORNER_RADII.cell,
  },
});
