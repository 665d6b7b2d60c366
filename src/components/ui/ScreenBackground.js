import { LinearGradient } from "expo-linear-gradient";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useTheme from "../../store/useTheme";

/** Fills the screen and keeps its children below the status bar. */
export default function ScreenBackground({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={colors.backgroundGradient} style={{ flex: 1, paddingTop: insets.top }}>
      {children}
    </LinearGradient>
  );
}
