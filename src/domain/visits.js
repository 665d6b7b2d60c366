import { ValidationError } from "./ValidationError";
import { DAY_MS, HOUR_MS, MINUTE_MS, addDays, toUtcMidnightMs } from "./dates";
import { addMilliseconds, getLocalDate } from "./moments";

const MAX_OPEN_VISIT_HOURS = 16;
export const MAX_OPEN_VISIT_MS = MAX_OPEN_VISIT_HOURS * HOUR_MS;

/** Returns an open, detected visit that has not been stored yet, with `fields` applied. */
export function createVisit(fields) {
  return {
    id: null,
    source: "auto",
    endMoment: null,
    endReason: null,
    needsReview: false,
    repeatedEnterMoment: null,
    arrivalNotified: false,
    deleted: false,
    ...fields,
  };
}

export function isOpenVisit(visit) {
  return visit.endMoment === null && !visit.deleted;
}

export function findOpenVisit(visits) {
  return visits.find(isOpenVisit);
}

export function isOnLaterDate(moment, earlierMoment) {
  return getLocalDate(moment) > getLocalDate(earlierMoment);
}

/** An end at exactly midnight belongs to the date before it. */
export function crossesMidnight(startMoment, endMoment) {
  return isOnLaterDate(addMilliseconds(endMoment, -1), startMoment);
}

/**
 * Returns bounds on the start of any visit that touches the range. They allow for a start on the
 * date before and for any UTC offset.
 */
export function getVisitStartBounds(startDate, endDate) {
  return [toUtcMidnightMs(startDate) - 2 * DAY_MS, toUtcMidnightMs(endDate) + 2 * DAY_MS];
}

/** Splits a closed visit at midnight into `{ date, startMs, endMs }` intervals. */
export function splitVisitByDate({ startMoment, endMoment, needsReview }) {
  const date = getLocalDate(startMoment);
  const wholeVisit = { date, startMs: startMoment.epochMs, endMs: endMoment.epochMs };
  if (!crossesMidnight(startMoment, endMoment)) return [wholeVisit];

  const nextDate = addDays(date, 1);
  const midnightMs = toUtcMidnightMs(nextDate) - startMoment.utcOffsetMinutes * MINUTE_MS;
  if (midnightMs >= endMoment.epochMs) return [wholeVisit];
  const firstInterval = { ...wholeVisit, endMs: midnightMs };
  if (needsReview) return [firstInterval];
  return [firstInterval, { date: nextDate, startMs: midnightMs, endMs: endMoment.epochMs }];
}

/** Returns the time covered by at least one of the `{ startMs, endMs }` intervals. */
export function calculateUnionMs(intervals) {
  let totalMs = 0;
  let coveredUntilMs = -Infinity;
  for (const { startMs, endMs } of [...intervals].sort((a, b) => a.startMs - b.startMs)) {
    totalMs += Math.max(0, endMs - Math.max(startMs, coveredUntilMs));
    coveredUntilMs = Math.max(coveredUntilMs, endMs);
  }
  return totalMs;
}

/** Validates the times of a manual edit. `endMoment` is null for a visit that stays open. */
export function validateVisitTimes({ startMoment, endMoment }, now) {
  if (endMoment && endMoment.epochMs <= startMoment.epochMs) {
    throw new ValidationError("end", "The end time must be after the start time.");
  }
  if (startMoment.epochMs > now.epochMs) {
    throw new ValidationError("start", "A visit can’t start in the future.");
  }
  if (endMoment === null) {
    if (now.epochMs - startMoment.epochMs <= MAX_OPEN_VISIT_MS) return;
    throw new ValidationError(
      "start",
      `A visit that is still going can be at most ${MAX_OPEN_VISIT_HOURS} hours long.`,
    );
  }
  if (endMoment.epochMs > now.epochMs) {
    throw new ValidationError("end", "A visit can’t end in the future.");
  }
  if (getLocalDate(endMoment) > addDays(getLocalDate(startMoment), 1)) {
    throw new ValidationError("end", "A visit must end on the day it starts or the next day.");
  }
}

/** Compares whole minutes, which is what the user sees: 12:20:40 and 12:20 only touch. */
export function findOverlappingVisit(visit, otherVisits) {
  const toMinute = (moment) => (moment ? Math.floor(moment.epochMs / MINUTE_MS) : Infinity);
  return otherVisits.find(
    (other) =>
      other.id !== visit.id &&
      !other.deleted &&
      other.officeId === visit.officeId &&
      toMinute(other.startMoment) < toMinute(visit.endMoment) &&
      toMinute(visit.startMoment) < toMinute(other.endMoment),
  );
}
