// Queries on src/data/publicHolidays.json, whose format docs/holidays.md describes.

import { addDays } from "./dates";
import { formatHolidayName } from "./formatHolidayName";

const findByCode = (items, code) => items.find((item) => item.code === code);

/** Returns the countries and their regions in the table's order, which is by name. */
export function listCountries(table) {
  return table.countries.map(({ code, name, regions, isRegionRequired }) => ({
    code,
    name,
    regions: regions.map((region) => ({ code: region.code, name: region.name })),
    isRegionRequired,
  }));
}

/**
 * Returns `{ date, name, key }` for each holiday date from `startDate` to `endDate`, both included.
 * Two holidays on one date are two entries. A null `regionCode` selects the country-wide list.
 */
export function listPublicHolidays(table, { countryCode, regionCode, startDate, endDate }) {
  const country = findByCode(table.countries, countryCode);
  const location = country && regionCode ? findByCode(country.regions, regionCode) : country;
  if (!location) return [];

  const firstDate = `${table.firstYear}-01-01`;
  return location.holidayIndexes
    .flatMap((holidayIndex) => {
      const [key, name, seriesIndex] = table.holidays[holidayIndex];
      return table.series[seriesIndex].map((dayOffset) => ({
        date: addDays(firstDate, dayOffset),
        name: formatHolidayName(name),
        key,
      }));
    })
    .filter(({ date }) => date >= startDate && date <= endDate)
    .sort((first, second) => first.date.localeCompare(second.date));
}

export function getLastTableYear(table) {
  return table.lastYear;
}
