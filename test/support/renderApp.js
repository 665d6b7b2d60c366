import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import App from "../../App";
import { HOME_POSITION } from "../../dev/createFakeDevice";
import { MAIN_OFFICE, createEmptyApp, createTestApp } from "./createTestApp";

const PRESS_INTERVAL_MS = 1000;
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// The tab navigator and FlatList set timers that would otherwise fire between a test's steps.
jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] });

/** Runs `action`, then waits for the promises that it started and the renders that they cause. */
export function runAndSettle(action) {
  return act(async () => {
    await action();
    await new Promise(setImmediate);
  });
}

export async function renderOnPhone(element) {
  render(<SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>{element}</SafeAreaProvider>);
  await runAndSettle(() => {});
}

export async function renderApp(app) {
  await renderOnPhone(<App services={app.services} device={app.device} />);
  return app;
}

export const renderEmptyApp = async (options) => renderApp(await createEmptyApp(options));
export const renderOnboardedApp = async (options) => renderApp(await createTestApp(options));

/** Presses the controls with these accessibility labels, in turn. */
export async function press(...labels) {
  for (const label of labels) {
    await runAndSettle(() => fireEvent.press(screen.getByLabelText(label)));
    await runAndSettle(() => jest.advanceTimersByTime(PRESS_INTERVAL_MS));
  }
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function setSwitch(label, isOn) {
  return runAndSettle(() => fireEvent(screen.getByLabelText(label), "valueChange", isOn));
}

export function setClock({ device }, time) {
  return runAndSettle(() => device.clock.setNow(time));
}

export async function arriveAtOffice(app, time, office = MAIN_OFFICE) {
  await setClock(app, time);
  await runAndSettle(() => app.device.geofencing.moveTo(office));
}

export function leaveOffice(app, time) {
  return arriveAtOffice(app, time, HOME_POSITION);
}

/** Applies `change` to the device's state and brings the app back to the foreground. */
export function returnToForeground({ device }, change = () => {}) {
  return runAndSettle(() => {
    change(device.state);
    device.system.emitForeground();
  });
}

export async function enterVisitTimes(startTime, endTime) {
  typeText("Start time", startTime);
  typeText("End time", endTime);
  await press("Save");
}

/** Goes through onboarding from the policy step, with one office. */
export async function finishOnboarding() {
  await press("Continue", "Map");
  typeText("Name", "Head office");
  await press("Continue", "Continue");
}

/** Returns the sentence that Today's ring reads out. */
export function getRingLabel() {
  return screen.getByLabelText(/ of \d+ office days\.$/).props["aria-label"];
}
