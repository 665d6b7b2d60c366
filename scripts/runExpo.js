const { execFileSync } = require("node:child_process");

/** Runs the Expo CLI offline. `options` go to execFileSync; its `env` adds to the process's. */
function runExpo(expoArguments, { env, ...options }) {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    ...options,
  });
}

module.exports = { runExpo };
