import { addVisit, createTestApp, getDay, readAllRows } from "../support/createTestApp";
import {
  listNotificationTitles,
  sendEnter,
  setMarchTime,
  silenceWarnings,
  summarizeVisits,
} from "../support/visitHelpers";

silenceWarnings();

let app;

/**
 * Makes SQLite fail with SQLITE_FULL at `operation`. A small row would fit in a page that is
 * already allocated, so a trigger adds a large one, for which the page limit leaves no room.
 */
function fillDiskAt(operation) {
  app.database.execSync(`
    CREATE TABLE Padding (bytes BLOB);
    CREATE TRIGGER PadWrite AFTER ${operation} BEGIN
      INSERT INTO Padding VALUES (zeroblob(100000));
    END;
    PRAGMA max_page_count = 1;
  `);
}

beforeEach(async () => {
  app = await createTestApp();
});

test("a failed saveVisit throws and changes nothing", () => {
  fillDiskAt("INSERT ON Visit");
  const expectedTables = readAllRows(app);
  expect(() => addVisit(app, "2027-03-01T06:00", "2027-03-01T07:00")).toThrow();
  expect(readAllRows(app)).toEqual(expectedTables);
});

describe("a geofence event whose last write fails", () => {
  let expectedTables;

  beforeEach(async () => {
    fillDiskAt("UPDATE ON Settings");
    expectedTables = readAllRows(app);
    await expect(sendEnter(app, "09:00")).rejects.toThrow();
  });

  test("changes nothing", () => {
    expect(readAllRows(app)).toEqual(expectedTables);
  });

  test("tells the user", () => {
    expect(listNotificationTitles(app)).toEqual(["Couldn’t save your visit to King’s Cross"]);
  });

  test("does not stop a repeated enter from opening the visit once there is space", async () => {
    app.database.execSync("PRAGMA max_page_count = 10000");
    await sendEnter(app, "09:30");
    expect(summarizeVisits(app)).toEqual(["office-1 09:30–open"]);
  });
});

test("a read applies the 16-hour limit in memory when it cannot be stored", async () => {
  await sendEnter(app, "09:00");
  fillDiskAt("UPDATE ON Visit");
  setMarchTime(app, "2 12:00");
  expect(getDay(app, "2027-03-01").isAttended).toBe(true);
  expect(getDay(app, "2027-03-02").minutes).toBe(0);
});
