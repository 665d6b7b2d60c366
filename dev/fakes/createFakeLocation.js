import { assertPermission, requestPermission } from "./permissions";

export function createFakeLocation(state) {
  const getPosition = async () => {
    assertPermission(state, "foreground");
    return state.areLocationServicesEnabled ? state.position : null;
  };
  return {
    getAccess: async () => ({
      foreground: state.permissions.foreground,
      background: state.permissions.background,
      isPrecise: state.isLocationPrecise,
      areServicesEnabled: state.areLocationServicesEnabled,
    }),
    requestForegroundPermission: async () => requestPermission(state, "foreground"),
    requestBackgroundPermission: async () => requestPermission(state, "background"),
    getCurrentPosition: getPosition,
    getRecentPosition: getPosition,
  };
}
