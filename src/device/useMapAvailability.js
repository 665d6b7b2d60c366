import Constants from "expo-constants";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

import { isOnline } from "./system";

const TILE_LOAD_TIMEOUT_MS = 10_000;

/**
 * Decides whether the native map can show tiles, and calls `onUnavailable` when it cannot.
 * react-native-maps has no tile error event, so this checks the API key, the network and, on
 * Android, that `handleTilesLoaded` is called within TILE_LOAD_TIMEOUT_MS.
 */
export default function useMapAvailability(onUnavailable) {
  const isAndroid = Platform.OS === "android";
  // Mounting Google Maps without an API key crashes the process.
  const isApiKeyMissing = isAndroid && !Constants.expoConfig.extra.hasAndroidMapsApiKey;
  const [isAvailable, setIsAvailable] = useState(!isApiKeyMissing);
  // Apple Maps does not report loaded tiles.
  const [isAwaitingTiles, setIsAwaitingTiles] = useState(isAndroid);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    isOnline().then(
      (isReachable) => {
        if (!isReachable) setIsAvailable(false);
      },
      () => setIsAvailable(false),
    );
  }, []);

  useEffect(() => {
    if (!isAwaitingTiles) return;
    const timeoutId = setTimeout(() => setIsAvailable(false), TILE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isAwaitingTiles]);

  useEffect(() => {
    if (!isAvailable) reportUnavailable();
  }, [isAvailable]);

  return { isAvailable, handleTilesLoaded: () => setIsAwaitingTiles(false) };
}
