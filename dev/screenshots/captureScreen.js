import { waitUntilLoaded, waitUntilRendered } from "./rendering";
import { findSmallTouchTargets } from "./touchTargets";
import { applyVariant, VARIANTS } from "./variants";

// A change of variant starts no storage read or request, so it settles sooner than an action.
const VARIANT_IDLE_DURATION_MS = 80;

/**
 * Writes `<basePath>-<variant>.png` for each of `variantNames`, then restores the first variant.
 * It waits for spinners to end unless `isLoading`, and for a toast to close unless `hasToast`.
 * Touch targets that are too small are added to `phone.problems`.
 */
export async function captureScreen(phone, { basePath, variantNames, isLoading, hasToast }) {
  const { page, problems } = phone;
  await waitUntilRendered(page);
  for (const variantName of variantNames) {
    const picturePath = `${basePath}-${variantName}.png`;
    await applyVariant(phone, VARIANTS[variantName]);
    if (!isLoading) {
      await waitUntilLoaded(page);
    }
    await page.getByTestId("toast").waitFor({ state: hasToast ? "visible" : "detached" });
    await waitUntilRendered(page, VARIANT_IDLE_DURATION_MS);
    await page.screenshot({ path: picturePath });
    for (const message of await findSmallTouchTargets(page)) {
      problems.add(`${picturePath}: ${message}`);
    }
  }
  await applyVariant(phone, VARIANTS[variantNames[0]]);
}
