import { addDays } from "./dates";
import { formatTimestamp, getLocalDate, getLocalTime, resolveLocalTime } from "./moments";

function resolveEditedTime(date, time, storedMoment, getUtcOffsetMinutes) {
  if (!storedMoment) return resolveLocalTime(date, time, getUtcOffsetMinutes);
  if (date === getLocalDate(storedMoment) && time === getLocalTime(storedMoment)) {
    return storedMoment;
  }
  const { epochMs, utcOffsetMinutes } = storedMoment;
  const isInPhoneTimeZone = getUtcOffsetMinutes(epochMs) === utcOffsetMinutes;
  return resolveLocalTime(
    date,
    time,
    isInPhoneTimeZone ? getUtcOffsetMinutes : () => utcOffsetMinutes,
  );
}

/**
 * Converts the wall-clock times of the visit form to `{ start, end }` timestamps. An unchanged
 * time keeps its seconds, and a visit made in another time zone stays in that zone.
 */
export function resolveVisitTimes(form, storedVisit, getUtcOffsetMinutes) {
  const resolveTimestamp = (date, time, storedMoment) =>
    formatTimestamp(resolveEditedTime(date, time, storedMoment, getUtcOffsetMinutes));
  // A missing or guessed end says nothing about the zone: the phone may have moved since the start.
  const hasKnownEnd = storedVisit?.endMoment && !storedVisit.needsReview;
  const storedEndMoment = hasKnownEnd ? storedVisit.endMoment : storedVisit?.startMoment;
  const endDate = form.endsNextDay ? addDays(form.date, 1) : form.date;
  return {
    start: resolveTimestamp(form.date, form.startTime, storedVisit?.startMoment),
    end: form.endTime && resolveTimestamp(endDate, form.endTime, storedEndMoment),
  };
}
