import { StyleSheet, View } from "react-native";

import OptionButton from "./OptionButton";

/** A single choice among a few `options`, each `{ value, label }`. `label` names the group. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  hasError,
  isDisabled,
}) {
  const optionStyle = options.length === 2 ? styles.half : styles.proportional;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <OptionButton
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          hasError={hasError}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
          style={optionStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  half: { flex: 1 },
  proportional: { flexGrow: 1 },
});
