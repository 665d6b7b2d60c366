import { StyleSheet } from "react-native";

import FieldError from "./FieldError";
import Note from "./Note";
import Stack from "./Stack";
import Text from "./Text";

/** A labelled field or group, with its error and note beneath it. */
export default function Section({ label, trailing, error, note, style, children }) {
  return (
    <Stack gap={8} style={style}>
      {label && (
        <Stack isRow>
          <Text role="heading" variant="overline" color="textMuted" style={styles.label}>
            {label}
          </Text>
          {trailing}
        </Stack>
      )}
      {children}
      {error && <FieldError message={error} />}
      {note && <Note>{note}</Note>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
