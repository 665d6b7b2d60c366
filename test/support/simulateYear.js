import { HOME_POSITION } from "../../dev/createFakeDevice";
import { MINUTE_MS, listMonths } from "../../src/domain/dates";
import { DISTANT_OFFICE, MAIN_OFFICE, OVERLAPPING_OFFICE, createTestApp } from "./createTestApp";
import { createRandom, generateStays, splitStaysByDate } from "./generateCommutes";
import { restartProcess } from "./visitHelpers";

// A comma-separated SIMULATION_SEEDS selects other and more years.
export const SIMULATION_SEEDS = (process.env.SIMULATION_SEEDS ?? "1").split(",").map(Number);

const TIME_ZONE = "Europe/London";
const FAILURE_PROBABILITY = 0.15;
const DUPLICATE_PROBABILITY = 0.1;
const FALLIBLE_METHODS = {
  calendar: ["listWritableCalendars", "listEvents", "createEvent", "updateEvent", "deleteEvent"],
  notifications: ["getPermission", "present", "schedule", "cancel"],
  widgets: ["publishTimeline"],
  location: ["getRecentPosition"],
};

/** Makes calls reject at random, before or after their effect. Returns the function that stops it. */
function injectFailures(device, random) {
  let probability = FAILURE_PROBABILITY;
  for (const [adapterName, methodNames] of Object.entries(FALLIBLE_METHODS)) {
    for (const methodName of methodNames) {
      const method = device[adapterName][methodName];
      device[adapterName][methodName] = async (...args) => {
        if (!random.getBoolean(probability)) return method(...args);
        if (random.getBoolean(0.5)) await method(...args);
        throw new Error(`Injected failure of ${adapterName}.${methodName}`);
      };
    }
  }
  return () => (probability = 0);
}

function connectUnreliableEvents(app, random, exitLossProbability) {
  app.device.geofencing.setEventHandler(async (event) => {
    if (event.type === "exit" && random.getBoolean(exitLossProbability)) return;
    const deliveries = random.getBoolean(DUPLICATE_PROBABILITY) ? [event, event] : [event];
    await Promise.all(deliveries.map(app.services.handleGeofenceEvent));
  });
}

/**
 * Drives the commutes of 2027 through the services, with duplicated and initial-state events,
 * process restarts, GPS jitter and failing device calls. The failures stop before a last sync.
 */
export async function simulateYear(seed, { exitLossProbability }) {
  const app = await createTestApp({
    offices: [MAIN_OFFICE, OVERLAPPING_OFFICE, DISTANT_OFFICE],
    now: "2027-01-01T00:00Z",
    timeZone: TIME_ZONE,
  });
  const { clock, geofencing } = app.device;
  const random = createRandom(seed);
  const stays = generateStays(random, 2027, clock.getUtcOffsetMinutes);
  await app.services.enableCalendarSync("personal");
  const stopFailures = injectFailures(app.device, random);
  connectUnreliableEvents(app, random, exitLossProbability);

  async function moveAt(epochMs, position) {
    clock.setNow(epochMs);
    await geofencing.moveTo(position);
  }

  async function injectLifecycleEvent(startMs, endMs) {
    clock.setNow(startMs + random.getInteger(1, (endMs - startMs) / MINUTE_MS - 1) * MINUTE_MS);
    if (random.getBoolean(0.1)) {
      restartProcess(app);
      connectUnreliableEvents(app, random, exitLossProbability);
      await geofencing.emitProcessStart();
    } else if (random.getBoolean(0.1)) {
      await app.services.handleForeground();
    }
  }

  for (const { startMs, endMs, position } of stays) {
    await injectLifecycleEvent(clock.getNowMs(), startMs);
    await moveAt(startMs, position);
    await injectLifecycleEvent(startMs, endMs - 10 * MINUTE_MS);
    if (random.getBoolean(0.1)) {
      await moveAt(endMs - 10 * MINUTE_MS, HOME_POSITION);
      await moveAt(endMs - 7 * MINUTE_MS, position);
    }
    await moveAt(endMs, HOME_POSITION);
  }

  stopFailures();
  clock.setNow("2028-01-02T12:00Z");
  await app.services.handleForeground();
  return {
    app,
    days: listMonths("2027-01", "2027-12").flatMap(
      (month) => app.services.getMonthSummary(month).days,
    ),
    trueIntervals: splitStaysByDate(stays, TIME_ZONE),
  };
}
