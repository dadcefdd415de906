import { screen, within } from "@testing-library/react-native";

import { pickDate, pressButton, pressByRole, pressOption, typeText } from "../support/interactions";
import { createTestOrganization } from "../support/organization";
import { navigateTo, renderApp } from "../support/renderApp";
import { addInspection, addLicense } from "../support/server/records";
import { waitForServerRow } from "../support/serverRows";

/** Signs an inspector in who owns one inspection for each of `inspections`, and `licenses`. */
async function renderWithRows({ inspections = [{}], licenses = [] } = {}) {
  const { inspector } = await createTestOrganization({ hasLab: false });
  const inspectionRows = await Promise.all(
    inspections.map((fields) => addInspection(inspector, fields)),
  );
  await Promise.all(licenses.map((fields) => addLicense(inspector, fields)));
  await renderApp({ user: inspector });
  return { inspectionId: inspectionRows[0]?.id };
}

async function chooseMenuAction(inspectionId, actionName) {
  await navigateTo("Inspection", { inspectionId });
  await pressButton("More actions");
  await pressButton(actionName);
}

test.each([
  [
    "admin",
    ["Home", "Inspections", "Sites", "Orders", "Notifications", "Sync", "Admin", "Profile"],
  ],
  ["inspector", ["Home", "Inspections", "Sites", "Orders", "Notifications", "Sync", "Profile"]],
  ["labStaff", ["Lab inbox", "Sync", "Profile"]],
])("the drawer of %s lists %j", async (userName, expectedTitles) => {
  const team = await createTestOrganization();
  await renderApp({ user: team[userName] });

  await pressButton("Open menu");

  const items = within(await screen.findByTestId("drawer-menu")).getAllByRole("button");
  expect(items.map((item) => item.props.accessibilityLabel)).toEqual(expectedTitles);
});

test("Home offers the draft that was edited last", async () => {
  await renderWithRows({
    inspections: [
      { siteName: "Canal Warehouse", updatedAt: Date.parse("2027-01-08T16:00:00Z") },
      { siteName: "Harbor Lofts", updatedAt: Date.parse("2027-01-08T15:00:00Z") },
    ],
  });

  expect(await screen.findByRole("button", { name: /Continue draft/ })).toHaveTextContent(
    /Canal Warehouse/,
  );
});

test("the list shows only inspections of the chosen specialty", async () => {
  await renderWithRows({
    inspections: [
      { siteName: "Canal Warehouse", specialty: "asbestos" },
      { siteName: "Harbor Lofts", specialty: "mold" },
    ],
  });
  await navigateTo("Inspections");

  await pressByRole("radio", "Asbestos");

  expect(await screen.findByText("Canal Warehouse")).toBeVisible();
  expect(screen.queryByText("Harbor Lofts")).toBeNull();
});

describe("inspection setup", () => {
  test("selects a site that was created from the picker", async () => {
    await renderWithRows({ inspections: [] });
    await pressButton("New inspection");

    await pressButton("Site");
    await typeText("Search sites", "Canal Warehouse");
    await pressButton("New site");
    await typeText("Address", "12 Canal Road");
    await pressButton("Save site");
    await pressOption("Specialty", "Mold");
    await pressButton("Start inspection");

    expect(await screen.findByRole("heading", { name: "Canal Warehouse" })).toBeVisible();
  });

  test("stores a copy of an attached license", async () => {
    const license = { kind: "Lead Inspector", number: "LI-204", expiresOn: "2027-06-30" };
    const { inspectionId } = await renderWithRows({ licenses: [license] });
    await chooseMenuAction(inspectionId, /Date and licenses/);

    await pressByRole("checkbox", /Lead Inspector/);
    await pressButton("Save");

    await waitForServerRow("inspections", inspectionId, { licenses: [license] });
  });

  test("deselects a license when the date moves past its expiry", async () => {
    const { inspectionId } = await renderWithRows({
      licenses: [{ kind: "Lead Inspector", expiresOn: "2027-06-30" }],
    });
    await navigateTo("InspectionSetup", { inspectionId });
    await pressByRole("checkbox", /Lead Inspector/);

    await pickDate("Date", "2027-07-01T12:00");

    expect(screen.getByRole("checkbox", { name: /Lead Inspector/ })).not.toBeChecked();
  });
});

describe("inspection menu", () => {
  test("deletes a draft after confirmation", async () => {
    const { inspectionId } = await renderWithRows();

    await chooseMenuAction(inspectionId, "Delete inspection");
    await pressButton("Delete");

    await waitForServerRow("inspections", inspectionId, { deleted: true });
  });

  test("rejects deleting an inspection that has an active order", async () => {
    const { inspectionId } = await renderWithRows({ inspections: [{ activeOrderCount: 1 }] });

    await chooseMenuAction(inspectionId, "Delete inspection");

    expect(await screen.findByRole("alert", { name: /can't be deleted/ })).toBeVisible();
  });

  test("reopens a completed inspection", async () => {
    const { inspectionId } = await renderWithRows({
      inspections: [{ status: "completed", completedAt: "2027-01-08T16:00:00.000Z" }],
    });

    await chooseMenuAction(inspectionId, /Reopen inspection/);

    await waitForServerRow("inspections", inspectionId, { status: "draft", completedAt: null });
  });
});

test("a license that is added during setup is selected", async () => {
  await renderWithRows({ inspections: [] });
  await pressButton("New inspection");

  await pressButton(/Add a license/);
  await typeText("License type", "Lead Risk Assessor");
  await typeText("License number", "LRA-7");
  await typeText("Issued by", "EPA");
  await pickDate("Expiration date", "2099-06-30T12:00");
  await pressButton("Save license");

  expect(await screen.findByRole("checkbox", { name: /Lead Risk Assessor/ })).toBeChecked();
});
