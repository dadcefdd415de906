import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACING, useTheme } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** Appears over the header, where neither the keyboard nor the main action is. Touches pass through. */
export default function Toast({ tone, message }) {
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View testID="toast" style={[styles.container, { top: insets.top + SPACING.xs }]}>
      <View accessible role="alert" style={[styles.toast, { backgroundColor: tones[tone].text }]}>
        <Icon name={tone === "success" ? "checkmark-circle" : "alert-circle"} color="onPrimary" />
        <AppText variant="label" color="onPrimary" style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    width: "100%",
    maxWidth: 480,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1 },
});
