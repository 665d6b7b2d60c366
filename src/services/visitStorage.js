// Writes visits and presence, and keeps the snapshots of their months in step.

import { DAY_MS } from "../domain/dates";
import { getLocalDate } from "../domain/moments";
import { isOpenVisit } from "../domain/visits";
import { recalculateSnapshots } from "./snapshots";

function listVisitDates(visit) {
  return [visit?.startMoment, visit?.endMoment].filter(Boolean).map(getLocalDate);
}

/** Inserts or updates `visit` and returns its id. */
export function writeVisit(context, visit) {
  const { visits } = context.repositories;
  const previousVisit = visit.id === null ? null : visits.find(visit.id);
  let { id } = visit;
  if (previousVisit) visits.update(visit);
  else id = visits.insert(visit, { createdMs: context.getNow().epochMs, calendarPending: true });

  recalculateSnapshots(context, [...listVisitDates(visit), ...listVisitDates(previousVisit)]);
  return id;
}

/**
 * Applies `transform` to the detection state (see domain/geofence/closing.js) around `moment` and
 * stores the difference. Returns whether anything changed.
 */
export function updateDetectionState(context, moment, transform) {
  const { visits, presence } = context.repositories;
  const openVisit = visits.findOpen();
  const closedVisits = visits
    .listStartingBetween(moment.epochMs - 2 * DAY_MS, moment.epochMs + DAY_MS)
    .filter((visit) => visit.endMoment !== null);
  const state = {
    visits: openVisit ? [...closedVisits, openVisit] : closedVisits,
    presence: presence.listAll(),
  };
  const nextState = transform(state);

  const changedVisits = nextState.visits.filter((visit) => !state.visits.includes(visit));
  // The SingleOpenVisit index requires the old open visit to close before another opens.
  for (const visit of changedVisits) if (!isOpenVisit(visit)) writeVisit(context, visit);
  for (const visit of changedVisits) if (isOpenVisit(visit)) writeVisit(context, visit);

  const hasPresenceChanged = JSON.stringify(nextState.presence) !== JSON.stringify(state.presence);
  if (hasPresenceChanged) presence.replaceAll(nextState.presence);
  return changedVisits.length > 0 || hasPresenceChanged;
}
