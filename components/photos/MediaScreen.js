import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

/** The frame of a full-screen camera or picture, which is black in both themes. */
export default function MediaScreen({ title, subtitle, headerActions, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton icon="close" label="Close" color="onMedia" onPress={onClose} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="strong"
            color="onMedia"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color="onMedia"
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {headerActions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.media },
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
  },
  titles: { flex: 1, paddingRight: SPACING.sm },
}));
