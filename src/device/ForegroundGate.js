import { useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { subscribeToForeground } from "./system";

const getIsInBackground = () => AppState.currentState === "background";

/**
 * Mounts its children the first time the app is in the foreground, and keeps them mounted. iOS
 * renders the root component even when it launches the app in the background for a geofence event,
 * and the UI registers regions as it starts, which would emit more events.
 */
export default function ForegroundGate({ children }) {
  const isInBackground = useSyncExternalStore(subscribeToForeground, getIsInBackground);
  const [hasBeenInForeground, setHasBeenInForeground] = useState(false);
  if (!isInBackground && !hasBeenInForeground) setHasBeenInForeground(true);

  return hasBeenInForeground ? children : null;
}
