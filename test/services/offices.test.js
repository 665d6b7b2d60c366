import { fillPermissions } from "../../dev/createFakeDevice";
import { DISTANT_OFFICE, MAIN_OFFICE, addVisit, createTestApp } from "../support/createTestApp";
import { matchValidationError } from "../support/matchValidationError";
import { sendEnter, setMarchTime, summarizeVisits } from "../support/visitHelpers";

test.each([
  ["name", ""],
  ["name", "x".repeat(41)],
  ["radiusM", 99],
  ["radiusM", 1001],
  ["lat", 90.1],
  ["lng", "east"],
])("saveOffice refuses %s %j", async (field, value) => {
  const { services } = await createTestApp({ offices: [] });
  expect(() => services.saveOffice({ ...MAIN_OFFICE, [field]: value })).toThrow(
    matchValidationError(field),
  );
});

describe("with ten offices", () => {
  let services;

  beforeEach(async () => {
    const permissions = fillPermissions("denied");
    ({ services } = await createTestApp({ offices: Array(10).fill(MAIN_OFFICE), permissions }));
  });

  test("an eleventh is refused", () => {
    expect(() => services.saveOffice(DISTANT_OFFICE)).toThrow("at most 10 offices");
  });

  test("one can still be edited", () => {
    expect(services.saveOffice({ ...DISTANT_OFFICE, id: 10 }).name).toBe("Reading");
  });

  test("deleting one frees a slot but not its id", () => {
    services.deleteOffice(10);
    expect(services.saveOffice(DISTANT_OFFICE).id).toBe(11);
  });
});

describe("deleteOffice", () => {
  test("closes the office's open visit", async () => {
    const app = await createTestApp();
    await sendEnter(app, "09:00");
    setMarchTime(app, "12:00");
    app.services.deleteOffice(1);
    expect(summarizeVisits(app)).toEqual(["office-1 09:00–12:00"]);
  });

  test("keeps the office's visits, labelled as deleted", async () => {
    const app = await createTestApp({ now: "2027-03-01T18:00" });
    addVisit(app, "2027-03-01T09:00", "2027-03-01T17:00");
    app.services.deleteOffice(1);
    expect(app.services.listVisits("2027-03-01")).toMatchObject([
      { officeName: "(deleted office)", minutes: 480 },
    ]);
  });

  test("makes later edits of the office fail", async () => {
    const { services } = await createTestApp();
    services.deleteOffice(1);
    expect(() => services.saveOffice({ ...MAIN_OFFICE, id: 1 })).toThrow("has been deleted");
  });
});
