import { memo } from "react";
import { StyleSheet } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import TextBox from "../ui/TextBox";
import FieldFrame from "./FieldFrame";

const NEXT_KEY_PROPS = {
  enterKeyHint: "next",
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next"),
};
const DONE_KEY_PROPS = { enterKeyHint: "done", submitBehavior: "blurAndSubmit" };

/**
 * `unit` and the `right` element sit inside the outline; other props go to the TextInput.
 * Unless the field is `multiline` or has `onSubmitEditing`, the return key moves to the next input
 * or, with `isLastInput`, closes the keyboard.
 */
function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  isRequired,
  unit,
  right,
  isLastInput,
  ...inputProps
}) {
  const hasOwnReturnKey = inputProps.multiline || Boolean(inputProps.onSubmitEditing);
  const returnKeyProps = isLastInput ? DONE_KEY_PROPS : NEXT_KEY_PROPS;
  const accessibilityHint = [unit, isRequired && "Required", error].filter(Boolean).join(". ");
  return (
    <FieldFrame label={label} isRequired={isRequired} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        accessibilityHint={accessibilityHint}
        {...(!hasOwnReturnKey && returnKeyProps)}
        {...inputProps}
        value={value ?? ""}
        onChangeText={onChange}
        hasError={Boolean(error)}
        right={
          <>
            {Boolean(unit) && (
              <AppText variant="detail" color="mutedText" style={styles.unit}>
                {unit}
              </AppText>
            )}
            {right}
          </>
        }
      />
    </FieldFrame>
  );
}

export default memo(TextField);

const styles = StyleSheet.create({
  unit: { paddingRight: SPACING.md },
});
