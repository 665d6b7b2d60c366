const expoPreset = require("jest-expo/jest-preset");

// These packages are published as untranspiled JSX or ES modules.
const transformIgnorePatterns = [
  "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation))",
  ...expoPreset.transformIgnorePatterns.slice(1),
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      "<rootDir>/test/{acceptance,device,screens,widgets}/**/*.test.js",
      "<rootDir>/test/*.test.js",
    ],
    transformIgnorePatterns,
  };
}

module.exports = {
  // The first render in a worker transpiles React Native.
  testTimeout: 120_000,
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: "100%",
  testSequencer: "./test/support/BrowserFirstSequencer.js",
  projects: [
    {
      displayName: "node",
      testMatch: ["<rootDir>/test/{database,domain,services,utils}/**/*.test.js"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
    { displayName: "browser", testMatch: ["<rootDir>/test/browser/**/*.test.js"] },
  ],
};
