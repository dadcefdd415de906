import { StyleSheet, View } from "react-native";

import { BUTTON_HEIGHT, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import ProgressBar from "../ui/ProgressBar";

export default function ExportProgress({ progress, onCancel }) {
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <AppText variant="detail" isTabular>
          {progress.label}
        </AppText>
        <ProgressBar label="Export progress" progress={progress.fraction} />
      </View>
      <Button title="Cancel" variant="secondary" isCompact onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BUTTON_HEIGHT, flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  status: { flex: 1, gap: SPACING.xs },
});
