import { exportBackup, pickBackup, restoreBackup } from "./backups";
import {
  disableCalendarSync,
  dismissCalendarNotice,
  enableCalendarSync,
  listCalendars,
} from "./calendarSettings";
import { createContext } from "./context";
import { exportCsv } from "./csvExport";
import { deleteAllData } from "./dataDeletion";
import { markDays, saveDayOverride } from "./dayOverrides";
import { getDeviceStatus, locateDevice, requestPermissions } from "./deviceStatus";
import { getEvaluationSummary } from "./evaluation";
import { handleGeofenceEvent } from "./geofenceEvents";
import { getHistory, listMonthSnapshots } from "./history";
import {
  listHolidayCountries,
  pickHolidayCalendar,
  previewPublicHolidays,
  removePublicHolidays,
  savePublicHolidays,
} from "./holidaySources";
import { addHolidays, importHolidays, listHolidays, removeHolidays } from "./holidays";
import { handleForeground, waitForSync } from "./lifecycle";
import { deleteOffice, listOffices, saveOffice } from "./offices";
import { completeOnboarding } from "./onboarding";
import { getDayDetail, getMonthOverview, getSettingsOverview, getTodayOverview } from "./overviews";
import { clearPlan, planSuggestedDays } from "./plans";
import { previewPolicy, savePolicy } from "./policies";
import { loadMonthSummary } from "./records";
import { getSettings, saveNotificationSettings } from "./settings";
import { completeSnapshots } from "./snapshots";
import { addTimeOff, listTimeOff, removeTimeOff } from "./timeOff";
import { prepareRead } from "./transactions";
import { deleteVisit, endOpenVisit, restoreVisit, saveVisit } from "./visitEdits";
import { listVisits } from "./visitQueries";

// Reads whose result depends on the time limits, which are applied first.
const TIMED_READS = {
  exportBackup,
  exportCsv,
  getDayDetail,
  getEvaluationSummary,
  getMonthOverview,
  getMonthSummary: loadMonthSummary,
  getSettingsOverview,
  getTodayOverview,
  listHolidays,
  listVisits,
};

// Reads that also need a snapshot of every ended month.
const SNAPSHOT_READS = { getHistory, listMonthSnapshots };

const OTHER_USE_CASES = {
  addHolidays,
  addTimeOff,
  clearPlan,
  completeOnboarding,
  deleteAllData,
  deleteOffice,
  deleteVisit,
  disableCalendarSync,
  dismissCalendarNotice,
  enableCalendarSync,
  endOpenVisit,

  getDeviceStatus,
  getSettings,
  handleForeground,
  handleGeofenceEvent,
  importHolidays,
  listCalendars,
  listHolidayCountries,
  listOffices,
  listTimeOff,
  locateDevice,
  markDays,
  pickBackup,
  pickHolidayCalendar,
  planSuggestedDays,
  previewPolicy,
  previewPublicHolidays,
  removeHolidays,
  removePublicHolidays,
  removeTimeOff,
  requestPermissions,
  restoreBackup,
  restoreVisit,
  saveDayOverride,
  saveNotificationSettings,
  saveOffice,
  savePolicy,
  savePublicHolidays,
  saveVisit,
  waitForSync,
};

function bindContext(context, useCases, prepare) {
  const entries = Object.entries(useCases).map(([name, useCase]) => [
    name,
    (...args) => {
      prepare?.();
      return useCase(context, ...args);
    },
  ]);
  return Object.fromEntries(entries);
}

/**
 * Returns the app's use cases, which run with no UI mounted. A change is committed when its call
 * returns, and device sync follows (see waitForSync). Invalid input throws a ValidationError and
 * writes nothing. Throws if the database cannot be opened or is newer than the app.
 */
export function createServices({ database, device }) {
  const context = createContext({ database, device });
  return {
    ...bindContext(context, TIMED_READS, () => prepareRead(context)),
    ...bindContext(context, SNAPSHOT_READS, () => prepareRead(context, completeSnapshots)),
    ...bindContext(context, OTHER_USE_CASES),
    subscribe: context.subscribe,
  };
}
