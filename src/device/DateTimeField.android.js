import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Pressable, StyleSheet } from "react-native";

import Text from "../components/ui/Text";
import useTheme from "../store/useTheme";
import { formatClockTime } from "../utils/formatTime";
import { uses24HourClock } from "./locale";
import { PICKER_TIME_ZONE, toClockTime, toPickerDate } from "./pickerTime";

export default function DateTimeField({ label, value, onChange }) {
  const { colors } = useTheme();
  const is24Hour = uses24HourClock();
  const formattedTime = formatClockTime(value, is24Hour);

  function openPicker() {
    DateTimePickerAndroid.open({
      mode: "time",
      is24Hour,
      timeZoneName: PICKER_TIME_ZONE,
      value: toPickerDate(value),
      onValueChange: (_event, pickerDate) => onChange(toClockTime(pickerDate)),
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={`${label}, ${formattedTime}`}
      onPress={openPicker}
      style={({ pressed }) => [
        styles.field,
        { backgroundColor: colors.accentTint },
        pressed && styles.pressed,
      ]}
    >
      <Text variant="bodyStrong" color="accent">
        {formattedTime}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    minWidth: 80,
    paddingHorizontal: 14,
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: 0.6 },
});
