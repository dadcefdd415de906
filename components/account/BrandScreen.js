import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { CONTENT_COLUMN, createThemedStyles, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import BrandMark from "../ui/BrandMark";

// Keeps the error, link and button below the focused field above the keyboard.
const KEYBOARD_OFFSET = 170;

/** A screen that opens with the navy brand panel in place of a header. */
export default function BrandScreen({ title, message, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrowLayout = useIsNarrowLayout();
  const isFocused = useIsFocused();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.panel, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={styles.panel}>
          <View style={[styles.content, isNarrowLayout ? styles.shortPanel : styles.tallPanel]}>
            <View style={[styles.heading, isNarrowLayout && styles.headingRow]}>
              <BrandMark />
              <AppText role="heading" variant="display" color="onBrand">
                {title}
              </AppText>
            </View>
            <AppText color="onBrandMuted">{message}</AppText>
          </View>
        </View>
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: { backgroundColor: colors.brand },
  content: { ...CONTENT_COLUMN, maxWidth: 480, gap: SPACING.md, padding: SPACING.xl },
  // `paddingTop` keeps the mark below a toast, whose message wraps on a narrow screen.
  tallPanel: { paddingTop: 64, paddingBottom: 28 },
  shortPanel: { paddingTop: 76, paddingBottom: SPACING.lg },
  heading: { gap: SPACING.md },
  headingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
}));
