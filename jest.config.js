const { availableParallelism } = require("node:os");

const APP_TEST_DIRECTORIES = [
  "acceptance",
  "components",
  "hooks",
  "scenarios",
  "screens",
  "services/device",
];

// Jest has to compile these packages. Expo's need its Babel preset. SWC compiles the others several
// times as fast.
const BABEL_PACKAGE_PREFIXES = ["@expo", "expo"];
const SWC_PACKAGE_PREFIXES = [
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "jsonc-parser",
  "react-native",
  "standard-navigation",
];
const UNMAPPED_PACKAGE_PREFIXES = ["@firebase", "@grpc"];
const TRANSFORMED_PACKAGE_PREFIXES = [
  ...BABEL_PACKAGE_PREFIXES,
  ...SWC_PACKAGE_PREFIXES,
  ...UNMAPPED_PACKAGE_PREFIXES,
];

// Reading a global is slow in Jest's sandbox, so each module receives these as parameters.
const INJECTED_GLOBALS = [
  "Array",
  "Boolean",
  "Error",
  "JSON",
  "Map",
  "Math",
  "Number",
  "Object",
  "Promise",
  "Reflect",
  "RegExp",
  "Set",
  "String",
  "Uint8Array",
  "WeakMap",
];

// jest-expo replaces `fetch` with a mock unless this is set, and the tests call real emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// Google's libraries otherwise look for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = "none";
// A zone with daylight saving time and a negative offset exposes calendar-date mistakes.
process.env.TZ = "America/New_York";

function createSwcTransform(parser, options) {
  const transform = { react: { runtime: "automatic" }, useDefineForClassFields: false };
  const jsc = { parser, transform };
  return ["@swc/jest", { inputSourceMap: false, sourceMaps: true, jsc, ...options }];
}

const SWC_PATH_PATTERN = `/node_modules/(${SWC_PACKAGE_PREFIXES.join("|")}).+`;
const TYPESCRIPT_PARSER = { syntax: "typescript", tsx: true };
const FLOW_PARSER = { syntax: "flow", jsx: true, all: true, components: true, enums: true };
// A test file uses a fraction of the libraries' modules, so each is evaluated on first use.
const LAZY_IMPORT_OPTIONS = { module: { lazy: { patterns: [".*"] } } };
// With `engine`, the preset applies the transforms of a phone build.
const BABEL_CALLER = { name: "metro", bundler: "jest", platform: "ios", engine: "hermes" };

const sharedTransforms = {
  [`/node_modules/(${UNMAPPED_PACKAGE_PREFIXES.join("|")})/.+\\.js$`]:
    "<rootDir>/tests/support/jest/omitSourceMap.js",
};

const sharedOptions = {
  roots: ["<rootDir>/tests"],
  resolver: "<rootDir>/tests/support/jest/resolver.js",
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
};

module.exports = {
  testTimeout: 120_000,
  // The default on 2 cores is one worker, which is idle whenever it waits for an emulator.
  maxWorkers: Math.min(availableParallelism(), 4),
  testSequencer: "<rootDir>/tests/support/jest/TestSequencer.js",
  // The Auth SDK leaves a 30 s timer running after each request that fails offline.
  forceExit: true,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      transform: {
        ...sharedTransforms,
        "\\.js$": createSwcTransform({ syntax: "ecmascript", jsx: true }),
      },
      setupFiles: ["<rootDir>/tests/support/jest/cacheProtoDefinitions.js"],
      testMatch: ["<rootDir>/tests/**/*.test.js"],
      testPathIgnorePatterns: [`<rootDir>/tests/(${APP_TEST_DIRECTORIES.join("|")}|browser)/`],
    },
    {
      ...sharedOptions,
      displayName: "app",
      preset: "jest-expo",
      transform: {
        ...sharedTransforms,
        [`${SWC_PATH_PATTERN}\\.tsx?$`]: createSwcTransform(TYPESCRIPT_PARSER, LAZY_IMPORT_OPTIONS),
        [`${SWC_PATH_PATTERN}\\.js$`]: createSwcTransform(FLOW_PARSER, LAZY_IMPORT_OPTIONS),
        "\\.[jt]sx?$": ["babel-jest", { caller: BABEL_CALLER }],
      },
      testMatch: [`<rootDir>/tests/{${APP_TEST_DIRECTORIES.join(",")}}/**/*.test.js`],
      setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "<rootDir>/tests/support/jest/cacheProtoDefinitions.js",
        "<rootDir>/tests/support/jest/cacheReactNativeExports.js",
        "<rootDir>/tests/support/jest/mockNativeModules.js",
      ],
      setupFilesAfterEnv: [
        "<rootDir>/tests/support/jest/omitElementStacks.js",
        "<rootDir>/tests/support/jest/setUpAppTests.js",
      ],
    },
  ],
};
