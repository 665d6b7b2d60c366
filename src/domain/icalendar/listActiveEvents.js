import { formatHolidayName } from "../formatHolidayName";
import { listTimes } from "./calendarTimes";
import { createEventError } from "./createEventError";
import { readText } from "./propertyValues";

const isCancelled = (event) => readText(event, "status").toUpperCase() === "CANCELLED";
const isOverride = (event) => event.hasProperty("recurrence-id");

function readRecurrenceId(override) {
  if (override.getFirstProperty("recurrence-id").getParameter("range")) {
    throw createEventError(override, "changes its later dates in a way that can’t be imported");
  }
  return listTimes(override, "recurrence-id")[0];
}

/**
 * Returns `{ event, name, replacedTimes }` for each VEVENT that is not cancelled. An override (an
 * event with a RECURRENCE-ID) is an event of its own, and its RECURRENCE-ID is one of the
 * `replacedTimes` of its master, the event with the same UID and none. `name` can be empty.
 */
export function listActiveEvents(calendar) {
  if (readText(calendar, "method").toUpperCase() === "CANCEL") return [];

  const events = calendar.getAllSubcomponents("vevent");
  const seriesByUid = new Map();
  function getSeries(event) {
    // An event without a UID is a series of its own.
    const uid = readText(event, "uid") || event;
    if (!seriesByUid.has(uid)) seriesByUid.set(uid, { master: null, replacedTimes: [] });
    return seriesByUid.get(uid);
  }

  for (const event of events) {
    if (isOverride(event)) getSeries(event).replacedTimes.push(readRecurrenceId(event));
    else getSeries(event).master = event;
  }

  return events.flatMap((event) => {
    const series = getSeries(event);
    // Some feeds give unrelated events one UID, so only an override inherits from the master.
    const master = (isOverride(event) && series.master) || event;
    if (isCancelled(event) || isCancelled(master)) return [];
    return {
      event,
      name: formatHolidayName(readText(event, "summary") || readText(master, "summary")),
      replacedTimes: isOverride(event) ? [] : series.replacedTimes,
    };
  });
}
