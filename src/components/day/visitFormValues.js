import { getLocalDate, getLocalTime } from "../../domain/moments";

const USUAL_START_TIME = "09:00";
const USUAL_END_TIME = "17:00";

/** Returns the usual end of a working day, moved to after `startTime` and to no later than `now`. */
export function suggestEndTime({ date, startTime }, now) {
  const endTime = startTime < USUAL_END_TIME ? USUAL_END_TIME : "23:00";
  return date === getLocalDate(now) && getLocalTime(now) < endTime ? getLocalTime(now) : endTime;
}

/** A flagged visit starts with no end time, so that the user has to choose one. */
export function createVisitFormValues({ date, visit, defaultOfficeId, now }) {
  if (!visit) {
    const values = {
      date,
      officeId: defaultOfficeId,
      startTime: USUAL_START_TIME,
      endsNextDay: false,
    };
    return { ...values, endTime: suggestEndTime(values, now) };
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
