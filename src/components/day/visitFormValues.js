import { getLocalDate, getLocalTime } from "../../domain/moments";

const USUAL_START_TIME = "09:00";
const USUAL_END_TIME = "17:00";

/** Returns the usual end of a working day, moved to after `startTime` and to no later than `now`. */
export function suggestEndTime({ date, startTime }, now) {
  const endTime = startTime < USUAL_END_TIME ? USUAL_END_TIME : "23:59";
  return date === getLocalDate(now) && getLocalTime(now) < endTime ? getLocalTime(now) : endTime;
}

/** Stops at midnight. */
function subtractHour(time) {
  const hour = Number(time.slice(0, 2));
  return hour === 0 ? "00:00" : `${String(hour - 1).padStart(2, "0")}${time.slice(2)}`;
}

/** A flagged visit starts with no end time, so that the user has to choose one. */
export function createVisitFormValues({ date, visit, defaultOfficeId, now }) {
  if (!visit) {
    const endTime = suggestEndTime({ date, startTime: USUAL_START_TIME }, now);
    const startTime = endTime > USUAL_START_TIME ? USUAL_START_TIME : subtractHour(endTime);
    return { date, officeId: defaultOfficeId, startTime, endTime, endsNextDay: false };
  }
  const endMoment = visit.needsReview ? null : visit.endMoment;
  return {
    date,
    officeId: visit.officeId,
    startTime: getLocalTime(visit.startMoment),
    endTime: endMoment && getLocalTime(endMoment),
    endsNextDay: endMoment !== null && getLocalDate(endMoment) > date,
  };
}
