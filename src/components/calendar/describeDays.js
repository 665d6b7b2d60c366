import { formatLongDate, formatShortDate } from "../../utils/formatDate";
import { formatList, pluralizeNoun } from "../../utils/formatText";
import { DAY_APPEARANCES, getAppearanceName } from "./dayAppearance";

export function describeDay(day, isToday) {
  return [
    formatLongDate(day.date),
    isToday && "today",
    day.isRequired && "required",
    DAY_APPEARANCES[getAppearanceName(day)].description,
    day.holidayName,
  ]
    .filter(Boolean)
    .join(", ");
}

/** Returns a sentence that names the missed required days, or null if there are none. */
export function describeMissedRequiredDays(days) {
  const dates = days
    .filter((day) => getAppearanceName(day) === "missedRequired")
    .map((day) => day.date);
  if (dates.length === 0) return null;
  return `${pluralizeNoun(dates.length, "Required day")} missed: ${formatList(dates.map(formatShortDate))}.`;
}
