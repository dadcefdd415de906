const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const benchmarkPackage = require("./dev/benchmarks/package.json");

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  "app",
  "components",
  "hooks",
  "context",
  "sync",
  "database",
  "exports",
  "styles",
  "domain",
  "utils",
];
const APP_FILES = [
  "index.js",
  "config.js",
  ...[...LAYERS, "services"].map((layer) => `${layer}/**`),
];

const LAYER_ZONES = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), "services", "functions", "dev", "tests"],
}));
const APP_ONLY_LAYERS = LAYERS.slice(0, LAYERS.indexOf("domain"));
const OUTER_ZONES = [
  { target: "services", from: [...APP_ONLY_LAYERS, "functions", "dev", "tests"] },
  { target: "functions", from: [...APP_ONLY_LAYERS, "services", "dev", "tests"] },
  { target: ["index.js", "config.js"], from: ["functions", "dev", "tests"] },
];

const SERVICE_PACKAGES = {
  regex:
    "^(firebase|@react-native-async-storage|@react-native-community|" +
    "react-native-(pdf|view-shot|signature-canvas)|expo-(?!font$|image$|status-bar$))",
  message: "Only services/ imports Firebase or a device API. Use the services passed to <App>.",
};
const REACT_PACKAGES = {
  regex: "^(react|@react-|expo)",
  message: "This layer runs without React.",
};

const HERMES_MESSAGE = "Hermes does not implement this.";
const MISSING_GLOBALS = ["crypto", "Buffer", "structuredClone"];
const MISSING_PROPERTIES = [
  { property: "toSorted" },
  { property: "toReversed" },
  { property: "toSpliced" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "ListFormat" },
];

// Only `npm run bench` installs these.
const BENCHMARK_PEER_PATTERNS = Object.keys(benchmarkPackage.dependencies).map(
  (name) => `^${name}`,
);

module.exports = defineConfig([
  globalIgnores(["dist/", "screenshots/", "**/lib/", "**/.expo/"]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      curly: "error",
      "no-nested-ternary": "error",
      "no-empty": "error",
      "prefer-const": "error",
      "max-lines": ["error", 300],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: [...LAYER_ZONES, ...OUTER_ZONES] }],
    },
  },
  {
    files: APP_FILES,
    rules: {
      "no-console": ["error", { allow: ["error"] }],
      "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    rules: { "no-restricted-imports": ["error", { patterns: [SERVICE_PACKAGES] }] },
  },
  {
    files: ["{sync,database,exports,domain,utils}/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [SERVICE_PACKAGES, REACT_PACKAGES] }] },
  },
  {
    files: ["*.config.js", "{dev,functions,plugins,tests}/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["**/service-worker.js"], languageOptions: { globals: globals.serviceworker } },
  { files: ["tests/**", "dev/benchmarks/screens/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["dev/benchmarks/**"],
    rules: { "import/no-unresolved": ["error", { ignore: BENCHMARK_PEER_PATTERNS }] },
  },
]);
