import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState } from "react-native";

import createGeofencing from "../../src/device/createGeofencing";
import * as location from "../../src/device/location";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe("location", () => {
  const GRANTED = { status: "granted", canAskAgain: true };
  const FIX = { coords: { latitude: 51.53, longitude: -0.12 } };

  function mockAccess({ foreground = GRANTED, background = GRANTED, areServicesEnabled = true }) {
    Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
    Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
  }

  test("reports each permission and the services switch separately", async () => {
    mockAccess({ background: { status: "denied", canAskAgain: false }, areServicesEnabled: false });

    expect(await location.getAccess()).toMatchObject({
      foreground: "granted",
      background: "denied",
      areServicesEnabled: false,
    });
  });

  test.each([
    [{ ios: { accuracy: "full" } }, true],
    [{ ios: { accuracy: "reduced" } }, false],
    [{ android: { accuracy: "fine" } }, true],
    [{ android: { accuracy: "coarse" } }, false],
  ])("maps %j to isPrecise %s", async (details, isPrecise) => {
    mockAccess({ foreground: { ...GRANTED, ...details } });

    expect(await location.getAccess()).toMatchObject({ isPrecise });
  });

  test.each([
    [GRANTED, "granted"],
    [{ status: "undetermined", canAskAgain: true }, "undetermined"],
    [{ status: "denied", canAskAgain: true }, "undetermined"],
    [{ status: "denied", canAskAgain: false }, "denied"],
  ])("maps the foreground response %j to %s", async (response, expectedPermission) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.requestForegroundPermission()).toBe(expectedPermission);
  });

  test("requests background permission", async () => {
    Location.requestBackgroundPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await location.requestBackgroundPermission()).toBe("granted");
  });

  test("returns the current position", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(FIX);

    expect(await location.getCurrentPosition()).toEqual({ lat: 51.53, lng: -0.12 });
  });

  test("returns null when the current position is unavailable", async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(
      new Error("Current location is unavailable"),
    );

    expect(await location.getCurrentPosition()).toBeNull();
  });

  test("returns the cached position as the recent position", async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

    expect(await location.getRecentPosition()).toEqual({ lat: 51.53, lng: -0.12 });
  });

  test("returns null when no position is cached", async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    expect(await location.getRecentPosition()).toBeNull();
  });
});

describe("geofencing", () => {
  const NOW = "2027-03-16T09:12:00.000Z";
  const REGION = { regionId: "office-3", lat: 51.53, lng: -0.12, radiusM: 200 };
  const ENTER = { data: { eventType: 1, region: { identifier: "office-3", state: 1 } } };
  const EXIT = { data: { eventType: 2, region: { identifier: "office-3", state: 2 } } };
  const handler = jest.fn();
  let geofencing;
  let taskName;
  let runTask;

  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(NOW) });
    AppState.currentState = "background";
    geofencing = createGeofencing();
    geofencing.setEventHandler(handler);
    [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  });

  test("registers regions under the defined task", async () => {
    await geofencing.registerRegions([REGION]);

    expect(Location.startGeofencingAsync).toHaveBeenCalledWith(taskName, [
      { identifier: "office-3", latitude: 51.53, longitude: -0.12, radius: 200 },
    ]);
  });

  test("rejects registration without background permission", async () => {
    Location.startGeofencingAsync.mockRejectedValue(new Error("Not authorized"));

    await expect(geofencing.registerRegions([REGION])).rejects.toThrow("Not authorized");
  });

  test("unregisters a registered task", async () => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(true);
    await geofencing.unregisterRegions();

    expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  });

  test("resolves unregisterRegions when no task is registered", async () => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(false);
    TaskManager.unregisterTaskAsync.mockRejectedValue(new Error("Task not found"));

    await expect(geofencing.unregisterRegions()).resolves.toBeUndefined();
  });

  test.each([
    ["enter", ENTER],
    ["exit", EXIT],
  ])("delivers an %s event stamped with the current time", async (type, taskBody) => {
    await runTask(taskBody);

    expect(handler).toHaveBeenCalledWith({
      regionId: "office-3",
      type,
      timestamp: NOW,
      isInitialState: false,
    });
  });

  test.each([
    [10_000, true],
    [10_001, false],
  ])("%i ms after registration, sets isInitialState to %s", async (elapsedMs, isInitialState) => {
    await geofencing.registerRegions([REGION]);
    jest.advanceTimersByTime(elapsedMs);
    await runTask(EXIT);

    expect(handler).toHaveBeenCalledWith(expect.objectContaining({ isInitialState }));
  });

  test("sets isInitialState on an event that arrives before registration resolves", async () => {
    Location.startGeofencingAsync.mockImplementation(() => runTask(EXIT));
    await geofencing.registerRegions([REGION]);

    expect(handler).toHaveBeenCalledWith(expect.objectContaining({ isInitialState: true }));
  });

  test.each([
    [10_000, true],
    [10_001, false],
  ])(
    "%i ms after a launch by the user, sets isInitialState to %s",
    async (elapsedMs, isInitialState) => {
      AppState.currentState = "active";
      jest.advanceTimersByTime(elapsedMs);
      await runTask(EXIT);

      expect(handler).toHaveBeenCalledWith(expect.objectContaining({ isInitialState }));
    },
  );

  test("ignores an exit to the unknown state", async () => {
    await runTask({ data: { eventType: 2, region: { identifier: "office-3", state: 0 } } });

    expect(handler).not.toHaveBeenCalled();
  });

  test("ignores a task error", async () => {
    await runTask({ data: {}, error: { code: 0, message: "Geofencing not available." } });

    expect(handler).not.toHaveBeenCalled();
  });

  test("settles the task with the handler's promise", async () => {
    handler.mockRejectedValue(new Error("Disk full"));

    await expect(runTask(ENTER)).rejects.toThrow("Disk full");
  });
});
