import { useContext } from "react";

import { ThemeContext } from "./ThemeProvider";

/** Returns `{ colors, isDark }`. */
export default function useTheme() {
  return useContext(ThemeContext);
}
