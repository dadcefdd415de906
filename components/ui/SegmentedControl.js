import chunk from "lodash/chunk";
import { StyleSheet, View } from "react-native";

import OptionButton from "./OptionButton";

const GAP = 6;

/** A single choice among a few `options`, each `{ value, label }`. `label` names the group. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  hasError,
  isDisabled,
}) {
  function renderOption(option) {
    return (
      <OptionButton
        key={String(option.value)}
        role="radio"
        label={option.label}
        isSelected={option.value === value}
        hasError={hasError}
        isDisabled={isDisabled}
        onPress={() => onChange(option.value)}
        style={options.length === 2 ? styles.half : styles.proportional}
      />
    );
  }

  // Options wrap in pairs, so four that do not fit in a row form two rows of two.
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {chunk(options, 2).map((pair, index) => (
        <View key={index} style={[styles.pair, { flexGrow: pair.length }]}>
          {pair.map(renderOption)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  pair: { maxWidth: "100%", flexDirection: "row", gap: GAP },
  half: { flex: 1 },
  proportional: { flexGrow: 1, flexShrink: 1 },
});
