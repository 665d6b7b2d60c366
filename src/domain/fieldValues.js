import { ValidationError } from "./ValidationError";
import { countDates, isSupportedDate } from "./dates";

const MAX_NAME_LENGTH = 40;
const MAX_RANGE_DAY_COUNT = 366;

/** Reads a number, or one as typed ("2.5", "2,5", " −0.12 "). Anything else gives NaN. */
export function parseNumber(input) {
  if (typeof input === "number") return input;
  const text = String(input).trim().replace(",", ".").replace("−", "-");
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN;
}

export function isIntegerBetween(value, minimum, maximum) {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

/** Returns the trimmed name. `subject` completes "Enter a name for …". */
export function validateName(input, subject) {
  const name = (input ?? "").trim().normalize();
  if (name === "") throw new ValidationError("name", `Enter a name for ${subject}.`);
  const characterCount = [...name].length;
  if (characterCount > MAX_NAME_LENGTH) {
    throw new ValidationError(
      "name",
      `The name can have at most ${MAX_NAME_LENGTH} characters. This one has ${characterCount}.`,
    );
  }
  return name;
}

export function validateDateRange(startDate, endDate) {
  if (!isSupportedDate(startDate)) throw new ValidationError("startDate", "Choose the first day.");
  if (!isSupportedDate(endDate)) throw new ValidationError("endDate", "Choose the last day.");
  if (endDate < startDate) {
    throw new ValidationError("endDate", "The last day can’t be before the first day.");
  }
  const dayCount = countDates(startDate, endDate);
  if (dayCount > MAX_RANGE_DAY_COUNT) {
    throw new ValidationError(
      "endDate",
      `A range can be at most ${MAX_RANGE_DAY_COUNT} days long. This one is ${dayCount} days.`,
    );
  }
}
