import { StyleSheet, View } from "react-native";

import { calculateTargetTime, formatFlow, formatVolume } from "../../domain/samples/measurements";
import { usePumpReading } from "../../hooks/usePumpReading";
import { SPACING } from "../../styles/theme";
import { formatNumber, formatTime } from "../../utils/format";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ProgressBar from "../ui/ProgressBar";

function TargetProgress({ sample, volumeL, isTargetReached }) {
  const targetText = formatVolume(sample.targetVolumeL);
  if (isTargetReached) {
    return (
      <View style={[styles.target, styles.reached]}>
        <Chip tone="warning" icon="alarm-outline" label={`${targetText} reached`} />
      </View>
    );
  }
  return (
    <View style={styles.target}>
      <ProgressBar isOnBrand label="Volume collected" progress={volumeL / sample.targetVolumeL} />
      <AppText variant="caption" color="onBrandMuted">
        {`Reaches ${targetText} at ${formatTime(calculateTargetTime(sample))}`}
      </AppText>
    </View>
  );
}

/** Separate from PumpCard, so that only the timer re-renders each second. */
export default function PumpTimer({ sample }) {
  const { volumeL, elapsedTimeText, isTargetReached } = usePumpReading(sample);
  return (
    <View>
      <AppText role="timer" variant="display" color="onBrand" isTabular>
        {elapsedTimeText}
      </AppText>
      <AppText variant="detail" color="onBrandMuted" isTabular>
        {`${formatNumber(Math.floor(volumeL))} L so far at ${formatFlow(sample.flowLpm)}`}
      </AppText>
      {Boolean(sample.targetVolumeL) && (
        <TargetProgress sample={sample} volumeL={volumeL} isTargetReached={isTargetReached} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { gap: SPACING.xs, marginTop: SPACING.sm },
  reached: { alignItems: "flex-start" },
});
