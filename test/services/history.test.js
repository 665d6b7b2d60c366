import { createLondonApp, expectRefusal, setToday } from "../support/createLondonApp";
import { addVisit, sendEvent } from "../support/createTestApp";

let app;

beforeEach(async () => {
  app = await createLondonApp("2027-06-01", { type: "per_month", value: 2 });
});

const listMonthValues = (field) =>
  app.services.listMonthSnapshots().map((snapshot) => [snapshot.month, snapshot[field]]);

describe("the months of History", () => {
  test("are none during the first month", () => {
    expect(app.services.getHistory()).toMatchObject({ months: [], averageMinutes: null });
  });

  test("include those in which the app never ran, newest first", () => {
    setToday(app, "2027-09-15");
    const months = app.services.getHistory().months.map(({ month }) => month);
    expect(months).toEqual(["2027-08", "2027-07", "2027-06"]);
  });

  test("reach back to a corrected month before tracking began", () => {
    app.services.saveDayOverride({ date: "2027-04-30", forceCounted: true });
    expect(listMonthValues("attended")).toEqual([
      ["2027-05", 0],
      ["2027-04", 1],
    ]);
  });

  test("lose that month when its correction is undone", () => {
    app.services.deleteVisit(addVisit(app, "2027-04-30T09:00Z", "2027-04-30T16:00Z").id);
    expect(app.services.listMonthSnapshots()).toEqual([]);
  });

  test("exclude the current month after the clock is set back", () => {
    setToday(app, "2027-08-01");
    app.services.getHistory();
    setToday(app, "2027-07-31");
    expect(listMonthValues("met")).toEqual([["2027-06", false]]);
  });

  test("are summarized with the average of their timed days", () => {
    setToday(app, "2027-08-02");
    addVisit(app, "2027-06-02T09:00Z", "2027-06-02T17:00Z");
    addVisit(app, "2027-07-02T09:00Z", "2027-07-02T13:00Z");
    app.services.markDays(["2027-06-03"], "office");
    const expectedSummary = { metCount: 1, attendedCount: 3, averageMinutes: 360 };
    expect(app.services.getHistory()).toMatchObject(expectedSummary);
  });
});

describe("an ended month", () => {
  beforeEach(() => setToday(app, "2027-07-02"));

  test("keeps its target after a policy change", () => {
    app.services.savePolicy({ type: "per_month", value: 10 });
    expect(listMonthValues("target")).toEqual([["2027-06", 2]]);
    expect(app.services.getMonthSummary("2027-06").target).toBe(2);
  });

  test("is recalculated under its own policy after a correction", () => {
    app.services.savePolicy({ type: "per_month", value: 10, minMinutes: 240 });
    addVisit(app, "2027-06-30T09:00Z", "2027-06-30T10:00Z");
    expect(app.services.listMonthSnapshots()).toMatchObject([{ target: 2, attended: 1 }]);
  });

  test("is recalculated when a visit is moved out of it", () => {
    const { id } = addVisit(app, "2027-06-30T09:00Z", "2027-06-30T10:00Z");
    app.services.saveVisit({
      id,
      officeId: 1,
      start: "2027-07-01T09:00Z",
      end: "2027-07-01T10:00Z",
    });
    expect(listMonthValues("attended")).toEqual([["2027-06", 0]]);
  });

  test("is recalculated when the user adds a holiday to it", () => {
    app.services.addHolidays({ startDate: "2027-06-18", name: "Juneteenth" });
    expect(listMonthValues("available")).toEqual([["2027-06", 21]]);
  });

  test("is recalculated when the user removes a holiday from it", () => {
    app.services.addHolidays({ startDate: "2027-06-18", name: "Juneteenth" });
    app.services.removeHolidays(app.services.listHolidays(2027)[0].ids);
    expect(listMonthValues("available")).toEqual([["2027-06", 22]]);
  });

  test("is recalculated when a visit dated in it closes", async () => {
    await sendEvent(app, "enter", "2027-07-31T22:00+01:00");
    app.device.clock.setNow("2027-08-01T00:10+01:00");
    app.services.getHistory();
    await app.services.handleGeofenceEvent({
      regionId: "office-1",
      type: "exit",
      timestamp: "2027-07-31T22:30+01:00",
    });
    expect(listMonthValues("attended")[0]).toEqual(["2027-07", 0]);
  });
});

describe("a policy change", () => {
  const listTargets = (months) => months.map((month) => app.services.getMonthSummary(month).target);

  test("applies from the current month on", () => {
    setToday(app, "2027-08-20");
    app.services.savePolicy({ type: "per_month", value: 10 });
    expect(listTargets(["2027-05", "2027-07", "2027-08", "2027-09"])).toEqual([2, 2, 10, 10]);
  });

  test("replaces an earlier change in the same month", () => {
    app.services.savePolicy({ type: "per_month", value: 10 });
    app.services.savePolicy({ type: "per_month", value: 11 });
    expect(app.database.getAllSync("SELECT value FROM Policy")).toEqual([{ value: 11 }]);
  });

  test("leaves alone a corrected month that borrowed the first policy", () => {
    app.services.markDays(["2027-05-04"], "office");
    app.services.savePolicy({ type: "per_month", value: 10 });
    app.services.markDays(["2027-05-05"], "office");
    expect(listMonthValues("target")).toEqual([["2027-05", 2]]);
  });

  test("gives each month its own policy when several are calculated at once", () => {
    for (const [date, value] of [
      ["2027-07-05", 7],
      ["2027-08-05", 8],
    ]) {
      setToday(app, date);
      app.services.savePolicy({ type: "per_month", value });
    }
    setToday(app, "2027-10-05");
    app.services.markDays(["2027-05-04"], "office");
    app.database.execSync("DELETE FROM MonthSnapshot");
    expect(listMonthValues("target").map(([, target]) => target)).toEqual([8, 8, 7, 2, 2]);
  });

  test("is not stored by its preview", () => {
    expect(app.services.previewPolicy({ type: "percent", value: "50" }).target).toBe(11);
    expect(listTargets(["2027-06"])).toEqual([2]);
  });

  test("is refused when invalid", () =>
    expectRefusal(app, () => app.services.savePolicy({ value: 6 }), "value", /workweek/));
});

test("the average day leaves out a flagged visit", async () => {
  await sendEvent(app, "enter", "2027-06-02T08:00Z");
  setToday(app, "2027-07-01");
  addVisit(app, "2027-06-03T08:00Z", "2027-06-03T16:00Z");
  expect(app.services.getHistory().averageMinutes).toBe(480);
});
