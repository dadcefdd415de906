import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { SPACING } from "../../styles/theme";

/** Puts short fields side by side, or stacks them when the screen is narrow. */
export default function FieldRow({ children }) {
  const isSideBySide = !useIsNarrowLayout();
  return (
    <View style={[styles.container, isSideBySide && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={isSideBySide && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: "row" },
  cell: { flex: 1 },
});
