import { useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { usePermission } from "../../hooks/usePermission";
import MediaScreen from "../photos/MediaScreen";
import AppModal from "../ui/AppModal";
import PermissionState from "../ui/PermissionState";
import CameraErrorState from "./CameraErrorState";
import ScannerCamera from "./ScannerCamera";
import ScannerMessage from "./ScannerMessage";

function Scanner({ title, hint, onScan, onClose }) {
  const { camera } = useServices();
  const permission = usePermission(camera, { shouldRequest: true });
  const [hasCameraError, setHasCameraError] = useState(false);

  if (permission === null) {
    return <MediaScreen title={title} onClose={onClose} />;
  }
  if (permission !== "granted") {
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
  if (hasCameraError) {
    return (
      <ScannerMessage title={title} onClose={onClose}>
        <CameraErrorState onRetry={() => setHasCameraError(false)} />
      </ScannerMessage>
    );
  }
  return (
    <ScannerCamera
      title={title}
      hint={hint}
      onScan={onScan}
      onError={() => setHasCameraError(true)}
      onClose={onClose}
    />
  );
}

/** A full-screen barcode scanner. It calls `onScan(text)` once for a code that stays in view. */
export default function ScannerModal({ isVisible, ...scannerProps }) {
  if (!isVisible) {
    return null;
  }
  return (
    <AppModal onClose={scannerProps.onClose}>
      <Scanner {...scannerProps} />
    </AppModal>
  );
}
