import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGET } from "../../styles/theme";
import AppText from "./AppText";
import Button from "./Button";

export default function SectionHeader({ title, actionTitle, actionLabel, onAction }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="strong" weight="bold" style={styles.title}>
        {title}
      </AppText>
      {Boolean(actionTitle) && (
        <Button variant="link" title={actionTitle} label={actionLabel} onPress={onAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the action's touch target use the gap between a screen's children.
  header: {
    minHeight: TOUCH_TARGET,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACING.md,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
