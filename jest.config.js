// Packages that ship untranspiled code, by name prefix.
const TRANSPILED_PACKAGES = [
  "@bugsnag",
  "@expo",
  "@notifee",
  "@react-native",
  "@shopify/flash-list",
  "expo",
  "react-native",
  "standard-navigation",
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: "react-native-worklets/jest/resolver",
    testMatch: ["**/*.test.{ts,tsx}"],
    modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/package.json"],
    setupFiles: ["<rootDir>/test/native-mocks.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    moduleNameMapper: {
      // expo-router's test library installs this mock, which is too thin for the sortable list.
      "^react-native-reanimated/mock$": "<rootDir>/test/reanimated.js",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // With a cold cache, the first test of a file also transpiles the modules that it loads lazily.
  testTimeout: 120_000,
};
