const fs = require("node:fs");
const path = require("node:path");
const { chromium } = require("playwright-core");

const { PREVIEW_DIRECTORY } = require("./buildPreview");

const PREVIEW_URL = "http://localhost/";
const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}

function launchBrowser() {
  return chromium.launch({ executablePath: findChromium() });
}

/** Answers requests from the built preview. No server runs, and any other request is refused. */
function serveBuiltFile(route) {
  const url = new URL(route.request().url());
  const filePath = path.join(
    PREVIEW_DIRECTORY,
    url.pathname === "/" ? "index.html" : decodeURIComponent(url.pathname),
  );
  const isBuiltFile = url.href.startsWith(PREVIEW_URL) && fs.existsSync(filePath);
  return isBuiltFile ? route.fulfill({ path: filePath }) : route.abort();
}

/** Opens a fresh install whose simulator starts with `deviceState` (see createFakeDevice). */
async function openPreview(browser, { deviceState, ...contextOptions }) {
  const item = { name: "tallyday-simulator", value: JSON.stringify({ deviceState }) };
  const context = await browser.newContext({
    timezoneId: "Europe/London",
    storageState: {
      cookies: [],
      origins: [{ origin: new URL(PREVIEW_URL).origin, localStorage: [item] }],
    },
    ...contextOptions,
  });
  await context.route("**", serveBuiltFile);
  const page = await context.newPage();
  await page.goto(PREVIEW_URL);
  return page;
}

module.exports = { launchBrowser, openPreview };
