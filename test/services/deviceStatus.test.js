import { HOME_POSITION, fillPermissions } from "../../dev/createFakeDevice";
import {
  DISTANT_OFFICE,
  MAIN_OFFICE,
  createEmptyApp,
  createTestApp,
} from "../support/createTestApp";
import {
  restartProcess,
  sendEnter,
  silenceWarnings,
  summarizeVisits,
} from "../support/visitHelpers";

silenceWarnings();

const listRegionIds = ({ device }) => device.state.regions.map(({ regionId }) => regionId);

describe("regions", () => {
  let app;

  beforeEach(async () => {
    app = await createTestApp({ offices: [MAIN_OFFICE, DISTANT_OFFICE] });
  });

  test("follow an edited office", async () => {
    app.services.saveOffice({ ...MAIN_OFFICE, id: 1, radiusM: 500 });
    await app.services.waitForSync();
    expect(app.device.state.regions).toEqual([
      { regionId: "office-1", lat: MAIN_OFFICE.lat, lng: MAIN_OFFICE.lng, radiusM: 500 },
      { regionId: "office-2", lat: DISTANT_OFFICE.lat, lng: DISTANT_OFFICE.lng, radiusM: 200 },
    ]);
  });

  test.each([
    [[1], ["office-2"]],
    [[1, 2], []],
  ])("after deleting offices %j are %j", async (officeIds, expectedRegionIds) => {
    for (const officeId of officeIds) app.services.deleteOffice(officeId);
    await app.services.waitForSync();
    expect(listRegionIds(app)).toEqual(expectedRegionIds);
  });

  test("are registered on foreground after location was switched off and on", async () => {
    app.device.geofencing.setServicesEnabled(false);
    app.device.geofencing.setServicesEnabled(true);
    await app.services.handleForeground();
    expect(listRegionIds(app)).toEqual(["office-1", "office-2"]);
  });

  test("are not registered by a background launch or its event", async () => {
    const registerRegions = jest.spyOn(app.device.geofencing, "registerRegions");
    restartProcess(app);
    await sendEnter(app, "09:00");
    await app.services.waitForSync();
    expect(registerRegions).not.toHaveBeenCalled();
  });

  test("open a visit when registered inside an office", async () => {
    app.device.state.position = DISTANT_OFFICE;
    await app.services.handleForeground();
    expect(summarizeVisits(app)).toEqual(["office-2 08:00–open"]);
  });
});

describe("manualModeCause", () => {
  const rejectRegistration = ({ geofencing }) =>
    jest.spyOn(geofencing, "registerRegions").mockRejectedValue(new Error("Too many regions"));

  test.each([
    [null, () => {}],
    ["no_office", ({ services }) => services.deleteOffice(1)],
    ["services_off", ({ device }) => device.geofencing.setServicesEnabled(false)],
    ["no_location", ({ device }) => (device.state.permissions = fillPermissions("denied"))],
    ["approximate", ({ device }) => (device.state.isLocationPrecise = false)],
    ["no_background", ({ device }) => (device.state.permissions.background = "denied")],
    ["registration_failed", ({ device }) => rejectRegistration(device)],
  ])("is read again on foreground as %s", async (expectedCause, changeDevice) => {
    const app = await createTestApp();
    changeDevice(app);
    await app.services.handleForeground();
    expect(app.services.getDeviceStatus().manualModeCause).toBe(expectedCause);
  });

  test("clears once the permission is granted in system settings", async () => {
    const app = await createTestApp({ permissions: fillPermissions("denied") });
    app.device.state.permissions = fillPermissions("granted");
    await app.services.handleForeground();
    expect(app.services.getDeviceStatus().manualModeCause).toBeNull();
    expect(listRegionIds(app)).toEqual(["office-1"]);
  });
});

describe("requestPermissions", () => {
  test.each([
    ["granted", ["foreground", "background", "notifications"]],
    ["denied", ["foreground", "notifications"]],
  ])("with every answer %s asks for %j", async (answer, expectedRequests) => {
    const { services, device } = await createEmptyApp({ answers: fillPermissions(answer) });
    await services.requestPermissions();
    expect(device.state.permissionRequests).toEqual(expectedRequests);
  });

  test("continues after a request that rejects", async () => {
    const { services, device } = await createEmptyApp();
    jest.spyOn(device.location, "requestBackgroundPermission").mockRejectedValue(new Error("Busy"));
    await services.requestPermissions();
    expect(services.getDeviceStatus().notificationPermission).toBe("granted");
  });
});

test.each([
  ["granted", HOME_POSITION],
  ["denied", null],
])("locateDevice with foreground location %s gives %j", async (answer, expectedPosition) => {
  const { services, device } = await createEmptyApp({ answers: fillPermissions(answer) });
  expect(await services.locateDevice()).toEqual(expectedPosition);
  expect(device.state.permissionRequests).toEqual(["foreground"]);
});
