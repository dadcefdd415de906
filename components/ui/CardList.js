import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useGuardedAction } from "../../hooks/useGuardedAction";
import { CONTENT_COLUMN, createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import LoadingState from "./LoadingState";
import SectionHeader from "./SectionHeader";

const NO_POSITION_ANCHOR = { disabled: true };
// Keeps a focused input above the screen's footer, with the start of the next row in view.
const KEYBOARD_OFFSET = 160;

function KeyboardScrollView(props) {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

/** The empty last view adds a gap below `children`, and none when they render nothing. */
function ListHeader({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {children}
      <View />
    </View>
  );
}

/** Marks a section's title among the rows, so that rows need no wrapper object. */
class SectionItem {
  constructor(section) {
    this.section = section;
  }
}

function isRow(item) {
  return item !== undefined && !(item instanceof SectionItem);
}

function getItemType(item) {
  return isRow(item) ? "row" : "section";
}

function getRowId(row) {
  return row.id;
}

function flattenSections(sections) {
  return sections
    .filter((section) => section.rows.length > 0)
    .flatMap((section) => [new SectionItem(section), ...section.rows]);
}

/**
 * A virtualized list drawn as cards, for use in `<Screen isScrollable={false}>`. Pass `rows`, or
 * `sections` of `{ title, actionTitle, onAction, rows }`; empty sections are omitted. `header` and
 * `footer` scroll with the rows. Cells are recycled, so `renderRow(row)` must keep no state.
 * With `hasFields`, the list scrolls a focused input above the keyboard.
 */
export default function CardList({
  rows,
  sections,
  renderRow,
  getRowKey = getRowId,
  header,
  footer,
  empty,
  isLoading = false,
  hasFields = false,
  onRefresh,
  ...listProps
}) {
  const styles = useStyles();
  const refresh = useGuardedAction(onRefresh);
  const items = useMemo(() => rows ?? flattenSections(sections), [rows, sections]);

  function renderItem({ item, index }) {
    if (!isRow(item)) {
      return (
        <View style={[styles.sectionHeader, index > 0 && styles.spaceAbove]}>
          <SectionHeader {...item.section} />
        </View>
      );
    }
    const isFirst = !isRow(items[index - 1]);
    const isLast = !isRow(items[index + 1]);
    return (
      <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
        {renderRow(item)}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (isRow(item) ? getRowKey(item) : item.section.title)}
        getItemType={getItemType}
        ListHeaderComponent={header ? <ListHeader>{header}</ListHeader> : null}
        ListFooterComponent={footer ? <View style={styles.spaceAbove}>{footer}</View> : null}
        ListEmptyComponent={isLoading ? <LoadingState /> : empty}
        onRefresh={onRefresh && (() => refresh.runAction())}
        refreshing={refresh.isRunning}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={hasFields ? "interactive" : "on-drag"}
        renderScrollComponent={hasFields ? KeyboardScrollView : undefined}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { ...CONTENT_COLUMN, flex: 1 },
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md },
  sectionHeader: { paddingBottom: SPACING.md },
  spaceAbove: { gap: SPACING.md, paddingTop: SPACING.md },
  cell: {
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
