import { createLondonApp, setToday } from "../support/createLondonApp";

// In 2027, February has 20 weekdays, March 23, April 22 and July 22.

const addHoliday = ({ services }, startDate, endDate) =>
  services.addHolidays({ startDate, endDate, name: "Closure" });

describe("rounding", () => {
  test.each([
    ["up", 10],
    ["down", 9],
    ["nearest", 10],
  ])("rounds 50%% of 19 days %s to %i", async (rounding, target) => {
    const app = await createLondonApp("2027-02-01", { type: "percent", value: 50, rounding });
    addHoliday(app, "2027-02-15");
    expect(app.services.getMonthSummary("2027-02")).toMatchObject({ available: 19, target });
  });

  test.each([
    [11, "nearest", 8],
    [22, "down", 15],
  ])("rounds %i × 15/22 %s to %i", async (value, rounding, target) => {
    const { services } = await createLondonApp("2027-04-01", {
      type: "per_month",
      value,
      rounding,
    });
    services.addTimeOff({ startDate: "2027-04-05", endDate: "2027-04-13" });
    expect(services.getMonthSummary("2027-04")).toMatchObject({ available: 15, target });
  });

  test("rounds 28% of 25 days up to 7", async () => {
    const policy = { type: "percent", value: 28, workdays: [1, 2, 3, 4, 5, 6] };
    const app = await createLondonApp("2027-04-01", policy);
    addHoliday(app, "2027-04-05");
    expect(app.services.getMonthSummary("2027-04")).toMatchObject({ available: 25, target: 7 });
  });

  test("clamps the target to the available days", async () => {
    const { services } = await createLondonApp("2027-02-01", { type: "per_month", value: 31 });
    expect(services.getMonthSummary("2027-02").target).toBe(20);
  });
});

describe("leave", () => {
  test("lowers a per_week target by holidays and PTO", async () => {
    const app = await createLondonApp("2027-02-01");
    const getTarget = () => app.services.getMonthSummary("2027-02").target;
    const targets = [getTarget()];
    addHoliday(app, "2027-02-15");
    targets.push(getTarget());
    app.services.addTimeOff({ startDate: "2027-02-16", endDate: "2027-02-17" });
    expect([...targets, getTarget()]).toEqual([12, 12, 11]);
  });

  test.each([
    [{ type: "per_month", value: 12, prorateForLeave: true }, 11],
    [{ type: "per_month", value: 12, prorateForLeave: false }, 12],
    [{ type: "per_week", value: 3, prorateForLeave: false }, 13],
  ])("gives %j a target of %i with two holidays in March", async (policy, target) => {
    const app = await createLondonApp("2027-03-01", policy);
    addHoliday(app, "2027-03-26", "2027-03-29");
    const expectedCounts = { scheduled: 23, available: 21, target };
    expect(app.services.getMonthSummary("2027-03")).toMatchObject(expectedCounts);
  });

  test.each([
    ["working", "2027-03-06", 24],
    ["nonworking", "2027-03-05", 22],
  ])("changes the scheduled days with a %s override", async (type, date, scheduled) => {
    const { services } = await createLondonApp("2027-03-01", { type: "per_month", value: 12 });
    services.saveDayOverride({ date, type });
    const expectedCounts = { scheduled, available: scheduled, target: 12 };
    expect(services.getMonthSummary("2027-03")).toMatchObject(expectedCounts);
  });

  test("subtracts nothing for a Saturday holiday", async () => {
    const app = await createLondonApp("2027-03-01");
    addHoliday(app, "2027-03-06");
    expect(app.services.getMonthSummary("2027-03")).toMatchObject({ scheduled: 23, available: 23 });
  });

  test("subtracts PTO on a holiday once", async () => {
    const app = await createLondonApp("2027-03-01");
    addHoliday(app, "2027-03-26");
    app.services.saveDayOverride({ date: "2027-03-26", type: "pto" });
    expect(app.services.getMonthSummary("2027-03").available).toBe(22);
  });

  test("lets a working override outrank a holiday", async () => {
    const app = await createLondonApp("2027-03-01");
    addHoliday(app, "2027-03-26");
    app.services.saveDayOverride({ date: "2027-03-26", type: "working" });
    expect(app.services.getMonthSummary("2027-03").available).toBe(23);
  });

  test.each([
    { type: "per_week", value: 3 },
    { type: "percent", value: 50 },
    { type: "per_month", value: 12 },
    { type: "per_month", value: 12, prorateForLeave: false },
  ])("meets a target of 0 under %j with no available day", async (policy) => {
    const { services } = await createLondonApp("2027-03-01", policy);
    services.addTimeOff({ startDate: "2027-03-01", endDate: "2027-03-31" });
    expect(services.getMonthSummary("2027-03")).toMatchObject({ target: 0, met: true });
  });
});

describe("weekly goals", () => {
  async function listGoals(month, options) {
    const { services } = await createLondonApp(`${month}-01`, {}, options);
    return services.getMonthOverview(month).weeks.map((week) => week.goal);
  }

  test("clips the weeks of July to the month", async () => {
    expect(await listGoals("2027-07")).toEqual([1.2, 3, 3, 3, 3]);
  });

  test("starts weeks on the phone's first weekday", async () => {
    expect(await listGoals("2027-08", { firstWeekday: 0 })).toEqual([3, 3, 3, 3, 1.2]);
    expect(await listGoals("2027-08", { firstWeekday: 1 })).toEqual([0, 3, 3, 3, 3, 1.2]);
  });
});

describe("remaining days", () => {
  async function createAppOn(today, value) {
    const app = await createLondonApp("2027-03-01", { type: "per_month", value });
    setToday(app, today);
    return app;
  }

  test("derives the days a week needed", async () => {
    const { services } = await createAppOn("2027-03-18", 5);
    expect(services.getMonthSummary("2027-03")).toMatchObject({
      remainingRequired: 5,
      remainingAvailable: 10,
      daysPerWeekNeeded: 2.5,
    });
  });

  test("is unreachable with 5 days required and 3 left", async () => {
    const { services } = await createAppOn("2027-03-29", 5);
    expect(services.getMonthSummary("2027-03")).toMatchObject({
      remainingAvailable: 3,
      isReachable: false,
      daysPerWeekNeeded: null,
    });
  });

  test("stops counting today as available once it is attended", async () => {
    const { services } = await createAppOn("2027-03-29", 3);
    services.saveDayOverride({ date: "2027-03-29", forceCounted: true });
    const expectedCounts = { remainingRequired: 2, remainingAvailable: 2, isReachable: true };
    expect(services.getMonthSummary("2027-03")).toMatchObject(expectedCounts);
  });

  test("requires nothing more once the target is exceeded", async () => {
    const { services } = await createAppOn("2027-03-29", 1);
    services.markDays(["2027-03-02", "2027-03-03"], "office");
    const expectedCounts = { met: true, remainingRequired: 0, daysPerWeekNeeded: null };
    expect(services.getMonthSummary("2027-03")).toMatchObject(expectedCounts);
  });

  test.each([
    ["2027-03-01", "2027-03", "on_pace"],
    ["2027-03-15", "2027-03", "behind"],
    ["2027-03-29", "2027-03", "unreachable"],
    ["2027-03-29", "2027-04", "upcoming"],
    ["2027-04-01", "2027-03", "not_met"],
  ])("on %s gives %s with no attendance the pace %s", async (today, month, paceStatus) => {
    const { services } = await createAppOn(today, 5);
    expect(services.getMonthOverview(month).paceStatus).toBe(paceStatus);
  });
});
