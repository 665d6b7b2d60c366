const COMPANY_CALENDAR = [
  "BEGIN:VCALENDAR",
  ...[
    ["20270611", "Company day"],
    ["20271031", "Halloween"],
    ["20271224", "Christmas Eve"],
  ].flatMap(([date, name]) => [
    "BEGIN:VEVENT",
    `UID:${date}`,
    `DTSTART;VALUE=DATE:${date}`,
    `SUMMARY:${name}`,
    "END:VEVENT",
  ]),
  "END:VCALENDAR",
].join("\r\n");

/** Returns a scene that opens Settings on sample data and presses `labels` in turn. */
function pressInSettings(...labels) {
  return async (app) => {
    await app.loadSampleData();
    await app.press("Settings tab", ...labels);
  };
}

/** Like pressInSettings, on a new install with no office and every permission denied. */
function pressInEmptySettings(...labels) {
  return async (app) => {
    const permissions = { foreground: "denied", notifications: "denied", calendar: "denied" };
    await app.setDeviceState({ permissions });
    await app.onboard({ office: null });
    await app.press("Settings tab", ...labels);
  };
}

async function openRestoreSheet(app) {
  await pressInSettings()(app);
  await app.pickFile("Restore from a backup", "backup.json", await app.downloadFile("Back up"));
}

module.exports = {
  "settings-top": pressInSettings(),
  async "settings-bottom"(app) {
    await pressInSettings()(app);
    await app.scrollTo("Appearance");
  },
  async "settings-denied"(app) {
    await pressInEmptySettings()(app);
    await app.scrollTo(/^Detection$/);
  },
  "policy-top": pressInSettings("Policy,", "Policy type: Days a month"),
  async "policy-rolling-error"(app) {
    await pressInSettings("Policy,", "How does your employer check?: Rolling")(app);
    await app.fill("Best weeks", "13");
    await app.press("Save");
    await app.scrollTo("How does your employer check?");
  },
  "policy-quarter": pressInSettings(
    "Policy,",
    "How does your employer check?: Quarterly",
    "Required day: Tuesday",
  ),
  "offices-list": pressInSettings("Offices,"),
  "offices-empty": pressInEmptySettings("Offices,"),
  "offices-editor": pressInSettings("Offices,", "Reading"),
  async "offices-limit"(app) {
    await app.onboard();
    for (let index = 2; index <= 10; index += 1) {
      await app.callService("saveOffice", { name: `Branch ${index}`, lat: index, lng: 0 });
    }
    await app.press("Settings tab", "Offices,", "Add office", "Map");
    await app.fill("Name", "One too many");
    await app.press("Save");
  },
  "detection-on": pressInSettings("Auto-detection,"),
  "detection-no-office": pressInEmptySettings("Auto-detection,"),
  "holidays-list": pressInSettings("Holidays,"),
  "holidays-empty": pressInEmptySettings("Holidays,"),
  "holidays-add-error": pressInSettings("Holidays,", "Add holiday", "Monday 22 March", "Save"),
  "holidays-public": pressInSettings("Holidays,", "Public holidays,", "Easter Monday"),
  "holidays-region-missing": pressInEmptySettings("Holidays,", "Public holidays,", "Save"),
  "holidays-countries": pressInSettings("Holidays,", "Public holidays,", "Country,"),
  async "holidays-import"(app) {
    await pressInSettings("Holidays,")(app);
    await app.pickFile("Import a calendar", "company.ics", COMPANY_CALENDAR);
    await app.press("Halloween");
  },
  "time-off-list": pressInSettings("Time off,"),
  "time-off-empty": pressInEmptySettings("Time off,"),
  "time-off-add": pressInSettings(
    "Time off,",
    "Add time off",
    "Thursday 18 March",
    "Wednesday 24 March",
  ),
  "calendar-choice": pressInSettings("Calendar sync,", "Add visits to my calendar", "Personal"),
  "calendar-denied": pressInEmptySettings("Calendar sync,", "Add visits to my calendar"),
  "restore-review": openRestoreSheet,
  async "restore-done"(app) {
    await openRestoreSheet(app);
    await app.press("Replace my data");
  },
};
