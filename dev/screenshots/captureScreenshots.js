// Usage: npm run screenshots -- [area...] [--only <scene name>]... [--variant light|dark|narrow]...
import { readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { launchChromium } from "../chromium";
import { ensureEmulators } from "../scripts/emulators";
import { PREVIEW_PORT, startPreviewServer } from "../scripts/metro";
import { isPortInUse } from "../scripts/prerequisites";
import { runScript } from "../scripts/processes";
import { seedDemoOrganization } from "../seed/seedDemoOrganization";
import { createActions } from "./actions";
import { closePhone, loadPreview, openPhone } from "./phone";
import { captureVariants, VARIANTS } from "./variants";

const SCENE_DIRECTORY = path.resolve("dev/screenshots/scenes");
const OUTPUT_DIRECTORY = "screenshots";
const MAX_PROBLEM_LENGTH = 1200;

// The seed and the browser must agree on the time zone, or the demo work falls outside office hours.
process.env.TZ = "America/New_York";

function assertKnownNames(kind, names, knownNames) {
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName) {
    throw new Error(`Unknown ${kind} "${unknownName}". Expected one of: ${knownNames.join(", ")}`);
  }
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: "string", multiple: true, default: [] },
      variant: { type: "string", multiple: true, default: Object.keys(VARIANTS) },
    },
  });
  const allAreas = readdirSync(SCENE_DIRECTORY).map((fileName) => path.parse(fileName).name);
  assertKnownNames("area", positionals, allAreas);
  assertKnownNames("variant", values.variant, Object.keys(VARIANTS));
  return {
    areas: positionals.length > 0 ? positionals : allAreas,
    sceneNames: values.only,
    variantNames: values.variant,
  };
}

async function loadScenes({ areas, sceneNames }) {
  const allScenes = [];
  for (const area of areas) {
    const { scenes } = await import(path.join(SCENE_DIRECTORY, `${area}.js`));
    allScenes.push(...scenes.map((scene) => ({ ...scene, area })));
  }
  assertKnownNames(
    "scene",
    sceneNames,
    allScenes.map((scene) => scene.name),
  );
  return allScenes.filter((scene) => sceneNames.length === 0 || sceneNames.includes(scene.name));
}

/** Runs `scene` on a new phone, and returns its errors and the app's console messages. */
async function runScene(scene, { browser, demo, variantNames }) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, scene.area);
  const phones = [];
  const sceneErrors = [];

  /** Resolves to the actions of a phone that shares no storage with the others. */
  async function addPhone() {
    const phone = await openPhone(browser, VARIANTS[variantNames[0]]);
    phones.push(phone);
    await loadPreview(phone.page);

    async function captureScreen(name) {
      const basePath = path.join(outputDirectory, name);
      await captureVariants(phone, { basePath, variantNames });
      console.log(`  ${basePath}-{${variantNames}}.png`);
    }

    return { ...createActions(phone.page), page: phone.page, capture: captureScreen };
  }

  try {
    const actions = await addPhone();
    if (scene.role) {
      await actions.signIn(demo.users[scene.role]);
      await actions.waitUntilSynced();
    }
    await scene.run({ ...actions, demo, addPhone });
  } catch (error) {
    sceneErrors.push(error.message);
    for (const [index, { page }] of phones.entries()) {
      const suffix = index === 0 ? "" : `-${index + 1}`;
      const failurePath = path.join(outputDirectory, `${scene.name}-FAILED${suffix}.png`);
      await page.screenshot({ path: failurePath });
      sceneErrors.push(`See ${failurePath}`);
    }
  }
  await Promise.all(phones.map(closePhone));
  return [...phones.flatMap(({ problems }) => [...problems]), ...sceneErrors];
}

runScript(async () => {
  const options = parseOptions();
  const scenes = await loadScenes(options);
  await ensureEmulators();
  if (!(await isPortInUse(PREVIEW_PORT))) {
    await startPreviewServer();
  }

  const browser = await launchChromium();
  const failedSceneNames = [];
  for (const scene of scenes) {
    console.log(`${scene.area}: ${scene.name}`);
    // A scene may change data, so each has its own organization.
    const demo = await seedDemoOrganization();
    const problems = await runScene(scene, { browser, demo, variantNames: options.variantNames });
    problems.forEach((problem) => console.error(`  ERROR ${problem.slice(0, MAX_PROBLEM_LENGTH)}`));
    if (problems.length > 0) {
      failedSceneNames.push(scene.name);
    }
  }
  await browser.close();

  if (failedSceneNames.length > 0) {
    throw new Error(`Scenes with errors: ${failedSceneNames.join(", ")}`);
  }
});
