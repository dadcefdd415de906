import { randomUUID } from "node:crypto";

import { createMemberAccount, findRows, readRow, writeRows } from "../../emulatorAdmin";

const LONG_SITE_NAME = "Saint Bartholomew Regional Middle School, North Campus Annex";

/** Stores an unordered copy of an inspection, so that ordering it leaves the demo data unchanged. */
async function copyInspection(sourceId, overrides) {
  const inspectionId = randomUUID();
  const inspection = {
    ...(await readRow("inspections", sourceId)),
    id: inspectionId,
    ...overrides,
  };
  const sampleFields = {
    inspectionId,
    orgId: inspection.orgId,
    ownerId: inspection.ownerId,
    orderId: null,
  };
  const sourceSamples = await findRows("samples", { inspectionId: sourceId });
  const samples = sourceSamples.map((sample) => ({ ...sample, ...sampleFields, id: randomUUID() }));
  await writeRows("inspections", [inspection]);
  await writeRows("samples", samples);
  return { inspectionId, samples };
}

async function captureSigning({
  captureScreen,
  drawSignature,
  pressButton,
  pressOption,
  pressText,
  typeText,
}) {
  await pressOption("Turnaround", "24 h");
  await pressText("Sign");
  await pressButton("Done");
  await captureScreen("signature-error");
  await drawSignature();
  await captureScreen("signature");
  await pressButton("Done");
  await typeText("Notes for the lab", "Call with results");
  await captureScreen("builder-signed", { visibleText: "Notes for the lab" });
}

async function captureOfflineOrder(phone) {
  const { captureScreen, demo, navigateTo, pressButton, pressText, setOnline, waitForText } = phone;
  const { inspectionId, samples } = await copyInspection(demo.ids.inspections.moldDraft);
  await navigateTo("Inspection", { inspectionId, screen: "OrdersTab" });
  await waitForText("New order");
  await captureScreen("tab-ready");
  await setOnline(false);
  await pressButton("New order");
  await captureScreen("builder");
  await pressButton(/^Submit/);
  await captureScreen("builder-errors");
  await pressButton("Set analysis for all");
  await captureScreen("analysis-sheet");
  await pressText(/^Spore trap/);
  await captureSigning(phone);
  await pressButton(/^Submit/);
  await waitForText("SHIP TO");
  await captureScreen("label-queued");
  await pressButton("Share");
  await captureScreen("label-share");
  await pressButton("Close sheet");

  const stoppedSample = samples.find((sample) => sample.stopAt);
  await writeRows("samples", [{ ...stoppedSample, locationDesc: "Attic", updatedAt: Date.now() }]);
  await setOnline(true);
  await waitForText("VOID");
  await captureScreen("label-rejected");
  await pressButton("Back");
  await captureScreen("tab-rejected");
  await pressText("Rejected");
  await captureScreen("detail-rejected");
  await pressButton("Discard order");
  await captureScreen("detail-discard");
}

async function captureBuilderStates(phone) {
  const { captureScreen, demo, navigateTo, pressButton, typeText, waitForText } = phone;
  const { inspections, samples } = demo.ids;
  await navigateTo("OrderBuilder", { inspectionId: inspections.asbestosDraft });
  await captureScreen("builder-asbestos");
  await navigateTo("SampleEditor", {
    inspectionId: inspections.asbestosDraft,
    sampleId: samples.asbestosDraft[0],
  });
  await typeText("Notes", "Two layers");
  await pressButton("Close");
  await pressButton(/^Submit/);
  await captureScreen("builder-unsaved-sample", { visibleText: "Continue" });
  await navigateTo("OrderBuilder", { inspectionId: inspections.leadClearance });
  await captureScreen("builder-no-samples");
  await navigateTo("OrderBuilder", { inspectionId: inspections.water });
  await captureScreen("builder-read-only");

  const { inspectionId } = await copyInspection(inspections.asbestosDemolition, {
    siteId: randomUUID(),
    siteName: LONG_SITE_NAME,
  });
  await navigateTo("OrderBuilder", { inspectionId });
  await waitForText("Show all 24 samples");
  await captureScreen("builder-many-samples");
  await pressButton("Show all 24 samples");
  await captureScreen("samples-to-order");
}

async function captureOrders({
  captureScreen,
  demo,
  navigateTo,
  pressButton,
  scrollToText,
  typeText,
}) {
  const { orders, inspections } = demo.ids;
  await navigateTo("Orders");
  await captureScreen("list");
  await typeText("Search orders", "zzz");
  await captureScreen("list-no-match");
  for (const name of ["submitted", "received", "leadPosted", "pcmAmended", "cancelled"]) {
    await navigateTo("OrderDetail", { orderId: orders[name] });
    await captureScreen(`detail-${name}`);
    await scrollToText("Timeline");
    await captureScreen(`detail-${name}-timeline`);
  }
  await navigateTo("OrderDetail", { orderId: orders.asbestosInAnalysis });
  await pressButton(/^Show more/);
  await captureScreen("detail-all-samples");
  await navigateTo("Inspection", { inspectionId: inspections.moldAssessment, screen: "OrdersTab" });
  await captureScreen("tab-orders");
}

async function captureDocuments({
  captureScreen,
  demo,
  navigateTo,
  page,
  pressButton,
  pressText,
  setOnline,
  waitForText,
}) {
  const { orders, inspections } = demo.ids;
  const waitForPdf = () => page.getByTestId("pdf-view").locator("canvas").first().waitFor();
  await navigateTo("Report", { inspectionId: inspections.moldDraft });
  await captureScreen("report-draft");
  await pressButton("Back");
  await navigateTo("Report", { inspectionId: inspections.leadClearance });
  await captureScreen("report");
  await pressButton("Create report");
  await waitForPdf();
  await captureScreen("report-preview");
  await pressButton("Back");
  await navigateTo("OrderDetail", { orderId: orders.leadPosted });
  await pressText("Lab report");
  await waitForPdf();
  await captureScreen("pdf-viewer");

  await setOnline(false);
  await navigateTo("OrderDetail", { orderId: orders.moldPosted });
  await pressText("Lab report");
  await waitForText("Retry");
  await captureScreen("pdf-viewer-offline");
  await navigateTo("Report", { inspectionId: inspections.moldAssessment });
  await pressText("Whole inspection");
  await waitForText("Continue");
  await captureScreen("report-missing-files");
  await pressButton("Cancel");

  // A printer that never finishes keeps the progress bar on screen.
  await page.evaluate(() => {
    window.preview.services.printer.createPdf = () => new Promise(() => {});
  });
  await pressText("Whole inspection");
  await waitForText("Laying out the pages");
  await captureScreen("report-progress", { isLoading: true });
}

/** A new organization, whose admin has logged samples before adding a lab. */
async function captureEmptyStates({ captureScreen, demo, navigateTo, signIn, waitUntilSynced }) {
  const orgId = randomUUID();
  const email = `${randomUUID()}@northgate.example`;
  const admin = await createMemberAccount({
    email,
    password: randomUUID(),
    orgId,
    role: "admin",
    displayName: "Morgan Ellis",
  });
  await writeRows("organizations", [
    { ...(await readRow("organizations", demo.orgId)), id: orgId, orgId },
  ]);
  const { inspectionId } = await copyInspection(demo.ids.inspections.moldDraft, {
    orgId,
    ownerId: admin.uid,
  });
  await signIn(admin);
  await waitUntilSynced();
  await navigateTo("Orders");
  await captureScreen("list-empty");
  await navigateTo("OrderBuilder", { inspectionId });
  await captureScreen("builder-no-lab");
  await navigateTo("OrderDetail", { orderId: randomUUID() });
  await captureScreen("detail-missing");
}

export const scenes = [
  { name: "offline-order", role: "inspector", run: captureOfflineOrder },
  { name: "builder-states", role: "inspector", run: captureBuilderStates },
  { name: "orders", role: "inspector", run: captureOrders },
  { name: "documents", role: "inspector", run: captureDocuments },
  { name: "empty", role: null, run: captureEmptyStates },
];
