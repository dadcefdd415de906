import { StyleSheet, Switch, View } from "react-native";

import { SPACING, TOUCH_TARGET, useTheme } from "../../styles/theme";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

/** The whole row is the control, since the native switch alone is smaller than a touch target. */
export default function SwitchField({ label, hint, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="mutedText">
            {hint}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.inputBorder, true: colors.brandTile }}
          thumbColor={colors.onBrand}
          activeThumbColor={colors.onBrand}
          ios_backgroundColor={colors.inputBorder}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  indicator: { pointerEvents: "none" },
});
