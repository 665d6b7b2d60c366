// The default entry point has no error code for a missing event on Android; the legacy one does.
import * as Calendar from "expo-calendar/legacy";

import toPermission from "./toPermission";

const EVENT_NOT_FOUND_CODES = ["ERR_EVENT_NOT_FOUND", "E_EVENT_NOT_FOUND"];

function getAccountName({ source }) {
  // Android sets isLocalAccount; iOS uses the source type.
  const isLocal = source.isLocalAccount || source.type === Calendar.SourceType.LOCAL;
  return isLocal ? null : source.name;
}

// iOS resets omitted fields on update, so every write carries all of them.
function toEventDetails({ title, notes, startMs, endMs }) {
  return {
    title,
    notes,
    startDate: new Date(startMs),
    endDate: new Date(endMs),
    availability: Calendar.Availability.FREE,
    alarms: [],
  };
}

// On Android, updating a deleted event resolves and deleting one rejects, so both look it up first.
async function hasEvent(eventId) {
  try {
    await Calendar.getEventAsync(eventId);
    return true;
  } catch (error) {
    if (EVENT_NOT_FOUND_CODES.includes(error.code)) return false;
    throw error;
  }
}

export async function getPermission() {
  return toPermission(await Calendar.getCalendarPermissionsAsync());
}

export async function requestPermission() {
  return toPermission(await Calendar.requestCalendarPermissionsAsync());
}

export async function listWritableCalendars() {
  // Without an entity type, iOS also requires the reminders permission.
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return calendars
    .filter((calendar) => calendar.allowsModifications)
    .map((calendar) => ({
      id: calendar.id,
      title: calendar.title,
      color: calendar.color,
      accountName: getAccountName(calendar),
    }));
}

export async function listEvents({ calendarIds, startMs, endMs }) {
  const events = await Calendar.getEventsAsync(calendarIds, new Date(startMs), new Date(endMs));
  // iOS searches every calendar when none of calendarIds exists.
  return events
    .filter(({ calendarId }) => calendarIds.includes(calendarId))
    .map(({ id, calendarId, notes }) => ({ id, calendarId, notes: notes ?? "" }));
}

export function createEvent(calendarId, event) {
  return Calendar.createEventAsync(calendarId, toEventDetails(event));
}

export async function updateEvent(eventId, event) {
  if (!(await hasEvent(eventId))) return false;
  await Calendar.updateEventAsync(eventId, toEventDetails(event));
  return true;
}

export async function deleteEvent(eventId) {
  if (await hasEvent(eventId)) await Calendar.deleteEventAsync(eventId);
}
