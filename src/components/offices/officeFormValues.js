import { parseNumber } from "../../domain/fieldValues";
import { DEFAULT_RADIUS_M, MAX_LATITUDE, MAX_LONGITUDE } from "../../domain/offices";

/** Coordinates are text, since they can be typed. A new office has no pin until one is placed. */
export function createOfficeFormValues(office) {
  if (!office) return { name: "", lat: "", lng: "", radiusM: DEFAULT_RADIUS_M };
  return {
    name: office.name,
    lat: String(office.lat),
    lng: String(office.lng),
    radiusM: office.radiusM,
  };
}

export function toCoordinateFields({ lat, lng }) {
  return { lat: lat.toFixed(6), lng: lng.toFixed(6) };
}

/** Returns the form's `{ lat, lng }`, or null while it is not a valid position. */
export function getPin(values) {
  const [lat, lng] = [values.lat, values.lng].map(parseNumber);
  return Math.abs(lat) <= MAX_LATITUDE && Math.abs(lng) <= MAX_LONGITUDE ? { lat, lng } : null;
}
