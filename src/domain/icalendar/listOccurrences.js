import { DAY_MS } from "../dates";
import { UTC_ZONE_ID, listAddedPeriods, listTimes, readPeriod, toEpochDay } from "./calendarTimes";
import { createEventError } from "./createEventError";
import { expandRecurrenceRule } from "./expandRecurrenceRule";
import { inferLocalMs } from "./inferLocalMs";
import { listRecurrenceRules } from "./listRecurrenceRules";

/**
 * Returns `{ startMs, durationMs, zoneId }` for each occurrence of `event` that overlaps `minDay`
 * to `maxDay`, in the zone of its DTSTART. `replacedTimes` are the RECURRENCE-IDs of its overrides.
 */
export function listOccurrences(event, replacedTimes, { minDay, maxDay, convertTime, countSteps }) {
  const period = readPeriod(event);
  const { localMs: startMs, isDate, zoneId } = period.start;
  const startDay = toEpochDay(startMs);
  const timeOfDayMs = startMs - startDay * DAY_MS;

  // Outlook writes the UNTIL and the exceptions of an all-day event as local midnights in UTC.
  function toEventMs(time) {
    if (isDate && time.zoneId === UTC_ZONE_ID) return inferLocalMs(time.localMs);
    return convertTime(time, zoneId);
  }

  function getDurationMs({ start, end, durationMs }) {
    const lengthMs = end ? toEventMs(end) - toEventMs(start) : durationMs;
    if (lengthMs < 0) throw createEventError(event, "ends before it starts");
    return lengthMs;
  }

  function getUntilDay({ until }) {
    if (!until) return maxDay;
    return toEpochDay(until.isDate ? until.localMs : toEventMs(until) - timeOfDayMs);
  }

  const durationMs = getDurationMs(period) ?? 0;
  const ruleDays = listRecurrenceRules(event).flatMap((rule) => {
    const bounds = {
      startDay,
      minDay: minDay - Math.ceil(durationMs / DAY_MS),
      maxDay: Math.min(maxDay, getUntilDay(rule)),
    };
    return expandRecurrenceRule(rule, bounds, countSteps);
  });
  const occurrences = [
    ...[startDay, ...ruleDays].map((day) => ({
      startMs: day * DAY_MS + timeOfDayMs,
      durationMs,
      zoneId,
    })),
    ...listAddedPeriods(event).map((addedPeriod) => ({
      startMs: toEventMs(addedPeriod.start) + (addedPeriod.start.isDate ? timeOfDayMs : 0),
      durationMs: getDurationMs(addedPeriod) ?? durationMs,
      zoneId,
    })),
  ];

  // A rule recurs at most once a day, so the day identifies an occurrence.
  const excludedTimes = [...listTimes(event, "exdate"), ...replacedTimes];
  countSteps(excludedTimes.length);
  const excludedDays = new Set(excludedTimes.map((time) => toEpochDay(toEventMs(time))));

  return occurrences.filter((occurrence) => {
    const firstDay = toEpochDay(occurrence.startMs);
    const lastDay = toEpochDay(occurrence.startMs + occurrence.durationMs);
    return firstDay <= maxDay && lastDay >= minDay && !excludedDays.has(firstDay);
  });
}
