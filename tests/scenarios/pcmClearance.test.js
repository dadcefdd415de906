import { screen } from "@testing-library/react-native";

import { pickDate, pressOption, pressText, selectOption, typeText } from "../support/interactions";
import {
  completeForm,
  createReport,
  findSubmittedOrder,
  getScreenText,
  openResults,
  setJobTime,
  signAndSubmit,
  startJob,
} from "../support/scenarios/jobSteps";
import {
  postAmendment,
  postResults,
  receiveAndOpenResultEntry,
  scanLabelAtLab,
  typeResults,
} from "../support/scenarios/labSteps";
import { openTab } from "../support/userFlows";

const PUMP_LOCATIONS = ["North wall", "East wall", "South wall", "West wall", "Center"];

async function answerClearanceForm() {
  await typeText("Client", "Alder School District");
  await selectOption("Survey type", "Clearance");
  await typeText("Scope of work", "Boiler room containment");
  await selectOption("Building use", "School");
  await pressOption("Any inaccessible areas?", "No");
  await pressOption("Visual check passed?", "Yes");
  await pressOption("Aggressive sampling used?", "Yes");
  await selectOption("Clearance analysis", "PCM");
}

/** The flow rate is typed once; Save & next carries it to the other pumps. */
async function startPumps() {
  await pressText("Add sample");
  await typeText("Flow rate", "10");
  for (const [index, location] of PUMP_LOCATIONS.entries()) {
    await typeText("Location", location);
    await pickDate("Start", "2027-01-08T09:00");
    await pressText("Save & next");
    await screen.findByText(new RegExp(`-0${index + 1} saved$`));
  }
}

async function addTwoBlanks() {
  await selectOption("Purpose", "Field blank");
  await pressText("Save & next");
  await screen.findByText(/-06 saved$/);
  await pressText("Save");
}

async function stopPumps() {
  for (const location of PUMP_LOCATIONS) {
    await screen.findByText("Add sample");
    await pressText(location);
    await pickDate("Stop", "2027-01-08T11:00");
    await pressText("Save");
  }
}

test("a PCM clearance is within its limit until the lab amends one result", async () => {
  const job = await startJob({
    specialtyLabel: "Asbestos",
    siteName: "Alder Street School",
    licenseKind: "Air Sampling Technician",
  });
  await answerClearanceForm();
  await completeForm();

  // Inspector device: sampling and ordering
  setJobTime(job, "09:00");
  await openTab("Samples");
  await startPumps();
  await addTwoBlanks();
  expect(await screen.findAllByText(/L so far at 10 L\/min$/)).toHaveLength(5);
  setJobTime(job, "11:00");
  await stopPumps();

  await pressText("Order all 7");
  await pressText("Set analysis for all");
  await pressText("PCM, NIOSH 7400");
  expect(screen.queryByText(/field blanks/)).toBeNull();
  await signAndSubmit(7);
  const order = await findSubmittedOrder(job);
  expect(order.sampleLines).toMatchObject([
    ...Array(5).fill({ purpose: "clearance", volumeL: 1200 }),
    ...Array(2).fill({ purpose: "field_blank", volumeL: null }),
  ]);

  // The first report
  const labDevice = await scanLabelAtLab(job, order);
  await receiveAndOpenResultEntry();
  await typeResults(order, ["<0.0022", "0.004", "0.005", "0.008", "0.010", "ND", "ND"]);
  await postResults(labDevice, order);

  await openResults(job, "No sample exceeds its limit.");
  expect(screen.getAllByText("Within limit")).toHaveLength(5);
  expect(screen.getAllByText("Not compared")).toHaveLength(2);

  // The amendment
  const secondLabDevice = await scanLabelAtLab(job, order);
  await pressText("Amend results");
  await typeText(/^Result for .*-05$/, "0.011");
  await postAmendment(secondLabDevice, order, "Sample 05 was recounted");

  await openResults(job, "1 of 7 samples exceeds its limit.");
  expect(getScreenText()).toContain("05 · Center 0.011 f/cc Clearance limit 0.01 f/cc Above limit");
  await pressText("Revision 1 · superseded");
  expect(screen.getByText("Superseded: No sample exceeds its limit.")).toBeOnTheScreen();

  await pressText("Inspection report");
  const reportText = await createReport(job);
  expect(reportText).toContain(
    "0.011 f/cc PCM, NIOSH 7400 Clearance limit 0.01 f/cc 40 CFR 763.90(i) Above limit",
  );
  expect(reportText.match(/Within limit/g)).toHaveLength(4);
  expect(reportText).toContain("Revision 2: Sample 05 was recounted");
});
