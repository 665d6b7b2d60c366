import { createFakeDevice, fillPermissions } from "../../dev/createFakeDevice";
import { openMemoryDatabase } from "../../dev/openMemoryDatabase";
import { createServices } from "../../src/services";

export const MAIN_OFFICE = { name: "King’s Cross", lat: 51.5353, lng: -0.1246, radiusM: 200 };
export const DISTANT_OFFICE = { name: "Reading", lat: 51.4586, lng: -0.9718, radiusM: 200 };
export const OVERLAPPING_OFFICE = { name: "Annex", lat: 51.5365, lng: -0.1246, radiusM: 200 };

/**
 * Returns a fresh install on real SQLite, with the fake's geofence events wired to the services.
 * `deviceOptions` go to createFakeDevice. A `now` without an offset is in the process's time zone.
 */
export async function createEmptyApp(deviceOptions) {
  const device = createFakeDevice({ now: "2027-03-01T08:00", ...deviceOptions });
  const database = await openMemoryDatabase();
  const services = createServices({ database, device });
  device.geofencing.setEventHandler(services.handleGeofenceEvent);
  return { services, device, database };
}

/** Returns an app onboarded at `now`, with every permission granted. Office ids count from 1. */
export async function createTestApp({
  policy = {},
  offices = [MAIN_OFFICE],
  ...deviceOptions
} = {}) {
  const app = await createEmptyApp({ permissions: fillPermissions("granted"), ...deviceOptions });
  app.services.completeOnboarding({ policy });
  for (const office of offices) app.services.saveOffice(office);
  await app.services.waitForSync();
  return app;
}

/** Converts a time such as "2027-03-01T09:12", in the process's time zone, to a timestamp. */
export function toTimestamp(time) {
  return new Date(time).toISOString();
}

/** Sets the clock to `time` and delivers a geofence event. */
export function sendEvent({ services, device }, type, time, { officeId = 1, isInitialState } = {}) {
  device.clock.setNow(time);
  const regionId = `office-${officeId}`;
  return services.handleGeofenceEvent({
    regionId,
    type,
    timestamp: toTimestamp(time),
    isInitialState,
  });
}

export function addVisit({ services }, start, end, officeId = 1) {
  return services.saveVisit({ officeId, start: toTimestamp(start), end: toTimestamp(end) });
}

export function getDay({ services }, date) {
  return services.getDayDetail(date).day;
}

/** Returns the rows of every table, by table name. */
export function readAllRows({ database }) {
  const tables = database.getAllSync("SELECT name FROM sqlite_master WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.getAllSync(`SELECT * FROM ${name}`)]),
  );
}
