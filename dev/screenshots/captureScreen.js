import { waitUntilLoaded, waitUntilRendered } from "./rendering";
import { findSmallTouchTargets } from "./touchTargets";
import { applyVariant, VARIANTS } from "./variants";

// A change of variant starts no storage read or request, so it settles sooner than an action.
const VARIANT_IDLE_DURATION_MS = 80;

async function scrollIntoView(page, text) {
  const locator = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await locator.scrollIntoViewIfNeeded();
  await waitUntilRendered(page, VARIANT_IDLE_DURATION_MS);
}

/**
 * Writes `<basePath>-<variant>.png` for each of `variantNames`, then restores the first variant.
 * It waits for spinners to end unless `isLoading`, and for a toast to close unless `hasToast`.
 * `visibleText` is scrolled into view in each variant where it is outside the viewport.
 * Touch targets that are too small are added to `phone.problems`.
 */
export async function captureScreen(
  phone,
  { basePath, variantNames, isLoading, hasToast, visibleText },
) {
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
    if (visibleText) {
      await scrollIntoView(page, visibleText);
    }
    await page.screenshot({ path: picturePath });
    for (const message of await findSmallTouchTargets(page)) {
      problems.add(`${picturePath}: ${message}`);
    }
  }
  await applyVariant(phone, VARIANTS[variantNames[0]]);
}
