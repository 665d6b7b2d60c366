import { calculateDistanceM } from "../../src/domain/offices";
import { assertPermission } from "./permissions";

/** Like a phone, it reports every region's state each time regions are registered. */
export function createFakeGeofencing(state) {
  let eventHandler = null;

  const isInside = (region, position) =>
    position !== null && calculateDistanceM(region, position) <= region.radiusM;

  const isMonitoring = () =>
    state.permissions.background === "granted" &&
    state.isLocationPrecise &&
    state.areLocationServicesEnabled;

  async function emitStates(regions, isInitialState) {
    if (!isMonitoring()) return;
    const timestamp = new Date(state.nowMs).toISOString();
    const deliveries = regions.map((region) => {
      const type = isInside(region, state.position) ? "enter" : "exit";
      return eventHandler?.({ regionId: region.regionId, type, timestamp, isInitialState });
    });
    // The phone does not retry a handler that throws.
    await Promise.allSettled(deliveries);
  }

  return {
    async registerRegions(regions) {
      if (regions.length === 0) throw new Error("regions must not be empty");
      assertPermission(state, "background");
      state.regions = regions;
      emitStates(regions, true);
    },
    async unregisterRegions() {
      state.regions = [];
    },
    setEventHandler(handler) {
      eventHandler = handler;
    },

    /** Moves the phone and emits an event for each boundary that it crossed. */
    moveTo(position) {
      const crossedRegions = state.regions.filter(
        (region) => isInside(region, state.position) !== isInside(region, position),
      );
      state.position = position;
      return emitStates(crossedRegions, false);
    },

    /** A process start repeats each region's state as ordinary events. */
    emitProcessStart: () => emitStates(state.regions, false),

    /** Android drops the regions when location is switched off. */
    setServicesEnabled(isEnabled) {
      state.areLocationServicesEnabled = isEnabled;
      if (!isEnabled) state.regions = [];
    },
  };
}
