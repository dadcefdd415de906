import { useIsFocused } from "@react-navigation/native";

import { useCameraStatus } from "../../hooks/useCameraStatus";
import MediaScreen from "../photos/MediaScreen";
import AppModal from "../ui/AppModal";
import PermissionState from "../ui/PermissionState";
import CameraErrorState from "./CameraErrorState";
import ScannerCamera from "./ScannerCamera";
import ScannerMessage from "./ScannerMessage";

function Scanner({ title, hint, barcodeTypes, onScan, onClose }) {
  const { status, markCameraFailed, retryCamera } = useCameraStatus();

  if (status === "loading") {
    return <MediaScreen title={title} onClose={onClose} />;
  }
  if (status === "denied") {
    return (
      <ScannerMessage title={title} onClose={onClose}>
        <PermissionState
          icon="camera-outline"
          title="Camera access is off"
          message="Allow the camera in Settings to scan, or close this and type the number."
        />
      </ScannerMessage>
    );
  }
  if (status === "failed") {
    return (
      <ScannerMessage title={title} onClose={onClose}>
        <CameraErrorState onRetry={retryCamera} />
      </ScannerMessage>
    );
  }
  return (
    <ScannerCamera
      title={title}
      hint={hint}
      barcodeTypes={barcodeTypes}
      onScan={onScan}
      onError={markCameraFailed}
      onClose={onClose}
    />
  );
}

/**
 * A full-screen scanner of the symbologies in `barcodeTypes`. It calls `onScan(text)` once for a
 * code that stays in view.
 */
export default function ScannerModal({ isVisible, ...scannerProps }) {
  // On Android, a camera that starts on another screen would unbind a covered one permanently.
  const isFocused = useIsFocused();
  if (!isVisible || !isFocused) {
    return null;
  }
  return (
    <AppModal onClose={scannerProps.onClose}>
      <Scanner {...scannerProps} />
    </AppModal>
  );
}
