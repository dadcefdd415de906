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
    async run(scene) {
      const { demo, capture, navigateTo, pressButton, setOnline, setPermission } = scene;
      const sampleParams = {
        inspectionId: demo.ids.inspections.moldDraft,
        sampleId: demo.ids.samples.moldDraft[2],
      };
      await openPhotosTab(scene, "moldDraft");
      await scene.waitForText("Spore trap in Room 104");
      await scene.page.getByRole("progressbar").first().waitFor({ state: "hidden" });
      await capture("grid");

      await setOnline(false);
      await navigateTo("Camera", sampleParams);
      await capture("camera");
      await pressButton("Shutter");
      await scene.waitForText("Retake");
      await capture("camera-review");
      await pressButton("Keep photo");
      await setPermission("location", "denied");
      await capture("camera-no-gps");
      await pressButton("Done");
      await scene.waitForText("Upload pending");
      await capture("grid-pending");

      await pressButton(/^Photo · Room 104, north wall/);
      await capture("viewer");
      await pressButton("Add a caption");
      await scene.typeText("Caption", "Growth behind the radiator supply pipe, north wall");
      await capture("viewer-caption");
      await pressButton("Save");
      await scene.page
        .getByRole("img", { name: /^Growth behind/ })
        .last()
        .dblclick();
      await capture("viewer-zoomed");
      await pressButton("Delete photo");
      await capture("viewer-delete");

      await scene.page.reload();
      await scene.waitForText(/^Offline/);
      await scene.page.evaluate(() => {
        window.preview.services.files.uploadFile = async () => ({ status: 400 });
      });
      await setOnline(true);
      await openPhotosTab(scene, "moldDraft");
      await scene.waitForText(/tap to retry/);
      await capture("upload-failed");
      await navigateTo("SampleEditor", sampleParams);
      await scene.scrollToText("Photos");
      await capture("sample-photos");
    },
  },
  {
    name: "states",
    role: "inspector",
    async run(scene) {
      const { page, capture, pressButton, setOnline, setPermission } = scene;
      await openPhotosTab(scene, "indoorAir");
      await capture("empty");
      await setPermission("camera", "denied");
      await capture("camera-denied");
      await pressButton("Open settings");

      await page.evaluate(() => {
        const { services } = window.preview;
        services.reportError = () => {};
        services.images.captureView = () => Promise.reject(new Error("Simulated failure"));
      });
      await pressButton("Take photo");
      await pressButton("Shutter");
      await pressButton("Keep photo");
      await pressButton("Done");
      await scene.waitForText(/tap to retry/);
      await page.getByText(/It's kept in Photos/).waitFor({ state: "hidden" });
      await capture("stamp-failed");
      await pressButton("Back");

      await setOnline(false);
      await openPhotosTab(scene, "leadRiskAssessment");
      await capture("colleague-offline");
      await pressButton(/^Photo ·/);
      await capture("viewer-offline");
    },
  },
];
