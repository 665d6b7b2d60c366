import { ValidationError } from "../domain/ValidationError";
import { DAY_MS } from "../domain/dates";
import { applyTimeLimits, closeOpenVisit, renewPresence } from "../domain/geofence/closing";
import { mergeAndCloseOpenVisit } from "../domain/geofence/switching";
import { parseTimestamp } from "../domain/moments";
import {
  createVisit,
  findOverlappingVisit,
  isOnLaterDate,
  isOpenVisit,
  validateVisitTimes,
} from "../domain/visits";
import { formatVisitTimes } from "../utils/formatTime";
import { commitChange } from "./transactions";
import { describeVisit } from "./visitQueries";
import { updateDetectionState, writeVisit } from "./visitStorage";

function validateNoOverlap({ repositories, device }, visit) {
  const startMs = visit.startMoment.epochMs;
  const nearbyVisits = repositories.visits.listStartingBetween(
    startMs - 2 * DAY_MS,
    startMs + 2 * DAY_MS,
  );
  const overlappingVisit = findOverlappingVisit(visit, nearbyVisits);
  if (!overlappingVisit) return;
  const times = formatVisitTimes(overlappingVisit, device.locale.uses24HourClock());
  throw new ValidationError("end", `This overlaps your ${times} visit to the same office.`);
}

/** A "Z" timestamp keeps the offset of `storedMoment`, so an edit abroad moves no date. */
function parseVisitTime(context, field, timestamp, storedMoment) {
  const moment = parseTimestamp(
    timestamp,
    (epochMs) => storedMoment?.utcOffsetMinutes ?? context.getUtcOffsetMinutes(epochMs),
  );
  if (!moment) throw new ValidationError(field, `Choose the ${field} time.`);
  return moment;
}

function buildEditedVisit(context, { id, officeId, start, end }) {
  const { visits, offices } = context.repositories;
  const stored = id ? visits.find(id) : null;
  if (id && (!stored || stored.deleted)) {
    throw new ValidationError("form", "This visit has been deleted.");
  }
  const keepsOffice = stored !== null && officeId === stored.officeId;
  if (!keepsOffice && !(officeId && offices.find(officeId)?.active)) {
    throw new ValidationError("officeId", "Choose an office.");
  }
  const staysOpen = !end && stored?.endMoment === null;
  if (staysOpen && !keepsOffice) {
    throw new ValidationError("officeId", "End this visit before moving it to another office.");
  }
  const startMoment = parseVisitTime(context, "start", start, stored?.startMoment);
  const endMoment = staysOpen ? null : parseVisitTime(context, "end", end, stored?.endMoment);
  const hasSameTimes =
    startMoment.epochMs === stored?.startMoment.epochMs &&
    endMoment?.epochMs === stored.endMoment?.epochMs;
  const keepsRepeatedEnter =
    staysOpen &&
    stored.repeatedEnterMoment &&
    isOnLaterDate(stored.repeatedEnterMoment, startMoment);
  return {
    ...(stored ?? createVisit({ arrivalNotified: true })),
    officeId,
    startMoment,
    endMoment,
    endReason: staysOpen ? null : "user",
    needsReview: false,
    repeatedEnterMoment: keepsRepeatedEnter ? stored.repeatedEnterMoment : null,
    source: hasSameTimes ? stored.source : "manual",
  };
}

/** Until the date of `moment` ends, a repeated enter does not undo the user's change. */
function renewStoredPresence({ repositories: { presence } }, moment) {
  presence.replaceAll(renewPresence(presence.listAll(), moment));
}

/** Adds a visit, or edits the one with `input.id`. Only the open visit may omit `input.end`. */
export function saveVisit(context, input) {
  const { visits } = context.repositories;
  const id = commitChange(context, () => {
    const visit = buildEditedVisit(context, input);
    validateVisitTimes(visit, context.getNow());
    validateNoOverlap(context, visit);
    const endsOpenVisit = visit.endMoment && visit.id === visits.findOpen()?.id;
    if (endsOpenVisit) renewStoredPresence(context, visit.endMoment);
    return writeVisit(context, visit);
  });
  return describeVisit(context, visits.find(id));
}

/** An unknown or already deleted visit is ignored. */
export function deleteVisit(context, visitId) {
  commitChange(context, () => {
    const visit = context.repositories.visits.find(visitId);
    if (!visit || visit.deleted) return;
    if (isOpenVisit(visit)) renewStoredPresence(context, context.getNow());
    writeVisit(context, { ...visit, deleted: true });
  });
}

/** Returns what `visit` is now, given that no event reached it while it was deleted. */
function listRestoredVisits(context, visit) {
  const { visits, presence } = context.repositories;
  const now = context.getNow();
  const state = applyTimeLimits({ visits: [{ ...visit, deleted: false }], presence: [] }, now);
  const isPresent = presence.listAll().some(({ officeId }) => officeId === visit.officeId);
  if (isPresent && !visits.findOpen()) return state.visits;
  // As with an initial-state exit, the phone is known to have left, but not when.
  return closeOpenVisit(state, now, "initial_state").visits;
}

/** Undoes deleteVisit. A visit that was open stays open only if the phone is still there. */
export function restoreVisit(context, visitId) {
  commitChange(context, () => {
    const deletedVisit = context.repositories.visits.find(visitId);
    if (!deletedVisit?.deleted) return;
    for (const visit of listRestoredVisits(context, deletedVisit)) {
      validateNoOverlap(context, visit);
      writeVisit(context, visit);
    }
  });
}

export function endOpenVisit(context) {
  const now = context.getNow();
  commitChange(context, () =>
    updateDetectionState(context, now, (state) => mergeAndCloseOpenVisit(state, now, "user")),
  );
}
