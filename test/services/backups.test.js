import BACKUP from "../fixtures/backupVersion1.json";
import { exportBackupText, pickBackupText, restoreBackupText } from "../support/backupFiles";
import { createLondonApp, expectRefusal, setToday } from "../support/createLondonApp";
import {
  MAIN_OFFICE,
  addVisit,
  createEmptyApp,
  getDay,
  sendEvent,
  readAllRows,
} from "../support/createTestApp";

const BACKUP_TEXT = JSON.stringify(BACKUP);

let app;

describe("restoring the version 1 fixture on a new phone", () => {
  beforeEach(async () => {
    app = await createEmptyApp({ now: BACKUP.exportedAt, timeZone: "Europe/London" });
  });

  test("first says what the file holds", async () => {
    expect(await pickBackupText(app, BACKUP_TEXT)).toMatchObject({
      exportedDate: "2027-03-17",
      backupCounts: { officeCount: 1, visitCount: 2, markedDayCount: 3, holidayCount: 2 },
      currentCounts: null,
    });
  });

  test("gives its months", async () => {
    await restoreBackupText(app, BACKUP_TEXT);
    expect([
      app.services.getMonthSummary("2027-03"),
      ...app.services.listMonthSnapshots(),
    ]).toMatchObject([
      { month: "2027-03", available: 21, target: 10, attended: 1 },
      { month: "2027-02", available: 19, target: 2, attended: 2 },
    ]);
  });

  test("keeps every field", async () => {
    await restoreBackupText(app, BACKUP_TEXT);
    expect(JSON.parse(await exportBackupText(app))).toEqual(BACKUP);
  });

  test("ignores unknown fields", async () => {
    const offices = BACKUP.offices.map((office) => ({ ...office, floor: 3 }));
    await restoreBackupText(app, JSON.stringify({ ...BACKUP, offices }));
    expect(JSON.parse(await exportBackupText(app))).toEqual(BACKUP);
  });

  test("completes onboarding", async () => {
    await restoreBackupText(app, BACKUP_TEXT);
    expect(app.services.getSettings().onboarded).toBe(true);
  });

  test("asks for the permissions that the phone lacks", async () => {
    app.device.state.permissions.foreground = "granted";
    await restoreBackupText(app, BACKUP_TEXT);
    expect(app.device.state.permissionRequests).toEqual(["background", "notifications"]);
  });

  test("registers the regions of the active offices", async () => {
    await restoreBackupText(app, BACKUP_TEXT);
    expect(app.device.state.regions).toMatchObject([{ regionId: "office-2" }]);
  });

  test("does not reuse an office id", async () => {
    await restoreBackupText(app, BACKUP_TEXT);
    expect(app.services.saveOffice(MAIN_OFFICE).id).toBe(3);
  });

  test("adds the public holidays since the backup to its ended months", async () => {
    setToday(app, "2030-01-15");
    await restoreBackupText(app, BACKUP_TEXT);
    expect(app.services.listMonthSnapshots()[0]).toMatchObject({ month: "2029-12", available: 19 });
  });

  test("accepts a byte order mark and indented CRLF lines", async () => {
    const text = `\uFEFF${JSON.stringify(BACKUP, null, 2).replaceAll("\n", "\r\n")}`;
    expect((await pickBackupText(app, text)).backupCounts.visitCount).toBe(2);
  });
});

describe("with existing data", () => {
  beforeEach(async () => {
    app = await createLondonApp("2027-03-17");
    addVisit(app, "2027-03-16T09:00Z", "2027-03-16T17:00Z");
  });

  test("a picked backup says what it would replace", async () => {
    const { currentCounts } = await pickBackupText(app, BACKUP_TEXT);
    expect(currentCounts).toMatchObject({ officeCount: 1, visitCount: 1 });
  });

  test("a cancelled picker returns null", async () => {
    expect(await app.services.pickBackup()).toBeNull();
  });

  test("a restore replaces the data", async () => {
    await restoreBackupText(app, BACKUP_TEXT);
    expect(app.services.listVisits("2027-03-16")).toEqual([]);
  });

  test("a restore that fails at its last write changes nothing", async () => {
    await app.services.waitForSync();
    const rowsBefore = readAllRows(app);
    const { runSync } = app.database;
    app.database.runSync = (source, parameters) => {
      if (source.includes("MonthSnapshot")) throw new Error("database or disk is full");
      return runSync(source, parameters);
    };
    await expect(restoreBackupText(app, BACKUP_TEXT)).rejects.toThrow("disk is full");
    expect(readAllRows(app)).toEqual(rowsBefore);
  });

  test("a restore turns calendar sync off", async () => {
    await app.services.enableCalendarSync("personal");
    await restoreBackupText(app, await exportBackupText(app));
    expect(app.services.getSettings().calendarSyncOn).toBe(false);
  });

  test("calendar sync duplicates no event after a restore", async () => {
    await app.services.enableCalendarSync("personal");
    await restoreBackupText(app, await exportBackupText(app));
    await app.services.enableCalendarSync("personal");
    await app.services.waitForSync();
    expect(app.device.state.events).toHaveLength(1);
  });

  test("an open visit goes on after a restore at the office", async () => {
    app.device.state.position = MAIN_OFFICE;
    await sendEvent(app, "enter", "2027-03-18T09:00Z");
    await restoreBackupText(app, await exportBackupText(app));
    await sendEvent(app, "exit", "2027-03-18T17:00Z");
    expect(app.services.listVisits("2027-03-18")).toMatchObject([{ minutes: 480 }]);
  });

  test("a visit edited to start after its repeated enter is restored", async () => {
    await sendEvent(app, "enter", "2027-03-18T22:00Z");
    await sendEvent(app, "enter", "2027-03-19T01:00Z");
    await sendEvent(app, "exit", "2027-03-19T06:00Z");
    const [{ id, end }] = app.services.listVisits("2027-03-18");
    app.services.saveVisit({ id, officeId: 1, start: "2027-03-19T02:00Z", end });
    await restoreBackupText(app, await exportBackupText(app));
    expect(getDay(app, "2027-03-19").minutes).toBe(240);
  });

  test("a visit dated in the previous century is restored", async () => {
    addVisit(app, "1999-12-31T09:00Z", "1999-12-31T17:00Z");
    await restoreBackupText(app, await exportBackupText(app));
    expect(getDay(app, "1999-12-31").minutes).toBe(480);
  });
});

describe("a refused backup changes nothing and names the cause", () => {
  beforeAll(async () => {
    app = await createLondonApp("2027-03-17");
  });

  const expectFileRefusal = (text, pattern, sizeBytes) =>
    expectRefusal(app, () => pickBackupText(app, text, sizeBytes), "file", pattern);

  test("a file over 20 MB", () => expectFileRefusal(BACKUP_TEXT, /20 MB/, 20 * 1024 * 1024 + 1));

  test.each(["", "null", "[]", '{"name":"app"}', "Date,Day type\r\n", "BEGIN:VCALENDAR"])(
    "the text %j",
    (text) => expectFileRefusal(text, /isn’t a Tallyday backup/),
  );

  test("a truncated file", () => expectFileRefusal(BACKUP_TEXT.slice(0, -1), /incomplete/));

  const [visit] = BACKUP.visits;
  const [policy] = BACKUP.policies;
  const office = BACKUP.offices[1];
  const openVisit = { ...visit, end: null };
  const elevenOffices = Array.from({ length: 11 }, (_, index) => ({ ...office, id: index + 1 }));

  test.each([
    ["a newer version", { version: 2, visits: "compressed" }, /newer version/],
    ["a missing list", { visits: undefined }, /visits is missing/],
    ["no policy", { policies: [] }, /policies is missing/],
    ["an invalid policy", { policies: [{ ...policy, value: 32 }] }, /policies\.0\.value/],
    ["two policies in a month", { policies: [policy, policy] }, /same effectiveFrom/],
    ["an invalid office", { offices: [{ ...office, id: 1, lat: 91 }, office] }, /offices\.0\.lat/],
    ["eleven offices", { offices: elevenOffices }, /more than 10 offices/],
    ["a repeated visit id", { visits: [visit, visit] }, /same id/],
    ["an unknown office", { visits: [{ ...visit, officeId: 9 }] }, /no office/],
    ["a time with no offset", { visits: [{ ...visit, start: "2027-02-02T09:00" }] }, /0\.start/],
    ["a reversed visit", { visits: [{ ...visit, end: "2027-02-02T08:00Z" }] }, /ends before/],
    ["a week-long visit", { visits: [{ ...visit, end: "2027-02-09T08:00Z" }] }, /two days/],
    ["two open visits", { visits: [openVisit, { ...openVisit, id: 2 }] }, /no end/],
    [
      "an impossible date",
      { holidays: [{ ...BACKUP.holidays[0], date: "2027-02-30" }] },
      /0\.date/,
    ],
    [
      "a date in 1027",
      { settings: { ...BACKUP.settings, trackingStartDate: "1027-02-01" } },
      /trackingStartDate/,
    ],
  ])("%s", (_, changes, pattern) =>
    expectFileRefusal(JSON.stringify({ ...BACKUP, ...changes }), pattern),
  );
});
