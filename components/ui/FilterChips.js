import { useEffect, useRef, useState } from "react";
import { FlatList, View } from "react-native";

import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET } from "../../styles/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A single choice among `options`, each `{ value, label }`, in a row that scrolls sideways. */
export default function FilterChips({ label, options, value, onChange }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const [listWidth, setListWidth] = useState(0);
  const selectedIndex = options.findIndex((option) => option.value === value);

  // Centering the selected chip also reveals its neighbors.
  useEffect(() => {
    if (listWidth > 0 && selectedIndex !== -1) {
      listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
    }
  }, [listWidth, selectedIndex]);

  function scrollToUnmeasuredChip({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength });
  }

  function renderChip({ item: option }) {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <View style={[styles.chip, isSelected && styles.selected]}>
          <AppText variant="label" color={isSelected ? "info" : "mutedText"} isCentered>
            {option.label}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      data={options}
      keyExtractor={(option) => String(option.value)}
      renderItem={renderChip}
      onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}
      onScrollToIndexFailed={scrollToUnmeasuredChip}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  // The row extends over the screen's side padding, so chips scroll to the edge.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -6 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: tones.info.fill },
}));
