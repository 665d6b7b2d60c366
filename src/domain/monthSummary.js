import { countMatches, groupByKey } from "./collections";
import { getMonth, getWeekStart } from "./dates";
import { buildDays, isAttendedDay, isWorkingDay, listRemainingDays } from "./days";
import { toDecimal } from "./fractions";
import { getLocalDate } from "./moments";
import { calculateRawTarget, roundTarget } from "./target";

/** Returns the progress of `days` toward `target`, for a month or a quarter. */
export function calculateProgress(days, target, today) {
  const attended = countMatches(days, isAttendedDay);
  const remainingRequired = Math.max(0, target - attended);
  const remainingAvailable = listRemainingDays(days, today).length;
  return {
    target,
    attended,
    met: attended >= target,
    remainingRequired,
    remainingAvailable,
    isReachable: remainingRequired <= remainingAvailable,
  };
}

function summarizeMonth(month, days, policy, today) {
  const available = countMatches(days, isWorkingDay);
  const scheduled = countMatches(days, (day) => day.isScheduled);
  const rawTarget = calculateRawTarget(policy, { available, scheduled });
  const progress = calculateProgress(
    days,
    roundTarget(rawTarget, policy.rounding, available),
    today,
  );
  const { met, isReachable, remainingRequired, remainingAvailable } = progress;
  const daysPerWeekNeeded =
    met || !isReachable ? null : (remainingRequired / remainingAvailable) * policy.workdays.length;
  return { month, policy, days, available, scheduled, rawTarget, daysPerWeekNeeded, ...progress };
}

/** Returns one summary per month of `records` (see buildDays), which must cover whole months. */
export function summarizeMonths(records, now) {
  const today = getLocalDate(now);
  const daysByMonth = groupByKey(buildDays(records, now), (day) => getMonth(day.date));
  return [...daysByMonth].map(([month, days]) =>
    summarizeMonth(month, days, records.policiesByMonth.get(month), today),
  );
}

/** Summarizes one of the months of `records` as of `moment`. */
export function summarizeMonthAt(records, month, moment) {
  const dates = records.dates.filter((date) => date.startsWith(month));
  return summarizeMonths({ ...records, dates }, moment)[0];
}

export function groupDaysByWeek(days, firstWeekday) {
  return [...groupByKey(days, (day) => getWeekStart(day.date, firstWeekday)).values()];
}

/** Returns the month's weeks, clipped to it, each with its share of the unrounded target. */
export function summarizeWeeks({ days, rawTarget, available }, firstWeekday) {
  return groupDaysByWeek(days, firstWeekday).map((weekDays) => {
    const workingDayCount = countMatches(weekDays, isWorkingDay);
    const numerator = rawTarget.numerator * workingDayCount;
    const denominator = rawTarget.denominator * available;
    return {
      startDate: weekDays[0].date,
      endDate: weekDays.at(-1).date,
      days: weekDays,
      attended: countMatches(weekDays, isAttendedDay),
      goal: available === 0 ? 0 : toDecimal({ numerator, denominator }),
    };
  });
}

/** Returns "met", "not_met", "unreachable", "upcoming", "on_pace" or "behind". */
export function getPaceStatus(
  { month, days, available, target, attended, met, isReachable },
  today,
) {
  if (met) return "met";
  if (month < getMonth(today)) return "not_met";
  if (month > getMonth(today)) return "upcoming";
  if (!isReachable) return "unreachable";
  const elapsedDayCount = countMatches(days, (day) => day.date < today && isWorkingDay(day));
  return attended >= Math.floor((target * elapsedDayCount) / available) ? "on_pace" : "behind";
}
