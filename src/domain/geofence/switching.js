// Moving the open visit between offices whose regions overlap.

import { MINUTE_MS } from "../dates";
import { createVisit, findOpenVisit, findOverlappingVisit } from "../visits";
import { closeOpenVisit, replaceVisit, splitAtRepeatedEnter } from "./closing";
import { canReopenVisit, reopenVisit } from "./reopening";

const MIN_SWITCH_VISIT_MS = 5 * MINUTE_MS;

function isShortVisit(visit, moment) {
  return (
    visit.source === "auto" && moment.epochMs - visit.startMoment.epochMs < MIN_SWITCH_VISIT_MS
  );
}

/** If a switch began the open visit and it is a short visit, deletes it and reopens the previous. */
function mergeShortVisit(state, moment) {
  const openVisit = findOpenVisit(state.visits);
  if (!openVisit || !isShortVisit(openVisit, moment)) return state;
  const previousVisit = state.visits.find(
    (visit) =>
      visit.endReason === "switch" &&
      visit.endMoment.epochMs === openVisit.startMoment.epochMs &&
      canReopenVisit(state, visit, moment),
  );
  if (!previousVisit) return state;
  const stateWithoutVisit = replaceVisit(state, openVisit, { ...openVisit, deleted: true });
  return reopenVisit(stateWithoutVisit, previousVisit);
}

/** Closes the open visit, if any; a short visit after a switch joins the previous visit. */
export function mergeAndCloseOpenVisit(state, moment, endReason) {
  return closeOpenVisit(mergeShortVisit(state, moment), moment, endReason);
}

/** Continues the open visit's day in `officeId`, with no arrival notification. */
export function switchOffice(previousState, officeId, moment) {
  if (findOpenVisit(previousState.visits).officeId === officeId) return previousState;

  const mergedState = mergeShortVisit(previousState, moment);
  if (findOpenVisit(mergedState.visits).officeId === officeId) return mergedState;

  const state = splitAtRepeatedEnter(mergedState, moment, "switch");
  const openVisit = findOpenVisit(state.visits);
  const movedVisit = { ...openVisit, officeId };
  if (isShortVisit(openVisit, moment) && !findOverlappingVisit(movedVisit, state.visits)) {
    return replaceVisit(state, openVisit, movedVisit);
  }
  const closedState = closeOpenVisit(state, moment, "switch");
  const nextVisit = createVisit({ officeId, startMoment: moment, arrivalNotified: true });
  return { ...closedState, visits: [...closedState.visits, nextVisit] };
}
