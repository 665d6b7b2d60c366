import { createCalendarLinkRepository } from "./calendarLinkRepository";
import { createDayOverrideRepository } from "./dayOverrideRepository";
import { createHolidayRepository } from "./holidayRepository";
import { createOfficeRepository } from "./officeRepository";
import { createPolicyRepository } from "./policyRepository";
import { createPresenceRepository } from "./presenceRepository";
import { createScheduledNotificationRepository } from "./scheduledNotificationRepository";
import { prepareDatabase, recreateTables } from "./schema";
import { createSettingsRepository } from "./settingsRepository";
import { createSnapshotRepository } from "./snapshotRepository";
import { createVisitRepository } from "./visitRepository";

/** Migrates `database`, which has expo-sqlite's synchronous methods, and returns its repositories. */
export function openRepositories(database) {
  prepareDatabase(database);
  return {
    calendarLinks: createCalendarLinkRepository(database),
    holidays: createHolidayRepository(database),
    offices: createOfficeRepository(database),
    overrides: createDayOverrideRepository(database),
    policies: createPolicyRepository(database),
    presence: createPresenceRepository(database),
    scheduledNotifications: createScheduledNotificationRepository(database),
    settings: createSettingsRepository(database),
    snapshots: createSnapshotRepository(database),
    visits: createVisitRepository(database),

    /** Returns the result of `task`. Transactions do not nest. */
    runTransaction(task) {
      let result;
      database.withTransactionSync(() => {
        result = task();
      });
      return result;
    },

    recreateTables: () => recreateTables(database),

    /** Empties the write-ahead log, which otherwise keeps copies of deleted rows. */
    truncateLog: () => database.execSync("PRAGMA wal_checkpoint(TRUNCATE)"),
  };
}
