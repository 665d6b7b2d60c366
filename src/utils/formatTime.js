import { getLocalTime } from "../domain/moments";

/** Formats a wall-clock "HH:mm" as "09:12" or "9:12 AM". */
export function formatClockTime(time, uses24HourClock) {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? "AM" : "PM"}`;
}

export function formatMomentTime(moment, uses24HourClock) {
  return formatClockTime(getLocalTime(moment), uses24HourClock);
}

/** Formats minutes as "45m", "1h" or "2h 41m". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** Formats a visit's times as "09:12–17:30", or "09:12–now" while it is open. */
export function formatVisitTimes({ startMoment, endMoment }, uses24HourClock) {
  const endLabel = endMoment ? formatMomentTime(endMoment, uses24HourClock) : "now";
  return `${formatMomentTime(startMoment, uses24HourClock)}–${endLabel}`;
}
