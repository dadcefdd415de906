import { Platform } from "react-native";

import TextField from "./TextField";

// The decimal pad has no minus sign, slash or space.
const KEYBOARD_TYPES = {
  decimal: "decimal-pad",
  signed: Platform.select({ ios: "numbers-and-punctuation", default: "numeric" }),
  fraction: Platform.select({ ios: "numbers-and-punctuation", default: "phone-pad" }),
};

/** A TextField for a number; `value` is the typed text. `keypad` is a key of KEYBOARD_TYPES. */
export default function NumberField({ keypad = "decimal", ...fieldProps }) {
  return <TextField keyboardType={KEYBOARD_TYPES[keypad]} autoCorrect={false} {...fieldProps} />;
}
