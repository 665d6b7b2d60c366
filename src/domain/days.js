import { groupByKey } from "./collections";
import { MINUTE_MS, getMonth, getWeekday } from "./dates";
import { projectVisits } from "./geofence/closing";
import { getLocalDate } from "./moments";
import { getWeeklyRate } from "./target";
import { calculateUnionMs, getVisitStartBounds, splitVisitByDate } from "./visits";

export const DAY_TYPES = ["working", "holiday", "pto", "nonworking"];
export const EMPTY_OVERRIDE = { type: null, forceCounted: null, planned: false };

export const isWorkingDay = (day) => day.type === "working";
export const isPtoDay = (day) => day.type === "pto";
export const isAttendedDay = (day) => day.isAttended;

function getDayStatus(day, today, trackingStartDate) {
  if (day.isAttended) return "attended";
  if (!isWorkingDay(day)) return day.type;
  if (day.date < today) return day.date >= trackingStartDate ? "missed" : "open";
  return day.planned && day.forceCounted !== false ? "planned" : "open";
}

function buildDay(date, { policy, override, holidayName, durationMs }) {
  const weekday = getWeekday(date);
  const isWorkday = policy.workdays.includes(weekday);
  const weekdayType = isWorkday ? "working" : "nonworking";
  const defaultType = holidayName ? "holiday" : weekdayType;
  const type = override.type ?? defaultType;
  const minutes = Math.floor(durationMs / MINUTE_MS);
  return {
    date,
    weekday,
    isWorkday,
    type,
    defaultType,
    holidayName,
    // A scheduled day is a working day, or would be one but for a holiday or PTO.
    isScheduled: type === "working" || (isWorkday && type !== "nonworking"),
    isRequired: type === "working" && policy.requiredWeekdays.includes(weekday),
    durationMs,
    minutes,
    minMinutes: policy.minMinutes,
    weeklyRate: getWeeklyRate(policy),
    forceCounted: override.forceCounted,
    planned: override.planned,
    isAttended: override.forceCounted ?? minutes >= policy.minMinutes,
  };
}

function listVisitsNearDates({ visits, dates }) {
  const [minMs, maxMs] = getVisitStartBounds(dates[0], dates.at(-1));
  return visits.filter(
    ({ startMoment }) => startMoment.epochMs >= minMs && startMoment.epochMs <= maxMs,
  );
}

/**
 * Applies the day rules, as of `now`, to the stored records of a date range:
 * `{ dates, policiesByMonth, holidays, overrides, visits, trackingStartDate }`.
 */
export function buildDays(records, now) {
  const today = getLocalDate(now);
  const indexByDate = (items) => groupByKey(items, (item) => item.date);
  const overridesByDate = indexByDate(records.overrides);
  const holidaysByDate = indexByDate(records.holidays);
  const intervalsByDate = indexByDate(
    projectVisits(listVisitsNearDates(records), now).flatMap(splitVisitByDate),
  );

  return records.dates.map((date) => {
    const day = buildDay(date, {
      policy: records.policiesByMonth.get(getMonth(date)),
      override: overridesByDate.get(date)?.[0] ?? EMPTY_OVERRIDE,
      holidayName: holidaysByDate.get(date)?.[0].name ?? null,
      durationMs: calculateUnionMs(intervalsByDate.get(date) ?? []),
    });
    day.status = getDayStatus(day, today, records.trackingStartDate);
    return day;
  });
}

/** A remaining day is a working day from `today` on that has not been attended. */
export function isRemainingDay(day, today) {
  return day.date >= today && isWorkingDay(day) && !day.isAttended;
}

export function listRemainingDays(days, today) {
  return days.filter((day) => isRemainingDay(day, today));
}

/** Returns the last month whose days before tracking include a working one and no attended one. */
export function findUntrackedMonth(days, trackingStartDate) {
  const untrackedDays = days.filter((day) => day.date < trackingStartDate);
  const entry = [...groupByKey(untrackedDays, (day) => getMonth(day.date))].findLast(
    ([, monthDays]) => monthDays.some(isWorkingDay) && !monthDays.some(isAttendedDay),
  );
  return entry?.[0] ?? null;
}
