import { screen } from "@testing-library/react-native";

import { pressOption, pressText, selectOption, typeText } from "../support/interactions";
import { navigateBack } from "../support/renderApp";
import {
  completeForm,
  countTaps,
  createReport,
  findSubmittedOrder,
  getScreenText,
  openResults,
  signAndSubmit,
  startJob,
  waitForScreenText,
} from "../support/scenarios/jobSteps";
import {
  importResults,
  postResults,
  receiveAndOpenResultEntry,
  scanLabelAtLab,
} from "../support/scenarios/labSteps";
import { ASSUMED_MATERIAL, SAMPLED_MATERIALS } from "../support/scenarios/surveyMaterials";
import { openTab } from "../support/userFlows";

const SURVEY_TIMEOUT_MS = 400_000;

async function answerSurveyForm() {
  await typeText("Client", "Alder School District");
  await selectOption("Survey type", "Renovation");
  await typeText("Scope of work", "The 1962 wing");
  await selectOption("Building use", "School");
  await pressOption("Any inaccessible areas?", "No");
}

async function fillAreaForm({ description, classLabel, friableLabel, quantity }) {
  await typeText("Description", description);
  await pressOption("Class", classLabel);
  await pressOption("Friable?", friableLabel);
  if (quantity) {
    await typeText("Quantity", quantity);
  }
}

/** Saves the open sample, and resolves when the editor shows the next one. */
async function saveAndContinue() {
  const sampleCode = screen.getByLabelText("Sample ID").props.value;
  await pressText("Save & next");
  await screen.findByText(`${sampleCode} saved`);
}

/** Types the seven rooms, which the other materials then reuse. */
async function sampleCeilingTexture() {
  await pressText("Save & sample");
  await typeText("Sample ID", "01A");
  for (let roomNumber = 101; roomNumber <= 107; roomNumber++) {
    await typeText("Location", `Room ${roomNumber}`);
    await saveAndContinue();
  }
}

/** Adds `material` from the sample editor, and resolves to the tap count of each of its samples. */
async function sampleNextMaterial(material) {
  await pressText("New area");
  await fillAreaForm(material);
  await pressText("Save & sample");
  await screen.findByText(/^0 of \d samples$/);

  const tapCounts = [];
  for (let index = 0; index < material.sampleCount; index++) {
    const tapCount = await countTaps(async () => {
      await pressText(`Room ${101 + index}`);
      await saveAndContinue();
    });
    tapCounts.push(tapCount);
  }
  return tapCounts;
}

async function addAssumedMaterial() {
  await pressText("New area");
  await fillAreaForm(ASSUMED_MATERIAL);
  await pressText("Assumed asbestos");
  await pressText("Save");
  await screen.findByText("HA-20 saved");
}

async function orderAllWithPositiveStop() {
  await pressText("Order all 60");
  await pressText("Set analysis for all");
  await pressText("PLM, EPA 600/R-93/116");
  await pressText("Positive stop");
  await pressOption("Turnaround", "3-day");
  await signAndSubmit(60);
}

/** The lab stopped after 01A and 02A, so its file has no rows for the rest of those areas. */
function buildLabCsvLines(order) {
  const negativeLines = order.sampleLines.filter((line) => line.sampleCode > "03A");
  return [
    "Sample ID,Layer,Analyte,Result,Unit",
    "01A,,Chrysotile,5,%",
    "02A,Tile,,None detected,%",
    "02A,Mastic,Chrysotile,4,%",
    "03A,,Chrysotile,<1,%",
    ...negativeLines.map((line) => `${line.sampleCode},,,ND,%`),
  ];
}

test(
  "a survey of 20 materials and 60 samples goes from the field through the lab to the report",
  async () => {
    const job = await startJob({
      specialtyLabel: "Asbestos",
      siteName: "Alder Street School",
      licenseKind: "Asbestos Inspector",
    });
    await answerSurveyForm();
    await completeForm();

    // Inspector device: sampling and ordering
    const [ceilingTexture, ...otherMaterials] = SAMPLED_MATERIALS;
    await openTab("Samples");
    await pressOption("Show", "Areas");
    await pressText("Add area");
    await fillAreaForm(ceilingTexture);
    expect(getScreenText()).toContain("Samples needed AHERA, 40 CFR 763.86 7");
    await sampleCeilingTexture();
    const sampleTapCounts = [];
    for (const material of otherMaterials) {
      sampleTapCounts.push(...(await sampleNextMaterial(material)));
    }
    expect(sampleTapCounts).toEqual(Array(53).fill(2));
    await addAssumedMaterial();
    await navigateBack();

    await pressOption("Show", "Samples");
    expect(await countTaps(orderAllWithPositiveStop)).toBe(8);
    const order = await findSubmittedOrder(job);
    expect(order.sampleLines).toHaveLength(60);
    expect(order.sampleLines.at(-1)).toMatchObject({
      sampleCode: "19B",
      homogeneousAreaCode: "HA-19",
      material: "Roof flashing",
      locationDesc: "Room 102",
      analysisCode: "PLM",
    });

    // Lab device: receipt and results
    const labDevice = await scanLabelAtLab(job, order);
    await receiveAndOpenResultEntry();
    await importResults(labDevice, buildLabCsvLines(order), 52);
    expect(await screen.findByText("60 of 60 samples entered")).toBeOnTheScreen();
    await postResults(labDevice, order);

    // Inspector device: results and report
    await openResults(
      job,
      "2 of 60 samples contain more than 1% asbestos. 8 were skipped after a positive.",
    );
    await waitForScreenText("HA-01 · Ceiling texture 6,200 ft² · 7 samples Asbestos-containing");
    const screenText = getScreenText();
    expect(screenText).toContain("HA-02 · Floor tile and mastic 3 samples Asbestos-containing");
    expect(screenText).toContain("HA-03 · Joint compound 3 samples Trace, 1% or less");
    expect(screenText).toContain("HA-19 · Roof flashing 2 samples Negative");
    expect(screenText).toContain("HA-20 · Fire door cores Not sampled Assumed asbestos-containing");
    expect(screenText.indexOf("HA-20")).toBeLessThan(screenText.indexOf("HA-04"));

    await pressText("Inspection report");
    const reportText = await createReport(job);
    expect(reportText).toContain("7 of 7 samples Asbestos-containing Chrysotile: 5%");
    expect(reportText).toContain("Floor tile and mastic (HA-02): asbestos-containing");
    expect(reportText).toContain("Fire door cores (HA-20): assumed asbestos-containing");
    expect(reportText).toContain("Tile: None detected Mastic, Chrysotile: 4%");
    expect(reportText).toContain("Chrysotile: Trace (<1%)");
    expect(reportText.match(/Not analyzed \(positive stop\)/g)).toHaveLength(8);
  },
  SURVEY_TIMEOUT_MS,
);
