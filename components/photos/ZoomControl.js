import { View } from "react-native";

import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

const STEP_PERCENT = 10;

/** `percent` is the position in the camera's zoom range, from 0 to 100. */
export default function ZoomControl({ percent, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.control}>
      <IconButton
        icon="add"
        label="Zoom in"
        aria-valuetext={`${percent}%`}
        color="onMedia"
        isDisabled={percent === 100}
        onPress={() => onChange(percent + STEP_PERCENT)}
      />
      <AppText aria-hidden variant="caption" color="onMedia" isTabular maxFontSizeMultiplier={1.3}>
        {percent}%
      </AppText>
      <IconButton
        icon="remove"
        label="Zoom out"
        aria-valuetext={`${percent}%`}
        color="onMedia"
        isDisabled={percent === 0}
        onPress={() => onChange(percent - STEP_PERCENT)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    position: "absolute",
    top: SPACING.md,
    right: SPACING.md,
    alignItems: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mediaScrim,
  },
}));
