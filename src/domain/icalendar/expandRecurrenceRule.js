// Expands an RRULE (RFC 5545, section 3.3.10) by testing each day of each period against its BY
// parts, so the work is bounded by the requested range. ICAL.RecurIterator is not used: one next()
// call never returns for FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30, and a yearly 29 February becomes
// 1 March in common years. Every day here is an epoch day.

import { DAY_MS } from "../dates";

const WEEKDAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const EPOCH_WEEKDAY = 4;

const getMonthStartDay = (year, monthIndex) => Date.UTC(year, monthIndex) / DAY_MS;

// Each frequency numbers its periods consecutively.
const PERIODS = {
  DAILY: { getIndex: (day) => day, getStartDay: (index) => index },
  WEEKLY: {
    getIndex: (day, firstWeekday) => Math.floor((day + EPOCH_WEEKDAY - firstWeekday) / 7),
    getStartDay: (index, firstWeekday) => index * 7 - EPOCH_WEEKDAY + firstWeekday,
  },
  MONTHLY: {
    getIndex: (day) => {
      const { year, month } = getDateFields(day);
      return year * 12 + month - 1;
    },
    getStartDay: (index) => getMonthStartDay(Math.floor(index / 12), index % 12),
  },
  YEARLY: {
    getIndex: (day) => getDateFields(day).year,
    getStartDay: (index) => getMonthStartDay(index, 0),
  },
};

/** `inMonth` and `inYear` are positions: `[1, -31]` is the first and the 31st from the end. */
function getDateFields(day) {
  const date = new Date(day * DAY_MS);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + 1;
  return {
    year,
    month,
    weekdayCode: WEEKDAY_CODES[date.getUTCDay()],
    inMonth: [date.getUTCDate(), day - getMonthStartDay(year, month)],
    inYear: [day - getMonthStartDay(year, 0) + 1, day - getMonthStartDay(year + 1, 0)],
  };
}

const toWeekPosition = ([fromStart, fromEnd]) => [
  Math.ceil(fromStart / 7),
  Math.floor(fromEnd / 7),
];

const matchesPosition = (values, position) => position.some((value) => values.has(value));

function matchesWeekday({ frequency, byDay, byMonth }, { weekdayCode, inMonth, inYear }) {
  if (byDay.has(weekdayCode)) return true;
  const position = toWeekPosition(frequency === "YEARLY" && !byMonth ? inYear : inMonth);
  return position.some((ordinal) => byDay.has(`${ordinal}${weekdayCode}`));
}

function matchesWeekNumber({ byWeekNo, firstWeekday }, day) {
  const { getIndex, getStartDay } = PERIODS.WEEKLY;
  // A week belongs to the year of its fourth day.
  const fourthDay = getStartDay(getIndex(day, firstWeekday), firstWeekday) + 3;
  return matchesPosition(byWeekNo, toWeekPosition(getDateFields(fourthDay).inYear));
}

function matchesDayParts(rule, day, fields) {
  return (
    (!rule.byMonthDay || matchesPosition(rule.byMonthDay, fields.inMonth)) &&
    (!rule.byYearDay || matchesPosition(rule.byYearDay, fields.inYear)) &&
    (!rule.byDay || matchesWeekday(rule, fields)) &&
    (!rule.byWeekNo || matchesWeekNumber(rule, day))
  );
}

/** Takes the parts that `rule` leaves open from DTSTART. */
function applyStartDefaults(rule, startDay) {
  if (rule.frequency === "DAILY" || rule.byDay || rule.byYearDay) return rule;
  const { month, weekdayCode, inMonth } = getDateFields(startDay);
  if (rule.frequency === "WEEKLY" || rule.byWeekNo) {
    return { ...rule, byDay: new Set([weekdayCode]) };
  }
  return {
    ...rule,
    byMonthDay: rule.byMonthDay ?? new Set([inMonth[0]]),
    byMonth: rule.byMonth ?? (rule.frequency === "YEARLY" ? new Set([month]) : null),
  };
}

function listPeriodDays(rule, periodIndex, countSteps) {
  const { getStartDay } = PERIODS[rule.frequency];
  const nextPeriodStartDay = getStartDay(periodIndex + 1, rule.firstWeekday);
  const days = [];
  let day = getStartDay(periodIndex, rule.firstWeekday);
  while (day < nextPeriodStartDay) {
    countSteps(1);
    const fields = getDateFields(day);
    if (rule.byMonth && !rule.byMonth.has(fields.month)) {
      day = getMonthStartDay(fields.year, fields.month);
    } else {
      if (matchesDayParts(rule, day, fields)) days.push(day);
      day += 1;
    }
  }
  if (!rule.bySetPos) return days;
  return days.filter((_, index) =>
    matchesPosition(rule.bySetPos, [index + 1, index - days.length]),
  );
}

/**
 * Returns the days from `minDay` to `maxDay` on which `rule` recurs after `startDay`, the day of
 * DTSTART. The caller includes UNTIL in `maxDay`. `countSteps` is called for each day tested.
 */
export function expandRecurrenceRule(rule, { startDay, minDay, maxDay }, countSteps) {
  const completeRule = applyStartDefaults(rule, startDay);
  const getPeriodIndex = (day) => PERIODS[rule.frequency].getIndex(day, rule.firstWeekday);
  const lastIndex = getPeriodIndex(maxDay);

  let index = getPeriodIndex(startDay);
  // Only COUNT depends on the occurrences before minDay.
  if (rule.count === Infinity && minDay > startDay) {
    index += Math.ceil((getPeriodIndex(minDay) - index) / rule.interval) * rule.interval;
  }

  const days = [];
  // DTSTART is the first occurrence.
  const maxDayCount = rule.count - 1;
  for (; index <= lastIndex && days.length < maxDayCount; index += rule.interval) {
    days.push(...listPeriodDays(completeRule, index, countSteps).filter((day) => day > startDay));
  }
  return days.slice(0, maxDayCount).filter((day) => day >= minDay && day <= maxDay);
}
