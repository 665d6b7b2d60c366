// Wipe and restore, where they meet regions, notifications and the calendar.

import { exportBackupText, restoreBackupText } from "../support/backupFiles";
import { DISTANT_OFFICE, addVisit, createTestApp } from "../support/createTestApp";
import { sendEnter, sendExit, silenceWarnings } from "../support/visitHelpers";

silenceWarnings();

let app;

beforeEach(async () => {
  app = await createTestApp();
});

/** Starts a sync whose first createEvent call stays pending until the returned function is called. */
async function startBlockedSync() {
  const { calendar } = app.device;
  const { createEvent } = calendar;
  app.device.clock.setNow("2027-03-03T18:00");
  addVisit(app, "2027-03-01T09:00", "2027-03-01T17:00");
  addVisit(app, "2027-03-02T09:00", "2027-03-02T17:00");
  return new Promise((resolveBlocked) => {
    jest.spyOn(calendar, "createEvent").mockImplementationOnce(async (...args) => {
      await new Promise(resolveBlocked);
      return createEvent(...args);
    });
    app.services.enableCalendarSync("personal");
  });
}

describe("during a calendar sync", () => {
  test("a wipe removes the event that was being created", async () => {
    const unblockSync = await startBlockedSync();
    const deletion = app.services.deleteAllData();
    await new Promise(setImmediate);
    unblockSync();
    await deletion;
    await app.services.waitForSync();
    expect(app.device.state.events).toEqual([]);
  });

  test("a restore waits for the sync to finish", async () => {
    const backupText = await exportBackupText(app);
    const unblockSync = await startBlockedSync();
    const restoration = restoreBackupText(app, backupText);
    await new Promise(setImmediate);
    expect(app.services.listVisits("2027-03-01")).toHaveLength(1);
    unblockSync();
    await restoration;
    expect(app.services.listVisits("2027-03-01")).toEqual([]);
  });

  test("turning sync off stops before the next event", async () => {
    const unblockSync = await startBlockedSync();
    app.services.disableCalendarSync();
    unblockSync();
    await app.services.waitForSync();
    expect(app.device.state.events).toHaveLength(1);
  });
});

describe("a wipe", () => {
  test("removes the event of a visit that an older backup lacked", async () => {
    const backupText = await exportBackupText(app);
    await app.services.enableCalendarSync("personal");
    await sendEnter(app, "09:00");
    await restoreBackupText(app, backupText);
    await app.services.enableCalendarSync("personal");
    await app.services.deleteAllData();
    expect(app.device.state.events).toEqual([]);
  });

  test("leaves another user's events in a shared calendar", async () => {
    const otherApp = await createTestApp({ now: "2027-03-01T07:00" });
    await otherApp.services.enableCalendarSync("personal");
    await sendEnter(otherApp, "09:00");
    app.device.state.events = [...otherApp.device.state.events];
    await app.services.enableCalendarSync("personal");
    await app.services.deleteAllData();
    expect(app.device.state.events).toHaveLength(1);
  });

  test("is incomplete when the regions cannot be removed", async () => {
    jest.spyOn(app.device.geofencing, "unregisterRegions").mockRejectedValue(new Error("Rejected"));
    expect(await app.services.deleteAllData()).toEqual({ isComplete: false });
  });

  test("truncates the write-ahead log", async () => {
    const execSync = jest.spyOn(app.database, "execSync");
    await app.services.deleteAllData();
    expect(execSync).toHaveBeenCalledWith("PRAGMA wal_checkpoint(TRUNCATE)");
  });
});

test("a restore cancels the pending notifications of the replaced data", async () => {
  const backupText = await exportBackupText(app);
  await sendEnter(app, "09:00");
  await sendExit(app, "17:00");
  await restoreBackupText(app, backupText);
  expect(app.device.notifications.listPending()).toEqual([]);
});

describe("with location services off, the old regions are removed", () => {
  beforeEach(() => {
    app.device.state.areLocationServicesEnabled = false;
  });

  test("when an office moves", async () => {
    app.services.saveOffice({ id: 1, ...DISTANT_OFFICE });
    await app.services.waitForSync();
    expect(app.device.state.regions).toEqual([]);
  });

  test("when a backup is restored", async () => {
    await restoreBackupText(
      app,
      await exportBackupText(await createTestApp({ offices: [DISTANT_OFFICE] })),
    );
    expect(app.device.state.regions).toEqual([]);
  });
});
