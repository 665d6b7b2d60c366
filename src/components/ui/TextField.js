import { useState } from "react";
import { StyleSheet } from "react-native";

import { CORNER_RADII } from "../../constants/dimensions";
import { DEFAULT_MAX_FONT_SCALE, FONT_FAMILIES } from "../../constants/textStyles";
import useTheme from "../../store/useTheme";
import Input from "./Input";
import Section from "./Section";

export default function TextField({
  label,
  error,
  isInvalid = Boolean(error),
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isInvalid ? colors.danger : colors[isFocused ? "accent" : "border"];
  return (
    <Section label={label} error={error} style={style}>
      <Input
        aria-label={label}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        onFocusChange={setIsFocused}
        style={[styles.input, { backgroundColor: colors.surface, borderColor }]}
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
