import { updateRow } from "./statements";

const SETTINGS_ID = 1;

export function createSettingsRepository(database) {
  return {
    get() {
      const { id, ...row } = database.getFirstSync("SELECT * FROM Settings");
      return {
        ...row,
        onboarded: row.onboarded === 1,
        notifyArrive: row.notifyArrive === 1,
        notifyLeave: row.notifyLeave === 1,
        notifyReminder: row.notifyReminder === 1,
        calendarSyncOn: row.calendarSyncOn === 1,
        publicHolidays: JSON.parse(row.publicHolidays),
      };
    },

    /** Null before onboarding. */
    getTrackingStartDate: () =>
      database.getFirstSync("SELECT trackingStartDate FROM Settings").trackingStartDate,

    update(changes) {
      const row = { ...changes };
      if ("publicHolidays" in row) row.publicHolidays = JSON.stringify(row.publicHolidays);
      updateRow(database, "Settings", SETTINGS_ID, row);
    },
  };
}
