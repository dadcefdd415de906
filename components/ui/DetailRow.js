import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import AppText from "./AppText";

/** A read-only label and value, for use inside a Card. */
export default function DetailRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="detail" color="mutedText" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="detail" weight="medium" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.lg },
  label: { maxWidth: "55%" },
  value: { flex: 1, minWidth: 0, textAlign: "right" },
});
