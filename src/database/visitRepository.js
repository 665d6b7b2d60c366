import { insertRow, updateRow } from "./statements";

const readMomentColumns = (epochMs, utcOffsetMinutes) =>
  epochMs === null ? null : { epochMs, utcOffsetMinutes };

function toVisit(row) {
  return {
    id: row.id,
    officeId: row.officeId,
    startMoment: readMomentColumns(row.startMs, row.startOffsetMinutes),
    endMoment: readMomentColumns(row.endMs, row.endOffsetMinutes),
    endReason: row.endReason,
    repeatedEnterMoment: readMomentColumns(row.repeatedEnterMs, row.repeatedEnterOffsetMinutes),
    source: row.source,
    needsReview: row.needsReview === 1,
    deleted: row.deleted === 1,
    createdMs: row.createdMs,
    arrivalNotified: row.arrivalNotified === 1,
    calendarId: row.calendarId,
    calendarEventId: row.calendarEventId,
    calendarMissingCount: row.calendarMissingCount,
  };
}

function toRow(visit) {
  return {
    officeId: visit.officeId,
    startMs: visit.startMoment.epochMs,
    startOffsetMinutes: visit.startMoment.utcOffsetMinutes,
    endMs: visit.endMoment?.epochMs ?? null,
    endOffsetMinutes: visit.endMoment?.utcOffsetMinutes ?? null,
    endReason: visit.endReason,
    repeatedEnterMs: visit.repeatedEnterMoment?.epochMs ?? null,
    repeatedEnterOffsetMinutes: visit.repeatedEnterMoment?.utcOffsetMinutes ?? null,
    source: visit.source,
    needsReview: visit.needsReview,
    deleted: visit.deleted,
    arrivalNotified: visit.arrivalNotified,
  };
}

/** Only `find` returns a deleted visit. */
export function createVisitRepository(database) {
  const selectVisits = (clause, parameters = []) =>
    database.getAllSync(`SELECT * FROM Visit WHERE ${clause}`, parameters).map(toVisit);
  const selectVisit = (clause, parameters) =>
    selectVisits(`${clause} LIMIT 1`, parameters)[0] ?? null;

  return {
    find: (id) => selectVisit("id = ?", [id]),
    findOpen: () => selectVisit("endMs IS NULL AND deleted = 0"),
    findFirst: () => selectVisit("deleted = 0 ORDER BY startMs"),
    findLast: () => selectVisit("deleted = 0 ORDER BY startMs DESC"),
    findLastFlagged: () => selectVisit("needsReview = 1 AND deleted = 0 ORDER BY startMs DESC"),

    listAll: () => selectVisits("deleted = 0 ORDER BY startMs, id"),

    listStartingBetween: (startMs, endMs) =>
      selectVisits("deleted = 0 AND startMs BETWEEN ? AND ? ORDER BY startMs, id", [
        startMs,
        endMs,
      ]),

    /** Like listStartingBetween, with only the fields that the day rules read, for speed. */
    listTimesStartingBetween: (startMs, endMs) =>
      database
        .getAllSync(
          `SELECT id, startMs, startOffsetMinutes, endMs, endOffsetMinutes, needsReview FROM Visit
           WHERE deleted = 0 AND startMs BETWEEN ? AND ?`,
          [startMs, endMs],
        )
        .map((row) =>
          row.endMs === null
            ? selectVisit("id = ?", [row.id])
            : {
                startMoment: readMomentColumns(row.startMs, row.startOffsetMinutes),
                endMoment: readMomentColumns(row.endMs, row.endOffsetMinutes),
                needsReview: row.needsReview === 1,
              },
        ),

    /** A null `visit.id` gets the next id. Returns the id. */
    insert: (visit, { createdMs, calendarPending }) =>
      insertRow(database, "Visit", { id: visit.id, ...toRow(visit), createdMs, calendarPending })
        .lastInsertRowId,

    update: (visit) =>
      updateRow(database, "Visit", visit.id, { ...toRow(visit), calendarPending: 1 }),

    markArrivalNotified: (id) => updateRow(database, "Visit", id, { arrivalNotified: 1 }),
  };
}
