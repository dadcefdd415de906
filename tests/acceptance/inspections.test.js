import { fireEvent, screen } from "@testing-library/react-native";

import { buildAnswers } from "../support/factories/answers";
import { buildJpegBytes } from "../support/fileContents";
import { seedInspection, waitForServerInspection } from "../support/formScreens";
import { pressButton, pressOption, typeText } from "../support/interactions";
import { createTestOrganization } from "../support/organization";
import { takePhoto } from "../support/photos";
import { renderApp } from "../support/renderApp";
import { addLicense } from "../support/server/records";
import {
  answerMoldConditions,
  createAccount,
  createOrganization,
  enterPumpRun,
  openDrawerScreen,
  openTab,
} from "../support/userFlows";

/** Stores a draft and the inspector's `licenses` in a new organization, and opens it from Home. */
async function openDraft({ licenses = [], ...inspectionFields }) {
  const { inspector } = await createTestOrganization({ hasLab: false });
  const inspection = await seedInspection(inspector, inspectionFields);
  await Promise.all(licenses.map((fields) => addLicense(inspector, fields)));
  const { device } = await renderApp({ user: inspector });
  await pressButton(/Continue draft/);
  return { device, inspection };
}

async function openNewAirSample() {
  await openDraft({ specialty: "mold" });
  await openTab("Samples");
  await pressButton("Add sample");
  await typeText("Location", "Room 104");
}

test("a new admin starts with prompts on Home and no data", async () => {
  await createAccount();
  await createOrganization({ adminName: "Sam Lee", organizationName: "Blue Ridge Testing" });

  expect(await screen.findByRole("button", { name: /Add a lab/ })).toBeVisible();
  expect(screen.getByRole("button", { name: /Create a site/ })).toBeVisible();
  for (const title of ["Inspections", "Sites", "Orders"]) {
    await openDrawerScreen(title);
    expect(await screen.findByText(`No ${title.toLowerCase()} yet`)).toBeVisible();
  }
  await openDrawerScreen("Admin");
  await pressButton(/^Labs/);
  expect(await screen.findByText("No labs yet")).toBeVisible();
});

test("No to Visible growth hides Area affected, and Complete succeeds without it", async () => {
  const { inspection } = await openDraft({ specialty: "mold" });
  await answerMoldConditions();
  await pressOption("Visible growth?", "Yes");
  expect(screen.getByLabelText("Area affected")).toBeVisible();

  await pressOption("Visible growth?", "No");
  expect(screen.queryByLabelText("Area affected")).toBeNull();
  await pressButton("Complete");

  await waitForServerInspection(inspection, ({ status, answers }) => {
    expect(status).toBe("completed");
    expect(answers).not.toHaveProperty("areaAffected");
  });
});

describe("an air sample", () => {
  test("shows 150 L for 15 L/min from 10:00 to 10:10", async () => {
    await openNewAirSample();

    await enterPumpRun({ flowRate: "15", startTime: "10:00", stopTime: "10:10" });

    expect(screen.getByText("150 L")).toBeVisible();
  });

  test("shows an error and is not saved when it stops before it starts", async () => {
    await openNewAirSample();

    await enterPumpRun({ flowRate: "15", startTime: "10:10", stopTime: "10:00" });
    await pressButton("Save");

    expect(screen.getByText("Stop time must be after the start time")).toBeVisible();
    await pressButton("Close");
    expect(await screen.findByText("No samples yet")).toBeVisible();
  });
});

describe("an asbestos inspection", () => {
  test("shows License required on Complete when it has no license", async () => {
    await openDraft({ specialty: "asbestos", answers: buildAnswers("asbestos") });

    await pressButton("Complete");

    expect(await screen.findByText("License required")).toBeVisible();
    expect(screen.getByRole("button", { name: "Complete" })).toBeVisible();
  });

  test("lists an expired license that cannot be selected", async () => {
    await openDraft({
      specialty: "asbestos",
      date: "2027-01-08",
      licenses: [{ kind: "Asbestos Inspector", expiresOn: "2027-01-07" }],
    });
    await pressButton("Attach a license");
    const checkbox = await screen.findByRole("checkbox", { name: /Asbestos Inspector/ });

    fireEvent.press(checkbox);

    expect(checkbox).toBeDisabled();
    expect(checkbox).not.toBeChecked();
  });
});

test("the stored photo is stamped with the time, coordinates and inspection number", async () => {
  const { device, inspection } = await openDraft({ number: "270108-A301" });
  device.setTime("2027-01-08T15:14:00Z");
  device.location.setFix({ lat: 40.7128, lng: -74.006, accuracyMeters: 4 });
  await openTab("Photos");
  await pressButton("Take photo");
  await screen.findByText("±4 m");

  const watermarkLines = await takePhoto();

  expect(watermarkLines).toEqual([
    expect.stringMatching(/^2027-01-08 10:14:\d\d UTC-05:00$/),
    "40.71280, -74.00600 ±4 m",
    "Inspection 270108-A301",
  ]);
  const storedFiles = await device.files.listFiles(inspection.ownerId);
  expect(storedFiles).toHaveLength(1);
  // The fake camera writes "original picture", and the fake view capture "captured view".
  expect(await device.files.readBytes(device.files.getUri(storedFiles[0].key))).toEqual(
    buildJpegBytes("captured view"),
  );
});
