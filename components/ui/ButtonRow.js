import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";

/** Lays its direct children out side by side at equal widths. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  cell: { flex: 1 },
});
