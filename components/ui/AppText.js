import { StyleSheet, Text } from "react-native";

import { FONTS, getColor, useTheme } from "../../styles/theme";

const NO_BREAK_SPACE = "\u00A0";
// A space before a separator dot, or between a number and "AM", "PM" or a unit such as "f/cc".
const UNBREAKABLE_SPACE_PATTERN = / (?=· )|(?<=\d) (?=[AP]M\b|\S+\/)/g;
// A space between a state and its ZIP code, or before the number of a suite or unit.
const ADDRESS_SPACE_PATTERN = /(?<=\b[A-Z]{2}) (?=\d{5}\b)|(?<=Suite|Unit) (?=\d)/g;
// The spaces in a citation such as "40 CFR 61.141".
const CITATION_SPACE_PATTERN = /(?<=\d) (?=CFR )|(?<=CFR) (?=\d)/g;

/** Prevents a line break at each space that one of the patterns above matches. */
function insertNoBreakSpaces(text) {
  return text
    .replace(UNBREAKABLE_SPACE_PATTERN, NO_BREAK_SPACE)
    .replace(ADDRESS_SPACE_PATTERN, NO_BREAK_SPACE)
    .replace(CITATION_SPACE_PATTERN, NO_BREAK_SPACE);
}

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
      {typeof children === "string" ? insertNoBreakSpaces(children) : children}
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
