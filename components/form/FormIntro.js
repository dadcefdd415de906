import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import IconTile from "../ui/IconTile";

/** The description of a short form, rendered as the first child of its Card. */
export default function FormIntro({ icon, message }) {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} />
      <AppText variant="detail" color="mutedText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  message: { flex: 1 },
});
