import * as fc from "fast-check";

import { HOME_POSITION } from "../../dev/createFakeDevice";
import { MINUTE_MS } from "../../src/domain/dates";
import { ValidationError } from "../../src/domain/ValidationError";
import { MAX_OPEN_VISIT_MS } from "../../src/domain/visits";
import {
  DISTANT_OFFICE,
  MAIN_OFFICE,
  OVERLAPPING_OFFICE,
  createTestApp,
  sendEvent,
  toTimestamp,
  readAllRows,
} from "../support/createTestApp";
import { listStoredVisits, restartProcess } from "../support/visitHelpers";

// PROPERTY_SEED and PROPERTY_RUN_COUNT select other and more sequences.
const RUN_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 6),
};

// The fourth office overlaps OVERLAPPING_OFFICE but not MAIN_OFFICE.
const OFFICES = [
  MAIN_OFFICE,
  OVERLAPPING_OFFICE,
  DISTANT_OFFICE,
  { ...MAIN_OFFICE, name: "North wing", lat: 51.5395 },
];

const USER_ACTIONS = {
  endOpenVisit: ({ services }) => services.endOpenVisit(),
  deleteVisit: ({ services }, { visitId }) => services.deleteVisit(visitId),
  restoreVisit: ({ services }, { visitId }) => services.restoreVisit(visitId),
  addVisit: ({ services }, { officeId, start, end }) =>
    services.saveVisit({ officeId, start, end }),
  editVisit: ({ services }, { visitId, officeId, start, end }) =>
    services.saveVisit({ id: visitId, officeId, start, end }),
  editOpenVisit: ({ services }, { start }) =>
    services.saveVisit({ ...services.getTodayOverview().openVisit, start }),
  deleteOffice: ({ services }, { officeId }) => services.deleteOffice(officeId),
  restartProcess,
};

// The values lie around the debounce, the overnight threshold and the 16-hour limit.
const minutesArbitrary = fc.constantFrom(0, 1, 1, 2, 4, 5, 6, 60, 300, 660, 725, 955, 965);
const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom("enter", "exit") },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(USER_ACTIONS)) },
  ),
  delayMinutes: minutesArbitrary,
  officeId: fc.constantFrom(1, 1, 2, 2, 3, 4),
  isInitialState: fc.constantFrom(false, false, true),
  position: fc.constantFrom(null, HOME_POSITION, ...OFFICES),
  visitIdOffset: fc.nat(2),
  startMinutesAgo: minutesArbitrary,
  endMinutesAgo: fc.constantFrom(0, 1, 60),
});

const isEventStep = ({ action }) => action === "enter" || action === "exit";

function runUserAction(app, step) {
  const getTimestamp = (minutesAgo) => toTimestamp(app.device.state.nowMs - minutesAgo * MINUTE_MS);
  try {
    USER_ACTIONS[step.action](app, {
      officeId: step.officeId,
      visitId: Math.max(1, readAllRows(app).Visit.length - step.visitIdOffset),
      start: getTimestamp(step.startMinutesAgo),
      end: getTimestamp(step.endMinutesAgo),
    });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
  }
  return app.services.waitForSync();
}

function sendStepEvent(app, step) {
  return sendEvent(app, step.action, app.device.state.nowMs, step);
}

/** Runs random sequences of steps and calls `checkStep(app, step)` after each step. */
function assertAfterEachStep(checkStep) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: "max" });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const app = await createTestApp({ offices: OFFICES, now: "2027-03-30T08:00" });
    for (const step of steps) {
      app.device.clock.advanceMinutes(step.delayMinutes);
      app.device.state.position = step.position;
      await (isEventStep(step) ? sendStepEvent(app, step) : runUserAction(app, step));
      await checkStep(app, step);
    }
    await app.services.waitForSync();
    app.database.closeSync();
  });
  return fc.assert(property, RUN_OPTIONS);
}

test("visits stay consistent: one open at most, ordered times, no overlap in an office", () =>
  assertAfterEachStep((app) => {
    const intervals = listStoredVisits(app).map(({ officeId, source, startMoment, endMoment }) => ({
      officeId,
      source,
      startMs: startMoment.epochMs,
      endMs: endMoment?.epochMs ?? Infinity,
    }));
    const isOverlapping = (first, second) =>
      first !== second &&
      first.officeId === second.officeId &&
      first.startMs < second.endMs &&
      second.startMs < first.endMs;
    const isTooLong = ({ source, startMs, endMs }) =>
      source === "auto" && Math.min(endMs, app.device.state.nowMs) - startMs > MAX_OPEN_VISIT_MS;

    expect(intervals.filter(({ endMs }) => endMs === Infinity).length).toBeLessThanOrEqual(1);
    expect(intervals.filter(({ startMs, endMs }) => endMs < startMs)).toEqual([]);
    expect(intervals.filter(isTooLong)).toEqual([]);
    expect(
      intervals.filter((first) => intervals.some((second) => isOverlapping(first, second))),
    ).toEqual([]);
  }));

test("a duplicated event changes nothing", () =>
  assertAfterEachStep(async (app, step) => {
    if (!isEventStep(step)) return;
    const serializeState = () => JSON.stringify([readAllRows(app), app.device.state], null, 1);
    const expectedState = serializeState();
    await sendStepEvent(app, step);
    expect(serializeState()).toBe(expectedState);
  }));

test("the widget timeline predicts what the app shows when it next runs", () =>
  assertAfterEachStep(async (app, { startMinutesAgo: idleMinutes }) => {
    app.device.clock.advanceMinutes(idleMinutes);
    const widgetState = app.device.widgets.getVisibleState();
    const { summary, openVisit } = app.services.getTodayOverview();
    await app.services.waitForSync();
    expect(widgetState).toMatchObject({
      attended: summary.attended,
      since: openVisit && toTimestamp(openVisit.start),
    });
  }));
