import AsyncStorage from "@react-native-async-storage/async-storage";
import { Camera } from "expo-camera";
import * as Location from "expo-location";
import { addNetworkStateListener } from "expo-network";
import * as Notifications from "expo-notifications";
import { printAsync, printToFileAsync } from "expo-print";
import { Linking, Platform } from "react-native";

import { camera } from "../../../services/device/camera";
import { createLocationService } from "../../../services/device/location";
import { network } from "../../../services/device/network";
import { createNotificationService } from "../../../services/device/notifications";
import { printer } from "../../../services/device/printer";
import { createStorageService } from "../../../services/device/storage";
import { system } from "../../../services/device/system";

// Automatic mocks have only the libraries' real exports, so a misspelled function fails.
jest.mock("expo-location");
jest.mock("expo-network");
jest.mock("expo-notifications");
jest.mock("expo-print");
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// jest-expo identifies as Expo Go, where importing expo-notifications logs a warning.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

const reportError = (error) => console.error(error);

beforeEach(() => {
  jest.clearAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
});

describe("an Android permission with the status denied", () => {
  const EXPIRED_ONE_TIME_GRANT = { status: "denied", granted: false, canAskAgain: true };

  test("is undetermined for the camera after a one-time grant expires", async () => {
    jest.spyOn(Camera, "getCameraPermissionsAsync").mockResolvedValue(EXPIRED_ONE_TIME_GRANT);

    expect(await camera.getPermission()).toBe("undetermined");
  });

  test("is undetermined for the location after a one-time grant expires", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(EXPIRED_ONE_TIME_GRANT);

    expect(await createLocationService({ reportError }).getPermission()).toBe("undetermined");
  });

  test("is denied when the system no longer prompts", async () => {
    const response = { status: "denied", granted: false, canAskAgain: false };
    jest.spyOn(Camera, "getCameraPermissionsAsync").mockResolvedValue(response);

    expect(await camera.getPermission()).toBe("denied");
  });
});

describe("location", () => {
  const location = createLocationService({ reportError });
  const subscription = { remove: jest.fn() };

  async function emitPosition({ latitude, ageMs }) {
    await jest.advanceTimersByTimeAsync(0);
    const handlePosition = Location.watchPositionAsync.mock.lastCall[1];
    handlePosition({
      coords: { latitude, longitude: -74, accuracy: 4 },
      timestamp: Date.now() - ageMs,
    });
  }

  beforeEach(() => {
    jest.useFakeTimers();
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.watchPositionAsync.mockResolvedValue(subscription);
  });

  test("skips a cached position and resolves to the first new one", async () => {
    const request = location.getCurrentFix();

    await emitPosition({ latitude: 39, ageMs: 3_600_000 });
    await emitPosition({ latitude: 40, ageMs: 0 });

    expect(await request).toEqual({ lat: 40, lng: -74, accuracyMeters: 4, time: Date.now() });
  });

  test("resolves to null and stops the GPS after 15 s without a position", async () => {
    const request = location.getCurrentFix();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await request).toBeNull();
    expect(subscription.remove).toHaveBeenCalled();
  });

  test("resolves to null without prompting when the permission is undetermined", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await location.getCurrentFix()).toBeNull();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("starts a watch when Location is turned on later", async () => {
    const listener = jest.fn();
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    location.watchFix(listener);
    await jest.advanceTimersByTimeAsync(10_000);

    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    await jest.advanceTimersByTimeAsync(2000);
    await emitPosition({ latitude: 40, ageMs: 0 });

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ lat: 40 }));
  });

  test("starts no watch that was stopped while Location was off", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    const stopWatching = location.watchFix(jest.fn());
    await jest.advanceTimersByTimeAsync(0);

    stopWatching();
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  });

  test("removes a watch that was stopped before it started", async () => {
    const stopWatching = location.watchFix(jest.fn());

    stopWatching();
    await jest.advanceTimersByTimeAsync(0);

    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe("storage", () => {
  test.each(["getItem", "setItem", "removeItem", "getAllKeys", "multiRemove"])(
    "%s reports its failure and rejects",
    async (methodName) => {
      const error = new Error("database or disk is full");
      jest.spyOn(AsyncStorage, methodName).mockRejectedValueOnce(error);
      const services = { reportError: jest.fn() };

      await expect(createStorageService(services)[methodName]()).rejects.toBe(error);

      expect(services.reportError).toHaveBeenCalledWith(error);
    },
  );
});

describe("network", () => {
  test("reports only changes of isConnected", () => {
    const listener = jest.fn();
    network.subscribe(listener);
    const [emitState] = addNetworkStateListener.mock.lastCall;

    emitState({ isConnected: true, isInternetReachable: true });
    emitState({ isConnected: true, isInternetReachable: false });
    emitState({ isConnected: false, isInternetReachable: false });

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});

describe("notifications", () => {
  function createService(pushProjectId = "project-id") {
    return createNotificationService({ pushProjectId, reportError });
  }

  test("creates the Android channels before it prompts", async () => {
    let channelIdsAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIdsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return { granted: true };
    });

    await createService().requestPermission();

    expect(channelIdsAtPrompt).toEqual(["orders", "reminders"]);
  });

  test("reads Android's status before the first prompt as undetermined", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: "denied",
      granted: false,
      canAskAgain: true,
    });

    expect(await createService().getPermission()).toBe("undetermined");
  });

  test("has no push token without a push project", async () => {
    expect(await createService(null).getPushToken()).toBeNull();
  });

  test("rejects a token request as unavailable when offline", async () => {
    Notifications.getExpoPushTokenAsync.mockRejectedValue({
      code: "ERR_NOTIFICATIONS_NETWORK_ERROR",
    });

    await expect(createService().getPushToken()).rejects.toMatchObject({ code: "unavailable" });
  });

  test("returns the data of the tap that launched the app, and clears it", () => {
    const content = { data: { orderId: "order-1" } };
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content } },
    });

    expect(createService().takeLaunchTap()).toEqual({ orderId: "order-1" });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test("schedules a reminder for an instant under its ID", async () => {
    await createService().scheduleReminder({
      id: "pump-1",
      at: "2027-01-08T15:10:00Z",
      title: "Stop the pump",
    });

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: "pump-1",
      trigger: { type: "date", date: new Date("2027-01-08T15:10:00Z"), channelId: "reminders" },
    });
  });
});

describe("printer", () => {
  test("prints to a file at the given size, regardless of the system font size", async () => {
    printToFileAsync.mockResolvedValue({ uri: "file:///label.pdf" });

    const uri = await printer.createPdf({ html: "<p>Label</p>", width: 288, height: 432 });

    expect(uri).toBe("file:///label.pdf");
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: "<p>Label</p>",
      width: 288,
      height: 432,
      textZoom: 100,
    });
  });

  test("rejects after 3 minutes when the web view never finishes the PDF", async () => {
    jest.useFakeTimers();
    printToFileAsync.mockReturnValue(new Promise(() => {}));

    const request = printer.createPdf({ html: "<p>Report</p>" });
    jest.advanceTimersByTime(180_000);

    await expect(request).rejects.toMatchObject({ code: "deadline-exceeded" });
  });

  test("treats a dismissed print sheet as success", async () => {
    printAsync.mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });

    await expect(printer.printPdf("file:///label.pdf")).resolves.toBeUndefined();
  });

  test("rethrows a failed print job", async () => {
    printAsync.mockRejectedValue({ code: "ERR_PRINTING_JOB_FAILED" });

    await expect(printer.printPdf("file:///label.pdf")).rejects.toEqual({
      code: "ERR_PRINTING_JOB_FAILED",
    });
  });
});

describe("openDirections", () => {
  test.each([
    ["ios", { lat: 0, lng: -74, address: "1 Main St" }, "maps://?daddr=0%2C-74"],
    [
      "android",
      { lat: null, lng: null, address: "5th & Oak #2" },
      "geo:0,0?q=5th%20%26%20Oak%20%232",
    ],
  ])("on %s opens %j as %s", async (platform, destination, expectedUrl) => {
    jest.replaceProperty(Platform, "OS", platform);

    await system.openDirections(destination);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });
});
