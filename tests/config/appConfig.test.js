import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";

import { EXPO_ENVIRONMENT } from "../../dev/scripts/metro";

let config;
let android;

beforeAll(() => {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  config = JSON.parse(output);
  android = config._internal.modResults.android;
});

test("has the same identifier on both platforms, and a scheme", () => {
  expect(config).toMatchObject({
    scheme: "labbound",
    ios: { bundleIdentifier: "com.labbound.app" },
    android: { package: "com.labbound.app" },
  });
});

test("declares only the Android permissions that the app uses", () => {
  const permissionNames = android.manifest.manifest["uses-permission"]
    .filter((permission) => permission.$["tools:node"] !== "remove")
    .map((permission) => permission.$["android:name"].replace("android.permission.", ""));

  expect(permissionNames.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "INTERNET",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
});

test("explains only the iOS permissions that the app uses, in its own words", () => {
  const descriptions = Object.entries(config.ios.infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Labbound uses the camera/),
    // The development client adds this one, and removes it from a release build.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Labbound uses your location/),
  });
});

test("turns Android backup off", () => {
  expect(android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("raises Android's AsyncStorage size to 1,024 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "1024",
  });
});

test("refers only to images that exist", () => {
  const imagePaths = new Set(JSON.stringify(config).match(/[^"]+\.png/g));

  expect(imagePaths.size).toBe(5);
  expect([...imagePaths].filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});
