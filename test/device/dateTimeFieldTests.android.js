import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import DateTimeField from "../../src/device/DateTimeField";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

describe("DateTimeField", () => {
  const onChange = jest.fn();

  function openPicker() {
    fireEvent.press(screen.getByRole("button", { name: "Arrived, 2:30 AM" }));
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  beforeEach(() => {
    jest.clearAllMocks();
    render(<DateTimeField label="Arrived" value="02:30" onChange={onChange} />);
  });

  test("shows the time in the phone's clock format", () => {
    expect(screen.getByText("2:30 AM")).toBeOnTheScreen();
  });

  test("does not open the dialog on mount", () => {
    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });

  test("opens the dialog with the wall-clock time in UTC", () => {
    expect(openPicker()).toMatchObject({
      value: new Date("2000-01-01T02:30:00Z"),
      timeZoneName: "UTC",
      is24Hour: false,
    });
  });

  test("reports the picked time as HH:mm", () => {
    openPicker().onValueChange({}, new Date("2000-01-01T17:05:00Z"));

    expect(onChange).toHaveBeenCalledWith("17:05");
  });
});
