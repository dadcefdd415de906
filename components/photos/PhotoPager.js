import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { SPACING } from "../../styles/theme";
import { formatNumber } from "../../utils/format";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

function StepButton({ isDisabled, ...buttonProps }) {
  return (
    <IconButton
      {...buttonProps}
      color="onMedia"
      isDisabled={isDisabled}
      style={isDisabled && styles.dimmed}
    />
  );
}

/** `onStep` receives -1 or 1. */
export default function PhotoPager({ index, photoCount, onStep }) {
  const positionText = `${formatNumber(index + 1)} of ${formatNumber(photoCount)}`;
  useAnnouncement(`Photo ${positionText}`);
  return (
    <View style={styles.pager}>
      <StepButton
        icon="chevron-back"
        label="Previous photo"
        isDisabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <AppText variant="label" color="onMedia" isTabular>
        {positionText}
      </AppText>
      <StepButton
        icon="chevron-forward"
        label="Next photo"
        isDisabled={index === photoCount - 1}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.xs,
  },
  dimmed: { opacity: 0.3 },
});
