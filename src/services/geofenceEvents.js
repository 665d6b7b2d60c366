import { applyGeofenceEvent } from "../domain/geofence/applyGeofenceEvent";
import { parseGeofenceEvent } from "../domain/geofence/events";
import { areOfficesOverlapping } from "../domain/offices";
import { commitChange } from "./transactions";
import { updateDetectionState } from "./visitStorage";

function needsPosition({ type, office }, offices) {
  return (
    type === "enter" &&
    offices.some((other) => other.id !== office.id && areOfficesOverlapping(office, other))
  );
}

function storeEvent(context, event, offices, position) {
  const { presence, settings } = context.repositories;
  const wasPresent = presence.listAll().some(({ officeId }) => officeId === event.office.id);
  const hasChanged = updateDetectionState(context, event.moment, (state) =>
    applyGeofenceEvent(state, event, offices, position),
  );
  if (hasChanged && event.type === "enter" && !wasPresent) {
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
  const position = needsPosition(event, offices)
    ? await context.device.location.getRecentPosition().catch(() => null)
    : null;
  try {
    commitChange(context, () => storeEvent(context, event, offices, position), event.moment);
  } catch (error) {
    await Promise.allSettled([reportLostEvent(context, event)]);
    throw error;
  }
}

/** Resolves after device sync, since the system may end the process as soon as the task returns. */
export async function handleGeofenceEvent(context, rawEvent) {
  await context.eventQueue.enqueue(() => processEvent(context, rawEvent));
  await context.syncQueue.waitUntilIdle();
}
