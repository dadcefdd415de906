import { screen } from "@testing-library/react-native";

import { buildAnswers } from "../support/factories/answers";
import { buildField } from "../support/factories/templates";
import { seedInspection, waitForServerInspection } from "../support/formScreens";
import { pressButton, pressOption, typeText } from "../support/interactions";
import { callAs, createTestOrganization, findRows } from "../support/organization";
import { getCurrentRoute, navigateTo, renderApp, restartApp } from "../support/renderApp";

const MOLD_EDITOR = { route: "TemplateEditor", params: { specialty: "mold" } };
const PERMIT_FIELD = buildField("permit", { label: "Permit number", required: true });

let admin;
let device;

beforeEach(async () => {
  ({ admin } = await createTestOrganization({ hasLab: false }));
  ({ device } = await renderApp({ user: admin, ...MOLD_EDITOR }));
});

function typeTemplate(template) {
  return typeText("Template JSON", JSON.stringify(template, null, 2));
}

async function publishPermitTemplate() {
  await typeTemplate({ fields: [PERMIT_FIELD] });
  await pressButton("Publish version 2");
  await pressButton("Publish");
}

test("turns off autocorrection, capitalization and smart punctuation", async () => {
  expect((await screen.findByLabelText("Template JSON")).props).toMatchObject({
    autoCapitalize: "none",
    autoCorrect: false,
    keyboardType: "ascii-capable",
  });
});

test("names the line and field of a duplicate key", async () => {
  await typeTemplate({ fields: [buildField("width"), buildField("width")] });

  expect(
    await screen.findByText('Line 9 · Field "width": Duplicate key "width"'),
  ).toBeOnTheScreen();
});

test("the preview calculates within a repeating section and lists the saved row", async () => {
  await typeTemplate({
    sections: [{ key: "walls", title: "Walls", repeats: true, rowLabel: "Wall" }],
    fields: [
      buildField("width", { section: "walls", unit: "ft" }),
      buildField("area", { section: "walls", unit: "ft²", formula: "width × 8" }),
    ],
  });
  await pressOption("View", "Preview");

  await pressButton("Add wall");
  await typeText("width", "12");
  expect(screen.getByText("96 ft²")).toBeOnTheScreen();
  await pressButton("Save");

  expect(screen.getByRole("button", { name: /Wall 1/ })).toHaveTextContent(/12 ft/);
});

test("a draft with invalid JSON survives termination", async () => {
  await typeText("Template JSON", '{ "fields": [');

  await restartApp(MOLD_EDITOR);

  expect(await screen.findByDisplayValue('{ "fields": [')).toBeOnTheScreen();
});

test("publishing stores version 2", async () => {
  await publishPermitTemplate();

  await screen.findByText("Version 2 published");
  expect(await findRows("templates", { orgId: admin.member.orgId })).toMatchObject([
    { specialty: "mold", version: 2, fields: [PERMIT_FIELD] },
  ]);
});

test("a screen opened while publishing stays open when publishing finishes", async () => {
  await publishPermitTemplate();

  await navigateTo("Labs");
  await screen.findByText("Version 2 published");

  expect(getCurrentRoute().name).toBe("Labs");
});

test("an inspection begun on version 1 completes on it after version 2 is published", async () => {
  const inspection = await seedInspection(admin, { answers: buildAnswers("mold") });
  await publishPermitTemplate();
  await screen.findByText("Version 2 published");
  await navigateTo("Templates");
  await screen.findByText("Version 2 · 1 field");

  await navigateTo("Inspection", { inspectionId: inspection.id });
  await pressButton("Complete");

  await waitForServerInspection(inspection, (row) =>
    expect(row).toMatchObject({
      status: "completed",
      templateVersion: 1,
      answers: buildAnswers("mold"),
    }),
  );
});

test("keeps the draft when publishing cannot reach the server", async () => {
  device.setServerReachable(false);

  await publishPermitTemplate();

  expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
  expect(screen.getByDisplayValue(/Permit number/)).toBeOnTheScreen();
});

test("warns when another version is published during editing", async () => {
  await typeTemplate({ fields: [buildField("width")] });

  await callAs(admin, "publishTemplate", { specialty: "mold", version: 2, fields: [PERMIT_FIELD] });

  expect(
    await screen.findByText(/Morgan Ellis published version 2 after you began/),
  ).toBeOnTheScreen();
});
