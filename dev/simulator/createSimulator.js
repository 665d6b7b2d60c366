import { createServices } from "../../src/services";
import { HOME_POSITION, createFakeDevice, fillPermissions } from "../createFakeDevice";
import { openMemoryDatabase } from "../openMemoryDatabase";
import { loadSampleData } from "../sampleData";
import { browserDialogs, browserFiles } from "./browserAdapters";
import { clearSnapshot, loadSnapshot, saveSnapshot } from "./storage";

const FAR_POSITION = { lat: HOME_POSITION.lat - 0.5, lng: HOME_POSITION.lng };

function createBrowserDevice(deviceState) {
  const startOfWork = new Date(new Date().setHours(9, 0, 0, 0));
  const device = createFakeDevice({
    now: startOfWork.toISOString(),
    ...deviceState,
    isReduceMotionEnabled: window.matchMedia("(prefers-reduced-motion: reduce)").matches,
  });
  Object.assign(device.dialogs, browserDialogs);
  Object.assign(device.files, browserFiles);
  return device;
}

/** Returns the simulated phone: its device, its database and what the panel can do to them. */
export async function createSimulator() {
  const { deviceState, databaseBytes } = loadSnapshot();
  const device = createBrowserDevice(deviceState);
  const database = await openMemoryDatabase(databaseBytes);
  const save = () => saveSnapshot({ device, database });
  window.addEventListener("pagehide", save);

  const simulator = {
    device,
    database,
    services: null,

    loadServices() {
      simulator.services ??= createServices({ database, device });
      return simulator.services;
    },

    arriveAt: (office) => device.geofencing.moveTo({ lat: office.lat, lng: office.lng }),
    leaveOffices: () => device.geofencing.moveTo(FAR_POSITION),

    /** Applies a change made outside the app, then brings the app to the foreground. */
    changeOutsideApp(change) {
      change(device);
      device.system.emitForeground();
    },

    async loadSampleData() {
      const { services } = simulator;
      await services.deleteAllData({ keepCalendarEvents: true });
      Object.assign(device.state, {
        permissions: fillPermissions("granted"),
        position: FAR_POSITION,
        events: [],
      });
      // Separate services on the same database, so that the app does not render each replayed day.
      await loadSampleData({ services: createServices({ database, device }), device });
      device.system.emitForeground();
    },

    reset() {
      window.removeEventListener("pagehide", save);
      clearSnapshot();
      window.location.reload();
    },
  };
  device.geofencing.setEventHandler((event) => simulator.loadServices().handleGeofenceEvent(event));
  return simulator;
}
