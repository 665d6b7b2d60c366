import { StyleSheet } from "react-native";

import CalendarGrid from "../calendar/CalendarGrid";
import DayLegend from "../calendar/DayLegend";
import { describeMissedRequiredDays } from "../calendar/describeDays";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Note from "../ui/Note";
import Stack from "../ui/Stack";
import MonthDayCell from "./MonthDayCell";

/** `selectedDates` is null outside selection mode; `onShowCurrent` is null in the current month. */
export default function MonthGridCard({
  summary,
  selectedDates,
  onDatePress,
  onStep,
  onSelect,
  onShowCurrent,
}) {
  const { month, days } = summary;
  const markings = Object.fromEntries(
    days.map((day) => [day.date, { day, isSelected: selectedDates?.includes(day.date) }]),
  );
  const missedNote = describeMissedRequiredDays(days);
  return (
    <Card>
      <CalendarGrid
        month={month}
        markings={markings}
        dayComponent={MonthDayCell}
        onDatePress={onDatePress}
        onStep={onStep}
      />
      <DayLegend days={days} />
      {missedNote && <Note>{missedNote}</Note>}
      {(!selectedDates || onShowCurrent) && (
        <Stack isRow isWrapping gap={8}>
          {!selectedDates && (
            <Button
              isSmall
              variant="tonal"
              icon="checkmark-done"
              label="Select days"
              onPress={onSelect}
              style={styles.action}
            />
          )}
          {onShowCurrent && (
            <Button
              isSmall
              variant="tonal"
              icon="today-outline"
              label="This month"
              aria-label="Back to this month"
              onPress={onShowCurrent}
              style={styles.action}
            />
          )}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
