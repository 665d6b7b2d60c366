import { screen } from "@testing-library/react-native";

import AppRoot from "../../AppRoot";
import { createServices } from "../../src/services";
import { addVisit, createEmptyApp, createTestApp } from "../support/createTestApp";
import {
  finishOnboarding,
  getRingLabel,
  press,
  renderApp,
  renderEmptyApp,
  renderOnPhone,
  runAndSettle,
  typeText,
} from "../support/renderApp";

afterEach(() => jest.restoreAllMocks());

describe("policy step", () => {
  test("previews the target of a value typed with a decimal comma", async () => {
    await renderEmptyApp();
    typeText(/^Number/, "2,5");
    expect(screen.getByText("That’s 12 office days in March")).toBeOnTheScreen();
  });

  test("refuses an invalid value and keeps the text", async () => {
    await renderEmptyApp();
    typeText(/^Number/, "6");
    await press("Continue");
    expect(screen.getByRole("alert")).toHaveTextContent(/more days than the 5 in your workweek/);
    expect(screen.getByLabelText(/^Number/)).toHaveDisplayValue("6");
  });

  test("keeps its values when Android back returns to it", async () => {
    const { device } = await renderEmptyApp();
    await press("Increase", "Continue");
    await runAndSettle(device.system.emitBackButton);
    expect(screen.getByLabelText(/^Number/)).toHaveDisplayValue("4");
  });

  test("restores a backup instead of onboarding", async () => {
    const oldPhone = await createTestApp({ now: "2027-03-01T18:00" });
    addVisit(oldPhone, "2027-03-01T09:00", "2027-03-01T17:00");
    await oldPhone.services.exportBackup();
    const { device } = await renderEmptyApp({ now: "2027-03-02T08:00" });
    device.files.setPickedFile(oldPhone.device.state.sharedFiles[0]);

    await press("Restore from a backup", "Restore");

    expect(getRingLabel()).toMatch(/1 of 14 office days/);
  });
});

describe("office step", () => {
  test("asks for foreground location as it opens", async () => {
    const { device } = await renderEmptyApp();
    await press("Continue");
    expect(device.state.permissionRequests).toEqual(["foreground"]);
  });

  test("does not take the user's position for the office", async () => {
    await renderEmptyApp();
    await press("Continue");
    typeText("Name", "Head office");
    await press("Continue");
    expect(screen.getByRole("alert")).toHaveTextContent("Tap the map where your office is.");
  });

  test("stores typed coordinates when the phone is offline", async () => {
    const { services } = await renderEmptyApp({ isOnline: false });
    await press("Continue");
    typeText("Latitude", "-33,8688");
    typeText("Longitude", " 151.2093 ");
    typeText("Name", "Sydney");
    await press("Continue", "Continue");
    expect(services.listOffices()).toMatchObject([{ lat: -33.8688, lng: 151.2093, radiusM: 200 }]);
  });

  test("refuses an out-of-range coordinate and keeps the text", async () => {
    await renderEmptyApp();
    await press("Continue", "Type coordinates");
    typeText("Latitude", "95");
    await press("Continue");
    expect(screen.getByRole("alert")).toHaveTextContent("Enter a latitude from −90 to 90.");
    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("95");
  });

  test("leads to manual mode with its cause when skipped", async () => {
    await renderEmptyApp();
    await press("Continue", "Skip for now", "Continue");
    expect(screen.getByText("No office — auto-detection disabled")).toBeOnTheScreen();
  });
});

describe("permission step", () => {
  test("asks for foreground, background and notification permission in order", async () => {
    const { device } = await renderEmptyApp();
    await finishOnboarding();
    expect(device.state.permissionRequests).toEqual(["foreground", "background", "notifications"]);
  });

  test("asks for only the chosen permission when the rest is skipped", async () => {
    const { device } = await renderEmptyApp();
    await press("Continue", "Skip for now", "Ask for Notifications", /^Skip, /);
    expect(device.state.permissionRequests).toEqual(["foreground", "notifications"]);
  });
});

describe("failure screens", () => {
  beforeEach(() => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    jest.spyOn(console, "error").mockImplementation(() => {});
  });

  test("a newer database asks for an update", async () => {
    const { database, device } = await createEmptyApp();
    database.execSync("PRAGMA user_version = 99");
    await renderOnPhone(
      <AppRoot loadServices={() => createServices({ database, device })} device={device} />,
    );
    expect(screen.getByText("Update Tallyday")).toBeOnTheScreen();
  });

  test("a database that failed to open can be retried", async () => {
    const { services, device } = await createTestApp();
    const loadServices = jest
      .fn(() => services)
      .mockImplementationOnce(() => {
        throw new Error("unable to open database file");
      });
    await renderOnPhone(<AppRoot loadServices={loadServices} device={device} />);
    expect(screen.getByText("Your data can’t be opened")).toBeOnTheScreen();

    await press("Try again");

    expect(getRingLabel()).toMatch(/^14 days to go/);
  });

  test("a render error can be retried with the data intact", async () => {
    const app = await createTestApp();
    app.services.saveDayOverride({ date: "2027-03-01", forceCounted: true });
    jest.spyOn(app.services, "getHistory").mockImplementation(() => {
      throw new Error("getHistory failed");
    });
    await renderApp(app);
    await press("History tab");
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

    await press("Try again");

    expect(getRingLabel()).toMatch(/1 of 14 office days/);
  });
});
