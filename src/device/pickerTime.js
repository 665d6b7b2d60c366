// The native pickers exchange Date objects. Running them in UTC keeps a wall-clock time from being
// shifted by the phone's time zone or by a daylight saving transition.

export const PICKER_TIME_ZONE = "UTC";

export function toPickerDate(clockTime) {
  return new Date(`2000-01-01T${clockTime}:00Z`);
}

export function toClockTime(pickerDate) {
  return pickerDate.toISOString().slice(11, 16);
}
