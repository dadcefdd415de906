import { StyleSheet } from "react-native";

import { extractAccessCode } from "../../domain/accounts";
import TextField from "../form/TextField";

export default function AccessCodeField({ onChange, ...fieldProps }) {
  return (
    <TextField
      placeholder="XXXX-XXXX-XXXX"
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      onChange={(text) => onChange(extractAccessCode(text))}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 18, letterSpacing: 2 },
});
