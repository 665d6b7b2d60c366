/**
 * Converts an Expo permission response. Android reports the status "denied" while it will still
 * show its prompt, so `canAskAgain` decides between "undetermined" and "denied".
 */
export default function toPermission({ status, canAskAgain }) {
  if (status === "granted") return "granted";
  return canAskAgain ? "undetermined" : "denied";
}
