import * as Haptics from "expo-haptics";
import { openSettings } from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import { getNetworkStateAsync } from "expo-network";
import { AccessibilityInfo, Alert, Appearance, AppState, BackHandler } from "react-native";

import * as clock from "../../src/device/clock";
import * as dialogs from "../../src/device/dialogs";
import * as haptics from "../../src/device/haptics";
import * as locale from "../../src/device/locale";
import * as system from "../../src/device/system";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success", Error: "error" },
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe("clock", () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-03-16T09:12:45Z") }));
  afterEach(() => jest.useRealTimers());

  test("calls the listener at the start of each minute", () => {
    const tickTimes = [];
    clock.subscribe(() => tickTimes.push(new Date(clock.getNowMs()).toISOString()));
    jest.advanceTimersByTime(90_000);

    expect(tickTimes).toEqual(["2027-03-16T09:13:00.000Z", "2027-03-16T09:14:00.000Z"]);
  });

  test("stops when the listener unsubscribes during a tick", () => {
    const listener = jest.fn(() => unsubscribe());
    const unsubscribe = clock.subscribe(listener);
    jest.advanceTimersByTime(180_000);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    [-480, 480],
    [300, -300],
    [0, 0],
  ])("converts getTimezoneOffset %i to the UTC offset %i", (timezoneOffset, expectedOffset) => {
    jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValueOnce(timezoneOffset);

    expect(clock.getUtcOffsetMinutes(0)).toBe(expectedOffset);
  });
});

describe("locale", () => {
  test("numbers the first weekday from 0 for Sunday", () => {
    getCalendars.mockReturnValue([{ firstWeekday: 1 }]);

    expect(locale.getFirstWeekday()).toBe(0);
  });

  test("reads the 24-hour clock setting", () => {
    getCalendars.mockReturnValue([{ uses24hourClock: true }]);

    expect(locale.uses24HourClock()).toBe(true);
  });

  test.each([
    ["GB", "GB"],
    ["419", null],
    ["", null],
    [null, null],
  ])("maps regionCode %j to the country code %j", (regionCode, expectedCode) => {
    getLocales.mockReturnValue([{ regionCode }]);

    expect(locale.getCountryCode()).toBe(expectedCode);
  });
});

describe("system", () => {
  test("reads the version from the app config", () => {
    expect(system.appVersion).toBe("1.2.3");
  });

  test("calls the foreground listener only for the active state", () => {
    const listener = jest.fn();
    system.subscribeToForeground(listener);
    ["inactive", "background", "active"].forEach(AppState.addEventListener.mock.lastCall[1]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("consumes a back press that it hands to the listener", () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    const listener = jest.fn();
    system.subscribeToBackButton(listener);

    expect(addEventListener.mock.lastCall[1]()).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("removes the foreground listener on unsubscribe", () => {
    const unsubscribe = system.subscribeToForeground(jest.fn());
    unsubscribe();

    expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
  });

  test("opens system settings", async () => {
    await system.openSettings();

    expect(openSettings).toHaveBeenCalled();
  });

  test("is offline on a network that does not reach the internet", async () => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

    expect(await system.isOnline()).toBe(false);
  });

  test("reads the reduce motion setting", async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

    expect(await system.isReduceMotionEnabled()).toBe(true);
  });

  test.each([
    ["system", "unspecified"],
    ["dark", "dark"],
  ])("applies the appearance %s as the color scheme %s", (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockReturnValue();
    system.setColorScheme(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });
});

describe("haptics", () => {
  test.each([
    ["playSuccess", haptics.playSuccess, Haptics.notificationAsync, ["success"]],
    ["playError", haptics.playError, Haptics.notificationAsync, ["error"]],
    ["playSelection", haptics.playSelection, Haptics.selectionAsync, []],
  ])(
    "%s ignores a rejection from the library",
    async (_name, playFeedback, libraryFunction, expectedArguments) => {
      libraryFunction.mockRejectedValue(new Error("Haptics unavailable"));
      await playFeedback();

      expect(libraryFunction).toHaveBeenCalledWith(...expectedArguments);
    },
  );
});

describe("dialogs", () => {
  const showAlert = jest.spyOn(Alert, "alert").mockReturnValue();

  function openConfirmation() {
    const result = dialogs.confirm({
      title: "Delete this visit?",
      message: "The day may no longer count.",
      confirmLabel: "Delete",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    const [, , buttons, options] = showAlert.mock.lastCall;
    return { result, buttons, options };
  }

  test.each([
    ["Delete", true],
    ["Keep", false],
  ])("pressing %s resolves with %s", async (label, expectedResult) => {
    const { result, buttons } = openConfirmation();
    buttons.find(({ text }) => text === label).onPress();

    expect(await result).toBe(expectedResult);
  });

  test("dismissing the dialog resolves with false", async () => {
    const { result, options } = openConfirmation();
    options.onDismiss();

    expect(await result).toBe(false);
  });

  test("styles a destructive confirmation", () => {
    expect(openConfirmation().buttons.map(({ style }) => style)).toEqual(["cancel", "destructive"]);
  });

  test("shows a message", () => {
    dialogs.alert({ title: "Couldn’t save", message: "Try again." });

    expect(showAlert).toHaveBeenCalledWith("Couldn’t save", "Try again.");
  });
});
