import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { getReactNativePersistence } from "firebase/auth";

import App from "../app/App";
import { createDeviceServices } from "../services/device/createDeviceServices";
import { createFirebaseServices } from "../services/firebase/createFirebaseServices";
import { createEmulatorClients } from "./emulatorClients";

// The emulators run on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);

const device = createDeviceServices({ pushProjectId: null });
const persistence = getReactNativePersistence(device.storage);
const clients = createEmulatorClients({ host: hostname, persistence });
const services = { ...device, ...createFirebaseServices({ clients, files: device.files }) };

registerRootComponent(() => <App services={services} />);
