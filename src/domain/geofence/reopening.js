// Undoing the end of a visit, when the phone turns out not to have left.

import { MINUTE_MS } from "../dates";
import { MAX_OPEN_VISIT_MS, findOverlappingVisit } from "../visits";
import { replaceVisit } from "./closing";

export const EXIT_DEBOUNCE_MS = 5 * MINUTE_MS;

export function canReopenVisit(state, visit, moment) {
  return (
    visit.source === "auto" &&
    moment.epochMs - visit.startMoment.epochMs <= MAX_OPEN_VISIT_MS &&
    !findOverlappingVisit({ ...visit, endMoment: null }, state.visits)
  );
}

export function reopenVisit(state, visit) {
  const openVisit = { ...visit, endMoment: null, endReason: null, needsReview: false };
  return replaceVisit(state, visit, openVisit);
}

/** Returns the visit to one of `officeIds` that an enter at `moment` reopens, if any. */
export function findDebouncedVisit(state, officeIds, moment) {
  return state.visits.findLast(
    (visit) =>
      officeIds.includes(visit.officeId) &&
      ["exit", "initial_state"].includes(visit.endReason) &&
      moment.epochMs - visit.endMoment.epochMs <= EXIT_DEBOUNCE_MS &&
      canReopenVisit(state, visit, moment),
  );
}
