import { MAIN_OFFICE, OVERLAPPING_OFFICE, createTestApp } from "../support/createTestApp";
import {
  listNotificationTitles,
  sendEnter,
  sendExit,
  silenceWarnings,
  summarizeVisits,
} from "../support/visitHelpers";

silenceWarnings();

let app;

/** Returns whether each adapter shows the open visit. */
function getSyncResults() {
  return {
    notifications: listNotificationTitles(app).length === 1,
    widgets: app.device.widgets.getVisibleState().status === "in",
    calendar: app.device.state.events.length === 1,
  };
}

async function runUntilSettled(promise) {
  await jest.runAllTimersAsync();
  await promise;
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createTestApp({ offices: [MAIN_OFFICE, OVERLAPPING_OFFICE] });
  await app.services.enableCalendarSync("personal");
  await app.services.waitForSync();
  app.device.state.position = MAIN_OFFICE;
});

afterEach(() => jest.useRealTimers());

describe.each([
  ["rejects", () => Promise.reject(new Error("Busy"))],
  ["never settles", () => new Promise(() => {})],
])("a call that %s", (description, failCall) => {
  describe.each([
    ["notifications", "present"],
    ["widgets", "publishTimeline"],
    ["calendar", "createEvent"],
  ])("to %s.%s", (adapterName, methodName) => {
    const ALL_SYNCED = { notifications: true, widgets: true, calendar: true };

    beforeEach(async () => {
      jest.spyOn(app.device[adapterName], methodName).mockImplementationOnce(failCall);
      await runUntilSettled(sendEnter(app, "09:00"));
    });

    test("stops neither the visit nor the other adapters", () => {
      expect(summarizeVisits(app)).toEqual(["office-1 09:00–open"]);
      expect(getSyncResults()).toEqual({ ...ALL_SYNCED, [adapterName]: false });
    });

    test("is retried by the next sync", async () => {
      await sendEnter(app, "09:01");
      expect(getSyncResults()).toEqual(ALL_SYNCED);
    });
  });

  test("to location.getRecentPosition does not lose the enter", async () => {
    jest.spyOn(app.device.location, "getRecentPosition").mockImplementation(failCall);
    await runUntilSettled(sendEnter(app, "09:00"));
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–open"]);
  });

  test.each([
    ["schedule", () => sendExit(app, "17:01"), 1],
    ["cancel", () => sendEnter(app, "17:01"), 0],
  ])("to notifications.%s is retried", async (methodName, sendNextEvent, expectedPendingCount) => {
    await sendEnter(app, "09:00");
    jest.spyOn(app.device.notifications, methodName).mockImplementationOnce(failCall);
    await runUntilSettled(sendExit(app, "17:00"));
    await runUntilSettled(sendNextEvent());
    await runUntilSettled(sendNextEvent());
    expect(app.device.notifications.listPending()).toHaveLength(expectedPendingCount);
  });
});

test("an event is stored while the previous event's sync is still waiting", async () => {
  jest.spyOn(app.device.calendar, "createEvent").mockReturnValueOnce(new Promise(() => {}));
  const handlers = [sendEnter(app, "09:00")];
  await jest.advanceTimersByTimeAsync(0);
  handlers.push(sendExit(app, "17:00"));
  await jest.advanceTimersByTimeAsync(0);
  expect(summarizeVisits(app)).toEqual(["office-1 09:00–17:00"]);
  await runUntilSettled(Promise.all(handlers));
});

test("a permission request has no timeout", async () => {
  app.device.state.permissions.calendar = "undetermined";
  const answerLate = (resolve) => setTimeout(resolve, 60_000, "denied");
  jest.spyOn(app.device.calendar, "requestPermission").mockReturnValue(new Promise(answerLate));
  const calendarsRequest = app.services.listCalendars();
  await jest.runAllTimersAsync();
  expect(await calendarsRequest).toBeNull();
});
