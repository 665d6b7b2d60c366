import { createContext } from "react";
import { useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS } from "../constants/palette";

const THEMES = {
  light: { colors: LIGHT_COLORS, isDark: false },
  dark: { colors: DARK_COLORS, isDark: true },
};

export const ThemeContext = createContext(THEMES.light);

export default function ThemeProvider({ appearance = "system", children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === "dark" ? THEMES.dark : THEMES.light}>{children}</ThemeContext>
  );
}
