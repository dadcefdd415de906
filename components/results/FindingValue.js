import { StyleSheet } from "react-native";

import { formatUnitSuffix } from "../../domain/numbers";
import { getFindingParts } from "../../domain/results/formatFinding";
import AppText from "../ui/AppText";

export default function FindingValue({ finding, variant = "strong" }) {
  const { valueText, unitText } = getFindingParts(finding);
  return (
    <AppText variant={variant} isTabular style={styles.value}>
      {valueText}
      {Boolean(unitText) && (
        <AppText variant="detail" color="mutedText">
          {formatUnitSuffix(unitText)}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, textAlign: "right" },
});
