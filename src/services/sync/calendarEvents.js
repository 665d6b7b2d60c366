// The event of a visit. Its notes carry a marker, by which it is found when its id is unknown:
// after a crash between creating it and storing the id, or after a restore.

import { DAY_MS, HOUR_MS } from "../../domain/dates";

const MARKER_PATTERN = /tallyday-(\d+)-(\d+)/;
const SEARCH_MARGIN_MS = 2 * DAY_MS;
const MAX_SEARCH_RANGE_MS = 365 * DAY_MS;

// `createdMs` tells apart visits that have the same id in different installations.
const getMarker = (visit) => `tallyday-${visit.id}-${visit.createdMs}`;
const isEventOfVisit = (event, visit) => MARKER_PATTERN.exec(event.notes)?.[0] === getMarker(visit);

export function buildEventDetails({ repositories }, visit) {
  const startMs = visit.startMoment.epochMs;
  return {
    title: `Office: ${repositories.offices.find(visit.officeId).name}`,
    notes: `Added by Tallyday (${getMarker(visit)})`,
    startMs,
    endMs: visit.endMoment?.epochMs ?? startMs + HOUR_MS,
  };
}

export async function findEventIdByMarker({ device }, calendarId, visit) {
  const events = await device.calendar.listEvents({
    calendarIds: [calendarId],
    startMs: visit.startMoment.epochMs - SEARCH_MARGIN_MS,
    endMs: visit.startMoment.epochMs + SEARCH_MARGIN_MS,
  });
  return events.find((event) => isEventOfVisit(event, visit))?.id ?? null;
}

/** Stores the id of each event in `calendars` that belongs to a visit. */
export async function linkExistingEvents(context, calendars) {
  const { visits, calendarLinks, runTransaction } = context.repositories;
  const calendarIds = calendars.map(({ id }) => id);
  const nowMs = context.getNow().epochMs;
  const firstMs = (visits.findFirst()?.startMoment.epochMs ?? nowMs) - SEARCH_MARGIN_MS;
  if (calendarIds.length === 0) return;

  // The ranges overlap because Android omits an event that crosses the end of a range.
  const stepMs = MAX_SEARCH_RANGE_MS - SEARCH_MARGIN_MS;
  for (let startMs = firstMs; startMs <= nowMs; startMs += stepMs) {
    const endMs = startMs + MAX_SEARCH_RANGE_MS;
    const events = await context.device.calendar.listEvents({ calendarIds, startMs, endMs });
    runTransaction(() => {
      for (const event of events) {
        const match = MARKER_PATTERN.exec(event.notes);
        const visit = match && visits.find(Number(match[1]));
        if (!visit || visit.calendarEventId || !isEventOfVisit(event, visit)) continue;
        calendarLinks.update(visit.id, { calendarEventId: event.id, calendarId: event.calendarId });
      }
    });
  }
}
