import { StyleSheet, View } from "react-native";

import AppText from "../ui/AppText";
import FieldError from "./FieldError";

/** The label above a control, and its error or hint below. */
export default function FieldFrame({ label, isRequired, hint, error, children }) {
  return (
    <View style={styles.frame}>
      <AppText variant="label">{isRequired ? `${label}\u00A0*` : label}</AppText>
      {children}
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="mutedText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
