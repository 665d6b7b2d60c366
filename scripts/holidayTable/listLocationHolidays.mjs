import Holidays from "date-holidays";

const DAY_MS = 86_400_000;
const SUBSTITUTE_SUFFIX = " (substitute day)";

// Names that a country gives to several unrelated holidays. Their keys include the date rule.
const AMBIGUOUS_NAMES = {
  BA: ["Assumption"],
  BY: ["Christmas Day"],
  HU: ["National Day"],
  LI: ["Feiertagsbrücke"],
  ME: ["Christmas Day", "Christmas Eve", "Easter Sunday", "Good Friday"],
  US: ["State Holiday"],
  VU: ["Public Holiday"],
};

const isSubstitute = ({ substitute, rule }) => substitute || rule.startsWith("substitutes ");

const getBaseName = ({ name }) => name.replace(SUBSTITUTE_SUFFIX, "");

/** Returns "12-25" for the rule "substitutes 12-25 if sunday then next monday". */
function getDateRule({ rule }) {
  return rule.replace(/^substitutes /, "").split(/ (?:and if|if|not on|on|since|prior|#\d)\b/)[0];
}

function toSlug(text) {
  return text
    .normalize("NFD")
    .replace(/[\p{M}'’]/gu, "")
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu)
    .join("-");
}

/** Returns the holiday that `holiday` substitutes for, which can have another name, or `holiday`. */
function findOriginal(holiday, originals) {
  if (!isSubstitute(holiday)) return holiday;
  return (
    originals.find(({ name }) => name === getBaseName(holiday)) ??
    originals.find((original) => getDateRule(original) === getDateRule(holiday)) ??
    holiday
  );
}

function createKey(holiday, countryCode) {
  const name = getBaseName(holiday);
  const isAmbiguous = AMBIGUOUS_NAMES[countryCode]?.includes(name);
  return toSlug(isAmbiguous ? `${name} ${getDateRule(holiday)}` : name);
}

/**
 * Returns the UTC midnight of each whole day of `holiday`, so a half day gives none. The `date` of
 * a holiday that starts the evening before is already its first whole day.
 */
function listMidnights({ date, start, end }) {
  const firstMidnightMs = Date.parse(date.slice(0, 10));
  const dayCount = Math.floor((end - start) / DAY_MS);
  return Array.from({ length: dayCount }, (_, index) => firstMidnightMs + index * DAY_MS);
}

/**
 * Returns `{ key, name, dayOffsets }` for each public holiday of `location`, which is
 * `{ country, state, region }`. A day offset counts from 1 January of `firstYear`.
 */
export function listLocationHolidays(location, { firstYear, lastYear }) {
  // In UTC every day lasts DAY_MS.
  const calendar = new Holidays(location, { timezone: "UTC" });
  const holidays = [];
  // A holiday of the year before can last into firstYear.
  for (let year = firstYear - 1; year <= lastYear; year += 1) {
    holidays.push(...calendar.getHolidays(year, "en"));
  }
  const originals = holidays.filter(
    (holiday) => holiday.type === "public" && !isSubstitute(holiday),
  );

  const entries = new Map();
  for (const holiday of holidays) {
    const original = findOriginal(holiday, originals);
    // Some substitute days of public holidays have the type "bank", such as US Veterans Day.
    const isBankSubstitute = holiday.type === "bank" && original.type === "public";
    if (holiday.type !== "public" && !isBankSubstitute) continue;

    const key = createKey(original, location.country);
    for (const midnightMs of listMidnights(holiday)) {
      if (midnightMs < Date.UTC(firstYear) || midnightMs >= Date.UTC(lastYear + 1)) continue;
      const dayOffset = (midnightMs - Date.UTC(firstYear)) / DAY_MS;
      const id = `${key} ${dayOffset}`;
      if (!entries.has(id)) entries.set(id, { key, name: holiday.name, dayOffset });
    }
  }
  return groupEntries(entries.values());
}

function groupEntries(entries) {
  const groups = new Map();
  for (const { key, name, dayOffset } of entries) {
    const id = `${key} ${name}`;
    if (!groups.has(id)) groups.set(id, { key, name, dayOffsets: [] });
    groups.get(id).dayOffsets.push(dayOffset);
  }
  return [...groups.values()];
}
