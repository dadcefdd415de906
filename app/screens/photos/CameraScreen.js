import CameraDeniedState from "../../../components/photos/CameraDeniedState";
import MediaScreen from "../../../components/photos/MediaScreen";
import PhotoCamera from "../../../components/photos/PhotoCamera";
import CameraErrorState from "../../../components/scanner/CameraErrorState";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import { useCameraStatus } from "../../../hooks/useCameraStatus";
import { useInspection } from "../../../hooks/useInspections";
import { useSamplesById } from "../../../hooks/useSamples";

/** The `sampleCode` parameter names a sample that is still being edited. */
export default function CameraScreen({ navigation, route }) {
  const { inspectionId, sampleId, sampleCode } = route.params;
  const { inspection, isLoading } = useInspection(inspectionId);
  const savedSample = useSamplesById(inspectionId).get(sampleId);
  const { status, markCameraFailed, retryCamera } = useCameraStatus();

  if (isLoading || status === "loading") {
    return <MediaScreen title="Camera" onClose={navigation.goBack} />;
  }
  if (!inspection) {
    return <RecordFallbackScreen noun="inspection" />;
  }
  if (status === "denied") {
    return (
      <Screen title="Camera" isEditor>
        <CameraDeniedState />
      </Screen>
    );
  }
  if (status === "failed") {
    return (
      <Screen title="Camera" isEditor>
        <CameraErrorState onRetry={retryCamera} />
      </Screen>
    );
  }

  const sample = sampleId
    ? { id: sampleId, sampleCode: sampleCode ?? savedSample?.sampleCode }
    : null;
  return <PhotoCamera inspection={inspection} sample={sample} onError={markCameraFailed} />;
}
