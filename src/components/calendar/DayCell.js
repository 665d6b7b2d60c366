import { StyleSheet, View } from "react-native";

import { CORNER_RADII } from "../../constants/dimensions";
import { getDayOfMonth } from "../../domain/dates";
import { useToday } from "../../store/useAppStore";
import useTheme from "../../store/useTheme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import useTextLayout from "../ui/useTextLayout";
import DaySwatch from "./DaySwatch";
import RequiredDot from "./RequiredDot";
import { DAY_APPEARANCES, getAppearanceName } from "./dayAppearance";
import { describeDay } from "./describeDays";

/** `isSelected` is undefined outside selection mode. */
export default function DayCell({ day, isSelected, onPress }) {
  const { colors } = useTheme();
  const borderRadius = useTextLayout().isNarrow ? CORNER_RADII.narrowCell : CORNER_RADII.cell;
  const isToday = useToday() === day.date;
  const appearance = DAY_APPEARANCES[isSelected ? "selected" : getAppearanceName(day)];
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={describeDay(day, isToday)}
      onPress={() => onPress(day.date)}
      style={[
        styles.outline,
        {
          borderRadius: borderRadius + 3,
          borderColor: isToday ? colors.accent : colors.transparent,
        },
      ]}
    >
      <DaySwatch appearance={appearance} style={[styles.cell, { borderRadius }]}>
        <Text variant="bannerTitle" color={appearance.color} isCompact>
          {getDayOfMonth(day.date)}
        </Text>
        <View style={styles.icon}>
          {appearance.icon && (
            <Icon
              name={appearance.icon}
              size={12}
              color={appearance.iconColor ?? appearance.color}
            />
          )}
        </View>
      </DaySwatch>
      {day.isRequired && <RequiredDot style={styles.requiredDot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: {
    alignSelf: "stretch",
    padding: 1,
    borderWidth: 2,
  },
  cell: { paddingTop: 6, paddingBottom: 3 },
  icon: { height: 14, justifyContent: "center" },
  requiredDot: { position: "absolute", top: -1, right: -1 },
});
