import Constants from "expo-constants";
import * as Linking from "expo-linking";
import { getNetworkStateAsync } from "expo-network";
import { AccessibilityInfo, Appearance, AppState, BackHandler } from "react-native";

export const appVersion = Constants.expoConfig.version;

export function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") listener();
  });
  return () => subscription.remove();
}

export function subscribeToBackButton(listener) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    // true stops the tab navigator and the system from handling the press too.
    return true;
  });
  return () => subscription.remove();
}

export async function openSettings() {
  await Linking.openSettings();
}

export async function isOnline() {
  const { isInternetReachable } = await getNetworkStateAsync();
  return isInternetReachable;
}

export function isReduceMotionEnabled() {
  return AccessibilityInfo.isReduceMotionEnabled();
}

export function setColorScheme(appearance) {
  Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
}
