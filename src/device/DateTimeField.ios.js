import DateTimePicker from "@react-native-community/datetimepicker";

import useTheme from "../store/useTheme";
import { PICKER_TIME_ZONE, toClockTime, toPickerDate } from "./pickerTime";

export default function DateTimeField({ label, value, onChange }) {
  const { colors, isDark } = useTheme();

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="compact"
      timeZoneName={PICKER_TIME_ZONE}
      value={toPickerDate(value)}
      onValueChange={(_event, pickerDate) => onChange(toClockTime(pickerDate))}
      accentColor={colors.accent}
      themeVariant={isDark ? "dark" : "light"}
    />
  );
}
