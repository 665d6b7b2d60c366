/** Returns an asymmetric matcher for a ValidationError on `field`. */
export function matchValidationError(field) {
  return expect.objectContaining({ name: "ValidationError", field });
}
