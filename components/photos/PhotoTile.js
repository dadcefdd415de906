import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import { createThemedStyles, RADIUS, SPACING } from "../../styles/theme";
import { formatTime, joinParts } from "../../utils/format";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";
import PhotoStatus from "./PhotoStatus";
import PhotoThumbnail from "./PhotoThumbnail";

/** `item` is a photo or a capture, and `sample` is the sample that it is linked to, if any. */
function PhotoTile({ item, sample, isOwner }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const title = item.caption ?? sample?.locationDesc ?? (sample ? "Sample photo" : "Site photo");
  const detail = sample?.sampleCode ?? formatTime(item.takenAt);

  function openViewer() {
    navigation.navigate("PhotoViewer", { inspectionId: item.inspectionId, photoId: item.id });
  }

  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={joinParts(["Photo", title, detail])}
        isDisabled={!item.remoteKey}
        onPress={openViewer}
        style={styles.body}
      >
        <PhotoThumbnail item={item} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="mutedText" numberOfLines={1} ellipsizeMode="middle">
            {detail}
          </AppText>
        </View>
      </Touchable>
      {isOwner && (
        <View style={styles.status}>
          <PhotoStatus item={item} />
        </View>
      )}
    </View>
  );
}

export default memo(PhotoTile);

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    margin: SPACING.md / 2,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  body: { flexGrow: 1 },
  thumbnail: { aspectRatio: 1 },
  text: { gap: 2, padding: SPACING.sm },
  status: { borderTopWidth: 1, borderColor: colors.border },
}));
