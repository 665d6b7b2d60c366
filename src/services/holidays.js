import { groupByKey, splitIntoRuns } from "../domain/collections";
import { addDays, listDates } from "../domain/dates";
import { validateDateRange, validateName } from "../domain/fieldValues";
import { excludePublicHolidays } from "./publicHolidayStorage";
import { recalculateSnapshots } from "./snapshots";
import { commitChange } from "./transactions";

/** Returns the year's holidays; consecutive dates with one name make one range. */
export function listHolidays({ repositories }, year) {
  const holidays = repositories.holidays.listBetween(`${year}-01-01`, `${year}-12-31`);
  return [...groupByKey(holidays, (holiday) => holiday.name).values()]
    .flatMap((group) =>
      splitIntoRuns(group, (previous, { date }) => date === addDays(previous.date, 1)),
    )
    .map((run) => ({
      ids: run.map(({ id }) => id),
      name: run[0].name,
      startDate: run[0].date,
      endDate: run.at(-1).date,
    }))
    .sort((first, second) => (first.startDate < second.startDate ? -1 : 1));
}

function storeHolidays(context, entries, source) {
  commitChange(context, () => {
    for (const { date, name } of entries) context.repositories.holidays.add({ date, name, source });
    recalculateSnapshots(
      context,
      entries.map(({ date }) => date),
    );
  });
}

export function addHolidays(context, { startDate, endDate = startDate, name }) {
  const holidayName = validateName(name, "the holiday");
  validateDateRange(startDate, endDate);
  const entries = listDates(startDate, endDate).map((date) => ({ date, name: holidayName }));
  storeHolidays(context, entries, "manual");
}

/** Stores the `{ date, name }` entries that the user kept from pickHolidayCalendar. */
export function importHolidays(context, entries) {
  storeHolidays(context, entries, "imported");
}

export function removeHolidays(context, ids) {
  const { holidays } = context.repositories;
  commitChange(context, () => {
    const removedHolidays = ids.map(holidays.find).filter(Boolean);
    for (const { id } of removedHolidays) holidays.remove(id);
    recalculateSnapshots(
      context,
      removedHolidays.map(({ date }) => date),
    );
    excludePublicHolidays(context, removedHolidays);
  });
}
