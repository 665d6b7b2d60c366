import { formatLongDate, formatShortDate } from "../../utils/formatDate";
import { formatList, pluralizeNoun } from "../../utils/formatText";

// The values are palette keys. Each status has its own icon or outline, so none relies on color.
export const DAY_APPEARANCES = {
  attended: {
    label: "Office",
    description: "office day",
    background: "success",
    color: "onSuccess",
    icon: "business",
  },
  holiday: {
    label: "Holiday",
    description: "holiday",
    background: "holidayTint",
    color: "holiday",
    icon: "flag",
  },
  pto: {
    label: "PTO",
    description: "PTO",
    background: "warningTint",
    color: "warning",
    icon: "sunny",
  },
  missed: {
    label: "Missed",
    description: "missed working day",
    background: "inset",
    color: "textSecondary",
    icon: "remove",
  },
  missedRequired: {
    label: "Required, missed",
    description: "missed",
    background: "inset",
    color: "textSecondary",
    icon: "close",
  },
  planned: {
    label: "Planned",
    description: "planned office day",
    background: "accentTint",
    color: "accent",
    icon: "business-outline",
    border: "accent",
    isDashed: true,
  },
  open: { description: "working day", background: "transparent", color: "text", border: "border" },
  nonworking: {
    label: "Non-working",
    description: "non-working day",
    background: "transparent",
    color: "textMuted",
  },
  selected: { background: "accent", color: "onAccent", icon: "checkmark" },
};

export function getAppearanceName(day) {
  return day.status === "missed" && day.isRequired ? "missedRequired" : day.status;
}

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
