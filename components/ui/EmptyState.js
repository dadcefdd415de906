import { StyleSheet, View } from "react-native";

import { getOutlinedFill, RADIUS, SPACING, useTheme } from "../../styles/theme";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

/** Pass `actionVariant="secondary"` when the screen's footer already has a primary button. */
export default function EmptyState({
  icon,
  tone = "info",
  title,
  message,
  actionTitle,
  actionVariant,
  onAction,
}) {
  const { tones } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, getOutlinedFill(tones[tone])]}>
        <Icon name={icon} size={40} color={tone} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="mutedText" isCentered style={styles.message}>
        {message}
      </AppText>
      {Boolean(actionTitle) && (
        <Button
          title={actionTitle}
          variant={actionVariant}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: 40,
    paddingBottom: SPACING.lg,
  },
  circle: {
    width: 88,
    height: 88,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  message: { width: "100%", maxWidth: 320 },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
