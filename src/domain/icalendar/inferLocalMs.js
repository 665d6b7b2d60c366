import { DAY_MS, HOUR_MS, MINUTE_MS } from "../dates";

const OFFSET_STEP_MS = 15 * MINUTE_MS;
// Offsets 24 hours apart share their midnights. This limit selects UTC-10 to UTC+13.
const MAX_OFFSET_MS = 13 * HOUR_MS;

/**
 * Returns the local time for `utcMs`, a local midnight (or the second before one) that was written
 * in UTC with no zone: 23:00Z is 00:00 on the next date, and 22:59:59Z is 23:59:59 on the same one.
 */
export function inferLocalMs(utcMs) {
  const roundedUtcMs = Math.round(utcMs / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  const midnightMs = Math.floor((roundedUtcMs + MAX_OFFSET_MS) / DAY_MS) * DAY_MS;
  return utcMs + midnightMs - roundedUtcMs;
}
