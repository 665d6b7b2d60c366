import { updateRow } from "./statements";

/** The calendar columns of Visit. A visit is linked while it has a `calendarEventId`. */
export function createCalendarLinkRepository(database) {
  return {
    listPendingVisitIds: () =>
      database.getAllSync("SELECT id FROM Visit WHERE calendarPending = 1").map((row) => row.id),

    listLinks: () =>
      database.getAllSync(
        "SELECT id AS visitId, calendarEventId FROM Visit WHERE calendarEventId IS NOT NULL",
      ),

    update: (visitId, changes) => updateRow(database, "Visit", visitId, changes),

    markOfficePending(officeId) {
      database.runSync(
        "UPDATE Visit SET calendarPending = 1 WHERE officeId = ? AND calendarEventId IS NOT NULL",
        [officeId],
      );
    },

    /** Keeps pending only linked visits that changed or are in a calendar other than `calendarId`. */
    resetPending(calendarId) {
      database.runSync(
        `UPDATE Visit SET calendarPending =
           calendarEventId IS NOT NULL AND (calendarPending = 1 OR calendarId <> ?)`,
        [calendarId],
      );
    },
  };
}
