import { StyleSheet, View } from "react-native";

import Icon from "../ui/Icon";
import Stack from "../ui/Stack";
import Text from "../ui/Text";
import DaySwatch from "./DaySwatch";
import RequiredDot from "./RequiredDot";
import { DAY_APPEARANCES, getAppearanceName } from "./dayAppearance";

const PERMANENT_ENTRIES = ["attended", "holiday", "pto", "missed", "nonworking"];
const OPTIONAL_ENTRIES = ["planned", "missedRequired"];

function renderEntry(label, symbol) {
  return (
    <Stack key={label} isRow gap={5}>
      {symbol}
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Stack>
  );
}

function renderSwatch(appearance) {
  return (
    <DaySwatch appearance={appearance} style={styles.swatch}>
      <Icon name={appearance.icon} size={11} color={appearance.iconColor ?? appearance.color} />
    </DaySwatch>
  );
}

export default function DayLegend({ days }) {
  const shownNames = days.map(getAppearanceName);
  const names = [
    ...PERMANENT_ENTRIES,
    ...OPTIONAL_ENTRIES.filter((name) => shownNames.includes(name)),
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {names.map((name) =>
        renderEntry(DAY_APPEARANCES[name].label, renderSwatch(DAY_APPEARANCES[name])),
      )}
      {days.some((day) => day.isRequired) && renderEntry("Required", <RequiredDot />)}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 6 },
  swatch: { justifyContent: "center", width: 18, height: 18, borderRadius: 6 },
});
