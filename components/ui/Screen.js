import { useState } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_COLUMN, createThemedStyles, SPACING } from "../../styles/theme";
import ScreenHeader from "./ScreenHeader";
import ScreenScrollView from "./ScreenScrollView";

// Keeps a field's error message visible between the focused input and the footer.
const FOCUSED_FIELD_MARGIN = 48;

/**
 * The frame of every screen: header, fixed `toolbar`, body and a `footer` above the keyboard.
 *
 * - The header leads with the menu, a back arrow or, with `isEditor`, a close button. It ends with
 *   `headerBadge` (the sync badge unless given; null hides it) and `headerAction`.
 * - `hasHeader={false}` is for a tab, whose parent has the header and whose bar has the inset.
 * - The body scrolls and spaces its children. `isScrollable={false}` leaves both to the child.
 * - A change of `submitCount` scrolls to the first field error, and one of `recordId` to the top.
 * - Footer children are stacked; wrap two buttons in a ButtonRow.
 */
export default function Screen({
  title,
  subtitle,
  isEditor = false,
  headerBadge,
  headerAction,
  hasHeader = true,
  toolbar,
  footer,
  isScrollable = true,
  submitCount,
  recordId,
  onRefresh,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasHeader ? insets.bottom : 0;

  return (
    <View style={[styles.screen, !footer && { paddingBottom: bottomInset }]}>
      {hasHeader && (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          isEditor={isEditor}
          badge={headerBadge}
          action={headerAction}
        />
      )}
      {Boolean(toolbar) && (
        <View style={styles.toolbar}>
          <View style={styles.barContent}>{toolbar}</View>
        </View>
      )}
      {isScrollable ? (
        <ScreenScrollView
          submitCount={submitCount}
          recordId={recordId}
          keyboardOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          onRefresh={onRefresh}
        >
          {children}
        </ScreenScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          enabled={hasHeader}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.barContent}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  toolbar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  barContent: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
