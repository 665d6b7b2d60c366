import { GeofencingEventType, GeofencingRegionState, startGeofencingAsync } from "expo-location";
import * as TaskManager from "expo-task-manager";

// The system persists this name. After a rename, events are lost until the app is next opened.
const TASK_NAME = "office-geofencing";

// startGeofencingAsync emits each region's current state as an ordinary enter or exit event.
const INITIAL_STATE_WINDOW_MS = 10_000;

export default function createGeofencing() {
  let registeredAtMs = -Infinity;

  return {
    async registerRegions(regions) {
      registeredAtMs = Date.now();
      await startGeofencingAsync(
        TASK_NAME,
        regions.map(({ regionId, lat, lng, radiusM }) => ({
          identifier: regionId,
          latitude: lat,
          longitude: lng,
          radius: radiusM,
        })),
      );
    },

    async unregisterRegions() {
      // On Android, stopGeofencingAsync rejects once background permission has been revoked.
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
        await TaskManager.unregisterTaskAsync(TASK_NAME);
      }
    },

    setEventHandler(handler) {
      TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
        // The payload has no timestamp.
        const nowMs = Date.now();
        // iOS reports a transition to the unknown state as an exit.
        if (error || data.region.state === GeofencingRegionState.Unknown) return;
        await handler({
          regionId: data.region.identifier,
          type: data.eventType === GeofencingEventType.Enter ? "enter" : "exit",
          timestamp: new Date(nowMs).toISOString(),
          isInitialState: nowMs - registeredAtMs <= INITIAL_STATE_WINDOW_MS,
        });
      });
    },
  };
}
