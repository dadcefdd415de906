import { StyleSheet, View } from "react-native";

import { formatAnswer, formatInlineLabel, NO_VALUE_TEXT } from "../../domain/forms/formatAnswer";
import { joinParts } from "../../utils/format";
import FieldMessage from "../form/FieldMessage";
import CalculatedRow from "../ui/CalculatedRow";

function describeInputs({ value, inputs }) {
  const missingInput = inputs.find((input) => input.isVisible && input.value === null);
  if (value === null && missingInput) {
    return `Needs ${formatInlineLabel(missingInput.field.label)}`;
  }
  return joinParts(inputs.map(formatAnswer));
}

export default function CalculatedField({ state, error }) {
  const { label, hint } = state.field;
  return (
    <View style={styles.container}>
      <CalculatedRow
        label={label}
        inputs={describeInputs(state)}
        value={formatAnswer(state) ?? NO_VALUE_TEXT}
        tone={error ? "danger" : "info"}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
