import { DARK_THEME, LIGHT_THEME } from "../../styles/palettes";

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

/**
 * Runs in the page. react-native-web's `useColorScheme` misses a change in two cases that a phone
 * does not have: Chromium drops the event when a render reads `matches` first, and a component that
 * rendered before the change can subscribe after it. So each listener is called when it subscribes,
 * and again on an event from `applyVariant`.
 */
export function replaceMediaQueryEvents() {
  const queriesByListener = new Map();
  MediaQueryList.prototype.addListener = function (listener) {
    queriesByListener.set(listener, this);
    listener(this);
  };
  MediaQueryList.prototype.removeListener = (listener) => queriesByListener.delete(listener);
  // React renders synchronously after an event of type "change".
  window.variantEvents = new EventTarget();
  window.variantEvents.addEventListener("change", () => {
    [...queriesByListener].forEach(([listener, query]) => listener(query));
  });
}

/** Runs in the page. AppText sets its colour inline, where the browser stores it as `rgb()`. */
function isTextColorAbsent(hexColor) {
  const { style } = document.createElement("div");
  style.color = hexColor;
  return [...document.querySelectorAll("[style]")].every(
    (element) => element.style.color !== style.color || !element.checkVisibility(),
  );
}

/** Resolves once no text has the colour of the other theme. */
export async function applyVariant({ page, devTools }, { viewport, insets, colorScheme }) {
  const otherTheme = colorScheme === "dark" ? LIGHT_THEME : DARK_THEME;
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (scheme) => matchMedia(`(prefers-color-scheme: ${scheme})`).matches,
    colorScheme,
  );
  await page.evaluate(() => window.variantEvents?.dispatchEvent(new Event("change")));
  await page.waitForFunction(isTextColorAbsent, otherTheme.colors.text);
}
