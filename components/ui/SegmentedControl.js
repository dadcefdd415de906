import chunk from "lodash/chunk";
import { StyleSheet, View } from "react-native";

import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import OptionButton from "./OptionButton";

const GAP = 6;
const MAX_SHORT_LABEL_LENGTH = 12;

/** A single choice among a few `options`, each `{ value, label }`. `label` names the group. */
export default function SegmentedControl({ label, options, value, onChange, hasError }) {
  const isNarrowLayout = useIsNarrowLayout();
  const hasLongLabel = options.some((option) => option.label.length > MAX_SHORT_LABEL_LENGTH);
  const isGrid = options.length === 4 && (isNarrowLayout || hasLongLabel);
  const hasEqualWidths = isGrid || options.length === 2;

  function renderOption(option) {
    return (
      <OptionButton
        key={String(option.value)}
        role="radio"
        label={option.label}
        isSelected={option.value === value}
        hasError={hasError}
        onPress={() => onChange(option.value)}
        style={hasEqualWidths ? styles.half : styles.proportional}
      />
    );
  }

  // Options wrap in pairs, so four that do not fit in a row form two rows of two.
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {chunk(options, 2).map((pair, index) => (
        <View
          key={index}
          style={[styles.pair, { flexGrow: pair.length }, isGrid && styles.fullRow]}
        >
          {pair.map(renderOption)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  pair: { maxWidth: "100%", flexDirection: "row", gap: GAP },
  fullRow: { width: "100%" },
  half: { flex: 1 },
  proportional: { flexGrow: 1, flexShrink: 1 },
});
