import { refreshDeviceStatus } from "./deviceStatus";
import { completeSnapshots } from "./snapshots";
import { scheduleSync } from "./sync";
import { checkForDeletedEvents } from "./sync/calendar";
import { runIsolated } from "./taskQueue";
import { prepareRead } from "./transactions";

/** Resolves once the queued region registration, events and device sync have run. */
export async function waitForSync({ regionQueue, eventQueue, syncQueue }) {
  for (const queue of [regionQueue, eventQueue, syncQueue]) await queue.waitUntilIdle();
}

/** Catches up with whatever changed while the UI was not active. */
export function handleForeground(context) {
  prepareRead(context, completeSnapshots);
  refreshDeviceStatus(context);
  context.syncQueue.enqueue(() =>
    runIsolated("Calendar check", () => checkForDeletedEvents(context)),
  );
  scheduleSync(context);
  return waitForSync(context);
}
