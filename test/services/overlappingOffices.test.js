import {
  MAIN_OFFICE,
  OVERLAPPING_OFFICE,
  addVisit,
  createTestApp,
  getDay,
} from "../support/createTestApp";
import {
  listNotificationTitles,
  sendEnter,
  sendExit,
  setMarchTime,
  summarizeVisits,
} from "../support/visitHelpers";

const ANNEX = { officeId: 2 };

let app;

beforeEach(async () => {
  app = await createTestApp({ offices: [MAIN_OFFICE, OVERLAPPING_OFFICE], position: null });
  await sendEnter(app, "09:00");
});

describe("on an enter", () => {
  const EXPECTED_SWITCH = ["office-1 09:00–11:00", "office-2 11:00–open"];

  test("the current office stays if its centre is nearest", async () => {
    app.device.state.position = MAIN_OFFICE;
    await sendEnter(app, "11:00", ANNEX);
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–open"]);
  });

  test.each([
    ["its centre is nearest", () => Promise.resolve(OVERLAPPING_OFFICE)],
    ["there is no position", () => Promise.resolve(null)],
    ["the position request rejects", () => Promise.reject(new Error("Location unavailable"))],
  ])("the entered office wins if %s", async (description, getRecentPosition) => {
    app.device.location.getRecentPosition = getRecentPosition;
    await sendEnter(app, "11:00", ANNEX);
    expect(summarizeVisits(app)).toEqual(EXPECTED_SWITCH);
  });

  test("an office deleted while the position is read gets no visit", async () => {
    app.device.state.position = MAIN_OFFICE;
    app.device.location.getRecentPosition = async () => {
      app.services.deleteOffice(2);
      return null;
    };
    await sendEnter(app, "11:00", ANNEX);
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–open"]);
  });

  test("within the debounce of the other office's exit, the day continues", async () => {
    await sendExit(app, "10:58");
    await sendEnter(app, "11:00", ANNEX);
    expect(summarizeVisits(app)).toEqual(EXPECTED_SWITCH);
    expect(listNotificationTitles(app)).toEqual(["Arrived at King’s Cross"]);
  });
});

describe("on an exit while inside the other office", () => {
  beforeEach(async () => {
    await sendEnter(app, "09:01", ANNEX);
    await sendExit(app, "09:10", ANNEX);
  });

  test("the day continues there", async () => {
    await sendExit(app, "17:30");
    expect(getDay(app, "2027-03-01").minutes).toBe(510);
  });

  test("the switch sends no notification", () => {
    expect(listNotificationTitles(app)).toEqual(["Arrived at King’s Cross"]);
  });
});

describe("a stay of under 5 minutes", () => {
  test("on arrival joins the following visit", async () => {
    await sendEnter(app, "09:04", ANNEX);
    expect(summarizeVisits(app)).toEqual(["office-2 09:00–open"]);
  });

  test("in the middle of a visit joins that visit", async () => {
    await sendEnter(app, "12:00", ANNEX);
    await sendExit(app, "12:04", ANNEX);
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–open"]);
  });

  test("on departure joins the previous visit", async () => {
    await sendEnter(app, "17:00", ANNEX);
    await sendExit(app, "17:01");
    await sendExit(app, "17:03", ANNEX);
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–17:03"]);
  });

  test("joins a flagged previous visit", async () => {
    await sendEnter(app, "09:01", ANNEX);
    await sendExit(app, "2 00:30", ANNEX);
    await sendExit(app, "2 00:30");
    expect(summarizeVisits(app)).toEqual(["office-2 09:00–2 00:30 flagged"]);
  });

  test("keeps its own visit if joining would overlap a manual visit", async () => {
    await sendEnter(app, "12:00", ANNEX);
    setMarchTime(app, "12:02");
    addVisit(app, "2027-03-01T12:00", "2027-03-01T12:02");
    await sendExit(app, "12:04", ANNEX);
    expect(summarizeVisits(app)).toEqual([
      "office-1 09:00–12:00",
      "office-2 12:00–12:04",
      "office-1 12:00–12:02",
      "office-1 12:04–open",
    ]);
  });

  test("leaves no calendar event", async () => {
    await app.services.enableCalendarSync("personal");
    await sendEnter(app, "12:00", ANNEX);
    await sendExit(app, "12:04", ANNEX);
    expect(app.device.state.events.map(({ title }) => title)).toEqual(["Office: King’s Cross"]);
  });
});

test("a stay of exactly 5 minutes keeps its own visit", async () => {
  await sendEnter(app, "09:05", ANNEX);
  expect(summarizeVisits(app)).toEqual(["office-1 09:00–09:05", "office-2 09:05–open"]);
});

test("deleting the current office continues the day in the other", async () => {
  await sendEnter(app, "10:00", ANNEX);
  setMarchTime(app, "12:00");
  app.services.deleteOffice(2);
  expect(summarizeVisits(app).slice(1)).toEqual(["office-2 10:00–12:00", "office-1 12:00–open"]);
});
