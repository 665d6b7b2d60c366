import { ValidationError } from "../domain/ValidationError";

const SAVE_FAILURE_MESSAGE =
  "Your change wasn’t saved, and your data is as it was. Check that your phone has free storage, then try again.";

/** Returns the `{ field, message }` to show for an error thrown by a service. */
export default function describeError(error, fallbackMessage = SAVE_FAILURE_MESSAGE) {
  if (error instanceof ValidationError) return { field: error.field, message: error.message };
  console.warn("Action failed", error);
  return { field: "form", message: fallbackMessage };
}
