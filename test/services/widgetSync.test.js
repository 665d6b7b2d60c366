import { createEmptyApp, createTestApp, toTimestamp } from "../support/createTestApp";
import { sendEnter, sendExit, setMarchTime } from "../support/visitHelpers";

let app;

/** Moves the clock without running the app. */
function getWidgetStateAt(shortTime) {
  setMarchTime(app, shortTime);
  return app.device.widgets.getVisibleState();
}

beforeEach(async () => {
  app = await createTestApp();
});

test("has no state before onboarding", async () => {
  app = await createEmptyApp();
  await app.services.handleForeground();
  expect(app.device.widgets.getVisibleState()).toBeNull();
});

test("shows an arrival", async () => {
  await sendEnter(app, "09:12");
  expect(getWidgetStateAt("09:12")).toEqual({
    status: "in",
    officeName: "King’s Cross",
    since: toTimestamp("2027-03-01T09:12"),
    sinceLabel: "09:12",
    attended: 0,
    target: 14,
    remaining: 14,
    monthName: "March",
    updatedAt: toTimestamp("2027-03-01T09:12"),
  });
});

test("shows a departure", async () => {
  await sendEnter(app, "09:12");
  await sendExit(app, "17:00");
  expect(getWidgetStateAt("17:00")).toMatchObject({ status: "out", since: null, remaining: 13 });
});

test("follows a change that is not a visit", async () => {
  app.services.saveDayOverride({ date: "2027-03-01", forceCounted: true });
  await app.services.waitForSync();
  expect(getWidgetStateAt("08:00").attended).toBe(1);
});

describe("with the app not running", () => {
  const listAttendedCounts = (times) => times.map((time) => getWidgetStateAt(time).attended);

  test("counts the day when the open visit reaches minMinutes", async () => {
    await sendEnter(app, "09:12");
    expect(listAttendedCounts(["10:11", "10:12"])).toEqual([0, 1]);
  });

  test("includes the day's earlier visits in minMinutes", async () => {
    await sendEnter(app, "08:00");
    await sendExit(app, "08:40");
    await sendEnter(app, "10:00");
    expect(listAttendedCounts(["10:19", "10:20"])).toEqual([0, 1]);
  });

  test("does not count an excluded day", async () => {
    app.services.saveDayOverride({ date: "2027-03-01", forceCounted: false });
    await sendEnter(app, "09:12");
    expect(listAttendedCounts(["12:00"])).toEqual([0]);
  });

  test("counts the second date of an overnight visit until it exceeds 12 hours", async () => {
    await sendEnter(app, "22:00");
    expect(listAttendedCounts(["2 00:59", "2 01:00", "2 10:00", "2 10:01"])).toEqual([1, 2, 2, 1]);
  });

  test("counts the time after a repeated enter once the earlier visit is flagged", async () => {
    app = await createTestApp({ policy: { minMinutes: 240 } });
    await sendEnter(app, "23:00");
    await sendEnter(app, "2 09:00");
    expect(listAttendedCounts(["2 12:59", "2 13:00"])).toEqual([0, 1]);
  });

  test("ends the visit at the 16-hour limit", async () => {
    await sendEnter(app, "09:12");
    expect(getWidgetStateAt("2 01:12").status).toBe("in");
    expect(getWidgetStateAt("2 01:13").status).toBe("out");
  });

  test("starts each new month at midnight", async () => {
    await sendEnter(app, "09:12");
    expect(getWidgetStateAt("31 23:59")).toMatchObject({ monthName: "March", attended: 1 });
    app.device.clock.setNow("2027-04-01T00:00");
    expect(app.device.widgets.getVisibleState()).toMatchObject({ monthName: "April", attended: 0 });
  });
});
