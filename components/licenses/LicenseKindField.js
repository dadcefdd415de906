import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import TextField from "../form/TextField";
import Chip from "../ui/Chip";

const COMMON_KINDS = [
  "Asbestos Inspector",
  "Lead Inspector",
  "Lead Risk Assessor",
  "Mold Assessor",
];

/** A text field that suggests the common kinds of license while it is empty. */
export default function LicenseKindField(fieldProps) {
  return (
    <View>
      <TextField label="License type" isRequired autoCapitalize="words" {...fieldProps} />
      {fieldProps.value === "" && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.content}
        >
          {COMMON_KINDS.map((kind) => (
            <Chip key={kind} label={kind} icon="add" onPress={() => fieldProps.onChange(kind)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -SPACING.md, marginBottom: -SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
