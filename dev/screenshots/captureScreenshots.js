// Usage: npm run screenshots -- [area...] [--only <scene name>]... [--jobs <count>]
//          [--variant light|dark|narrow|tablet]...
// Without --only, the earlier pictures of each captured area are removed.
import { readdirSync, rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import createLimiter from "p-limit";
import { launchChromium } from "../chromium";
import { ensureEmulators } from "../scripts/emulators";
import { PREVIEW_PORT, startPreviewServer } from "../scripts/metro";
import { isPortInUse } from "../scripts/prerequisites";
import { runScript } from "../scripts/processes";
import { runScene } from "./runScene";
import { DEFAULT_VARIANT_NAMES, VARIANTS } from "./variants";

const SCENE_DIRECTORY = path.resolve("dev/screenshots/scenes");
const OUTPUT_DIRECTORY = "screenshots";
const MAX_PROBLEM_LENGTH = 1200;
// The emulators and the browser's compositor use the other cores.
const DEFAULT_JOB_COUNT = Math.min(Math.ceil(availableParallelism() / 2), 4);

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
      variant: { type: "string", multiple: true },
      jobs: { type: "string", default: String(DEFAULT_JOB_COUNT) },
    },
  });
  const allAreas = readdirSync(SCENE_DIRECTORY).map((fileName) => path.parse(fileName).name);
  assertKnownNames("area", positionals, allAreas);
  assertKnownNames("variant", values.variant ?? [], Object.keys(VARIANTS));
  const jobCount = Number(values.jobs);
  if (!Number.isInteger(jobCount) || jobCount < 1) {
    throw new Error(`--jobs must be a positive integer, received "${values.jobs}"`);
  }
  return {
    areas: positionals.length > 0 ? positionals : allAreas,
    sceneNames: values.only,
    variantNames: values.variant,
    jobCount,
  };
}

async function loadAreaScenes(area, variantNames) {
  const { scenes } = await import(path.join(SCENE_DIRECTORY, `${area}.js`));
  return scenes.map((scene) => ({
    ...scene,
    title: `${area}/${scene.name}`,
    outputDirectory: path.join(OUTPUT_DIRECTORY, area),
    variantNames: variantNames ?? scene.variantNames ?? DEFAULT_VARIANT_NAMES,
  }));
}

async function loadScenes({ areas, sceneNames, variantNames }) {
  const sceneGroups = await Promise.all(areas.map((area) => loadAreaScenes(area, variantNames)));
  const allScenes = sceneGroups.flat();
  const allSceneNames = allScenes.map((scene) => scene.name);
  assertKnownNames("scene", sceneNames, allSceneNames);
  return allScenes.filter((scene) => sceneNames.length === 0 || sceneNames.includes(scene.name));
}

function removePictures(area) {
  rmSync(path.join(OUTPUT_DIRECTORY, area), { recursive: true, force: true });
}

runScript(async () => {
  const options = parseOptions();
  const limitConcurrency = createLimiter(options.jobCount);
  const scenes = await loadScenes(options);
  await ensureEmulators();
  if (!(await isPortInUse(PREVIEW_PORT))) {
    await startPreviewServer();
  }
  const browser = await launchChromium();
  if (options.sceneNames.length === 0) {
    options.areas.forEach(removePictures);
  }

  const failedSceneTitles = [];
  async function captureScene(scene) {
    const problems = await runScene(scene, browser);
    console.log(scene.title);
    problems.forEach((problem) => console.error(`  ERROR ${problem.slice(0, MAX_PROBLEM_LENGTH)}`));
    if (problems.length > 0) {
      failedSceneTitles.push(scene.title);
    }
  }
  await Promise.all(scenes.map((scene) => limitConcurrency(captureScene, scene)));
  await browser.close();

  if (failedSceneTitles.length > 0) {
    throw new Error(`Scenes with errors: ${failedSceneTitles.join(", ")}`);
  }
  console.log(`The pictures are in ${OUTPUT_DIRECTORY}/.`);
});
