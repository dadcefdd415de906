import { DefaultTheme } from "@react-navigation/native";
import memoize from "lodash/memoize";

export const getNavigationTheme = memoize(({ isDark, colors, tones }) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: tones.danger.text,
  },
}));
