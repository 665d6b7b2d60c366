import { applyGeofenceEvent } from "../domain/geofence/applyGeofenceEvent";
import { parseGeofenceEvent } from "../domain/geofence/events";
import { areOfficesOverlapping } from "../domain/offices";
import { POSITION_TIMEOUT_MS, rejectAfterTimeout } from "./deviceTimeouts";
import { runIsolated } from "./taskQueue";
import { commitChangeAt } from "./transactions";
import { updateDetectionState } from "./visitStorage";

/** Returns a recent position if `event` is an enter where offices overlap, otherwise null. */
async function findPosition({ device }, { type, office }, offices) {
  const hasOverlap = offices.some(
    (other) => other.id !== office.id && areOfficesOverlapping(office, other),
  );
  if (type !== "enter" || !hasOverlap) return null;
  const positionRequest = device.location.getRecentPosition();
  return rejectAfterTimeout(positionRequest, POSITION_TIMEOUT_MS).catch(() => null);
}

function storeEvent(context, event, position) {
  const { offices, settings } = context.repositories;
  const activeOffices = offices.listActive();
  // The office may have been deleted while the position was read.
  if (!activeOffices.some(({ id }) => id === event.office.id)) return;
  const hasChanged = updateDetectionState(context, event.moment, (state) =>
    applyGeofenceEvent(state, event, activeOffices, position),
  );
  if (hasChanged && event.type === "enter") {
    settings.update({ lastDetectedMs: event.moment.epochMs });
  }
}

/** Lets the user log the day by hand when a background event could not be stored. */
function reportLostEvent({ device }, { office }) {
  return device.notifications.present({
    id: "storage-failure",
    title: `Couldn’t save your visit to ${office.name}`,
    body: "Your phone may be out of storage. Free some space, then check today in Tallyday.",
  });
}

async function processEvent(context, rawEvent) {
  const offices = context.repositories.offices.listActive();
  const event = parseGeofenceEvent(rawEvent, offices, context.getUtcOffsetMinutes);
  if (!event) return;
  const position = await findPosition(context, event, offices);
  try {
    commitChangeAt(context, event.moment, () => storeEvent(context, event, position));
  } catch (error) {
    await runIsolated("Storage failure notification", () => reportLostEvent(context, event));
    throw error;
  }
}

/** Resolves after device sync, since the system may end the process as soon as the task returns. */
export async function handleGeofenceEvent(context, rawEvent) {
  await context.eventQueue.enqueue(() => processEvent(context, rawEvent));
  await context.syncQueue.waitUntilIdle();
}
