import { readFileSync } from "node:fs";

import { readConfig } from "../../config";

const REQUIRED_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "project-id",
  EXPO_PUBLIC_FIREBASE_APP_ID: "app-id",
};

function findMatches(filePath, pattern) {
  return readFileSync(filePath, "utf8").match(pattern);
}

beforeEach(() => {
  Object.assign(process.env, REQUIRED_SETTINGS, { EXPO_PUBLIC_PUSH_PROJECT_ID: "" });
});

test("reads the Firebase settings", () => {
  expect(readConfig().firebase).toEqual({
    apiKey: "api-key",
    projectId: "project-id",
    appId: "app-id",
  });
});

test("treats the push project as optional", () => {
  expect(readConfig().pushProjectId).toBeNull();
});

test.each(Object.keys(REQUIRED_SETTINGS))("names %s when it is missing", (name) => {
  process.env[name] = "";

  expect(readConfig).toThrow(`${name} is not set`);
});

test("lists every setting in .env.example", () => {
  const usedNames = ["config.js", "app.config.js"].flatMap((filePath) =>
    findMatches(filePath, /(?<=process\.env\.)[A-Z]+_\w+/g),
  );

  expect(new Set(findMatches(".env.example", /^\w+(?==)/gm))).toEqual(new Set(usedNames));
});
