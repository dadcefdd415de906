import { StyleSheet, Text } from "react-native";

import { FONTS, getColor, useTheme } from "../../styles/theme";
import { insertNoBreakSpaces } from "../../utils/lineBreaks";

/**
 * `color` is a key of the theme's colors ("mutedText") or a tone ("danger").
 * `weight` ("regular", "medium", "semibold" or "bold") overrides the weight of `variant`.
 */
export default function AppText({
  variant = "body",
  color = "text",
  weight,
  isTabular = false,
  isCentered = false,
  style,
  children,
  ...textProps
}) {
  const theme = useTheme();
  // Selectable text is left unchanged, so that a copy equals what the user typed.
  const isAdjustable = typeof children === "string" && !textProps.selectable;
  return (
    <Text
      {...textProps}
      style={[
        variantStyles[variant],
        { color: getColor(theme, color) },
        weight && { fontFamily: FONTS[weight] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    >
      {isAdjustable ? insertNoBreakSpaces(children) : children}
    </Text>
  );
}

const variantStyles = StyleSheet.create({
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
