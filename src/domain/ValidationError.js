/** Refused input. `field` names the form field; `message` is shown to the user. */
export class ValidationError extends Error {
  constructor(field, message) {
    super(message);
    this.name = "ValidationError";
    this.field = field;
  }
}
