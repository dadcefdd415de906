import { execFile } from "node:child_process";
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { PROJECT_ID } from "../../dev/emulatorSettings";
import { dependencies, main } from "../../functions/package.json";

const runCommand = promisify(execFile);
const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

let uploadDirectory;

// Reproduces what `firebase deploy` uploads. Links to the declared dependencies stand for the
// install, so that an import of any other package fails.
beforeAll(async () => {
  await runCommand("npm", ["run", "build", "--workspace", "functions"], { cwd: PROJECT_DIRECTORY });
  uploadDirectory = await mkdtemp(path.join(tmpdir(), "labbound-functions-"));
  await cp(path.join(PROJECT_DIRECTORY, "functions"), uploadDirectory, {
    recursive: true,
    filter: (sourcePath) => path.basename(sourcePath) !== "node_modules",
  });
  await mkdir(path.join(uploadDirectory, "node_modules"));
  for (const name of Object.keys(dependencies)) {
    const packagePath = path.join("node_modules", name);
    await symlink(
      path.join(PROJECT_DIRECTORY, packagePath),
      path.join(uploadDirectory, packagePath),
    );
  }
});

afterAll(() => rm(uploadDirectory, { recursive: true }));

test("the production entry point loads from a copy of functions/ alone", async () => {
  const script = "JSON.stringify(Object.keys(require('./')))";
  const env = {
    FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
    METADATA_SERVER_DETECTION: "none",
  };

  const { stdout } = await runCommand(process.execPath, ["--print", script], {
    cwd: uploadDirectory,
    env,
  });

  expect(JSON.parse(stdout)).toEqual(
    expect.arrayContaining([
      "submitOrder",
      "serveMedia",
      "createNotification",
      "purgeInspection",
      "sendOrderPush",
      "checkPushReceipts",
      "removeOrphanedData",
    ]),
  );
});

test("the production bundle has the Expo client and not the fake", async () => {
  const bundle = await readFile(path.join(uploadDirectory, main), "utf8");

  expect(bundle.includes('require("expo-server-sdk")')).toBe(true);
  expect(bundle.includes("recordedPushMessages")).toBe(false);
});
