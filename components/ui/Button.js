import { useContext } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { IsConfirmingContext } from "../../context/FeedbackContext";
import { useGuardedAction } from "../../hooks/useGuardedAction";
import {
  BUTTON_HEIGHT,
  createThemedStyles,
  getColor,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  useTheme,
} from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

const DOUBLE_TAP_INTERVAL_MS = 350;

const TEXT_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  danger: "danger",
  link: "primary",
  onBrand: "brand",
  onMedia: "onMedia",
};

// Shared by all buttons: the second touch of a double tap can land on the next screen's main action.
let lastTouchTime = -Infinity;

/**
 * `variant` is a key of TEXT_COLORS. `onPress` takes no arguments. While its promise is pending the
 * button ignores presses and, unless a confirmation is open, shows a spinner. A rejection is shown
 * as a toast.
 */
export default function Button({
  title,
  onPress,
  variant = "primary",
  icon,
  label = title,
  isLoading = false,
  isCompact = false,
  style,
}) {
  const theme = useTheme();
  const styles = useStyles();
  const { runAction, isRunning } = useGuardedAction(onPress);
  const isConfirming = useContext(IsConfirmingContext);
  const isBusy = (isLoading || isRunning) && !isConfirming;
  const textColor = TEXT_COLORS[variant];

  // A local save settles between the two touches of a double tap, so the time is checked as well.
  function handlePress(event) {
    const touchTime = event?.nativeEvent.timestamp;
    const isDoubleTap = touchTime - lastTouchTime < DOUBLE_TAP_INTERVAL_MS;
    lastTouchTime = touchTime;
    if (!isDoubleTap && !isLoading) {
      runAction();
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        pressed && styles.pressed,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getColor(theme, textColor)} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={textColor} />}
      <AppText
        variant={variant === "link" ? "label" : "strong"}
        color={textColor}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  danger: { backgroundColor: tones.danger.fill, borderWidth: 1, borderColor: tones.danger.text },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, gap: SPACING.xs },
  onBrand: { backgroundColor: colors.onBrand },
  onMedia: { borderWidth: 1, borderColor: colors.inputBorder },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.lg },
  pressed: { opacity: 0.6 },
  title: { flexShrink: 1 },
}));
