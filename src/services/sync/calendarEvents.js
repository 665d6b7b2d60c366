// The event of a visit. Its notes carry a marker, by which it is found when its id is unknown:
// after a crash between creating it and storing the id, or after a restore.

import { DAY_MS, HOUR_MS, toUtcMidnightMs } from "../../domain/dates";
import { findFirstTrackedDate } from "../records";

// tallyday-{owner id}-{visit id}-{createdMs}. A visit id can be used again after a restore.
const MARKER_PATTERN = /tallyday-(\d+)-(\d+)-(\d+)/;
const SEARCH_MARGIN_MS = 2 * DAY_MS;
const MAX_SEARCH_RANGE_MS = 365 * DAY_MS;

/**
 * Tells this user's events from another's in a shared calendar. It is when the first office was
 * added, which is set before any visit, never changes and survives a restore.
 */
const getOwnerId = ({ repositories }) => Date.parse(repositories.offices.findFirst()?.createdAt);

function parseMarker({ notes }) {
  const [ownerId, visitId, createdMs] = MARKER_PATTERN.exec(notes)?.slice(1).map(Number) ?? [];
  return { ownerId, visitId, createdMs };
}

function isEventOfVisit(event, visit) {
  const { visitId, createdMs } = parseMarker(event);
  return visitId === visit.id && createdMs === visit.createdMs;
}

/** Returns the part of the event that follows the visit. */
export function buildEventContent({ repositories }, visit) {
  const startMs = visit.startMoment.epochMs;
  return {
    title: `Office: ${repositories.offices.find(visit.officeId).name}`,
    startMs,
    endMs: visit.endMoment?.epochMs ?? startMs + HOUR_MS,
  };
}

export function buildEventDetails(context, visit) {
  const marker = `tallyday-${getOwnerId(context)}-${visit.id}-${visit.createdMs}`;
  return { ...buildEventContent(context, visit), notes: `Added by Tallyday (${marker})` };
}

export async function findEventIdByMarker({ device }, calendarId, visit) {
  const events = await device.calendar.listEvents({
    calendarIds: [calendarId],
    startMs: visit.startMoment.epochMs - SEARCH_MARGIN_MS,
    endMs: visit.startMoment.epochMs + SEARCH_MARGIN_MS,
  });
  return events.find((event) => isEventOfVisit(event, visit))?.id ?? null;
}

/** Returns this user's events in `calendars`, including those whose visit a restore removed. */
export async function listOwnEvents(context, calendars) {
  if (calendars.length === 0) return [];
  const calendarIds = calendars.map(({ id }) => id);
  const firstMs = toUtcMidnightMs(findFirstTrackedDate(context)) - SEARCH_MARGIN_MS;
  const ownerId = getOwnerId(context);
  const eventsById = new Map();

  // The ranges overlap because Android omits an event that crosses the end of a range.
  const stepMs = MAX_SEARCH_RANGE_MS - SEARCH_MARGIN_MS;
  for (let startMs = firstMs; startMs <= context.getNow().epochMs; startMs += stepMs) {
    const endMs = startMs + MAX_SEARCH_RANGE_MS;
    for (const event of await context.device.calendar.listEvents({ calendarIds, startMs, endMs })) {
      if (parseMarker(event).ownerId === ownerId) eventsById.set(event.id, event);
    }
  }
  return [...eventsById.values()];
}

/** Stores the id of each of `events` whose visit exists and has none. */
export function linkEvents({ repositories }, events) {
  const { visits, calendarLinks, runTransaction } = repositories;
  runTransaction(() => {
    for (const event of events) {
      const visit = visits.find(parseMarker(event).visitId);
      if (!visit || visit.calendarEventId || !isEventOfVisit(event, visit)) continue;
      calendarLinks.update(visit.id, { calendarEventId: event.id, calendarId: event.calendarId });
    }
  });
}
