import { fireEvent, render, screen } from "@testing-library/react-native";

import DateTimeField from "../../src/device/DateTimeField";

describe("DateTimeField", () => {
  test("gives the picker the wall-clock time in UTC", () => {
    render(<DateTimeField label="Arrived" value="02:30" onChange={jest.fn()} />);

    expect(screen.getByLabelText("Arrived").props).toMatchObject({
      date: Date.parse("2000-01-01T02:30:00Z"),
      timeZoneName: "UTC",
    });
  });

  test("reports the picked time as HH:mm", () => {
    const onChange = jest.fn();
    render(<DateTimeField label="Arrived" value="02:30" onChange={onChange} />);
    fireEvent(screen.getByLabelText("Arrived"), "change", {
      nativeEvent: { timestamp: Date.parse("2000-01-01T17:05:00Z") },
    });

    expect(onChange).toHaveBeenCalledWith("17:05");
  });
});
