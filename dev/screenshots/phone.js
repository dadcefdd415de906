import { PREVIEW_URL } from "../scripts/metro";
import { applyVariant, PIXEL_RATIO, replaceMediaQueryEvents } from "./variants";

const ACTION_TIMEOUT_MS = 20_000;
const BUNDLE_TIMEOUT_MS = 300_000;
const FLUSH_POLL_INTERVAL_MS = 500;
const MAX_FLUSH_DURATION_MS = 10_000;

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

/** Returns the set of the page's unanswered requests that add or remove Firestore listeners. */
function trackListenRequests(page) {
  const requests = new Set();
  page.on("request", (request) => {
    if (request.method() === "POST" && request.url().includes("/Listen/channel")) {
      requests.add(request);
    }
  });
  page.on("requestfinished", (request) => requests.delete(request));
  page.on("requestfailed", (request) => requests.delete(request));
  return requests;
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
    listenRequests: trackListenRequests(page),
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

async function flushListenRequests({ page, listenRequests }) {
  const deadline = Date.now() + MAX_FLUSH_DURATION_MS;
  do {
    await page.waitForTimeout(FLUSH_POLL_INTERVAL_MS);
  } while (listenRequests.size > 0 && Date.now() < deadline);
}

/** Stops the app's listeners first: the emulator keeps those of a closed page and slows down. */
export async function closePhone(phone) {
  const { page } = phone;
  await page.evaluate(() => window.preview?.services.network.setOnline(false));
  await flushListenRequests(phone);
  await page.evaluate(() => window.preview?.services.remoteDatabase.resetConnection());
  await flushListenRequests(phone);
  await page.context().close();
}
