import { fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { KeyboardController } from "react-native-keyboard-controller";

import { openForm } from "../support/formScreens";
import { pressOption } from "../support/interactions";
import { createTestOrganization, writeRows } from "../support/organization";

const FIELDS = [
  { key: "client", label: "Client", type: "text" },
  { key: "humidity", label: "Humidity", type: "number" },
  { key: "hasGrowth", label: "Visible growth?", type: "bool" },
  {
    key: "area",
    label: "Area",
    type: "number",
    showIf: { key: "hasGrowth", op: "eq", value: true },
  },
];

let team;

beforeAll(async () => {
  team = await createTestOrganization();
  const template = { specialty: "mold", version: 2, sections: [], fields: FIELDS };
  await writeRows("templates", [
    { ...template, id: randomUUID(), orgId: team.orgId, createdAt: Date.now() },
  ]);
});

beforeEach(() => openForm(team.inspector, { specialty: "mold", templateVersion: 2, answers: {} }));

test("the return key moves to the next input", async () => {
  fireEvent(await screen.findByLabelText("Client"), "submitEditing");

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith("next");
});

test("the return key of the last visible input is Done and closes the keyboard", async () => {
  const input = await screen.findByLabelText("Humidity");

  expect(input.props).toMatchObject({ enterKeyHint: "done", submitBehavior: "blurAndSubmit" });
});

test("the Done key moves to an input that an answer reveals", async () => {
  await pressOption("Visible growth?", "Yes");

  expect(await screen.findByLabelText("Area")).toHaveProp("enterKeyHint", "done");
  expect(screen.getByLabelText("Humidity")).toHaveProp("enterKeyHint", "next");
});
