import { ValidationError } from "../domain/ValidationError";
import { getMonthStart } from "../domain/dates";
import { getLocalDate } from "../domain/moments";
import { getVisitStartBounds } from "../domain/visits";
import { linkEvents, listOwnEvents } from "./sync/calendarEvents";
import { commitChange } from "./transactions";

/** Asks for access if needed. Returns the writable calendars, or null if access is denied. */
export async function listCalendars({ device: { calendar } }) {
  let permission = await calendar.getPermission();
  if (permission === "undetermined") permission = await calendar.requestPermission();
  return permission === "granted" ? calendar.listWritableCalendars() : null;
}

function markVisitsPending(context, calendarId) {
  const { visits, calendarLinks, settings } = context.repositories;
  // Visits from before this month that were made while sync was off get no event.
  if (!settings.get().calendarSyncOn) calendarLinks.clearUnlinkedPending();
  calendarLinks.markOtherCalendarsPending(calendarId);

  const monthStart = getMonthStart(context.getCurrentMonth());
  const startBounds = getVisitStartBounds(monthStart, context.getToday());
  for (const visit of visits.listStartingBetween(...startBounds)) {
    if (getLocalDate(visit.endMoment ?? context.getNow()) < monthStart) continue;
    calendarLinks.update(visit.id, { calendarPending: true });
  }
}

/** Writes this month's visits to the calendar and moves the app's other events to it. */
export async function enableCalendarSync(context, calendarId) {
  const calendars = await listCalendars(context);
  if (!calendars) {
    throw new ValidationError("calendarId", "Calendar access is off. Allow it in system settings.");
  }
  const calendar = calendars.find(({ id }) => id === calendarId);
  if (!calendar) throw new ValidationError("calendarId", "That calendar no longer exists.");

  await context.syncQueue.enqueue(async () => {
    linkEvents(context, await listOwnEvents(context, calendars));
    commitChange(context, () => {
      markVisitsPending(context, calendarId);
      context.repositories.settings.update({
        calendarSyncOn: true,
        calendarId,
        calendarTitle: calendar.title,
        calendarNotice: null,
      });
    });
  });
}

/** Leaves the events in the calendar. */
export function disableCalendarSync(context) {
  commitChange(context, () => context.repositories.settings.update({ calendarSyncOn: false }));
}

export function dismissCalendarNotice(context) {
  commitChange(context, () => context.repositories.settings.update({ calendarNotice: null }));
}
