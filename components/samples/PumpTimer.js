import { StyleSheet, View } from "react-native";

import {
  calculateTargetTime,
  calculateVolume,
  formatFlow,
  formatVolume,
} from "../../domain/samples/measurements";
import { formatElapsedTime } from "../../domain/samples/pumps";
import { useNow } from "../../hooks/useNow";
import { SPACING } from "../../styles/theme";
import { formatNumber, formatTime } from "../../utils/format";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import ProgressBar from "../ui/ProgressBar";

function TargetProgress({ sample, volumeL }) {
  const targetText = formatVolume(sample.targetVolumeL);
  if (volumeL >= sample.targetVolumeL) {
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

/** The only part of a running pump that re-renders each second. It derives all from `startAt`. */
export default function PumpTimer({ sample }) {
  const now = useNow(1000);
  const volumeL = calculateVolume({ ...sample, stopAt: now }) ?? 0;
  return (
    <View>
      <AppText role="timer" variant="display" color="onBrand" isTabular>
        {formatElapsedTime(sample.startAt, now)}
      </AppText>
      <AppText variant="detail" color="onBrandMuted" isTabular>
        {`${formatNumber(Math.floor(volumeL))} L so far at ${formatFlow(sample.flowLpm)}`}
      </AppText>
      {Boolean(sample.targetVolumeL) && <TargetProgress sample={sample} volumeL={volumeL} />}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { gap: SPACING.xs, marginTop: SPACING.sm },
  reached: { alignItems: "flex-start" },
});
