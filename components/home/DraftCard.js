import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { SPECIALTY_LABELS } from "../../domain/specialties";
import { useFormProgress } from "../../hooks/useHome";
import { useInspection, useInspectionCounts } from "../../hooks/useInspections";
import { SPACING } from "../../styles/theme";
import { formatCount, joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import ProgressBar from "../ui/ProgressBar";
import Touchable from "../ui/Touchable";

function describeProgress({ answeredCount, requiredCount }) {
  if (answeredCount === requiredCount) {
    return { fraction: 1, text: "All required answers are in" };
  }
  return {
    fraction: answeredCount / requiredCount,
    text: `${answeredCount} of ${formatCount(requiredCount, "required answer")}`,
  };
}

export default function DraftCard({ inspection }) {
  const inspectionId = inspection.id;
  const navigation = useNavigation();
  const { siteName } = useInspection(inspectionId);
  const { sampleCount, photoCount } = useInspectionCounts(inspectionId);
  const formProgress = useFormProgress(inspection);
  const progress = formProgress && describeProgress(formProgress);

  return (
    <Touchable onPress={() => navigation.navigate("Inspection", { inspectionId })}>
      <Card isBrand style={styles.card}>
        <AppText variant="caption" weight="semibold" color="onBrandMuted" style={styles.overline}>
          Continue draft
        </AppText>
        <View>
          <AppText variant="title" color="onBrand" numberOfLines={2}>
            {siteName}
          </AppText>
          <AppText variant="detail" color="onBrandMuted">
            {joinParts([
              SPECIALTY_LABELS[inspection.specialty],
              formatCount(sampleCount, "sample"),
              formatCount(photoCount, "photo"),
            ])}
          </AppText>
        </View>
        {progress && (
          <ProgressBar label="Required answers" progress={progress.fraction} isOnBrand />
        )}
        <View style={styles.row}>
          <AppText variant="detail" color="onBrandMuted">
            {progress?.text}
          </AppText>
          <Icon name="arrow-forward" color="onBrand" />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  overline: { textTransform: "uppercase" },
});
