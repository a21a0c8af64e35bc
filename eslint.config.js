const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["test/**", "e2e/**", "**/*.test.{ts,tsx}", "playwright.config.ts"];

// The `react-native` exports of these names ignore `className`.
const unstyledComponents = {
  name: "react-native",
  importNames: [
    "ActivityIndicator",
    "FlatList",
    "KeyboardAvoidingView",
    "Pressable",
    "ScrollView",
    "Text",
    "TextInput",
    "View",
  ],
  allowTypeImports: true,
  message: "Import it from react-native-css/components, which supports className.",
};

const developmentModules = {
  regex: "^(@|\\.\\.?)(/\\.\\.)*/(dev|e2e|test)(/|$)",
  message: "Production code must not import from dev/, e2e/ or test/.",
};

// A directory imports only from those after it.
const LAYERS = ["app", "components", "hooks", "api", "store", "services", "lib", "constants"];
const upwardImports = LAYERS.slice(0, -1).map((layer, index) => ({
  from: layer,
  target: LAYERS.slice(index + 1),
  // This module holds only the generated API types.
  except: layer === "api" ? ["types.ts"] : [],
}));

// These work in the preview and in Jest, but not on a phone.
const BROWSER_GLOBALS = ["crypto", "document", "localStorage", "window"];
const MISSING_INTL_CLASSES = [
  "DisplayNames",
  "DurationFormat",
  "ListFormat",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
];
const HERMES_MESSAGE = "Hermes, the phone's JavaScript engine, cannot be relied on to have it.";

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "android", "ios", "api/schema.d.ts"]),
  expoConfig,
  prettierConfig,
  {
    files: ["*.config.js", "dev/*.config.js", "plugins/**"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "dev/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { paths: [unstyledComponents], patterns: [developmentModules] },
      ],
      "import/no-restricted-paths": ["error", { zones: upwardImports }],
      "no-restricted-globals": ["error", ...BROWSER_GLOBALS],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        ...MISSING_INTL_CLASSES.map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    // A Playwright fixture calls `use`, which is not React's, and must destructure its argument.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
]);
