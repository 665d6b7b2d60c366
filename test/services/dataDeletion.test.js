import { createEmptyApp, createTestApp, readAllRows } from "../support/createTestApp";
import { sendEnter, sendExit, silenceWarnings, summarizeVisits } from "../support/visitHelpers";

silenceWarnings();

let app;

async function deleteAllData(options) {
  try {
    return await app.services.deleteAllData(options);
  } finally {
    await app.services.waitForSync();
  }
}

beforeEach(async () => {
  app = await createTestApp();
  await app.services.enableCalendarSync("personal");
  await sendEnter(app, "09:00");
  await sendExit(app, "12:00");
  await sendEnter(app, "13:00");
  await sendExit(app, "17:00");
});

test("leaves the tables of a fresh install", async () => {
  await deleteAllData();
  expect(readAllRows(app)).toEqual(readAllRows(await createEmptyApp()));
});

test("clears everything that the app put on the device", async () => {
  await app.device.preferences.set("appearance", "dark");
  await app.services.exportCsv();
  expect(await deleteAllData()).toEqual({ isComplete: true });
  const { regions, events, notifications, widgetTimeline, sharedFiles } = app.device.state;
  expect([...regions, ...events, ...notifications, ...widgetTimeline, ...sharedFiles]).toEqual([]);
  expect(app.device.state.preferences).toEqual({});
});

test("keeps the user's own calendar events", async () => {
  const event = { ...app.device.state.events[0], id: "lunch", notes: "" };
  app.device.state.events.push(event);
  await deleteAllData();
  expect(app.device.state.events).toEqual([event]);
});

test("keeps the app's calendar events when sync is off", async () => {
  app.services.disableCalendarSync();
  await deleteAllData();
  expect(app.device.state.events).toHaveLength(2);
});

test("removes an event whose id was never stored", async () => {
  app.database.runSync("UPDATE Visit SET calendarEventId = NULL WHERE id = 1");
  await deleteAllData();
  expect(app.device.state.events).toEqual([]);
});

test("ignores a geofence event that arrives afterwards", async () => {
  await deleteAllData();
  await sendEnter(app, "18:00");
  expect(readAllRows(app).Visit).toEqual([]);
});

test("reports a store that could not be cleared and clears the others", async () => {
  jest.spyOn(app.device.notifications, "cancelAll").mockRejectedValue(new Error("Busy"));
  expect(await deleteAllData()).toEqual({ isComplete: false });
  expect(app.device.state.widgetTimeline).toEqual([]);
});

describe("when the second calendar event cannot be removed", () => {
  beforeEach(() => {
    const { deleteEvent } = app.device.calendar;
    jest
      .spyOn(app.device.calendar, "deleteEvent")
      .mockRejectedValue(new Error("Busy"))
      .mockImplementationOnce(deleteEvent);
  });

  test("rejects and restores the regions and events", async () => {
    await expect(deleteAllData()).rejects.toMatchObject({ field: "calendar" });
    expect(summarizeVisits(app)).toHaveLength(2);
    expect(app.device.state.regions).toHaveLength(1);
    expect(app.device.state.events).toHaveLength(2);
  });

  test("goes on with keepCalendarEvents", async () => {
    await deleteAllData({ keepCalendarEvents: true });
    expect(app.services.getSettings().onboarded).toBe(false);
  });
});
