import { View } from "react-native";

import { createThemedStyles, RADIUS, TOUCH_TARGET } from "../../styles/theme";

/** The outline shared by text inputs and picker buttons. */
export default function InputBox({ isFocused, hasError, isReadOnly, children }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {/* A separate layer, so that a thicker outline does not move the content. */}
      <View
        style={[
          styles.outline,
          isFocused && styles.focused,
          hasError && styles.invalid,
          isReadOnly && styles.readOnly,
        ]}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  box: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center" },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: tones.danger.text },
  readOnly: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
}));
