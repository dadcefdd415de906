export const PIXEL_RATIO = 2;

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 693 }, insets: { top: 39, bottom: 28 } };
const TABLET = { viewport: { width: 834, height: 1194 }, insets: { top: 24, bottom: 20 } };

export const VARIANTS = {
  light: { ...LARGE_PHONE, colorScheme: "light" },
  dark: { ...LARGE_PHONE, colorScheme: "dark" },
  narrow: { ...SMALL_PHONE, colorScheme: "light" },
  tablet: { ...TABLET, colorScheme: "light" },
};
export const DEFAULT_VARIANT_NAMES = ["light", "dark", "narrow"];

const IDLE_DURATION_MS = 250;
// A change of variant starts no storage read or request, so it settles sooner than an action.
const VARIANT_IDLE_DURATION_MS = 80;
const MAX_IDLE_WAIT_MS = 3000;

/** Runs in the page. Resolves when the DOM has not changed for `idleDurationMs`. */
function waitUntilDomIdle({ idleDurationMs, timeoutMs }) {
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, idleDurationMs);
    const observer = new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, idleDurationMs);
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    setTimeout(() => {
      observer.disconnect();
      resolve();
    }, timeoutMs);
  });
}

/** Runs in the page. A lazy image outside the viewport never loads. */
function areVisibleImagesLoaded() {
  return [...document.images].every(
    (image) =>
      image.complete || !image.checkVisibility() || image.getBoundingClientRect().top > innerHeight,
  );
}

export async function waitUntilRendered(page, idleDurationMs = IDLE_DURATION_MS) {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.locator('[data-testid="pdf-view"][aria-busy="true"]').waitFor({ state: "detached" });
  await page.evaluate(waitUntilDomIdle, { idleDurationMs, timeoutMs: MAX_IDLE_WAIT_MS });
  await page.waitForFunction(areVisibleImagesLoaded);
}

/**
 * Runs in the page. Chromium drops a media query's change event when a render reads `matches` first,
 * which leaves a screen half dark. The listeners are called on an event from `applyVariant` instead.
 */
export function replaceMediaQueryEvents() {
  const queriesByListener = new Map();
  MediaQueryList.prototype.addListener = function (listener) {
    queriesByListener.set(listener, this);
  };
  MediaQueryList.prototype.removeListener = (listener) => queriesByListener.delete(listener);
  // React renders synchronously after an event of type "change", so a capture cannot come first.
  window.variantEvents = new EventTarget();
  window.variantEvents.addEventListener("change", () => {
    [...queriesByListener].forEach(([listener, query]) => listener(query));
  });
}

export async function applyVariant({ page, devTools }, { viewport, insets, colorScheme }) {
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => window.variantEvents?.dispatchEvent(new Event("change")));
}

/** Writes `<basePath>-<variant>.png` for each of `variantNames`, then restores the first variant. */
export async function captureVariants(phone, { basePath, variantNames }) {
  await waitUntilRendered(phone.page);
  for (const variantName of variantNames) {
    await applyVariant(phone, VARIANTS[variantName]);
    await waitUntilRendered(phone.page, VARIANT_IDLE_DURATION_MS);
    await phone.page.screenshot({ path: `${basePath}-${variantName}.png` });
  }
  await applyVariant(phone, VARIANTS[variantNames[0]]);
}
