import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useFeedback } from "../../context/FeedbackContext";
import { formatSampleQuantity } from "../../domain/samples/measurements";
import { useSampleActions } from "../../hooks/useSamples";
import { SPACING } from "../../styles/theme";
import { joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Touchable from "../ui/Touchable";
import PumpTimer from "./PumpTimer";

/** `siteName` is for screens that show the pumps of several inspections. */
export default function PumpCard({ sample, siteName, canStop }) {
  const navigation = useNavigation();
  const { stopPump } = useSampleActions();
  const { showSuccess } = useFeedback();

  function openSample() {
    navigation.navigate("SampleEditor", { inspectionId: sample.inspectionId, sampleId: sample.id });
  }

  async function handleStop() {
    const stoppedSample = await stopPump(sample);
    showSuccess(joinParts(["Pump stopped", formatSampleQuantity(stoppedSample)]));
  }

  return (
    <Card isBrand style={styles.card}>
      <Touchable onPress={openSample} style={styles.summary}>
        <AppText variant="label" color="onBrand" numberOfLines={2}>
          {joinParts([sample.locationDesc, siteName])}
        </AppText>
        <AppText variant="caption" color="onBrandMuted" numberOfLines={2}>
          {sample.sampleCode}
        </AppText>
        <PumpTimer sample={sample} />
      </Touchable>
      {canStop && (
        <Button
          title="Stop"
          label={`Stop pump ${sample.sampleCode}`}
          icon="stop"
          variant="onBrand"
          onPress={handleStop}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.md },
  summary: { flex: 1 },
});
