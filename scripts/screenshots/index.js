// Renders every screen and state to build/screenshots/. Arguments narrow the run:
//   npm run screenshots -- today- month-grid     scenes whose name contains one of these

const fs = require("node:fs");
const path = require("node:path");

const { launchBrowser, openPreview } = require("../preview/browser");
const { buildPreview } = require("../preview/buildPreview");
const { createDriver } = require("./createDriver");

const SCENES = {
  ...require("./onboardingScenes"),
  ...require("./todayScenes"),
  ...require("./monthScenes"),
  ...require("./settingsScenes"),
};

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../build/screenshots");
const PARALLEL_PAGE_COUNT = 3;
const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 640, insets: { top: 20, bottom: 0 } },
];

async function captureScene(browser, name, { width, height, insets }) {
  const page = await openPreview(browser, {
    deviceState: { now: "2027-03-17T09:12:00Z" },
    viewport: { width, height },
    deviceScaleFactor: 2,
    reducedMotion: "reduce",
  });
  page.on("dialog", (dialog) => dialog.accept());
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.reload();
  await page.getByText("What’s your policy?").waitFor();
  await SCENES[name](createDriver(page));

  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(350);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${width}.${colorScheme}.png`),
    });
  }
  await page.context().close();
}

async function captureScenes(filters) {
  const names = Object.keys(SCENES).filter(
    (name) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  );
  const jobs = names.flatMap((name) => PHONES.map((phone) => ({ name, phone })));
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  buildPreview();

  const browser = await launchBrowser();
  async function runJobs() {
    while (jobs.length > 0) {
      const { name, phone } = jobs.shift();
      await captureScene(browser, name, phone).catch((error) => {
        console.error(`Scene ${name} failed at width ${phone.width}: ${error.message}`);
        process.exitCode = 1;
      });
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, runJobs));
  await browser.close();
  console.log(`Rendered ${names.length} scenes to ${OUTPUT_DIRECTORY}`);
}

captureScenes(process.argv.slice(2));
