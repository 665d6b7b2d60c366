// Converts between stored records and the text of a backup file.

import { validate } from "superstruct";

import { ValidationError } from "./ValidationError";
import { BACKUP_FORMAT, BACKUP_VERSION, BackupSchema } from "./backupSchema";
import { countMatches } from "./collections";
import { DAY_MS, HOUR_MS } from "./dates";
import { formatTimestamp, parseTimestamp } from "./moments";
import { MAX_OFFICE_COUNT, validateOffice } from "./offices";
import { validatePolicy } from "./policy";
import { createVisit } from "./visits";

// From midnight to the end of the next date, on which the clocks may go back.
const MAX_VISIT_MS = 2 * DAY_MS + HOUR_MS;

const omitId = ({ id, ...fields }) => fields;
const toTimestamp = (moment) => moment && formatTimestamp(moment);
const parseStoredTimestamp = (timestamp) => parseTimestamp(timestamp, () => 0);

/** Only an open visit uses its repeated enter, and an edit can move the start past it. */
function findRepeatedEnter({ startMoment, endMoment, repeatedEnterMoment }) {
  const isInUse = endMoment === null && repeatedEnterMoment?.epochMs > startMoment.epochMs;
  return isInUse ? repeatedEnterMoment : null;
}

export function serializeBackup({
  now,
  settings,
  policies,
  offices,
  visits,
  dayOverrides,
  holidays,
}) {
  const { trackingStartDate, notifyArrive, notifyLeave, notifyReminder, publicHolidays } = settings;
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: formatTimestamp(now),
    settings: { trackingStartDate, notifyArrive, notifyLeave, notifyReminder, publicHolidays },
    policies: policies.map(omitId),
    offices,
    visits: visits.map((visit) => ({
      id: visit.id,
      officeId: visit.officeId,
      start: toTimestamp(visit.startMoment),
      end: toTimestamp(visit.endMoment),
      repeatedEnter: toTimestamp(findRepeatedEnter(visit)),
      source: visit.source,
      needsReview: visit.needsReview,
      createdAt: new Date(visit.createdMs).toISOString(),
    })),
    dayOverrides,
    holidays: holidays.map(omitId),
  });
}

function createDamageError(detail) {
  return new ValidationError("file", `This backup is damaged: ${detail}`);
}

function parseJson(text) {
  try {
    // trim also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    if (!text.includes(`"${BACKUP_FORMAT}"`)) return null;
    throw new ValidationError(
      "file",
      "This backup is incomplete or damaged. Try copying it again.",
    );
  }
}

function parseDocument(text) {
  const json = parseJson(text);
  if (json?.format !== BACKUP_FORMAT) {
    throw new ValidationError(
      "file",
      "This file isn’t a Tallyday backup. Choose the .json file that Back up made.",
    );
  }
  if (json.version > BACKUP_VERSION) {
    throw new ValidationError(
      "file",
      "This backup is from a newer version of Tallyday. Update the app, then try again.",
    );
  }
  // `mask` drops unknown fields, which would otherwise be inserted as columns.
  const [error, document] = validate(json, BackupSchema, { coerce: true, mask: true });
  if (error) throw createDamageError(`${error.path.join(".")} is missing or invalid.`);
  return document;
}

/** Applies the rules of the app's own forms to each item. */
function validateItems(items, listName, validateItem) {
  return items.map((item, index) => {
    try {
      return { ...item, ...validateItem(item) };
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      throw createDamageError(`${listName}.${index}.${error.field} is invalid.`);
    }
  });
}

function validateUnique(items, listName, key) {
  if (new Set(items.map((item) => item[key])).size < items.length) {
    throw createDamageError(`two ${listName} have the same ${key}.`);
  }
}

function parseVisit(
  { id, officeId, start, end, repeatedEnter, source, needsReview, createdAt },
  officeIds,
) {
  const [startMoment, endMoment, repeatedEnterMoment] = [start, end, repeatedEnter].map(
    parseStoredTimestamp,
  );
  if (!officeIds.has(officeId)) throw createDamageError(`visit ${id} belongs to no office.`);
  for (const moment of [endMoment, repeatedEnterMoment].filter(Boolean)) {
    const durationMs = moment.epochMs - startMoment.epochMs;
    if (durationMs < 0) throw createDamageError(`visit ${id} ends before it starts.`);
    if (durationMs > MAX_VISIT_MS) throw createDamageError(`visit ${id} lasts more than two days.`);
  }
  return createVisit({
    id,
    officeId,
    startMoment,
    endMoment,
    repeatedEnterMoment,
    source,
    needsReview,
    arrivalNotified: true,
    createdMs: Date.parse(createdAt),
  });
}

/** Validates the whole file and returns its records. Throws a ValidationError for "file". */
export function parseBackup(text) {
  const document = parseDocument(text);
  validateUnique(document.policies, "policies", "effectiveFrom");
  validateUnique(document.offices, "offices", "id");
  validateUnique(document.visits, "visits", "id");
  validateUnique(document.dayOverrides, "day overrides", "date");
  if (countMatches(document.offices, (office) => office.active) > MAX_OFFICE_COUNT) {
    throw createDamageError(`it has more than ${MAX_OFFICE_COUNT} offices.`);
  }
  if (countMatches(document.visits, (visit) => visit.end === null) > 1) {
    throw createDamageError("more than one visit has no end.");
  }
  const officeIds = new Set(document.offices.map(({ id }) => id));
  return {
    exportedMoment: parseStoredTimestamp(document.exportedAt),
    settings: document.settings,
    policies: validateItems(document.policies, "policies", validatePolicy),
    offices: validateItems(document.offices, "offices", validateOffice),
    visits: document.visits.map((visit) => parseVisit(visit, officeIds)),
    dayOverrides: document.dayOverrides,
    holidays: document.holidays,
  };
}
