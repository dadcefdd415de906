import { useEffect, useRef, useState } from "react";
import { Platform, TextInput, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getLineNumber } from "../../domain/forms/templateSource";
import { CONTENT_COLUMN, createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import { formatCount } from "../../utils/format";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Chip from "../ui/Chip";

// iOS has no prop for smart punctuation, but its ASCII keyboard types straight quotes and hyphens.
const CODE_INPUT_PROPS = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  keyboardType: Platform.select({ ios: "ascii-capable", default: "default" }),
};

/**
 * The JSON text of a template and its first error. `selection`, when set, focuses the input and
 * moves the caret; `onSelectionChange` must then clear it, which gives the caret back to the user.
 */
export default function TemplateSourceEditor({
  source,
  template,
  errors,
  selection,
  notice,
  onChange,
  onSelectError,
  onSelectionChange,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const inputRef = useRef(null);
  const [caretOffset, setCaretOffset] = useState(0);
  const [firstError] = errors;

  useEffect(() => {
    if (selection) {
      inputRef.current.focus();
    }
  }, [selection]);

  function handleSelectionChange(event) {
    setCaretOffset(event.nativeEvent.selection.start);
    onSelectionChange();
  }

  return (
    <View style={[styles.container, { marginBottom: Math.max(keyboardHeight - insets.bottom, 0) }]}>
      {keyboardHeight === 0 && notice}
      <TextInput
        {...CODE_INPUT_PROPS}
        ref={inputRef}
        aria-label="Template JSON"
        multiline
        value={source}
        selection={selection}
        onChangeText={onChange}
        onSelectionChange={handleSelectionChange}
        style={styles.input}
      />
      <View style={styles.statusBar}>
        {template ? (
          <Chip
            tone="success"
            icon="checkmark"
            label={`Valid · ${formatCount(template.fields.length, "field")}`}
          />
        ) : (
          <Chip tone="danger" icon="alert-circle" label={formatCount(errors.length, "problem")} />
        )}
        <AppText variant="caption" color="mutedText" isTabular>
          Cursor on line {getLineNumber(source, caretOffset)}
        </AppText>
      </View>
      {firstError && (
        <Banner
          tone="danger"
          message={`Line ${firstError.line} · ${firstError.message}`}
          actionTitle="Show"
          onAction={() => onSelectError(firstError)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    ...CONTENT_COLUMN,
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  input: {
    flex: 1,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    fontSize: 14,
    lineHeight: 20,
    textAlignVertical: "top",
  },
  statusBar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    flexWrap: "wrap",
  },
}));
