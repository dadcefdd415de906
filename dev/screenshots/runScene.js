import path from "node:path";
import { seedDemoOrganization } from "../seed/seedDemoOrganization";
import { createActions } from "./actions";
import { closePhone, loadPreview, openPhone } from "./phone";
import { captureVariants, VARIANTS } from "./variants";

/** Runs `scene` on a new phone, and returns its errors and the app's console messages. */
export async function runScene(scene, browser) {
  const { outputDirectory, variantNames } = scene;
  // A scene may change data, so each has its own organization.
  const demo = await seedDemoOrganization();
  const phones = [];
  const sceneErrors = [];

  /** Resolves to the actions of a phone that shares no storage with the others. */
  async function addPhone() {
    const phone = await openPhone(browser, VARIANTS[variantNames[0]]);
    phones.push(phone);
    await loadPreview(phone.page);

    function captureScreen(name) {
      return captureVariants(phone, { basePath: path.join(outputDirectory, name), variantNames });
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
