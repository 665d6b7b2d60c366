import { MAIN_OFFICE, addVisit, createTestApp, toTimestamp } from "../support/createTestApp";
import {
  restartProcess,
  sendEnter,
  sendExit,
  silenceWarnings,
  toMarchEpochMs,
} from "../support/visitHelpers";

silenceWarnings();

let app;

const listEvents = () => app.device.state.events;

async function removeEventAndOpenApp() {
  app.device.calendar.removeEvent(listEvents()[0].id);
  await app.services.handleForeground();
}

beforeEach(async () => {
  app = await createTestApp();
  await app.services.enableCalendarSync("personal");
});

test("an open visit's event ends one hour after its start", async () => {
  await sendEnter(app, "09:00");
  expect(listEvents()).toMatchObject([
    {
      calendarId: "personal",
      title: "Office: King’s Cross",
      startMs: toMarchEpochMs("09:00"),
      endMs: toMarchEpochMs("10:00"),
    },
  ]);
});

describe("the event of a closed visit", () => {
  beforeEach(async () => {
    await sendEnter(app, "09:00");
    await sendExit(app, "17:00");
  });

  test("ends at the exit", () => {
    expect(listEvents()).toMatchObject([{ id: "event-1", endMs: toMarchEpochMs("17:00") }]);
  });

  test("follows an edit", async () => {
    const [visit] = app.services.listVisits("2027-03-01");
    app.services.saveVisit({ ...visit, end: toTimestamp("2027-03-01T16:00") });
    await app.services.waitForSync();
    expect(listEvents()).toMatchObject([{ id: "event-1", endMs: toMarchEpochMs("16:00") }]);
  });

  test("follows a renamed office", async () => {
    app.services.saveOffice({ ...MAIN_OFFICE, id: 1, name: "HQ" });
    await app.services.waitForSync();
    expect(listEvents()).toMatchObject([{ title: "Office: HQ" }]);
  });

  test("is removed with the visit", async () => {
    app.services.deleteVisit(1);
    await app.services.waitForSync();
    expect(listEvents()).toEqual([]);
  });

  test("returns with the restored visit", async () => {
    app.services.deleteVisit(1);
    await app.services.waitForSync();
    app.services.restoreVisit(1);
    await app.services.waitForSync();
    expect(listEvents()).toHaveLength(1);
  });

  test("is re-created after one deletion in the calendar", async () => {
    await removeEventAndOpenApp();
    expect(listEvents()).toMatchObject([{ id: "event-2", endMs: toMarchEpochMs("17:00") }]);
  });

  test("stays deleted after a second deletion, even when the visit changes", async () => {
    await removeEventAndOpenApp();
    restartProcess(app);
    await removeEventAndOpenApp();
    await sendEnter(app, "17:01");
    expect(listEvents()).toEqual([]);
  });

  test("is still re-created after a failed attempt", async () => {
    jest.spyOn(app.device.calendar, "createEvent").mockRejectedValueOnce(new Error("Busy"));
    await removeEventAndOpenApp();
    await app.services.handleForeground();
    expect(listEvents()).toHaveLength(1);
  });

  test("is not taken for missing when its update rejects", async () => {
    jest.spyOn(app.device.calendar, "updateEvent").mockRejectedValueOnce(new Error("Busy"));
    await sendEnter(app, "17:01");
    await sendEnter(app, "17:02");
    expect(listEvents()).toMatchObject([{ id: "event-1", endMs: toMarchEpochMs("10:00") }]);
  });

  test("is not duplicated when its calendar is hidden and lists nothing", async () => {
    jest.spyOn(app.device.calendar, "listEvents").mockResolvedValue([]);
    await app.services.handleForeground();
    expect(listEvents()).toHaveLength(1);
  });
});

describe("a crash between creating an event and storing its id", () => {
  beforeEach(async () => {
    const { createEvent } = app.device.calendar;
    jest.spyOn(app.device.calendar, "createEvent").mockImplementationOnce(async (...args) => {
      await createEvent(...args);
      throw new Error("Process ended");
    });
    await sendEnter(app, "09:00");
    restartProcess(app);
  });

  test("leaves no duplicate", async () => {
    await sendExit(app, "17:00");
    expect(listEvents()).toMatchObject([{ id: "event-1", endMs: toMarchEpochMs("17:00") }]);
  });

  test("leaves no event once the visit is deleted", async () => {
    app.services.deleteVisit(1);
    await app.services.waitForSync();
    expect(listEvents()).toEqual([]);
  });

  test("leaves no event in the old calendar once another is chosen", async () => {
    await app.services.enableCalendarSync("work");
    await app.services.waitForSync();
    expect(listEvents()).toMatchObject([{ calendarId: "work" }]);
  });
});

test("a visit deleted while its event is being created leaves no event", async () => {
  const { createEvent } = app.device.calendar;
  jest.spyOn(app.device.calendar, "createEvent").mockImplementationOnce((...args) => {
    app.services.deleteVisit(1);
    return createEvent(...args);
  });
  await sendEnter(app, "09:00");
  await app.services.waitForSync();
  expect(listEvents()).toEqual([]);
});

test("one visit's failure does not stop the next visit's event", async () => {
  const { createEvent } = app.device.calendar;
  jest
    .spyOn(app.device.calendar, "createEvent")
    .mockImplementation((calendarId, details) =>
      details.startMs === toMarchEpochMs("01:00")
        ? Promise.reject(new Error("Invalid event"))
        : createEvent(calendarId, details),
    );
  addVisit(app, "2027-03-01T01:00", "2027-03-01T02:00");
  addVisit(app, "2027-03-01T03:00", "2027-03-01T04:00");
  await app.services.waitForSync();
  expect(listEvents()).toMatchObject([{ startMs: toMarchEpochMs("03:00") }]);
});
