import { INSPECTING_ROLES } from "../../domain/roles";
import CameraScreen from "../screens/photos/CameraScreen";
import PhotoViewerScreen from "../screens/photos/PhotoViewerScreen";

// The iOS back swipe would compete with dragging a photo, and with holding the phone sideways.
const MEDIA_OPTIONS = { animation: "fade", gestureEnabled: false };

export const PHOTO_ROUTES = [
  { name: "Camera", component: CameraScreen, roles: INSPECTING_ROLES, options: MEDIA_OPTIONS },
  {
    name: "PhotoViewer",
    component: PhotoViewerScreen,
    roles: INSPECTING_ROLES,
    options: MEDIA_OPTIONS,
  },
];
