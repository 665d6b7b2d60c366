import { createFakeCalendar } from "./fakes/createFakeCalendar";
import { createFakeClock } from "./fakes/createFakeClock";
import { createFakeFiles } from "./fakes/createFakeFiles";
import { createFakeGeofencing } from "./fakes/createFakeGeofencing";
import { createFakeLocation } from "./fakes/createFakeLocation";
import { createFakeNotifications } from "./fakes/createFakeNotifications";
import { createListenerSet } from "./fakes/createListenerSet";

export const HOME_POSITION = { lat: 51.5465, lng: -0.0553 };

/** Returns a value for each of the four permissions. */
export function fillPermissions(value) {
  return { foreground: value, background: value, notifications: value, calendar: value };
}

function createInitialState() {
  return {
    timeZone: null,
    firstWeekday: 1,
    uses24HourClock: true,
    countryCode: "GB",
    isOnline: true,
    isReduceMotionEnabled: true,
    colorScheme: "system",
    settingsOpenCount: 0,
    permissions: fillPermissions("undetermined"),
    answers: fillPermissions("granted"),
    permissionRequests: [],
    isLocationPrecise: true,
    areLocationServicesEnabled: true,
    position: HOME_POSITION,
    regions: [],
    notifications: [],
    calendars: [
      { id: "personal", title: "Personal", color: "#2563EB", accountName: null },
      { id: "work", title: "Work", color: "#EA580C", accountName: "sam@example.com" },
    ],
    events: [],
    lastEventNumber: 0,
    widgetTimeline: [],
    sharedFiles: [],
    preferences: {},
    dialogs: [],
    isConfirmAccepted: true,
  };
}

/**
 * Returns a device (see docs/device.md) whose whole condition is the JSON object `device.state`.
 * `now` is a timestamp; any other option overrides that field of the state.
 */
export function createFakeDevice({ now, ...overrides }) {
  const state = { ...createInitialState(), nowMs: Date.parse(now), ...overrides };
  const foregroundListeners = createListenerSet();
  const backButtonListeners = createListenerSet();

  return {
    state,
    clock: createFakeClock(state),
    location: createFakeLocation(state),
    geofencing: createFakeGeofencing(state),
    notifications: createFakeNotifications(state),
    calendar: createFakeCalendar(state),
    files: createFakeFiles(state),
    locale: {
      getFirstWeekday: () => state.firstWeekday,
      uses24HourClock: () => state.uses24HourClock,
      getCountryCode: () => state.countryCode,
    },
    system: {
      appVersion: require("../package.json").version,
      subscribeToForeground: foregroundListeners.subscribe,
      openSettings: async () => void (state.settingsOpenCount += 1),
      isOnline: async () => state.isOnline,
      isReduceMotionEnabled: async () => state.isReduceMotionEnabled,
      setColorScheme: (appearance) => void (state.colorScheme = appearance),
      subscribeToBackButton: backButtonListeners.subscribe,
      emitForeground: foregroundListeners.notify,
      emitBackButton: backButtonListeners.notify,
    },
    widgets: {
      publishTimeline: async (entries) => void (state.widgetTimeline = entries),
      clear: async () => void (state.widgetTimeline = []),
      getVisibleState: () =>
        state.widgetTimeline.findLast(({ timeMs }) => timeMs <= state.nowMs)?.state ?? null,
    },
    preferences: {
      get: async (key) => state.preferences[key] ?? null,
      set: async (key, value) => void (state.preferences[key] = value),
      clear: async () => void (state.preferences = {}),
    },
    haptics: {
      playSuccess: () => {},
      playError: () => {},
      playSelection: () => {},
    },
    dialogs: {
      async confirm(dialog) {
        state.dialogs.push(dialog);
        return state.isConfirmAccepted;
      },
      alert: (dialog) => state.dialogs.push(dialog),
    },

    // Required on first use, so that service tests and the benchmark run without React Native.
    get MapView() {
      return require("./fakes/FakeMapView").default;
    },
    get DateTimeField() {
      return require("./fakes/FakeDateTimeField").default;
    },
  };
}
