const IDLE_DURATION_MS = 250;
// A running pump timer or a long download never leaves the DOM idle.
const IDLE_TIMEOUT_MS = 3000;

/** Runs in the page. Resolves once the DOM is unchanged for `idleDurationMs` and React is idle. */
async function waitUntilDomIdle({ idleDurationMs, timeoutMs }) {
  const deadline = performance.now() + timeoutMs;
  let hasChanged = true;
  const observer = new MutationObserver(() => {
    hasChanged = true;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (hasChanged && performance.now() < deadline) {
    hasChanged = false;
    await new Promise((resolve) => setTimeout(resolve, idleDurationMs));
    // An interruptible render does not change the DOM until it commits.
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: timeoutMs }));
  }
  observer.disconnect();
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
  await page.evaluate(waitUntilDomIdle, { idleDurationMs, timeoutMs: IDLE_TIMEOUT_MS });
  await page.waitForFunction(areVisibleImagesLoaded);
}

/** Resolves when no spinner or skeleton is visible. A progress bar with a value does not count. */
export function waitUntilLoaded(page) {
  const indicators = page.locator('[role="progressbar"]:not([aria-valuenow])');
  return indicators.filter({ visible: true }).first().waitFor({ state: "detached" });
}
