// Moving the open visit between offices whose regions overlap.

import { MINUTE_MS } from "../dates";
import { MAX_OPEN_VISIT_MS, createVisit, findOpenVisit } from "../visits";
import { closeOpenVisit, reopenVisit, replaceVisit } from "./closing";

const MIN_SWITCH_STAY_MS = 5 * MINUTE_MS;

function isShortStay(visit, moment) {
  return visit.source === "auto" && moment.epochMs - visit.startMoment.epochMs < MIN_SWITCH_STAY_MS;
}

export function canReopenVisit(visit, moment) {
  return (
    visit.source === "auto" &&
    !visit.deleted &&
    moment.epochMs - visit.startMoment.epochMs <= MAX_OPEN_VISIT_MS
  );
}

/** If a switch began the open visit moments ago, deletes it and reopens the visit before it. */
export function mergeShortStay(state, moment) {
  const openVisit = findOpenVisit(state.visits);
  if (!openVisit || !isShortStay(openVisit, moment)) return state;
  const previousVisit = state.visits.find(
    (visit) =>
      visit.endReason === "switch" &&
      visit.endMoment.epochMs === openVisit.startMoment.epochMs &&
      !visit.needsReview &&
      canReopenVisit(visit, moment),
  );
  if (!previousVisit) return state;
  const stateWithoutStay = replaceVisit(state, openVisit, { ...openVisit, deleted: true });
  return replaceVisit(stateWithoutStay, previousVisit, reopenVisit(previousVisit));
}

/** Continues the day in `officeId` with no arrival notification. */
export function switchOffice(state, officeId, moment, endReason = "switch") {
  if (findOpenVisit(state.visits).officeId === officeId) return state;

  const mergedState = mergeShortStay(state, moment);
  const openVisit = findOpenVisit(mergedState.visits);
  if (openVisit.officeId === officeId) return mergedState;
  if (isShortStay(openVisit, moment)) {
    return replaceVisit(mergedState, openVisit, { ...openVisit, officeId });
  }
  const closedState = closeOpenVisit(mergedState, moment, endReason);
  const nextVisit = createVisit({ officeId, startMoment: moment, arrivalNotified: true });
  return { ...closedState, visits: [...closedState.visits, nextVisit] };
}
