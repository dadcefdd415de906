import { Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_COLUMN, createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import AppModal from "./AppModal";
import AppText from "./AppText";
import IconButton from "./IconButton";

const SLIDE_DURATION_MS = 200;

/**
 * A bottom sheet as tall as its content, which scrolls. With `isScrollable={false}` it takes the
 * full height and leaves scrolling to its child, such as a CardList.
 */
export default function Sheet({
  isVisible,
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  if (!isVisible) {
    return null;
  }
  return (
    <AppModal onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          accessible={false}
          onPress={onClose}
          style={[{ minHeight: insets.top + SPACING.sm }, isScrollable && styles.fill]}
        />
        <Animated.View
          entering={SlideInDown.duration(SLIDE_DURATION_MS)}
          style={[styles.sheet, { paddingBottom: insets.bottom }, !isScrollable && styles.fill]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close sheet" color="mutedText" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
}));
