import { useNavigation } from "@react-navigation/native";
import { FlatList, StyleSheet } from "react-native";

import { usePhotoItems } from "../../hooks/usePhotos";
import { RADIUS, SPACING } from "../../styles/theme";
import SectionHeader from "../ui/SectionHeader";
import Touchable from "../ui/Touchable";
import PhotoThumbnail from "./PhotoThumbnail";

/** A titled strip of one sample's photos. It renders nothing when there are none. */
export default function SamplePhotos({ inspectionId, sampleId }) {
  const navigation = useNavigation();
  const { items } = usePhotoItems(inspectionId, sampleId);

  function renderThumbnail({ item, index }) {
    return (
      <Touchable
        aria-label={`Photo ${index + 1} of ${items.length}`}
        isDisabled={!item.remoteKey}
        onPress={() =>
          navigation.navigate("PhotoViewer", { inspectionId, sampleId, photoId: item.id })
        }
      >
        <PhotoThumbnail item={item} style={styles.thumbnail} />
      </Touchable>
    );
  }

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Photos" />
      <FlatList
        horizontal
        data={items}
        renderItem={renderThumbnail}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { gap: SPACING.sm },
  thumbnail: { width: 88, aspectRatio: 1, borderRadius: RADIUS.control },
});
