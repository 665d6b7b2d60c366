import { GeofencingEventType, GeofencingRegionState, startGeofencingAsync } from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState } from "react-native";

// The system persists this name. After a rename, events are lost until the app is next opened.
const TASK_NAME = "office-geofencing";

// startGeofencingAsync and a process start emit each region's current state as an ordinary event.
const INITIAL_STATE_WINDOW_MS = 10_000;

export default function createGeofencing() {
  const startedAtMs = Date.now();
  let registeredAtMs = -Infinity;

  function isInitialState(nowMs) {
    // A background launch can be for a real transition; a launch by the user is not.
    const isUserLaunch = ["active", "inactive"].includes(AppState.currentState);
    const emittedAtMs = Math.max(registeredAtMs, isUserLaunch ? startedAtMs : -Infinity);
    return nowMs - emittedAtMs <= INITIAL_STATE_WINDOW_MS;
  }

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
          isInitialState: isInitialState(nowMs),
        });
      });
    },
  };
}
