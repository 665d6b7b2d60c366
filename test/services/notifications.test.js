import { addVisit, createTestApp } from "../support/createTestApp";
import {
  listNotificationTitles,
  restartProcess,
  sendEnter,
  sendExit,
  setMarchTime,
  toMarchEpochMs,
} from "../support/visitHelpers";

let app;

const listPending = () => app.device.notifications.listPending();

async function saveSettings(changes) {
  app.services.saveNotificationSettings(changes);
  await app.services.waitForSync();
}

describe("arrival", () => {
  beforeEach(async () => {
    app = await createTestApp({ policy: { type: "per_month", value: 1 } });
  });

  test("gives the time and the days to go", async () => {
    await sendEnter(app, "09:12");
    expect(app.device.notifications.listDelivered()).toMatchObject([
      { title: "Arrived at King’s Cross", body: "In since 09:12. 1 day to go in March." },
    ]);
  });

  test("says when the target is met", async () => {
    app.services.saveDayOverride({ date: "2027-03-01", forceCounted: true });
    await sendEnter(app, "2 09:12");
    expect(app.device.state.notifications[0].body).toMatch(/Your March target is met\.$/);
  });

  test("is not repeated by a new process", async () => {
    await sendEnter(app, "09:12");
    restartProcess(app);
    await sendEnter(app, "10:00");
    expect(listNotificationTitles(app)).toHaveLength(1);
  });

  test("that happened while notifyArrive was off is never sent", async () => {
    await saveSettings({ notifyArrive: false });
    await sendEnter(app, "09:12");
    await saveSettings({ notifyArrive: true });
    expect(listNotificationTitles(app)).toEqual([]);
  });

  test("and departure are not requested without permission", async () => {
    app.device.state.permissions.notifications = "denied";
    app.device.notifications.present = app.device.notifications.schedule = jest.fn();
    await sendEnter(app, "09:12");
    await sendExit(app, "17:00");
    expect(app.device.notifications.present).not.toHaveBeenCalled();
  });

  test("and departure are not sent for a manual visit", async () => {
    addVisit(app, "2027-03-01T06:00", "2027-03-01T08:00");
    await app.services.waitForSync();
    expect(listNotificationTitles(app)).toEqual([]);
  });
});

describe("departure", () => {
  beforeEach(async () => {
    app = await createTestApp({ uses24HourClock: false });
    await sendEnter(app, "09:12");
    await sendExit(app, "17:30");
  });

  test("is scheduled 5 minutes after the exit, with its time and duration", () => {
    expect(listPending()).toMatchObject([
      {
        title: "Left King’s Cross",
        body: "You left at 5:30 PM, after 8h 18m.",
        timeMs: toMarchEpochMs("17:35"),
      },
    ]);
  });

  test.each([
    ["a re-entry", () => sendEnter(app, "17:33")],
    ["deleting the visit", () => app.services.deleteVisit(1)],
    ["turning notifyLeave off", () => saveSettings({ notifyLeave: false })],
  ])("is cancelled by %s", async (description, makeChange) => {
    await makeChange();
    await app.services.waitForSync();
    expect(listPending()).toEqual([]);
  });

  test("is cancelled by a re-entry at the time that it is due", async () => {
    const cancel = jest.spyOn(app.device.notifications, "cancel");
    await sendEnter(app, "17:35");
    expect(cancel).toHaveBeenCalledWith("departure-1");
  });

  test("is not cancelled once due, since Android may deliver it late", async () => {
    const cancel = jest.spyOn(app.device.notifications, "cancel");
    await sendExit(app, "17:36");
    expect(cancel).not.toHaveBeenCalled();
  });

  test("is not scheduled again by a later sync", async () => {
    const schedule = jest.spyOn(app.device.notifications, "schedule");
    await sendExit(app, "17:31");
    expect(schedule).not.toHaveBeenCalled();
  });

  test("is not sent for endOpenVisit", async () => {
    await sendEnter(app, "17:31");
    app.services.endOpenVisit();
    await sendExit(app, "17:32");
    expect(listPending()).toEqual([]);
  });
});

// With a target of 3, the last working days of March are the 29th, 30th and 31st.
describe("reminder", () => {
  const listMarchReminders = () =>
    app.device.state.notifications.filter(({ id }) => id === "reminder-2027-03");

  async function countDays(dates) {
    app.services.markDays(dates, "office");
    await app.services.waitForSync();
  }

  beforeEach(async () => {
    app = await createTestApp({ policy: { type: "per_month", value: 3 }, now: "2027-03-10T08:00" });
    await saveSettings({ notifyReminder: true });
  });

  test("is off by default", async () => {
    app = await createTestApp();
    expect(listPending()).toEqual([]);
  });

  test("is scheduled for this month and the next, on the evening before", () => {
    expect(listPending()).toMatchObject([
      {
        timeMs: toMarchEpochMs("28 18:00"),
        body: "You need 3 more office days in March, with none to spare.",
      },
      { timeMs: Date.parse("2027-04-27T18:00") },
    ]);
  });

  test("moves later for an open visit that will count with no further event", async () => {
    await sendEnter(app, "10 09:00");
    expect(listMarchReminders()).toMatchObject([{ timeMs: toMarchEpochMs("29 18:00") }]);
  });

  test("moves back when that visit ends too early to count", async () => {
    await sendEnter(app, "10 09:00");
    await sendExit(app, "10 09:30");
    expect(listMarchReminders()).toMatchObject([{ timeMs: toMarchEpochMs("28 18:00") }]);
  });

  test("is cancelled when the target is met", async () => {
    await countDays(["2027-03-01", "2027-03-02", "2027-03-03"]);
    expect(listMarchReminders()).toEqual([]);
  });

  test("is cancelled when notifyReminder is turned off", async () => {
    await saveSettings({ notifyReminder: false });
    expect(listPending()).toEqual([]);
  });

  test("is sent once a month although a correction makes it apply again", async () => {
    setMarchTime(app, "29 08:00");
    restartProcess(app);
    await countDays(["2027-03-01", "2027-03-02"]);
    expect(listMarchReminders()).toMatchObject([{ timeMs: toMarchEpochMs("28 18:00") }]);
  });

  test("is scheduled on foreground once permission has been granted", async () => {
    await saveSettings({ notifyReminder: false });
    app.device.state.permissions.notifications = "denied";
    await saveSettings({ notifyReminder: true });
    app.device.state.permissions.notifications = "granted";
    await app.services.handleForeground();
    expect(listMarchReminders()).toHaveLength(1);
  });
});
