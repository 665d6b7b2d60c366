import { addDays, getMonth, getWeekStart } from "../domain/dates";
import { findUntrackedMonth } from "../domain/days";
import { calculateProgress } from "../domain/monthSummary";
import { evaluateQuarter, listQuarterMonths } from "../domain/quarters";
import { evaluateRollingWeeks } from "../domain/rollingWeeks";
import { getCurrentPolicy } from "./policies";
import { findFirstAttendanceDate, loadDays, loadMonthSummaries, loadMonthSummary } from "./records";

// Each evaluator returns the period's days and its result.
const EVALUATORS = {
  month(context, policy, today) {
    const { days, target } = loadMonthSummary(context, getMonth(today));
    return { days, result: calculateProgress(days, target, today) };
  },

  quarter(context, policy, today) {
    const months = listQuarterMonths(getMonth(today), policy.evaluationPeriod.startMonth);
    const summaries = loadMonthSummaries(context, months[0], months.at(-1));
    const days = summaries.flatMap((summary) => summary.days);
    const quarter = evaluateQuarter(summaries, policy.rounding);
    return { days, result: { ...quarter, ...calculateProgress(days, quarter.target, today) } };
  },

  rolling(context, policy, today) {
    const weekStart = getWeekStart(today, context.device.locale.getFirstWeekday());
    const startDate = addDays(weekStart, -7 * policy.evaluationPeriod.weekCount);
    const days = loadDays(context, startDate, addDays(weekStart, 6));
    // Leave entered for a date before tracking began does not make its week a tracked one.
    const firstTrackedDate = findFirstAttendanceDate(context);
    return { days, result: evaluateRollingWeeks(days, policy, { today, firstTrackedDate }) };
  },
};

/**
 * Returns `{ period, target, attended, met, untrackedMonth }` and the details of the period's type.
 * `untrackedMonth` is a month of the period that the user has yet to fill in, or null.
 */
export function getEvaluationSummary(context) {
  const policy = getCurrentPolicy(context);
  const period = policy.evaluationPeriod;
  const trackingStartDate = context.repositories.settings.getTrackingStartDate();
  const { days, result } = EVALUATORS[period.type](context, policy, context.getToday());
  return { period, ...result, untrackedMonth: findUntrackedMonth(days, trackingStartDate) };
}
