import { randomUUID } from "node:crypto";
import { deleteApp } from "firebase/app";
import { getReactNativePersistence } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import mapValues from "lodash/mapValues";
import { createEmulatorClients } from "../../dev/emulatorClients";
import { LOOPBACK_HOST } from "../../dev/emulatorSettings";
import { createFakeAppState } from "../../dev/fakes/appState";
import { createFakeCamera } from "../../dev/fakes/camera";
import { createFakeFiles } from "../../dev/fakes/files";
import { createFakeLocation } from "../../dev/fakes/location";
import { createFakeNetwork } from "../../dev/fakes/network";
import { createFakeNotifications } from "../../dev/fakes/notifications";
import { createFirebaseServices } from "../../services/firebase/createFirebaseServices";
import { startEmulatorProxy } from "./emulatorProxy";
import { createFakePeripherals } from "./fakes/peripherals";
import { createFakeStorage } from "./fakeStorage";
import { trackListeners } from "./listenerTracker";
import { deleteTestOrganizations } from "./organization";

// The SDK logs every failed request, and tests inject those failures.
setLogLevel("silent");

const openDevices = new Set();

afterAll(async () => {
  await Promise.all([...openDevices].map((device) => device.close()));
  await deleteTestOrganizations();
});

function createFileSystem() {
  const volume = new Map();
  let rootUri = `file:///${randomUUID()}`;

  /** Changes every file's absolute URI, as an iOS app update does. */
  function moveDocumentDirectory() {
    const nextRootUri = `file:///${randomUUID()}`;
    for (const [uri, bytes] of [...volume]) {
      volume.delete(uri);
      volume.set(uri.replace(rootUri, nextRootUri), bytes);
    }
    rootUri = nextRootUri;
  }

  const files = createFakeFiles({ volume, getRootUri: () => rootUri, createId: randomUUID });
  return { files, moveDocumentDirectory };
}

/** Builds the services of one run of the app. After `terminate` that run has no further effect. */
function startAppProcess({ deviceId, deviceServices, authStorage, ports, usesCallableRouter }) {
  let isTerminated = false;

  function suspendAfterTermination(service) {
    return mapValues(
      service,
      (_, name) =>
        (...callArguments) =>
          isTerminated ? new Promise(() => {}) : service[name](...callArguments),
    );
  }

  function reportError(error) {
    if (!isTerminated) {
      console.error(error);
    }
  }

  const persistence = getReactNativePersistence(authStorage);
  const clients = createEmulatorClients({
    host: LOOPBACK_HOST,
    ports,
    persistence,
    appName: deviceId,
  });
  const storage = suspendAfterTermination(deviceServices.storage);
  const files = {
    ...suspendAfterTermination(deviceServices.files),
    getUri: deviceServices.files.getUri,
  };
  const functions = usesCallableRouter
    ? getFunctions(clients.app, `${clients.functionsUrl}/routeCallable`)
    : clients.functions;
  const firebaseServices = createFirebaseServices({ clients: { ...clients, functions }, files });
  const remoteDatabase = trackListeners(firebaseServices.remoteDatabase);

  return {
    clients,
    services: {
      ...deviceServices,
      ...firebaseServices,
      remoteDatabase,
      storage,
      files,
      reportError,
    },
    terminate() {
      isTerminated = true;
    },
  };
}

/**
 * Creates a phone with its own storage, files, Firebase app and connection to the emulators.
 * `device.services` is what the app receives. Each fake is also a property, such as `device.printer`.
 */
export async function createTestDevice({
  storage = createFakeStorage(),
  decimalSeparator = ".",
  hasPushToken = true,
  usesCallableRouter = true,
} = {}) {
  const deviceId = randomUUID();
  const proxy = await startEmulatorProxy();
  const { files, moveDocumentDirectory } = createFileSystem();
  let clockOffsetMs = 0;
  const getTime = () => Date.now() + clockOffsetMs;

  const deviceServices = {
    storage,
    files,
    getTime,
    createId: () => randomUUID(),
    decimalSeparator,
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    camera: createFakeCamera(),
    location: createFakeLocation({ getTime }),
    notifications: createFakeNotifications({ deviceId, hasPushToken }),
    ...createFakePeripherals(files),
  };
  const processOptions = {
    deviceId,
    deviceServices,
    authStorage: createFakeStorage(),
    ports: proxy.ports,
    usesCallableRouter,
  };
  let appProcess = startAppProcess(processOptions);

  const device = {
    ...deviceServices,
    services: appProcess.services,
    moveDocumentDirectory,

    /** Airplane mode: requests fail, and the operating system reports it. */
    setOnline(isOnline) {
      proxy.setOnline(isOnline);
      deviceServices.network.setOnline(isOnline);
    },

    /** With false, requests fail while the operating system reports a connection. */
    setServerReachable: proxy.setOnline,

    /** Sets the clock, which keeps running, to an ISO instant or epoch milliseconds. */
    setTime(time) {
      clockOffsetMs = new Date(time).getTime() - Date.now();
    },

    /** Ends the app's process: none of its later storage or file calls takes effect. */
    terminateApp: () => appProcess.terminate(),

    /** Replaces `device.services`. Storage, files and the Auth session remain. */
    async restartServices() {
      appProcess.terminate();
      await deleteApp(appProcess.clients.app);
      appProcess = startAppProcess(processOptions);
      device.services = appProcess.services;
    },

    async close() {
      openDevices.delete(device);
      appProcess.terminate();
      await deleteApp(appProcess.clients.app);
      proxy.close();
    },
  };
  openDevices.add(device);
  return device;
}
