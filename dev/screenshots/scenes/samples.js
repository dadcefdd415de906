import times from "lodash/times";
import { randomUUID } from "node:crypto";

import { readRow, writeRows } from "../../emulatorAdmin";

const PULLED_SAMPLE_COUNT = 300;

function openSamplesTab(phone, inspectionName) {
  const inspectionId = phone.demo.ids.inspections[inspectionName];
  return phone.navigateTo("Inspection", { inspectionId, screen: "SamplesTab" });
}

function openSample(phone, inspectionName, index) {
  const { inspections, samples } = phone.demo.ids;
  return phone.navigateTo("SampleEditor", {
    inspectionId: inspections[inspectionName],
    sampleId: samples[inspectionName][index],
  });
}

async function captureScanner(phone) {
  await phone.pressButton("Scan barcode");
  await phone.captureScreen("scanner");
  await phone.setPermission("camera", "denied");
  await phone.captureScreen("scanner-denied");
  await phone.setPermission("camera", "granted");
  await phone.scanBarcode("34871162");
}

async function capturePumps(phone) {
  await openSamplesTab(phone, "moldDraft");
  await phone.captureScreen("tab");
  await phone.pressButton("Add sample");
  await phone.captureScreen("editor-new");
  await phone.typeText("Flow rate", "31");
  await phone.pressButton("Save");
  await phone.captureScreen("editor-errors");

  await phone.selectOption("Purpose", "Outdoor");
  await phone.typeText("Location", "Main entrance, upwind of the loading dock and the air intake");
  await phone.typeText("Flow rate", "15");
  await phone.typeText("Target volume", "150");
  await phone.pressButton("Start now");
  await captureScanner(phone);
  await phone.scrollToText("Pump");
  await phone.captureScreen("editor-running");
  await phone.setPermission("notifications", "denied");
  await phone.scrollToText("Pump running");
  await phone.captureScreen("editor-notifications-denied");

  await phone.pressButton("Close");
  await phone.captureScreen("tab-unsaved", { visibleText: "Ready to order" });
  await phone.pressButton("Continue");
  await phone.captureScreen("editor-restored");
  await phone.pressButton("Save");
  await phone.captureScreen("tab-two-pumps");

  await openSample(phone, "moldDraft", 0);
  await phone.typeText("Post-calibration flow", "13.9");
  await phone.scrollToText("Pump");
  await phone.captureScreen("editor-drift", { visibleText: "Flow drift" });
  await phone.pressButton("Delete sample");
  await phone.captureScreen("editor-delete");
}

async function captureAreas(phone) {
  await openSamplesTab(phone, "asbestosDraft");
  await phone.captureScreen("tab-asbestos");
  await phone.pressOption("Show", "Areas");
  await phone.captureScreen("areas");
  await phone.pressButton("Add area");
  await phone.pressButton("Save");
  await phone.captureScreen("area-errors");
  await phone.typeText("Description", "White sprayed ceiling texture");
  await phone.pressOption("Class", "Surfacing");
  await phone.pressOption("Friable?", "Yes");
  await phone.typeText("Quantity", "6,200");
  await phone.captureScreen("area-editor");
  await phone.pressButton("Save & sample");
  await phone.waitForText("New sample");
  await phone.captureScreen("editor-bulk");
  await phone.pressButton("Homogeneous area");
  await phone.captureScreen("area-picker");
}

async function captureOtherStates(phone) {
  await openSamplesTab(phone, "leadClearance");
  await phone.captureScreen("tab-ordered");
  await phone.pressButton("Add sample");
  await phone.pressOption("Surface", "Sill");
  await phone.typeText("Length", "24 1/8");
  await phone.typeText("Width", "3 1/4");
  await phone.scrollToText("Material");
  await phone.captureScreen("editor-wipe", { visibleText: "Details" });
  await openSample(phone, "asbestosClearance", 0);
  await phone.captureScreen("sample-ordered");
  await openSample(phone, "leadRiskAssessment", 0);
  await phone.captureScreen("sample-colleague");
  await openSamplesTab(phone, "leadRiskAssessment");
  await phone.captureScreen("tab-colleague");
  await phone.pressButton("Back");
  await openSamplesTab(phone, "asbestosDemolition");
  await phone.typeText("Search samples", "roof hatch");
  await phone.captureScreen("tab-no-match");
  await phone.pressButton("Back");
  await openSamplesTab(phone, "asbestosClearance");
  await phone.pressOption("Show", "Areas");
  await phone.captureScreen("areas-empty");
}

async function capturePulledSamples(phone) {
  const { inspections, samples } = phone.demo.ids;
  const inspectionId = randomUUID();
  const inspection = await readRow("inspections", inspections.moldDraft);
  await writeRows("inspections", [{ ...inspection, id: inspectionId }]);
  await phone.navigateTo("Inspection", { inspectionId, screen: "SamplesTab" });
  await phone.waitForText("No samples yet");
  await phone.captureScreen("tab-empty");

  const sample = await readRow("samples", samples.moldDraft[0]);
  // The last sample repeats the code of the first.
  const pulledSamples = times(PULLED_SAMPLE_COUNT, (index) => ({
    ...sample,
    id: randomUUID(),
    inspectionId,
    sampleCode: `A-${(index % (PULLED_SAMPLE_COUNT - 1)) + 1}`,
    locationDesc: `Room ${101 + index}`,
  }));
  await writeRows("samples", pulledSamples);
  await phone.waitForText("Rename before ordering");
  await phone.captureScreen("tab-duplicates");
  await phone.navigateTo("SampleEditor", { inspectionId, sampleId: randomUUID() });
  await phone.captureScreen("sample-missing");
}

async function captureOrderedDraft(phone) {
  const { samples } = phone.demo.ids;
  await openSample(phone, "moldDraft", 0);
  const notes = "Door was open during the run";
  await phone.typeText("Notes", notes);
  const sample = await readRow("samples", samples.moldDraft[0]);
  const orderedSample = { ...sample, orderId: randomUUID() };
  await writeRows("samples", [orderedSample]);
  await phone.waitForText("Not in the order");
  await phone.captureScreen("sample-ordered-unsaved");
  await writeRows("samples", [{ ...orderedSample, notes }]);
  await phone.waitForText("The order already has your unsaved changes.");
  await phone.pressButton("Discard");
  await phone.captureScreen("sample-ordered-discard");
}

async function captureColleagueArea(phone) {
  const { inspections, homogeneousAreas } = phone.demo.ids;
  await phone.navigateTo("AreaEditor", {
    inspectionId: inspections.asbestosDraft,
    homogeneousAreaId: homogeneousAreas.asbestosDraft[0],
  });
  await phone.captureScreen("area-colleague");
}

export const scenes = [
  { name: "pumps", role: "inspector", run: capturePumps },
  { name: "areas", role: "inspector", run: captureAreas },
  { name: "states", role: "inspector", run: captureOtherStates },
  { name: "pulled", role: "inspector", run: capturePulledSamples },
  { name: "ordered-draft", role: "inspector", run: captureOrderedDraft },
  { name: "colleague", role: "admin", run: captureColleagueArea },
];
