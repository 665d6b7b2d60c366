const LOCATION_OFF_TITLE = "Location off — auto-detection disabled";

// By `manualModeCause` of the device status.
export const MANUAL_MODE_CAUSES = {
  no_office: {
    title: "No office — auto-detection disabled",
    reason: "You haven’t added an office.",
    advice: "Add one and your days will count themselves.",
  },
  services_off: {
    title: LOCATION_OFF_TITLE,
    reason: "Your phone’s location services are off.",
    advice: "Turn them on in your phone’s settings.",
  },
  no_location: {
    title: LOCATION_OFF_TITLE,
    reason: "Location isn’t allowed.",
    advice: "Allow it “Always”, so that days count while the app is closed.",
  },
  approximate: {
    title: LOCATION_OFF_TITLE,
    reason: "Tallyday only has your approximate location.",
    advice: "Turn on precise location for Tallyday in your phone’s settings.",
  },
  no_background: {
    title: LOCATION_OFF_TITLE,
    reason: "Location isn’t set to “Always”.",
    advice: "Allow it all the time, so that days count while the app is closed.",
  },
  registration_failed: {
    title: "Auto-detection couldn’t start",
    reason: "Your phone refused to watch your offices.",
    advice: "Try again. If it keeps failing, restart your phone.",
  },
};
