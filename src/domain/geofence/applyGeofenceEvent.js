import { getLocalDate } from "../moments";
import { areOfficesOverlapping, findNearestOffice } from "../offices";
import { createVisit, findOpenVisit, isOnLaterDate } from "../visits";
import { applyTimeLimits, replaceVisit, splitAtRepeatedEnter } from "./closing";
import { EXIT_DEBOUNCE_MS, findDebouncedVisit, reopenVisit } from "./reopening";
import { mergeAndCloseOpenVisit, switchOffice } from "./switching";

/** An event from before a recorded arrival or departure was delivered out of order. */
function isStale(state, { office, moment }) {
  return state.visits.some((visit) => {
    const isRelated = visit.source === "auto" || visit.officeId === office.id || !visit.endMoment;
    return isRelated && moment.epochMs < (visit.endMoment ?? visit.startMoment).epochMs;
  });
}

/** An enter on a later date than the open visit's start may be an arrival after a lost exit. */
function recordRepeatedEnter(state, moment) {
  const visit = findOpenVisit(state.visits);
  if (!visit || visit.repeatedEnterMoment || !isOnLaterDate(moment, visit.startMoment)) {
    return state;
  }
  return replaceVisit(state, visit, { ...visit, repeatedEnterMoment: moment });
}

function applyRepeatedEnter(state, presenceEntry, moment) {
  const isDuplicate = moment.epochMs - presenceEntry.enteredMs <= EXIT_DEBOUNCE_MS;
  if (isDuplicate) return state;
  return splitAtRepeatedEnter(recordRepeatedEnter(state, moment), moment, "arrival");
}

/** The enter is recorded twice because switchOffice may close a visit or reopen an earlier one. */
function continueOpenVisit(state, officeId, moment) {
  const switchedState = switchOffice(recordRepeatedEnter(state, moment), officeId, moment);
  return recordRepeatedEnter(switchedState, moment);
}

function applyFirstEnter(previousState, { office, moment }, offices, position) {
  const overlappingIds = offices
    .filter((other) => areOfficesOverlapping(office, other))
    .map(({ id }) => id);
  const presence = [
    ...previousState.presence.filter(({ officeId }) => overlappingIds.includes(officeId)),
    { officeId: office.id, enteredMs: moment.epochMs, date: getLocalDate(moment) },
  ];
  const state = { ...previousState, presence };
  const presentOffices = offices.filter(({ id }) =>
    presence.some(({ officeId }) => officeId === id),
  );
  const officeId = position ? findNearestOffice(presentOffices, position).id : office.id;

  const isInsideOtherOffice = presence.length > 1;
  if (isInsideOtherOffice && findOpenVisit(state.visits)) {
    return continueOpenVisit(state, officeId, moment);
  }
  const closedState = mergeAndCloseOpenVisit(state, moment, "arrival");
  const debouncedVisit = findDebouncedVisit(closedState, overlappingIds, moment);
  if (debouncedVisit) {
    return continueOpenVisit(reopenVisit(closedState, debouncedVisit), officeId, moment);
  }
  const visit = createVisit({ officeId, startMoment: moment });
  return { ...closedState, visits: [...closedState.visits, visit] };
}

/** Ends presence in `officeId`; its open visit closes, or continues in an overlapping office. */
export function leaveOffice(previousState, officeId, moment, endReason) {
  const presence = previousState.presence.filter((entry) => entry.officeId !== officeId);
  const state = { ...previousState, presence };
  if (findOpenVisit(state.visits)?.officeId !== officeId) return state;
  if (presence.length === 0) return mergeAndCloseOpenVisit(state, moment, endReason);
  return switchOffice(state, presence.at(-1).officeId, moment);
}

/**
 * Returns the detection state (see closing.js) after a parsed event. `offices` are the active
 * offices; `position` is a recent `{ lat, lng }` or null.
 */
export function applyGeofenceEvent(previousState, event, offices, position) {
  const { type, office, moment, isInitialState } = event;
  const state = applyTimeLimits(previousState, moment);
  if (isStale(state, event)) return state;
  if (type === "exit") {
    return leaveOffice(state, office.id, moment, isInitialState ? "initial_state" : "exit");
  }
  const presenceEntry = state.presence.find(({ officeId }) => officeId === office.id);
  if (presenceEntry) return applyRepeatedEnter(state, presenceEntry, moment);
  return applyFirstEnter(state, event, offices, position);
}
