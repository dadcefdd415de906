import { randomUUID } from "node:crypto";

import { callAs, readRow, writeRows } from "../../emulatorAdmin";

/** Makes `methodName` of a service hang or, given `errorMessage`, reject. */
function breakService(page, fault) {
  return page.evaluate(({ serviceName, methodName, errorMessage }) => {
    window.preview.services[serviceName][methodName] = () =>
      errorMessage ? Promise.reject(new Error(errorMessage)) : new Promise(() => {});
  }, fault);
}

/** Runs in the page. */
function failDraftReads() {
  const { storage } = window.preview.services;
  const { getItem } = storage;
  storage.getItem = (key) =>
    key.includes("/drafts/") ? Promise.reject(new Error("Injected read failure")) : getItem(key);
}

async function captureFirstDownload(phone) {
  await breakService(phone.page, { serviceName: "remoteDatabase", methodName: "fetchRows" });
  await phone.signIn(phone.demo.users.inspector);
  await phone.waitForText("Downloading your records");
  await phone.captureScreen("first-download");
  await phone.setOnline(false);
  await phone.waitForText("Waiting for a connection");
  await phone.captureScreen("first-download-offline");
  await phone.navigateTo("Inspection", { inspectionId: phone.demo.ids.inspections.moldDraft });
  await phone.captureScreen("inspection-not-downloaded");
}

async function saveSiteWithFault(phone, errorMessage) {
  await phone.navigateTo("SiteEditor", { siteId: phone.demo.ids.sites.library });
  await phone.typeText("Notes", "Keys are at the front desk.");
  await breakService(phone.page, { serviceName: "storage", methodName: "setItem", errorMessage });
  await phone.pressButton("Save site");
}

async function captureFailedSave(phone) {
  await phone.disableToastTimeout();
  await saveSiteWithFault(phone, "The disk is full");
  await phone.captureScreen("save-failed", { hasToast: true });
}

async function captureSlowStorage(phone) {
  const { page, demo } = phone;
  await saveSiteWithFault(phone);
  await phone.captureScreen("saving", { isLoading: true });

  await breakService(page, { serviceName: "storage", methodName: "getItem" });
  await phone.navigateTo("Inspection", {
    inspectionId: demo.ids.inspections.moldAssessment,
    screen: "SamplesTab",
  });
  await phone.captureScreen("loading", { isLoading: true });
}

async function captureLoadFailures(phone) {
  const { page, demo } = phone;
  await page.evaluate(() => {
    const { services } = window.preview;
    services.reportError = () => {};
    services.callFunction = () => Promise.reject(new Error("Injected function failure"));
  });
  await phone.navigateTo("Members");
  await phone.captureScreen("invites-failed", { visibleText: "Retry" });

  const fileFault = { serviceName: "files", errorMessage: "Injected file failure" };
  await breakService(page, { ...fileFault, methodName: "listFiles" });
  await phone.navigateTo("OfflineData");
  await phone.waitForText("Retry");
  await phone.captureScreen("offline-data-failed");

  await breakService(page, { ...fileFault, methodName: "readBytes" });
  await phone.navigateTo("OrderDetail", { orderId: demo.ids.orders.leadPosted });
  await phone.pressText("Lab report");
  await phone.waitForText("This PDF can't be shown");
  await phone.captureScreen("pdf-unreadable");

  await phone.navigateTo("TemplateEditor", { specialty: "mold" });
  await phone.typeText("Template JSON", "{}");
  await phone.restartOffline();
  await phone.waitForText("Recent inspections");
  await page.evaluate(failDraftReads);
  await phone.navigateTo("TemplateEditor", { specialty: "mold" });
  await phone.waitForButton("Retry");
  await phone.captureScreen("draft-unreadable");
}

async function captureUnreadableSampleDraft(phone) {
  const inspectionId = phone.demo.ids.inspections.moldDraft;
  await phone.navigateTo("SampleEditor", { inspectionId });
  await phone.typeText("Location", "Main entr");
  await phone.restartOffline();
  await phone.waitForText("Recent inspections");
  await phone.page.evaluate(failDraftReads);
  await phone.navigateTo("OrderBuilder", { inspectionId });
  await phone.waitForText("Unsaved sample entries can't be read");
  await phone.captureScreen("sample-draft-unreadable");
}

async function captureLocationOff(phone) {
  await phone.page.evaluate(() => window.preview.services.location.setEnabled(false));
  await phone.navigateTo("SiteEditor");
  await phone.pressButton("Use my location");
  await phone.captureScreen("location-off", { visibleText: /^Location is off/ });
}

async function captureRecovery(phone) {
  await phone.page.evaluate(() => {
    // React logs the injected render error, which would otherwise fail the phone.
    console.error = () => {};
    window.preview.services.PdfView = () => {
      throw new Error("Injected render failure");
    };
  });
  await phone.navigateTo("OrderDetail", { orderId: phone.demo.ids.orders.leadPosted });
  await phone.pressText("Lab report");
  await phone.waitForText("This screen ran into a problem");
  await phone.captureScreen("recovery");
  await phone.pressButton("Reopen Labbound");
  await phone.waitForText("Recent inspections");
}

async function captureOrderChanges(phone) {
  const { labs, inspections } = phone.demo.ids;
  const lab = await readRow("labs", labs.brookfield);
  await writeRows("labs", [
    { ...lab, id: randomUUID(), name: "Hudson Microbiology", accreditations: ["AIHA EMLAP"] },
  ]);
  await phone.navigateTo("OrderBuilder", { inspectionId: inspections.moldDraft });
  await phone.pressText(/^(Change|Choose)$/);
  await phone.captureScreen("lab-picker");
  await phone.pressText(lab.name);
  await phone.pressButton("Set analysis for all");
  await phone.pressText(/^Spore trap/);
  await phone.pressText("Sign");
  await phone.drawSignature();
  await phone.pressButton("Done");
  await phone.pressByRole("checkbox", /Boiler room/);
  await phone.waitForText("The order has changed");
  await phone.scrollToText("Turnaround");
  await phone.captureScreen("signature-outdated", { visibleText: "Sign again" });
}

async function captureCancellation(phone) {
  const { ids, users } = phone.demo;
  const orderId = ids.orders.submitted;
  await phone.navigateTo("OrderDetail", { orderId });
  await phone.setOnline(false);
  await phone.pressButton("Cancel order");
  await phone.captureScreen("cancellation-confirm");
  await phone.pressButton("Cancel order");
  await phone.waitForText(/^The lab hasn't been told yet/);
  await phone.navigateTo("Home");
  await phone.captureScreen("home-offline");
  await phone.navigateTo("OrderDetail", { orderId });
  await phone.captureScreen("cancellation-pending");

  await callAs(users.labStaff, "markOrderReceived", {
    orderId,
    receivedNote: "Seal intact",
    sampleConditions: {},
    receivedAt: new Date().toISOString(),
  });
  await phone.setOnline(true);
  await phone.waitForText("This order wasn't cancelled");
  await phone.waitForText("Received");
  await phone.captureScreen("cancellation-rejected");
}

async function captureRejectedReceipt(phone) {
  const { ids, users } = phone.demo;
  const orderId = ids.orders.submitted;
  await phone.navigateTo("LabOrder", { orderId });
  await phone.setOnline(false);
  await phone.pressButton("Mark received");
  await phone.pressButton("Confirm receipt");
  await phone.waitForText(/^Saved on this phone/);
  await phone.captureScreen("receipt-pending");

  await callAs(users.inspector, "cancelOrder", { orderId });
  await phone.setOnline(true);
  await phone.waitForText("Open Sync");
  await phone.waitForText("Cancelled by the inspector");
  await phone.captureScreen("receipt-rejected");
}

export const scenes = [
  { name: "sample-draft", role: "inspector", run: captureUnreadableSampleDraft },
  { name: "location-off", role: "inspector", run: captureLocationOff },
  { name: "first-download", role: null, run: captureFirstDownload },
  { name: "failed-save", role: "inspector", run: captureFailedSave },
  { name: "slow-storage", role: "inspector", run: captureSlowStorage },
  { name: "load-failures", role: "admin", run: captureLoadFailures },
  { name: "recovery", role: "inspector", run: captureRecovery },
  { name: "order-changes", role: "inspector", run: captureOrderChanges },
  { name: "cancellation", role: "inspector", run: captureCancellation },
  { name: "rejected-receipt", role: "labStaff", run: captureRejectedReceipt },
];
