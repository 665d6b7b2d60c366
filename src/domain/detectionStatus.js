/**
 * Returns why auto-detection cannot work, or null if it can. `access` is the result of
 * `device.location.getAccess()`.
 */
export function findManualModeCause(access, officeCount) {
  if (officeCount === 0) return "no_office";
  if (!access.areServicesEnabled) return "services_off";
  if (access.foreground !== "granted") return "no_location";
  if (!access.isPrecise) return "approximate";
  if (access.background !== "granted") return "no_background";
  return null;
}
