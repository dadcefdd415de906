import { StyleSheet, View } from "react-native";

import { getOutlinedFill, RADIUS, SPACING, TOUCH_TARGET, useTheme } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/**
 * A status pill. With `onPress` it is a button with a full-size touch target. Pass `isOutlined`
 * when it is directly on a screen's background.
 */
export default function Chip({
  label,
  tone = "neutral",
  icon,
  isOutlined = false,
  onPress,
  ...touchableProps
}) {
  const { tones } = useTheme();
  const fillStyle = isOutlined
    ? getOutlinedFill(tones[tone])
    : { backgroundColor: tones[tone].fill };
  const pill = (
    <View style={[styles.pill, fillStyle]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      {Boolean(label) && (
        <AppText
          variant="caption"
          weight="semibold"
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </View>
  );

  if (!onPress) {
    return pill;
  }
  return (
    <Touchable aria-label={label} {...touchableProps} onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
  },
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
