/** Returns `{ value, tzid }` for every jCal value of every property named `propertyName`. */
export function listValues(component, propertyName) {
  return component.getAllProperties(propertyName).flatMap((property) => {
    const [, { tzid }, , ...values] = property.toJSON();
    return values.map((value) => ({ value, tzid }));
  });
}

/** Returns the text of the first property named `propertyName`, or "" when there is none. */
export function readText(component, propertyName) {
  const value = listValues(component, propertyName)[0]?.value;
  return typeof value === "string" ? value : "";
}
