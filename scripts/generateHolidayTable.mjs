// Writes src/data/publicHolidays.json, whose format docs/holidays.md describes. It is an ES module
// because the CommonJS build of date-holidays throws for some countries.

import { readFileSync, writeFileSync } from "node:fs";

import { listLocationHolidays } from "./holidayTable/listLocationHolidays.mjs";
import { listLocations } from "./holidayTable/listLocations.mjs";

const TABLE_URL = new URL("../src/data/publicHolidays.json", import.meta.url);
const FUTURE_YEAR_COUNT = 10;

/** Stores equal values once. `addValue` returns the index of its argument in `values`. */
function createValuePool() {
  const values = [];
  const indexesByJson = new Map();
  function addValue(value) {
    const json = JSON.stringify(value);
    if (!indexesByJson.has(json)) indexesByJson.set(json, values.push(value) - 1);
    return indexesByJson.get(json);
  }
  return { values, addValue };
}

function createTable(years) {
  const seriesPool = createValuePool();
  const holidayPool = createValuePool();
  const addHolidays = ({ location, ...fields }) => ({
    ...fields,
    holidayIndexes: listLocationHolidays(location, years).map(({ key, name, dayOffsets }) =>
      holidayPool.addValue([key, name, seriesPool.addValue(dayOffsets)]),
    ),
  });
  const countries = listLocations().map(({ regions, ...country }) => ({
    ...addHolidays(country),
    regions: regions.map(addHolidays),
  }));
  return {
    source: "https://github.com/commenthol/date-holidays",
    license: "CC-BY-SA-4.0",
    ...years,
    countries,
    holidays: holidayPool.values,
    series: seriesPool.values,
  };
}

/** Returns "<country code> <key>" for each holiday of a country or of one of its regions. */
function getCountryKeys({ countries, holidays }) {
  return new Set(
    countries.flatMap((country) =>
      [country, ...country.regions]
        .flatMap(({ holidayIndexes }) => holidayIndexes)
        .map((index) => `${country.code} ${holidays[index][0]}`),
    ),
  );
}

const currentYear = new Date().getFullYear();
const previousTable = JSON.parse(readFileSync(TABLE_URL, "utf8"));
const table = createTable({
  firstYear: currentYear - 1,
  lastYear: currentYear + FUTURE_YEAR_COUNT,
});
writeFileSync(TABLE_URL, `${JSON.stringify(table)}\n`);
console.log(`Wrote ${table.countries.length} countries, ${table.firstYear}-${table.lastYear}.`);

// Phones store ticks by key, and a holiday that date-holidays renames gets a new one.
const countryKeys = getCountryKeys(table);
for (const countryKey of getCountryKeys(previousTable)) {
  if (!countryKeys.has(countryKey)) console.warn(`Removed key: ${countryKey}`);
}
