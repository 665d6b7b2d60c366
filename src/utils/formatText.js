export const DAY_TYPE_LABELS = {
  working: "Working day",
  holiday: "Holiday",
  pto: "PTO",
  nonworking: "Non-working day",
};

export const SOURCE_LABELS = { auto: "Auto", manual: "Manual" };

export function pluralizeNoun(count, noun) {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 day", "2 days" */
export function formatCount(count, noun) {
  return `${count} ${pluralizeNoun(count, noun)}`;
}

export function roundToDecimals(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
}

/** "A", "A and B", "A, B and C" */
export function formatList(labels) {
  if (labels.length < 2) return labels.join("");
  return `${labels.slice(0, -1).join(", ")} and ${labels.at(-1)}`;
}
