// Reads a date range from the database and applies the day and month rules to it.

import { getMonth, getMonthEnd, getMonthStart, listDates, listMonths } from "../domain/dates";
import { buildDays } from "../domain/days";
import { getLocalDate } from "../domain/moments";
import { summarizeMonths } from "../domain/monthSummary";
import { getVisitStartBounds } from "../domain/visits";

function loadRecords({ repositories }, startDate, endDate) {
  const months = listMonths(getMonth(startDate), getMonth(endDate));
  return {
    dates: listDates(startDate, endDate),
    policiesByMonth: repositories.policies.findForMonths(months),
    holidays: repositories.holidays.listBetween(startDate, endDate),
    overrides: repositories.overrides.listBetween(startDate, endDate),
    visits: repositories.visits.listTimesStartingBetween(
      ...getVisitStartBounds(startDate, endDate),
    ),
    trackingStartDate: repositories.settings.getTrackingStartDate(),
  };
}

export function loadMonthRecords(context, firstMonth, lastMonth = firstMonth) {
  return loadRecords(context, getMonthStart(firstMonth), getMonthEnd(lastMonth));
}

export function loadDays(context, startDate, endDate) {
  return buildDays(loadRecords(context, startDate, endDate), context.getNow());
}

export function loadMonthSummaries(context, firstMonth, lastMonth) {
  return summarizeMonths(loadMonthRecords(context, firstMonth, lastMonth), context.getNow());
}

export function loadMonthSummary(context, month) {
  return loadMonthSummaries(context, month, month)[0];
}

function findEarliestDate({ visits, settings }, overrideDate) {
  const firstVisit = visits.findFirst();
  const firstVisitDate = firstVisit && getLocalDate(firstVisit.startMoment);
  const dates = [settings.getTrackingStartDate(), overrideDate, firstVisitDate];
  return dates.filter(Boolean).sort()[0] ?? null;
}

/** Returns the date tracking began, or an earlier corrected one. Null before onboarding. */
export function findFirstTrackedDate({ repositories }) {
  return findEarliestDate(repositories, repositories.overrides.findFirstCorrectedDate());
}

/** Returns the date tracking began, or an earlier one with a visit or counted by hand. */
export function findFirstAttendanceDate({ repositories }) {
  return findEarliestDate(repositories, repositories.overrides.findFirstCountedDate());
}
