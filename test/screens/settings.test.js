import { screen } from "@testing-library/react-native";
import { Switch } from "react-native";

import { fillPermissions } from "../../dev/createFakeDevice";
import {
  arriveAtOffice,
  press,
  renderOnboardedApp,
  returnToForeground,
  runAndSettle,
  setSwitch,
  typeText,
} from "../support/renderApp";

async function renderSettingsTab(options) {
  const app = await renderOnboardedApp(options);
  await press("Settings tab");
  return app;
}

/** The native switches of iOS and Android name their props differently, so this reads Switch's. */
function getSwitchProps(label) {
  return screen.UNSAFE_getAllByType(Switch).find(({ props }) => props.accessibilityLabel === label)
    .props;
}

afterEach(() => jest.restoreAllMocks());

describe("policy editor", () => {
  test("shows this month's target before and after the change", async () => {
    await renderSettingsTab();
    await press(/^Policy,/, "Decrease");
    expect(screen.getByText("March’s target goes from 14 to 10 days")).toBeOnTheScreen();
  });

  test("offers leave proration only for days a month", async () => {
    await renderSettingsTab();
    await press(/^Policy,/);
    expect(screen.queryByLabelText("Lower it for leave")).toBeNull();
    await press("Policy type: Days a month");
    expect(screen.getByLabelText("Lower it for leave")).toBeOnTheScreen();
  });

  test("refuses bestWeekCount above weekCount", async () => {
    await renderSettingsTab();
    await press(/^Policy,/, /Rolling weeks$/);
    typeText("Best weeks", "13");
    await press("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/^Enter 1 to 12/);
  });

  test("refuses a required weekday outside the workweek", async () => {
    await renderSettingsTab();
    await press(/^Policy,/, "Required day: Saturday", "Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/must be part of your workweek/);
  });
});

describe("offices", () => {
  test("refuses a 41-character name and keeps it", async () => {
    await renderSettingsTab();
    await press(/^Offices,/, /^King’s Cross,/);
    typeText("Name", "x".repeat(41));
    await press("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/at most 40 characters/);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("x".repeat(41));
  });

  test("keeps an office when its deletion is not confirmed", async () => {
    const { services } = await renderSettingsTab({ isConfirmAccepted: false });
    await press(/^Offices,/, /^King’s Cross,/, "Delete");
    expect(services.listOffices()).toHaveLength(1);
  });

  test("shows when an office was last detected", async () => {
    const app = await renderSettingsTab();
    await arriveAtOffice(app, "2027-03-01T09:12");
    expect(screen.getByText("On · last detected today, 09:12")).toBeOnTheScreen();
  });
});

describe("holidays and time off", () => {
  test("lists and removes a PTO range", async () => {
    await renderSettingsTab();
    await press(/^Time off,/, "Add time off", "Thursday 18 March", "Monday 22 March", "Save");
    await press("Remove 18–22 Mar 2027, 3 days of PTO");
    expect(screen.getByText("No time off in 2027")).toBeOnTheScreen();
  });

  test("refuses a reversed range", async () => {
    await renderSettingsTab();
    await press(/^Time off,/, "Add time off", "Monday 22 March", "Thursday 18 March", "Save");
    expect(screen.getByRole("alert")).toHaveTextContent(
      "The last day can’t be before the first day.",
    );
  });

  test("adds the ticked public holidays of the phone's country", async () => {
    await renderSettingsTab({ countryCode: "FR" });
    await press(/^Holidays,/, /^Public holidays,/, /^Easter Monday,/, "Save");
    expect(screen.getByText("Bastille Day")).toBeOnTheScreen();
    expect(screen.queryByText("Easter Monday")).toBeNull();
  });

  test("finds a country typed without its accents", async () => {
    await renderSettingsTab();
    await press(/^Holidays,/, /^Public holidays,/, /^Country,/);
    typeText("Search", "turkiye");
    expect(screen.getByLabelText("Türkiye")).toBeOnTheScreen();
  });

  test("imports only the ticked calendar entries", async () => {
    const { services, device } = await renderSettingsTab();
    const text = `BEGIN:VCALENDAR
BEGIN:VEVENT
DTSTART;VALUE=DATE:20270611
SUMMARY:Company day
END:VEVENT
BEGIN:VEVENT
DTSTART;VALUE=DATE:20271031
SUMMARY:Halloween
END:VEVENT
END:VCALENDAR`;
    device.files.setPickedFile({ name: "company.ics", text });
    await press(/^Holidays,/, /^Import a calendar,/, /^Halloween,/, "Add 1 holiday");
    expect(services.listHolidays(2027)).toMatchObject([{ name: "Company day" }]);
  });
});

describe("notifications and calendar", () => {
  test("disables the toggles with a note when permission is denied", async () => {
    await renderSettingsTab({ permissions: fillPermissions("denied") });
    expect(getSwitchProps("Arrival").disabled).toBe(true);
    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  });

  test("asks for notification permission when a toggle is turned on", async () => {
    const { device } = await renderSettingsTab({ permissions: fillPermissions("undetermined") });
    await setSwitch("Arrival", true);
    expect(device.state.permissionRequests).toEqual(["notifications"]);
  });

  test("reverts calendar sync to off with a message when access is denied", async () => {
    await renderSettingsTab({ permissions: fillPermissions("denied") });
    await press(/^Calendar sync,/);
    await setSwitch("Add visits to my calendar", true);
    expect(getSwitchProps("Add visits to my calendar").value).toBe(false);
    expect(screen.getByText("Calendar access is off")).toBeOnTheScreen();
  });

  test("says at the next opening that the calendar is gone", async () => {
    const app = await renderOnboardedApp();
    await runAndSettle(() => app.services.enableCalendarSync("work"));
    await returnToForeground(app, () => app.device.calendar.removeCalendar("work"));
    expect(screen.getByText(/The calendar you chose no longer exists/)).toBeOnTheScreen();
  });
});

describe("appearance and data", () => {
  test("applies the chosen appearance to native controls", async () => {
    const { device } = await renderSettingsTab();
    await press("Appearance: Dark");
    expect(device.state.colorScheme).toBe("dark");
  });

  test("shares a CSV file", async () => {
    const { device } = await renderSettingsTab();
    await press(/^Export as CSV/);
    expect(device.state.sharedFiles).toMatchObject([{ name: "tallyday-2027-03-01.csv" }]);
  });

  test("says why a picked file cannot be restored", async () => {
    const { device } = await renderSettingsTab();
    device.files.setPickedFile({ name: "days.csv", text: "Date,Office" });
    await press("Restore from a backup");
    expect(device.state.dialogs).toMatchObject([
      { message: expect.stringMatching(/isn’t a Tallyday backup/) },
    ]);
  });

  test("asks whether to go on when calendar events cannot be removed", async () => {
    const { services, device } = await renderSettingsTab();
    await runAndSettle(() => services.enableCalendarSync("work"));
    jest.spyOn(console, "warn").mockImplementation(() => {});
    device.state.permissions.calendar = "denied";
    await press("Delete all data");
    expect(device.state.dialogs.at(-1).title).toBe("Calendar events can’t be removed");
    expect(screen.getByText("What’s your policy?")).toBeOnTheScreen();
  });
});
