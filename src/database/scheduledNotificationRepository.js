import { upsertRow } from "./statements";

/** Notifications handed to the phone. `body` is null until the phone has accepted the request. */
export function createScheduledNotificationRepository(database) {
  return {
    listAll: () => database.getAllSync("SELECT * FROM ScheduledNotification"),
    save: (notification) => upsertRow(database, "ScheduledNotification", "id", notification),
    remove: (id) => database.runSync("DELETE FROM ScheduledNotification WHERE id = ?", [id]),
  };
}
