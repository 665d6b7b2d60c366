import { parseBackup, serializeBackup } from "../domain/backupFile";
import { countMatches } from "../domain/collections";
import { getLocalDate } from "../domain/moments";
import { findOpenVisit } from "../domain/visits";
import { refreshDeviceStatus, requestPermissions } from "./deviceStatus";
import { pickTextFile } from "./pickTextFile";
import { extendPublicHolidays } from "./publicHolidayStorage";
import { runIsolated } from "./taskQueue";
import { commitChange } from "./transactions";

const MAX_BACKUP_SIZE_MB = 20;

function loadAllRecords({ repositories }) {
  return {
    settings: repositories.settings.get(),
    policies: repositories.policies.listAll(),
    offices: repositories.offices.listAll(),
    visits: repositories.visits.listAll(),
    dayOverrides: repositories.overrides.listAll(),
    holidays: repositories.holidays.listAll(),
  };
}

function countRecords({ offices, visits, dayOverrides, holidays }) {
  return {
    officeCount: countMatches(offices, (office) => office.active),
    visitCount: visits.length,
    markedDayCount: dayOverrides.length,
    holidayCount: holidays.length,
  };
}

export async function exportBackup(context) {
  await context.device.files.shareTextFile({
    name: `tallyday-backup-${context.getToday()}.json`,
    text: serializeBackup({ now: context.getNow(), ...loadAllRecords(context) }),
    mimeType: "application/json",
  });
}

/**
 * Returns the validated `records` for restoreBackup, with counts of what they hold and of what
 * they would replace (null before onboarding). Returns null if the picker was cancelled.
 */
export async function pickBackup(context) {
  const file = await pickTextFile(context, {
    description: "backup",
    maxSizeMb: MAX_BACKUP_SIZE_MB,
  });
  if (!file) return null;
  const records = parseBackup(file.text);
  const currentRecords = loadAllRecords(context);
  return {
    records,
    exportedDate: getLocalDate(records.exportedMoment),
    backupCounts: countRecords(records),
    currentCounts: currentRecords.settings.onboarded ? countRecords(currentRecords) : null,
  };
}

function replaceAllRecords(context, records) {
  const { repositories } = context;
  repositories.recreateTables();
  repositories.settings.update({ ...records.settings, onboarded: true });
  for (const policy of records.policies) repositories.policies.save(policy);
  for (const office of records.offices) repositories.offices.insert(office);
  for (const override of records.dayOverrides) repositories.overrides.save(override);
  for (const holiday of records.holidays) repositories.holidays.add(holiday);
  for (const visit of records.visits) {
    repositories.visits.insert(visit, { createdMs: visit.createdMs, calendarPending: false });
  }
  const openVisit = findOpenVisit(records.visits);
  if (openVisit) {
    const { officeId, startMoment } = openVisit;
    repositories.presence.replaceAll([
      { officeId, enteredMs: startMoment.epochMs, date: getLocalDate(startMoment) },
    ]);
  }
  extendPublicHolidays(context);
}

/** Replaces all data in one transaction, then asks for missing permissions and registers regions. */
export async function restoreBackup(context, records) {
  await context.syncQueue.enqueue(async () => {
    commitChange(context, () => replaceAllRecords(context, records));
    await runIsolated("Notification removal", () => context.device.notifications.cancelAll());
  });
  await refreshDeviceStatus(context, { haveOfficesChanged: true });
  await requestPermissions(context);
}
