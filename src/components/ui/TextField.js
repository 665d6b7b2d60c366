import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { CORNER_RADII } from "../../constants/dimensions";
import { DEFAULT_MAX_FONT_SCALE, FONT_FAMILIES } from "../../constants/textStyles";
import useTheme from "../../store/useTheme";
import Section from "./Section";

export default function TextField({ label, error, note, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = error ? colors.danger : colors[isFocused ? "accent" : "border"];
  return (
    <Section label={label} error={error} note={note} style={style}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        returnKeyType="done"
        keyboardAppearance={isDark ? "dark" : "light"}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text, backgroundColor: colors.surface, borderColor }]}
        {...inputProps}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: CORNER_RADII.field,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
  },
});
