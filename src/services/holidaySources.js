// Holidays that the user does not type: the bundled public holidays and calendar files.

import { ValidationError } from "../domain/ValidationError";
import { getMonthStart, getPlanningEndDate } from "../domain/dates";
import { parseHolidayCalendar } from "../domain/parseHolidayCalendar";
import { listCountries, listPublicHolidays } from "../domain/publicHolidays";
import { formatMonthAndYear } from "../utils/formatDate";
import { pickTextFile } from "./pickTextFile";
import { loadHolidayTable, replacePublicHolidays } from "./publicHolidayStorage";
import { commitChange } from "./transactions";

const MAX_CALENDAR_SIZE_MB = 5;

/** The range starts with the current month, so ended months do not change. */
function getHolidayRange(context) {
  return {
    startDate: getMonthStart(context.getCurrentMonth()),
    endDate: getPlanningEndDate(context.getToday()),
  };
}

function listRemovedDates({ repositories }, countryCode) {
  const selection = repositories.settings.get().publicHolidays;
  return selection?.countryCode === countryCode ? selection.removedDates : [];
}

export function listHolidayCountries() {
  return listCountries(loadHolidayTable());
}

export function previewPublicHolidays(context, { countryCode, regionCode }) {
  const removedDates = listRemovedDates(context, countryCode);
  const query = { countryCode, regionCode, ...getHolidayRange(context) };
  return listPublicHolidays(loadHolidayTable(), query).filter(
    ({ date }) => !removedDates.includes(date),
  );
}

export function savePublicHolidays(context, { countryCode, regionCode = null, excludedKeys = [] }) {
  const country = listHolidayCountries().find(({ code }) => code === countryCode);
  if (!country) throw new ValidationError("countryCode", "Choose a country.");
  const hasRegion = country.regions.some(({ code }) => code === regionCode);
  if (!hasRegion && (regionCode !== null || country.isRegionRequired)) {
    throw new ValidationError("regionCode", "Choose a region: holidays differ between them.");
  }
  const removedDates = listRemovedDates(context, countryCode);
  const selection = { countryCode, regionCode, excludedKeys, removedDates };
  commitChange(context, () => replacePublicHolidays(context, selection));
}

export function removePublicHolidays(context) {
  commitChange(context, () => replacePublicHolidays(context, null));
}

/** Returns `{ fileName, entries }` for the user to review, or null if the picker was cancelled. */
export async function pickHolidayCalendar(context) {
  const file = await pickTextFile(context, {
    description: "calendar",
    maxSizeMb: MAX_CALENDAR_SIZE_MB,
  });
  if (!file) return null;
  const range = getHolidayRange(context);
  const entries = parseHolidayCalendar(file.text, range);
  if (entries.length === 0) {
    const [start, end] = [range.startDate, range.endDate].map(formatMonthAndYear);
    throw new ValidationError("file", `This calendar has no dates from ${start} to ${end}.`);
  }
  return { fileName: file.name, entries };
}
