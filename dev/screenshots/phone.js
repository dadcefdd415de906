import { PREVIEW_URL } from "../scripts/metro";
import { applyVariant, PIXEL_RATIO, replaceMediaQueryEvents } from "./variants";

const ACTION_TIMEOUT_MS = 20_000;
const BUNDLE_TIMEOUT_MS = 300_000;
const CHANNEL_TERMINATION_PATTERN = /\/Listen\/channel\?.*TYPE=terminate/;

// Libraries log these because they run in a browser with reduced motion.
const LIBRARY_WARNING_PATTERN =
  /props\.pointerEvents is deprecated|"shadow\*" style props|useNativeDriver|Reduced motion setting/;

function collectProblems(page) {
  const problems = new Set();
  page.on("pageerror", (error) => problems.add(error.message));
  page.on("console", (message) => {
    const isProblem = ["error", "warning"].includes(message.type());
    // The browser's own messages, such as a request that failed offline, have no arguments.
    const isFromScript = message.args().length > 0;
    if (isProblem && isFromScript && !LIBRARY_WARNING_PATTERN.test(message.text())) {
      problems.add(message.text());
    }
  });
  return problems;
}

/** Opens a page with empty storage. `problems` collects the app's console errors and warnings. */
export async function openPhone(browser, variant) {
  const context = await browser.newContext({
    deviceScaleFactor: PIXEL_RATIO,
    reducedMotion: "reduce",
    locale: "en-US",
    timezoneId: process.env.TZ,
  });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Without its WebSocket, Metro cannot reload the page when a source file changes during a scene.
  await page.routeWebSocket(/./, () => {});
  await page.addInitScript(replaceMediaQueryEvents);

  const phone = {
    page,
    devTools: await context.newCDPSession(page),
    problems: collectProblems(page),
  };
  await applyVariant(phone, variant);
  return phone;
}

export async function loadPreview(page) {
  const [bundle] = await Promise.all([
    page.waitForResponse(/\.bundle\?/, { timeout: BUNDLE_TIMEOUT_MS }),
    page.goto(PREVIEW_URL, { timeout: BUNDLE_TIMEOUT_MS }),
  ]);
  if (!bundle.ok()) {
    const response = await fetch(bundle.url());
    throw new Error(`Metro could not build the preview: ${(await response.text()).slice(0, 600)}`);
  }
  await page.waitForFunction(() => Boolean(window.preview));
}

/**
 * Runs in the page. Going offline makes the app remove its listeners. Firestore's channel is ordered,
 * so the emulator has handled those removals once it answers a later read. The rules deny this read,
 * which therefore leaves no target of its own.
 */
async function removeListeners() {
  const { network, remoteDatabase } = window.preview.services;
  await network.setOnline(false);
  try {
    await remoteDatabase.findRows("signInCodes", {});
  } catch (error) {
    if (error.code !== "permission-denied") {
      throw error;
    }
  }
  return true;
}

async function closeFirestoreChannel(page) {
  // Unlike `evaluate`, `waitForFunction` has a timeout.
  await page.waitForFunction(removeListeners);
  await Promise.all([
    page.waitForResponse(CHANNEL_TERMINATION_PATTERN),
    page.evaluate(() => window.preview.services.remoteDatabase.resetConnection()),
  ]);
}

/** Restarts the app on the same storage, with the network off. */
export async function restartOffline(page) {
  await closeFirestoreChannel(page);
  await loadPreview(page);
}

/** Ends the app's listeners first: the emulator keeps those of a closed page and slows down. */
export async function closePhone({ page }) {
  try {
    const hasLoaded = await page.evaluate(() => Boolean(window.preview));
    if (hasLoaded) {
      await closeFirestoreChannel(page);
    }
  } finally {
    await page.context().close();
  }
}
