import { calculateArea } from "../../../domain/samples/measurements";
import { readRow, writeRows } from "../../emulatorAdmin";

async function editOnAnotherDevice(table, id, changes) {
  const row = await readRow(table, id);
  await writeRows(table, [{ ...row, ...changes }]);
}

async function renameSite({ demo, navigateTo, typeText, pressButton }) {
  await navigateTo("SiteEditor", { siteId: demo.ids.sites.warehouse });
  await typeText("Name", "Canal Warehouse, east building");
  await typeText("Notes", "Gate code 4411. Ask for Luis at the loading dock.");
  await pressButton("Save site");
}

async function moveSample({ demo, navigateTo, typeText, pressButton }, inspectionName) {
  await navigateTo("SampleEditor", {
    inspectionId: demo.ids.inspections[inspectionName],
    sampleId: demo.ids.samples[inspectionName][0],
  });
  await typeText("Location", "Boiler room, north wall");
  await pressButton("Save");
}

async function makeOfflineEdits(phone) {
  await renameSite(phone);
  await phone.waitForButton("Offline · pending 1");
  await moveSample(phone, "moldDraft");
  await phone.waitForButton("Offline · pending 2");
  await moveSample(phone, "asbestosDraft");
  await phone.waitForButton("Offline · pending 3");
  await phone.navigateTo("Camera", { inspectionId: phone.demo.ids.inspections.asbestosDraft });
  await phone.pressButton("Shutter");
  await phone.pressButton("Keep photo");
  await phone.pressButton("Done");
  await phone.waitForButton("Offline · pending 4");
}

async function makeConflictingEdits({ ids }) {
  await editOnAnotherDevice("sites", ids.sites.warehouse, {
    notes: "Gate code 9020",
    updatedAt: Date.now(),
  });
  await editOnAnotherDevice("samples", ids.samples.moldDraft[0], { orderId: ids.orders.submitted });
  await editOnAnotherDevice("inspections", ids.inspections.asbestosDraft, { deleted: true });
}

// A change of role starts the download again, and these requests keep it from finishing.
async function startStalledDownload({ page, demo }) {
  await page.evaluate(() => {
    const { remoteDatabase } = window.preview.services;
    const { fetchRows } = remoteDatabase;
    remoteDatabase.fetchRows = (request) =>
      request.table === "results" ? new Promise(() => {}) : fetchRows(request);
  });
  await editOnAnotherDevice("members", demo.users.inspector.uid, { role: "admin" });
}

export const scenes = [
  {
    name: "states",
    role: "inspector",
    async run(phone) {
      const { captureScreen, navigateTo, pressButton, scrollToText, setOnline, waitForText } =
        phone;
      await setOnline(false);
      await makeOfflineEdits(phone);
      await navigateTo("Sync");
      await captureScreen("offline");

      await makeConflictingEdits(phone.demo);
      await setOnline(true);
      await waitForText(/^This was deleted/);
      await waitForText("1 change not sent");
      await waitForText("Gate code 9020");
      await captureScreen("failed");
      await scrollToText("Changed on two devices");
      await captureScreen("conflicts");

      await pressButton(/^Discard Inspection/);
      await captureScreen("discard");
      await pressButton("Discard");
      for (const label of [/^Discard Canal/, /^Discard Sample/]) {
        await pressButton(label);
        await pressButton("Discard");
      }
      await waitForText("Up to date");
      await captureScreen("synced");

      await startStalledDownload(phone);
      await pressButton("Downloading");
      await waitForText(/^\d{2,} records downloaded/);
      await captureScreen("first-download", { isLoading: true });
    },
  },
  {
    name: "sample-conflict",
    role: "inspector",
    async run(phone) {
      await phone.setOnline(false);
      await moveSample(phone, "moldDraft");
      await phone.waitForButton("Offline · pending 1");
      await editOnAnotherDevice("samples", phone.demo.ids.samples.moldDraft[0], {
        postCalibrationFlowLpm: 14.6,
        updatedAt: Date.now(),
      });
      await phone.setOnline(true);
      await phone.navigateTo("Sync");
      await phone.captureScreen("sample-conflict", { visibleText: "Post-calibration flow" });
    },
  },
  {
    name: "dimensions-conflict",
    role: "inspector",
    async run(phone) {
      const { inspections, samples } = phone.demo.ids;
      const [sampleId] = samples.leadClearance;
      await editOnAnotherDevice("samples", sampleId, { orderId: null });
      await phone.navigateTo("SampleEditor", { inspectionId: inspections.leadClearance, sampleId });
      await phone.typeText("Length", "18");
      await phone.setOnline(false);
      await phone.pressButton("Save");
      await phone.waitForButton("Offline · pending 1");
      const dimensions = { length: 24, width: 12, dimensionUnit: "in" };
      await editOnAnotherDevice("samples", sampleId, {
        ...dimensions,
        areaCm2: calculateArea(dimensions),
        updatedAt: Date.now(),
      });
      await phone.setOnline(true);
      await phone.navigateTo("Sync");
      await phone.captureScreen("dimensions-conflict", { visibleText: "Dimensions" });
    },
  },
];
