import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";

import { appState } from "./appState";
import { camera } from "./camera";
import DateTimePicker from "./DateTimePicker";
import { documentPicker } from "./documentPicker";
import { files } from "./files";
import { createHapticsService } from "./haptics";
import { images } from "./images";
import { createLocationService } from "./location";
import { network } from "./network";
import { createNotificationService } from "./notifications";
import PdfView from "./PdfView";
import { printer } from "./printer";
import { sharing } from "./sharing";
import SignaturePad from "./SignaturePad";
import { createStorageService } from "./storage";
import { system } from "./system";
import { clearTemporaryFiles } from "./temporaryFiles";

/** Receives every unexpected error. Connect a crash reporter here. */
function reportError(error) {
  console.error(error);
}

/** Returns the services that use the phone's hardware and system. Call it once, at start-up. */
export function createDeviceServices({ pushProjectId }) {
  SplashScreen.preventAutoHideAsync().catch(reportError);
  clearTemporaryFiles().catch(reportError);

  return {
    storage: createStorageService({ reportError }),
    getTime: () => Date.now(),
    createId: () => randomUUID(),
    decimalSeparator: getLocales()[0].decimalSeparator === "," ? "," : ".",
    reportError,
    appState,
    camera,
    documentPicker,
    files,
    haptics: createHapticsService({ reportError }),
    images,
    location: createLocationService({ reportError }),
    network,
    notifications: createNotificationService({ pushProjectId, reportError }),
    printer,
    sharing,
    system,
    DateTimePicker,
    PdfView,
    SignaturePad,
  };
}
