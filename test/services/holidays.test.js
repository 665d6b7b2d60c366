import { createLondonApp, expectRefusal } from "../support/createLondonApp";
import { getDay } from "../support/createTestApp";

let app;
let services;

beforeEach(async () => {
  app = await createLondonApp("2027-03-01");
  ({ services } = app);
});

const INVALID_RANGES = [
  ["2027-03-10", "2027-03-09", "endDate", /before the first/],
  ["2027-03-01", "2028-03-01", "endDate", /at most 366 days.*367/],
  ["2027-02-29", "2027-03-09", "startDate", /first day/],
  ["2027-03-10", null, "endDate", /last day/],
  ["2127-03-10", "2127-03-10", "startDate", /first day/],
];

describe("holidays", () => {
  const SHUTDOWN = { startDate: "2027-12-24", endDate: "2027-12-28", name: "Shutdown" };

  test("are listed by date, a range as one entry", () => {
    services.addHolidays(SHUTDOWN);
    services.addHolidays({ startDate: "2027-08-02", name: " Shutdown " });
    expect(services.listHolidays(2027)).toMatchObject([
      { startDate: "2027-08-02", endDate: "2027-08-02", name: "Shutdown" },
      SHUTDOWN,
    ]);
  });

  test("are stored once when saved twice", () => {
    services.addHolidays(SHUTDOWN);
    services.addHolidays(SHUTDOWN);
    expect(services.listHolidays(2027).flatMap(({ ids }) => ids)).toHaveLength(5);
  });

  test("are removed as a range", () => {
    services.addHolidays(SHUTDOWN);
    services.removeHolidays(services.listHolidays(2027)[0].ids);
    expect(services.listHolidays(2027)).toEqual([]);
  });

  test("can span 366 days", () => {
    services.addHolidays({ startDate: "2027-03-01", endDate: "2028-02-29", name: "Sabbatical" });
    expect(services.listHolidays(2028)).toMatchObject([{ endDate: "2028-02-29" }]);
  });

  test.each([
    ["  ", /Enter a name/],
    ["x".repeat(41), /at most 40.*41/],
  ])("refuse the name %j", (name, pattern) =>
    expectRefusal(app, () => services.addHolidays({ ...SHUTDOWN, name }), "name", pattern),
  );

  test.each(INVALID_RANGES)("refuse %s to %s", (startDate, endDate, field, pattern) => {
    const input = { startDate, endDate, name: "Shutdown" };
    return expectRefusal(app, () => services.addHolidays(input), field, pattern);
  });
});

describe("time off", () => {
  const EASTER_LEAVE = { startDate: "2027-03-25", endDate: "2027-03-30" };

  test("is listed as one range across a weekend and holidays", () => {
    services.addHolidays({ startDate: "2027-03-26", endDate: "2027-03-29", name: "Easter" });
    services.addTimeOff(EASTER_LEAVE);
    expect(services.listTimeOff(2027)).toEqual([{ ...EASTER_LEAVE, dayCount: 2 }]);
  });

  test("is listed as two ranges around a working day", () => {
    services.markDays(["2027-03-08", "2027-03-10"], "pto");
    expect(services.listTimeOff(2027).map(({ dayCount }) => dayCount)).toEqual([1, 1]);
  });

  test("is removed as a range", () => {
    services.addTimeOff(EASTER_LEAVE);
    services.removeTimeOff(EASTER_LEAVE);
    expect(services.getMonthSummary("2027-03").available).toBe(23);
  });

  test("leaves a day's count override when removed", () => {
    const range = { startDate: "2027-03-01", endDate: "2027-03-01" };
    services.markDays([range.startDate], "office");
    services.addTimeOff(range);
    services.removeTimeOff(range);
    expect(getDay(app, range.startDate)).toMatchObject({ type: "working", isAttended: true });
  });

  test("refuses days that are already taken off", () => {
    services.addTimeOff(EASTER_LEAVE);
    return expectRefusal(app, () => services.addTimeOff(EASTER_LEAVE), "endDate", /already/);
  });

  test.each([...INVALID_RANGES, ["2027-03-06", "2027-03-07", "endDate", /working day/]])(
    "refuses %s to %s",
    (startDate, endDate, field, pattern) =>
      expectRefusal(app, () => services.addTimeOff({ startDate, endDate }), field, pattern),
  );
});
