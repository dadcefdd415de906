import path from "node:path";
import { seedDemoOrganization } from "../seed/seedDemoOrganization";
import { createActions } from "./actions";
import { captureScreen } from "./captureScreen";
import { closePhone, loadPreview, openPhone } from "./phone";
import { VARIANTS } from "./variants";

/** Appends each phone that `scene` opens to `phones`. */
async function runSceneSteps(scene, browser, phones) {
  const { outputDirectory, variantNames } = scene;

  /** Resolves to the actions of a phone that shares no storage with the others. */
  async function addPhone() {
    const phone = await openPhone(browser, VARIANTS[variantNames[0]]);
    phones.push(phone);
    await loadPreview(phone.page);

    function captureNamedScreen(name, options) {
      const basePath = path.join(outputDirectory, name);
      return captureScreen(phone, { ...options, basePath, variantNames });
    }

    return { ...createActions(phone.page), page: phone.page, captureScreen: captureNamedScreen };
  }

  // A scene may change data, so each has its own organization.
  const demo = await seedDemoOrganization();
  const actions = await addPhone();
  if (scene.role) {
    await actions.signIn(demo.users[scene.role]);
    await actions.waitUntilSynced();
  }
  await scene.run({ ...actions, demo, addPhone });
}

/** Runs `scene` on a new phone, and returns its errors and the problems that its phones recorded. */
export async function runScene(scene, browser) {
  const phones = [];
  const errorMessages = [];
  const recordError = (error) => errorMessages.push(error.message);

  async function captureFailure({ page }, index) {
    const failurePath = path.join(scene.outputDirectory, `${scene.name}-FAILED-${index + 1}.png`);
    await page.screenshot({ path: failurePath });
    errorMessages.push(`See ${failurePath}`);
  }

  try {
    await runSceneSteps(scene, browser, phones);
  } catch (error) {
    recordError(error);
    await Promise.all(phones.map(captureFailure)).catch(recordError);
  }
  await Promise.all(phones.map((phone) => closePhone(phone).catch(recordError)));
  return [...phones.flatMap(({ problems }) => [...problems]), ...errorMessages];
}
