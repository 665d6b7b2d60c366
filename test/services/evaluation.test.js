import { addDays, listDates } from "../../src/domain/dates";
import { createLondonApp, setToday } from "../support/createLondonApp";
import { getDay } from "../support/createTestApp";

test("evaluates the month by default", async () => {
  const { services } = await createLondonApp("2027-03-01");
  services.markDays(["2027-03-01"], "office");
  const expectedSummary = { period: { type: "month" }, target: 14, attended: 1, met: false };
  expect(services.getEvaluationSummary()).toMatchObject(expectedSummary);
});

describe("a quarter", () => {
  const createQuarterApp = (date, policy, startMonth = 1) =>
    createLondonApp(date, { ...policy, evaluationPeriod: { type: "quarter", startMonth } });

  test.each([
    [{ type: "per_month", value: 13, prorateForLeave: false }, 39],
    [{ type: "per_week", value: 3 }, 39],
    [{ type: "per_week", value: 3, rounding: "down" }, 38],
    [{ type: "percent", value: 50 }, 32],
  ])("rounds once, giving %j a target of %i", async (policy, target) => {
    const { services } = await createQuarterApp("2027-01-01", policy);
    expect(services.getEvaluationSummary().target).toBe(target);
  });

  test("leaves the monthly target as it is", async () => {
    const { services } = await createQuarterApp("2027-01-01");
    expect(services.getMonthSummary("2027-01").target).toBe(13);
  });

  test.each([
    [2, "2026-11", "2027-01"],
    [12, "2026-12", "2027-02"],
    [4, "2027-01", "2027-03"],
  ])("of a year from month %i runs from %s to %s", async (startMonth, firstMonth, lastMonth) => {
    const { services } = await createQuarterApp("2027-01-15", {}, startMonth);
    expect(services.getEvaluationSummary()).toMatchObject({ firstMonth, lastMonth });
  });

  test("sums each month's target under its own policy", async () => {
    const app = await createQuarterApp("2027-01-01", { type: "per_month", value: 10 });
    setToday(app, "2027-02-10");
    app.services.savePolicy({ ...app.services.getSettingsOverview().policy, value: 5 });
    expect(app.services.getEvaluationSummary().target).toBe(20);
  });

  test("appears in History on its last month once it has ended", async () => {
    const app = await createQuarterApp("2027-02-01", { type: "per_month", value: 1 });
    setToday(app, "2027-05-03");
    app.services.markDays(["2027-02-02", "2027-02-03", "2027-03-31", "2027-04-01"], "office");
    expect(app.services.getHistory().months.map(({ quarter }) => quarter)).toEqual([
      null,
      { firstMonth: "2027-01", lastMonth: "2027-03", target: 3, attended: 3, met: true },
      null,
    ]);
  });

  test("offers each month before tracking until it has an attended day", async () => {
    const { services } = await createQuarterApp("2027-03-17");
    const offeredMonths = ["2027-01-05", "2027-03-09", "2027-02-09"].map((date) => {
      services.markDays([date], "office");
      return services.getEvaluationSummary().untrackedMonth;
    });
    expect(offeredMonths).toEqual(["2027-03", "2027-02", null]);
  });
});

describe("rolling weeks", () => {
  const FIRST_MONDAY = "2027-01-04";

  const createPolicy = (bestWeekCount, weekCount, fields) => ({
    ...fields,
    evaluationPeriod: { type: "rolling", bestWeekCount, weekCount },
  });

  /** Returns an app on the Monday after weeks with `dayCounts` attended days. */
  async function createAppAfterWeeks(dayCounts, policy = createPolicy(8, 12)) {
    const app = await createLondonApp(FIRST_MONDAY, policy);
    setToday(app, addDays(FIRST_MONDAY, 7 * dayCounts.length));
    const dates = dayCounts.flatMap((dayCount, weekIndex) => {
      const monday = addDays(FIRST_MONDAY, 7 * weekIndex);
      return listDates(monday, addDays(monday, dayCount - 1));
    });
    app.services.markDays(dates, "office");
    return app;
  }

  test.each([
    [[5, 5, 5, 5, 4, 0, 0, 0, 0, 0, 0, 0], 24, 24, true],
    [[3, 3, 3, 3, 3, 3, 3, 2, 0, 0, 0, 0], 23, 24, false],
    [[5, 3, 3, 3, 3, 3, 3, 3, 2, 0, 0, 0, 0], 23, 24, false],
    [[3, 0, 3, 1], 7, 9, false],
    [[3, 0, 3], 6, 6, true],
  ])("give the best 8 of 12 in %j as %i of %i", async (dayCounts, attended, target, met) => {
    const { services } = await createAppAfterWeeks(dayCounts);
    expect(services.getEvaluationSummary()).toMatchObject({ attended, target, met });
  });

  test("keep their rate when the policy changes later", async () => {
    const { services } = await createAppAfterWeeks([2, 2, 2, 2], createPolicy(4, 4, { value: 4 }));
    services.savePolicy(createPolicy(4, 4, { value: 2 }));
    expect(services.getEvaluationSummary()).toMatchObject({ attended: 8, target: 16, met: false });
  });

  test("take the current rate if they ended under a days-a-month policy", async () => {
    const { services } = await createAppAfterWeeks([2, 2, 2, 2], { type: "per_month", value: 20 });
    services.savePolicy(createPolicy(4, 4, { value: 2 }));
    expect(services.getEvaluationSummary().target).toBe(8);
  });

  test("require nothing before a week is complete", async () => {
    const { services } = await createLondonApp(FIRST_MONDAY, createPolicy(8, 12));
    expect(services.getEvaluationSummary()).toMatchObject({ target: 0, weeks: [] });
  });

  test("leave out the current week", async () => {
    const { services } = await createAppAfterWeeks([2]);
    services.markDays(["2027-01-11"], "office");
    const expectedSummary = { attended: 2, currentWeek: { attended: 1 } };
    expect(services.getEvaluationSummary()).toMatchObject(expectedSummary);
  });

  test("start on the phone's first weekday", async () => {
    const app = await createAppAfterWeeks([2]);
    app.device.state.firstWeekday = 0;
    expect(app.services.getEvaluationSummary().currentWeek.startDate).toBe("2027-01-10");
  });

  test("mark the weeks that count", async () => {
    const { services } = await createAppAfterWeeks([1, 4, 3], createPolicy(2, 3));
    const { weeks } = services.getEvaluationSummary();
    expect(weeks.map(({ isCounted }) => isCounted)).toEqual([false, true, true]);
  });

  test.each([
    ["up", 8],
    ["down", 7],
  ])("round three weeks at 50%% %s to %i", async (rounding, target) => {
    const policy = createPolicy(3, 4, { type: "percent", value: 50, rounding });
    const { services } = await createAppAfterWeeks([1, 1, 1, 1], policy);
    expect(services.getEvaluationSummary().target).toBe(target);
  });

  test.each([
    [4, 9],
    [3, 9],
    [2, 6],
  ])("give the best %i of 4 a target of %i with one week off", async (bestWeekCount, target) => {
    const { services } = await createAppAfterWeeks([3, 0, 3, 3], createPolicy(bestWeekCount, 4));
    services.addHolidays({ startDate: "2027-01-11", name: "Closure" });
    services.addTimeOff({ startDate: "2027-01-12", endDate: "2027-01-15" });
    expect(services.getEvaluationSummary().target).toBe(target);
  });

  test("keep the weekly rate for weeks under an earlier workweek", async () => {
    const { services } = await createAppAfterWeeks([2, 2, 2, 2], createPolicy(4, 4, { value: 2 }));
    services.savePolicy(createPolicy(4, 4, { value: 2, workdays: [1, 2, 3, 4] }));
    expect(services.getEvaluationSummary()).toMatchObject({ target: 8, met: true });
  });

  test("are not extended by leave entered for a date before tracking", async () => {
    const { services } = await createAppAfterWeeks([3, 3]);
    services.addTimeOff({ startDate: "2026-11-16", endDate: "2026-11-17" });
    expect(services.getEvaluationSummary()).toMatchObject({ target: 6, met: true });
  });

  test("are extended by an earlier office day", async () => {
    const { services } = await createAppAfterWeeks([3, 3]);
    services.markDays(["2026-12-22"], "office");
    expect(services.getEvaluationSummary().weeks).toHaveLength(4);
  });

  test.each([
    [[5, 5, 5, 5, 4, 0, 0, 0, 0, 0, 0, 0], 5, true],
    [[0, 3, 3, 3, 3, 3, 3, 3, 3, 0, 0, 0], 0, true],
    [[5, 5, 5, 4, 4, 0, 0, 0, 0, 0, 0, 0], 6, false],
    [[5, 5, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0], null, false],
  ])("after %j need %s days this week", async (dayCounts, daysNeeded, isReachable) => {
    const { services } = await createAppAfterWeeks(dayCounts);
    expect(services.getEvaluationSummary().currentWeek).toMatchObject({ daysNeeded, isReachable });
  });
});

describe("a required weekday", () => {
  let app;

  beforeEach(async () => {
    app = await createLondonApp("2027-03-01", { requiredWeekdays: [2, 4] });
    setToday(app, "2027-03-10");
  });

  test("is marked in the week", () => {
    const requiredDays = app.services.getTodayOverview().week.days.filter((day) => day.isRequired);
    expect(requiredDays.map(({ date }) => date)).toEqual(["2027-03-09", "2027-03-11"]);
  });

  test("is missed when it passes unattended", () => {
    expect(getDay(app, "2027-03-02")).toMatchObject({ isRequired: true, status: "missed" });
  });

  test.each(["holiday", "pto"])("is excused by %s", (type) => {
    app.services.saveDayOverride({ date: "2027-03-02", type });
    expect(getDay(app, "2027-03-02")).toMatchObject({ isRequired: false, status: type });
  });
});
