import { useNavigation } from "@react-navigation/native";
import { useContext } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HeaderAccessoryContext } from "../../context/HeaderAccessoryContext";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { createThemedStyles, SPACING } from "../../styles/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";

function LeadingButton({ isEditor }) {
  const navigation = useNavigation();
  if (navigation.openDrawer) {
    return <IconButton icon="menu" label="Open menu" onPress={navigation.openDrawer} />;
  }
  if (isEditor) {
    return <IconButton icon="close" label="Close" onPress={navigation.goBack} />;
  }
  if (navigation.canGoBack()) {
    return <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />;
  }
  return <View style={{ width: SPACING.md }} />;
}

export default function ScreenHeader({ title, subtitle, isEditor, badge, action }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrowLayout = useIsNarrowLayout();
  const syncBadge = useContext(HeaderAccessoryContext);
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.bar, !action && styles.barWithoutAction]}>
        <LeadingButton isEditor={isEditor} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isNarrowLayout ? "strong" : "heading"}
            weight="bold"
            numberOfLines={isNarrowLayout ? 2 : 1}
            maxFontSizeMultiplier={1.5}
            style={isNarrowLayout && styles.narrowTitle}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color="mutedText"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {badge === undefined ? syncBadge : badge}
        {action}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  bar: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
  },
  barWithoutAction: { paddingRight: SPACING.lg },
  titles: { flex: 1, paddingVertical: SPACING.xs, paddingRight: SPACING.sm },
  narrowTitle: { lineHeight: 19 },
}));
