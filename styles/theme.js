import memoize from "lodash/memoize";
import { StyleSheet, useColorScheme } from "react-native";

import { DARK_THEME, LIGHT_THEME } from "./palettes";

const OUTLINE_ALPHA_HEX = "24";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 10, card: 12, sheet: 20, pill: 999 };
export const TOUCH_TARGET = 48;
export const BUTTON_HEIGHT = 52;

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

/** Centers content at a readable width on a tablet. */
export const CONTENT_COLUMN = { width: "100%", maxWidth: 680, alignSelf: "center" };

export function useTheme() {
  return useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
}

/** Resolves `colorName`, a key of `theme.colors` or a tone name, to a foreground colour. */
export function getColor(theme, colorName) {
  return theme.colors[colorName] ?? theme.tones[colorName].text;
}

/** Returns the fill of `tone` with a faint outline, which sets it off from a screen's background. */
export function getOutlinedFill({ fill, text }) {
  return { backgroundColor: fill, borderWidth: 1, borderColor: `${text}${OUTLINE_ALPHA_HEX}` };
}

/** Returns a `useStyles` hook whose style sheet is built once for each theme. */
export function createThemedStyles(buildStyles) {
  const getStyles = memoize((theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
