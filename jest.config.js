const { availableParallelism } = require("node:os");

const APP_TEST_DIRECTORIES = [
  "acceptance",
  "components",
  "hooks",
  "scenarios",
  "screens",
  "services/device",
];

const ES_MODULE_PACKAGE_PREFIXES = [
  "@expo",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "expo",
  "jsonc-parser",
  "react-native",
  "standard-navigation",
];

// jest-expo replaces `fetch` with a mock unless this is set, and the tests call real emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// Google's libraries otherwise look for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = "none";
// A zone with daylight saving time and a negative offset exposes calendar-date mistakes.
process.env.TZ = "America/New_York";

const sharedOptions = {
  roots: ["<rootDir>/tests"],
  resolver: "<rootDir>/tests/support/jest/resolver.js",
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGE_PREFIXES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
};

module.exports = {
  testTimeout: 120_000,
  // The default on 2 cores is one worker, which is idle whenever it waits for an emulator.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The Auth SDK leaves a 30 s timer running after each request that fails offline.
  forceExit: true,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/tests/**/*.test.js"],
      testPathIgnorePatterns: [`<rootDir>/tests/(${APP_TEST_DIRECTORIES.join("|")}|browser)/`],
    },
    {
      ...sharedOptions,
      displayName: "app",
      preset: "jest-expo",
      testMatch: [`<rootDir>/tests/{${APP_TEST_DIRECTORIES.join(",")}}/**/*.test.js`],
      setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "<rootDir>/tests/support/jest/mockNativeModules.js",
      ],
      setupFilesAfterEnv: ["<rootDir>/tests/support/jest/setUpAppTests.js"],
    },
  ],
};
