const { execFileSync } = require("node:child_process");
const path = require("node:path");

const DEV_DIRECTORY = path.resolve(__dirname, "../../dev");
const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, "build");

/** Exports the app with the dev entry point as a static site in PREVIEW_DIRECTORY. */
function buildPreview() {
  const expoArguments = ["export", "--platform", "web", "--output-dir", PREVIEW_DIRECTORY];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: DEV_DIRECTORY,
    encoding: "utf8",
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

module.exports = { PREVIEW_DIRECTORY, buildPreview };
