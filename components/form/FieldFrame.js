import { StyleSheet, View } from "react-native";

import AppText from "../ui/AppText";
import FieldMessage from "./FieldMessage";

/** The label above a control, and its error or hint below. */
export default function FieldFrame({ label, isRequired, hint, error, children }) {
  return (
    <View style={styles.frame}>
      <AppText variant="label">{isRequired ? `${label}\u00A0*` : label}</AppText>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
