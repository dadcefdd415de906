import { registerRootComponent } from "expo";
import { getReactNativePersistence } from "firebase/auth";

import App from "./app/App";
import { readConfig } from "./config";
import { createDeviceServices } from "./services/device/createDeviceServices";
import { createFirebaseClients } from "./services/firebase/clients";
import { createFirebaseServices } from "./services/firebase/createFirebaseServices";

const config = readConfig();
const device = createDeviceServices({ pushProjectId: config.pushProjectId });
const clients = createFirebaseClients({
  config: config.firebase,
  persistence: getReactNativePersistence(device.storage),
});
const services = { ...device, ...createFirebaseServices({ clients, files: device.files }) };

registerRootComponent(() => <App services={services} />);
