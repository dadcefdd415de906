import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { getOutlinedFill, RADIUS, SPACING, TOUCH_TARGET, useTheme } from "../../styles/theme";
import { joinParts } from "../../utils/format";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const DEFAULT_ICONS = {
  info: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "alert-circle-outline",
  danger: "warning-outline",
  neutral: "information-circle-outline",
};

/** With `isAnnounced`, a screen reader speaks the banner when it appears or changes. */
export default function Banner({
  tone = "warning",
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actionTitle,
  onAction,
  isAnnounced = tone === "danger",
}) {
  const { tones } = useTheme();
  useAnnouncement(isAnnounced && joinParts([title, message]));
  return (
    <View style={[styles.banner, getOutlinedFill(tones[tone])]}>
      <View style={styles.body}>
        <Icon name={icon} size={20} color={tone} />
        <View style={styles.text}>
          {Boolean(title) && (
            <AppText variant="label" weight="bold" color={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="detail" weight="medium" color={tone}>
            {message}
          </AppText>
        </View>
      </View>
      {Boolean(actionTitle) && (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText variant="label" weight="bold" color={tone} style={styles.actionTitle}>
            {actionTitle}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action wraps onto its own line when it would leave the message less than `flexBasis`.
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 230,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  text: { flex: 1 },
  // The negative margins let the touch target use the banner's padding.
  action: {
    marginVertical: -SPACING.md,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  actionTitle: { textDecorationLine: "underline" },
});
