import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";

import ThemeProvider from "../../store/ThemeProvider";

const FONTS = { Inter_500Medium, Inter_600SemiBold, Inter_800ExtraBold, ...Ionicons.font };

/** Provides what every screen needs, with or without a database: fonts, insets and colors. */
export default function AppShell({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <ThemeProvider>{children}</ThemeProvider>
    </SafeAreaProvider>
  );
}
