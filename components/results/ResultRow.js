import { StyleSheet, View } from "react-native";

import { DISPOSITION_LABELS } from "../../domain/results/findings";
import { formatFindingName } from "../../domain/results/formatFinding";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import FindingList from "./FindingList";
import FindingValue from "./FindingValue";

/**
 * One sample's `result`, which may be null. A single value sits beside `title`, and `chip` beside
 * `subtitle` or, on a narrow screen, below it. Layers and taxa follow. Falsy `notes` are skipped.
 */
export default function ResultRow({ title, subtitle, result, chip, notes = [] }) {
  const isNarrowLayout = useIsNarrowLayout();
  const findings = result?.findings ?? [];
  const isSingleValue = findings.length === 1 && formatFindingName(findings[0]) === "";
  const isUnanalyzed = result !== null && result.disposition !== "analyzed";
  const captions = [...notes, result?.comment && `Lab comment: ${result.comment}`].filter(Boolean);
  return (
    <View style={styles.container}>
      <View>
        <View accessible style={styles.row}>
          <AppText variant="strong" style={styles.text}>
            {title}
          </AppText>
          {isSingleValue && <FindingValue finding={findings[0]} />}
          {isUnanalyzed && (
            <AppText variant="label" color="mutedText">
              {DISPOSITION_LABELS[result.disposition]}
            </AppText>
          )}
        </View>
        <View style={[styles.row, styles.secondRow]}>
          <AppText
            variant="detail"
            color="mutedText"
            style={isNarrowLayout ? styles.fullWidthText : styles.text}
          >
            {subtitle}
          </AppText>
          {chip}
        </View>
      </View>
      {/* The key resets the expansion when a list recycles this row for another sample. */}
      {findings.length > 0 && !isSingleValue && (
        <FindingList key={result.sampleId} findings={findings} />
      )}
      {captions.length > 0 && (
        <AppText variant="caption" color="mutedText">
          {captions.join("\n")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, padding: SPACING.md },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  secondRow: { marginTop: 2 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  fullWidthText: { width: "100%" },
});
