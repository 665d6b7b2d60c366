import * as fc from "fast-check";

import { ValidationError } from "../../src/domain/ValidationError";
import { MINUTE_MS, addDays, listMonths, toUtcDate } from "../../src/domain/dates";
import { exportBackupText, restoreBackupText } from "../support/backupFiles";
import { createLondonApp } from "../support/createLondonApp";
import {
  DISTANT_OFFICE,
  MAIN_OFFICE,
  OVERLAPPING_OFFICE,
  sendEvent,
} from "../support/createTestApp";

const TIME_ZONES = ["Europe/London", "America/New_York", "Asia/Kolkata"];

const selectItem = (items, seed) => items[seed % items.length];
const getTimestamp = ({ device }, minutesAgo = 0) =>
  new Date(device.state.nowMs - minutesAgo * MINUTE_MS).toISOString();
const getNearbyDate = ({ device }, seed) =>
  addDays(toUtcDate(device.state.nowMs), (seed % 60) - 40);
const listRecentVisits = ({ services, device }) =>
  services.listVisits(toUtcDate(device.state.nowMs));

// Each action derives its arguments from an integer `seed`.
const ACTIONS = {
  enter: (app, seed) => sendEvent(app, "enter", getTimestamp(app), { officeId: 1 + (seed % 3) }),
  exit: (app, seed) => sendEvent(app, "exit", getTimestamp(app), { officeId: 1 + (seed % 3) }),
  skipDays: (app, seed) => app.device.clock.advanceMinutes((seed % 20) * 24 * 60),
  travel: (app, seed) => app.device.clock.setTimeZone(selectItem(TIME_ZONES, seed)),
  addVisit(app, seed) {
    const [start, end] = [seed * 60 + 400, seed * 60].map((minutes) => getTimestamp(app, minutes));
    app.services.saveVisit({ officeId: 1, start, end });
  },
  deleteVisit(app) {
    for (const { id } of listRecentVisits(app).slice(0, 1)) app.services.deleteVisit(id);
  },
  markDay(app, seed) {
    const mark = selectItem(["office", "pto", "planned", "clear"], seed >> 6);
    app.services.markDays([getNearbyDate(app, seed)], mark);
  },
  addHoliday: (app, seed) =>
    app.services.addHolidays({ startDate: getNearbyDate(app, seed), name: "Closure" }),
  savePublicHolidays: (app, seed) =>
    app.services.savePublicHolidays({ countryCode: selectItem(["FR", "US"], seed) }),
  savePolicy(app, seed) {
    const type = selectItem(["per_week", "per_month", "percent"], seed);
    const evaluationPeriod = selectItem(
      [{ type: "month" }, { type: "quarter", startMonth: 2 }],
      seed,
    );
    app.services.savePolicy({ type, value: 1 + (seed % 7) / 2, evaluationPeriod });
  },
  deleteOffice: (app) => app.services.deleteOffice(2),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom("enter", "exit", ...Object.keys(ACTIONS)),
  seed: fc.nat(1000),
  delayMinutes: fc.nat(600),
});

async function createAppFromSteps(steps) {
  const offices = [MAIN_OFFICE, DISTANT_OFFICE, OVERLAPPING_OFFICE];
  const app = await createLondonApp("2027-03-20", {}, { offices });
  for (const { action, seed, delayMinutes } of steps) {
    app.device.clock.advanceMinutes(delayMinutes);
    try {
      await ACTIONS[action](app, seed);
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
    }
  }
  await app.services.waitForSync();
  // With no location access the restore registers no region, whose events could close a visit.
  app.device.state.permissions.background = "denied";
  return app;
}

function readMonthsAndVisits({ services }) {
  const { firstMonth, months } = services.getHistory();
  const summaries = listMonths(firstMonth, services.getTodayOverview().summary.month).map(
    services.getMonthSummary,
  );
  const visitDays = summaries.flatMap(({ days }) => days).filter((day) => day.durationMs > 0);
  return {
    // A restore renumbers the policies.
    summaries: summaries.map((summary) => ({
      ...summary,
      policy: { ...summary.policy, id: null },
    })),
    months: months.map(({ policyId, ...snapshot }) => snapshot),
    evaluation: services.getEvaluationSummary(),
    visits: visitDays.flatMap(({ date }) => services.listVisits(date)),
  };
}

test("backup, wipe and restore give back the same months and visits", () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }), async (steps) => {
      const app = await createAppFromSteps(steps);
      const expectedData = readMonthsAndVisits(app);
      const text = await exportBackupText(app);
      await app.services.deleteAllData();
      await restoreBackupText(app, text);
      expect(readMonthsAndVisits(app)).toEqual(expectedData);
    }),
    { seed: 2027, numRuns: 15 },
  ));
