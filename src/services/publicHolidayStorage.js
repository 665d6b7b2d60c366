// Copies the chosen country's holidays from the bundled table into Holiday. The choice is
// Settings.publicHolidays: { countryCode, regionCode, excludedKeys, removedDates, endDate }.

import { addDays, addMonths, getMonth, getMonthStart, getPlanningEndDate } from "../domain/dates";
import { getLastTableYear, listPublicHolidays } from "../domain/publicHolidays";
import { findFirstTrackedDate } from "./records";

// 52 completed weeks can reach this many months back.
const MAX_PERIOD_MONTH_COUNT = 13;

export function loadHolidayTable() {
  // Required on first use, so that a launch does not evaluate the table.
  return require("../data/publicHolidays.json");
}

function copyPublicHolidays(context, selection, startDate, endDate) {
  const entries = listPublicHolidays(loadHolidayTable(), { ...selection, startDate, endDate });
  for (const { date, name, key } of entries) {
    if (selection.excludedKeys.includes(key) || selection.removedDates.includes(date)) continue;
    context.repositories.holidays.add({ date, name, source: "public" });
  }
}

function addUpcomingHolidays(context, selection, startDate) {
  const lastTableDate = `${getLastTableYear(loadHolidayTable())}-12-31`;
  const [endDate] = [getPlanningEndDate(context.getToday()), lastTableDate].sort();
  if (startDate > endDate) return;
  copyPublicHolidays(context, selection, startDate, endDate);
  context.repositories.settings.update({ publicHolidays: { ...selection, endDate } });
}

/**
 * Applies `selection`, or null for none, to every month but the ended ones in History. That
 * includes months before tracking, which a quarter or rolling window can reach.
 */
export function replacePublicHolidays(context, selection) {
  const { holidays, settings } = context.repositories;
  const month = context.getCurrentMonth();
  const firstTrackedStart = getMonthStart(getMonth(findFirstTrackedDate(context)));
  holidays.removePublicOutside(firstTrackedStart, addDays(getMonthStart(month), -1));
  settings.update({ publicHolidays: null });
  if (!selection) return;

  const earliestDate = getMonthStart(addMonths(month, -MAX_PERIOD_MONTH_COUNT));
  copyPublicHolidays(context, selection, earliestDate, addDays(firstTrackedStart, -1));
  addUpcomingHolidays(context, selection, getMonthStart(month));
}

/** Keeps those of `removedHolidays` that are in the table from being copied again. */
export function excludePublicHolidays({ repositories: { settings } }, removedHolidays) {
  const selection = settings.get().publicHolidays;
  if (!selection) return;
  // The source is not enough: a public holiday that was also typed or imported has lost it.
  const isPublic = ({ date, name }) =>
    listPublicHolidays(loadHolidayTable(), { ...selection, startDate: date, endDate: date }).some(
      (holiday) => holiday.name === name,
    );
  const dates = removedHolidays.filter(isPublic).map(({ date }) => date);
  const removedDates = [...selection.removedDates, ...dates];
  settings.update({ publicHolidays: { ...selection, removedDates } });
}

/** Adds the years that have come into range since the holidays were last copied. */
export function extendPublicHolidays(context) {
  const selection = context.repositories.settings.get().publicHolidays;
  if (selection && selection.endDate < getPlanningEndDate(context.getToday())) {
    addUpcomingHolidays(context, selection, addDays(selection.endDate, 1));
  }
}
