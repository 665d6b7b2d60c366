import { useRef, useState } from "react";

import describeError from "./describeError";
import { useDevice } from "./useAppStore";

/**
 * `runAction(action, { title, message })` plays a haptic, runs one action at a time and shows its
 * failure in an alert. It resolves with whether the action succeeded.
 * `confirmAndRunAction({ title, message, confirmLabel }, action)` asks first.
 */
export default function useAction() {
  const { haptics, dialogs } = useDevice();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(action, { title = "That didn’t work", message } = {}) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsBusy(true);
    haptics.playSelection();
    try {
      await action();
      return true;
    } catch (error) {
      haptics.playError();
      dialogs.alert({ title, message: describeError(error, message).message });
      return false;
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  async function confirmAndRunAction(dialog, action) {
    const isConfirmed = await dialogs.confirm({
      ...dialog,
      cancelLabel: "Cancel",
      isDestructive: true,
    });
    return isConfirmed && runAction(action);
  }

  return { runAction, confirmAndRunAction, isBusy };
}
