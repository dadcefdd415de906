import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { EXPO_ENVIRONMENT } from "./metro";
import { runCommand, runScript } from "./processes";

const PLATFORMS = ["android", "ios"];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|functions)\//;

// The Hermes compiler ships no binary for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === "linux" && process.arch === "arm64");

/** Returns the path of every module in the bundle of `platform`, starting from the project root. */
function readBundleSources(platform) {
  const bundleDirectory = path.join("dist/_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

function assertProductionSources(platform) {
  const sources = readBundleSources(platform);
  // Without this check, a change of the path format would make the next one pass for any bundle.
  if (!sources.includes("/app/App.js")) {
    throw new Error(`The source map of the ${platform} bundle does not list /app/App.js`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, tests/ or functions/`);
}

runScript(async () => {
  const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const bytecodeOptions = CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"];
  await runCommand("expo", ["export", ...platformOptions, ...bytecodeOptions, "--source-maps"], {
    env: EXPO_ENVIRONMENT,
  });
  PLATFORMS.forEach(assertProductionSources);
});
