import { getLocalDate, getLocalTime } from "../../src/domain/moments";
import { openRepositories } from "../../src/database";
import { createServices } from "../../src/services";
import { sendEvent } from "./createTestApp";

/** Replaces the services, as a new process would, keeping the database and the device. */
export function restartProcess(app) {
  app.services = createServices({ database: app.database, device: app.device });
  app.device.geofencing.setEventHandler(app.services.handleGeofenceEvent);
}

/** Converts "09:12" to that time on Monday 1 March 2027, and "2 09:12" to that time on 2 March. */
export function toMarchTime(shortTime) {
  const [time, day = "1"] = shortTime.split(" ").reverse();
  return `2027-03-${day.padStart(2, "0")}T${time}`;
}

export function toMarchEpochMs(shortTime) {
  return Date.parse(toMarchTime(shortTime));
}

export function setMarchTime({ device }, shortTime) {
  device.clock.setNow(toMarchTime(shortTime));
}

/** `shortTime` is as for toMarchTime, and `options` as for sendEvent. */
export function sendEnter(app, shortTime, options) {
  return sendEvent(app, "enter", toMarchTime(shortTime), options);
}

export function sendExit(app, shortTime, options) {
  return sendEvent(app, "exit", toMarchTime(shortTime), options);
}

/** Returns every visit that is not deleted, after the time limits have been applied. */
export function listStoredVisits({ services, database }) {
  services.getTodayOverview();
  return openRepositories(database).visits.listAll();
}

function formatShortTime(moment) {
  const day = Number(getLocalDate(moment).slice(8));
  return day === 1 ? getLocalTime(moment) : `${day} ${getLocalTime(moment)}`;
}

/** Describes each visit as, for example, "office-1 09:12–2 01:12 flagged" (see toMarchTime). */
export function summarizeVisits(app) {
  return listStoredVisits(app).map(({ officeId, startMoment, endMoment, needsReview }) => {
    const end = endMoment ? formatShortTime(endMoment) : "open";
    return `office-${officeId} ${formatShortTime(startMoment)}–${end}${needsReview ? " flagged" : ""}`;
  });
}

/** Returns the titles of the delivered and the pending notifications. */
export function listNotificationTitles({ device }) {
  return device.state.notifications.map(({ title }) => title);
}

/** Silences, for each test of the enclosing block, the warnings that isolated failures log. */
export function silenceWarnings() {
  beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());
}
