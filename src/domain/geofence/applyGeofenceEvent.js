import { MINUTE_MS } from "../dates";
import { getLocalDate } from "../moments";
import { areOfficesOverlapping, findNearestOffice } from "../offices";
import { createVisit, findOpenVisit } from "../visits";
import { applyTimeLimits, closeOpenVisit, reopenVisit, replaceVisit } from "./closing";
import { canReopenVisit, mergeShortStay, switchOffice } from "./switching";

export const EXIT_DEBOUNCE_MS = 5 * MINUTE_MS;

/** An event from before a recorded arrival or departure was delivered out of order. */
function isStale(state, { office, moment }) {
  return state.visits.some((visit) => {
    const isRelated = visit.source === "auto" || visit.officeId === office.id || !visit.endMoment;
    return isRelated && moment.epochMs < (visit.endMoment ?? visit.startMoment).epochMs;
  });
}

/** An enter on a later date than the open visit's start may be an arrival after a lost exit. */
function recordRepeatedEnter(state, presenceEntry, moment) {
  const openVisit = findOpenVisit(state.visits);
  const isDuplicate = moment.epochMs - presenceEntry.enteredMs <= EXIT_DEBOUNCE_MS;
  if (!openVisit || openVisit.repeatedEnterMoment || isDuplicate) return state;
  if (getLocalDate(moment) <= getLocalDate(openVisit.startMoment)) return state;
  return replaceVisit(state, openVisit, { ...openVisit, repeatedEnterMoment: moment });
}

/** Returns the visit that an exit closed within EXIT_DEBOUNCE_MS of `moment`, if any. */
function findDebouncedVisit(visits, moment) {
  const lastEndMs = Math.max(...visits.map((visit) => visit.endMoment.epochMs));
  if (moment.epochMs - lastEndMs > EXIT_DEBOUNCE_MS) return undefined;
  const lastVisit = visits.findLast((visit) => visit.endMoment.epochMs === lastEndMs);
  const wasClosedByExit = ["exit", "initial_state"].includes(lastVisit.endReason);
  return wasClosedByExit && canReopenVisit(lastVisit, moment) ? lastVisit : undefined;
}

function applyEnter(state, { office, moment }, offices, position) {
  const presenceEntry = state.presence.find(({ officeId }) => officeId === office.id);
  if (presenceEntry) return recordRepeatedEnter(state, presenceEntry, moment);

  const overlappingIds = offices
    .filter((other) => areOfficesOverlapping(office, other))
    .map(({ id }) => id);
  const isOverlapping = ({ officeId }) => overlappingIds.includes(officeId);
  const presence = [
    ...state.presence.filter(isOverlapping),
    { officeId: office.id, enteredMs: moment.epochMs, date: getLocalDate(moment) },
  ];
  const presentOffices = offices.filter(({ id }) => presence.some((e) => e.officeId === id));
  const officeId = position ? findNearestOffice(presentOffices, position).id : office.id;
  const enteredState = { ...state, presence };

  const openVisit = findOpenVisit(state.visits);
  if (openVisit && (isOverlapping(openVisit) || presence.length > 1)) {
    return switchOffice(enteredState, officeId, moment);
  }
  const debouncedVisit =
    !openVisit && findDebouncedVisit(state.visits.filter(isOverlapping), moment);
  if (debouncedVisit) {
    const reopenedState = replaceVisit(enteredState, debouncedVisit, reopenVisit(debouncedVisit));
    return switchOffice(reopenedState, officeId, moment);
  }
  const closedState = closeOpenVisit(mergeShortStay(enteredState, moment), moment, "arrival");
  const visit = createVisit({ officeId, startMoment: moment });
  return { ...closedState, visits: [...closedState.visits, visit] };
}

/** Ends presence in `officeId`; its open visit closes, or continues in an overlapping office. */
export function leaveOffice(state, officeId, moment, endReason) {
  const presence = state.presence.filter((entry) => entry.officeId !== officeId);
  const exitedState = { ...state, presence };
  if (findOpenVisit(state.visits)?.officeId !== officeId) return exitedState;
  if (presence.length === 0) {
    return closeOpenVisit(mergeShortStay(exitedState, moment), moment, endReason);
  }
  const switchReason = endReason === "exit" ? "switch" : endReason;
  return switchOffice(exitedState, presence.at(-1).officeId, moment, switchReason);
}

/**
 * Returns the detection state (see closing.js) after a parsed event. `offices` are the active
 * offices; `position` is a recent `{ lat, lng }` or null.
 */
export function applyGeofenceEvent(previousState, event, offices, position) {
  const state = applyTimeLimits(previousState, event.moment);
  if (isStale(state, event)) return state;
  if (event.type === "enter") return applyEnter(state, event, offices, position);
  const endReason = event.isInitialState ? "initial_state" : "exit";
  return leaveOffice(state, event.office.id, event.moment, endReason);
}
