import { ValidationError } from "./ValidationError";
import { isIntegerBetween, parseNumber, validateName } from "./fieldValues";

export const MAX_OFFICE_COUNT = 10;
export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;
export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 1000;
export const DEFAULT_RADIUS_M = 200;
export const OFFICE_LIMIT_MESSAGE = `You can have at most ${MAX_OFFICE_COUNT} offices. Delete one to add another.`;

const EARTH_RADIUS_M = 6_371_000;

function validateCoordinate(input, field, label, limit) {
  const degrees = parseNumber(input);
  if (!(Math.abs(degrees) <= limit)) {
    throw new ValidationError(field, `Enter a ${label} from −${limit} to ${limit}.`);
  }
  return degrees;
}

export function validateOffice(input) {
  const lat = validateCoordinate(input.lat, "lat", "latitude", MAX_LATITUDE);
  const lng = validateCoordinate(input.lng, "lng", "longitude", MAX_LONGITUDE);
  const radiusM = parseNumber(input.radiusM ?? DEFAULT_RADIUS_M);
  if (!isIntegerBetween(radiusM, MIN_RADIUS_M, MAX_RADIUS_M)) {
    throw new ValidationError(
      "radiusM",
      `The radius must be from ${MIN_RADIUS_M} to ${MAX_RADIUS_M} metres.`,
    );
  }
  return { name: validateName(input.name, "the office"), lat, lng, radiusM };
}

export function getOfficeLabel(office) {
  return office.active ? office.name : "(deleted office)";
}

/** Returns the great-circle distance between two `{ lat, lng }` positions. */
export function calculateDistanceM(from, to) {
  const toRadians = (degrees) => (degrees * Math.PI) / 180;
  const haversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
  const latitudeScale = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const centralAngleHaversine =
    haversine(to.lat - from.lat) + latitudeScale * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(centralAngleHaversine));
}

/** An office overlaps itself. */
export function areOfficesOverlapping(first, second) {
  return calculateDistanceM(first, second) < first.radiusM + second.radiusM;
}

export function findNearestOffice(offices, position) {
  return offices.reduce((nearest, office) =>
    calculateDistanceM(office, position) < calculateDistanceM(nearest, position) ? office : nearest,
  );
}
