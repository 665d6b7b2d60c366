// Permissions and region registration, which the user can change outside the app at any time.

import { findManualModeCause } from "../domain/detectionStatus";
import { getRegionId } from "../domain/geofence/events";
import { runIsolated } from "./taskQueue";

/** Returns the cause of manual mode, or null once the regions are registered. */
async function updateRegions({ device, repositories }, access, haveOfficesChanged) {
  const offices = repositories.offices.listActive();
  const cause = findManualModeCause(access, offices.length);
  // Regions that are still right stay in manual mode, since iOS resumes them by itself.
  if (cause === "no_office" || (cause && haveOfficesChanged)) {
    await runIsolated("Region removal", () => device.geofencing.unregisterRegions());
  }
  if (cause) return cause;

  const regions = offices.map(({ id, lat, lng, radiusM }) => ({
    regionId: getRegionId(id),
    lat,
    lng,
    radiusM,
  }));
  const isRegistered = await runIsolated("Region registration", () =>
    device.geofencing.registerRegions(regions),
  );
  return isRegistered ? null : "registration_failed";
}

/** Registering emits events, so this runs only for the UI and never on a background launch. */
export function refreshDeviceStatus(context, { haveOfficesChanged = false } = {}) {
  const { location, notifications } = context.device;
  return context.regionQueue.enqueue(() =>
    runIsolated("Device status refresh", async () => {
      const access = await location.getAccess();
      const manualModeCause = await updateRegions(context, access, haveOfficesChanged);
      const notificationPermission = await notifications
        .getPermission()
        .catch(() => "undetermined");
      context.deviceStatus = { access, manualModeCause, notificationPermission };
      context.notifyListeners();
    }),
  );
}

export function getDeviceStatus(context) {
  return context.deviceStatus;
}

const PERMISSION_REQUESTS = {
  async foreground({ location }) {
    const { foreground } = await location.getAccess();
    if (foreground === "undetermined") await location.requestForegroundPermission();
  },
  async background({ location }) {
    const { foreground, background } = await location.getAccess();
    if (foreground === "granted" && background === "undetermined") {
      await location.requestBackgroundPermission();
    }
  },
  async notifications({ notifications }) {
    const permission = await notifications.getPermission();
    if (permission === "undetermined") await notifications.requestPermission();
  },
};

/** Asks, in order, for those of "foreground", "background" and "notifications" still undecided. */
export async function requestPermissions(context, names = Object.keys(PERMISSION_REQUESTS)) {
  for (const name of names) {
    await runIsolated(`Permission request "${name}"`, () =>
      PERMISSION_REQUESTS[name](context.device),
    );
  }
  await refreshDeviceStatus(context);
}

/** Returns the phone's `{ lat, lng }`, asking for foreground location if needed, or null. */
export async function locateDevice(context) {
  const { location } = context.device;
  if (context.deviceStatus?.access.foreground !== "granted") {
    await requestPermissions(context, ["foreground"]);
  }
  if (context.deviceStatus?.access.foreground !== "granted") return null;
  return location.getCurrentPosition().catch(() => null);
}
