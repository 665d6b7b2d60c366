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
    icon: "moon",
    iconColor: "switchOff",
  },
  selected: { background: "accent", color: "onAccent", icon: "checkmark" },
};

export function getAppearanceName(day) {
  return day.status === "missed" && day.isRequired ? "missedRequired" : day.status;
}
