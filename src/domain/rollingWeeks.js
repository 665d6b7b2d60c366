import { countMatches, sumBy } from "./collections";
import { isAttendedDay, isWorkingDay, listRemainingDays } from "./days";
import { createFraction, roundFraction } from "./fractions";
import { RATE_SCALE, getWeeklyRate } from "./target";

const WEEK_LENGTH = 7;
// The least number that every workday count from 1 to 7 divides.
const COMMON_DENOMINATOR = 420;

function summarizeWeek(days, policy, firstTrackedDate) {
  return {
    startDate: days[0].date,
    // A week keeps the rate of the policy under which it ended, if that policy had one.
    weeklyRate: days.at(-1).weeklyRate ?? getWeeklyRate(policy),
    attended: countMatches(days, isAttendedDay),
    available: countMatches(days, isWorkingDay),
    workdayCount: countMatches(days, (day) => day.isWorkday),
    isTracked: days.some(
      (day) => day.isAttended || (day.isScheduled && day.date >= firstTrackedDate),
    ),
  };
}

/** Returns the sum of the counted weeks' rates, unrounded. */
function calculateWindowTarget(countedWeeks, { weekCount, bestWeekCount }) {
  // Dropped weeks are the employer's allowance for leave, so leave lowers the target only
  // when no week is dropped.
  const getShare = ({ available, workdayCount }) =>
    bestWeekCount < weekCount
      ? COMMON_DENOMINATOR
      : (available * COMMON_DENOMINATOR) / Math.max(1, workdayCount);
  return createFraction(
    sumBy(countedWeeks, (week) => week.weeklyRate * getShare(week)),
    RATE_SCALE * COMMON_DENOMINATOR,
  );
}

function evaluateWindow(weeks, policy) {
  const { weekCount, bestWeekCount } = policy.evaluationPeriod;
  const countedWeekCount = Math.ceil((weeks.length * bestWeekCount) / weekCount);
  // The sort is stable, so of two equal weeks the later one counts.
  const countedWeeks = [...weeks]
    .reverse()
    .sort((first, second) => second.attended - first.attended)
    .slice(0, countedWeekCount);
  const rawTarget = calculateWindowTarget(countedWeeks, policy.evaluationPeriod);
  const target = roundFraction(rawTarget, policy.rounding);
  const attended = sumBy(countedWeeks, (week) => week.attended);
  return { target, attended, met: attended >= target, countedWeeks };
}

/** Returns the fewest days this week with which the next window is met, or null if none do. */
function calculateDaysNeeded(completedWeeks, currentWeek, policy) {
  const isWindowFull = completedWeeks.length === policy.evaluationPeriod.weekCount;
  const keptWeeks = isWindowFull ? completedWeeks.slice(1) : completedWeeks;
  if (!currentWeek.isTracked) return 0;
  for (let attended = 0; attended <= WEEK_LENGTH; attended += 1) {
    if (evaluateWindow([...keptWeeks, { ...currentWeek, attended }], policy).met) return attended;
  }
  return null;
}

/** `days` are the policy's `weekCount` completed weeks followed by the current week. */
export function evaluateRollingWeeks(days, policy, { today, firstTrackedDate }) {
  const allWeeks = [];
  for (let index = 0; index < days.length; index += WEEK_LENGTH) {
    allWeeks.push(summarizeWeek(days.slice(index, index + WEEK_LENGTH), policy, firstTrackedDate));
  }
  const currentWeek = allWeeks.pop();
  const firstTrackedIndex = allWeeks.findIndex((week) => week.isTracked);
  const weeks = firstTrackedIndex === -1 ? [] : allWeeks.slice(firstTrackedIndex);

  const { countedWeeks, ...result } = evaluateWindow(weeks, policy);
  const daysNeeded = calculateDaysNeeded(weeks, currentWeek, policy);
  const remainingAvailable = listRemainingDays(days.slice(-WEEK_LENGTH), today).length;
  return {
    ...result,
    weeks: weeks.map((week) => ({ ...week, isCounted: countedWeeks.includes(week) })),
    currentWeek: {
      ...currentWeek,
      daysNeeded,
      isReachable: daysNeeded !== null && daysNeeded <= currentWeek.attended + remainingAvailable,
    },
  };
}
