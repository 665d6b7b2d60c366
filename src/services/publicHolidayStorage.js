// Copies the chosen country's holidays from the bundled table into Holiday. The choice is
// Settings.publicHolidays: { countryCode, regionCode, excludedKeys, removedDates, endDate }.

import { addDays, getPlanningEndDate } from "../domain/dates";
import { getLastTableYear, listPublicHolidays } from "../domain/publicHolidays";

export function loadHolidayTable() {
  // Required on first use, so that a launch does not evaluate the table.
  return require("../data/publicHolidays.json");
}

export function addPublicHolidays(context, selection, startDate) {
  const { holidays, settings } = context.repositories;
  const table = loadHolidayTable();
  const lastTableDate = `${getLastTableYear(table)}-12-31`;
  const [endDate] = [getPlanningEndDate(context.getToday()), lastTableDate].sort();
  if (startDate > endDate) return;

  for (const { date, name, key } of listPublicHolidays(table, {
    ...selection,
    startDate,
    endDate,
  })) {
    if (selection.excludedKeys.includes(key) || selection.removedDates.includes(date)) continue;
    holidays.add({ date, name, source: "public" });
  }
  settings.update({ publicHolidays: { ...selection, endDate } });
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
    addPublicHolidays(context, selection, addDays(selection.endDate, 1));
  }
}
