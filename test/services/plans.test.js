import * as fc from "fast-check";

import { addDays, getWeekStart, getWeekday, listDates } from "../../src/domain/dates";
import { findReminderDate } from "../../src/domain/planning";
import { createLondonApp, setToday } from "../support/createLondonApp";
import { getDay } from "../support/createTestApp";

const MONTH = "2027-03";

const createMarchApp = (value, policy) =>
  createLondonApp("2027-03-01", { type: "per_month", value, ...policy });
const getForecast = ({ services }) => services.getMonthOverview(MONTH).forecast;

describe("a plan", () => {
  test("gives the date on which it reaches the target", async () => {
    const app = await createMarchApp(3);
    app.services.markDays(["2027-03-01"], "office");
    app.services.markDays(["2027-03-02", "2027-03-09", "2027-03-16"], "planned");
    expect(getForecast(app)).toMatchObject({ reachDate: "2027-03-09", shortfall: 0 });
  });

  test("gives the days by which it is short", async () => {
    const app = await createMarchApp(3);
    app.services.markDays(["2027-03-02"], "planned");
    expect(getForecast(app)).toMatchObject({ reachDate: null, shortfall: 2 });
  });

  test("never counts as attendance", async () => {
    const app = await createMarchApp(3);
    app.services.markDays(["2027-03-02"], "planned");
    setToday(app, "2027-03-03");
    expect(getDay(app, "2027-03-02")).toMatchObject({ isAttended: false, status: "missed" });
  });

  test.each([{ type: "pto" }, { forceCounted: false }])(
    "loses a day set to %j",
    async (changes) => {
      const app = await createMarchApp(3);
      app.services.markDays(["2027-03-01"], "planned");
      app.services.saveDayOverride({ date: "2027-03-01", ...changes });
      expect(getForecast(app).plannedDates).toEqual([]);
    },
  );

  test("is cleared for one month only", async () => {
    const app = await createMarchApp(3);
    const dates = ["2027-03-31", "2027-04-01"];
    app.services.markDays(dates, "planned");
    app.services.clearPlan(MONTH);
    expect(dates.map((date) => getDay(app, date).planned)).toEqual([false, true]);
  });
});

describe("suggested days", () => {
  test("use required weekdays first, then usual ones", async () => {
    const { services } = await createMarchApp(6, { requiredWeekdays: [4] });
    services.markDays(["2027-02-09", "2027-02-16", "2027-02-23"], "office");
    expect(services.planSuggestedDays(MONTH).map(getWeekday).sort()).toEqual([2, 2, 4, 4, 4, 4]);
  });

  test("are spread over the remaining weeks", async () => {
    const { services } = await createMarchApp(5);
    const weekStarts = services.planSuggestedDays(MONTH).map((date) => getWeekStart(date, 1));
    expect(new Set(weekStarts).size).toBe(5);
  });

  test("fill only the gap in the plan", async () => {
    const { services } = await createMarchApp(5);
    services.markDays(["2027-03-02", "2027-03-03"], "planned");
    expect(services.planSuggestedDays(MONTH)).toHaveLength(3);
  });

  test("are every remaining day when the target is unreachable", async () => {
    const app = await createMarchApp(5);
    setToday(app, "2027-03-30");
    expect(app.services.planSuggestedDays(MONTH)).toEqual(["2027-03-30", "2027-03-31"]);
  });
});

describe("suggested days in any month", () => {
  const DATES = listDates("2027-03-01", "2027-03-31");
  const dateList = fc.subarray(DATES, { maxLength: 6 });
  const scenarioArbitrary = fc.record({
    percent: fc.integer({ min: 1, max: 100 }),
    workdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    requiredCount: fc.nat(2),
    firstWeekday: fc.constantFrom(0, 1, 6),
    elapsedDayCount: fc.nat(20),
    attendedDates: fc.subarray(DATES),
    plannedDates: dateList,
    ptoDates: dateList,
    holidayDates: dateList,
  });

  async function createScenarioApp(scenario) {
    const { percent, workdays, requiredCount, firstWeekday } = scenario;
    const requiredWeekdays = workdays.slice(0, requiredCount);
    const policy = { type: "percent", value: percent, workdays, requiredWeekdays };
    const app = await createLondonApp(DATES[0], policy, { firstWeekday, offices: [] });
    const { services } = app;
    for (const date of scenario.plannedDates) services.saveDayOverride({ date, planned: true });
    for (const date of scenario.ptoDates) services.saveDayOverride({ date, type: "pto" });
    services.importHolidays(scenario.holidayDates.map((date) => ({ date, name: "Closure" })));
    const today = addDays(DATES[0], scenario.elapsedDayCount);
    setToday(app, today);
    const attendedDates = scenario.attendedDates.filter((date) => date <= today);
    if (attendedDates.length > 0) services.markDays(attendedDates, "office");
    return app;
  }

  function assertForAllScenarios(checkApp) {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const app = await createScenarioApp(scenario);
      try {
        checkApp(app, scenario);
      } finally {
        // Open connections exhaust the memory of sql.js when numRuns is raised.
        await app.services.waitForSync();
        app.database.closeSync();
      }
    });
    return fc.assert(property, { seed: 2027, numRuns: 40 });
  }

  test("meet a reachable target when followed", () =>
    assertForAllScenarios((app) => {
      const { isReachable, met } = app.services.getMonthSummary(MONTH);
      fc.pre(isReachable && !met);
      app.services.planSuggestedDays(MONTH);
      const { plannedDates } = getForecast(app);
      setToday(app, "2027-04-01");
      app.services.markDays(plannedDates, "office");
      expect(app.services.getMonthSummary(MONTH).met).toBe(true);
    }));

  test("never use a day off or a past day", () =>
    assertForAllScenarios(({ services }, scenario) => {
      const datesOff = [...scenario.ptoDates, ...scenario.holidayDates];
      const usableDates = DATES.slice(scenario.elapsedDayCount).filter(
        (date) => scenario.workdays.includes(getWeekday(date)) && !datesOff.includes(date),
      );
      expect(usableDates).toEqual(expect.arrayContaining(services.planSuggestedDays(MONTH)));
    }));
});

describe("the reminder date", () => {
  const getReminderDate = ({ services }, today) =>
    findReminderDate(services.getMonthSummary(MONTH), today);

  test("precedes the first day from which every working day is needed", async () => {
    expect(getReminderDate(await createMarchApp(3), "2027-03-01")).toBe("2027-03-28");
  });

  test("is null once the target is met", async () => {
    const app = await createMarchApp(1);
    app.services.markDays(["2027-03-01"], "office");
    expect(getReminderDate(app, "2027-03-01")).toBeNull();
  });

  test("is null once the target is unreachable", async () => {
    const app = await createMarchApp(3);
    setToday(app, "2027-03-30");
    expect(getReminderDate(app, "2027-03-30")).toBeNull();
  });
});
