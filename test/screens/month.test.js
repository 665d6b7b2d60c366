import { fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { addVisit, createTestApp } from "../support/createTestApp";
import {
  arriveAtOffice,
  enterVisitTimes,
  leaveOffice,
  press,
  renderApp,
  runAndSettle,
  setClock,
  setSwitch,
  typeText,
} from "../support/renderApp";

/** Tracking began on 1 March; it is the evening of the 17th, with one visit on the 16th. */
async function renderMonthTab(options) {
  const app = await createTestApp(options);
  app.device.clock.setNow("2027-03-17T18:00");
  addVisit(app, "2027-03-16T09:00", "2027-03-16T17:00");
  await renderApp(app);
  await press("Month tab");
  return app;
}

function dragGrid(distanceX, distanceY) {
  const { props } = screen.getByTestId("calendar-grid");
  const endEvent = { nativeEvent: { pageX: 200 + distanceX, pageY: 300 + distanceY } };
  return runAndSettle(() => {
    props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 200, pageY: 300 } });
    if (props.onMoveShouldSetResponder(endEvent)) props.onResponderRelease(endEvent);
  });
}

function pressAndroidBack() {
  return runAndSettle(() => screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose());
}

describe("month switcher", () => {
  test("a swipe to the left shows the next month", async () => {
    await renderMonthTab();
    await dragGrid(-120, 10);
    expect(screen.getByText("April 2027")).toBeOnTheScreen();
  });

  test("a vertical drag is left to scrolling", async () => {
    await renderMonthTab();
    await dragGrid(-60, 200);
    expect(screen.getByText("March 2027")).toBeOnTheScreen();
  });

  test("returns to the current month", async () => {
    await renderMonthTab();
    await press("Previous month", "Previous month", "Back to this month");
    expect(screen.getByText("March 2027")).toBeOnTheScreen();
  });
});

describe("grid", () => {
  test("names a missed required day", async () => {
    await renderMonthTab({ policy: { requiredWeekdays: [2] } });
    expect(screen.getByText("Required days missed: Tue 2 Mar and Tue 9 Mar.")).toBeOnTheScreen();
  });

  test("the weekly chart follows the phone's first weekday", async () => {
    await renderMonthTab({ firstWeekday: 0 });
    expect(
      screen.getByLabelText(/^Office days per week\. 1–6: 0 days, goal 3\. 7–13/),
    ).toBeOnTheScreen();
  });

  test("a selection with a future date cannot be marked as office days", async () => {
    await renderMonthTab();
    await press("Select days", /^Monday 15 March/, /^Thursday 18 March/);
    expect(screen.getByLabelText("Mark as office days")).toBeDisabled();
  });

  test("marking a hand-counted day as PTO stops counting it", async () => {
    await renderMonthTab();
    await press("Select days", /^Monday 15 March/, "Mark as office days");
    await press("Select days", /^Monday 15 March/, "Mark as PTO");
    expect(screen.getByLabelText("Monday 15 March, PTO")).toBeOnTheScreen();
  });

  test("suggested days reach the target without counting as attended", async () => {
    await renderMonthTab({ policy: { value: 1 } });
    await press("Suggest days");
    expect(screen.getByText(/^You’ll reach 5 on /)).toBeOnTheScreen();
    expect(screen.getByText("1 of 5 office days")).toBeOnTheScreen();
  });
});

describe("Day Detail", () => {
  test("excludes a day with the count override", async () => {
    await renderMonthTab();
    await press(/^Tuesday 16 March/, "Count as office day: No");
    expect(screen.getByText("0 of 14 office days")).toBeOnTheScreen();
  });

  test("recalculates the target when the day type changes", async () => {
    await renderMonthTab();
    await press(/^Friday 19 March/, "Day type: PTO");
    expect(screen.getByLabelText("3 of every 5 days × 22: 13.2")).toBeOnTheScreen();
  });

  test("undoes the deletion of a visit", async () => {
    await renderMonthTab();
    await press(/^Tuesday 16 March/, /^Edit visit/, "Delete");
    expect(screen.getByText("No visits on this day.")).toBeOnTheScreen();
    await press("Undo");
    expect(screen.getByText("Counts as an office day")).toBeOnTheScreen();
  });

  test("lists a visit that ends the next day on that day too", async () => {
    await renderMonthTab();
    await press(/^Monday 8 March/, "Add visit");
    await setSwitch("Ends next day", true);
    await enterVisitTimes("22:00", "06:00");
    await press("Close Monday 8 March", /^Tuesday 9 March/);
    expect(screen.getByText("22:00–06:00, from the day before · Manual")).toBeOnTheScreen();
  });

  test.each([
    ["an overlap", /^Tuesday 16 March/, "This overlaps your 09:00–17:00 visit to the same office."],
    ["a future end", /^Wednesday 17 March/, "A visit can’t end in the future."],
  ])("refuses %s and keeps the times", async (_, dayLabel, expectedMessage) => {
    await renderMonthTab();
    await press(dayLabel, "Add visit");
    await enterVisitTimes("16:00", "19:00");
    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText("End time")).toHaveDisplayValue("19:00");
  });

  test("a visit added before 09:00 starts with valid times", async () => {
    const app = await renderMonthTab();
    await setClock(app, "2027-03-18T08:10");
    await press(/^Thursday 18 March/, "Add visit", "Save");
    expect(screen.getByText("07:10–08:10 · Manual")).toBeOnTheScreen();
  });

  test("keeps an exit that arrives while the open visit is being edited", async () => {
    const app = await renderMonthTab();
    await arriveAtOffice(app, "2027-03-18T09:12");
    await press(/^Thursday 18 March/, /^Edit visit/);
    typeText("Start time", "08:30");
    await leaveOffice(app, "2027-03-18T17:00");
    await press("Save");
    expect(screen.getByText("08:30–17:00 · Manual")).toBeOnTheScreen();
  });

  test("a double tap on Save saves once", async () => {
    const { services } = await renderMonthTab();
    const saveVisit = jest.spyOn(services, "saveVisit");
    await press(/^Monday 15 March/, "Add visit");
    const saveButton = screen.getByLabelText("Save");
    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(saveVisit).toHaveBeenCalledTimes(1);
  });

  test("Android back closes only the top sheet", async () => {
    await renderMonthTab();
    await press(/^Monday 15 March/, "Add visit");
    await pressAndroidBack();
    expect(screen.queryByLabelText("Save")).toBeNull();
    expect(screen.getByLabelText("Close Monday 15 March")).toBeOnTheScreen();
  });

  test("keeps an edited form open when the user declines to discard it", async () => {
    await renderMonthTab({ isConfirmAccepted: false });
    await press(/^Monday 15 March/, "Add visit");
    typeText("Start time", "07:30");
    await pressAndroidBack();
    expect(screen.getByLabelText("Start time")).toHaveDisplayValue("07:30");
  });
});

describe("History", () => {
  test("opens an ended month in Month", async () => {
    await renderMonthTab({ now: "2027-01-04T08:00" });
    await press("History tab", "January 2027: 0 of 13 office days, not met");
    expect(screen.getByLabelText("Workdays in January: 21")).toBeOnTheScreen();
  });

  test("shows the result of an ended quarter", async () => {
    const evaluationPeriod = { type: "quarter", startMonth: 3 };
    await renderMonthTab({ now: "2026-12-01T08:00", policy: { evaluationPeriod } });
    await press("History tab");
    expect(
      screen.getByLabelText("Quarter Dec 2026 – Feb 2027: 0 of 39 office days, not met"),
    ).toBeOnTheScreen();
  });
});
