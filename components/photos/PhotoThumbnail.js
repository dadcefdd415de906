import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useMediaUri } from "../../hooks/useMediaUri";
import { createThemedStyles, useTheme } from "../../styles/theme";
import Icon from "../ui/Icon";

// The file is already local, so a disk cache would only keep a second copy of it.
function CoverImage({ uri }) {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      // A centered crop would cut through the watermark.
      contentPosition="bottom left"
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

function SavedPhotoImage({ remoteKey }) {
  const { colors } = useTheme();
  const { uri, error } = useMediaUri(remoteKey);
  if (error) {
    return <Icon name="cloud-offline-outline" size={28} color="mutedText" />;
  }
  return uri ? <CoverImage uri={uri} /> : <ActivityIndicator color={colors.mutedText} />;
}

/** `item` is a photo, which is downloaded when it is not on the device, or a capture. */
export default function PhotoThumbnail({ item, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {item.remoteKey ? (
        <SavedPhotoImage remoteKey={item.remoteKey} />
      ) : (
        <CoverImage uri={item.imageUri} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: tones.neutral.fill,
  },
}));
