// How an open visit ends. The functions take and return a detection state:
//   visits    the open visit and the recent ones; a new visit has `id` null
//   presence  `{ officeId, enteredMs, date }` for each office that the phone is inside, oldest
//             first; with no visit open, an entry lapses when `date` ends

import { HOUR_MS } from "../dates";
import { addMilliseconds, getLocalDate } from "../moments";
import { MAX_OPEN_VISIT_MS, createVisit, crossesMidnight, findOpenVisit } from "../visits";

export const MAX_UNREVIEWED_OVERNIGHT_MS = 12 * HOUR_MS;

export function replaceVisit(state, visit, ...replacements) {
  return {
    ...state,
    visits: state.visits.flatMap((other) => (other === visit ? replacements : [other])),
  };
}

/** Keeps every presence entry until the end of the date of `moment`. */
export function renewPresence(presence, moment) {
  return presence.map((entry) => ({ ...entry, date: getLocalDate(moment) }));
}

function wasEndProbablyMissed({ startMoment }, endMoment, endReason) {
  if (endReason === "limit" || endReason === "initial_state") return true;
  const durationMs = endMoment.epochMs - startMoment.epochMs;
  return durationMs > MAX_UNREVIEWED_OVERNIGHT_MS && crossesMidnight(startMoment, endMoment);
}

/**
 * If ending at `moment` for `endReason` would flag the open visit, its repeated enter was an
 * arrival after a lost exit: the visit ends there, flagged, and a new one opens.
 */
export function splitAtRepeatedEnter(state, moment, endReason) {
  const visit = findOpenVisit(state.visits);
  if (!visit?.repeatedEnterMoment || !wasEndProbablyMissed(visit, moment, endReason)) return state;
  const flaggedVisit = {
    ...visit,
    endMoment: visit.repeatedEnterMoment,
    endReason: "arrival",
    needsReview: true,
    repeatedEnterMoment: null,
  };
  const laterVisit = createVisit({
    officeId: visit.officeId,
    startMoment: visit.repeatedEnterMoment,
  });
  return replaceVisit(state, visit, flaggedVisit, laterVisit);
}

/** `endReason` is "exit", "initial_state", "switch", "arrival", "limit" or "user". */
export function closeOpenVisit(previousState, moment, endReason) {
  const state = splitAtRepeatedEnter(previousState, moment, endReason);
  const visit = findOpenVisit(state.visits);
  if (!visit) return state;
  // The clock may have been set back since the visit started.
  const endMoment = moment.epochMs < visit.startMoment.epochMs ? visit.startMoment : moment;
  const needsReview = wasEndProbablyMissed(visit, endMoment, endReason);
  return {
    ...replaceVisit(state, visit, { ...visit, endMoment, endReason, needsReview }),
    presence: renewPresence(state.presence, moment),
  };
}

/** Applies MAX_OPEN_VISIT_MS and the lapse of presence at midnight. */
export function applyTimeLimits(state, now) {
  const openVisit = findOpenVisit(state.visits);
  if (!openVisit) {
    const today = getLocalDate(now);
    return { ...state, presence: state.presence.filter(({ date }) => date >= today) };
  }
  const limitMoment = addMilliseconds(openVisit.startMoment, MAX_OPEN_VISIT_MS);
  if (now.epochMs <= limitMoment.epochMs) return state;
  if (openVisit.repeatedEnterMoment) {
    return applyTimeLimits(splitAtRepeatedEnter(state, limitMoment, "limit"), now);
  }
  return { ...closeOpenVisit(state, limitMoment, "limit"), presence: [] };
}

/** Returns `visits` as they would be after an exit at `now`, which is how an open visit counts. */
export function projectVisits(visits, now) {
  return closeOpenVisit(applyTimeLimits({ visits, presence: [] }, now), now, "exit").visits;
}
