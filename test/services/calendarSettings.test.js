import { addVisit, createTestApp } from "../support/createTestApp";
import { sendEnter, silenceWarnings } from "../support/visitHelpers";

silenceWarnings();

let app;

const listEvents = () => app.device.state.events;
const listEventCalendarIds = () => listEvents().map(({ calendarId }) => calendarId);

async function enableSync(calendarId) {
  await app.services.enableCalendarSync(calendarId);
  await app.services.waitForSync();
}

async function addDayVisit(date) {
  addVisit(app, `${date}T09:00`, `${date}T17:00`);
  await app.services.waitForSync();
}

beforeEach(async () => {
  app = await createTestApp({ now: "2027-03-10T08:00" });
});

test("listCalendars asks for access and says which calendars have an account", async () => {
  app.device.state.permissions.calendar = "undetermined";
  expect(await app.services.listCalendars()).toMatchObject([
    { id: "personal", accountName: null },
    { id: "work", accountName: "sam@example.com" },
  ]);
});

describe("turning sync on", () => {
  test("writes the current month's visits only", async () => {
    await addDayVisit("2027-02-28");
    await addDayVisit("2027-03-01");
    await enableSync("personal");
    expect(listEvents()).toMatchObject([{ startMs: Date.parse("2027-03-01T09:00") }]);
  });

  test("is refused without access", async () => {
    app.device.state.permissions.calendar = "denied";
    await expect(enableSync("personal")).rejects.toThrow("Calendar access is off");
  });

  test("is refused for a calendar that does not exist", async () => {
    await expect(enableSync("shared")).rejects.toThrow("no longer exists");
  });
});

describe("with events of two months", () => {
  beforeEach(async () => {
    await enableSync("personal");
    await addDayVisit("2027-02-26");
    await addDayVisit("2027-03-01");
  });

  test("choosing another calendar moves them", async () => {
    await enableSync("work");
    expect(listEventCalendarIds()).toEqual(["work", "work"]);
  });

  test("a move that failed is completed by the next choice", async () => {
    jest.spyOn(app.device.calendar, "createEvent").mockRejectedValueOnce(new Error("Busy"));
    await enableSync("work");
    await enableSync("personal");
    expect(listEventCalendarIds()).toEqual(["personal", "personal"]);
  });

  test("turning sync off leaves them and adds none", async () => {
    app.services.disableCalendarSync();
    await addDayVisit("2027-03-02");
    expect(listEvents()).toHaveLength(2);
  });

  test("turning sync on again applies the deletions made while it was off", async () => {
    app.services.disableCalendarSync();
    app.services.deleteVisit(1);
    await enableSync("personal");
    expect(listEvents()).toMatchObject([{ id: "event-2" }]);
  });
});

describe("after backup, wipe with sync off and restore", () => {
  async function reinstallFromBackup() {
    await app.services.exportBackup();
    app.device.files.setPickedFile(app.device.state.sharedFiles[0]);
    app.services.disableCalendarSync();
    await app.services.deleteAllData();
    await app.services.restoreBackup((await app.services.pickBackup()).records);
  }

  test.each(["personal", "work"])("enabling %s leaves one event a visit", async (calendarId) => {
    await enableSync("personal");
    await addDayVisit("2025-06-02");
    await addDayVisit("2027-03-01");
    await reinstallFromBackup();
    await enableSync(calendarId);
    expect(listEventCalendarIds()).toEqual([calendarId, calendarId]);
  });

  test("an event that crosses the end of a search range is found", async () => {
    await enableSync("personal");
    addVisit(app, "2026-01-03T12:00", "2026-01-03T13:00");
    await addDayVisit("2027-01-01");
    await reinstallFromBackup();
    await enableSync("work");
    expect(listEventCalendarIds()).toEqual(["work", "work"]);
  });
});

describe("sync turns itself off", () => {
  const PROBLEMS = [
    ["denied", ({ state }) => (state.permissions.calendar = "denied")],
    ["missing", ({ calendar }) => calendar.removeCalendar("personal")],
  ];

  beforeEach(() => enableSync("personal"));

  test.each(PROBLEMS)("with the notice %s on an event", async (calendarNotice, causeProblem) => {
    causeProblem(app.device);
    await sendEnter(app, "10 09:00");
    expect(app.services.getSettings()).toMatchObject({ calendarSyncOn: false, calendarNotice });
  });

  test.each(PROBLEMS)("with the notice %s on foreground", async (calendarNotice, causeProblem) => {
    causeProblem(app.device);
    await app.services.handleForeground();
    expect(app.services.getSettings()).toMatchObject({ calendarSyncOn: false, calendarNotice });
  });

  test("with a notice that can be dismissed", async () => {
    app.device.calendar.removeCalendar("personal");
    await app.services.handleForeground();
    app.services.dismissCalendarNotice();
    expect(app.services.getSettings().calendarNotice).toBeNull();
  });

  test("not when listing the calendars rejects", async () => {
    jest.spyOn(app.device.calendar, "listWritableCalendars").mockRejectedValue(new Error("Busy"));
    await sendEnter(app, "10 09:00");
    expect(app.services.getSettings().calendarSyncOn).toBe(true);
  });
});
