function openPhotosTab({ navigateTo, demo }, inspectionName) {
  return navigateTo("Inspection", {
    inspectionId: demo.ids.inspections[inspectionName],
    screen: "PhotosTab",
  });
}

export const scenes = [
  {
    name: "camera",
    role: "inspector",
    async run(phone) {
      const { demo, captureScreen, navigateTo, pressButton, setOnline, setPermission } = phone;
      const sampleParams = {
        inspectionId: demo.ids.inspections.moldDraft,
        sampleId: demo.ids.samples.moldDraft[2],
      };
      await openPhotosTab(phone, "moldDraft");
      await phone.waitForText("Spore trap in Room 104");
      await captureScreen("grid");

      await setOnline(false);
      await navigateTo("Camera", sampleParams);
      await captureScreen("camera");
      await pressButton("Shutter");
      await phone.waitForText("Retake");
      await captureScreen("camera-review");
      await pressButton("Keep photo");
      await setPermission("location", "denied");
      await captureScreen("camera-no-gps");
      await pressButton("Done");
      await phone.waitForText("Upload pending");
      await captureScreen("grid-pending");

      await pressButton(/^Photo · Room 104, north wall/);
      await captureScreen("viewer");
      await pressButton("Add a caption");
      await phone.typeText("Caption", "Growth behind the radiator supply pipe, north wall");
      await captureScreen("viewer-caption");
      await pressButton("Save");
      await phone.page
        .getByRole("img", { name: /^Growth behind/ })
        .last()
        .dblclick();
      await captureScreen("viewer-zoomed");
      await pressButton("Delete photo");
      await captureScreen("viewer-delete");

      await phone.restartOffline();
      await phone.waitForText(/^Offline/);
      await phone.page.evaluate(() => {
        window.preview.services.files.uploadFile = async () => ({ status: 400 });
      });
      await setOnline(true);
      await openPhotosTab(phone, "moldDraft");
      await phone.waitForText(/tap to retry/);
      await captureScreen("upload-failed");
      await navigateTo("SampleEditor", sampleParams);
      await phone.scrollToText("Photos");
      await captureScreen("sample-photos", { visibleText: "Delete sample" });
    },
  },
  {
    name: "states",
    role: "inspector",
    async run(phone) {
      const { page, captureScreen, pressButton, setPermission } = phone;
      await openPhotosTab(phone, "indoorAir");
      await captureScreen("empty");
      await setPermission("camera", "denied");
      await captureScreen("camera-denied");
      await pressButton("Open settings");

      await page.evaluate(() => {
        // The app reports the injected error, which would otherwise fail the scene.
        console.error = () => {};
        const { services } = window.preview;
        services.images.captureView = () => Promise.reject(new Error("Simulated failure"));
      });
      await pressButton("Take photo");
      await pressButton("Shutter");
      await pressButton("Keep photo");
      await pressButton("Done");
      await phone.waitForText(/tap to retry/);
      await captureScreen("stamp-failed");
      await phone.navigateTo("Sync");
      await phone.waitForText(/^This photo couldn't be stamped, so/);
      await captureScreen("stamp-failed-in-sync");
    },
  },
  {
    name: "offline",
    role: "inspector",
    async run(phone) {
      const { captureScreen, pressButton, setOnline } = phone;
      await setOnline(false);
      await openPhotosTab(phone, "leadRiskAssessment");
      await captureScreen("colleague-offline");
      await pressButton(/^Photo ·/);
      await captureScreen("viewer-offline");
    },
  },
];
