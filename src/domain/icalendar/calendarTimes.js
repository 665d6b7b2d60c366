// Reads the date and time properties of a component. A time is `{ localMs, isDate, zoneId }`:
// `localMs` is the written date and time taken as UTC, and `zoneId` is UTC_ZONE_ID, a TZID, or null
// for a date or a floating time. An epoch day counts days from 1970-01-01.
//
// The values come from jCal because ICAL.Time rejects a date without VALUE=DATE and turns
// 30 February into a day in March.

import ICAL from "ical.js";

import { DAY_MS, HOUR_MS, MINUTE_MS, isValidDate, toUtcMidnightMs } from "../dates";
import { createEventError } from "./createEventError";
import { listValues } from "./propertyValues";

export const UTC_ZONE_ID = "UTC";

// ical.js appends "T::" to a date that lacks VALUE=DATE.
const JCAL_TIME_PATTERN = /^(.{10})(?:T::|T([01]\d|2[0-4]):([0-5]\d):([0-5]\d|60)(Z)?)?$/;

export function toEpochDay(localMs) {
  return Math.floor(localMs / DAY_MS);
}

export function parseTime(component, value, tzid = null) {
  const [, date, hours, minutes, seconds, utcSuffix] = JCAL_TIME_PATTERN.exec(value) ?? [];
  if (!isValidDate(date)) throw createEventError(component, "has a date that can’t be read");
  const midnightMs = toUtcMidnightMs(date);
  if (hours === undefined) return { localMs: midnightMs, isDate: true, zoneId: null };
  return {
    localMs: midnightMs + hours * HOUR_MS + minutes * MINUTE_MS + seconds * 1000,
    isDate: false,
    zoneId: utcSuffix ? UTC_ZONE_ID : tzid,
  };
}

function parseDurationMs(component, value) {
  try {
    return ICAL.Duration.fromString(value).toSeconds() * 1000;
  } catch {
    throw createEventError(component, "has a length that can’t be read");
  }
}

export function listTimes(component, propertyName) {
  return listValues(component, propertyName).map(({ value, tzid }) =>
    parseTime(component, value, tzid),
  );
}

/** Returns `{ start, end, durationMs }`. `end` and `durationMs` are undefined when absent. */
export function readPeriod(component) {
  const [start] = listTimes(component, "dtstart");
  if (!start) throw createEventError(component, "has no date");
  const [end] = listTimes(component, "dtend");
  const [duration] = listValues(component, "duration");
  return { start, end, durationMs: duration && parseDurationMs(component, duration.value) };
}

/** Returns each RDATE in the shape of `readPeriod`. */
export function listAddedPeriods(component) {
  return listValues(component, "rdate").map(({ value, tzid }) => {
    if (!Array.isArray(value)) return { start: parseTime(component, value, tzid) };
    const start = parseTime(component, value[0], tzid);
    return ICAL.Duration.isValueString(value[1])
      ? { start, durationMs: parseDurationMs(component, value[1]) }
      : { start, end: parseTime(component, value[1], tzid) };
  });
}
