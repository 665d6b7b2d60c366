import * as calendar from "./calendar";
import * as clock from "./clock";
import createGeofencing from "./createGeofencing";
import createNotifications from "./createNotifications";
import createWidgets from "./createWidgets";
import DateTimeField from "./DateTimeField";
import * as dialogs from "./dialogs";
import * as files from "./files";
import * as haptics from "./haptics";
import * as locale from "./locale";
import * as location from "./location";
import MapView from "./MapView";
import * as preferences from "./preferences";
import * as system from "./system";

/** Builds the phone's implementation of the interface in docs/device.md. */
export default function createDevice() {
  return {
    clock,
    locale,
    system,
    location,
    geofencing: createGeofencing(),
    notifications: createNotifications(),
    calendar,
    widgets: createWidgets(),
    files,
    preferences,
    haptics,
    dialogs,
    MapView,
    DateTimeField,
  };
}
