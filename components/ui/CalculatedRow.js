import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, TOUCH_TARGET, useTheme } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** A calculated `value`, already formatted with its unit. `inputs` describes what it came from. */
export default function CalculatedRow({
  label,
  inputs,
  value,
  tone = "info",
  icon = "calculator-outline",
}) {
  const { tones } = useTheme();
  return (
    <View accessible style={[styles.row, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.text}>
        <AppText variant="detail" weight="medium" color={tone}>
          {label}
        </AppText>
        {Boolean(inputs) && (
          <AppText variant="caption" color={tone}>
            {inputs}
          </AppText>
        )}
      </View>
      <AppText variant="heading" color={tone} isTabular style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
  value: { maxWidth: "55%", textAlign: "right" },
});
