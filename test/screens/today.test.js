import { fireEvent, screen } from "@testing-library/react-native";

import { fillPermissions } from "../../dev/createFakeDevice";
import { createTestApp } from "../support/createTestApp";
import {
  arriveAtOffice,
  getRingLabel,
  press,
  renderApp,
  renderOnboardedApp,
  returnToForeground,
  runAndSettle,
  setClock,
  setSwitch,
  typeText,
} from "../support/renderApp";

async function renderInOffice(options) {
  const app = await renderOnboardedApp(options);
  await arriveAtOffice(app, "2027-03-01T09:12");
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe("the passing of time", () => {
  test("counts the day once minMinutes have passed, with no further event", async () => {
    const app = await renderInOffice();
    await setClock(app, "2027-03-01T10:11");
    expect(getRingLabel()).toMatch(/^14 days to go/);
    await setClock(app, "2027-03-01T10:12");
    expect(getRingLabel()).toMatch(/^13 days to go/);
  });

  test("a minute tick updates the duration without rendering the week strip", async () => {
    const app = await renderInOffice();
    const dayCellProps = screen.getByLabelText(/^Tuesday 2 March/).props;
    await setClock(app, "2027-03-01T09:13");
    expect(screen.getByText("since 09:12 (1m)")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Tuesday 2 March/).props).toBe(dayCellProps);
  });

  test("moves to the new month at midnight", async () => {
    const app = await renderOnboardedApp({ now: "2027-03-31T23:59" });
    await setClock(app, "2027-04-01T00:00");
    expect(getRingLabel()).toMatch(/to go in April/);
  });

  test("catches up on return from the background", async () => {
    const app = await renderOnboardedApp();
    await returnToForeground(app, (state) => (state.nowMs = Date.parse("2027-03-04T08:00")));
    expect(screen.getByText("Thursday 4 March")).toBeOnTheScreen();
  });

  test("shows times on the phone's 12-hour clock", async () => {
    await renderInOffice({ uses24HourClock: false });
    expect(screen.getByText("since 9:12 AM (0m)")).toBeOnTheScreen();
  });
});

describe("manual actions", () => {
  test("leaving stays in effect when the phone repeats the enter event", async () => {
    const app = await renderInOffice();
    await setClock(app, "2027-03-01T16:00");
    await press("I’m leaving");
    await returnToForeground(app);
    expect(screen.getByText("Not in office")).toBeOnTheScreen();
  });

  test("a double tap on leaving does not log the day", async () => {
    await renderInOffice();
    await runAndSettle(() => fireEvent.press(screen.getByLabelText("I’m leaving")));
    await press("Log today manually");
    expect(getRingLabel()).toMatch(/^14 days to go/);
  });

  test("a manual log can be undone", async () => {
    await renderOnboardedApp();
    await press("Log today manually", "Undo manual log");
    expect(getRingLabel()).toMatch(/^14 days to go/);
  });

  test("a failed write is shown to the user", async () => {
    const { database, device } = await renderOnboardedApp();
    jest.spyOn(console, "warn").mockImplementation(() => {});
    database.execSync("PRAGMA query_only = ON");
    await press("Log today manually");
    expect(device.state.dialogs).toMatchObject([
      { message: expect.stringMatching(/wasn’t saved/) },
    ]);
  });
});

describe("a flagged visit", () => {
  async function openReview() {
    const app = await renderInOffice();
    await setClock(app, "2027-03-02T08:00");
    await press("Review the visit");
    return app;
  }

  test("cannot be confirmed without choosing an end time", async () => {
    await openReview();
    await press("Save");
    expect(screen.getByRole("alert")).toHaveTextContent("Choose the end time.");
  });

  test("is resolved by setting its end", async () => {
    const { services } = await openReview();
    await press("Set end time");
    typeText("End time", "17:42");
    await press("Save");
    expect(services.listVisits("2027-03-01")).toMatchObject([{ minutes: 510, needsReview: false }]);
  });

  test("is resolved by deleting it", async () => {
    await openReview();
    await press("Delete");
    expect(screen.queryByText("When did you leave?")).toBeNull();
  });
});

describe("manual mode", () => {
  test.each([
    ["isLocationPrecise", /only has your approximate location/],
    ["areLocationServicesEnabled", /location services are off/],
  ])("names the cause when %s turns false", async (field, expectedText) => {
    const app = await renderOnboardedApp();
    await returnToForeground(app, (state) => (state[field] = false));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("ends when the fix obtains the permission", async () => {
    await renderOnboardedApp({ permissions: fillPermissions("undetermined") });
    await press("Fix auto-detection", "Allow location");
    expect(screen.queryByText(/auto-detection disabled/)).toBeNull();
  });

  test("links to system settings when the permission is denied", async () => {
    const { device } = await renderOnboardedApp({ permissions: fillPermissions("denied") });
    await press("Fix auto-detection", "Open system settings");
    expect(device.state.settingsOpenCount).toBe(1);
  });
});

describe("the target", () => {
  test("is explained behind its question", async () => {
    await renderOnboardedApp();
    await press("Why is the target 14?");
    expect(screen.getByLabelText("3 of every 5 days × 23: 13.8")).toBeOnTheScreen();
  });

  test("reads as no days required in a month of PTO", async () => {
    const { services } = await renderOnboardedApp();
    await runAndSettle(() =>
      services.addTimeOff({ startDate: "2027-03-01", endDate: "2027-03-31" }),
    );
    expect(screen.getByText("No office days required")).toBeOnTheScreen();
  });
});

describe("offers", () => {
  test("an install on the 20th can add earlier days", async () => {
    await renderOnboardedApp({ now: "2027-03-20T10:00" });
    await press(
      "Add earlier days",
      /^Tuesday 2 March/,
      /^Tuesday 9 March/,
      "Mark as office days",
      "Today tab",
    );
    expect(getRingLabel()).toMatch(/2 of 14 office days/);
  });

  test("Month follows the clock after earlier days were added", async () => {
    const app = await renderOnboardedApp({ now: "2027-03-20T10:00" });
    await press("Add earlier days", "Cancel");
    await setClock(app, "2027-04-09T10:00");
    expect(screen.getByText("April 2027")).toBeOnTheScreen();
  });

  test("the public holiday offer stays dismissed after a restart", async () => {
    const app = await renderOnboardedApp();
    await press(/^Dismiss: Public holidays/);
    screen.unmount();
    await renderApp(app);
    expect(screen.queryByLabelText("Add public holidays")).toBeNull();
  });
});

describe("the outlook card", () => {
  test("is absent by default", async () => {
    await renderOnboardedApp();
    expect(screen.queryByText(/Will I make it|This quarter|weeks/)).toBeNull();
  });

  test("shows the quarter's target", async () => {
    await renderOnboardedApp({ policy: { evaluationPeriod: { type: "quarter", startMonth: 1 } } });
    expect(screen.getByText(/^0 of 39 office days in Jan–Mar 2027/)).toBeOnTheScreen();
  });

  test("shows the days that this week needs to keep a rolling result", async () => {
    const evaluationPeriod = { type: "rolling", weekCount: 2, bestWeekCount: 2 };
    const app = await createTestApp({
      now: "2027-03-15T08:00",
      policy: { value: 2, evaluationPeriod },
    });
    app.services.markDays(["2027-03-01", "2027-03-02", "2027-03-03", "2027-03-09"], "office");
    await renderApp(app);
    expect(screen.getByText("This week needs 3 days to stay met, 3 to go")).toBeOnTheScreen();
  });

  test("shows how many days a plan is short", async () => {
    await renderOnboardedApp();
    await press(/^Tuesday 2 March/);
    await setSwitch("Plan to go in", true);
    expect(screen.getByText("Your plan is 13 days short")).toBeOnTheScreen();
  });
});
