// Device sync derives notifications, widgets and calendar events from the database, so a repeated
// run changes nothing and the next run repairs a failed one.

import { addMonths } from "../../domain/dates";
import { loadMonthRecords } from "../records";
import { runIsolated } from "../taskQueue";
import { notifyArrival } from "./arrivalNotification";
import { syncCalendar } from "./calendar";
import { syncScheduledNotifications } from "./scheduledNotifications";
import { syncWidgets } from "./widgets";

const FUTURE_MONTH_COUNT = 2;

// The calendar goes last because it can take the longest.
const SYNC_STEPS = {
  "Scheduled notification sync": syncScheduledNotifications,
  "Arrival notification": notifyArrival,
  "Widget sync": syncWidgets,
  "Calendar sync": syncCalendar,
};

function loadUpcomingRecords(context) {
  const month = context.getCurrentMonth();
  return loadMonthRecords(context, month, addMonths(month, FUTURE_MONTH_COUNT));
}

/** Queues a sync. The returned promise never rejects. */
export function scheduleSync(context) {
  return context.syncQueue.enqueue(async () => {
    // The steps share these reads. A change made meanwhile queues a sync of its own.
    let settings;
    let records;
    const reads = {
      getSettings: () => (settings ??= context.repositories.settings.get()),
      getRecords: () => (records ??= loadUpcomingRecords(context)),
    };
    for (const [description, runStep] of Object.entries(SYNC_STEPS)) {
      await runIsolated(description, () => runStep(context, reads));
    }
  });
}
