import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import vm from "node:vm";

const PACKAGE_DIRECTORY = path.dirname(require.resolve("expo-widgets/package.json"));

/**
 * Builds the JavaScript runtime that Xcode embeds in the widget extension and loads `layout`, a
 * compiled "widget" function, into it. Returns `(props, environment) => viewTree`.
 */
export default function createIosWidgetRenderer(layout) {
  execFileSync(process.execPath, [path.join(PACKAGE_DIRECTORY, "scripts/build-bundle.mjs")], {
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  const bundlePath = path.join(PACKAGE_DIRECTORY, "bundle/build/ExpoWidgets.bundle");
  const runtime = vm.createContext();
  vm.runInContext(fs.readFileSync(bundlePath, "utf8"), runtime);
  runtime.__expoWidgetLayout = vm.runInContext(`(${layout})`, runtime);
  return runtime.__expoWidgetRender;
}
