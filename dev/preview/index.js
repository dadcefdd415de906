import "@expo/metro-runtime";
import { createNavigationContainerRef } from "@react-navigation/native";
import { registerRootComponent } from "expo";
import { setLogLevel } from "firebase/firestore";
import App from "../../app/App";
import { navigateToRoute } from "../navigation";
import { createPreviewServices } from "./createPreviewServices";
import DeviceControls from "./DeviceControls";

// The SDK logs each failed request, and the connectivity switch causes those on purpose.
setLogLevel("silent");

// A phone draws no outline around the focused control.
document.head.insertAdjacentHTML("beforeend", "<style>:focus { outline: none; }</style>");

async function startPreview() {
  const services = await createPreviewServices();
  const navigationRef = createNavigationContainerRef();

  // Closes the listeners' channel, which the emulator would otherwise keep forever.
  window.addEventListener("pagehide", services.remoteDatabase.resetConnection);

  // The screenshot runner drives the app through this object.
  window.preview = {
    services,
    navigationRef,
    navigateTo: (name, params) => navigateToRoute(navigationRef, name, params),
  };

  registerRootComponent(function Preview() {
    return (
      <>
        <App services={services} navigationRef={navigationRef} />
        <DeviceControls services={services} />
      </>
    );
  });
}

startPreview();
