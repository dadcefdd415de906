import { Modal, ScrollView, View } from "react-native";

import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import AppText from "./AppText";
import Button from "./Button";

export default function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle = "Cancel",
  isDestructive = false,
  onAnswer,
}) {
  const styles = useStyles();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-modal
      onRequestClose={() => onAnswer(false)}
    >
      <View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={() => onAnswer(false)}
        style={styles.backdrop}
      >
        <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="mutedText" style={styles.message}>
            {message}
          </AppText>
          <Button
            title={confirmTitle}
            variant={isDestructive ? "danger" : "primary"}
            onPress={() => onAnswer(true)}
          />
          <Button title={cancelTitle} variant="secondary" onPress={() => onAnswer(false)} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 400,
    maxHeight: "85%",
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
}));
