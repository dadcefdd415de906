import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET, useTheme } from "../../styles/theme";
import { formatCount, formatNumber } from "../../utils/format";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";
import PhotoThumbnail from "./PhotoThumbnail";

function PhotoCounter({ items }) {
  const styles = useStyles();
  const label = `${formatCount(items.length, "photo")} taken`;
  useAnnouncement(label);
  return (
    <View accessible role="img" aria-label={label} style={styles.counter}>
      <PhotoThumbnail item={items[0]} style={StyleSheet.absoluteFill} />
      <View style={styles.count}>
        <AppText variant="label" weight="bold" color="onMedia" maxFontSizeMultiplier={1.2}>
          {formatNumber(items.length)}
        </AppText>
      </View>
    </View>
  );
}

/** `items` are the photos taken so far, newest first. */
export default function ShutterBar({ items, isReady, isBusy, onShutter, onDone }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{items.length > 0 && <PhotoCounter items={items} />}</View>
      <Touchable
        aria-label="Shutter"
        aria-busy={isBusy}
        isDisabled={!isReady}
        onPress={onShutter}
        style={[styles.ring, !isReady && styles.dimmed]}
      >
        <View style={styles.disc}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.media} />}
        </View>
      </Touchable>
      <View style={styles.side}>
        <Touchable onPress={onDone} style={styles.done}>
          <AppText variant="strong" color="onMedia">
            Done
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACING.xl },
  side: { flex: 1, alignItems: "center" },
  counter: {
    width: 56,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.control,
  },
  count: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mediaScrim,
  },
  ring: {
    width: 84,
    aspectRatio: 1,
    padding: 3,
    borderWidth: 3,
    borderColor: colors.onMedia,
    borderRadius: RADIUS.pill,
  },
  disc: {
    flex: 1,
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onMedia,
  },
  dimmed: { opacity: 0.4 },
  done: {
    minHeight: TOUCH_TARGET,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
}));
