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

    markOtherCalendarsPending(calendarId) {
      database.runSync(
        "UPDATE Visit SET calendarPending = 1 WHERE calendarEventId IS NOT NULL AND calendarId <> ?",
        [calendarId],
      );
    },

    clearUnlinkedPending() {
      database.runSync(
        "UPDATE Visit SET calendarPending = 0 WHERE calendarPending = 1 AND calendarEventId IS NULL",
      );
    },
  };
}
