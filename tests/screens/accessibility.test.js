import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { AccessibilityInfo, Pressable, TextInput, View } from "react-native";

import { auditControls, findStringsOutsideText } from "../support/accessibilityAudit";
import { createTestDevice } from "../support/device";
import { buildNotification } from "../support/factories/notifications";
import { pressButton, pressText } from "../support/interactions";
import { addLabOrder, postTypedResults } from "../support/labOrders";
import { seedJob } from "../support/orderScreens";
import { createTestUser, writeRows } from "../support/organization";
import { navigateTo, renderApp } from "../support/renderApp";
import { FLOOR_WIPE } from "../support/resultFixtures";
import { setOnline } from "../support/userFlows";

const { announceForAccessibility } = AccessibilityInfo;

let job;

beforeAll(async () => {
  job = await seedJob();
});

/** Returns the violations on the current screen once it shows `loadedText`. */
async function auditScreen(loadedText) {
  await screen.findAllByText(loadedText);
  const { controlCount, violations } = auditControls();
  expect(controlCount).toBeGreaterThan(1);
  return [...violations, ...findStringsOutsideText().map((text) => `"${text}" is outside Text`)];
}

/**
 * Opens each of `routes`, which are `[name, params, text that shows once the screen has loaded]`.
 * An optional fourth item is a function that opens a sheet of that screen.
 */
async function auditRoutes(user, routes) {
  await renderApp({ user });
  const allViolations = [];
  for (const [name, params, loadedText, openSheet] of routes) {
    // Opening a drawer route closes the previous stack screen.
    await navigateTo("Sync");
    await navigateTo(name, params);
    if (openSheet) {
      await openSheet();
      await screen.findByRole("button", { name: "Close sheet" });
    }
    const violations = await auditScreen(loadedText);
    allViolations.push(...violations.map((text) => `${name}: ${text}`));
  }
  return allViolations;
}

async function renderWelcomeScreen() {
  const { email, password } = await createTestUser();
  const device = await createTestDevice();
  await device.services.auth.signIn(email, password);
  await renderApp({ device });
}

async function openAnalysisEditor() {
  await pressText("Mold");
  await pressText("Direct examination");
}

describe("the audit", () => {
  test("reports a pressable with no role and no name", () => {
    render(<Pressable onPress={jest.fn()} />);

    expect(auditControls().violations).toEqual(['"" has no role', '"" has no name']);
  });

  test("reports a role that VoiceOver does not speak", () => {
    render(<Pressable role="menuitem" aria-label="Home" onPress={jest.fn()} />);

    expect(auditControls().violations).toEqual([
      '"Home" has the role menuitem, which VoiceOver does not speak',
    ]);
  });

  test("reports a Next key on the last input", () => {
    render(<TextInput aria-label="Name" enterKeyHint="next" />);

    expect(auditControls().violations).toEqual(['"Name" is the last input but has the Next key']);
  });

  test("reports a zero outside Text", () => {
    render(<View>{0}</View>);

    expect(findStringsOutsideText()).toEqual(["0"]);
  });
});

describe("every control has a role, a name and a state", () => {
  test("on an inspector's screens", async () => {
    const { orgId, inspector, labStaff, inspection, params } = job;
    const order = await addLabOrder(job, [FLOOR_WIPE]);
    await postTypedResults(labStaff, order, ["7.2"]);
    const notification = buildNotification({ id: randomUUID(), orgId, ownerId: inspector.uid });
    await writeRows("notifications", [notification]);

    const violations = await auditRoutes(inspector, [
      ["Home", {}, inspection.siteName],
      ["Inspections", {}, inspection.siteName],
      ["Sites", {}, inspection.siteName],
      ["Orders", {}, order.projectName],
      ["Notifications", {}, notification.projectName],
      ["Sync", {}, /^Last sync/],
      ["Profile", {}, "Sign out"],
      ["LicenseEditor", {}, "Save license"],
      ["SiteEditor", {}, "GPS pin"],
      ["InspectionSetup", {}, "Start inspection"],
      ["Inspection", params, "Complete"],
      ["Inspection", { ...params, screen: "SamplesTab" }, "Room 101"],
      ["Inspection", { ...params, screen: "PhotosTab" }, "No photos yet"],
      ["Inspection", { ...params, screen: "OrdersTab" }, "New order"],
      ["SampleEditor", params, "Save & next"],
      ["Camera", params, "Site photo"],
      ["OrderBuilder", params, "Turnaround"],
      ["Label", { orderId: order.id }, "Print"],
      ["OrderDetail", { orderId: order.id }, "Results"],
      ["Report", params, "Create report"],
    ]);

    expect(violations).toEqual([]);
  });

  test("on an admin's screens", async () => {
    const violations = await auditRoutes(job.admin, [
      ["Admin", {}, "Members"],
      ["Members", {}, "Your team"],
      ["OrganizationEditor", {}, "Save details"],
      ["InviteEditor", {}, "Role"],
      ["LabEditor", { labId: job.lab.id }, "Analyses"],
      ["TemplateEditor", { specialty: "mold" }, "Preview"],
    ]);

    expect(violations).toEqual([]);
  });

  test("on a lab's screens", async () => {
    const newOrder = await addLabOrder(job, [FLOOR_WIPE], { status: "submitted" });
    const orderInAnalysis = await addLabOrder(job, [FLOOR_WIPE]);

    const violations = await auditRoutes(job.labStaff, [
      ["LabInbox", {}, newOrder.number],
      ["LabOrder", { orderId: newOrder.id }, "Timeline"],
      ["LabReceipt", { orderId: newOrder.id }, "Condition note"],
      ["ResultEntry", { orderId: orderInAnalysis.id }, "Review"],
    ]);

    expect(violations).toEqual([]);
  });

  test("on the sign-in screen", async () => {
    await renderApp();

    expect(await auditScreen("Forgot password?")).toEqual([]);
  });

  test.each([
    ["Forgot password?", "Send reset link"],
    ["Use a sign-in code", "Sign-in code"],
    ["Create an account", "Create account"],
  ])("on the signed-out screen that %j opens", async (buttonName, loadedText) => {
    await renderApp();

    await pressButton(buttonName);

    expect(await auditScreen(loadedText)).toEqual([]);
  });

  test("on the welcome screen", async () => {
    await renderWelcomeScreen();

    expect(await auditScreen("Welcome")).toEqual([]);
  });

  test.each([
    ["Create an organization", "Create organization"],
    ["Enter an invite code", "Join organization"],
  ])("on the onboarding screen that %j opens", async (rowTitle, loadedText) => {
    await renderWelcomeScreen();

    await pressText(rowTitle);

    expect(await auditScreen(loadedText)).toEqual([]);
  });

  test("in the drawer", async () => {
    await renderApp({ user: job.admin });

    await pressButton("Open menu");

    expect(await auditScreen("Profile")).toEqual([]);
  });

  test("in an inspector's sheets", async () => {
    const { inspector, params } = job;
    const order = await addLabOrder(job, [FLOOR_WIPE]);

    const violations = await auditRoutes(inspector, [
      ["InspectionSetup", {}, /site/, () => pressButton("Site")],
      ["Inspection", params, "Delete inspection", () => pressButton("More actions")],
      ["SampleEditor", params, "Done", () => pressButton("Purpose")],
      ["LicenseEditor", {}, "Done", () => pressButton("Expiration date")],
      ["Label", { orderId: order.id }, "Print a copy", () => pressText("Chain of custody")],
    ]);

    expect(violations).toEqual([]);
  });

  test("in an admin's sheets", async () => {
    const labParams = { labId: job.lab.id };

    const violations = await auditRoutes(job.admin, [
      ["LabEditor", labParams, "Analyses", () => pressButton("Add analysis")],
      ["LabEditor", labParams, /^Default unit/, openAnalysisEditor],
    ]);

    expect(violations).toEqual([]);
  });

  test("in a confirmation dialog", async () => {
    await renderApp({ user: job.admin, route: "LabEditor", params: { labId: job.lab.id } });

    await pressButton("Archive lab");

    expect(await auditScreen("Cancel")).toEqual([]);
  });
});

test("announces the loss and the return of the connection", async () => {
  const { device } = await renderApp({ user: job.labStaff });
  announceForAccessibility.mockClear();

  await setOnline(device, false);
  await waitFor(() => expect(announceForAccessibility).toHaveBeenLastCalledWith("You're offline"));
  await setOnline(device, true);

  await waitFor(() => expect(announceForAccessibility).toHaveBeenLastCalledWith("Back online"));
});

test("VoiceOver's escape gesture closes a modal", async () => {
  await renderApp({ user: job.labStaff });
  await pressButton("Scan a label");

  fireEvent(await screen.findByTestId("camera-view"), "accessibilityEscape");

  expect(screen.queryByTestId("camera-view")).toBeNull();
});
