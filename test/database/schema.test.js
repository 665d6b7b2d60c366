import { openMemoryDatabase } from "../../dev/openMemoryDatabase";
import { openRepositories } from "../../src/database";
import { MIGRATIONS } from "../../src/database/migrations";
import { UnsupportedSchemaError } from "../../src/database/schema";
import { createLondonApp, setToday } from "../support/createLondonApp";
import { addVisit, sendEvent, readAllRows } from "../support/createTestApp";

const getVersion = (database) => database.getFirstSync("PRAGMA user_version").user_version;

/** Returns an app with a closed visit, an open visit and an ended month. */
async function createPopulatedApp() {
  const app = await createLondonApp("2027-02-01");
  setToday(app, "2027-03-02");
  addVisit(app, "2027-03-01T09:00Z", "2027-03-01T17:00Z");
  await sendEvent(app, "enter", "2027-03-03T09:00Z");
  return app;
}

describe("opening a database", () => {
  test("migrates an empty one to the latest version", async () => {
    const database = await openMemoryDatabase();
    openRepositories(database);
    expect(getVersion(database)).toBe(MIGRATIONS.length);
  });

  test("keeps the rows of a current one", async () => {
    const app = await createPopulatedApp();
    const database = await openMemoryDatabase(app.database.serializeSync());
    openRepositories(database);
    expect(readAllRows({ database })).toEqual(readAllRows(app));
  });

  test("rolls back a migration that fails", async () => {
    const database = await openMemoryDatabase();
    database.execSync("CREATE TABLE Settings (id)");
    expect(() => openRepositories(database)).toThrow("already exists");
    expect([getVersion(database), readAllRows({ database })]).toEqual([0, { Settings: [] }]);
  });

  test("leaves a newer one unchanged, byte for byte", async () => {
    const database = await openMemoryDatabase();
    database.execSync(`CREATE TABLE Future (id); PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const bytes = database.serializeSync();
    expect(() => openRepositories(database)).toThrow(UnsupportedSchemaError);
    expect(Buffer.compare(database.serializeSync(), bytes)).toBe(0);
  });

  test("throws for a file that is not SQLite", async () => {
    const database = await openMemoryDatabase(new Uint8Array(4096).fill(7));
    expect(() => openRepositories(database)).toThrow("not a database");
  });
});

describe("constraints", () => {
  let database;

  beforeAll(async () => {
    ({ database } = await createPopulatedApp());
  });

  test.each([
    ["UPDATE Visit SET endMs = NULL, endOffsetMinutes = NULL", "UNIQUE"],
    ["UPDATE Visit SET endMs = startMs - 1 WHERE id = 1", "CHECK"],
    ["UPDATE Visit SET endOffsetMinutes = NULL WHERE id = 1", "CHECK"],
    ["UPDATE Visit SET source = 'imported'", "CHECK"],
    ["UPDATE Visit SET officeId = 9", "FOREIGN KEY"],
    ["UPDATE Office SET name = ''", "CHECK"],
    ["UPDATE Office SET radiusM = 99", "CHECK"],
    ["UPDATE Policy SET value = 0", "CHECK"],
    ["UPDATE Policy SET effectiveFrom = '2027-02-15'", "CHECK"],
    ["DELETE FROM Policy", "FOREIGN KEY"],
    ["INSERT INTO DayOverride VALUES ('2027-03-01', 'sick', NULL, 0)", "CHECK"],
    ["INSERT INTO Settings (id) VALUES (2)", "CHECK"],
  ])("refuse %s", (statement, constraint) => {
    expect(() => database.execSync(statement)).toThrow(`${constraint} constraint failed`);
  });
});

test("recreateTables gives the rows of a fresh install", async () => {
  const app = await createPopulatedApp();
  const repositories = openRepositories(app.database);
  repositories.runTransaction(repositories.recreateTables);
  const database = await openMemoryDatabase();
  openRepositories(database);
  expect(readAllRows(app)).toEqual(readAllRows({ database }));
});
