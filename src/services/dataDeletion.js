import { ValidationError } from "../domain/ValidationError";
import { refreshDeviceStatus } from "./deviceStatus";
import { scheduleSync } from "./sync";
import { linkEvents, listOwnEvents } from "./sync/calendarEvents";
import { runIsolated } from "./taskQueue";

async function removeCalendarEvents(context) {
  const { calendar } = context.device;
  const { calendarLinks } = context.repositories;
  const events = await listOwnEvents(context, await calendar.listWritableCalendars());
  linkEvents(context, events);
  const links = calendarLinks.listLinks();
  const linkedIds = new Set(links.map(({ calendarEventId }) => calendarEventId));
  for (const { id } of events) if (!linkedIds.has(id)) await calendar.deleteEvent(id);
  for (const { visitId, calendarEventId } of links) {
    await calendar.deleteEvent(calendarEventId);
    // Pending, so that the event comes back if the deletion is abandoned.
    calendarLinks.update(visitId, {
      calendarEventId: null,
      calendarId: null,
      calendarPending: true,
    });
  }
}

async function clearAllStores(context, keepCalendarEvents) {
  const { repositories, device } = context;
  const areRegionsRemoved = await runIsolated("Region removal", () =>
    device.geofencing.unregisterRegions(),
  );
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
  return { isComplete: areRegionsRemoved && results.every(Boolean) };
}

/**
 * Rejects with a ValidationError for the field "calendar", keeping the data, if events cannot be
 * removed. `isComplete` is false if something outside the database could not be cleared.
 */
export async function deleteAllData(context, { keepCalendarEvents = false } = {}) {
  try {
    return await context.syncQueue.enqueue(() => clearAllStores(context, keepCalendarEvents));
  } finally {
    // Restores the regions and events if the data was kept.
    refreshDeviceStatus(context);
    scheduleSync(context);
  }
}
