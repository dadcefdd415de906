import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { AccessibilityInfo, Pressable, View } from "react-native";

import { auditControls, findStringsOutsideText } from "../support/accessibilityAudit";
import { buildNotification } from "../support/factories/notifications";
import { pressButton } from "../support/interactions";
import { addLabOrder, postTypedResults } from "../support/labOrders";
import { seedJob } from "../support/orderScreens";
import { writeRows } from "../support/organization";
import { navigateTo, renderApp } from "../support/renderApp";
import { FLOOR_WIPE } from "../support/resultFixtures";
import { setOnline } from "../support/userFlows";

const { announceForAccessibility } = AccessibilityInfo;

let job;

beforeAll(async () => {
  job = await seedJob();
});

/** Opens each of `routes`, which are `[name, params, text that shows once the screen has loaded]`. */
async function auditRoutes(user, routes) {
  await renderApp({ user });
  const allViolations = [];
  for (const [name, params, loadedText] of routes) {
    // Opening a drawer route closes the previous stack screen.
    await navigateTo("Sync");
    await navigateTo(name, params);
    await screen.findAllByText(loadedText);
    const { controlCount, violations } = auditControls();
    expect(controlCount).toBeGreaterThan(1);
    const textViolations = findStringsOutsideText().map((text) => `"${text}" is outside Text`);
    allViolations.push(...[...violations, ...textViolations].map((text) => `${name}: ${text}`));
  }
  return allViolations;
}

describe("the audit", () => {
  test("reports a pressable with no role and no name", () => {
    render(<Pressable onPress={jest.fn()} />);

    expect(auditControls().violations).toEqual(['"" has no role', '"" has no name']);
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
