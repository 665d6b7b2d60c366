import DayCell from "../calendar/DayCell";

/** The `dayComponent` of MonthGridCard. */
export default function MonthDayCell({ date, marking, onPress }) {
  return (
    <DayCell day={marking.day} isSelected={marking.isSelected} onPress={() => onPress(date)} />
  );
}
