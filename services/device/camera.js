import { Camera } from "expo-camera";

import CameraView from "./CameraView";

export const camera = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  CameraView,
};
