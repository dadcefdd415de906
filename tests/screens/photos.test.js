import { act, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { takeConsoleErrors } from "../support/consoleErrors";
import { createTestDevice } from "../support/device";
import { pressButton, pressByRole, typeText } from "../support/interactions";
import { createTestOrganization } from "../support/organization";
import { finishStamping, takePhoto } from "../support/photos";
import {
  navigateBack,
  navigateTo,
  renderApp,
  restartApp,
  waitUntilSynced,
} from "../support/renderApp";
import { addInspection } from "../support/server/records";
import { waitForServerRows } from "../support/serverRows";

let team;
let inspectionId;
let photosTab;
let device;

beforeAll(async () => {
  team = await createTestOrganization({ hasLab: false });
});

beforeEach(async () => {
  ({ id: inspectionId } = await addInspection(team.inspector));
  photosTab = { route: "Inspection", params: { inspectionId, screen: "PhotosTab" } };
  device = await createTestDevice();
});

function openPhotosTab() {
  return renderApp({ user: team.inspector, device, ...photosTab });
}

async function openCamera() {
  await openPhotosTab();
  await pressButton("Take photo");
}

async function uploadPhoto() {
  await openCamera();
  await takePhoto();
  await pressButton("Done");
  await screen.findByText("Uploaded");
  await waitUntilSynced();
}

/** Returns the content of each stored file, which the fakes set to the step that produced it. */
async function readStoredFiles() {
  const storedFiles = await device.files.listFiles(team.inspector.uid);
  return Promise.all(storedFiles.map(({ key }) => device.files.readText(device.files.getUri(key))));
}

describe("camera", () => {
  test("stamps the time, position, inspection number and sample code", async () => {
    await openPhotosTab();
    device.setTime("2027-01-08T15:14:00Z");
    await navigateTo("Camera", {
      inspectionId,
      sampleId: randomUUID(),
      sampleCode: "270108-A301-03",
    });
    await screen.findByText("±4 m");

    expect(await takePhoto()).toEqual([
      expect.stringMatching(/^2027-01-08 10:14:\d\d UTC-05:00$/),
      "40.71280, -74.00600 ±4 m",
      "Inspection 270108-A301",
      "Sample 270108-A301-03",
    ]);
  });

  test("stamps GPS unavailable when location is denied", async () => {
    device.location.setPermission("denied");
    await openCamera();

    expect(await takePhoto()).toContain("GPS unavailable");
  });

  test("stores only the watermarked image of the kept picture after a retake", async () => {
    await openCamera();
    await pressButton("Shutter");

    await pressButton("Retake");
    await takePhoto();

    expect(await readStoredFiles()).toEqual([expect.stringContaining("captured view")]);
  });

  test("passes the flashlight and zoom to the camera", async () => {
    await openCamera();

    await pressByRole("switch", "Flashlight");
    await pressButton("Zoom in");

    expect(screen.getByTestId("camera-view").props).toMatchObject({ isTorchOn: true, zoom: 0.1 });
  });

  test("accepts another press of the shutter after a failed exposure", async () => {
    await openCamera();
    jest
      .spyOn(device.files, "writeTemporaryBytes")
      .mockRejectedValueOnce(new Error("Camera is busy"));

    await pressButton("Shutter");

    expect(await screen.findByText("The camera couldn't take the photo. Try again.")).toBeVisible();
    expect(await takePhoto()).toContain("Inspection 270108-A301");
    expect(takeConsoleErrors()).toEqual([expect.stringContaining("Camera is busy")]);
  });

  test("starts a new camera after another screen has covered it", async () => {
    await openCamera();
    const coveredCamera = await screen.findByTestId("camera-view");

    await navigateTo("OrderDetail", { orderId: randomUUID() });
    await navigateBack();

    expect(coveredCamera).not.toBeOnTheScreen();
    expect(await takePhoto()).toContain("Inspection 270108-A301");
  });

  test("offers the camera again after it is allowed in Settings", async () => {
    device.camera.setPermission("denied");
    await openPhotosTab();
    await pressButton("Open settings");
    expect(screen.queryByText("Take photo")).toBeNull();

    device.camera.setPermission("granted");
    await act(async () => device.appState.enterForeground());

    expect(await screen.findByText("Take photo")).toBeVisible();
  });
});

describe("a picture is preserved", () => {
  test("when the user leaves the camera without keeping it", async () => {
    await openCamera();
    await pressButton("Shutter");

    await navigateBack();
    await finishStamping();

    expect(await screen.findByText("Uploaded")).toBeVisible();
  });

  test("when the user goes back during the exposure", async () => {
    await openCamera();
    const pictureUri = await device.files.writeTemporaryText("camera.jpg", "original picture");
    let finishExposure;
    jest
      .spyOn(device.files, "writeTemporaryBytes")
      .mockReturnValueOnce(new Promise((resolve) => (finishExposure = resolve)));
    await pressButton("Shutter");

    await navigateBack();
    expect(screen.getByTestId("camera-view")).toBeOnTheScreen();
    finishExposure(pictureUri);
    await finishStamping();

    expect(await screen.findByText("Uploaded")).toBeVisible();
  });

  test("when the app is terminated with the camera open", async () => {
    await openCamera();
    await screen.findByText("±4 m");
    await pressButton("Shutter");
    await screen.findByText("Retake");

    device.location.setFix(null);
    await restartApp(photosTab);

    expect(await finishStamping()).toContain("40.71280, -74.00600 ±4 m");
    expect(await screen.findByText("Uploaded")).toBeVisible();
  });

  test("when stamping fails and is retried", async () => {
    device.images.captureView.mockRejectedValueOnce(new Error("Out of memory"));
    await openCamera();
    await takePhoto();
    await pressButton("Done");

    await pressButton("Stamp failed – tap to retry");
    await finishStamping();

    expect(await screen.findByText("Uploaded")).toBeVisible();
    expect(takeConsoleErrors()).toEqual([expect.stringContaining("Out of memory")]);
  });

  test("when stamping fails, and is counted and retried in Sync", async () => {
    device.images.captureView.mockRejectedValueOnce(new Error("Out of memory"));
    await openCamera();
    await takePhoto();
    await pressButton("Done");

    await pressButton("Failed 1");
    await pressButton("Retry Photo");
    await finishStamping();

    await waitForServerRows("photos", { inspectionId }, [{ deleted: false }]);
    expect(takeConsoleErrors()).toEqual([expect.stringContaining("Out of memory")]);
  });

  test("when the document directory moves before its upload", async () => {
    await openCamera();
    device.setOnline(false);
    await takePhoto();

    device.moveDocumentDirectory();
    await restartApp(photosTab);
    await screen.findByText("Upload pending");
    device.setOnline(true);

    expect(await screen.findByText("Uploaded")).toBeVisible();
  });

  test("when its upload is rejected and retried", async () => {
    jest.spyOn(device.files, "uploadFile").mockResolvedValueOnce({ status: 400 });
    await openCamera();
    await takePhoto();
    await pressButton("Done");

    await pressButton("Upload failed – tap to retry");

    expect(await screen.findByText("Uploaded")).toBeVisible();
  });
});

describe("viewer", () => {
  beforeEach(uploadPhoto);

  test("saves a caption when its sheet is closed", async () => {
    await pressButton(/^Photo ·/);
    await pressButton("Add a caption");
    await typeText("Caption", " North wall ");

    await pressButton("Close sheet");

    await waitForServerRows("photos", { inspectionId }, [{ caption: "North wall" }]);
  });

  test("deletes a photo and its file after confirmation", async () => {
    await pressButton(/^Photo ·/);

    await pressButton("Delete photo");
    await pressButton("Delete");

    expect(await screen.findByText("No photos yet")).toBeVisible();
    expect(await readStoredFiles()).toEqual([]);
  });

  test("downloads a colleague's photo and offers no way to change it", async () => {
    const { device: adminDevice } = await renderApp({ user: team.admin, ...photosTab });

    await pressButton(/^Photo ·/);
    await pressButton("Share photo");

    expect(Buffer.from(adminDevice.sharing.sharedFiles[0].bytes).toString()).toContain(
      "captured view",
    );
    expect(screen.queryByRole("button", { name: /Delete photo|caption/ })).toBeNull();
  });
});
