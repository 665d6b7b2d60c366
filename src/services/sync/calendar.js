import { DAY_MS } from "../../domain/dates";
import { runIsolated } from "../taskQueue";
import { buildEventContent, buildEventDetails, findEventIdByMarker } from "./calendarEvents";

const MAX_RECREATION_COUNT = 1;
const DELETION_CHECK_RANGE_MS = 31 * DAY_MS;

async function findSyncProblem({ device: { calendar } }, calendarId) {
  if ((await calendar.getPermission()) !== "granted") return "denied";
  const calendars = await calendar.listWritableCalendars();
  return calendars.some(({ id }) => id === calendarId) ? null : "missing";
}

/** Turns sync off, and leaves a notice for the user, if the calendar cannot be written to. */
async function verifyCalendar(context, calendarId) {
  const calendarNotice = await findSyncProblem(context, calendarId);
  if (!calendarNotice) return true;
  context.repositories.settings.update({ calendarSyncOn: false, calendarNotice });
  context.notifyListeners();
  return false;
}

async function removeEvent(context, visit, calendarId) {
  const eventId = visit.calendarEventId ?? (await findEventIdByMarker(context, calendarId, visit));
  if (eventId) await context.device.calendar.deleteEvent(eventId);
  context.repositories.calendarLinks.update(visit.id, { calendarEventId: null, calendarId: null });
}

/** Updates the visit's event, found by its stored id or by its marker. Returns its id, or null. */
async function updateExistingEvent(context, visit, calendarId) {
  const updateEvent = (eventId) =>
    context.device.calendar.updateEvent(eventId, buildEventDetails(context, visit));
  if (visit.calendarEventId && (await updateEvent(visit.calendarEventId))) {
    return visit.calendarEventId;
  }
  const eventId = await findEventIdByMarker(context, calendarId, visit);
  return eventId && (await updateEvent(eventId)) ? eventId : null;
}

/** Returns the new event's id, or null if the user deleted the re-created event too. */
async function createEvent(context, visit, calendarId) {
  const calendarMissingCount = visit.calendarMissingCount + (visit.calendarEventId ? 1 : 0);
  // Stored first, so that a retry does not count the same deletion again.
  context.repositories.calendarLinks.update(visit.id, {
    calendarEventId: null,
    calendarMissingCount,
  });
  if (calendarMissingCount > MAX_RECREATION_COUNT) return null;
  return context.device.calendar.createEvent(calendarId, buildEventDetails(context, visit));
}

async function writeEvent(context, visit, calendarId) {
  const calendarEventId =
    (await updateExistingEvent(context, visit, calendarId)) ??
    (await createEvent(context, visit, calendarId));
  context.repositories.calendarLinks.update(visit.id, { calendarEventId, calendarId });
}

async function syncVisit(context, visitId, calendarId) {
  const { visits, calendarLinks } = context.repositories;
  const getFingerprint = (visit) =>
    JSON.stringify([visit.deleted, buildEventContent(context, visit)]);
  const visit = visits.find(visitId);
  const fingerprint = getFingerprint(visit);

  const isInOtherCalendar = visit.calendarEventId !== null && visit.calendarId !== calendarId;
  if (visit.deleted || isInOtherCalendar) await removeEvent(context, visit, calendarId);
  if (!visit.deleted) {
    const calendarEventId = isInOtherCalendar ? null : visit.calendarEventId;
    await writeEvent(context, { ...visit, calendarEventId }, calendarId);
  }
  // A visit that changed during the calendar calls stays pending.
  if (getFingerprint(visits.find(visitId)) === fingerprint) {
    calendarLinks.update(visitId, { calendarPending: false });
  }
}

export async function syncCalendar(context) {
  const { settings, calendarLinks } = context.repositories;
  const { calendarSyncOn, calendarId } = settings.get();
  if (!calendarSyncOn) return;
  const visitIds = calendarLinks.listPendingVisitIds();
  if (visitIds.length === 0 || !(await verifyCalendar(context, calendarId))) return;
  for (const visitId of visitIds) {
    // The user can turn sync off while a long run is under way.
    if (!settings.get().calendarSyncOn) return;
    await runIsolated(`Calendar sync of visit ${visitId}`, () =>
      syncVisit(context, visitId, calendarId),
    );
  }
}

/** Marks recent visits whose event is no longer listed; the next sync confirms and re-creates it. */
export async function checkForDeletedEvents(context) {
  const { settings, visits, calendarLinks } = context.repositories;
  const { calendarSyncOn, calendarId } = settings.get();
  if (!calendarSyncOn || !(await verifyCalendar(context, calendarId))) return;

  const nowMs = context.getNow().epochMs;
  const startMs = nowMs - DELETION_CHECK_RANGE_MS;
  const query = { calendarIds: [calendarId], startMs: startMs - DAY_MS, endMs: nowMs + DAY_MS };
  const eventIds = new Set((await context.device.calendar.listEvents(query)).map(({ id }) => id));
  for (const { id, calendarEventId } of visits.listStartingBetween(startMs, nowMs)) {
    if (calendarEventId && !eventIds.has(calendarEventId)) {
      calendarLinks.update(id, { calendarPending: true });
    }
  }
}
