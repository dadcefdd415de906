import { ActivityIndicator, StyleSheet, View } from "react-native";

import { getUserMessage } from "../../domain/errors";
import { SPACING, useTheme } from "../../styles/theme";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Icon from "../ui/Icon";

/** Fills the viewer while a photo is downloading or, with `error`, could not be downloaded. */
export default function PhotoDownloadState({ error, onRetry }) {
  const { colors } = useTheme();
  if (!error) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Downloading photo"
        color={colors.onMedia}
        style={styles.state}
      />
    );
  }
  return (
    <View style={styles.state}>
      <Icon name="cloud-offline-outline" size={48} color="onMedia" />
      <AppText variant="heading" color="onMedia" isCentered>
        Not downloaded yet
      </AppText>
      <AppText color="onMedia" isCentered>
        {getUserMessage(error)}
      </AppText>
      <Button title="Retry" icon="refresh" isCompact onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
