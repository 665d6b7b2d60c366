import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { TEXT_STYLES } from "../../src/constants/textStyles";
import useTheme from "../../src/store/useTheme";

const TIME_PATTERN = /^([01]?\d|2[0-3]):[0-5]\d$/;

/** A text field in place of the native picker. Like the picker, it reports only valid times. */
export default function FakeDateTimeField({ label, value, onChange }) {
  const { colors } = useTheme();
  const [draft, setDraft] = useState(null);

  function handleChangeText(text) {
    setDraft(text);
    if (TIME_PATTERN.test(text)) onChange(text.padStart(5, "0"));
  }

  return (
    <TextInput
      aria-label={label}
      value={draft ?? value}
      onChangeText={handleChangeText}
      onBlur={() => setDraft(null)}
      style={[styles.input, { color: colors.text, backgroundColor: colors.inset }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_STYLES.button, width: 84, height: 44, borderRadius: 12, textAlign: "center" },
});
