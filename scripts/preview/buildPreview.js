const path = require("node:path");

const { runExpo } = require("../runExpo");

const DEV_DIRECTORY = path.resolve(__dirname, "../../dev");
const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, "build");

/** Exports the app with the dev entry point as a static site in PREVIEW_DIRECTORY. */
function buildPreview() {
  const expoArguments = ["export", "--platform", "web", "--output-dir", PREVIEW_DIRECTORY];
  runExpo(expoArguments, { cwd: DEV_DIRECTORY, env: { NODE_ENV: "production" } });
}

module.exports = { PREVIEW_DIRECTORY, buildPreview };
