import { Pressable, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_COLUMN, createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import AppModal from "./AppModal";
import AppText from "./AppText";
import IconButton from "./IconButton";
import SheetScrollView from "./SheetScrollView";

// A slide animation ends at the position of the first layout, even if the keyboard or the modal's
// measured size has moved the sheet since. This one changes only transform and opacity.
const ENTERING_ANIMATION = FadeInDown.duration(200);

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
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}
      >
        <Pressable
          accessible={false}
          onPress={onClose}
          style={[{ minHeight: insets.top + SPACING.sm }, isScrollable && styles.fill]}
        />
        <Animated.View
          entering={ENTERING_ANIMATION}
          style={[styles.sheet, { paddingBottom: insets.bottom }, !isScrollable && styles.fill]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close sheet" color="mutedText" onPress={onClose} />
          </View>
          {isScrollable ? <SheetScrollView>{children}</SheetScrollView> : children}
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
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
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
  title: { flex: 1, marginVertical: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
