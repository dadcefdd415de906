import { useNavigation } from "@react-navigation/native";

import OwnerOnlyBanner from "../../../components/inspections/OwnerOnlyBanner";
import CameraDeniedState from "../../../components/photos/CameraDeniedState";
import FailedCapturesBanner from "../../../components/photos/FailedCapturesBanner";
import PhotoGrid from "../../../components/photos/PhotoGrid";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import LoadingState from "../../../components/ui/LoadingState";
import NoRecordsState from "../../../components/ui/NoRecordsState";
import Screen from "../../../components/ui/Screen";
import { useServices } from "../../../context/ServicesContext";
import { useInspection } from "../../../hooks/useInspections";
import { usePermission } from "../../../hooks/usePermission";
import { usePhotoItems } from "../../../hooks/usePhotos";

export default function PhotosTab({ inspectionId }) {
  const navigation = useNavigation();
  const { camera, system } = useServices();
  const { inspection, isOwner } = useInspection(inspectionId);
  const { items, isLoading } = usePhotoItems(inspectionId);
  const isCameraDenied = usePermission(camera) === "denied" && isOwner;
  const canTakePhoto = isOwner && !isCameraDenied;

  function renderBanner() {
    const failedCaptures = items.filter((item) => item.isFailed);
    if (inspection && !isOwner) {
      return <OwnerOnlyBanner inspection={inspection} subject="these photos" />;
    }
    if (failedCaptures.length > 0) {
      return <FailedCapturesBanner captures={failedCaptures} />;
    }
    if (isCameraDenied && items.length > 0) {
      const message = "Camera access is off. Allow it to take more photos.";
      return (
        <Banner message={message} actionTitle="Open settings" onAction={system.openSettings} />
      );
    }
    return null;
  }

  function renderEmptyState() {
    if (isLoading) {
      return <LoadingState />;
    }
    if (isCameraDenied) {
      return <CameraDeniedState />;
    }
    return (
      <NoRecordsState
        icon="camera-outline"
        title="No photos yet"
        message="Each photo is stamped with the time, GPS position and inspection number."
      />
    );
  }

  const cameraButton = (
    <Button
      title="Take photo"
      icon="camera-outline"
      onPress={() => navigation.navigate("Camera", { inspectionId })}
    />
  );

  return (
    <Screen hasHeader={false} isScrollable={false} footer={canTakePhoto && cameraButton}>
      <PhotoGrid
        inspectionId={inspectionId}
        items={items}
        isOwner={isOwner}
        header={renderBanner()}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
