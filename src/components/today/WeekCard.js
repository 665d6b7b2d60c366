import { StyleSheet, View } from "react-native";

import { formatCount, roundToDecimals } from "../../utils/formatText";
import DayCell from "../calendar/DayCell";
import WeekdayLabels from "../calendar/WeekdayLabels";
import { describeMissedRequiredDays } from "../calendar/describeDays";
import Card from "../ui/Card";
import Note from "../ui/Note";

export default function WeekCard({ week, onShowDay }) {
  const goal = formatCount(roundToDecimals(week.goal, 1), "day");
  const progress = week.goal === 0 ? "No days needed" : `${week.attended} of ${goal}`;
  const missedNote = describeMissedRequiredDays(week.days);
  return (
    <Card title="This week" trailing={<Note>{progress}</Note>} style={styles.card}>
      <View style={styles.strip}>
        <WeekdayLabels />
        <View style={styles.days}>
          {week.days.map((day) => (
            <View key={day.date} style={styles.day}>
              <DayCell day={day} onPress={onShowDay} />
            </View>
          ))}
        </View>
      </View>
      {missedNote && <Note>{missedNote}</Note>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 13 },
  strip: { marginHorizontal: -3 },
  days: { flexDirection: "row" },
  day: { flex: 1 },
});
