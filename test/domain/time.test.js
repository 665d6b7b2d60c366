import { createFakeClock } from "../../dev/fakes/createFakeClock";
import * as dateModule from "../../src/domain/dates";
import { formatTimestamp, parseTimestamp } from "../../src/domain/moments";
import { resolveVisitTimes } from "../../src/domain/visitForm";

const { getUtcOffsetMinutes } = createFakeClock({ timeZone: "Europe/London" });
const toMoment = (timestamp) => parseTimestamp(timestamp, getUtcOffsetMinutes);

describe("dates", () => {
  const DATE_FUNCTIONS = { ...dateModule };

  test.each([
    ["addDays", ["2027-03-01", -1], "2027-02-28"],
    ["addDays", ["2027-12-31", 60], "2028-02-29"],
    ["addMonths", ["2027-01", -13], "2025-12"],
    ["addMonths", ["2027-11", 2], "2028-01"],
    ["countDates", ["2027-03-01", "2027-04-30"], 61],
    ["getMonthEnd", ["2028-02"], "2028-02-29"],
    ["getWeekday", ["2027-03-01"], 1],
    ["getWeekday", ["1969-12-01"], 1],
    ["getWeekStart", ["2027-03-07", 1], "2027-03-01"],
    ["getWeekStart", ["2027-03-07", 0], "2027-03-07"],
    ["getWeekStart", ["2027-03-01", 6], "2027-02-27"],
    ["isValidDate", ["2027-02-29"], false],
    ["isValidDate", ["2027-3-1"], false],
    ["listDates", ["2027-12-31", "2028-01-02"], ["2027-12-31", "2028-01-01", "2028-01-02"]],
    ["listDates", ["2027-03-02", "2027-03-01"], []],
    ["listMonths", ["2027-12", "2028-01"], ["2027-12", "2028-01"]],
  ])("%s of %j is %j", (name, args, expectedValue) => {
    expect(DATE_FUNCTIONS[name](...args)).toEqual(expectedValue);
  });
});

describe("parseTimestamp", () => {
  test.each([
    ["2027-07-01T09:00-03:30", "2027-07-01T09:00:00.000-03:30"],
    ["2027-07-01T23:30:15.250Z", "2027-07-02T00:30:15.250+01:00"],
  ])("reads %s as %s", (timestamp, expectedTimestamp) => {
    expect(formatTimestamp(toMoment(timestamp))).toBe(expectedTimestamp);
  });

  test.each(["2027-07-01", "2027-07-01T09:00", "2027-02-30T09:00Z", "2027-07-01T25:00Z", 0, null])(
    "returns null for %j",
    (timestamp) => expect(toMoment(timestamp)).toBeNull(),
  );
});

describe("resolveVisitTimes", () => {
  const FORM = { date: "2027-05-11", startTime: "09:00", endTime: "17:30" };

  const resolveTimes = (fields, storedVisit) =>
    resolveVisitTimes({ ...FORM, ...fields }, storedVisit, getUtcOffsetMinutes);
  const createStoredVisit = (start, end, needsReview = false) => ({
    startMoment: toMoment(start),
    endMoment: toMoment(end),
    needsReview,
  });

  test("gives each time of a new visit the phone's offset at that time", () => {
    const form = { date: "2027-03-27", startTime: "22:00", endTime: "06:00", endsNextDay: true };
    expect(resolveTimes(form)).toEqual({
      start: "2027-03-27T22:00:00.000+00:00",
      end: "2027-03-28T06:00:00.000+01:00",
    });
  });

  test("does not move an end before the start to the next day", () => {
    expect(resolveTimes({ endTime: "08:00" }).end).toBe("2027-05-11T08:00:00.000+01:00");
  });

  test("moves a time that the clocks skip forward", () => {
    const { start } = resolveTimes({ date: "2027-03-28", startTime: "01:30" });
    expect(start).toBe("2027-03-28T02:30:00.000+01:00");
  });

  test("takes the first occurrence of a time that the clocks repeat", () => {
    const { start } = resolveTimes({ date: "2027-10-31", startTime: "01:30" });
    expect(start).toBe("2027-10-31T01:30:00.000+01:00");
  });

  test("keeps the seconds of an unchanged time", () => {
    const visit = createStoredVisit("2027-05-11T09:00:41+01:00", "2027-05-11T17:00+01:00");
    expect(resolveTimes({}, visit).start).toBe("2027-05-11T09:00:41.000+01:00");
  });

  test("leaves an open visit without an end", () => {
    const visit = createStoredVisit("2027-05-11T09:00+01:00", null);
    expect(resolveTimes({ endTime: null }, visit).end).toBeNull();
  });

  test.each([
    ["closed", "2027-05-11T17:00+08:00", false],
    ["open", null, false],
    ["flagged after a flight", "2027-05-11T17:00+01:00", true],
  ])("ends a visit abroad that is %s in the zone of its start", (_, end, needsReview) => {
    const visit = createStoredVisit("2027-05-11T09:00+08:00", end, needsReview);
    expect(resolveTimes({}, visit).end).toBe("2027-05-11T17:30:00.000+08:00");
  });
});
