import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { useFieldState } from "../../hooks/useFieldState";
import { buildAnswers } from "../support/factories/answers";
import { buildField, buildFields } from "../support/factories/templates";
import { openForm, seedInspection, waitForServerInspection } from "../support/formScreens";
import { pressButton, pressOption, typeText } from "../support/interactions";
import { createTestOrganization, writeRows } from "../support/organization";
import { getCurrentRoute, navigateBack, renderApp, restartApp } from "../support/renderApp";

// Every field calls this hook once per render, so its calls identify the fields that rendered.
jest.mock("../../hooks/useFieldState", () => ({
  useFieldState: jest.fn(jest.requireActual("../../hooks/useFieldState").useFieldState),
}));

let orgId;
let admin;
let inspector;

beforeEach(async () => {
  ({ orgId, admin, inspector } = await createTestOrganization({ hasLab: false }));
});

function seedMoldTemplate(fields) {
  const template = { specialty: "mold", version: 2, sections: [], fields, createdAt: Date.now() };
  return writeRows("templates", [{ ...template, id: randomUUID(), orgId }]);
}

describe("answering", () => {
  test("typing a humidity renders only it and the fields that depend on it", async () => {
    await openForm(inspector, { answers: { temperature: 75 } });
    await screen.findByLabelText("Humidity");
    useFieldState.mockClear();

    await typeText("Humidity", "60");

    const renderedKeys = useFieldState.mock.calls.map(([, fieldKey]) => fieldKey);
    expect(renderedKeys).toEqual(["humidity", "dewPoint", "moistureReadings"]);
    expect(screen.getByText("60.2 °F")).toBeOnTheScreen();
  });

  test("stores 72,50 as 72.5 and leaves the text as typed", async () => {
    const { inspection } = await openForm(inspector);

    await typeText("Temperature", "72,50");

    await waitForServerInspection(inspection, ({ answers }) =>
      expect(answers).toEqual({ temperature: 72.5 }),
    );
    expect(screen.getByDisplayValue("72,50")).toBeOnTheScreen();
  });

  test("keeps an invalid number as typed, with an error, when the user leaves immediately", async () => {
    const { params } = await openForm(inspector);

    await typeText("Temperature", "15abc");
    await navigateBack();
    await waitFor(() => expect(getCurrentRoute().name).toBe("Home"));
    await restartApp({ route: "Inspection", params });

    expect(await screen.findByDisplayValue("15abc")).toBeOnTheScreen();
    expect(screen.getByText("Enter a number")).toBeOnTheScreen();
  });

  test("withholds a range error until the user leaves the field", async () => {
    await openForm(inspector);
    await typeText("Humidity", "0");
    expect(screen.queryByRole("alert")).toBeNull();

    fireEvent(screen.getByLabelText("Humidity"), "blur");

    expect(screen.getByText("Must be from 1 to 100%")).toBeOnTheScreen();
  });

  test("saves when the app enters the background", async () => {
    const { device, params } = await openForm(inspector);

    await typeText("Client", "Alder School District");
    await act(async () => device.appState.enterBackground());
    await restartApp({ route: "Inspection", params });

    expect(await screen.findByDisplayValue("Alder School District")).toBeOnTheScreen();
  });

  test("holds the screen open after a failed save, and Retry saves the answer", async () => {
    const { device } = await openForm(inspector);
    device.storage.setDiskFull(true);
    await typeText("Client", "Alder School District");

    await navigateBack();
    await pressButton("Keep editing");
    expect(screen.getByText("1 of 7 required · Not saved")).toBeOnTheScreen();
    device.storage.setDiskFull(false);
    await pressButton("Retry");

    expect(await screen.findByText("1 of 7 required · Saved")).toBeOnTheScreen();
  });

  test("replaces a typed number with a later one from another device", async () => {
    const { inspection } = await openForm(inspector);
    await typeText("Temperature", "75.0");
    await waitForServerInspection(inspection, ({ answers }) =>
      expect(answers.temperature).toBe(75),
    );

    await writeRows("inspections", [
      { ...inspection, answers: { temperature: 68 }, updatedAt: Date.now() },
    ]);

    expect(await screen.findByDisplayValue("68")).toBeOnTheScreen();
  });
});

describe("completing", () => {
  test("marks every missing answer", async () => {
    await openForm(inspector, { answers: buildAnswers("mold", { visibleGrowth: true }) });

    await pressButton("Complete");

    expect(await screen.findByText("Enter the area affected")).toBeOnTheScreen();
    expect(screen.getByText("Enter the growth locations")).toBeOnTheScreen();
  });

  test("succeeds and clears B when A, which shows B, which shows required C, becomes No", async () => {
    await seedMoldTemplate([
      buildField("a", { type: "bool" }),
      buildField("b", { type: "bool", showIf: { key: "a", op: "eq", value: true } }),
      buildField("c", { required: true, showIf: { key: "b", op: "eq", value: true } }),
    ]);
    const { inspection } = await openForm(inspector, {
      templateVersion: 2,
      answers: { a: true, b: true },
    });

    await pressOption("a", "No");
    await pressButton("Complete");

    await waitForServerInspection(inspection, ({ status, answers }) =>
      expect({ status, answers }).toEqual({ status: "completed", answers: { a: false } }),
    );
  });

  test("shows a dash for a division by zero and stays a draft", async () => {
    const ventilation = {
      outdoorCo2: 420,
      ventilationMeasured: true,
      returnCo2: 420,
      supplyCo2: 410,
    };
    await openForm(inspector, {
      specialty: "indoor_air",
      answers: buildAnswers("indoor_air", ventilation),
    });

    await pressButton("Complete");

    expect(screen.getByText("—")).toBeOnTheScreen();
    expect(screen.getByText(/Can't divide by zero/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Complete" })).toBeOnTheScreen();
  });

  test("requires a license for asbestos and leads to attaching one", async () => {
    const { params } = await openForm(inspector, {
      specialty: "asbestos",
      answers: buildAnswers("asbestos"),
    });

    await pressButton("Complete");
    expect(await screen.findByText("License required")).toBeOnTheScreen();
    await pressButton("Attach a license");

    expect(getCurrentRoute()).toMatchObject({ name: "InspectionSetup", params });
  });

  test("locks the form until its owner reopens it", async () => {
    await openForm(inspector, { answers: buildAnswers("mold") });
    await pressButton("Complete");
    await screen.findByText(/The form is locked/);
    expect(screen.queryByLabelText("Client")).toBeNull();

    await pressButton("Reopen");

    expect(await screen.findByLabelText("Client")).toHaveDisplayValue("Alder School District");
  });
});

test("a colleague's form is read-only", async () => {
  const inspection = await seedInspection(inspector, { answers: buildAnswers("mold") });

  await renderApp({ user: admin, route: "Inspection", params: { inspectionId: inspection.id } });

  expect(await screen.findByText("Only Dana Reyes can change this inspection.")).toBeOnTheScreen();
  expect(screen.getByText("Alder School District")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Client")).toBeNull();
  expect(screen.queryByRole("button", { name: "Complete" })).toBeNull();
});

test("shows every field of a long template once its version has downloaded", async () => {
  await openForm(inspector, { templateVersion: 2 });
  expect(await screen.findByText("This form hasn't downloaded")).toBeOnTheScreen();

  await seedMoldTemplate(buildFields(60));

  expect(await screen.findByLabelText("field59")).toBeOnTheScreen();
});
