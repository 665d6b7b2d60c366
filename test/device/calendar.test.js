import * as Calendar from "expo-calendar/legacy";

import * as calendar from "../../src/device/calendar";

jest.mock("expo-calendar/legacy", () => ({
  ...jest.requireActual("expo-calendar/legacy"),
  getCalendarPermissionsAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getEventsAsync: jest.fn(),
  getEventAsync: jest.fn(),
  createEventAsync: jest.fn(),
  updateEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
}));

const EVENT = { title: "Office: Soho", notes: "marker", startMs: 1000, endMs: 2000 };
const EXPECTED_DETAILS = {
  title: "Office: Soho",
  notes: "marker",
  startDate: new Date(1000),
  endDate: new Date(2000),
  availability: "free",
  alarms: [],
};
const WORK_CALENDAR = { id: "1", title: "Work", color: "#173B8C", allowsModifications: true };

function failLookup(code) {
  Calendar.getEventAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => jest.resetAllMocks());

test("reads the permission", async () => {
  Calendar.getCalendarPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });

  expect(await calendar.getPermission()).toBe("denied");
});

test("requests the permission", async () => {
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ status: "granted" });

  expect(await calendar.requestPermission()).toBe("granted");
});

test("lists only event calendars, which needs no reminders permission", async () => {
  Calendar.getCalendarsAsync.mockResolvedValue([]);
  await calendar.listWritableCalendars();

  expect(Calendar.getCalendarsAsync).toHaveBeenCalledWith("event");
});

test("omits read-only calendars", async () => {
  Calendar.getCalendarsAsync.mockResolvedValue([{ ...WORK_CALENDAR, allowsModifications: false }]);

  expect(await calendar.listWritableCalendars()).toEqual([]);
});

test.each([
  [{ type: "caldav", name: "iCloud" }, "iCloud"],
  [{ type: "local", name: "Default" }, null],
  [{ type: "com.google", name: "sam@example.com", isLocalAccount: false }, "sam@example.com"],
  [{ type: "LOCAL", name: "Phone", isLocalAccount: true }, null],
])("maps the source %j to accountName %s", async (source, accountName) => {
  Calendar.getCalendarsAsync.mockResolvedValue([{ ...WORK_CALENDAR, source }]);

  expect(await calendar.listWritableCalendars()).toEqual([
    { id: "1", title: "Work", color: "#173B8C", accountName },
  ]);
});

test("omits events of calendars that were not requested", async () => {
  Calendar.getEventsAsync.mockResolvedValue([
    { id: "a", calendarId: "1", notes: "marker" },
    { id: "b", calendarId: "2", notes: "marker" },
  ]);

  expect(await calendar.listEvents({ calendarIds: ["1"], startMs: 0, endMs: 1000 })).toEqual([
    { id: "a", calendarId: "1", notes: "marker" },
  ]);
});

test("lists absent notes as an empty string", async () => {
  Calendar.getEventsAsync.mockResolvedValue([{ id: "a", calendarId: "1", notes: null }]);

  const [event] = await calendar.listEvents({ calendarIds: ["1"], startMs: 0, endMs: 1000 });
  expect(event.notes).toBe("");
});

test("creates a free event with no alarm", async () => {
  Calendar.createEventAsync.mockResolvedValue("a");

  expect(await calendar.createEvent("1", EVENT)).toBe("a");
  expect(Calendar.createEventAsync).toHaveBeenCalledWith("1", EXPECTED_DETAILS);
});

test("updates every field of an existing event", async () => {
  expect(await calendar.updateEvent("a", EVENT)).toBe(true);
  expect(Calendar.updateEventAsync).toHaveBeenCalledWith("a", EXPECTED_DETAILS);
});

test("deletes an existing event", async () => {
  await calendar.deleteEvent("a");

  expect(Calendar.deleteEventAsync).toHaveBeenCalledWith("a");
});

describe.each(["ERR_EVENT_NOT_FOUND", "E_EVENT_NOT_FOUND"])(
  "when the lookup fails with %s",
  (code) => {
    beforeEach(() => failLookup(code));

    test("updateEvent returns false", async () => {
      expect(await calendar.updateEvent("a", EVENT)).toBe(false);
    });

    test("deleteEvent resolves", async () => {
      Calendar.deleteEventAsync.mockRejectedValue(new Error("E_EVENT_NOT_DELETED"));

      await expect(calendar.deleteEvent("a")).resolves.toBeUndefined();
    });
  },
);

test.each([
  ["updateEvent", calendar.updateEvent],
  ["deleteEvent", calendar.deleteEvent],
])("%s rejects on any other lookup error", async (_name, changeEvent) => {
  failLookup("ERR_MISSING_PERMISSION");

  await expect(changeEvent("a", EVENT)).rejects.toThrow("ERR_MISSING_PERMISSION");
});

test("rejects when an existing event cannot be deleted", async () => {
  Calendar.deleteEventAsync.mockRejectedValue(new Error("E_EVENT_NOT_DELETED"));

  await expect(calendar.deleteEvent("a")).rejects.toThrow("E_EVENT_NOT_DELETED");
});
