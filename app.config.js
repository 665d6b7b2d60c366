const { version } = require("./package.json");
const { LIGHT_COLORS, DARK_COLORS } = require("./src/constants/palette");

const APP_ID = "com.tallyday.app";
const APP_GROUP_ID = `group.${APP_ID}`;
const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

// The name must match WIDGET_NAME in src/device/createWidgets.*.js.
const WIDGET = {
  name: "OfficeDays",
  description: "See how many office days you have to go, and how long you have been in.",
};
const WIDGET_TITLE = "Office days";

module.exports = {
  name: "Tallyday",
  slug: "tallyday",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
    },
  },
  extra: { hasAndroidMapsApiKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    // A plugin's changes are applied after those of the plugins below it, so this one is first.
    "./plugins/withoutUnusedCapabilities",
    "./plugins/withAndroidBackupExclusion",
    ["./plugins/withIosBackupExclusion", { appGroupId: APP_GROUP_ID }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Tallyday shows where you are on the map so that you can mark your office.",
        locationAlwaysAndWhenInUsePermission:
          "With “Always”, Tallyday counts your office days even when it is closed. It only notes when you reach or leave an office, and that stays on this phone.",
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      "expo-calendar",
      {
        calendarPermission:
          "Tallyday adds your office visits to the calendar you choose, and updates or removes them when they change.",
        remindersPermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: LIGHT_COLORS.accent }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 180,
        backgroundColor: LIGHT_COLORS.heroGradient[0],
        dark: {
          image: "./assets/splash-icon.png",
          backgroundColor: DARK_COLORS.backgroundGradient[0],
        },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey }],
    [
      "expo-widgets",
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: APP_GROUP_ID,
        widgets: [
          {
            ...WIDGET,
            displayName: WIDGET_TITLE,
            ios: {
              supportedFamilies: [
                "systemSmall",
                "systemMedium",
                "accessoryCircular",
                "accessoryRectangular",
                "accessoryInline",
              ],
            },
          },
        ],
      },
    ],
    [
      "react-native-android-widget",
      {
        widgets: [
          {
            ...WIDGET,
            label: WIDGET_TITLE,
            previewImage: "./assets/android-widget-preview.png",
            minWidth: "140dp",
            minHeight: "120dp",
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: "horizontal|vertical",
            // The shortest period that Android allows.
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
  ],
};
