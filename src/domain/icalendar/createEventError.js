import { formatHolidayName } from "../formatHolidayName";
import { ValidationError } from "../ValidationError";
import { readText } from "./propertyValues";

/** Returns the error for a `component` that cannot be imported. `cause` completes the sentence. */
export function createEventError(component, cause) {
  const name = formatHolidayName(readText(component, "summary"));
  const subject = name ? `“${name}”` : "An entry in this calendar";
  return new ValidationError(
    "file",
    `${subject} ${cause}. Change it in the calendar and try again.`,
  );
}
