import {
  areOfficesOverlapping,
  calculateDistanceM,
  validateOffice,
} from "../../src/domain/offices";
import { DEFAULT_POLICY, validatePolicy } from "../../src/domain/policy";
import { matchValidationError } from "../support/matchValidationError";

describe("validatePolicy", () => {
  const createRollingInput = (bestWeekCount, weekCount) => ({
    evaluationPeriod: { type: "rolling", bestWeekCount, weekCount },
  });

  test("fills in the defaults", () => {
    expect(validatePolicy({})).toEqual(DEFAULT_POLICY);
  });

  test.each([
    ["per_week", "2,5", 2.5],
    ["per_week", " 2.5 ", 2.5],
    ["per_week", "5", 5],
    ["per_week", ".29", 0.29],
    ["per_month", "31", 31],
    ["percent", "100", 100],
  ])("reads the %s value %j as %d", (type, input, value) => {
    expect(validatePolicy({ type, value: input }).value).toBe(value);
  });

  test("sorts weekdays and removes duplicates", () => {
    expect(validatePolicy({ workdays: [6, 0, 3, 3] }).workdays).toEqual([0, 3, 6]);
  });

  test("reads typed week counts", () => {
    expect(validatePolicy(createRollingInput("52", "52"))).toMatchObject(
      createRollingInput(52, 52),
    );
  });

  test.each([
    ["type", { type: "per_year" }],
    ["rounding", { rounding: "even" }],
    ["workdays", { workdays: [] }],
    ["workdays", { workdays: [1, 7] }],
    ...["", "0", "-1", "three", "1e0", "2,5,1", "2.555", "5.01"].map((value) => [
      "value",
      { value },
    ]),
    ["value", { value: 3, workdays: [1, 2] }],
    ["value", { type: "per_month", value: 31.01 }],
    ["value", { type: "percent", value: 100.01 }],
    ...["", 0, 1441, "60.5"].map((minMinutes) => ["minMinutes", { minMinutes }]),
    ["requiredWeekdays", { requiredWeekdays: [2, 6] }],
    ["evaluationPeriod", { evaluationPeriod: { type: "year" } }],
    ["evaluationPeriod", { type: "per_month", ...createRollingInput(8, 12) }],
    ["startMonth", { evaluationPeriod: { type: "quarter", startMonth: 13 } }],
    ["weekCount", createRollingInput(8, 53)],
    ["bestWeekCount", createRollingInput(13, 12)],
    ["bestWeekCount", createRollingInput(0, 12)],
  ])("refuses the %s of %j", (field, input) => {
    expect(() => validatePolicy(input)).toThrow(matchValidationError(field));
  });
});

describe("validateOffice", () => {
  const OFFICE = { name: "HQ", lat: 51.5, lng: -0.12, radiusM: 200 };

  test("reads typed values and defaults the radius", () => {
    expect(validateOffice({ name: " HQ ", lat: "51,5", lng: "−0.12" })).toEqual(OFFICE);
  });

  test.each([
    { lat: -90, lng: 180, radiusM: 100 },
    { lat: 0, lng: 0, radiusM: 1000 },
    { name: "🏢".repeat(40) },
  ])("accepts %j", (fields) => {
    expect(validateOffice({ ...OFFICE, ...fields })).toMatchObject(fields);
  });

  test.each([
    ["name", " "],
    ["name", "x".repeat(41)],
    ["lat", ""],
    ["lat", null],
    ["lat", 90.1],
    ["lng", "-180.1"],
    ["lng", NaN],
    ["radiusM", 99],
    ["radiusM", 1001],
    ["radiusM", 200.5],
  ])("refuses the %s %p", (field, value) => {
    expect(() => validateOffice({ ...OFFICE, [field]: value })).toThrow(
      matchValidationError(field),
    );
  });
});

describe("office geometry", () => {
  test("measures a distance across the antimeridian", () => {
    const distanceM = calculateDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });
    expect(distanceM).toBeCloseTo(111_195, 0);
  });

  test.each([
    [0.0035, true],
    [0.0037, false],
  ])("gives 200 m offices %d° apart an overlap of %s", (lat, isOverlapping) => {
    const office = { lat: 0, lng: 0, radiusM: 200 };
    expect(areOfficesOverlapping(office, { ...office, lat })).toBe(isOverlapping);
  });
});
