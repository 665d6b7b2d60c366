import { DAY_MS, HOUR_MS, listDates, toUtcDate, toUtcMidnightMs } from "./dates";
import { UTC_ZONE_ID, toEpochDay } from "./icalendar/calendarTimes";
import { createStepCounter } from "./icalendar/createStepCounter";
import { createTimeZoneConverter } from "./icalendar/createTimeZoneConverter";
import { inferLocalMs } from "./icalendar/inferLocalMs";
import { listActiveEvents } from "./icalendar/listActiveEvents";
import { listOccurrences } from "./icalendar/listOccurrences";
import { parseCalendars } from "./icalendar/parseCalendars";
import { readText } from "./icalendar/propertyValues";

const DEFAULT_NAME = "Holiday";
const MAX_DATE_COUNT = 10_000;
const MAX_RECURRENCE_STEP_COUNT = 300_000;
const LIMIT_ADVICE = "Choose a calendar that has only holidays.";

/** Returns the first and last epoch day that an occurrence touches. Its end is exclusive. */
function getDayRange({ startMs, durationMs, zoneId }, { calendarZoneId, convertTime }) {
  let localStartMs = startMs;
  if (zoneId === UTC_ZONE_ID) {
    // A day with a daylight saving transition lasts 23 or 25 hours.
    const dayCount = Math.round(durationMs / DAY_MS);
    if (dayCount > 0 && Math.abs(durationMs - dayCount * DAY_MS) <= HOUR_MS) {
      const firstDay = Math.round(inferLocalMs(startMs) / DAY_MS);
      return [firstDay, firstDay + dayCount - 1];
    }
    localStartMs = convertTime({ localMs: startMs, zoneId }, calendarZoneId);
  }
  return [toEpochDay(localStartMs), toEpochDay(localStartMs + Math.max(durationMs - 1, 0))];
}

function listCalendarHolidays(calendar, { startDay, endDay, countSteps, countDates }) {
  // The margins keep the occurrences that a change of zone moves into the range.
  const limits = { minDay: startDay - 1, maxDay: endDay + 1, countSteps };
  const context = {
    ...limits,
    calendarZoneId: readText(calendar, "x-wr-timezone"),
    convertTime: createTimeZoneConverter(calendar, limits),
  };
  return listActiveEvents(calendar).flatMap(({ event, name, replacedTimes }) =>
    listOccurrences(event, replacedTimes, context).flatMap((occurrence) => {
      const [firstDay, lastDay] = getDayRange(occurrence, context);
      const dates = listDates(
        toUtcDate(Math.max(firstDay, startDay) * DAY_MS),
        toUtcDate(Math.min(lastDay, endDay) * DAY_MS),
      );
      countDates(dates.length);
      return dates.map((date) => ({ date, name: name || DEFAULT_NAME }));
    }),
  );
}

/**
 * Returns `{ date, name }` for each date from `startDate` to `endDate`, both included, that an
 * event of the iCalendar `text` covers: sorted by date and then name, without duplicates. Throws a
 * ValidationError for the field "file" instead of returning a partial list.
 */
export function parseHolidayCalendar(text, { startDate, endDate }) {
  const options = {
    startDay: toEpochDay(toUtcMidnightMs(startDate)),
    endDay: toEpochDay(toUtcMidnightMs(endDate)),
    countSteps: createStepCounter(
      MAX_RECURRENCE_STEP_COUNT,
      `This calendar has too many repeating events. ${LIMIT_ADVICE}`,
    ),
    countDates: createStepCounter(
      MAX_DATE_COUNT,
      `This calendar has too many dates to import. ${LIMIT_ADVICE}`,
    ),
  };
  const holidaysBySortKey = new Map(
    parseCalendars(text)
      .flatMap((calendar) => listCalendarHolidays(calendar, options))
      .map((holiday) => [`${holiday.date} ${holiday.name}`, holiday]),
  );
  return [...holidaysBySortKey.keys()].sort().map((sortKey) => holidaysBySortKey.get(sortKey));
}
