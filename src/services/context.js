import { openRepositories } from "../database";
import { getMonth } from "../domain/dates";
import { createMoment, getLocalDate } from "../domain/moments";
import { CALENDAR_TIMEOUT_MS, DEFAULT_TIMEOUT_MS, addTimeouts } from "./deviceTimeouts";
import { createTaskQueue } from "./taskQueue";

/** Returns what every service function takes as its first argument. */
export function createContext({ database, device }) {
  const listeners = new Set();
  const getUtcOffsetMinutes = (epochMs) => device.clock.getUtcOffsetMinutes(epochMs);
  const getNow = () => createMoment(device.clock.getNowMs(), getUtcOffsetMinutes);
  const getToday = () => getLocalDate(getNow());

  return {
    device: {
      locale: device.locale,
      location: device.location,
      geofencing: device.geofencing,
      files: device.files,
      preferences: device.preferences,
      notifications: addTimeouts(device.notifications, DEFAULT_TIMEOUT_MS),
      widgets: addTimeouts(device.widgets, DEFAULT_TIMEOUT_MS),
      calendar: addTimeouts(device.calendar, CALENDAR_TIMEOUT_MS),
    },
    repositories: openRepositories(database),

    getUtcOffsetMinutes,

    getNow,
    getToday,
    getCurrentMonth: () => getMonth(getToday()),

    eventQueue: createTaskQueue(),
    syncQueue: createTaskQueue(),
    // Registering regions emits events, whose handlers wait for syncQueue.
    regionQueue: createTaskQueue(),
    // The last result of refreshDeviceStatus; null until the UI has been active.
    deviceStatus: null,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners: () => listeners.forEach((listener) => listener()),
  };
}
