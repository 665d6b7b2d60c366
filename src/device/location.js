import * as Location from "expo-location";

import { MINUTE_MS } from "../domain/dates";
import toPermission from "./toPermission";

const RECENT_POSITION_MAX_AGE_MS = 2 * MINUTE_MS;
const RECENT_POSITION_ACCURACY_M = 100;

function toPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude };
}

export async function getAccess() {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    foreground: toPermission(foreground),
    background: toPermission(background),
    isPrecise: foreground.ios?.accuracy === "full" || foreground.android?.accuracy === "fine",
    areServicesEnabled,
  };
}

export async function requestForegroundPermission() {
  return toPermission(await Location.requestForegroundPermissionsAsync());
}

export async function requestBackgroundPermission() {
  return toPermission(await Location.requestBackgroundPermissionsAsync());
}

export async function getCurrentPosition() {
  try {
    return toPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
  } catch {
    // The call rejects without a fix, without permission and with location services off.
    return null;
  }
}

export async function getRecentPosition() {
  const location = await Location.getLastKnownPositionAsync({
    maxAge: RECENT_POSITION_MAX_AGE_MS,
    requiredAccuracy: RECENT_POSITION_ACCURACY_M,
  });
  return location ? toPosition(location) : null;
}
