import { createLondonApp, setToday } from "../support/createLondonApp";
import { addVisit, sendEvent } from "../support/createTestApp";

const EVERYDAY_ACTIONS = {
  Today: ({ services }) => services.getTodayOverview(),
  Month: ({ services }) => services.getMonthOverview("2027-02"),
  "Day Detail": ({ services }) => services.getDayDetail("2027-03-16"),
  History: ({ services }) => services.getHistory(),
  "the evaluation": ({ services }) => services.getEvaluationSummary(),
  "a foreground": ({ services }) => services.handleForeground(),
  "a saved visit": (app) => addVisit(app, "2027-02-02T09:00Z", "2027-02-02T17:00Z"),
  "a deleted visit": ({ services }) => services.deleteVisit(1),
  async "an arrival and departure"(app) {
    await sendEvent(app, "enter", "2027-03-18T09:00Z");
    await sendEvent(app, "exit", "2027-03-18T17:00Z");
  },
};

/** Returns each step of the query plans of the statements on Visit that `action` runs. */
async function listPlanSteps(app, action) {
  const { database } = app;
  const spies = ["getAllSync", "getFirstSync", "runSync"].map((name) => jest.spyOn(database, name));
  await action(app);
  await app.services.waitForSync();
  return spies
    .flatMap((spy) => spy.mock.calls)
    .flatMap(([source, parameters]) =>
      database
        .getAllSync(`EXPLAIN QUERY PLAN ${source}`, parameters)
        .map(({ detail }) => ({ source, detail })),
    )
    .filter(({ detail }) => /^(SCAN|SEARCH) Visit\b/.test(detail));
}

/** A SCAN in index order that stops at its first row reads one visit. */
function isFullScan({ source, detail }) {
  const isFirstRowOnly = /ORDER BY startMs( DESC)? LIMIT 1$/.test(source) && /USING/.test(detail);
  return detail.startsWith("SCAN") && !isFirstRowOnly;
}

test.each(Object.keys(EVERYDAY_ACTIONS))("%s never scans all visits", async (name) => {
  const evaluationPeriod = { type: "rolling", weekCount: 12, bestWeekCount: 8 };
  const app = await createLondonApp("2027-02-01", { evaluationPeriod });
  setToday(app, "2027-03-17");
  addVisit(app, "2027-03-16T09:00Z", "2027-03-16T17:00Z");
  app.services.saveNotificationSettings({ notifyReminder: true });
  await app.services.enableCalendarSync("personal");
  await app.services.waitForSync();

  const steps = await listPlanSteps(app, EVERYDAY_ACTIONS[name]);
  expect(steps).not.toEqual([]);
  expect(steps.filter(isFullScan)).toEqual([]);
});
