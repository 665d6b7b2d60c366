// Exports the iOS and Android bundles and checks their size and fonts.

const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "build/bundles");
const MAX_BUNDLE_MB = 4.5;
// Ionicons and three weights of Inter.
const EXPECTED_FONT_COUNT = 4;

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";
const expoArguments = [
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--output-dir",
  OUTPUT_DIRECTORY,
  ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
];

execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
  cwd: PROJECT_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  encoding: "utf8",
});

const { fileMetadata } = require(path.join(OUTPUT_DIRECTORY, "metadata.json"));
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const sizeMb = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  const fontCount = assets.filter(({ ext }) => ext === "ttf").length;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB (${path.extname(bundle)}), ${fontCount} fonts`);
  assert.ok(
    sizeMb <= MAX_BUNDLE_MB,
    `${platform} bundle is ${sizeMb} MB; expected at most ${MAX_BUNDLE_MB}`,
  );
  assert.equal(
    fontCount,
    EXPECTED_FONT_COUNT,
    `${platform} bundle has ${fontCount} fonts; expected ${EXPECTED_FONT_COUNT}`,
  );
}
