import { Platform, StyleSheet } from "react-native";

import FormTextField from "../ui/FormTextField";
import Stack from "../ui/Stack";

// The numeric keypad on iOS has no minus sign.
const KEYBOARD_TYPE = Platform.select({ ios: "numbers-and-punctuation", default: "numeric" });

export default function CoordinateFields({ form }) {
  return (
    <Stack isRow gap={10} style={styles.row}>
      <FormTextField
        form={form}
        name="lat"
        label="Latitude"
        placeholder="e.g. 51.5353"
        keyboardType={KEYBOARD_TYPE}
        style={styles.field}
      />
      <FormTextField
        form={form}
        name="lng"
        label="Longitude"
        placeholder="e.g. -0.1246"
        keyboardType={KEYBOARD_TYPE}
        style={styles.field}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  field: { flex: 1 },
});
