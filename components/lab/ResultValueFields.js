import { StyleSheet, View } from "react-native";

import { isTextBelowDetection, setTextBelowDetection } from "../../domain/results/parseResultText";
import { SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Checkbox from "../ui/Checkbox";
import TextBox from "../ui/TextBox";

function Column({ caption, style, children }) {
  return (
    <View style={[styles.column, style]}>
      <AppText aria-hidden variant="label">
        {caption}
      </AppText>
      {children}
    </View>
  );
}

/**
 * The value, unit and detection flag of one finding. `name` completes each accessible name, and
 * `valueInputProps` go to the value's TextInput.
 */
export default function ResultValueFields({ name, input, method, onChange, ...valueInputProps }) {
  return (
    <View style={styles.row}>
      <Column caption="Result" style={styles.textColumn}>
        <TextBox
          aria-label={`Result for ${name}`}
          value={input.text}
          onChangeText={(text) => onChange({ text })}
          // Android has no such keyboard and shows its default one, which also has "<" and letters.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          {...valueInputProps}
        />
      </Column>
      <Column caption="Unit" style={styles.textColumn}>
        <TextBox
          aria-label={`Unit for ${name}`}
          value={input.unit}
          onChangeText={(unit) => onChange({ unit })}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.unitInput}
        />
      </Column>
      <Column caption="Below DL" style={styles.flagColumn}>
        <Checkbox
          label={`Below detection limit for ${name}`}
          isChecked={isTextBelowDetection(input.text, method)}
          onChange={(isChecked) =>
            onChange({ text: setTextBelowDetection(input.text, method, isChecked) })
          }
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  column: { gap: SPACING.xs },
  textColumn: { flexGrow: 1, flexBasis: 80 },
  flagColumn: { alignItems: "center" },
  // Leaves room for "spores/m³" on a narrow screen.
  unitInput: { paddingLeft: SPACING.sm, paddingRight: 0 },
});
