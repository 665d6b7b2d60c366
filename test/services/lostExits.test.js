import {
  MAIN_OFFICE,
  OVERLAPPING_OFFICE,
  createTestApp,
  getDay,
  toTimestamp,
} from "../support/createTestApp";
import { sendEnter, sendExit, setMarchTime, summarizeVisits } from "../support/visitHelpers";

const INITIAL_STATE = { isInitialState: true };

let app;

beforeEach(async () => {
  app = await createTestApp({ offices: [MAIN_OFFICE, OVERLAPPING_OFFICE], position: null });
});

describe("16-hour limit", () => {
  beforeEach(() => sendEnter(app, "2 09:12"));

  test("leaves a visit of exactly 16 hours open", () => {
    setMarchTime(app, "3 01:12");
    expect(summarizeVisits(app)).toEqual(["office-1 2 09:12–open"]);
  });

  test("is applied before a read", () => {
    setMarchTime(app, "3 01:13");
    expect(app.services.getTodayOverview()).toMatchObject({
      openVisit: null,
      flaggedVisit: { minutes: 16 * 60 },
    });
  });

  test.each(["3 09:00", "16 09:00"])("is applied before an enter at %s", async (time) => {
    await sendEnter(app, time);
    expect(summarizeVisits(app)).toEqual([
      "office-1 2 09:12–3 01:12 flagged",
      `office-1 ${time}–open`,
    ]);
  });

  test("gives the flagged visit minutes on its start date only", () => {
    setMarchTime(app, "3 08:00");
    expect(getDay(app, "2027-03-02").isAttended).toBe(true);
    expect(getDay(app, "2027-03-03").minutes).toBe(0);
  });

  test("gives the next date its minutes once the user sets the end", () => {
    setMarchTime(app, "3 08:00");
    const { flaggedVisit } = app.services.getTodayOverview();
    app.services.saveVisit({ ...flaggedVisit, end: toTimestamp("2027-03-03T01:05") });
    expect(app.services.getTodayOverview()).toMatchObject({
      flaggedVisit: null,
      day: { minutes: 65 },
    });
  });
});

describe("review flag", () => {
  test.each([
    ["12 hours across midnight", "20:00", "2 08:00", ""],
    ["over 12 hours across midnight", "20:00", "2 08:01", " flagged"],
    ["15 hours on one date", "08:00", "23:00", ""],
    ["15 hours ending at midnight", "09:00", "2 00:00", ""],
  ])("a visit of %s", async (description, start, end, expectedFlag) => {
    await sendEnter(app, start);
    await sendExit(app, end);
    expect(summarizeVisits(app)).toEqual([`office-1 ${start}–${end}${expectedFlag}`]);
  });

  test("an initial-state exit flags the visit", async () => {
    await sendEnter(app, "09:00");
    await sendExit(app, "20:00", INITIAL_STATE);
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–20:00 flagged"]);
  });

  test("initial-state exits for two overlapping offices flag one visit", async () => {
    await sendEnter(app, "09:00", { officeId: 2 });
    await sendEnter(app, "09:01");
    await sendExit(app, "20:00", INITIAL_STATE);
    await sendExit(app, "20:00", { ...INITIAL_STATE, officeId: 2 });
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–20:00 flagged"]);
  });

  test("a flagged visit schedules no departure notification", async () => {
    await sendEnter(app, "20:00");
    await sendExit(app, "2 09:00");
    expect(app.device.notifications.listPending()).toEqual([]);
  });

  test.each([
    ["an initial-state exit", "2 06:00", INITIAL_STATE],
    ["a long overnight stay", "2 09:00", {}],
  ])("a debounce reopen clears the flag of %s", async (description, time, options) => {
    await sendEnter(app, "20:00");
    await sendExit(app, time, options);
    await sendEnter(app, time);
    expect(summarizeVisits(app)).toEqual(["office-1 20:00–open"]);
  });
});

describe("an arrival hidden by a lost exit", () => {
  test("ends the flagged visit and starts a new one", async () => {
    await sendEnter(app, "2 17:30");
    await sendEnter(app, "3 09:00");
    await sendExit(app, "3 17:00");
    expect(getDay(app, "2027-03-03").minutes).toBe(480);
    expect(summarizeVisits(app)).toEqual([
      "office-1 2 17:30–3 09:00 flagged",
      "office-1 3 09:00–3 17:00",
    ]);
  });

  test("is notified at once if the earlier visit is certain to be flagged", async () => {
    await sendEnter(app, "2 17:30");
    await sendEnter(app, "3 09:00");
    expect(app.device.notifications.listDelivered().at(-1).body).toMatch(/^In since 09:00/);
  });

  test("uses the first repeated enter on the later date", async () => {
    await sendEnter(app, "2 23:00");
    await sendEnter(app, "3 09:00");
    await sendEnter(app, "3 10:00");
    await sendExit(app, "3 17:00");
    expect(summarizeVisits(app).at(-1)).toBe("office-1 3 09:00–3 17:00");
  });

  test("is not inferred from a repeated enter during a night shift", async () => {
    await sendEnter(app, "22:00");
    await sendEnter(app, "2 02:00");
    await sendExit(app, "2 06:00");
    expect(summarizeVisits(app)).toEqual(["office-1 22:00–2 06:00"]);
  });

  test("is not inferred from a duplicate enter just after midnight", async () => {
    await sendEnter(app, "23:59");
    await sendEnter(app, "2 00:01");
    setMarchTime(app, "2 18:00");
    expect(summarizeVisits(app)).toEqual(["office-1 23:59–2 15:59 flagged"]);
  });

  test("counts when its enter reopens the earlier visit through the debounce", async () => {
    await sendEnter(app, "2 17:30");
    await sendExit(app, "3 08:58", INITIAL_STATE);
    await sendEnter(app, "3 09:00");
    await sendExit(app, "3 17:00");
    expect(getDay(app, "2027-03-03").minutes).toBe(480);
  });

  test.each(["2 17:30", "2 22:00"])(
    "counts when it passes through an overlapping office after a visit from %s",
    async (start) => {
      await sendEnter(app, start);
      await sendEnter(app, "3 09:00", { officeId: 2 });
      await sendEnter(app, "3 09:01");
      await sendExit(app, "3 09:02", { officeId: 2 });
      await sendExit(app, "3 17:00");
      expect(summarizeVisits(app)).toEqual([
        `office-1 ${start}–3 09:00 flagged`,
        "office-1 3 09:00–3 17:00",
      ]);
    },
  );

  test("is discarded when the user moves the open visit's start past it", async () => {
    await sendEnter(app, "2 23:00");
    await sendEnter(app, "3 09:00");
    setMarchTime(app, "3 09:30");
    app.services.saveVisit({ id: 1, officeId: 1, start: toTimestamp("2027-03-03T09:10") });
    setMarchTime(app, "4 08:00");
    expect(summarizeVisits(app)).toEqual(["office-1 3 09:10–4 01:10 flagged"]);
  });

  test("opens a visit after the user has ended the open visit on the date before", async () => {
    await sendEnter(app, "2 17:30");
    setMarchTime(app, "3 07:00");
    const { openVisit } = app.services.getTodayOverview();
    app.services.saveVisit({ ...openVisit, end: toTimestamp("2027-03-02T19:00") });
    await sendEnter(app, "3 09:00");
    expect(summarizeVisits(app)).toEqual(["office-1 2 17:30–2 19:00", "office-1 3 09:00–open"]);
  });
});
