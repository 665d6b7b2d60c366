import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { addDays, getDayOfMonth, getMonth, getYear } from "../domain/dates";

const SUNDAY_DATE = "2023-01-01";

// parseISO reads a date or month as local midnight, so formatting gives the same date back.
const formatWithPattern = (dateOrMonth, pattern) => format(parseISO(dateOrMonth), pattern);

/** "Wednesday 17 March" */
export const formatLongDate = (date) => formatWithPattern(date, "EEEE d MMMM");

/** "Wed 17 Mar" */
export const formatShortDate = (date) => formatWithPattern(date, "EEE d MMM");

/** "17 March" */
export const formatDayAndMonth = (date) => formatWithPattern(date, "d MMMM");

/** "Wed 17 Mar 2027" */
export const formatFullDate = (date) => formatWithPattern(date, "EEE d MMM yyyy");

/** "March" */
export const formatMonthName = (month) => formatWithPattern(month, "MMMM");

/** "Mar" */
const formatShortMonthName = (month) => formatWithPattern(month, "MMM");

/** "March 2027" */
export const formatMonthAndYear = (month) => formatWithPattern(month, "MMMM yyyy");

/** "Wednesday" for weekday 3 */
export const formatWeekday = (weekday) => formatWithPattern(addDays(SUNDAY_DATE, weekday), "EEEE");

/** "Wed" for weekday 3 */
export const formatShortWeekday = (weekday) => formatWeekday(weekday).slice(0, 3);

/** "today", "yesterday" or "Wednesday 17 March" */
export function formatRelativeDate(date, today) {
  if (date === today) return "today";
  return date === addDays(today, -1) ? "yesterday" : formatLongDate(date);
}

/** "Fri 26 Mar 2027", "11–12 Mar 2027", "29 Mar – 2 Apr 2027" or "24 Dec 2027 – 2 Jan 2028" */
export function formatDateRange(startDate, endDate) {
  if (startDate === endDate) return formatFullDate(startDate);
  const endLabel = formatWithPattern(endDate, "d MMM yyyy");
  if (getMonth(startDate) === getMonth(endDate)) return `${getDayOfMonth(startDate)}–${endLabel}`;
  const pattern = getYear(startDate) === getYear(endDate) ? "d MMM" : "d MMM yyyy";
  return `${formatWithPattern(startDate, pattern)} – ${endLabel}`;
}

/** "Jan–Mar 2027" or "Nov 2026 – Jan 2027" */
export function formatMonthRange(firstMonth, lastMonth) {
  const lastLabel = formatWithPattern(lastMonth, "MMM yyyy");
  return getYear(firstMonth) === getYear(lastMonth)
    ? `${formatShortMonthName(firstMonth)}–${lastLabel}`
    : `${formatWithPattern(firstMonth, "MMM yyyy")} – ${lastLabel}`;
}
