import { StyleSheet, View } from "react-native";

import { formatLineTitle } from "../../domain/results/formatSampleLine";
import { SAMPLE_TYPE_LABELS, SURFACE_TYPE_LABELS } from "../../domain/samples/types";
import { SPACING } from "../../styles/theme";
import { joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Checkbox from "../ui/Checkbox";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

function describeAnalysis(
  { sample, analysis, offeredAnalyses, isSupported, isSelected },
  hasError,
) {
  const typeLabel = SAMPLE_TYPE_LABELS[sample.type];
  if (!isSupported) {
    return { text: `${typeLabel} · no analysis at this lab`, color: "mutedText" };
  }
  if (analysis === null && isSelected && offeredAnalyses.length > 0) {
    return { text: "Choose an analysis", color: hasError ? "danger" : "primary" };
  }
  return { text: analysis?.name ?? typeLabel, color: "mutedText" };
}

/** The text opens the choice of analysis when there is one, and otherwise toggles the checkbox. */
export default function DraftSampleRow({
  item,
  inspectionNumber,
  hasError,
  onToggle,
  onChooseAnalysis,
}) {
  const { sample, isSelected, isSupported } = item;
  const title = formatLineTitle(sample, inspectionNumber);
  const { text, color } = describeAnalysis(item, hasError);
  const materialText = joinParts([sample.material, SURFACE_TYPE_LABELS[sample.surfaceType]]);
  const hasChoice = isSelected && item.offeredAnalyses.length > 1;

  return (
    <View style={styles.row}>
      <Checkbox
        label={title}
        isChecked={isSelected}
        isDisabled={!isSupported}
        onChange={onToggle}
      />
      <Touchable
        isDisabled={!isSupported}
        onPress={hasChoice ? onChooseAnalysis : () => onToggle(!isSelected)}
        style={styles.body}
      >
        <View style={styles.text}>
          <AppText variant="strong" color={isSelected ? "text" : "mutedText"} numberOfLines={3}>
            {title}
          </AppText>
          {materialText !== "" && (
            <AppText variant="detail" color="mutedText" numberOfLines={1}>
              {materialText}
            </AppText>
          )}
          <AppText variant="detail" color={color} numberOfLines={2}>
            {text}
          </AppText>
        </View>
        {hasChoice && <Icon name="chevron-down" size={20} color="mutedText" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  text: { flex: 1 },
});
