import {
  DISTANT_OFFICE,
  MAIN_OFFICE,
  createTestApp,
  getDay,
  toTimestamp,
  readAllRows,
} from "../support/createTestApp";
import { matchValidationError } from "../support/matchValidationError";
import {
  sendEnter,
  sendExit,
  setMarchTime,
  summarizeVisits,
  toMarchTime,
} from "../support/visitHelpers";

let app;

beforeEach(async () => {
  app = await createTestApp({
    offices: [MAIN_OFFICE, DISTANT_OFFICE],
    now: toMarchTime("5 18:00"),
  });
});

function saveVisit(start, end, fields) {
  const convertTime = (time) => time && toTimestamp(toMarchTime(time));
  const times = { start: convertTime(start), end: convertTime(end) };
  return app.services.saveVisit({ officeId: 1, ...times, ...fields });
}

describe("saveVisit", () => {
  test("returns the stored manual visit", () => {
    expect(saveVisit("09:00", "09:45")).toMatchObject({
      id: 1,
      officeName: "King’s Cross",
      date: "2027-03-01",
      minutes: 45,
      source: "manual",
    });
  });

  test.each([
    ["an end before the start", "17:00", "09:00", {}, "end"],
    ["an end equal to the start", "09:00", "09:00", {}, "end"],
    ["a missing start", undefined, "09:00", {}, "start"],
    ["a missing end", "09:00", undefined, {}, "end"],
    ["a future start", "5 18:01", "5 19:00", {}, "start"],
    ["a future end", "5 17:00", "5 18:01", {}, "end"],
    ["an end two dates later", "22:00", "3 01:00", {}, "end"],
    ["a missing office", "09:00", "10:00", { officeId: undefined }, "officeId"],
    ["an unknown office", "09:00", "10:00", { officeId: 99 }, "officeId"],
    ["an unknown visit id", "09:00", "10:00", { id: 99 }, "form"],
  ])("refuses %s and writes nothing", (description, start, end, fields, expectedField) => {
    const expectedTables = readAllRows(app);
    expect(() => saveVisit(start, end, fields)).toThrow(matchValidationError(expectedField));
    expect(readAllRows(app)).toEqual(expectedTables);
  });

  test("refuses a new visit to a deleted office", () => {
    app.services.deleteOffice(1);
    expect(() => saveVisit("09:00", "10:00")).toThrow(matchValidationError("officeId"));
  });

  test("edits an existing visit to a deleted office", () => {
    const { id } = saveVisit("09:00", "10:00");
    app.services.deleteOffice(1);
    expect(saveVisit("09:00", "11:00", { id }).minutes).toBe(120);
  });

  test("makes a detected visit manual when its times change", async () => {
    await sendEnter(app, "8 09:00");
    await sendExit(app, "8 17:00");
    expect(saveVisit("8 09:00", "8 16:00", { id: 1 }).source).toBe("manual");
  });

  test("keeps a detected visit auto when only its office changes", async () => {
    await sendEnter(app, "8 09:00");
    await sendExit(app, "8 17:00");
    expect(saveVisit("8 09:00", "8 17:00", { id: 1, officeId: 2 }).source).toBe("auto");
  });
});

describe("overlap", () => {
  beforeEach(() => saveVisit("09:00", "12:00"));

  test("in one office is refused with the other visit's times", () => {
    expect(() => saveVisit("11:59", "13:00")).toThrow("This overlaps your 09:00–12:00 visit");
  });

  test("does not include a visit that only touches", () => {
    expect(saveVisit("12:00", "13:00").id).toBe(2);
  });

  test("with another office is accepted", () => {
    expect(saveVisit("10:00", "11:00", { officeId: 2 }).id).toBe(2);
  });

  test("with a deleted visit is accepted", () => {
    app.services.deleteVisit(1);
    expect(saveVisit("10:00", "11:00").id).toBe(2);
  });
});

describe("the open visit", () => {
  beforeEach(async () => {
    await sendEnter(app, "8 09:00");
    setMarchTime(app, "8 12:00");
  });

  test("still closes on an exit after its start was edited", async () => {
    saveVisit("8 08:30", null, { id: 1 });
    await sendExit(app, "8 17:00");
    expect(summarizeVisits(app)).toEqual(["office-1 8 08:30–8 17:00"]);
  });

  test("cannot start more than 16 hours ago", () => {
    expect(() => saveVisit("7 19:59", null, { id: 1 })).toThrow(matchValidationError("start"));
  });

  test("cannot move to another office", () => {
    expect(() => saveVisit("8 09:00", null, { id: 1, officeId: 2 })).toThrow(
      matchValidationError("officeId"),
    );
  });

  test("cannot be overlapped by a manual visit", () => {
    expect(() => saveVisit("8 10:00", "8 11:00")).toThrow("This overlaps your 09:00–now visit");
  });

  test("stays ended after the user sets its end and the enter repeats", async () => {
    saveVisit("8 09:00", "8 11:00", { id: 1 });
    await sendEnter(app, "8 12:01");
    expect(summarizeVisits(app)).toEqual(["office-1 8 09:00–8 11:00"]);
  });

  test("is restored open while the phone is still there, however often", () => {
    app.services.deleteVisit(1);
    app.services.restoreVisit(1);
    app.services.restoreVisit(1);
    expect(summarizeVisits(app)).toEqual(["office-1 8 09:00–open"]);
  });

  test("is restored flagged after an exit", async () => {
    app.services.deleteVisit(1);
    await sendExit(app, "8 12:01");
    app.services.restoreVisit(1);
    expect(summarizeVisits(app)).toEqual(["office-1 8 09:00–8 12:01 flagged"]);
  });

  test("is restored with at most 16 hours", () => {
    app.services.deleteVisit(1);
    setMarchTime(app, "11 09:00");
    app.services.restoreVisit(1);
    expect(summarizeVisits(app)).toEqual(["office-1 8 09:00–9 01:00 flagged"]);
  });
});

describe("a deleted visit", () => {
  beforeEach(() => app.services.deleteVisit(saveVisit("09:00", "12:00").id));

  test("does not count", () => {
    expect(getDay(app, "2027-03-01").minutes).toBe(0);
  });

  test("cannot be edited", () => {
    expect(() => saveVisit("09:00", "13:00", { id: 1 })).toThrow(matchValidationError("form"));
  });

  test("counts again once restored", () => {
    app.services.restoreVisit(1);
    expect(getDay(app, "2027-03-01").minutes).toBe(180);
  });

  test("is not restored over a visit added since", () => {
    saveVisit("10:00", "11:00");
    expect(() => app.services.restoreVisit(1)).toThrow(matchValidationError("end"));
  });
});

test.each(["deleteVisit", "restoreVisit", "endOpenVisit"])(
  "%s changes nothing without such a visit",
  (useCaseName) => {
    const expectedTables = readAllRows(app);
    app.services[useCaseName](99);
    expect(readAllRows(app)).toEqual(expectedTables);
  },
);

describe("listVisits", () => {
  const countVisits = (dates) => dates.map((date) => app.services.listVisits(date).length);

  test("lists an overnight visit on both dates", () => {
    saveVisit("22:00", "2 06:00");
    expect(countVisits(["2027-03-01", "2027-03-02", "2027-03-03"])).toEqual([1, 1, 0]);
  });

  test("lists a flagged visit on its start date only", async () => {
    await sendEnter(app, "8 09:12");
    setMarchTime(app, "9 08:00");
    expect(countVisits(["2027-03-08", "2027-03-09"])).toEqual([1, 0]);
  });
});
