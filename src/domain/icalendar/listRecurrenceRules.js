import { parseTime } from "./calendarTimes";
import { createEventError } from "./createEventError";
import { listValues } from "./propertyValues";

const SUB_DAILY_FREQUENCIES = ["SECONDLY", "MINUTELY", "HOURLY"];
const TIME_PARTS = ["byhour", "byminute", "bysecond"];
const DATE_PARTS = ["bymonth", "byweekno", "byyearday", "bymonthday", "byday", "bysetpos"];
// A trailing semicolon gives a part with an empty name.
const SUPPORTED_PARTS = [
  "freq",
  "interval",
  "count",
  "until",
  "wkst",
  "",
  ...TIME_PARTS,
  ...DATE_PARTS,
];
const MONDAY = 1;

const toSet = (values) => (values === undefined ? null : new Set([values].flat()));

function validateRule(component, recur) {
  if (!recur.freq || recur.count < 1) {
    throw createEventError(component, "has a repeat setting that can’t be read");
  }
  if (
    SUB_DAILY_FREQUENCIES.includes(recur.freq) ||
    TIME_PARTS.some((part) => Array.isArray(recur[part]))
  ) {
    throw createEventError(component, "repeats by the hour, minute or second");
  }
  if (Object.keys(recur).some((part) => !SUPPORTED_PARTS.includes(part))) {
    throw createEventError(component, "repeats in a way that can’t be imported");
  }
}

/** Returns the RRULEs of `component`. Each BY part is a Set, or null when absent. */
export function listRecurrenceRules(component) {
  if (component.hasProperty("exrule")) {
    throw createEventError(component, "skips dates in a way that can’t be imported");
  }
  return listValues(component, "rrule").map(({ value: recur }) => {
    validateRule(component, recur);
    return {
      frequency: recur.freq,
      interval: recur.interval ?? 1,
      count: recur.count ?? Infinity,
      until: recur.until ? parseTime(component, recur.until) : null,
      // ical.js numbers weekdays from 1 for Sunday.
      firstWeekday: recur.wkst ? recur.wkst - 1 : MONDAY,
      byMonth: toSet(recur.bymonth),
      byWeekNo: toSet(recur.byweekno),
      byYearDay: toSet(recur.byyearday),
      byMonthDay: toSet(recur.bymonthday),
      byDay: toSet(recur.byday && [recur.byday].flat().map((code) => code.replace("+", ""))),
      bySetPos: toSet(recur.bysetpos),
    };
  });
}
