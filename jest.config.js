const APP_TEST_DIRECTORIES = [
  "acceptance",
  "components",
  "hooks",
  "scenarios",
  "screens",
  "services",
];

// jest-expo replaces `fetch` with a mock unless this is set, and the tests call real emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// A zone with daylight saving time and a negative offset exposes calendar-date mistakes.
process.env.TZ = "America/New_York";

const sharedOptions = {
  roots: ["<rootDir>/tests"],
  resolver: "<rootDir>/tests/support/jest/resolver.js",
};

module.exports = {
  testTimeout: 120_000,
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
      transformIgnorePatterns: [
        "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list))",
        "/node_modules/@react-native/babel-preset/",
      ],
      setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "<rootDir>/tests/support/jest/mockNativeModules.js",
      ],
      setupFilesAfterEnv: ["<rootDir>/tests/support/jest/setUpAppTests.js"],
    },
  ],
};
