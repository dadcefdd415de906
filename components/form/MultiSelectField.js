import xor from "lodash/xor";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import OptionButton from "../ui/OptionButton";
import FieldFrame from "./FieldFrame";

const CELL_PADDING = 3;

/** `value` is an array of option values or null. `onChange` receives them in the options' order. */
function MultiSelectField({ options, value, onChange, ...frameProps }) {
  const selectedValues = value ?? [];

  function toggleOption(optionValue) {
    const nextValues = xor(selectedValues, [optionValue]);
    const allValues = options.map((option) => option.value);
    return onChange(allValues.filter((candidate) => nextValues.includes(candidate)));
  }

  return (
    <FieldFrame {...frameProps}>
      <View role="group" aria-label={frameProps.label} style={styles.options}>
        {options.map((option) => (
          <View key={option.value} style={styles.cell}>
            <OptionButton
              role="checkbox"
              label={option.label}
              isSelected={selectedValues.includes(option.value)}
              hasError={Boolean(frameProps.error)}
              style={styles.option}
              onPress={() => toggleOption(option.value)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

export default memo(MultiSelectField);

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  // Two columns, except that a longer label takes a whole row.
  cell: { flexGrow: 1, minWidth: "50%", maxWidth: "100%", padding: CELL_PADDING },
  option: { justifyContent: "flex-start" },
});
