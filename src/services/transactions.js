import { applyTimeLimits } from "../domain/geofence/closing";
import { extendPublicHolidays } from "./publicHolidayStorage";

import { completeSnapshots } from "./snapshots";
import { scheduleSync } from "./sync";
import { updateDetectionState } from "./visitStorage";

/** Applies what the passing of time alone changes. Returns whether a visit or presence changed. */
function applyElapsedTime(context, moment) {
  extendPublicHolidays(context);
  const { visits, presence } = context.repositories;
  if (!visits.findOpen() && presence.listAll().length === 0) return false;
  return updateDetectionState(context, moment, (state) => applyTimeLimits(state, moment));
}

/**
 * The path of every change: one transaction, then the listeners, then device sync, which the
 * caller need not wait for. Returns the result of `write`; if that throws, nothing is stored.
 */
export function commitChangeAt(context, moment, write) {
  const result = context.repositories.runTransaction(() => {
    applyElapsedTime(context, moment);
    return write();
  });
  scheduleSync(context);
  context.notifyListeners();
  return result;
}

/** Commits a change by the user, who can also move the first month of History. */
export function commitChange(context, write) {
  return commitChangeAt(context, context.getNow(), () => {
    const result = write();
    completeSnapshots(context);
    return result;
  });
}

/**
 * Runs before every read. A failed write is only logged, so that a full disk leaves the app
 * readable: the day rules apply the same time limits in memory.
 */
export function prepareRead(context, write = () => {}) {
  try {
    const hasChanged = context.repositories.runTransaction(() => {
      const hasElapsedChange = applyElapsedTime(context, context.getNow());
      write(context);
      return hasElapsedChange;
    });
    // Reads run during render, where listeners must not be called synchronously.
    if (hasChanged) scheduleSync(context).then(context.notifyListeners);
  } catch (error) {
    console.warn("Write before read failed", error);
  }
}
