const { AndroidConfig, withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

const UNUSED_ANDROID_PERMISSIONS = [
  // The Expo template and expo-file-system.
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // expo-network, to read the IP address.
  "android.permission.ACCESS_WIFI_STATE",
  // Dependencies of expo-notifications: Firebase push, the install referrer and launcher badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

// expo-notifications and expo-widgets add this entitlement even for local use.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

function withoutUnusedInfoPlistKeys(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    // Added by expo-task-manager.
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    // Added by expo-widgets.
    delete infoPlist.NSSupportsLiveActivities;
    delete infoPlist.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
}

/** Removes the permissions and capabilities that libraries add and the app does not use. */
module.exports = function withoutUnusedCapabilities(config) {
  return AndroidConfig.Permissions.withBlockedPermissions(
    withoutUnusedInfoPlistKeys(withoutPushEntitlement(config)),
    UNUSED_ANDROID_PERMISSIONS,
  );
};
