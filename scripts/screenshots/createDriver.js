const fs = require("node:fs");

const OFFICE = { name: "King’s Cross", lat: 51.5353, lng: -0.1246, radiusM: 200 };

/** The steps from which scenes are built. Labels are matched by their beginning. */
function createDriver(page) {
  const findByLabel = (label) => page.locator(`[aria-label^="${label}"]:visible`).last();

  /** Calls `callback(simulator, argument)` in the page. */
  async function runInPage(callback, argument) {
    const simulator = await page.evaluateHandle(() => window.simulator);
    await simulator.evaluate(callback, argument);
    await simulator.evaluate(({ services }) => services.waitForSync());
  }

  const callService = (name, ...args) =>
    runInPage(({ services }, call) => services[call.name](...call.args), { name, args });

  return {
    runInPage,
    callService,
    reload: () => page.reload(),
    fill: (label, text) => findByLabel(label).fill(text),
    setNow: (timestamp) => runInPage(({ device }, value) => device.clock.setNow(value), timestamp),
    arrive: () => runInPage((simulator) => simulator.arriveAt(simulator.services.listOffices()[0])),
    scrollTo: (text) =>
      page
        .getByText(text)
        .last()
        .evaluate((element) => element.scrollIntoView({ block: "start" })),

    async press(...labels) {
      for (const label of labels) await findByLabel(label).click();
    },

    setDeviceState: (changes) =>
      runInPage((simulator, { permissions, ...fields }) => {
        simulator.changeOutsideApp(({ state }) => {
          Object.assign(state, fields);
          Object.assign(state.permissions, permissions);
        });
      }, changes),

    async onboard({ policy = {}, office = OFFICE } = {}) {
      await callService("requestPermissions");
      await callService("completeOnboarding", { policy, office });
    },

    async loadSampleData() {
      await runInPage((simulator) => simulator.loadSampleData());
      await callService("addTimeOff", { startDate: "2027-03-04", endDate: "2027-03-05" });
    },

    async pickFile(label, name, text) {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        findByLabel(label).click(),
      ]);
      await chooser.setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
    },

    async downloadFile(label) {
      const [download] = await Promise.all([
        page.waitForEvent("download"),
        findByLabel(label).click(),
      ]);
      return fs.readFileSync(await download.path(), "utf8");
    },
  };
}

module.exports = { createDriver };
