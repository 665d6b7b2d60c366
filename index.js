import { registerRootComponent } from "expo";
import { openDatabaseSync } from "expo-sqlite";

import AppRoot from "./AppRoot";
import createDevice from "./src/device/createDevice";
import ForegroundGate from "./src/device/ForegroundGate";
import { createServices } from "./src/services";

// A background launch evaluates only module scope, so both tasks are defined here: createDevice
// defines the Android widget task, and setEventHandler the geofencing task.
const device = createDevice();
device.geofencing.setEventHandler((event) => loadServices().handleGeofenceEvent(event));

let database;
let services;

/** Throws if the database cannot be opened or migrated. Calling it again retries. */
function loadServices() {
  database ??= openDatabaseSync("tallyday.db");
  services ??= createServices({ database, device });
  return services;
}

function Root() {
  return (
    <ForegroundGate>
      <AppRoot loadServices={loadServices} device={device} />
    </ForegroundGate>
  );
}

registerRootComponent(Root);
