import { screen, waitFor } from "@testing-library/react-native";

import { buildXrfAnswers } from "../support/factories/answers";
import { buildLicense } from "../support/factories/licenses";
import { openForm, waitForServerInspection } from "../support/formScreens";
import {
  pressButton,
  pressOption,
  pressText,
  selectOption,
  typeText,
} from "../support/interactions";
import { createTestOrganization } from "../support/organization";
import { getCurrentRoute, navigateBack, restartApp } from "../support/renderApp";

async function openLeadForm(readingCount, overrides) {
  const { inspector } = await createTestOrganization({ hasLab: false });
  return openForm(inspector, {
    specialty: "lead",
    answers: buildXrfAnswers(readingCount),
    ...overrides,
  });
}

async function restartDuringReading(params) {
  await pressButton("Add reading");
  await typeText("Room", "Back porch");
  await restartApp({ route: "Inspection", params });
}

test("Save & next stores a reading and starts the next in the same room", async () => {
  const { inspection } = await openLeadForm(0);
  await pressButton("Add reading");
  await typeText("Room", "Kitchen");
  await selectOption("Side", "Side B");
  await selectOption("Component", "Window sill");
  await typeText("Lead reading", "4.2");

  await pressButton("Save & next");
  await screen.findByText("Reading 2");
  await selectOption("Component", "Wall");
  await typeText("Lead reading", "0");
  await pressButton("Save");

  await waitForServerInspection(inspection, ({ answers }) =>
    expect(answers.xrfReadings).toMatchObject([
      { room: "Kitchen", side: "Side B", component: "Window sill", leadLoading: 4.2 },
      { room: "Kitchen", side: "Side B", component: "Wall", leadLoading: 0 },
    ]),
  );
});

test("a reading without its required answers stays open with errors", async () => {
  await openLeadForm(1);
  await pressButton("Add reading");

  await pressButton("Save");

  expect(await screen.findByText("Enter the lead reading")).toBeOnTheScreen();
});

test("marks a reading of 1.0 mg/cm² as positive, and not one of 0.9", async () => {
  const answers = buildXrfAnswers(2);
  answers.xrfReadings[0].leadLoading = 0.9;
  answers.xrfReadings[1].leadLoading = 1;

  await openLeadForm(2, { answers });

  expect(await screen.findByText("Positive · 1 mg/cm²")).toBeOnTheScreen();
  expect(screen.getByText("0.9 mg/cm²")).toBeOnTheScreen();
});

test("finds and corrects one of 200 readings", async () => {
  const { inspection } = await openLeadForm(200);

  await pressButton("Show all 200");
  await typeText("Search", "room 257");
  await pressText(/^Room 257/);
  await typeText("Lead reading", "1.4");
  await pressButton("Save");

  const expectedReadings = buildXrfAnswers(200).xrfReadings;
  expectedReadings[156].leadLoading = 1.4;
  await waitForServerInspection(inspection, ({ answers }) =>
    expect(answers.xrfReadings).toEqual(expectedReadings),
  );
});

test("deletes a reading after confirmation", async () => {
  const { inspection } = await openLeadForm(2);

  await pressText(/^Room 101/);
  await pressButton("Delete reading 1");
  await pressButton("Delete");

  await waitForServerInspection(inspection, ({ answers }) =>
    expect(answers.xrfReadings).toMatchObject([{ room: "Room 102" }]),
  );
});

test("the form leads to a half-filled reading after termination", async () => {
  const { params } = await openLeadForm(0);
  await restartDuringReading(params);
  await screen.findByText("Not saved yet");

  await pressButton("Continue");

  expect(await screen.findByDisplayValue("Back porch")).toBeOnTheScreen();
});

test("Complete asks before it omits a half-filled reading", async () => {
  const { params } = await openLeadForm(2, { licenses: [buildLicense()] });
  await restartDuringReading(params);

  await pressButton("Complete");

  expect(await screen.findByText(/Reading 3 in XRF readings/)).toBeOnTheScreen();
});

test("a discarded reading is not restored", async () => {
  await openLeadForm(0);
  await pressButton("Add reading");
  await typeText("Room", "Back porch");

  await navigateBack();
  await pressButton("Discard");
  await waitFor(() => expect(getCurrentRoute().name).toBe("FormTab"));
  await pressButton("Add reading");

  expect(await screen.findByLabelText("Room")).toHaveDisplayValue("");
});

test("Complete asks before it clears hidden readings", async () => {
  await openLeadForm(3, { licenses: [buildLicense()] });
  await pressOption("XRF used?", "No");

  await pressButton("Complete");

  expect(await screen.findByText(/Your answers hide 3 entries in XRF readings/)).toBeOnTheScreen();
});
