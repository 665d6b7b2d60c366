import { StyleSheet, View } from "react-native";

import { listWeekdays } from "../../domain/dates";
import { useAppStore } from "../../store/useAppStore";
import { formatWeekday } from "../../utils/formatDate";
import Text from "../ui/Text";

export default function WeekdayLabels() {
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <Text
          key={weekday}
          variant="captionStrong"
          color="textMuted"
          isCentered
          isCompact
          style={styles.label}
        >
          {formatWeekday(weekday)[0]}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginBottom: 2 },
  label: { flex: 1 },
});
