import table from "../../src/data/publicHolidays.json";
import {
  getLastTableYear,
  listCountries,
  listPublicHolidays,
} from "../../src/domain/publicHolidays";

// The expected dates are in 2027 and 2028. Move them when the table no longer includes those years.
function listYearHolidays(countryCode, regionCode = null, year = 2027) {
  const range = { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  return listPublicHolidays(table, { countryCode, regionCode, ...range });
}

const getDates = (holidays) => holidays.map(({ date }) => date);
const getKeyDates = (holidays, key) => getDates(holidays.filter((holiday) => holiday.key === key));
const findCountry = (code) => listCountries(table).find((country) => country.code === code);

describe("listCountries", () => {
  test("sorts countries by English name", () => {
    const names = listCountries(table).map(({ name }) => name);
    expect(names).toContain("Italy");
    expect(names).toEqual([...names].sort(new Intl.Collator("en").compare));
  });

  test("requires a region in the United Kingdom", () => {
    expect(findCountry("GB")).toEqual({
      code: "GB",
      name: "United Kingdom",
      isRegionRequired: true,
      regions: [
        { code: "ALD", name: "Alderney" },
        { code: "ENG", name: "England" },
        { code: "NIR", name: "Northern Ireland" },
        { code: "SCT", name: "Scotland" },
        { code: "WLS", name: "Wales" },
      ],
    });
  });

  test.each(["FR", "US", "JP"])("does not require a region in %s", (code) => {
    expect(findCountry(code).isRegionRequired).toBe(false);
  });
});

describe("listPublicHolidays", () => {
  test("lists a region's holidays by date", () => {
    expect(getDates(listYearHolidays("GB", "ENG"))).toEqual([
      "2027-01-01",
      "2027-03-26",
      "2027-03-29",
      "2027-05-03",
      "2027-05-31",
      "2027-08-30",
      "2027-12-25",
      "2027-12-26",
      "2027-12-27",
      "2027-12-28",
    ]);
  });

  test("includes startDate and endDate", () => {
    const query = {
      countryCode: "FR",
      regionCode: null,
      startDate: "2027-11-01",
      endDate: "2027-11-11",
    };
    expect(getDates(listPublicHolidays(table, query))).toEqual(["2027-11-01", "2027-11-11"]);
  });

  test("includes Friday 31 December 2027 in the US", () => {
    expect(listYearHolidays("US")).toContainEqual({
      date: "2027-12-31",
      name: "New Year’s Day (substitute day)",
      key: "new-years-day",
    });
  });

  test("includes a substitute day that the source types as a bank holiday", () => {
    expect(getKeyDates(listYearHolidays("US", null, 2028), "veterans-day")).toEqual([
      "2028-11-10",
      "2028-11-11",
    ]);
  });

  test("includes the holidays of a city", () => {
    expect(getDates(listYearHolidays("DE", "BY-A"))).toContain("2027-08-08");
  });

  test("lists each date of a multi-day holiday", () => {
    expect(getKeyDates(listYearHolidays("KR"), "korean-thanksgiving")).toEqual([
      "2027-09-14",
      "2027-09-15",
      "2027-09-16",
    ]);
  });

  test("omits the evening on which a holiday starts", () => {
    expect(getKeyDates(listYearHolidays("AE"), "islamic-new-year")).toEqual(["2027-06-06"]);
  });

  test("omits a half-day holiday", () => {
    expect(getDates(listYearHolidays("IS"))).not.toContain("2027-12-24");
  });

  test("omits the half day of a multi-day holiday", () => {
    expect(getKeyDates(listYearHolidays("TR"), "end-of-ramadan-eid-al-fitr")).toEqual([
      "2027-03-09",
      "2027-03-10",
      "2027-03-11",
    ]);
  });

  test("keeps the key of a movable holiday across years", () => {
    expect(getKeyDates(listYearHolidays("FR", null, 2027), "easter-monday")).toEqual([
      "2027-03-29",
    ]);
    expect(getKeyDates(listYearHolidays("FR", null, 2028), "easter-monday")).toEqual([
      "2028-04-17",
    ]);
  });

  test("shares the key with a substitute day that has another name", () => {
    expect(getKeyDates(listYearHolidays("ZA"), "human-rights-day")).toEqual([
      "2027-03-21",
      "2027-03-22",
    ]);
  });

  test("gives unrelated holidays with one name different keys", () => {
    const nationalDays = listYearHolidays("HU").filter(({ name }) => name === "National Day");
    expect(nationalDays.map(({ key }) => key)).toEqual([
      "national-day-03-15",
      "national-day-10-23",
    ]);
  });

  test("truncates a name to 80 characters", () => {
    const longNameTable = {
      firstYear: 2027,
      countries: [{ code: "XX", regions: [], holidayIndexes: [0] }],
      holidays: [["long", "a".repeat(81), 0]],
      series: [[0]],
    };
    const query = {
      countryCode: "XX",
      regionCode: null,
      startDate: "2027-01-01",
      endDate: "2027-01-01",
    };
    expect(listPublicHolidays(longNameTable, query)[0].name).toBe(`${"a".repeat(79)}…`);
  });

  test.each([
    ["XX", null],
    ["XX", "ENG"],
    ["GB", "XX"],
  ])("returns [] for countryCode %s and regionCode %s", (countryCode, regionCode) => {
    expect(listYearHolidays(countryCode, regionCode)).toEqual([]);
  });
});

describe("getLastTableYear", () => {
  test("returns a year in which every country has holidays", () => {
    const year = getLastTableYear(table);
    const emptyCountries = listCountries(table).filter(
      ({ code }) => listYearHolidays(code, null, year).length === 0,
    );
    expect(emptyCountries).toEqual([]);
  });

  test("returns a year after which the table has no holidays", () => {
    expect(listYearHolidays("US", null, getLastTableYear(table) + 1)).toEqual([]);
  });
});
