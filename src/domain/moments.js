// A moment is `{ epochMs, utcOffsetMinutes }`: an instant with the UTC offset that the phone had
// at the time. It keeps its local date and time wherever the phone is later.

import { DAY_MS, MINUTE_MS, isValidDate, toUtcDate, toUtcMidnightMs } from "./dates";

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d{2}-\d{2})T\d{2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?:Z|([+-])(\d{2}):(\d{2}))$/;

const toWallClockMs = (moment) => moment.epochMs + moment.utcOffsetMinutes * MINUTE_MS;

export function createMoment(epochMs, getUtcOffsetMinutes) {
  return { epochMs, utcOffsetMinutes: getUtcOffsetMinutes(epochMs) };
}

/**
 * Returns the moment of an ISO 8601 timestamp, or null if it is malformed. A numeric offset is
 * kept; for a "Z" timestamp the offset is `getUtcOffsetMinutes(epochMs)`.
 */
export function parseTimestamp(timestamp, getUtcOffsetMinutes) {
  const match = typeof timestamp === "string" ? TIMESTAMP_PATTERN.exec(timestamp) : null;
  if (!match) return null;
  const [, date, sign, hours, minutes] = match;
  const epochMs = Date.parse(timestamp);
  if (!isValidDate(date) || Number.isNaN(epochMs)) return null;
  if (!sign) return createMoment(epochMs, getUtcOffsetMinutes);
  const magnitude = Number(hours) * 60 + Number(minutes);
  return { epochMs, utcOffsetMinutes: sign === "+" ? magnitude : -magnitude };
}

export function formatTimestamp(moment) {
  const sign = moment.utcOffsetMinutes < 0 ? "-" : "+";
  const offset = new Date(Math.abs(moment.utcOffsetMinutes) * MINUTE_MS).toISOString();
  const wallClock = new Date(toWallClockMs(moment)).toISOString();
  return `${wallClock.slice(0, -1)}${sign}${offset.slice(11, 16)}`;
}

export function getLocalDate(moment) {
  return toUtcDate(toWallClockMs(moment));
}

/** Returns the wall-clock time as "HH:mm". */
export function getLocalTime(moment) {
  return new Date(toWallClockMs(moment)).toISOString().slice(11, 16);
}

export function addMilliseconds(moment, durationMs) {
  return { ...moment, epochMs: moment.epochMs + durationMs };
}

export function getElapsedMinutes(startMoment, endMoment) {
  return Math.max(0, Math.floor((endMoment.epochMs - startMoment.epochMs) / MINUTE_MS));
}

/**
 * Returns the moment at which clocks read `time` ("HH:mm") on `date`. Around a daylight saving
 * change, a repeated time gives its first occurrence and a skipped time moves forward.
 */
export function resolveLocalTime(date, time, getUtcOffsetMinutes) {
  const minuteOfDay = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  const wallClockMs = toUtcMidnightMs(date) + minuteOfDay * MINUTE_MS;
  const candidates = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map((probeMs) => {
    const epochMs = wallClockMs - getUtcOffsetMinutes(probeMs) * MINUTE_MS;
    return createMoment(epochMs, getUtcOffsetMinutes);
  });
  return candidates.find((moment) => toWallClockMs(moment) === wallClockMs) ?? candidates[0];
}
