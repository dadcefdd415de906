import { screen } from "@testing-library/react-native";

import {
  pressByRole,
  pressOption,
  pressText,
  selectOption,
  typeText,
} from "../support/interactions";
import {
  completeForm,
  createReport,
  findSubmittedOrder,
  openResults,
  setJobTime,
  signAndSubmit,
  startJob,
} from "../support/scenarios/jobSteps";
import {
  importResults,
  postResults,
  receiveAndOpenResultEntry,
  scanLabelAtLab,
} from "../support/scenarios/labSteps";
import { answerMoldConditions, enterPumpRun, openTab } from "../support/userFlows";

const OUTDOOR_WARNING = "No outdoor reference sample yet.";

async function addSporeTrap({ location, purpose, startTime, stopTime }) {
  await pressText("Add sample");
  await selectOption("Purpose", purpose);
  await typeText("Location", location);
  await enterPumpRun({ flowRate: "15", startTime, stopTime });
  await pressText("Save");
  await screen.findByText("Add sample");
}

function buildLabCsvLines(order) {
  const [library, basement, outdoors] = order.sampleLines.map((line) => line.sampleCode);
  return [
    "Sample ID,Analyte,Result,Unit",
    `${library},Aspergillus/Penicillium,"2,400",spores/m3`,
    `${library},Cladosporium,210,spores/m3`,
    `${basement},,Overloaded,spores/m3`,
    `${outdoors},Aspergillus/Penicillium,160,spores/m3`,
    `${outdoors},Cladosporium,640,spores/m3`,
  ];
}

test("a mold job warns until it has an outdoor reference, then charts against it", async () => {
  const job = await startJob({
    specialtyLabel: "Mold",
    siteName: "Alder Street School",
    licenseKind: "Mold Assessor",
  });
  await answerMoldConditions();
  await pressOption("Visible growth?", "No");
  await completeForm();

  // Inspector device: sampling and ordering
  setJobTime(job, "10:00");
  await openTab("Samples");
  await addSporeTrap({
    location: "Library",
    purpose: "Routine",
    startTime: "09:00",
    stopTime: "09:10",
  });
  await addSporeTrap({
    location: "Basement",
    purpose: "Routine",
    startTime: "09:20",
    stopTime: "09:30",
  });
  expect(screen.getByText(OUTDOOR_WARNING)).toBeOnTheScreen();
  await addSporeTrap({
    location: "Front steps",
    purpose: "Outdoor",
    startTime: "09:40",
    stopTime: "09:50",
  });
  expect(screen.queryByText(OUTDOOR_WARNING)).toBeNull();

  await pressText("Order all 3");
  await pressText("Set analysis for all");
  await pressText("Spore trap, ASTM D7391");
  await signAndSubmit(3);
  const order = await findSubmittedOrder(job);

  // Lab device: receipt and results
  const labDevice = await scanLabelAtLab(job, order);
  await receiveAndOpenResultEntry();
  await importResults(labDevice, buildLabCsvLines(order), 3);
  await postResults(labDevice, order);

  // Inspector device: results and report
  await openResults(job, "1 of 3 samples was not analyzed. There is no federal limit for mold.");
  expect(
    screen.getByLabelText("Aspergillus/Penicillium: 2,400 indoors, 160 outdoors"),
  ).toBeOnTheScreen();
  await pressByRole("radio", "02 · Basement");
  expect(screen.queryByLabelText(/ indoors/)).toBeNull();
  expect(screen.getByText(/^Not analyzed \(overloaded\)/)).toBeOnTheScreen();

  await pressText("Inspection report");
  const reportText = await createReport(job);
  expect(reportText).toContain("Library Aspergillus/Penicillium 2,400 160 Cladosporium 210 640");
  expect(reportText).toContain("Basement Not analyzed (overloaded)");
  expect(reportText).not.toMatch(/\b(pass|fail|safe)/i);
});
