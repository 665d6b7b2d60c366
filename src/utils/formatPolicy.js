import { splitIntoRuns } from "../domain/collections";
import { listWeekdays } from "../domain/dates";
import { formatShortWeekday } from "./formatDate";
import { pluralizeNoun } from "./formatText";

/** "days a week", "days a month" or "% of working days" */
export function formatPolicyUnit(type, value) {
  if (type === "percent") return "% of working days";
  return `${pluralizeNoun(value, "day")} a ${type === "per_week" ? "week" : "month"}`;
}

/** "Mon–Fri" or "Mon, Tue, Thu" */
function formatWorkdays(workdays, firstWeekday) {
  const orderedDays = listWeekdays(firstWeekday).filter((weekday) => workdays.includes(weekday));
  return splitIntoRuns(orderedDays, (previous, weekday) => weekday === (previous + 1) % 7)
    .map((run) => run.map(formatShortWeekday))
    .map((labels) => (labels.length > 2 ? `${labels[0]}–${labels.at(-1)}` : labels.join(", ")))
    .join(", ");
}

/** "3 days a week · Mon–Fri" */
export function formatPolicy({ type, value, workdays }, firstWeekday) {
  const separator = type === "percent" ? "" : " ";
  const rate = `${value}${separator}${formatPolicyUnit(type, value)}`;
  return `${rate} · ${formatWorkdays(workdays, firstWeekday)}`;
}
