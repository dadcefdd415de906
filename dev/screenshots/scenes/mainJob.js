import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";
import { format, subMinutes } from "date-fns";

import { createFinding } from "../../../domain/results/findings";
import { findRows } from "../../emulatorAdmin";
import { drawLabReport } from "../../seed/drawLabReport";

// Three new users do a whole job by taps alone, each on their own phone.

const LAB = {
  name: "Tidewater Labs",
  shipAddress: "5 Example Wharf\nNorfolk, VA 23510",
  accreditations: ["AIHA EMLAP"],
};
const SAMPLES = [
  { location: "Room 104", purpose: "Routine", sporeCount: 2400 },
  { location: "Library", purpose: "Routine", sporeCount: 310 },
  { location: "Front steps", purpose: "Outdoor", sporeCount: 460 },
];
const PUMP_RUN_MINUTES = 10;

async function createAccount(phone, firstName) {
  await phone.pressButton("Create an account");
  await phone.typeText("Email", `${firstName}.${randomUUID().slice(0, 8)}@blueridge.example`);
  await phone.typeText("Password", randomUUID());
  await phone.pressButton("Create account");
  await phone.waitForText("Enter an invite code");
}

async function setUpOrganization(admin) {
  await admin.captureScreen("sign-in");
  await createAccount(admin, "morgan");
  await admin.captureScreen("welcome");
  await admin.pressText("Create an organization");
  await admin.typeText("Your name", "Morgan Ellis");
  await admin.typeText("Organization name", "Blue Ridge Testing");
  await admin.captureScreen("organization");
  await admin.pressButton("Create organization");
  await admin.waitUntilSynced();
  await admin.captureScreen("home");

  await admin.pressText("Add a lab");
  await admin.typeText("Lab name", LAB.name);
  await admin.typeText("Shipping address", LAB.shipAddress);
  await admin.typeText("Accreditations", LAB.accreditations.join(", "));
  await admin.captureScreen("lab");
  await admin.pressButton("Save lab");
  await admin.captureScreen("lab-saved");

  await admin.pressText("Add contact details");
  await admin.typeText("Phone", "(540) 555-0142");
  await admin.typeText("Address", "18 Example Road\nRoanoke, VA 24011");
  await admin.captureScreen("contact-details");
  await admin.pressButton("Save details");
  await admin.waitForText("Details saved");
  await admin.captureScreen("contact-details-saved", { visibleText: "Add contact details" });
}

async function createInviteCode(admin, inviteeName, roleLabel) {
  await admin.pressText("Invite your team");
  await admin.typeText("Their name", inviteeName);
  await admin.pressOption("Role", roleLabel);
  await admin.captureScreen("invite");
  await admin.pressButton("Create invite code");
  const code = await admin.page.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  await admin.captureScreen("invite-code");
  await admin.pressButton("Done");
  return code;
}

async function joinOrganization(phone, displayName, inviteCode) {
  await createAccount(phone, displayName.split(" ")[0].toLowerCase());
  await phone.pressText("Enter an invite code");
  await phone.typeText("Your name", displayName);
  await phone.typeText("Invite code", inviteCode);
  await phone.captureScreen("join");
  await phone.pressButton("Join organization");
  await phone.waitUntilSynced();
  await phone.captureScreen("joined");
}

async function startInspectionAtNewSite(inspector) {
  await inspector.pressText("Create a site");
  await inspector.typeText("Name", "Alder Street School");
  await inspector.typeText("Address", "55 Alder Street, Springfield, NJ 07081");
  await inspector.pressButton("Use my location");
  await inspector.captureScreen("site");
  await inspector.pressButton("Save site");
  await inspector.captureScreen("site-saved");
  await inspector.pressButton("New inspection");
  await inspector.pressButton("Site");
  await inspector.captureScreen("site-picker");
  await inspector.pressText("Alder Street School");
  await inspector.pressOption("Specialty", "Mold");
  await inspector.captureScreen("setup");
  await inspector.pressButton("Start inspection");
}

async function completeMoldForm(inspector) {
  await inspector.typeText("Client", "Alder School District");
  await inspector.selectOption("Assessment type", "Initial");
  await inspector.captureScreen("form");
  await inspector.selectOption("Weather", "Clear");
  await inspector.typeText("Temperature", "75");
  await inspector.typeText("Humidity", "60");
  await inspector.pressOption("Water intrusion?", "No");
  await inspector.pressOption("Visible growth?", "Yes");
  await inspector.typeText("Area affected", "12");
  await inspector.typeText("Growth locations", "Room 104, north wall");
  await inspector.captureScreen("form-answered");
  await inspector.pressButton("Complete");
  await inspector.waitForText(/The form is locked/);
  await inspector.captureScreen("form-completed");
}

async function logAirSamples(inspector) {
  const formatPickerTime = (date) => format(date, "yyyy-MM-dd'T'HH:mm");
  await inspector.pressByRole("tab", "Samples");
  await inspector.captureScreen("samples-empty");
  await inspector.pressButton("Add sample");
  for (const [index, { location, purpose }] of SAMPLES.entries()) {
    const stopTime = subMinutes(Date.now(), (SAMPLES.length - index) * PUMP_RUN_MINUTES);
    await inspector.page.locator(`input[value$="-0${index + 1}"]`).waitFor();
    await inspector.selectOption("Purpose", purpose);
    await inspector.typeText("Location", location);
    await inspector.typeText("Flow rate", "15");
    await inspector.pickDate("Start", formatPickerTime(subMinutes(stopTime, PUMP_RUN_MINUTES)));
    await inspector.pickDate("Stop", formatPickerTime(stopTime));
    await inspector.waitForText("150 L");
    await inspector.captureScreen("sample");
    await inspector.pressButton(index < SAMPLES.length - 1 ? "Save & next" : "Save");
  }
  await inspector.captureScreen("samples");
}

/** Resolves to the order number on the label. */
async function orderSamples(inspector) {
  await inspector.pressByRole("tab", "Orders");
  await inspector.captureScreen("orders-empty");
  await inspector.pressButton("New order");
  await inspector.captureScreen("order");
  await inspector.pressButton("Set analysis for all");
  await inspector.captureScreen("order-analyses");
  await inspector.pressText(/^Spore trap/);
  await inspector.pressText("Sign");
  await inspector.drawSignature();
  await inspector.captureScreen("signature");
  await inspector.pressButton("Done");
  await inspector.captureScreen("order-signed", { visibleText: "Notes for the lab" });
  await inspector.pressButton("Submit 3 samples");
  await inspector.waitForText(/^Queued/);
  await inspector.pressButton("Print");
  await inspector.captureScreen("label");
  return inspector.page
    .getByText(/^BRT-\d{6}-\w{4}$/)
    .last()
    .textContent();
}

/** Stands in for the report that the lab's own software produces. */
async function buildReportFile(orderNumber) {
  const [order] = await findRows("orders", { number: orderNumber, status: "in_analysis" });
  const results = SAMPLES.map(({ sporeCount }) => ({
    disposition: "analyzed",
    findings: [createFinding({ qualifier: "measured", value: sporeCount, unit: "spores/m³" })],
  }));
  const report = { order, lab: LAB, results, analystName: "Priya Nair", time: Date.now() };
  const buffer = Buffer.from(await drawLabReport(report));
  return { name: "Tidewater report 1187.pdf", mimeType: "application/pdf", buffer };
}

async function postResults(labStaff, orderNumber) {
  await labStaff.pressText(orderNumber);
  await labStaff.captureScreen("order");
  await labStaff.pressButton("Mark received");
  await labStaff.typeText("Condition note", "Seal intact");
  await labStaff.captureScreen("receipt");
  await labStaff.pressButton("Confirm receipt");
  await labStaff.captureScreen("order-received");
  await labStaff.pressButton("Mark in analysis");
  await labStaff.captureScreen("order-in-analysis");
  await labStaff.pressButton("Enter results");
  for (const [index, { sporeCount }] of SAMPLES.entries()) {
    await labStaff.typeText(new RegExp(`^Result for .*-0${index + 1}$`), String(sporeCount));
  }
  await labStaff.captureScreen("results");
  await labStaff.pressButton("Review");
  await labStaff.waitUntilSynced();
  await labStaff.pickFile("Lab report", await buildReportFile(orderNumber));
  await labStaff.waitForText(/\.pdf$/);
  await labStaff.captureScreen("review");
  await labStaff.pressButton("Post results");
  await labStaff.waitForText("Amend results");
  await labStaff.waitUntilSynced();
  await labStaff.captureScreen("order-posted");
}

async function readResults(inspector) {
  await inspector.pressButton("Back");
  await inspector.waitForText("Results posted");
  await inspector.captureScreen("orders");
  await inspector.pressButton("Back");
  await inspector.captureScreen("home");
  await inspector.pressButton(/^Notifications/);
  await inspector.waitForText("Results posted");
  await inspector.captureScreen("notifications");
  await inspector.pressText("Results posted");
  await inspector.waitForText("2,400 spores/m³");
  await inspector.captureScreen("results");
  await inspector.scrollToText("Results");
  await inspector.captureScreen("results-by-sample");
  await inspector.pressText("Lab report");
  await inspector.page.getByTestId("pdf-view").locator("canvas").waitFor();
  await inspector.captureScreen("lab-report");
}

async function runMainJob(firstPhone) {
  let stepCount = 0;

  function numberCaptures(phone, userName) {
    function captureStep(name) {
      stepCount += 1;
      return phone.captureScreen(`${String(stepCount).padStart(2, "0")}-${userName}-${name}`);
    }
    return { ...phone, captureScreen: captureStep };
  }

  const admin = numberCaptures(firstPhone, "admin");
  await setUpOrganization(admin);
  const inspectorCode = await createInviteCode(admin, "Dana Reyes", "Inspector");
  const labStaffCode = await createInviteCode(admin, "Priya Nair", "Lab staff");

  const inspector = numberCaptures(await firstPhone.addPhone(), "inspector");
  await joinOrganization(inspector, "Dana Reyes", inspectorCode);
  await inspector.setOnline(false);
  await startInspectionAtNewSite(inspector);
  await completeMoldForm(inspector);
  await logAirSamples(inspector);
  const orderNumber = await orderSamples(inspector);
  await inspector.setOnline(true);
  await inspector.waitUntilSynced();
  await inspector.captureScreen("label-submitted");

  const labStaff = numberCaptures(await firstPhone.addPhone(), "lab");
  await joinOrganization(labStaff, "Priya Nair", labStaffCode);
  await postResults(labStaff, orderNumber);

  await readResults(inspector);
}

export const scenes = [{ name: "main-job", role: null, run: runMainJob }];
