// Moving the open visit between offices whose regions overlap.

import { MINUTE_MS } from "../dates";
import { createVisit, findOpenVisit, findOverlappingVisit } from "../visits";
import { closeOpenVisit, replaceVisit, splitAtRepeatedEnter } from "./closing";
import { canReopenVisit, reopenVisit } from "./reopening";

const MIN_SWITCH_STAY_MS = 5 * MINUTE_MS;

function isShortStay(visit, moment) {
  return visit.source === "auto" && moment.epochMs - visit.startMoment.epochMs < MIN_SWITCH_STAY_MS;
}

/** If a switch began the open visit and it is a short stay, deletes it and reopens the previous. */
function mergeShortStay(state, moment) {
  const openVisit = findOpenVisit(state.visits);
  if (!openVisit || !isShortStay(openVisit, moment)) return state;
  const previousVisit = state.visits.find(
    (visit) =>
      visit.endReason === "switch" &&
      visit.endMoment.epochMs === openVisit.startMoment.epochMs &&
      canReopenVisit(state, visit, moment),
  );
  if (!previousVisit) return state;
  const stateWithoutStay = replaceVisit(state, openVisit, { ...openVisit, deleted: true });
  return reopenVisit(stateWithoutStay, previousVisit);
}

/** Closes the open visit, if any; a short stay after a switch joins the previous visit. */
export function endStay(state, moment, endReason) {
  return closeOpenVisit(mergeShortStay(state, moment), moment, endReason);
}

/** Continues the open visit's day in `officeId`, with no arrival notification. */
export function switchOffice(previousState, officeId, moment) {
  if (findOpenVisit(previousState.visits).officeId === officeId) return previousState;

  const mergedState = mergeShortStay(previousState, moment);
  if (findOpenVisit(mergedState.visits).officeId === officeId) return mergedState;

  const state = splitAtRepeatedEnter(mergedState, moment, "switch");
  const openVisit = findOpenVisit(state.visits);
  const movedVisit = { ...openVisit, officeId };
  if (isShortStay(openVisit, moment) && !findOverlappingVisit(movedVisit, state.visits)) {
    return replaceVisit(state, openVisit, movedVisit);
  }
  const closedState = closeOpenVisit(state, moment, "switch");
  const nextVisit = createVisit({ officeId, startMoment: moment, arrivalNotified: true });
  return { ...closedState, visits: [...closedState.visits, nextVisit] };
}
