import * as dateFormatters from "../../src/utils/formatDate";
import { formatPolicy } from "../../src/utils/formatPolicy";
import * as textFormatters from "../../src/utils/formatText";
import * as timeFormatters from "../../src/utils/formatTime";

const FORMATTERS = { ...dateFormatters, ...textFormatters, ...timeFormatters };

test.each([
  ["formatLongDate", ["2027-03-01"], "Monday 1 March"],
  ["formatShortDate", ["2027-03-01"], "Mon 1 Mar"],
  ["formatDayAndMonth", ["2027-03-31"], "31 March"],
  ["formatFullDate", ["2027-12-31"], "Fri 31 Dec 2027"],
  ["formatMonthName", ["2027-03"], "March"],
  ["formatMonthAndYear", ["2027-01"], "January 2027"],
  ["formatWeekday", [0], "Sunday"],
  ["formatShortWeekday", [6], "Sat"],
  ["formatRelativeDate", ["2027-03-01", "2027-03-01"], "today"],
  ["formatRelativeDate", ["2027-02-28", "2027-03-01"], "yesterday"],
  ["formatRelativeDate", ["2027-02-27", "2027-03-01"], "Saturday 27 February"],
  ["formatDateRange", ["2027-03-26", "2027-03-26"], "Fri 26 Mar 2027"],
  ["formatDateRange", ["2027-03-01", "2027-03-12"], "1–12 Mar 2027"],
  ["formatDateRange", ["2027-03-29", "2027-04-02"], "29 Mar – 2 Apr 2027"],
  ["formatDateRange", ["2027-12-24", "2028-01-02"], "24 Dec 2027 – 2 Jan 2028"],
  ["formatMonthRange", ["2027-01", "2027-03"], "Jan–Mar 2027"],
  ["formatMonthRange", ["2026-11", "2027-01"], "Nov 2026 – Jan 2027"],
  ["formatClockTime", ["09:12", true], "09:12"],
  ["formatClockTime", ["00:05", false], "12:05 AM"],
  ["formatClockTime", ["12:00", false], "12:00 PM"],
  ["formatClockTime", ["17:30", false], "5:30 PM"],
  ["formatDuration", [0], "0m"],
  ["formatDuration", [60], "1h"],
  ["formatDuration", [161], "2h 41m"],
  ["formatCount", [0, "day"], "0 days"],
  ["formatCount", [1, "day"], "1 day"],
  ["formatList", [["A"]], "A"],
  ["formatList", [["A", "B", "C"]], "A, B and C"],
  ["roundToDecimals", [12.6000001, 2], 12.6],
])("%s of %j is %j", (name, args, expectedValue) => {
  expect(FORMATTERS[name](...args)).toBe(expectedValue);
});

test.each([
  [null, "09:12–now"],
  [{ epochMs: Date.parse("2027-05-11T09:30Z"), utcOffsetMinutes: 480 }, "09:12–17:30"],
])("formatVisitTimes uses the visit's own offset with the end %j", (endMoment, expectedText) => {
  const startMoment = { epochMs: Date.parse("2027-05-11T01:12Z"), utcOffsetMinutes: 480 };
  expect(timeFormatters.formatVisitTimes({ startMoment, endMoment }, true)).toBe(expectedText);
});

test.each([
  ["per_week", 3, [1, 2, 3, 4, 5], 1, "3 days a week · Mon–Fri"],
  ["per_month", 1, [1, 2, 4], 1, "1 day a month · Mon, Tue, Thu"],
  ["percent", 62.5, [0, 1, 2, 3, 4], 0, "62.5% of working days · Sun–Thu"],
  ["per_week", 2, [0, 1, 2, 6], 6, "2 days a week · Sat–Tue"],
])("formatPolicy describes %s %d on %j", (type, value, workdays, firstWeekday, expectedText) => {
  expect(formatPolicy({ type, value, workdays }, firstWeekday)).toBe(expectedText);
});
