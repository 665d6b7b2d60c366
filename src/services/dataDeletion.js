import { ValidationError } from "../domain/ValidationError";
import { refreshDeviceStatus } from "./deviceStatus";
import { scheduleSync } from "./sync";
import { linkExistingEvents } from "./sync/calendarEvents";
import { runIsolated } from "./taskQueue";

async function removeCalendarEvents(context) {
  const { calendar } = context.device;
  const { calendarLinks } = context.repositories;
  await linkExistingEvents(context, await calendar.listWritableCalendars());
  for (const { visitId, calendarEventId } of calendarLinks.listLinks()) {
    await calendar.deleteEvent(calendarEventId);
    // Pending, so that the event comes back if the deletion is abandoned.
    calendarLinks.update(visitId, {
      calendarEventId: null,
      calendarId: null,
      calendarPending: true,
    });
  }
}

async function deleteEverything(context, keepCalendarEvents) {
  const { repositories, device } = context;
  await runIsolated("Region removal", () => device.geofencing.unregisterRegions());
  if (repositories.settings.get().calendarSyncOn && !keepCalendarEvents) {
    if (!(await runIsolated("Calendar event removal", () => removeCalendarEvents(context)))) {
      throw new ValidationError(
        "calendar",
        "Tallyday couldn’t remove its events from your calendar.",
      );
    }
  }
  repositories.runTransaction(repositories.recreateTables);
  context.notifyListeners();

  const results = await Promise.all([
    runIsolated("Log truncation", repositories.truncateLog),
    runIsolated("Notification removal", () => device.notifications.cancelAll()),
    runIsolated("Widget clearing", () => device.widgets.clear()),
    runIsolated("Preference removal", () => device.preferences.clear()),
    runIsolated("File removal", () => device.files.deleteExportedFiles()),
  ]);
  return { isComplete: results.every(Boolean) };
}

/**
 * Rejects with a ValidationError for the field "calendar", keeping the data, if events cannot be
 * removed. `isComplete` is false if something outside the database could not be cleared.
 */
export async function deleteAllData(context, { keepCalendarEvents = false } = {}) {
  try {
    return await context.syncQueue.enqueue(() => deleteEverything(context, keepCalendarEvents));
  } finally {
    // Restores the regions and events if the data was kept.
    refreshDeviceStatus(context);
    scheduleSync(context);
  }
}
