import { memo } from "react";
import { FlatList, Keyboard, StyleSheet, View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { SPACING } from "../../styles/theme";
import TextField from "../form/TextField";
import Chip from "../ui/Chip";

function filterRecentValues(recentValues, text) {
  // After a chip fills the field, all stay available in case the touch hit the wrong one.
  if (recentValues.includes(text)) {
    return recentValues;
  }
  const query = text.trim().toLowerCase();
  return recentValues.filter((value) => value.toLowerCase().includes(query));
}

/** A TextField with `recentValues` below it as chips, which the typed text filters. */
function RecentTextField({ recentValues, ...fieldProps }) {
  const { haptics } = useServices();
  const matchingValues = filterRecentValues(recentValues, fieldProps.value);

  function selectValue(value) {
    haptics.notifySelection();
    Keyboard.dismiss();
    fieldProps.onChange(value);
  }

  function renderChip({ item: value }) {
    const isSelected = value === fieldProps.value;
    return (
      <View style={styles.chip}>
        <Chip
          label={value}
          icon={isSelected ? "checkmark" : "time-outline"}
          tone={isSelected ? "info" : "neutral"}
          aria-selected={isSelected}
          onPress={() => selectValue(value)}
        />
      </View>
    );
  }

  return (
    <View>
      <TextField {...fieldProps} />
      {matchingValues.length > 0 && (
        <FlatList
          // A newly used value goes first, so the key returns the list to its start.
          key={recentValues[0]}
          horizontal
          data={matchingValues}
          keyExtractor={(value) => value}
          renderItem={renderChip}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          windowSize={3}
          style={styles.list}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
}

export default memo(RecentTextField);

const styles = StyleSheet.create({
  // The list extends over the card's padding, so chips scroll to its edge.
  list: { marginHorizontal: -SPACING.md, marginBottom: -SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  chip: { maxWidth: 220 },
});
