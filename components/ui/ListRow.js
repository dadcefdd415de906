import { StyleSheet, View } from "react-native";

import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { SPACING } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touchable from "./Touchable";

/**
 * Leads with an icon tile (`icon`, `tone`) or any `left` element. `chip` and `right` end the row;
 * on a narrow screen `chip` moves below the text. A pressable row with neither shows a chevron;
 * `right={null}` hides it. `children` render below the subtitle.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  left,
  chip,
  right,
  onPress,
  isDisabled,
  children,
  ...accessibilityProps
}) {
  const isNarrowLayout = useIsNarrowLayout();
  const hasChevron = Boolean(onPress) && !chip && right === undefined;

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : left}
      <View style={styles.text}>
        <AppText variant="strong" color={isDisabled ? "mutedText" : titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="mutedText" numberOfLines={4}>
            {subtitle}
          </AppText>
        )}
        {children}
        {isNarrowLayout && Boolean(chip) && <View style={styles.chipBelow}>{chip}</View>}
      </View>
      {!isNarrowLayout && chip}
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
  chipBelow: { flexDirection: "row", marginTop: SPACING.xs },
});
