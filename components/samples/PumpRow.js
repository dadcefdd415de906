import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { formatVolume } from "../../domain/samples/measurements";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { usePumpReading } from "../../hooks/usePumpReading";
import { SPACING } from "../../styles/theme";
import { joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Touchable from "../ui/Touchable";
import StopPumpButton from "./StopPumpButton";

function LiveReading({ sample }) {
  const { volumeL, elapsedTimeText, isTargetReached } = usePumpReading(sample);
  return (
    <>
      <AppText variant="caption" weight="semibold" color={isTargetReached ? "danger" : "warning"}>
        {isTargetReached ? `${formatVolume(sample.targetVolumeL)} reached` : "Pump running"}
      </AppText>
      <AppText role="timer" variant="heading" isTabular>
        {joinParts([elapsedTimeText, formatVolume(Math.floor(volumeL))])}
      </AppText>
    </>
  );
}

/** The compact form of PumpCard, for a running pump shown outside its inspection. */
export default function PumpRow({ sample, siteName }) {
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { inspectionId, id: sampleId } = sample;

  return (
    <Card style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate("SampleEditor", { inspectionId, sampleId })}
        style={[styles.row, styles.fill]}
      >
        {!isNarrowLayout && <IconTile icon="timer-outline" tone="warning" />}
        <View style={styles.fill}>
          <LiveReading sample={sample} />
          <AppText variant="detail" color="mutedText" numberOfLines={1}>
            {sample.locationDesc}
          </AppText>
          <AppText variant="caption" color="mutedText" numberOfLines={1}>
            {siteName}
          </AppText>
        </View>
      </Touchable>
      <StopPumpButton sample={sample} variant="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
});
