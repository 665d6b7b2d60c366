import { resolveVisitTimes } from "../../src/domain/visitForm";
import { createLondonApp, expectRefusal, setToday } from "../support/createLondonApp";
import { DISTANT_OFFICE, MAIN_OFFICE, addVisit, getDay, sendEvent } from "../support/createTestApp";

const TODAY = "2027-03-17";
const DATE = "2027-03-16";

let app;

beforeEach(async () => {
  app = await createLondonApp("2027-03-10", {}, { offices: [MAIN_OFFICE, DISTANT_OFFICE] });
  setToday(app, TODAY);
});

const addVisitOnDate = (startTime, endTime, officeId) =>
  addVisit(app, `${DATE}T${startTime}Z`, `${DATE}T${endTime}Z`, officeId);

describe("minutes", () => {
  test.each([
    ["09:59:59", false],
    ["10:00", true],
  ])("gives a visit from 09:00 to %s isAttended %s", (endTime, isAttended) => {
    addVisitOnDate("09:00", endTime);
    expect(getDay(app, DATE).isAttended).toBe(isAttended);
  });

  test("counts overlapping visits to two offices once", () => {
    addVisitOnDate("09:00", "09:40", 1);
    addVisitOnDate("09:10", "09:50", 2);
    expect(getDay(app, DATE).minutes).toBe(50);
  });

  test("sums visits that only touch", () => {
    addVisitOnDate("09:00", "09:30");
    addVisitOnDate("09:30", "10:00");
    expect(getDay(app, DATE).minutes).toBe(60);
  });

  test("ignores a deleted visit", () => {
    app.services.deleteVisit(addVisitOnDate("09:00", "17:00").id);
    addVisitOnDate("10:00", "10:45");
    expect(getDay(app, DATE).minutes).toBe(45);
  });

  test("counts an open visit up to now with no further event", async () => {
    await sendEvent(app, "enter", "2027-03-18T09:12Z");
    const attendedCounts = ["10:11", "10:12"].map((time) => {
      app.device.clock.setNow(`2027-03-18T${time}Z`);
      return app.services.getMonthSummary("2027-03").attended;
    });
    expect(attendedCounts).toEqual([0, 1]);
  });

  test("counts attendance on a non-working day", () => {
    addVisit(app, "2027-03-13T09:00Z", "2027-03-13T11:00Z");
    expect(app.services.getMonthSummary("2027-03")).toMatchObject({ attended: 1, available: 23 });
  });
});

describe("the count override", () => {
  test("counts a day without creating a visit", () => {
    app.services.saveDayOverride({ date: TODAY, forceCounted: true });
    expect(app.services.getDayDetail(TODAY)).toMatchObject({
      day: { isAttended: true },
      visits: [],
    });
  });

  test("excludes a day with enough minutes", () => {
    addVisitOnDate("09:00", "17:00");
    app.services.saveDayOverride({ date: DATE, forceCounted: false });
    expect(getDay(app, DATE)).toMatchObject({ minutes: 480, isAttended: false });
  });

  test("returns to automatic when set to null", () => {
    app.services.saveDayOverride({ date: TODAY, forceCounted: true });
    app.services.saveDayOverride({ date: TODAY, forceCounted: null });
    expect(getDay(app, TODAY)).toMatchObject({ forceCounted: null, isAttended: false });
  });

  test("is kept when another field changes", () => {
    app.services.saveDayOverride({ date: TODAY, forceCounted: true });
    app.services.saveDayOverride({ date: TODAY, type: "pto", planned: null });
    expect(getDay(app, TODAY)).toMatchObject({ type: "pto", forceCounted: true, planned: false });
  });

  test.each([
    [{ date: "2027-03-18", forceCounted: true }, "forceCounted", /future/],
    [{ date: DATE, planned: true }, "planned", /past/],
    [{ date: DATE, type: "sick" }, "type", /day type/],
    [{ date: "2027-02-30", type: "pto" }, "date", /date/],
    [{ date: "1027-03-16", type: "pto" }, "date", /date/],
  ])("refuses %j", (input, field, pattern) =>
    expectRefusal(app, () => app.services.saveDayOverride(input), field, pattern),
  );
});

describe("markDays", () => {
  test("marks only the working days of a selection as PTO", () => {
    const dates = ["2027-03-19", "2027-03-20", "2027-03-22"];
    app.services.markDays(dates, "pto");
    expect(dates.map((date) => getDay(app, date).type)).toEqual(["pto", "nonworking", "pto"]);
  });

  test("clears every field of an override", () => {
    app.services.saveDayOverride({ date: TODAY, type: "pto", forceCounted: true, planned: true });
    app.services.markDays([TODAY], "clear");
    expect(getDay(app, TODAY)).toMatchObject({
      type: "working",
      forceCounted: null,
      planned: false,
    });
  });

  test.each([
    [[DATE, "2027-03-18"], "office", "forceCounted", /future/],
    [["2027-03-20"], "planned", "date", /working day/],
    [[], "pto", "date", /date/],
  ])("refuses to mark %j as %s", (dates, mark, field, pattern) =>
    expectRefusal(app, () => app.services.markDays(dates, mark), field, pattern),
  );
});

describe("day status", () => {
  test.each([
    ["2027-03-09", "open"],
    ["2027-03-10", "missed"],
    ["2027-03-13", "nonworking"],
    [TODAY, "open"],
    ["2027-03-18", "open"],
  ])("of %s is %s when tracking began on 10 March", (date, status) => {
    expect(getDay(app, date).status).toBe(status);
  });

  test.each(["holiday", "pto", "nonworking"])("is attended on an attended %s day", (type) => {
    app.services.saveDayOverride({ date: DATE, type, forceCounted: true });
    expect(getDay(app, DATE).status).toBe("attended");
  });
});

describe("time", () => {
  async function visitSingaporeAndReturn() {
    app.device.clock.setTimeZone("Asia/Singapore");
    await sendEvent(app, "enter", "2027-05-11T09:00+08:00");
    await sendEvent(app, "exit", "2027-05-11T17:00+08:00");
    app.device.clock.setTimeZone("America/New_York");
    setToday(app, "2027-05-14");
  }

  test("keeps a visit on its local date after the phone changes zone", async () => {
    await visitSingaporeAndReturn();
    const minutes = ["2027-05-10", "2027-05-11"].map((date) => getDay(app, date).minutes);
    expect(minutes).toEqual([0, 480]);
  });

  test("edits a visit in the zone where it happened", async () => {
    await visitSingaporeAndReturn();
    const [visit] = app.services.listVisits("2027-05-11");
    const form = { date: "2027-05-11", startTime: "09:00", endTime: "18:00" };
    const times = resolveVisitTimes(form, visit, app.device.clock.getUtcOffsetMinutes);
    app.services.saveVisit({ id: visit.id, officeId: 1, ...times });
    expect(getDay(app, "2027-05-11").minutes).toBe(540);
  });

  test("counts elapsed time across a daylight saving change", () => {
    setToday(app, "2027-03-29");
    addVisit(app, "2027-03-27T22:00Z", "2027-03-28T06:00+01:00");
    const minutes = ["2027-03-27", "2027-03-28"].map((date) => getDay(app, date).minutes);
    expect(minutes).toEqual([120, 300]);
  });

  test("splits a visit between two months", () => {
    setToday(app, "2027-05-02");
    addVisit(app, "2027-04-30T22:00+01:00", "2027-05-01T06:00+01:00");
    expect(app.services.getMonthSummary("2027-04").days.at(-1).minutes).toBe(120);
    expect(app.services.getMonthSummary("2027-05").days[0].minutes).toBe(360);
  });

  test.each([
    ["2027-04-01T00:00+14:00", "2027-04-01T01:00+14:00"],
    ["2027-04-30T22:59-12:00", "2027-04-30T23:59-12:00"],
  ])("finds a visit at the edge of its month starting at %s", (start, end) => {
    setToday(app, "2027-05-02");
    app.services.saveVisit({ officeId: 1, start, end });
    expect(app.services.getMonthSummary("2027-04").attended).toBe(1);
  });
});

test("a week that spans two months adds up the days and goals of both", async () => {
  setToday(app, "2027-04-01");
  app.services.markDays(["2027-03-30", "2027-04-01"], "office");
  const { attended, goal } = app.services.getTodayOverview().week;
  expect([attended, goal]).toEqual([2, expect.closeTo(3)]);
});

test("a visit that reaches the next date only by a change of offset stays on its first date", () => {
  app.services.saveVisit({
    officeId: 1,
    start: `${DATE}T22:00+00:00`,
    end: `${TODAY}T00:30+01:00`,
  });
  expect([getDay(app, DATE).minutes, getDay(app, TODAY).minutes]).toEqual([90, 0]);
});
