import { useEffect, useRef } from "react";
import { Platform, TextInput, View } from "react-native";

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

function SourceStatus({ template, errorCount, lineNumber }) {
  const styles = useStyles();

  return (
    <View style={styles.statusBar}>
      {template ? (
        <Chip
          tone="success"
          icon="checkmark"
          label={`Valid · ${formatCount(template.fields.length, "field")}`}
        />
      ) : (
        <Chip tone="danger" icon="alert-circle" label={formatCount(errorCount, "problem")} />
      )}
      <AppText variant="caption" color="mutedText" isTabular>
        Cursor on line {lineNumber}
      </AppText>
    </View>
  );
}

/**
 * The JSON text of a template and its first error. `caret` is `{ offset, isRequested }`: a requested
 * caret focuses the input and moves there, until `onCaretChange` reports the actual one.
 */
export default function TemplateSourceEditor({
  source,
  template,
  errors,
  caret,
  keyboardHeight,
  notice,
  onChange,
  onSelectError,
  onCaretChange,
}) {
  const styles = useStyles();
  const inputRef = useRef(null);
  const [firstError] = errors;

  useEffect(() => {
    if (caret.isRequested) {
      inputRef.current.focus();
    }
  }, [caret]);

  function handleSelectionChange(event) {
    onCaretChange({ offset: event.nativeEvent.selection.start, isRequested: false });
  }

  // A request for the offset that the caret already has produces no selection event.
  function handleTextChange(text) {
    if (caret.isRequested) {
      onCaretChange({ ...caret, isRequested: false });
    }
    onChange(text);
  }

  return (
    <View style={[styles.container, { marginBottom: keyboardHeight }]}>
      {keyboardHeight === 0 && notice}
      <TextInput
        {...CODE_INPUT_PROPS}
        ref={inputRef}
        aria-label="Template JSON"
        multiline
        value={source}
        selection={caret.isRequested ? { start: caret.offset, end: caret.offset } : undefined}
        onChangeText={handleTextChange}
        onSelectionChange={handleSelectionChange}
        style={styles.input}
      />
      <SourceStatus
        template={template}
        errorCount={errors.length}
        lineNumber={getLineNumber(source, caret.offset)}
      />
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
