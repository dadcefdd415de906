import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressOption, pressText, typeText } from "../support/interactions";
import { getCurrentRoute, renderApp, waitUntilSynced } from "../support/renderApp";
import { waitForServerNotification } from "../support/serverRows";
import {
  answerMoldConditions,
  createAccount,
  createOrganization,
  enterPumpRun,
  findInTimeline,
  markOrderReceived,
  openTab,
  orderThreeSporeTraps,
  postResultsWithPdf,
  readLabReport,
  setOnline,
  submitInviteCode,
} from "../support/userFlows";

async function addLab() {
  await pressButton(/Add a lab/);
  await typeText("Lab name", "Tidewater Labs");
  await typeText("Shipping address", "5 Example Wharf, Norfolk, VA 23510");
  await pressButton("Save lab");
}

async function createInviteCode(inviteeName, roleLabel) {
  await pressButton(/Invite your team/);
  await typeText("Their name", inviteeName);
  await pressOption("Role", roleLabel);
  await pressButton("Create invite code");
  const code = (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;
  await pressButton("Done");
  return code;
}

async function joinOrganization(displayName, inviteCode) {
  await submitInviteCode(displayName, inviteCode);
  await waitUntilSynced();
}

async function completeMoldInspectionAtNewSite() {
  await pressButton(/Create a site/);
  await typeText("Name", "Alder Street School");
  await typeText("Address", "55 Alder Street");
  await pressButton("Save site");
  await pressButton("New inspection");
  await pressButton("Site");
  await pressText("Alder Street School");
  await pressOption("Specialty", "Mold");
  await pressButton("Start inspection");
  await answerMoldConditions();
  await pressOption("Visible growth?", "No");
  await pressButton("Complete");
  await screen.findByText(/The form is locked/);
}

async function logAirSample(location) {
  await pressButton("Add sample");
  await typeText("Location", location);
  await enterPumpRun({ flowRate: "15", startTime: "10:00", stopTime: "10:10" });
  await pressButton("Save");
}

async function printLabel(device) {
  await pressButton("Print");
  await waitFor(() => expect(device.printer.printPdf).toHaveBeenCalledTimes(1));
  return device.files.readText(device.printer.printPdf.mock.lastCall[0]);
}

test("a new team inspects offline, orders from its lab and reads the results", async () => {
  await createAccount();
  await createOrganization({ adminName: "Morgan Ellis", organizationName: "Blue Ridge Testing" });
  await addLab();
  const inspectorCode = await createInviteCode("Dana Reyes", "Inspector");
  const labStaffCode = await createInviteCode("Priya Nair", "Lab staff");

  const inspectorDevice = await createAccount();
  await joinOrganization("Dana Reyes", inspectorCode);
  await setOnline(inspectorDevice, false);
  await completeMoldInspectionAtNewSite();
  await openTab("Samples");
  for (const location of ["Room 104", "Library", "Gym"]) {
    await logAirSample(location);
  }
  const orderNumber = await orderThreeSporeTraps();
  expect(await printLabel(inspectorDevice)).toContain(orderNumber);
  await setOnline(inspectorDevice, true);
  await waitUntilSynced();

  const labDevice = await createAccount();
  await joinOrganization("Priya Nair", labStaffCode);
  await pressText(orderNumber);
  const { orderId } = getCurrentRoute().params;
  await markOrderReceived("Seal intact");
  await pressButton("Mark in analysis");
  const pdfBytes = await postResultsWithPdf(labDevice, ["2400", "310", "160"]);
  await waitForServerNotification(orderId, "results_posted");

  await renderApp({ device: inspectorDevice });
  await screen.findByRole("heading", { name: "New results" });
  await pressText("Tidewater Labs");
  for (const status of ["Submitted", "Received", "In analysis", "Results posted"]) {
    expect(await findInTimeline(status)).toBeVisible();
  }
  for (const value of ["2,400", "310", "160"]) {
    expect(await screen.findByText(`${value} spores/m³`)).toBeVisible();
  }
  expect(await readLabReport(inspectorDevice)).toEqual(pdfBytes);
});
