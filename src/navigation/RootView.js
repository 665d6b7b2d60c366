import { useEffect } from "react";

import OnboardingFlow from "../screens/OnboardingFlow";
import ThemeProvider from "../store/ThemeProvider";
import { useAppStore, useDevice } from "../store/useAppStore";
import TabNavigator from "./TabNavigator";

/** Shows onboarding or the tabs, once the chosen appearance is known. */
export default function RootView() {
  const { system } = useDevice();
  const isOnboarded = useAppStore((state) => state.settings.onboarded);
  const appearance = useAppStore((state) => state.preferences?.appearance);

  useEffect(() => {
    if (appearance) system.setColorScheme(appearance);
  }, [system, appearance]);

  if (!appearance) return null;
  return (
    <ThemeProvider appearance={appearance}>
      {isOnboarded ? <TabNavigator /> : <OnboardingFlow />}
    </ThemeProvider>
  );
}
