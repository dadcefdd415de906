import { View } from "react-native";

import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";

/** A padded surface that spaces its children. `isBrand` selects the navy panel. */
export default function Card({ isBrand = false, style, ...viewProps }) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isBrand && styles.brand, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  brand: { padding: SPACING.lg, borderColor: colors.brand, backgroundColor: colors.brand },
}));
