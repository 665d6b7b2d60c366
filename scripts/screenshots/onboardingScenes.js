async function enterOffice(app) {
  await app.press("Continue", "Map");
  await app.fill("Name", "King’s Cross");
}

module.exports = {
  "onboarding-policy": () => {},
  async "onboarding-policy-error"(app) {
    await app.fill("Number", "6");
    await app.press("Continue");
  },
  "onboarding-office": enterOffice,
  "onboarding-office-error": (app) => app.press("Continue", "Continue"),
  async "onboarding-office-offline"(app) {
    await app.setDeviceState({ isOnline: false });
    await app.press("Continue");
    await app.fill("Latitude", "95");
    await app.press("Continue");
  },
  async "onboarding-permissions"(app) {
    await enterOffice(app);
    await app.press("Continue");
  },
  async "onboarding-permissions-denied"(app) {
    await app.setDeviceState({ permissions: { foreground: "denied" } });
    await app.press("Continue", "Skip for now");
  },
  async "failure-newer-database"(app) {
    await app.runInPage(({ database }) => database.execSync("PRAGMA user_version = 99"));
    await app.reload();
  },
  async "failure-unreadable-database"(app) {
    await app.runInPage(({ database }) => {
      database.serializeSync = () => new Uint8Array(4096).fill(7);
    });
    await app.reload();
  },
  async "failure-render"(app) {
    await app.runInPage(({ services }) => {
      services.getHistory = () => {
        throw new Error("Simulated getHistory failure");
      };
    });
    await app.onboard();
    await app.press("History tab");
  },
};
