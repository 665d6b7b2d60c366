import { ValidationError } from "../domain/ValidationError";
import { DAY_MS } from "../domain/dates";
import { closeOpenVisit, renewPresence } from "../domain/geofence/closing";
import { mergeShortStay } from "../domain/geofence/switching";
import { parseTimestamp } from "../domain/moments";
import { createVisit, findOverlappingVisit, validateVisitTimes } from "../domain/visits";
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
  if (officeId !== stored?.officeId && !offices.find(officeId)?.active) {
    throw new ValidationError("officeId", "Choose an office.");
  }
  const staysOpen = !end && stored?.endMoment === null;
  if (staysOpen && officeId !== stored.officeId) {
    throw new ValidationError("officeId", "End this visit before moving it to another office.");
  }
  const startMoment = parseVisitTime(context, "start", start, stored?.startMoment);
  const endMoment = staysOpen ? null : parseVisitTime(context, "end", end, stored?.endMoment);
  const hasSameTimes =
    startMoment.epochMs === stored?.startMoment.epochMs &&
    endMoment?.epochMs === stored.endMoment?.epochMs;
  return {
    ...(stored ?? createVisit({ arrivalNotified: true })),
    officeId,
    startMoment,
    endMoment,
    endReason: staysOpen ? null : "user",
    needsReview: false,
    source: hasSameTimes ? stored.source : "manual",
  };
}

/** Keeps a repeated enter from reopening, today, a visit that the user ended or deleted. */
function holdPresence(context) {
  const { presence } = context.repositories;
  presence.replaceAll(renewPresence(presence.listAll(), context.getNow()));
}

/** Adds a visit, or edits the one with `input.id`. Only the open visit may omit `input.end`. */
export function saveVisit(context, input) {
  const id = commitChange(context, () => {
    const visit = buildEditedVisit(context, input);
    validateVisitTimes(visit, context.getNow());
    validateNoOverlap(context, visit);
    holdPresence(context);
    return writeVisit(context, visit);
  });
  return describeVisit(context, context.repositories.visits.find(id));
}

export function deleteVisit(context, visitId) {
  commitChange(context, () => {
    holdPresence(context);
    writeVisit(context, { ...context.repositories.visits.find(visitId), deleted: true });
  });
}

/** Undoes deleteVisit. A visit that was open stays open only if the phone is still there. */
export function restoreVisit(context, visitId) {
  const { visits, presence } = context.repositories;
  commitChange(context, () => {
    let restoredVisits = [{ ...visits.find(visitId), deleted: false }];
    const isPresent = presence
      .listAll()
      .some(({ officeId }) => officeId === restoredVisits[0].officeId);
    if (!isPresent || visits.findOpen()) {
      // The exit went unrecorded while the visit was deleted, so its end needs review.
      const state = { visits: restoredVisits, presence: [] };
      restoredVisits = closeOpenVisit(state, context.getNow(), "initial_state").visits;
    }
    for (const visit of restoredVisits) {
      validateNoOverlap(context, visit);
      writeVisit(context, visit);
    }
  });
}

export function endOpenVisit(context) {
  const now = context.getNow();
  commitChange(context, () =>
    updateDetectionState(context, now, (state) =>
      closeOpenVisit(mergeShortStay(state, now), now, "user"),
    ),
  );
}
