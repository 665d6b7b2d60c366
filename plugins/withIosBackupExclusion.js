const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// Documents/SQLite holds the database. Library/Preferences holds UserDefaults: expo-task-manager
// stores the offices' coordinates in the app's, and expo-widgets an office name in the App Group's.
function createSwiftSource(appGroupId) {
  return `    let homeDirectory = URL(fileURLWithPath: NSHomeDirectory(), isDirectory: true)
    let groupDirectory = FileManager.default.containerURL(
      forSecurityApplicationGroupIdentifier: "${appGroupId}")
    let privateDirectories: [URL?] = [
      homeDirectory.appendingPathComponent("Documents/SQLite", isDirectory: true),
      homeDirectory.appendingPathComponent("Library/Preferences", isDirectory: true),
      groupDirectory?.appendingPathComponent("Library/Preferences", isDirectory: true),
    ]
    for var directory in privateDirectories.compactMap({ $0 }) {
      do {
        try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
        var resourceValues = URLResourceValues()
        resourceValues.isExcludedFromBackup = true
        try directory.setResourceValues(resourceValues)
      } catch {
        NSLog("Failed to exclude %@ from backup: %@", directory.path, error.localizedDescription)
      }
    }`;
}

/** Sets isExcludedFromBackup, which no Expo module exposes, at each launch. */
module.exports = function withIosBackupExclusion(config, { appGroupId }) {
  return withAppDelegate(config, (modConfig) => {
    // mergeContents throws if the anchor is missing from the template.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "backup-exclusion",
      src: modConfig.modResults.contents,
      newSrc: createSwiftSource(appGroupId),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
