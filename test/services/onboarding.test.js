import { expectRefusal } from "../support/createLondonApp";
import { MAIN_OFFICE, createEmptyApp } from "../support/createTestApp";

let app;

beforeEach(async () => {
  app = await createEmptyApp();
});

test("stores the policy, the office and the onboarded flag", () => {
  app.services.completeOnboarding({
    policy: { type: "percent", value: "50" },
    office: MAIN_OFFICE,
  });
  expect(app.services.getSettingsOverview()).toMatchObject({
    policy: { type: "percent", value: 50, effectiveFrom: "2027-03-01" },
    offices: [MAIN_OFFICE],
    settings: { onboarded: true, trackingStartDate: "2027-03-01" },
  });
});

test("ignores a repeated call", () => {
  app.services.completeOnboarding({ policy: {}, office: MAIN_OFFICE });
  app.services.completeOnboarding({ policy: {}, office: MAIN_OFFICE });
  expect(app.services.listOffices()).toHaveLength(1);
});

test("reports manual mode when the office is skipped", async () => {
  app.services.completeOnboarding({ policy: {} });
  await app.services.waitForSync();
  expect(app.services.getDeviceStatus().manualModeCause).toBe("no_office");
});

test("stores nothing when the office is invalid", () => {
  const input = { policy: {}, office: { ...MAIN_OFFICE, name: "" } };
  return expectRefusal(app, () => app.services.completeOnboarding(input), "name", /name/);
});
