import { useState } from "react";

import CameraDeniedState from "../../../components/photos/CameraDeniedState";
import MediaScreen from "../../../components/photos/MediaScreen";
import PhotoCamera from "../../../components/photos/PhotoCamera";
import CameraErrorState from "../../../components/scanner/CameraErrorState";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import { useServices } from "../../../context/ServicesContext";
import { useInspection } from "../../../hooks/useInspections";
import { usePermission } from "../../../hooks/usePermission";
import { useSamplesById } from "../../../hooks/usePhotos";

/** The `sampleCode` parameter names a sample that is still being edited. */
export default function CameraScreen({ navigation, route }) {
  const { inspectionId, sampleId, sampleCode } = route.params;
  const { camera } = useServices();
  const { inspection, isLoading } = useInspection(inspectionId);
  const savedSample = useSamplesById(inspectionId).get(sampleId);
  const permission = usePermission(camera, { shouldRequest: true });
  const [hasCameraError, setHasCameraError] = useState(false);

  if (isLoading || permission === null) {
    return <MediaScreen title="Camera" onClose={navigation.goBack} />;
  }
  if (!inspection) {
    return <RecordFallbackScreen noun="inspection" />;
  }
  if (permission !== "granted") {
    return (
      <Screen title="Camera" isEditor>
        <CameraDeniedState />
      </Screen>
    );
  }
  if (hasCameraError) {
    return (
      <Screen title="Camera" isEditor>
        <CameraErrorState onRetry={() => setHasCameraError(false)} />
      </Screen>
    );
  }

  const sample = sampleId
    ? { id: sampleId, sampleCode: sampleCode ?? savedSample?.sampleCode }
    : null;
  return (
    <PhotoCamera inspection={inspection} sample={sample} onError={() => setHasCameraError(true)} />
  );
}
