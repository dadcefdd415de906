import clamp from "lodash/clamp";
import { View } from "react-native";

import { createThemedStyles, RADIUS } from "../../styles/theme";

/** `progress` is a fraction from 0 to 1. `label` is the accessible name. */
export default function ProgressBar({ progress, label, isOnBrand = false }) {
  const styles = useStyles();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, isOnBrand && styles.brandTrack]}
    >
      <View style={[styles.bar, isOnBrand && styles.brandBar, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  brandTrack: { backgroundColor: colors.brandTrack },
  brandBar: { backgroundColor: colors.brandAccent },
}));
