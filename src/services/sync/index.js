// Device sync derives notifications, widgets and calendar events from the database, so a repeated
// run changes nothing and the next run repairs a failed one.

import { runIsolated } from "../taskQueue";
import { notifyArrival } from "./arrivalNotification";
import { syncCalendar } from "./calendar";
import { syncScheduledNotifications } from "./scheduledNotifications";
import { syncWidgets } from "./widgets";

// The calendar goes last because it can take the longest.
const SYNC_STEPS = {
  "Scheduled notification sync": syncScheduledNotifications,
  "Arrival notification": notifyArrival,
  "Widget sync": syncWidgets,
  "Calendar sync": syncCalendar,
};

/** Queues a sync. The returned promise never rejects. */
export function scheduleSync(context) {
  return context.syncQueue.enqueue(async () => {
    for (const [description, runStep] of Object.entries(SYNC_STEPS)) {
      await runIsolated(description, () => runStep(context));
    }
  });
}
