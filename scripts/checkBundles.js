// Exports the iOS and Android bundles and checks their size and fonts.

const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

const { runExpo } = require("./runExpo");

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

runExpo(expoArguments, { cwd: PROJECT_DIRECTORY });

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
