import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";

import { getMonthStart } from "../../domain/dates";
import { useAppStore } from "../../store/useAppStore";
import useDrag from "../ui/useDrag";
import WeekdayLabels from "./WeekdayLabels";

const SWIPE_DISTANCE = 48;
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

/**
 * One month in the phone's week order. `dayComponent` gets the date's entry of `markings` as its
 * `marking` prop. `onStep` gets -1 or 1 for a swipe.
 */
export default function CalendarGrid({ month, markings, dayComponent, onDatePress, onStep }) {
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  // While this keeps its identity, the library renders only the days whose marking changed.
  const handleDayPress = useCallback(({ dateString }) => onDatePress(dateString), [onDatePress]);
  // The library's enableSwipeMonths also claims vertical drags, which the page needs for scrolling.
  const swipeProps = useDrag("x", {
    onEnd: (distance) => Math.abs(distance) > SWIPE_DISTANCE && onStep(distance < 0 ? 1 : -1),
  });
  return (
    <View testID="calendar-grid" {...swipeProps} style={styles.grid}>
      <Calendar
        key={month}
        current={getMonthStart(month)}
        firstDay={firstWeekday}
        markedDates={markings}
        dayComponent={dayComponent}
        customHeader={WeekdayLabels}
        onDayPress={handleDayPress}
        hideExtraDays
        disableMonthChange
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -3 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
