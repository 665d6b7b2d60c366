import {
  DISTANT_OFFICE,
  MAIN_OFFICE,
  createTestApp,
  getDay,
  sendEvent,
  toTimestamp,
  readAllRows,
} from "../support/createTestApp";
import {
  listNotificationTitles,
  restartProcess,
  sendEnter,
  sendExit,
  setMarchTime,
  summarizeVisits,
} from "../support/visitHelpers";

let app;

beforeEach(async () => {
  app = await createTestApp({ offices: [MAIN_OFFICE, DISTANT_OFFICE] });
});

describe("enter and exit", () => {
  test("an enter opens an auto visit", async () => {
    await sendEnter(app, "09:12");
    expect(app.services.getTodayOverview().openVisit).toMatchObject({
      officeId: 1,
      source: "auto",
    });
  });

  test("an enter stores the time of the last detection", async () => {
    await sendEnter(app, "09:12");
    await sendEnter(app, "11:00");
    expect(app.services.getSettings().lastDetectedMs).toBe(Date.parse("2027-03-01T09:12"));
  });

  test("exits for the other regions leave the open visit untouched", async () => {
    app.device.geofencing.moveTo(MAIN_OFFICE);
    setMarchTime(app, "11:00");
    await app.services.handleForeground();
    expect(summarizeVisits(app)).toEqual(["office-1 08:00–open"]);
  });

  test("enter, enter, exit gives one visit and one arrival notification", async () => {
    await sendEnter(app, "09:00");
    await sendEnter(app, "10:00");
    await sendExit(app, "17:00");
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–17:00"]);
    expect(listNotificationTitles(app)).toEqual(["Arrived at King’s Cross", "Left King’s Cross"]);
  });

  test("an enter for another office that precedes the exit ends the open visit", async () => {
    await sendEnter(app, "09:00");
    await sendEnter(app, "13:00", { officeId: 2 });
    await sendExit(app, "13:01");
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–13:00", "office-2 13:00–open"]);
  });

  test("the visit ends at its exit when the app next runs the following morning", async () => {
    await sendEnter(app, "09:00");
    await sendExit(app, "17:00");
    setMarchTime(app, "2 08:00");
    restartProcess(app);
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–17:00"]);
  });

  test("an exit delivered the following morning ends the visit at its timestamp", async () => {
    await sendEnter(app, "09:00");
    setMarchTime(app, "2 08:00");
    const timestamp = toTimestamp("2027-03-01T17:00");
    await app.services.handleGeofenceEvent({ regionId: "office-1", type: "exit", timestamp });
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–17:00"]);
  });

  test("overlapping handlers apply their events in order", async () => {
    await Promise.all([
      sendEnter(app, "09:00"),
      sendEnter(app, "09:00"),
      sendExit(app, "12:00"),
      sendEnter(app, "13:00", { officeId: 2 }),
    ]);
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–12:00", "office-2 13:00–open"]);
  });
});

describe("ignored events", () => {
  const validEvent = { regionId: "office-1", type: "enter", timestamp: "2027-03-01T09:00:00Z" };

  test.each([
    ["no event", undefined],
    ["an exit with no open visit", { ...validEvent, type: "exit" }],
    ["an unknown office", { ...validEvent, regionId: "office-99" }],
    ["a missing regionId", { ...validEvent, regionId: undefined }],
    ["an unknown type", { ...validEvent, type: "dwell" }],
    ["a numeric timestamp", { ...validEvent, timestamp: 1803891600000 }],
    ["a timestamp on 30 February", { ...validEvent, timestamp: "2027-02-30T09:00:00Z" }],
  ])("%s changes nothing", async (description, event) => {
    const expectedTables = readAllRows(app);
    await app.services.handleGeofenceEvent(event);
    expect(readAllRows(app)).toEqual(expectedTables);
  });

  test("an enter for a deleted office opens no visit", async () => {
    app.services.deleteOffice(1);
    await sendEnter(app, "09:00");
    expect(summarizeVisits(app)).toEqual([]);
  });

  test.each([
    ["exit", 1],
    ["enter", 2],
  ])("an %s for office %i older than the open visit's start is ignored", async (type, officeId) => {
    await sendEnter(app, "09:00");
    await sendEvent(app, type, "2027-03-01T08:59", { officeId });
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–open"]);
  });

  test("an enter delivered again after the exit does not reopen the visit", async () => {
    await sendEnter(app, "09:00");
    await sendExit(app, "17:00");
    await sendEnter(app, "09:00");
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–17:00"]);
  });
});

describe("presence", () => {
  beforeEach(async () => {
    await sendEnter(app, "09:00");
    setMarchTime(app, "12:00");
  });

  test("a repeated enter in a new process does not undo endOpenVisit", async () => {
    app.services.endOpenVisit();
    restartProcess(app);
    await sendEnter(app, "12:01");
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–12:00"]);
  });

  test("a repeated enter does not undo the deletion of the open visit", async () => {
    app.services.deleteVisit(1);
    await sendEnter(app, "14:00");
    expect(summarizeVisits(app)).toEqual([]);
  });

  test.each([
    ["the office's exit", () => sendExit(app, "13:00"), "14:00"],
    ["an enter for a distant office", () => sendEnter(app, "13:00", { officeId: 2 }), "14:00"],
    ["midnight with no open visit", () => {}, "2 00:00"],
  ])("ends with %s", async (description, endPresence, enterTime) => {
    app.services.endOpenVisit();
    await endPresence();
    await sendEnter(app, enterTime);
    expect(summarizeVisits(app).at(-1)).toBe(`office-1 ${enterTime}–open`);
  });

  test("outlasts midnight while the visit is open", async () => {
    setMarchTime(app, "2 00:10");
    app.services.endOpenVisit();
    await sendEnter(app, "2 00:20");
    expect(app.services.getTodayOverview().openVisit).toBeNull();
  });
});

describe("debounce", () => {
  beforeEach(async () => {
    await sendEnter(app, "09:00");
    await sendExit(app, "12:00");
  });

  test("an enter exactly EXIT_DEBOUNCE_MS after the exit reopens the visit", async () => {
    await sendEnter(app, "12:05");
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–open"]);
  });

  test("an enter later than EXIT_DEBOUNCE_MS opens a new visit", async () => {
    await sendEnter(app, "12:05:01");
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–12:00", "office-1 12:05–open"]);
  });

  test("an enter in a new process reopens the visit with no further notification", async () => {
    restartProcess(app);
    await sendEnter(app, "12:03");
    expect(listNotificationTitles(app)).toEqual(["Arrived at King’s Cross"]);
  });

  test("an enter reopens the visit although another office was entered in between", async () => {
    await sendEnter(app, "12:01", { officeId: 2 });
    await sendEnter(app, "12:02");
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–open", "office-2 12:01–12:02"]);
  });

  test("a visit that the user edited is not reopened", async () => {
    const [visit] = app.services.listVisits("2027-03-01");
    app.services.saveVisit({ ...visit, start: toTimestamp("2027-03-01T08:30") });
    await sendEnter(app, "12:03");
    expect(summarizeVisits(app)).toEqual(["office-1 08:30–12:00", "office-1 12:03–open"]);
  });

  test("a deleted visit is not reopened", async () => {
    app.services.deleteVisit(1);
    await sendEnter(app, "12:03");
    expect(summarizeVisits(app)).toEqual(["office-1 12:03–open"]);
  });

  test("alternating events give one visit, calendar event and departure", async () => {
    await app.services.enableCalendarSync("personal");
    for (let hour = 12; hour < 17; hour += 1) {
      await sendEnter(app, `${hour}:02`);
      await sendExit(app, `${hour + 1}:00`);
    }
    expect(getDay(app, "2027-03-01").minutes).toBe(480);
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–17:00"]);
    expect(app.device.state.events).toHaveLength(1);
    expect(listNotificationTitles(app)).toEqual(["Arrived at King’s Cross", "Left King’s Cross"]);
  });
});
