import { countMatches } from "./collections";
import { addDays } from "./dates";
import { isWorkingDay, listRemainingDays } from "./days";
import { groupDaysByWeek } from "./monthSummary";

const isPlannedDay = (day) => day.status === "planned";

/** Returns the date on which the plan reaches the month's target, or the days it is short. */
export function forecastPlan({ days, remainingRequired }) {
  const plannedDates = days.filter(isPlannedDay).map((day) => day.date);
  return {
    plannedDates,
    reachDate: plannedDates[remainingRequired - 1] ?? null,
    shortfall: Math.max(0, remainingRequired - plannedDates.length),
  };
}

export function listPlannableDays(days, today) {
  return listRemainingDays(days, today).filter(
    (day) => !isPlannedDay(day) && day.forceCounted !== false,
  );
}

/** Returns the number of attended days on each weekday, indexed by weekday. */
export function countAttendanceByWeekday(days) {
  const counts = [0, 0, 0, 0, 0, 0, 0];
  for (const day of days) if (day.isAttended) counts[day.weekday] += 1;
  return counts;
}

/**
 * Returns the dates that close the plan's shortfall: required weekdays, then usual ones (attended
 * at least half as often as the most attended), then others. Within each group the emptiest
 * week goes first.
 */
export function suggestPlanDates(summary, { today, firstWeekday, attendanceByWeekday }) {
  const usualThreshold = Math.max(1, Math.max(...attendanceByWeekday) / 2);
  const getPriority = (day) => {
    if (day.isRequired) return 0;
    return attendanceByWeekday[day.weekday] >= usualThreshold ? 1 : 2;
  };
  const candidates = groupDaysByWeek(summary.days, firstWeekday).flatMap((weekDays) => {
    const week = {
      workingDayCount: countMatches(weekDays, isWorkingDay),
      officeDayCount: countMatches(weekDays, (day) => day.isAttended || isPlannedDay(day)),
    };
    return listPlannableDays(weekDays, today).map((day) => ({ day, week }));
  });
  const getLoad = (week) => week.officeDayCount / week.workingDayCount;
  const compareCandidates = (first, second) =>
    getPriority(first.day) - getPriority(second.day) ||
    getLoad(first.week) - getLoad(second.week) ||
    attendanceByWeekday[second.day.weekday] - attendanceByWeekday[first.day.weekday] ||
    (first.day.date < second.day.date ? -1 : 1);

  const { shortfall } = forecastPlan(summary);
  const dates = [];
  while (dates.length < shortfall && candidates.length > 0) {
    const { day, week } = candidates.sort(compareCandidates).shift();
    week.officeDayCount += 1;
    dates.push(day.date);
  }
  return dates.sort();
}

/**
 * Returns the date before the first day from which every remaining working day is needed, or
 * null if the target is met or unreachable.
 */
export function findReminderDate({ days, remainingRequired, met, isReachable }, today) {
  if (met || !isReachable) return null;
  return addDays(listRemainingDays(days, today).at(-remainingRequired).date, -1);
}
