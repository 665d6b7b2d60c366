// Arithmetic on dates ("YYYY-MM-DD") and months ("YYYY-MM"). It runs in UTC, so no result
// depends on the phone's time zone. Both formats sort chronologically as strings.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const padNumber = (number) => (number < 10 ? `0${number}` : `${number}`);

export function toUtcMidnightMs(date) {
  return Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)));
}

export function toUtcDate(epochMs) {
  const value = new Date(epochMs);
  const month = padNumber(value.getUTCMonth() + 1);
  return `${value.getUTCFullYear()}-${month}-${padNumber(value.getUTCDate())}`;
}

export function isValidDate(value) {
  return (
    typeof value === "string" &&
    /^\d{4}-\d{2}-\d{2}$/.test(value) &&
    toUtcDate(toUtcMidnightMs(value)) === value
  );
}

/** Dates that can be stored. The bounds limit how many months History and a restore calculate. */
export function isSupportedDate(value) {
  return isValidDate(value) && value >= "1900-01-01" && value <= "2099-12-31";
}

export function addDays(date, dayCount) {
  return toUtcDate(toUtcMidnightMs(date) + dayCount * DAY_MS);
}

/** Counts the dates from `startDate` to `endDate`, both included. */
export function countDates(startDate, endDate) {
  return (toUtcMidnightMs(endDate) - toUtcMidnightMs(startDate)) / DAY_MS + 1;
}

export function listDates(startDate, endDate) {
  const dates = [];
  const endMs = toUtcMidnightMs(endDate);
  for (let epochMs = toUtcMidnightMs(startDate); epochMs <= endMs; epochMs += DAY_MS) {
    dates.push(toUtcDate(epochMs));
  }
  return dates;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return new Date(toUtcMidnightMs(date)).getUTCDay();
}

export function getWeekStart(date, firstWeekday) {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function listWeekdays(firstWeekday) {
  return [0, 1, 2, 3, 4, 5, 6].map((index) => (firstWeekday + index) % 7);
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth) {
  return Number(dateOrMonth.slice(0, 4));
}

/** Returns 1 for January through 12 for December. */
export function getMonthNumber(dateOrMonth) {
  return Number(dateOrMonth.slice(5, 7));
}

export function addMonths(month, monthCount) {
  return getMonth(toUtcDate(Date.UTC(getYear(month), getMonthNumber(month) - 1 + monthCount)));
}

export function getMonthStart(month) {
  return `${month}-01`;
}

export function getMonthEnd(month) {
  return addDays(getMonthStart(addMonths(month, 1)), -1);
}

export function listMonths(startMonth, endMonth) {
  const months = [];
  for (let month = startMonth; month <= endMonth; month = addMonths(month, 1)) months.push(month);
  return months;
}

/** Returns the last date for which public and imported holidays are added. */
export function getPlanningEndDate(today) {
  return `${getYear(today) + 1}-12-31`;
}
