import { addDays, getMonth, getWeekStart } from "../domain/dates";
import { isWorkingDay } from "../domain/days";
import { calculateProgress } from "../domain/monthSummary";
import { evaluateQuarter, listQuarterMonths } from "../domain/quarters";
import { evaluateRollingWeeks } from "../domain/rollingWeeks";
import { getCurrentPolicy } from "./policies";
import { findFirstTrackedDate, loadDays, loadMonthSummaries, loadMonthSummary } from "./records";

// Each evaluator returns the period's days and its result.
const EVALUATORS = {
  month(context, policy, { today }) {
    const { days, target } = loadMonthSummary(context, getMonth(today));
    return { days, result: calculateProgress(days, target, today) };
  },

  quarter(context, policy, { today }) {
    const months = listQuarterMonths(getMonth(today), policy.evaluationPeriod.startMonth);
    const summaries = loadMonthSummaries(context, months[0], months.at(-1));
    const days = summaries.flatMap((summary) => summary.days);
    const quarter = evaluateQuarter(summaries, policy.rounding);
    return { days, result: { ...quarter, ...calculateProgress(days, quarter.target, today) } };
  },

  rolling(context, policy, dates) {
    const weekStart = getWeekStart(dates.today, context.device.locale.getFirstWeekday());
    const startDate = addDays(weekStart, -7 * policy.evaluationPeriod.weekCount);
    const days = loadDays(context, startDate, addDays(weekStart, 6));
    return { days, result: evaluateRollingWeeks(days, policy, dates) };
  },
};

/**
 * Returns `{ period, target, attended, met, untrackedMonth }` and the details of the period's type.
 * `untrackedMonth` holds the period's last working day before tracking began, or is null.
 */
export function getEvaluationSummary(context) {
  const policy = getCurrentPolicy(context);
  const period = policy.evaluationPeriod;
  const firstTrackedDate = findFirstTrackedDate(context);
  const dates = { today: context.getToday(), firstTrackedDate };
  const { days, result } = EVALUATORS[period.type](context, policy, dates);
  const untrackedDay = days.findLast((day) => day.date < firstTrackedDate && isWorkingDay(day));
  return { period, ...result, untrackedMonth: untrackedDay ? getMonth(untrackedDay.date) : null };
}
