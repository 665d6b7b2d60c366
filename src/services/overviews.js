// What Today, Month, Day Detail and Settings show.

import { countMatches, sumBy } from "../domain/collections";
import { addDays, addMonths, getMonth, getPlanningEndDate, getWeekStart } from "../domain/dates";
import { findUntrackedMonth, isPtoDay } from "../domain/days";
import { getPaceStatus, summarizeWeeks } from "../domain/monthSummary";
import { forecastPlan } from "../domain/planning";
import { findFirstTrackedDate, loadDays, loadMonthSummaries, loadMonthSummary } from "./records";
import { describeVisit, listVisits } from "./visitQueries";

const BROWSABLE_PAST_MONTH_COUNT = 24;

export function getTodayOverview(context) {
  const { visits, settings } = context.repositories;
  const today = context.getToday();
  const firstWeekday = context.device.locale.getFirstWeekday();
  const weekStart = getWeekStart(today, firstWeekday);
  const summaries = loadMonthSummaries(
    context,
    getMonth(weekStart),
    getMonth(addDays(weekStart, 6)),
  );
  const summary = summaries.find(({ month }) => month === getMonth(today));
  // A week that spans two months has a part, with its own goal, in each.
  const weekParts = summaries
    .flatMap((monthSummary) => summarizeWeeks(monthSummary, firstWeekday))
    .filter(({ startDate }) => getWeekStart(startDate, firstWeekday) === weekStart);

  return {
    summary,
    day: summary.days.find(({ date }) => date === today),
    week: {
      days: weekParts.flatMap((part) => part.days),
      attended: sumBy(weekParts, (part) => part.attended),
      goal: sumBy(weekParts, (part) => part.goal),
    },
    forecast: forecastPlan(summary),
    openVisit: describeVisit(context, visits.findOpen()),
    lastVisit: describeVisit(context, visits.findLast()),
    flaggedVisit: describeVisit(context, visits.findLastFlagged()),
    hasEarlierDaysToAdd: findUntrackedMonth(summary.days, settings.getTrackingStartDate()) !== null,
  };
}

export function getMonthOverview(context, month) {
  const today = context.getToday();
  const summary = loadMonthSummary(context, month);
  const [firstMonth] = [
    getMonth(findFirstTrackedDate(context)),
    addMonths(getMonth(today), -BROWSABLE_PAST_MONTH_COUNT),
  ].sort();
  return {
    summary,
    weeks: summarizeWeeks(summary, context.device.locale.getFirstWeekday()),
    paceStatus: getPaceStatus(summary, today),
    forecast: forecastPlan(summary),
    firstMonth,
    lastMonth: getMonth(getPlanningEndDate(today)),
  };
}

export function getDayDetail(context, date) {
  return { day: loadDays(context, date, date)[0], visits: listVisits(context, date) };
}

export function getSettingsOverview(context) {
  const { holidays, offices, settings } = context.repositories;
  const { policy, days } = loadMonthSummary(context, context.getCurrentMonth());
  return {
    policy,
    settings: settings.get(),
    offices: offices.listActive(),
    nextHoliday: holidays.findNext(context.getToday()),
    ptoDayCount: countMatches(days, isPtoDay),
  };
}
