import Holidays from "date-holidays";

// Countries whose regions cover the whole territory and nearly all differ from the country-wide
// list. In France, by contrast, the regions are exceptions to a list that is right elsewhere.
const REGION_REQUIRED_CODES = "AU BA BO BQ CA CH DE ES GB IC MY NZ".split(" ");

const catalog = new Holidays();
// The names in date-holidays are formal ("Republic of Mali") or untranslated ("Italia").
const countryNames = new Intl.DisplayNames("en", { type: "region" });

const sortByName = (items) =>
  items.sort((first, second) => first.name.localeCompare(second.name, "en"));

/** Returns the states of `country`, and the districts and cities within them, as one list. */
function listRegions(country) {
  return Object.entries(catalog.getStates(country, "en") ?? {}).flatMap(([state, stateName]) => [
    { code: state, name: stateName, location: { country, state } },
    ...Object.entries(catalog.getRegions(country, state, "en") ?? {}).map(([region, name]) => ({
      code: `${state}-${region}`,
      name: `${stateName} – ${name}`,
      location: { country, state, region },
    })),
  ]);
}

/** Returns every country with its regions, by name. `location` selects one in date-holidays. */
export function listLocations() {
  return sortByName(
    Object.keys(catalog.getCountries()).map((code) => ({
      code,
      name: countryNames.of(code),
      isRegionRequired: REGION_REQUIRED_CODES.includes(code),
      location: { country: code },
      regions: sortByName(listRegions(code)),
    })),
  );
}
