import { Camera } from "expo-camera";

import CameraView from "./CameraView";
import { convertToPermissionStatus } from "./permissionStatus";

export const camera = {
  getPermission: async () => convertToPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  CameraView,
};
