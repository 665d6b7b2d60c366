import { formatTimestamp, getElapsedMinutes, getLocalDate } from "../domain/moments";
import { getOfficeLabel } from "../domain/offices";
import { getVisitStartBounds, splitVisitByDate } from "../domain/visits";

/** Adds what screens show to a stored visit; null stays null. */
export function describeVisit(context, visit) {
  if (!visit) return null;
  const { id, officeId, startMoment, endMoment, source, needsReview } = visit;
  return {
    id,
    officeId,
    officeName: getOfficeLabel(context.repositories.offices.find(officeId)),
    date: getLocalDate(startMoment),
    start: formatTimestamp(startMoment),
    end: endMoment && formatTimestamp(endMoment),
    startMoment,
    endMoment,
    minutes: getElapsedMinutes(startMoment, endMoment ?? context.getNow()),
    source,
    needsReview,
  };
}

/** Returns the visits with time on `date`. A flagged visit is listed on its start date only. */
export function listVisits(context, date) {
  const now = context.getNow();
  const hasTimeOnDate = (visit) =>
    splitVisitByDate({ ...visit, endMoment: visit.endMoment ?? now }).some(
      (interval) => interval.date === date,
    );
  return context.repositories.visits
    .listStartingBetween(...getVisitStartBounds(date, date))
    .filter(hasTimeOnDate)
    .map((visit) => describeVisit(context, visit));
}
