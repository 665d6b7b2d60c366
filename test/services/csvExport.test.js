import Papa from "papaparse";

import { createLondonApp, setToday } from "../support/createLondonApp";
import { MAIN_OFFICE, addVisit, sendEvent } from "../support/createTestApp";

let app;

beforeEach(async () => {
  app = await createLondonApp("2027-03-01");
  setToday(app, "2027-03-17");
});

async function exportFile() {
  await app.services.exportCsv();
  return app.device.state.sharedFiles.at(-1);
}

const exportLines = async () => (await exportFile()).text.split("\r\n").slice(1);

async function exportOfficeCell(name) {
  app.services.saveOffice({ ...MAIN_OFFICE, id: 1, name });
  addVisit(app, "2027-03-02T09:00Z", "2027-03-02T17:00Z");
  return Papa.parse((await exportFile()).text, { header: true }).data[0].Office;
}

test("shares a dated file with a byte order mark and a header", async () => {
  expect(await exportFile()).toEqual({
    name: "tallyday-2027-03-17.csv",
    mimeType: "text/csv",
    text: "\uFEFFDate,Day type,Counted,Office,Arrival,Departure,Minutes,Source,Note\r\n",
  });
});

test("writes a row for each visit, in order", async () => {
  await sendEvent(app, "enter", "2027-03-18T09:12Z");
  await sendEvent(app, "exit", "2027-03-18T12:00Z");
  addVisit(app, "2027-03-18T08:00Z", "2027-03-18T08:30Z");
  addVisit(app, "2027-03-02T09:00Z", "2027-03-02T09:45Z");
  expect(await exportLines()).toEqual([
    "2027-03-02,Working day,No,King’s Cross,09:00,09:45,45,Manual,",
    "2027-03-18,Working day,Yes,King’s Cross,08:00,08:30,30,Manual,",
    "2027-03-18,Working day,Yes,King’s Cross,09:12,12:00,168,Auto,",
  ]);
});

test("writes a row for each day counted, excluded or off without a visit", async () => {
  app.services.saveDayOverride({ date: "2027-03-02", forceCounted: true });
  app.services.saveDayOverride({ date: "2027-03-03", forceCounted: false });
  app.services.saveDayOverride({ date: "2027-03-04", type: "pto" });
  app.services.saveDayOverride({ date: "2027-03-05", type: "nonworking" });
  app.services.addHolidays({ startDate: "2027-03-26", name: "Good Friday" });
  expect(await exportLines()).toEqual([
    "2027-03-02,Working day,Yes,,,,,Manual,Counted by hand",
    "2027-03-03,Working day,No,,,,,Manual,Excluded by hand",
    "2027-03-04,PTO,No,,,,,,",
    "2027-03-05,Non-working day,No,,,,,,",
    "2027-03-26,Holiday,No,,,,,,Good Friday",
  ]);
});

test("writes both days of a visit past midnight", async () => {
  addVisit(app, "2027-03-02T22:00Z", "2027-03-03T06:00Z");
  expect(await exportLines()).toEqual([
    "2027-03-02,Working day,Yes,King’s Cross,22:00,06:00,480,Manual,Left the next day",
    "2027-03-03,Working day,Yes,,,,,,Visit began the day before",
  ]);
});

test.each([
  ["2027-03-18T12:00Z", "Still in the office"],
  ["2027-03-19T12:00Z", "Departure not confirmed"],
])("writes no departure for a visit with no exit by %s", async (now, note) => {
  await sendEvent(app, "enter", "2027-03-18T09:12Z");
  app.device.clock.setNow(now);
  expect(await exportLines()).toEqual([
    `2027-03-18,Working day,Yes,King’s Cross,09:12,,,Auto,${note}`,
  ]);
});

test("writes the local times of a visit abroad, before tracking began", async () => {
  const times = { start: "2027-01-11T07:00+08:00", end: "2027-01-11T17:00+08:00" };
  app.services.saveVisit({ officeId: 1, ...times });
  expect(await exportLines()).toEqual([
    "2027-01-11,Working day,Yes,King’s Cross,07:00,17:00,600,Manual,",
  ]);
});

test("labels the visits of a deleted office", async () => {
  addVisit(app, "2027-03-02T09:00Z", "2027-03-02T17:00Z");
  app.services.deleteOffice(1);
  expect(await exportLines()).toEqual([expect.stringContaining(",(deleted office),")]);
});

test("keeps accents, commas and quotes", async () => {
  expect(await exportOfficeCell('Zürich, "HQ" 東京')).toBe('Zürich, "HQ" 東京');
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1\n+1"])("escapes the formula %j", async (name) => {
  expect(await exportOfficeCell(name)).toBe(`'${name}`);
});
