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
  capture,
  drawSignature,
  pressButton,
  pressOption,
  pressText,
  typeText,
}) {
  await pressOption("Turnaround", "24 h");
  await pressText("Sign");
  await pressButton("Done");
  await capture("signature-error");
  await drawSignature();
  await capture("signature");
  await pressButton("Done");
  await typeText("Notes for the lab", "Call with results");
  await capture("builder-signed");
}

async function captureOfflineOrder(scene) {
  const { capture, demo, navigateTo, pressButton, pressText, setOnline, waitForText } = scene;
  const { inspectionId, samples } = await copyInspection(demo.ids.inspections.moldDraft);
  await navigateTo("Inspection", { inspectionId, screen: "OrdersTab" });
  await waitForText("New order");
  await capture("tab-ready");
  await setOnline(false);
  await pressButton("New order");
  await capture("builder");
  await pressButton(/^Submit/);
  await capture("builder-errors");
  await pressButton("Set analysis for all");
  await capture("analysis-sheet");
  await pressText(/^Spore trap/);
  await captureSigning(scene);
  await pressButton(/^Submit/);
  await waitForText("SHIP TO");
  await capture("label-queued");
  await pressButton("Share");
  await capture("label-share");
  await pressButton("Close sheet");

  const stoppedSample = samples.find((sample) => sample.stopAt);
  await writeRows("samples", [{ ...stoppedSample, locationDesc: "Attic", updatedAt: Date.now() }]);
  await setOnline(true);
  await waitForText("VOID");
  await capture("label-rejected");
  await pressButton("Back");
  await capture("tab-rejected");
  await pressText("Rejected");
  await capture("detail-rejected");
  await pressButton("Discard order");
  await capture("detail-discard");
}

async function captureBuilderStates({ capture, demo, navigateTo, pressButton, waitForText }) {
  const { inspections } = demo.ids;
  await navigateTo("OrderBuilder", { inspectionId: inspections.asbestosDraft });
  await capture("builder-asbestos");
  await navigateTo("OrderBuilder", { inspectionId: inspections.leadClearance });
  await capture("builder-no-samples");
  await navigateTo("OrderBuilder", { inspectionId: inspections.water });
  await capture("builder-read-only");

  const { inspectionId } = await copyInspection(inspections.asbestosDemolition, {
    siteId: randomUUID(),
    siteName: LONG_SITE_NAME,
  });
  await navigateTo("OrderBuilder", { inspectionId });
  await waitForText("Show all 24 samples");
  await capture("builder-many-samples");
  await pressButton("Show all 24 samples");
  await capture("samples-to-order");
}

async function captureOrders({ capture, demo, navigateTo, pressButton, scrollToText, typeText }) {
  const { orders, inspections } = demo.ids;
  await navigateTo("Orders");
  await capture("list");
  await typeText("Search orders", "zzz");
  await capture("list-no-match");
  for (const name of ["submitted", "received", "leadPosted", "pcmAmended", "cancelled"]) {
    await navigateTo("OrderDetail", { orderId: orders[name] });
    await capture(`detail-${name}`);
    await scrollToText("Timeline");
    await capture(`detail-${name}-timeline`);
  }
  await navigateTo("OrderDetail", { orderId: orders.asbestosInAnalysis });
  await pressButton(/^Show all/);
  await capture("detail-all-samples");
  await pressButton("Close sheet");
  await navigateTo("Inspection", { inspectionId: inspections.moldAssessment, screen: "OrdersTab" });
  await capture("tab-orders");
}

async function captureDocuments({
  capture,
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
  await capture("report-draft");
  await pressButton("Back");
  await navigateTo("Report", { inspectionId: inspections.leadClearance });
  await capture("report");
  await pressButton("Create report");
  await waitForPdf();
  await capture("report-preview");
  await pressButton("Back");
  await navigateTo("OrderDetail", { orderId: orders.leadPosted });
  await pressText("Lab report");
  await waitForPdf();
  await capture("pdf-viewer");

  await setOnline(false);
  await navigateTo("OrderDetail", { orderId: orders.moldPosted });
  await pressText("Lab report");
  await waitForText("Retry");
  await capture("pdf-viewer-offline");
  await navigateTo("Report", { inspectionId: inspections.moldAssessment });
  await pressText("Whole inspection");
  await waitForText("Continue");
  await capture("report-missing-files");
  await pressButton("Cancel");

  // A printer that never finishes keeps the progress bar on screen.
  await page.evaluate(() => {
    window.preview.services.printer.createPdf = () => new Promise(() => {});
  });
  await pressText("Whole inspection");
  await waitForText("Laying out the pages");
  await capture("report-progress");
}

/** A new organization, whose admin has logged samples before adding a lab. */
async function captureEmptyStates({ capture, demo, navigateTo, signIn, waitUntilSynced }) {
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
  await capture("list-empty");
  await navigateTo("OrderBuilder", { inspectionId });
  await capture("builder-no-lab");
  await navigateTo("OrderDetail", { orderId: randomUUID() });
  await capture("detail-missing");
}

export const scenes = [
  { name: "offline-order", role: "inspector", run: captureOfflineOrder },
  { name: "builder-states", role: "inspector", run: captureBuilderStates },
  { name: "orders", role: "inspector", run: captureOrders },
  { name: "documents", role: "inspector", run: captureDocuments },
  { name: "empty", role: null, run: captureEmptyStates },
];
