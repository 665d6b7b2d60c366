// Generates both native projects in a temporary directory and asserts on their configuration.

const assert = require("node:assert/strict");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { after, before, describe, test } = require("node:test");

const plist = require("@expo/plist").default;
const { AndroidConfig } = require("expo/config-plugins");

const appConfig = require("../app.config");
const { runExpo } = require("./runExpo");

const PROJECT_DIRECTORY = path.join(__dirname, "..");
const PREBUILD_INPUTS = ["package.json", "app.config.js", "assets", "plugins", "src/constants"];
const MAPS_API_KEY = "example-maps-api-key";
const APP_GROUP_ENTITLEMENTS = {
  "com.apple.security.application-groups": [`group.${appConfig.ios.bundleIdentifier}`],
};

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "tallyday-prebuild-"));

function runPrebuild() {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(outputDirectory, "node_modules"),
  );
  runExpo(["prebuild", "--no-install"], {
    cwd: outputDirectory,
    stdio: "inherit",
    env: { CI: "1", ANDROID_GOOGLE_MAPS_API_KEY: MAPS_API_KEY },
  });
}

function readOutputFile(relativePath) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), "utf8");
}

function readPlist(relativePath) {
  // plist.parse returns an object with a null prototype, which deepEqual would reject.
  return { ...plist.parse(readOutputFile(path.join("ios", relativePath))) };
}

function readManifest() {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(outputDirectory, "android/app/src/main/AndroidManifest.xml"),
  );
}

async function readApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
}

async function listPermissions({ isRemoved }) {
  const { manifest } = await readManifest();
  return manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

describe("native configuration", () => {
  before(runPrebuild);
  after(() => fs.rmSync(outputDirectory, { recursive: true }));

  test("the manifest requests only the permissions that the app uses", async () => {
    assert.deepEqual(await listPermissions({ isRemoved: false }), [
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "READ_CALENDAR",
      "VIBRATE",
      "WRITE_CALENDAR",
    ]);
  });

  test("the manifest removes the storage permissions that expo-file-system merges in", async () => {
    const removedPermissions = await listPermissions({ isRemoved: true });
    assert.ok(removedPermissions.includes("READ_EXTERNAL_STORAGE"));
    assert.ok(removedPermissions.includes("WRITE_EXTERNAL_STORAGE"));
  });

  test("the manifest disables backups", async () => {
    assert.equal((await readApplication()).$["android:allowBackup"], "false");
  });

  test("the manifest's extraction rules exclude files from device transfer", async () => {
    const resource = (await readApplication()).$["android:dataExtractionRules"];
    const rules = readOutputFile(`android/app/src/main/res/${resource.slice(1)}.xml`);
    assert.match(rules, /<device-transfer>.*<exclude domain="file" path="\." \/>/s);
  });

  test("the manifest has the Maps key from the environment", async () => {
    const apiKey = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      await readManifest(),
      "com.google.android.geo.API_KEY",
    );
    assert.equal(apiKey, MAPS_API_KEY);
  });

  test("the manifest declares the widget", async () => {
    const receiverNames = (await readApplication()).receiver.map(({ $ }) => $["android:name"]);
    assert.deepEqual(receiverNames, [".widget.OfficeDays"]);
  });

  test("Info.plist has purpose strings only for the permissions that the app uses", () => {
    const keys = Object.keys(readPlist("Tallyday/Info.plist"));
    assert.deepEqual(keys.filter((key) => key.endsWith("UsageDescription")).sort(), [
      "NSCalendarsFullAccessUsageDescription",
      "NSCalendarsUsageDescription",
      // expo-dev-client adds this one, with a build phase that strips it from release builds.
      "NSLocalNetworkUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
    ]);
  });

  test("Info.plist has no default purpose string from a library", () => {
    assert.doesNotMatch(readOutputFile("ios/Tallyday/Info.plist"), /Allow \$\(PRODUCT_NAME\)/);
  });

  test("Info.plist enables only the location background mode", () => {
    assert.deepEqual(readPlist("Tallyday/Info.plist").UIBackgroundModes, ["location"]);
  });

  test("Info.plist does not declare Live Activities", () => {
    assert.equal(readPlist("Tallyday/Info.plist").NSSupportsLiveActivities, undefined);
  });

  test("Info.plist does not enable scenes, under which a background launch runs no JavaScript", () => {
    assert.equal(readPlist("Tallyday/Info.plist").UIApplicationSceneManifest, undefined);
  });

  test("the app's only entitlement is the App Group", () => {
    assert.deepEqual(readPlist("Tallyday/Tallyday.entitlements"), APP_GROUP_ENTITLEMENTS);
  });

  test("the widget extension's only entitlement is the App Group", () => {
    const entitlements = readPlist("ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements");
    assert.deepEqual(entitlements, APP_GROUP_ENTITLEMENTS);
  });

  test("AppDelegate excludes the database from backups before React Native starts", () => {
    assert.match(
      readOutputFile("ios/Tallyday/AppDelegate.swift"),
      /Documents\/SQLite.*isExcludedFromBackup = true.*startReactNative/s,
    );
  });
});
