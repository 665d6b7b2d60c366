import { useContext, useRef } from "react";
import { TextInput } from "react-native";

import useTheme from "../../store/useTheme";
import { ScrollRevealContext } from "./useScrollReveal";

/** An unstyled TextInput that the enclosing ScrollContent keeps above the keyboard. */
export default function Input({ onFocusChange, style, ...props }) {
  const { colors, isDark } = useTheme();
  const { setFocusedInput } = useContext(ScrollRevealContext);
  const input = useRef(null);

  function handleFocusChange(isFocused) {
    setFocusedInput(isFocused ? input : null);
    onFocusChange?.(isFocused);
  }

  return (
    <TextInput
      ref={input}
      autoCorrect={false}
      returnKeyType="done"
      keyboardAppearance={isDark ? "dark" : "light"}
      placeholderTextColor={colors.textMuted}
      onFocus={() => handleFocusChange(true)}
      onBlur={() => handleFocusChange(false)}
      style={[{ color: colors.text }, style]}
      {...props}
    />
  );
}
