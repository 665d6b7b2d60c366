// ICAL.Timezone is not used because it runs the file's rules through ICAL.RecurIterator, which
// expandRecurrenceRule.js replaces.

import { DAY_MS } from "../dates";
import { formatHolidayName } from "../formatHolidayName";
import { ValidationError } from "../ValidationError";
import { UTC_ZONE_ID, listAddedPeriods, readPeriod, toEpochDay } from "./calendarTimes";
import { expandRecurrenceRule } from "./expandRecurrenceRule";
import { listRecurrenceRules } from "./listRecurrenceRules";
import { readText } from "./propertyValues";

// A call into Intl is slower than testing a day against a rule.
const INTL_LOOKUP_STEP_COUNT = 10;

function createZoneError(zoneId) {
  return new ValidationError(
    "file",
    `This calendar’s time zone, “${formatHolidayName(zoneId)}”, can’t be read. Export the calendar again.`,
  );
}

function readOffsetMs(observance, propertyName, zoneId) {
  try {
    return observance.getFirstPropertyValue(propertyName).toSeconds() * 1000;
  } catch {
    throw createZoneError(zoneId);
  }
}

/** Returns `{ epochMs, offsetMs }` for each onset of a STANDARD or DAYLIGHT component. */
function listTransitions(observance, zoneId, { maxDay, countSteps }) {
  const previousOffsetMs = readOffsetMs(observance, "tzoffsetfrom", zoneId);
  const offsetMs = readOffsetMs(observance, "tzoffsetto", zoneId);
  const startMs = readPeriod(observance).start.localMs;
  const startDay = toEpochDay(startMs);
  const ruleOnsets = listRecurrenceRules(observance).flatMap((rule) => {
    const untilDay = rule.until ? toEpochDay(rule.until.localMs + previousOffsetMs) : maxDay;
    const bounds = { startDay, minDay: startDay, maxDay: Math.min(maxDay, untilDay) };
    return expandRecurrenceRule(rule, bounds, countSteps).map(
      (day) => startMs + (day - startDay) * DAY_MS,
    );
  });
  const addedOnsets = listAddedPeriods(observance).map(({ start }) => start.localMs);
  return [startMs, ...ruleOnsets, ...addedOnsets].map((localMs) => ({
    epochMs: localMs - previousOffsetMs,
    offsetMs,
  }));
}

/** Returns `getOffsetMs(epochMs)` for a zone that a VTIMEZONE defines. */
function createDefinedZone(definition, zoneId, limits) {
  const transitions = definition
    .getAllSubcomponents()
    .flatMap((observance) => listTransitions(observance, zoneId, limits))
    .sort((first, second) => second.epochMs - first.epochMs);
  if (transitions.length === 0) throw createZoneError(zoneId);
  return (epochMs) => {
    const index = transitions.findIndex((transition) => transition.epochMs <= epochMs);
    limits.countSteps(index === -1 ? transitions.length : index);
    return transitions.at(index).offsetMs;
  };
}

function createZoneFormat(zoneId) {
  try {
    return new Intl.DateTimeFormat("en-US", {
      timeZone: zoneId,
      hourCycle: "h23",
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric",
    });
  } catch {
    throw createZoneError(zoneId);
  }
}

/** Returns `getOffsetMs(epochMs)` for an IANA zone name. */
function createNamedZone(zoneId, { countSteps }) {
  const zoneFormat = createZoneFormat(zoneId);
  return (epochMs) => {
    countSteps(INTL_LOOKUP_STEP_COUNT);
    const [month, day, year, ...time] = zoneFormat.format(epochMs).match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, day, ...time) - epochMs;
  };
}

/**
 * Returns `convertTime(time, zoneId)`, which gives the `localMs` of `time` in that zone. A date or
 * a floating time is the same everywhere. A zone is read on first use, up to `limits.maxDay`.
 */
export function createTimeZoneConverter(calendar, limits) {
  const definitions = new Map(
    calendar
      .getAllSubcomponents("vtimezone")
      .map((definition) => [readText(definition, "tzid"), definition]),
  );
  const zones = new Map([[UTC_ZONE_ID, () => 0]]);

  function getOffsetMs(zoneId, epochMs) {
    if (!zones.has(zoneId)) {
      const definition = definitions.get(zoneId);
      zones.set(
        zoneId,
        definition
          ? createDefinedZone(definition, zoneId, limits)
          : createNamedZone(zoneId, limits),
      );
    }
    return zones.get(zoneId)(epochMs);
  }

  return function convertTime({ localMs, zoneId: sourceZoneId }, zoneId) {
    if (!sourceZoneId || !zoneId || sourceZoneId === zoneId) return localMs;
    // The first lookup is off by the offset itself, which matters next to a transition.
    const approximateEpochMs = localMs - getOffsetMs(sourceZoneId, localMs);
    const epochMs = localMs - getOffsetMs(sourceZoneId, approximateEpochMs);
    return epochMs + getOffsetMs(zoneId, epochMs);
  };
}
