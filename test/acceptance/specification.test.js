import { screen } from "@testing-library/react-native";

import { fillPermissions } from "../../dev/createFakeDevice";
import { MAIN_OFFICE, addVisit, createTestApp } from "../support/createTestApp";
import {
  arriveAtOffice,
  enterVisitTimes,
  finishOnboarding,
  getRingLabel,
  leaveOffice,
  press,
  renderApp,
  renderEmptyApp,
  renderOnboardedApp,
  setClock,
  setSwitch,
  typeText,
} from "../support/renderApp";

test("1. onboarding from empty shows the target on Today and an empty History", async () => {
  await renderEmptyApp();

  await press("Policy type: Percentage");
  typeText(/^Number/, "50");
  await finishOnboarding();

  expect(getRingLabel()).toBe("12 days to go in March. 0 of 12 office days.");
  expect(screen.queryByText(/auto-detection disabled/)).toBeNull();
  await press("History tab");
  expect(screen.getByText("No months tracked yet.")).toBeOnTheScreen();
});

test("2. rounding 50% of 19 working days down changes the target from 10 to 9", async () => {
  const app = await createTestApp({
    now: "2027-02-01T08:00",
    policy: { type: "percent", value: 50 },
  });
  app.services.addHolidays({ startDate: "2027-02-15", name: "Founders’ Day" });
  await renderApp(app);
  expect(screen.getByText("0/10")).toBeOnTheScreen();

  await press("Settings tab", /^Policy,/, "Rounding: Down", "Save", "Today tab");

  expect(screen.getByText("0/9")).toBeOnTheScreen();
});

test("3. one holiday keeps a target of 12 and two PTO days lower it to 11", async () => {
  await renderOnboardedApp({ now: "2027-02-01T08:00" });
  expect(screen.getByText("0/12")).toBeOnTheScreen();

  await press("Settings tab", /^Holidays,/, "Add holiday", "Monday 15 February");
  typeText("Name", "Founders’ Day");
  await press("Save", "Close Holidays", "Month tab");
  expect(screen.getByLabelText("3 of every 5 days × 19: 11.4")).toBeOnTheScreen();
  expect(screen.getByLabelText("Target, rounded up: 12")).toBeOnTheScreen();

  await press("Select days", /^Tuesday 16 February/, /^Wednesday 17 February/, "Mark as PTO");
  expect(screen.getByLabelText("3 of every 5 days × 17: 10.2")).toBeOnTheScreen();
  expect(screen.getByLabelText("Target, rounded up: 11")).toBeOnTheScreen();
});

test("4. an enter event opens a visit on Today, in a notification and in the widget", async () => {
  const app = await renderOnboardedApp();

  await arriveAtOffice(app, "2027-03-01T09:12");

  expect(app.services.listVisits("2027-03-01")).toMatchObject([{ end: null, source: "auto" }]);
  expect(screen.getByText("In office at King’s Cross")).toBeOnTheScreen();
  expect(screen.getByText("since 09:12 (0m)")).toBeOnTheScreen();
  expect(app.device.notifications.listDelivered()).toMatchObject([
    { title: "Arrived at King’s Cross" },
  ]);
  expect(app.device.widgets.getVisibleState().status).toBe("in");
});

test("5. an enter 3 minutes after an exit leaves one open visit and no departure notification", async () => {
  const app = await renderOnboardedApp();
  await arriveAtOffice(app, "2027-03-01T09:12");

  await leaveOffice(app, "2027-03-01T12:00");
  await arriveAtOffice(app, "2027-03-01T12:03");
  await setClock(app, "2027-03-01T12:12");

  expect(app.services.listVisits("2027-03-01")).toMatchObject([{ end: null }]);
  expect(screen.getByText("since 09:12 (3h)")).toBeOnTheScreen();
  expect(app.device.state.notifications).toMatchObject([{ title: "Arrived at King’s Cross" }]);
});

test("6. a 45-minute visit does not count until it is edited to 70 minutes", async () => {
  await renderOnboardedApp({ now: "2027-03-01T18:00" });

  await press(/^Monday 1 March/, "Add visit");
  await enterVisitTimes("09:00", "09:45");
  expect(screen.getByText("45m of the 1h needed.")).toBeOnTheScreen();
  expect(getRingLabel()).toMatch(/^14 days to go/);

  await press(/^Edit visit/);
  await enterVisitTimes("09:00", "10:10");
  expect(screen.getByText("Counts as an office day")).toBeOnTheScreen();
  expect(getRingLabel()).toMatch(/^13 days to go/);
});

test("7. an end before the start is refused with an error", async () => {
  const app = await renderOnboardedApp({ now: "2027-03-01T18:00" });

  await press(/^Monday 1 March/, "Add visit");
  await enterVisitTimes("14:00", "09:00");

  expect(screen.getByText("The end time must be after the start time.")).toBeOnTheScreen();
  expect(app.services.listVisits("2027-03-01")).toEqual([]);
});

test("8. the calendar event gets the visit's end time and is removed with the visit", async () => {
  const app = await renderOnboardedApp();
  await press("Settings tab", /^Calendar sync,/);
  await setSwitch("Add visits to my calendar", true);
  await press(/^Personal,/, "Close Calendar sync", "Today tab");

  await arriveAtOffice(app, "2027-03-01T09:12");
  await leaveOffice(app, "2027-03-01T17:30");
  expect(app.device.state.events).toMatchObject([
    { title: "Office: King’s Cross", endMs: Date.parse("2027-03-01T17:30") },
  ]);

  await press(/^Monday 1 March/, /^Edit visit/, "Delete");
  expect(app.device.state.events).toEqual([]);
});

test("9. with background location denied the banner shows and manual logging counts", async () => {
  await renderEmptyApp({ answers: { ...fillPermissions("granted"), background: "denied" } });
  await finishOnboarding();
  expect(screen.getByText("Location off — auto-detection disabled")).toBeOnTheScreen();

  await press("Log today manually");

  expect(getRingLabel()).toBe("13 days to go in March. 1 of 14 office days.");
});

test("10. Today warns when 5 days are required and 3 working days remain", async () => {
  await renderOnboardedApp({ now: "2027-03-29T08:00", policy: { type: "per_month", value: 5 } });

  expect(screen.getByText("Target no longer reachable")).toBeOnTheScreen();
  expect(screen.getByText("You need 5 more days and 3 are left.")).toBeOnTheScreen();
});

test("11. an eleventh office is refused with a message", async () => {
  const offices = Array.from({ length: 10 }, (_, index) => ({ ...MAIN_OFFICE, lat: index }));
  const app = await renderOnboardedApp({ offices });

  await press("Settings tab", /^Offices,/, "Add office", "Map");
  typeText("Name", "Eleventh");
  await press("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/at most 10 offices/);
  expect(app.services.listOffices()).toHaveLength(10);
});

test("12. deleting all data returns to onboarding with no visits or calendar events", async () => {
  const app = await createTestApp({ now: "2027-03-01T18:00" });
  addVisit(app, "2027-03-01T09:00", "2027-03-01T17:00");
  await app.services.enableCalendarSync("personal");
  await renderApp(app);
  expect(app.device.state.events).toHaveLength(1);

  await press("Settings tab", "Delete all data");

  expect(screen.getByText("What’s your policy?")).toBeOnTheScreen();
  expect(app.services.listVisits("2027-03-01")).toEqual([]);
  expect(app.device.state.events).toEqual([]);
});
