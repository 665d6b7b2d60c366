const MAX_HOLIDAY_NAME_LENGTH = 80;

/** Puts `text` on one line of at most MAX_HOLIDAY_NAME_LENGTH UTF-16 code units. */
export function formatHolidayName(text) {
  const name = text.replace(/\s+/g, " ").trim();
  if (name.length <= MAX_HOLIDAY_NAME_LENGTH) return name;
  // The slice can end in the first half of a surrogate pair.
  return `${name.slice(0, MAX_HOLIDAY_NAME_LENGTH - 1).replace(/[ \uD800-\uDBFF]$/, "")}…`;
}
