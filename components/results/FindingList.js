import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatFindingName } from "../../domain/results/formatFinding";
import { SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import FindingValue from "./FindingValue";

const COLLAPSED_FINDING_COUNT = 6;

/** The layers or taxa of one sample, one per line. */
export default function FindingList({ findings }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFindings = isExpanded ? findings : findings.slice(0, COLLAPSED_FINDING_COUNT);
  return (
    <View style={styles.list}>
      {visibleFindings.map((finding, index) => (
        <View key={index} accessible style={styles.row}>
          <AppText variant="detail" style={styles.name}>
            {formatFindingName(finding) || "Result"}
          </AppText>
          <FindingValue finding={finding} variant="label" />
        </View>
      ))}
      {visibleFindings.length < findings.length && (
        <Button
          variant="link"
          title={`Show all ${findings.length} findings`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: SPACING.md,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
