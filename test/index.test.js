import { createFakeDevice } from "../dev/createFakeDevice";
import { openMemoryDatabase } from "../dev/openMemoryDatabase";
import { DEFAULT_POLICY } from "../src/domain/policy";
import { createServices } from "../src/services";

const mockUpdateWidget = jest.fn();

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.0.0" } }));
jest.mock("expo-linking", () => ({}));
jest.mock("expo-localization", () => ({
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  startGeofencingAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  getPermissionsAsync: async () => ({ status: "granted" }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-widgets", () => ({ createWidget: () => ({ updateTimeline: mockUpdateWidget }) }));
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-android-widget", () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: mockUpdateWidget,
}));
jest.mock("react-native-maps", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("../AppRoot", () => jest.fn(() => null));

// Local noon, so that the visit falls on DATE in any time zone.
const NOW = new Date(2027, 2, 16, 12);
const DATE = "2027-03-16";
const OFFICE = { name: "King’s Cross", lat: 51.53, lng: -0.12, radiusM: 200 };
const ENTER = { data: { eventType: 1, region: { identifier: "office-1", state: 1 } } };

let database;
// Reads and writes the same database as the launched app, like an earlier or later process.
let otherServices;

/** Evaluates index.js in a new module registry, as a new process does. */
function launchProcess({ appState = "background" } = {}) {
  jest.resetModules();
  const { AppState } = require("react-native");
  const { openDatabaseSync } = require("expo-sqlite");
  AppState.currentState = appState;
  openDatabaseSync.mockReturnValue(database);
  require("../index");

  const { act, render } = require("@testing-library/react-native/pure");
  const [Root] = require("expo").registerRootComponent.mock.lastCall;
  return {
    AppRoot: require("../AppRoot"),
    Root,
    openDatabaseSync,
    runTask: require("expo-task-manager").defineTask.mock.lastCall[1],
    renderRoot: () => render(<Root />),
    setAppState(nextAppState) {
      AppState.currentState = nextAppState;
      act(() => AppState.addEventListener.mock.lastCall[1](nextAppState));
    },
  };
}

beforeEach(async () => {
  mockUpdateWidget.mockClear();
  database = await openMemoryDatabase();
  jest.spyOn(Date, "now").mockReturnValue(NOW.getTime());
  otherServices = createServices({
    database,
    device: createFakeDevice({ now: NOW.toISOString() }),
  });
  otherServices.completeOnboarding({ policy: DEFAULT_POLICY, office: OFFICE });
  await otherServices.waitForSync();
});

describe("a geofence event with no UI mounted", () => {
  test("stores an open visit", async () => {
    await launchProcess().runTask(ENTER);

    expect(otherServices.listVisits(DATE)).toEqual([
      expect.objectContaining({ officeId: 1, source: "auto", end: null }),
    ]);
  });

  test("presents the arrival notification before the task resolves", async () => {
    await launchProcess().runTask(ENTER);

    expect(require("expo-notifications").scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        content: expect.objectContaining({ title: "Arrived at King’s Cross" }),
      }),
    );
  });

  test("updates the widget before the task resolves", async () => {
    await launchProcess().runTask(ENTER);

    expect(mockUpdateWidget).toHaveBeenCalledTimes(1);
  });

  test("registers no regions", async () => {
    await launchProcess().runTask(ENTER);

    expect(require("expo-location").startGeofencingAsync).not.toHaveBeenCalled();
  });

  test("is stored on a retry after the database failed to open", async () => {
    const { openDatabaseSync, runTask } = launchProcess();
    openDatabaseSync.mockImplementationOnce(() => {
      throw new Error("unable to open database file");
    });

    await expect(runTask(ENTER)).rejects.toThrow("unable to open database file");
    await runTask(ENTER);
    expect(otherServices.listVisits(DATE)).toHaveLength(1);
  });
});

describe("the root component", () => {
  test("does not mount the UI on a background launch", () => {
    const { AppRoot, renderRoot } = launchProcess();
    renderRoot();

    expect(AppRoot).not.toHaveBeenCalled();
  });

  test("mounts the UI when a background launch becomes active", () => {
    const { AppRoot, renderRoot, setAppState } = launchProcess();
    renderRoot();
    setAppState("active");

    expect(AppRoot).toHaveBeenCalled();
  });

  test("keeps the UI mounted in the background", () => {
    const { AppRoot, Root, renderRoot, setAppState } = launchProcess({ appState: "active" });
    const view = renderRoot();
    setAppState("background");
    view.rerender(<Root />);

    expect(view.UNSAFE_queryByType(AppRoot)).not.toBeNull();
  });

  test("shares one database connection between the UI and the task", async () => {
    const { AppRoot, openDatabaseSync, renderRoot, runTask } = launchProcess({
      appState: "active",
    });
    renderRoot();
    const [{ loadServices }] = AppRoot.mock.lastCall;
    await runTask(ENTER);

    expect(loadServices()).toBe(loadServices());
    expect(openDatabaseSync.mock.calls).toEqual([["tallyday.db"]]);
  });
});
