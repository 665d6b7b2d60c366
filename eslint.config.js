const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

// The directories of src/ that each directory may import, besides itself.
const ALLOWED_IMPORTS = {
  navigation: ["screens", "components", "store", "constants"],
  screens: ["components", "store", "domain", "constants", "utils"],
  components: ["store", "domain", "constants", "utils"],
  store: ["domain", "constants", "utils"],
  services: ["database", "domain", "data", "utils"],
  device: ["widgets", "components", "store", "domain", "constants", "utils"],
  widgets: ["constants", "utils"],
  database: [],
  domain: [],
  utils: ["domain"],
  constants: [],
  data: [],
};

const DEV_IMPORTS = { regex: "(^|/)dev/", message: "Only test/ and scripts/ may import dev/." };

const PHONE_ONLY_IMPORTS = {
  regex:
    "^(expo-(?!font|linear-gradient|status-bar)|@expo/ui|react-native-(maps|android-widget)|" +
    "@react-native-async-storage|@react-native-community/datetimepicker)",
  message: "Only src/device/ and src/widgets/ may import phone-only modules.",
};

const REACT_IMPORTS = {
  regex: "^(react|expo|@expo|@react|zustand)",
  message: "This directory must run without React or React Native.",
};

const BARREL_IMPORTS = {
  regex: "^(date-fns|@expo/vector-icons|@expo-google-fonts/inter)$",
  message: "Import the single function, icon set or font file; the index bundles all of them.",
};

function createBoundaryConfig([directory, allowedDirectories]) {
  const forbiddenDirectories = Object.keys(ALLOWED_IMPORTS).filter(
    (name) => name !== directory && !allowedDirectories.includes(name),
  );
  const patterns = [
    DEV_IMPORTS,
    BARREL_IMPORTS,
    {
      regex: `^(\\.\\./)+(${forbiddenDirectories.join("|")})(/|$)`,
      message: `src/${directory}/ may import only: ${allowedDirectories.join(", ") || "itself"}.`,
    },
  ];
  if (!["device", "widgets"].includes(directory)) patterns.push(PHONE_ONLY_IMPORTS);
  if (["domain", "database", "services", "utils"].includes(directory)) patterns.push(REACT_IMPORTS);
  return {
    files: [`src/${directory}/**`],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

const HERMES_MESSAGE = "Hermes does not implement this built-in.";
const ITERATOR_HELPERS = "map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find";

const HERMES_RULES = {
  "no-restricted-globals": [
    "error",
    ...["Temporal", "Iterator"].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  "no-restricted-properties": [
    "error",
    ...["toSorted", "groupBy", "formatRange", "formatRangeToParts"].map((property) => ({
      property,
      message: HERMES_MESSAGE,
    })),
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector:
        "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
      message: HERMES_MESSAGE,
    },
    {
      selector:
        `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/]` +
        "[object.callee.property.name=/^(keys|values|entries|matchAll)$/]" +
        "[object.callee.object.name!='Object']",
      message: HERMES_MESSAGE,
    },
  ],
};

module.exports = defineConfig([
  { ignores: ["**/build/", "android/", "ios/", "**/.expo/"] },
  expoConfig,
  { rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] } },
  {
    files: ["src/**", "index.js", "App.js", "AppRoot.js"],
    rules: { ...HERMES_RULES, "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS] }] },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(createBoundaryConfig),
  {
    files: ["*.config.js", "dev/*.config.js", "plugins/**", "scripts/**", "test/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
