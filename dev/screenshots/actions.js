import { restartOffline } from "./phone";
import { waitUntilRendered } from "./rendering";

const SIGN_IN_TIMEOUT_MS = 90_000;
const SIGNATURE_POINT_COUNT = 60;
const MIN_TOAST_DURATION_MS = 2500;

/** Runs in the page. */
function scrollToElement(element) {
  element.style.scrollMarginTop = "14px";
  element.scrollIntoView({ container: "nearest" });
}

/** Runs in the page. */
function disableLongTimers(minDelayMs) {
  const startTimer = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...callbackArguments) =>
    delayMs >= minDelayMs ? 0 : startTimer(callback, delayMs, ...callbackArguments);
}

/**
 * Returns what a scene can do on `page`. A name, label or text is an exact string or a RegExp.
 * The last visible match is used, which is the one in an open sheet or dialog.
 */
export function createActions(page) {
  const findLast = (locator) => locator.filter({ visible: true }).last();
  const findByRole = (role, name) => findLast(page.getByRole(role, { name, exact: true }));
  const findByText = (text) => findLast(page.getByText(text, { exact: true }));
  const findByLabel = (label) => findLast(page.getByLabel(label, { exact: true }));
  const pressButton = (name) => findByRole("button", name).click();

  async function signIn({ email, password }) {
    await page.evaluate(
      (credentials) => window.preview.services.auth.signIn(...credentials),
      [email, password],
    );
  }

  async function waitUntilSynced() {
    const badge = page.getByLabel("Synced", { exact: true });
    await badge.first().waitFor({ state: "attached", timeout: SIGN_IN_TIMEOUT_MS });
  }

  async function navigateTo(name, params) {
    await page.evaluate((route) => window.preview.navigateTo(...route), [name, params]);
    await waitUntilRendered(page);
  }

  async function pickDate(label, localIsoText) {
    await pressButton(label);
    await page.getByTestId("date-time-picker").fill(localIsoText);
    await pressButton("Done");
  }

  /** `file` is a path or `{ name, mimeType, buffer }`. */
  async function pickFile(buttonName, file) {
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      pressButton(buttonName),
    ]);
    await chooser.setFiles(file);
  }

  async function drawSignature() {
    const { x, y, width, height } = await page.getByTestId("signature-pad").boundingBox();
    for (let index = 0; index <= SIGNATURE_POINT_COUNT; index++) {
      // Loops that shrink from left to right.
      const progress = index / SIGNATURE_POINT_COUNT;
      const angle = progress * Math.PI * 10;
      const radius = 44 * (1 - progress) ** 2 + 6;
      await page.mouse.move(
        x + width * (0.15 + 0.65 * progress) + (radius / 2) * Math.sin(angle),
        y + height / 2 + radius * Math.cos(angle),
      );
      if (index === 0) {
        await page.mouse.down();
      }
    }
    await page.mouse.up();
  }

  async function scanBarcode(text) {
    await waitUntilRendered(page);
    await page.evaluate((barcode) => window.preview.services.camera.showBarcode(barcode), text);
  }

  /** `name` is camera, location or notifications. */
  async function setPermission(name, status) {
    await page.evaluate(
      (permission) => {
        const { services } = window.preview;
        services[permission.name].setPermission(permission.status);
        services.appState.enterForeground();
      },
      { name, status },
    );
  }

  return {
    signIn,
    waitUntilSynced,
    restartOffline: () => restartOffline(page),
    navigateTo,
    pressButton,
    pressByRole: (role, name) => findByRole(role, name).click(),
    pressText: (text) => findByText(text).click(),
    pressOption: (label, option) => findByLabel(label).getByLabel(option, { exact: true }).click(),
    selectOption: (label, option) => findByRole("combobox", label).selectOption({ label: option }),
    typeText: (label, text) => findByLabel(label).fill(text),
    waitForText: (text) => findByText(text).waitFor(),
    waitForButton: (name) => findByRole("button", name).waitFor(),
    scrollToText: (text) => findByText(text).evaluate(scrollToElement),
    pickDate,
    pickFile,
    drawSignature,
    scanBarcode,
    setPermission,
    /** Keeps every later toast open, since one would close before its last variant is captured. */
    disableToastTimeout: () => page.evaluate(disableLongTimers, MIN_TOAST_DURATION_MS),
    setOnline: (isOnline) =>
      page.evaluate((value) => window.preview.services.network.setOnline(value), isOnline),
  };
}
