const LONG_NAME_OFFICE = {
  name: "Wolverhampton Regional Operations Centre",
  lat: 52.58,
  lng: -2.12,
};

async function arriveAndStay(app) {
  await app.loadSampleData();
  await app.arrive();
  await app.setNow("2027-03-17T11:53:00Z");
}

async function loseExit(app) {
  await arriveAndStay(app);
  await app.setNow("2027-03-18T08:10:00Z");
}

function showEvaluation(evaluationPeriod, heading) {
  return async (app) => {
    await app.loadSampleData();
    await app.callService("savePolicy", { evaluationPeriod, requiredWeekdays: [1, 4] });
    await app.callService("planSuggestedDays", "2027-03");
    await app.scrollTo(heading);
  };
}

module.exports = {
  "today-in-office": arriveAndStay,
  "today-first-day": (app) => app.onboard(),
  async "today-offers"(app) {
    await app.onboard();
    await app.scrollTo("Not in office");
  },
  async "today-just-arrived-long-name"(app) {
    await app.setNow("2027-03-01T09:12:00Z");
    await app.onboard({ office: LONG_NAME_OFFICE });
    await app.setDeviceState({ uses24HourClock: false, firstWeekday: 0 });
    await app.arrive();
  },
  async "today-unreachable-manual-mode"(app) {
    await app.loadSampleData();
    await app.setNow("2027-03-25T11:53:00Z");
    await app.setDeviceState({ permissions: { background: "denied" } });
  },
  async "today-target-met"(app) {
    await app.loadSampleData();
    await app.callService("savePolicy", { value: 1.5 });
    await app.press("Log today manually");
  },
  async "today-no-days-required"(app) {
    await app.onboard();
    await app.callService("addTimeOff", { startDate: "2027-03-01", endDate: "2027-03-31" });
  },
  "today-flagged-visit": loseExit,
  async "today-review-sheet"(app) {
    await loseExit(app);
    await app.press("Review the visit");
  },
  async "today-target-sheet"(app) {
    await app.loadSampleData();
    await app.press("Why is the target");
  },
  async "today-calendar-notice"(app) {
    await app.loadSampleData();
    await app.callService("enableCalendarSync", "work");
    await app.setDeviceState({ permissions: { calendar: "denied" } });
  },
  "today-plan": showEvaluation({ type: "month" }, "Will I make it?"),
  "today-quarter": showEvaluation({ type: "quarter", startMonth: 1 }, "This quarter"),
  "today-rolling": showEvaluation(
    { type: "rolling", weekCount: 12, bestWeekCount: 8 },
    "Best 8 of 12 weeks",
  ),
  "today-rolling-year": showEvaluation(
    { type: "rolling", weekCount: 52, bestWeekCount: 52 },
    "Last 52 weeks",
  ),
  async "today-rolling-first-week"(app) {
    await app.onboard({
      policy: { evaluationPeriod: { type: "rolling", weekCount: 12, bestWeekCount: 8 } },
    });
    await app.scrollTo("Best 8 of 12 weeks");
  },
};
