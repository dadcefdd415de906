import { StyleSheet, View } from "react-native";

import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { SPACING } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touchable from "./Touchable";

/**
 * Leads with an icon tile (`icon`, `tone`) or any `left` element. `chip` and `right` end the row.
 * `chipPosition="title"` leaves the full width to a long subtitle, and on a narrow screen `chip`
 * moves below the text. A pressable row with neither shows a chevron; `right={null}` hides it.
 * `children` render below the subtitle.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  left,
  chip,
  chipPosition = "end",
  right,
  onPress,
  isDisabled,
  children,
  ...accessibilityProps
}) {
  const isNarrowLayout = useIsNarrowLayout();
  const hasChevron = Boolean(onPress) && !chip && right === undefined;
  const position = isNarrowLayout ? "below" : chipPosition;

  const titleText = (
    <AppText variant="strong" color={isDisabled ? "mutedText" : titleColor} numberOfLines={3}>
      {title}
    </AppText>
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : left}
      <View style={styles.text}>
        {position === "title" ? (
          <View style={styles.titleRow}>
            <View style={styles.text}>{titleText}</View>
            {chip}
          </View>
        ) : (
          titleText
        )}
        {Boolean(subtitle) && (
          <AppText variant="detail" color="mutedText" numberOfLines={4}>
            {subtitle}
          </AppText>
        )}
        {children}
        {position === "below" && Boolean(chip) && <View style={styles.chipBelow}>{chip}</View>}
      </View>
      {position === "end" && chip}
      {right}
      {hasChevron && <Icon name="chevron-forward" size={20} color="mutedText" />}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...accessibilityProps} onPress={onPress} isDisabled={isDisabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  chipBelow: { flexDirection: "row", marginTop: SPACING.xs },
});
