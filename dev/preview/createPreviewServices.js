import AsyncStorage from "@react-native-async-storage/async-storage";
import { browserLocalPersistence } from "firebase/auth";
import noop from "lodash/noop";
import { createFirebaseServices } from "../../services/firebase/createFirebaseServices";
import { createEmulatorClients } from "../emulatorClients";
import { LOOPBACK_HOST } from "../emulatorSettings";
import { createFakeAppState } from "../fakes/appState";
import { createFakeCamera } from "../fakes/camera";
import { createFakeLocation } from "../fakes/location";
import { createFakeNotifications } from "../fakes/notifications";
import { openDeviceCache } from "./deviceCache";
import CameraView from "./fakes/CameraView";
import DateTimePicker from "./fakes/DateTimePicker";
import { createBrowserDocumentPicker } from "./fakes/documentPicker";
import { createBrowserFiles } from "./fakes/files";
import { createBrowserImages } from "./fakes/images";
import { createBrowserNetwork } from "./fakes/network";
import PdfView from "./fakes/PdfView";
import { createBrowserPrinter } from "./fakes/printer";
import { createBrowserSharing } from "./fakes/sharing";
import SignaturePad from "./fakes/SignaturePad";

const getTime = () => Date.now();
const createId = () => crypto.randomUUID();

export async function createPreviewServices() {
  const deviceCache = await openDeviceCache();
  const files = createBrowserFiles({ deviceCache, createId });
  const clients = createEmulatorClients({
    host: LOOPBACK_HOST,
    persistence: browserLocalPersistence,
  });
  const appState = createFakeAppState();
  const camera = { ...createFakeCamera(), CameraView };
  const location = createFakeLocation({ getTime });
  const notifications = createFakeNotifications({
    deviceId: `preview-${window.location.hostname}`,
  });

  // Behaves like a user who grants every permission in Settings and returns to the app.
  async function openSettings() {
    [camera, location, notifications].forEach((service) => service.setPermission("granted"));
    appState.enterForeground();
  }

  async function openDirections({ lat, lng, address }) {
    window.alert(`A phone opens its maps app with directions to ${address || `${lat}, ${lng}`}.`);
  }

  return {
    ...createFirebaseServices({ clients, files }),
    storage: AsyncStorage,
    getTime,
    createId,
    decimalSeparator: (1.5).toLocaleString().charAt(1),
    reportError: (error) => console.error(error),
    network: await createBrowserNetwork(deviceCache),
    appState,
    files,
    camera,
    location,
    notifications,
    images: createBrowserImages(files),
    printer: createBrowserPrinter(files),
    sharing: createBrowserSharing(files),
    documentPicker: createBrowserDocumentPicker(files),
    haptics: { notifySuccess: noop, notifyError: noop, notifySelection: noop },
    system: { openSettings, openDirections, hideSplashScreen: noop },
    PdfView,
    SignaturePad,
    DateTimePicker,
  };
}
