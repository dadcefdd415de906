import { screen } from "@testing-library/react-native";

import { pressOption, pressText, selectOption, typeText } from "../support/interactions";
import {
  completeForm,
  createReport,
  findSubmittedOrder,
  getScreenText,
  openResults,
  signAndSubmit,
  startJob,
} from "../support/scenarios/jobSteps";
import {
  postResults,
  receiveAndOpenResultEntry,
  scanLabelAtLab,
  typeResults,
} from "../support/scenarios/labSteps";
import { openTab } from "../support/userFlows";

const WIPES = [
  { location: "Kitchen", surface: "Floor", length: "12", width: "12", result: "4.9" },
  { location: "Bedroom", surface: "Floor", length: "12", width: "12", result: "5.0" },
  { location: "Hall", surface: "Floor", length: "12", width: "12", result: "<10" },
  { location: "Kitchen window", surface: "Sill", length: "24 1/8", width: "3 1/4", result: "<9.2" },
  { location: "Bedroom window", surface: "Trough", length: "24", width: "3", result: "100" },
];

async function answerClearanceForm() {
  await selectOption("Activity", "Clearance");
  await typeText("Owner name", "Luis Ortega");
  await typeText("Owner address", "18 Linden Avenue");
  await typeText("Owner phone", "973-555-0142");
  await typeText("Year built", "1928");
  await selectOption("Property type", "Single-family home");
  await pressOption("XRF used?", "No");
  await pressOption("Visual check passed?", "Yes");
  await typeText("Time since final cleanup", "75");
}

async function addWipesAndBlank() {
  await pressText("Add sample");
  for (const [index, wipe] of WIPES.entries()) {
    await typeText("Location", wipe.location);
    await pressOption("Surface", wipe.surface);
    await typeText("Length", wipe.length);
    await typeText("Width", wipe.width);
    await pressText("Save & next");
    await screen.findByText(new RegExp(`-0${index + 1} saved$`));
  }
  await selectOption("Purpose", "Field blank");
  await pressText("Save");
}

test("a lead clearance in 2027 evaluates each wipe by the action level of its surface", async () => {
  const job = await startJob({
    specialtyLabel: "Lead",
    siteName: "18 Linden Avenue",
    licenseKind: "Lead Risk Assessor",
  });
  await answerClearanceForm();
  await completeForm();

  // Inspector device: sampling and ordering
  await openTab("Samples");
  await addWipesAndBlank();
  await pressText("Order all 6");
  await signAndSubmit(6);
  const order = await findSubmittedOrder(job);

  // Lab device: receipt and results
  const labDevice = await scanLabelAtLab(job, order);
  await receiveAndOpenResultEntry();
  await typeResults(order, [...WIPES.map((wipe) => wipe.result), "ND"]);
  await postResults(labDevice, order);

  // Inspector device: results and report
  await openResults(job, /^2 of 6 samples are at or above their action level\./);
  const screenText = getScreenText();
  expect(screenText).toContain("Kitchen 4.9 µg/ft² Action level 5 µg/ft² Detected, below level");
  expect(screenText).toContain("Any reportable lead on a floor or sill is a dust-lead hazard");
  expect(screenText).toContain("Bedroom 5.0 µg/ft² Action level 5 µg/ft² At or above");
  expect(screenText).toContain("Hall <10 µg/ft² Action level 5 µg/ft² Indeterminate");
  expect(screenText).toContain("Kitchen window <9.2 µg/ft² Action level 40 µg/ft² Below level");
  expect(screenText).toContain("Bedroom window 100 µg/ft² Action level 100 µg/ft² At or above");

  await pressText("Inspection report");
  const reportText = await createReport(job);
  expect(reportText.match(/(?<=745\.227\(e\)\(8\) )[A-Za-z, ]+\b(?= )/g)).toEqual([
    "Detected, below level",
    "At or above",
    "Indeterminate",
    "Below level",
    "At or above",
  ]);
});
