import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppRegistry, NativeModules } from "react-native";

import createWidgets from "../../src/device/createWidgets";
import { HOUR_MS } from "../../src/domain/dates";
import listNodes from "./listNodes";
import { IN_STATE, MET_STATE, NO_DAYS_REQUIRED_STATE, NOW_MS, OUT_STATE } from "./widgetStates";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// Only the native module is replaced, so the library's own tree builder validates the layout.
jest.mock("react-native-android-widget", () => {
  require("react-native").NativeModules.AndroidWidget = {
    getWidgetInfo: jest.fn(),
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual("react-native-android-widget");
});

const WIDE_WIDGET = { widgetName: "OfficeDays", widgetId: 1, width: 320, height: 150 };
const COMPACT_WIDGET = { ...WIDE_WIDGET, width: 150 };
const SETUP_PROMPT = ["Set up Tallyday", "Tap to count your office days."];

const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
const widgets = createWidgets();
const runWidgetTask = registerHeadlessTask.mock.lastCall[1]();
const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;

function getDrawnTree() {
  return drawWidgetById.mock.lastCall[0].light;
}

function listDrawnTexts() {
  return listNodes(getDrawnTree())
    .map(({ props }) => props.text)
    .filter(Boolean);
}

function publishState(state) {
  return widgets.publishTimeline([{ timeMs: NOW_MS, state }]);
}

async function runPeriodicUpdate(nowMs) {
  drawWidgetById.mockClear();
  jest.setSystemTime(nowMs);
  await runWidgetTask({ ...WIDE_WIDGET, widgetAction: "WIDGET_UPDATE" });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  drawWidgetById.mockClear();
  getWidgetInfo.mockResolvedValue([WIDE_WIDGET]);
  await AsyncStorage.clear();
});

describe("widgets adapter", () => {
  const APRIL_STATE = { ...OUT_STATE, attended: 0, remaining: 12, monthName: "April" };
  const TIMELINE = [
    { timeMs: NOW_MS, state: IN_STATE },
    { timeMs: NOW_MS + 12 * HOUR_MS, state: APRIL_STATE },
  ];

  test("draws the current entry when a timeline is published", async () => {
    await widgets.publishTimeline(TIMELINE);

    expect(listDrawnTexts()).toContain("7/12 in March");
  });

  test("draws a later entry from the task once its time has come", async () => {
    await widgets.publishTimeline(TIMELINE);
    await runPeriodicUpdate(NOW_MS + 12 * HOUR_MS);

    expect(listDrawnTexts()).toContain("0/12 in April");
  });

  test("recomputes the duration on each update", async () => {
    await widgets.publishTimeline(TIMELINE);
    await runPeriodicUpdate(NOW_MS + HOUR_MS);

    expect(listDrawnTexts()).toContain("3h 41m");
  });

  test("draws the first entry with no duration after the clock is set back", async () => {
    await widgets.publishTimeline(TIMELINE);
    await runPeriodicUpdate(NOW_MS - 5 * HOUR_MS);

    expect(listDrawnTexts()).toContain("0m");
  });

  test("keeps the timeline for a widget that is added later", async () => {
    getWidgetInfo.mockResolvedValue([]);
    await widgets.publishTimeline(TIMELINE);
    await runWidgetTask({ ...WIDE_WIDGET, widgetAction: "WIDGET_ADDED" });

    expect(listDrawnTexts()).toContain("King’s Cross");
  });

  test("draws the setup prompt before any timeline is published", async () => {
    await runPeriodicUpdate(NOW_MS);

    expect(listDrawnTexts()).toEqual(SETUP_PROMPT);
  });

  test("draws the setup prompt from the task after clear", async () => {
    await widgets.publishTimeline(TIMELINE);
    await widgets.clear();
    await runPeriodicUpdate(NOW_MS);

    expect(listDrawnTexts()).toEqual(SETUP_PROMPT);
  });

  test("rejects when the native module fails", async () => {
    getWidgetInfo.mockRejectedValue(new Error("Widget service unavailable"));

    await expect(publishState(OUT_STATE)).rejects.toThrow("Widget service unavailable");
  });
});

describe("layout", () => {
  test.each([
    [
      "in",
      IN_STATE,
      ["5", "days to go", "In since 09:12", "King’s Cross", "2h 41m", "7/12 in March"],
    ],
    ["out", OUT_STATE, ["5", "days to go", "Not in office", "7/12 in March"]],
    ["target met", MET_STATE, ["Target met", "Not in office", "13/12 in March"]],
    ["no days required", NO_DAYS_REQUIRED_STATE, ["None due", "Not in office", "0 days in March"]],
  ])("renders the wide layout for the state: %s", async (_name, state, expectedTexts) => {
    await publishState(state);

    expect(listDrawnTexts()).toEqual(expectedTexts);
  });

  test.each([
    ["in", IN_STATE, ["7/12", "2h 41m", "5 to go", "Since 09:12"]],
    ["out", OUT_STATE, ["7/12", "5 to go", "Not in office"]],
    ["target met", MET_STATE, ["13/12", "Target met", "Not in office"]],
    ["no days required", NO_DAYS_REQUIRED_STATE, ["0", "No days required", "Not in office"]],
  ])("renders the compact layout for the state: %s", async (_name, state, expectedTexts) => {
    getWidgetInfo.mockResolvedValue([COMPACT_WIDGET]);
    await publishState(state);

    expect(listDrawnTexts()).toEqual(expectedTexts);
  });

  test("opens the app when tapped", async () => {
    await publishState(OUT_STATE);

    expect(getDrawnTree().props.clickAction).toBe("OPEN_APP");
  });

  test("describes itself to TalkBack in sentences", async () => {
    await publishState(OUT_STATE);

    expect(getDrawnTree().props.accessibilityLabel).toBe(
      "Not in office. 5 office days to go. 7 of 12 attended in March.",
    );
  });
});
