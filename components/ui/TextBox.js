import { useState } from "react";
import { TextInput } from "react-native";

import { createThemedStyles, FONTS, SPACING, TOUCH_TARGET, useTheme } from "../../styles/theme";
import InputBox from "./InputBox";

/** An outlined TextInput with no label, between optional `left` and `right` elements. */
export default function TextBox({
  left,
  right,
  hasError,
  isReadOnly,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputBox isFocused={isFocused} hasError={hasError} isReadOnly={isReadOnly}>
      {left}
      <TextInput
        {...inputProps}
        readOnly={isReadOnly}
        placeholderTextColor={colors.mutedText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {right}
    </InputBox>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    position: "relative",
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: SPACING.md,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
}));
