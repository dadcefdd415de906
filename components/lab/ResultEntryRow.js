import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { NUMERIC_QUALIFIERS } from "../../domain/results/findings";
import { formatFindingName, formatResultLines } from "../../domain/results/formatFinding";
import { formatLineDetails, formatLineTitle } from "../../domain/results/formatSampleLine";
import { hasSingleValue } from "../../domain/results/resultDraft";
import { SPACING } from "../../styles/theme";
import FieldError from "../form/FieldError";
import AppText from "../ui/AppText";
import ListRow from "../ui/ListRow";
import ResultValueFields from "./ResultValueFields";

const MAX_SUMMARY_LINE_COUNT = 3;

/** Returns how `result` will be reported, or null when that is just the number that was typed. */
function describeResult(result) {
  const [finding, ...otherFindings] = result.findings;
  const isPlainNumber =
    NUMERIC_QUALIFIERS.includes(finding?.qualifier) && formatFindingName(finding) === "";
  if (isPlainNumber && otherFindings.length === 0) {
    return null;
  }
  const lines = formatResultLines(result);
  return lines.length > MAX_SUMMARY_LINE_COUNT ? `${lines.length} findings` : lines.join("\n");
}

function ResultEntryRow({
  evaluation,
  inspectionNumber,
  isSubmitted,
  isLastInput,
  onInputMount,
  onChangeInput,
  onNext,
  onOpen,
}) {
  const { line, entry, result, error, isBlank } = evaluation;
  const { sampleId, sampleCode } = line;
  const [isFocused, setIsFocused] = useState(false);
  const visibleError = isSubmitted || (!isFocused && !isBlank) ? error : null;
  const hasInputs = hasSingleValue(evaluation) || (isFocused && isBlank);
  const resultText = result && describeResult(result);
  return (
    <View>
      <ListRow
        title={formatLineTitle(line, inspectionNumber)}
        subtitle={formatLineDetails(line)}
        accessibilityHint="Opens layers, analytes and comments"
        onPress={() => onOpen(sampleId)}
      >
        <AppText variant="caption" color="mutedText">
          {line.analysisName}
        </AppText>
      </ListRow>
      <View style={styles.body}>
        {hasInputs && (
          <ResultValueFields
            ref={(textInput) => onInputMount(sampleId, textInput)}
            name={sampleCode}
            input={entry.inputs[0]}
            method={line.method}
            hasError={Boolean(visibleError)}
            enterKeyHint={isLastInput ? "done" : "next"}
            submitBehavior="submit"
            onChange={(changes) => onChangeInput(sampleId, 0, changes)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSubmitEditing={() => onNext(sampleId)}
          />
        )}
        {Boolean(resultText) && (
          <AppText variant="detail" weight="medium" color="info">
            {resultText}
          </AppText>
        )}
        <FieldError message={visibleError} />
      </View>
    </View>
  );
}

export default memo(ResultEntryRow);

const styles = StyleSheet.create({
  body: {
    gap: 6,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
