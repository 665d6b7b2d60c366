import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// Feedback is optional, so its failure must not fail the action that it accompanies.
function ignoreRejection(promise) {
  promise.catch(() => {});
}

export function playSuccess() {
  ignoreRejection(notificationAsync(NotificationFeedbackType.Success));
}

export function playError() {
  ignoreRejection(notificationAsync(NotificationFeedbackType.Error));
}

export function playSelection() {
  ignoreRejection(selectionAsync());
}
