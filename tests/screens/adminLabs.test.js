import { screen } from "@testing-library/react-native";

import { STARTER_ANALYSES } from "../../domain/starterAnalyses";
import { pressButton, pressText, selectOption, typeText } from "../support/interactions";
import { createTestOrganization } from "../support/organization";
import { navigateBack, renderApp } from "../support/renderApp";
import { waitForServerRow, waitForServerRows } from "../support/serverRows";
import { setOnline } from "../support/userFlows";

let team;

beforeEach(async () => {
  team = await createTestOrganization();
});

function renderAsAdmin(route, params) {
  return renderApp({ user: team.admin, route, params });
}

test("lists a lab added offline immediately, and sends it with the starter analyses", async () => {
  const { device } = await renderAsAdmin("Labs");
  await setOnline(device, false);

  await pressButton("Add a lab");
  await typeText("Lab name", "Tidewater Labs");
  await typeText("Shipping address", "5 Example Wharf");
  await typeText("Accreditations", "NVLAP, NY ELAP");
  await pressButton("Save lab");
  expect(await screen.findByText("19 analyses NVLAP, NY ELAP")).toBeOnTheScreen();
  await setOnline(device, true);

  await waitForServerRows("labs", { orgId: team.orgId, name: "Tidewater Labs" }, [
    { analyses: STARTER_ANALYSES },
  ]);
});

test("marks a missing address", async () => {
  await renderAsAdmin("LabEditor", {});
  await typeText("Lab name", "Tidewater Labs");

  await pressButton("Save lab");
  expect(await screen.findByText("Enter the address that samples ship to")).toBeOnTheScreen();
});

test("asks before discarding a typed name", async () => {
  await renderAsAdmin("LabEditor", {});
  await typeText("Lab name", "Tidewater Labs");

  await navigateBack();

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("adds a custom analysis once its code is unique", async () => {
  const { lab } = team;
  await renderAsAdmin("LabEditor", { labId: lab.id });
  await pressButton("Add analysis");
  await typeText("Analysis name", "Radon");
  await typeText("Code", "pcb");
  await selectOption("Specialty", "Other");
  await pressButton("Add to lab");
  expect(await screen.findByText(/PCBs.* already has this code/)).toBeOnTheScreen();

  await typeText("Code", "RN");
  await pressButton("Add to lab");
  await pressButton("Save lab");

  await waitForServerRow("labs", lab.id, {
    analyses: [...lab.analyses, { code: "RN", name: "Radon" }],
  });
});

test("removes all analyses of a specialty", async () => {
  const { lab } = team;
  await renderAsAdmin("LabEditor", { labId: lab.id });

  await pressText("Mold");
  await pressButton("Remove all Mold analyses");
  await pressButton("Save lab");

  const analyses = lab.analyses.filter((analysis) => analysis.specialty !== "mold");
  await waitForServerRow("labs", lab.id, { analyses });
});

test("archives a lab", async () => {
  await renderAsAdmin("Labs");

  await pressText("Brookfield Analytical");
  await pressButton("Archive lab");
  await pressButton("Archive");

  expect(await screen.findByRole("heading", { name: "Archived" })).toBeOnTheScreen();
  await waitForServerRow("labs", team.lab.id, { isArchived: true });
});
