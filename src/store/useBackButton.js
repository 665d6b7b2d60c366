import { useEffect } from "react";

import { useDevice } from "./useAppStore";

/** While `onBack` is not null, Android's back button calls it instead of leaving the screen. */
export default function useBackButton(onBack) {
  const { system } = useDevice();
  useEffect(() => (onBack ? system.subscribeToBackButton(onBack) : undefined), [system, onBack]);
}
