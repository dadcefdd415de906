import { View } from "react-native";

import MediaScreen from "../../../components/photos/MediaScreen";
import PhotoActions from "../../../components/photos/PhotoActions";
import PhotoCaption from "../../../components/photos/PhotoCaption";
import PhotoDownloadState from "../../../components/photos/PhotoDownloadState";
import PhotoPager from "../../../components/photos/PhotoPager";
import ZoomablePhoto from "../../../components/photos/ZoomablePhoto";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import { useInspection } from "../../../hooks/useInspections";
import { useMediaUri } from "../../../hooks/useMediaUri";
import { usePhotos } from "../../../hooks/usePhotos";
import { useSamplesById } from "../../../hooks/useSamples";
import { CONTENT_COLUMN } from "../../../styles/theme";
import { formatDateTime } from "../../../utils/format";

/** Pages through the inspection's photos, or through those of the `sampleId` parameter. */
export default function PhotoViewerScreen({ navigation, route }) {
  const { inspectionId, sampleId, photoId } = route.params;
  const { inspection, isOwner, isLoading: isLoadingInspection } = useInspection(inspectionId);
  const { photos, isLoading } = usePhotos(inspectionId, sampleId);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const sample = useSamplesById(inspectionId).get(photo?.sampleId);
  const { uri, error, retryDownload } = useMediaUri(photo?.remoteKey ?? null);

  if (!photo || !inspection) {
    return <RecordFallbackScreen noun="photo" isLoading={isLoading || isLoadingInspection} />;
  }

  function showAdjacentPhoto(step) {
    if (photos[index + step]) {
      navigation.setParams({ photoId: photos[index + step].id });
    }
  }

  function handleBeforeDelete() {
    if (photos.length === 1) {
      navigation.goBack();
    } else {
      showAdjacentPhoto(index === photos.length - 1 ? -1 : 1);
    }
  }

  return (
    <MediaScreen
      title={sample?.sampleCode ?? "Site photo"}
      subtitle={formatDateTime(photo.takenAt)}
      onClose={navigation.goBack}
      headerActions={
        <PhotoActions
          photo={photo}
          uri={uri}
          inspection={inspection}
          isOwner={isOwner}
          onBeforeDelete={handleBeforeDelete}
        />
      }
    >
      {uri ? (
        <ZoomablePhoto key={photo.id} photo={photo} uri={uri} onSwipe={showAdjacentPhoto} />
      ) : (
        <PhotoDownloadState error={error} onRetry={retryDownload} />
      )}
      <View style={CONTENT_COLUMN}>
        <PhotoCaption photo={photo} isOwner={isOwner} />
        <PhotoPager index={index} photoCount={photos.length} onStep={showAdjacentPhoto} />
      </View>
    </MediaScreen>
  );
}
