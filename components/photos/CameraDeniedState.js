import PermissionState from "../ui/PermissionState";

export default function CameraDeniedState() {
  return (
    <PermissionState
      icon="camera-outline"
      title="Camera access is off"
      message="Labbound needs the camera to take inspection photos. Allow it in Settings, then come back."
    />
  );
}
