import { parseTimestamp } from "../moments";

export function getRegionId(officeId) {
  return `office-${officeId}`;
}

/**
 * Returns `{ type, office, moment, isInitialState }`, or null if `rawEvent` is malformed or its
 * region is not one of `offices`.
 */
export function parseGeofenceEvent(rawEvent, offices, getUtcOffsetMinutes) {
  const office = offices.find(({ id }) => getRegionId(id) === rawEvent?.regionId);
  if (!office || !["enter", "exit"].includes(rawEvent.type)) return null;
  const moment = parseTimestamp(rawEvent.timestamp, getUtcOffsetMinutes);
  if (!moment) return null;
  return { type: rawEvent.type, office, moment, isInitialState: rawEvent.isInitialState === true };
}
