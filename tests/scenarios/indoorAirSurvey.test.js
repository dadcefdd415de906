import { screen } from "@testing-library/react-native";
import times from "lodash/times";

import { pressOption, pressText, selectOption, typeText } from "../support/interactions";
import { findRows } from "../support/organization";
import { navigateBack } from "../support/renderApp";
import { completeForm, createReport, startJob } from "../support/scenarios/jobSteps";
import { waitForServerRows } from "../support/serverRows";

const READINGS = times(12, (index) => ({
  location: `Room ${101 + index}`,
  temperature: 75,
  humidity: 60,
  co2: 650 + 50 * index,
}));

async function answerSurveyForm() {
  await typeText("Client", "Harbor Mutual");
  await selectOption("Reason for survey", "Complaint");
  await selectOption("Building use", "Office");
  await pressOption("Reported symptoms", "Headache");
  await pressOption("Reported symptoms", "Fatigue");
  await selectOption("System type", "Rooftop unit");
  await typeText("Outdoor CO₂", "420");
  await pressOption("Ventilation measured?", "Yes");
  await typeText("Return CO₂", "900");
  await typeText("Supply CO₂", "780");
}

async function addReadings() {
  await pressText("Add reading");
  for (const [index, reading] of READINGS.entries()) {
    await typeText("Location", reading.location);
    await typeText("Temperature", String(reading.temperature));
    await typeText("Humidity", String(reading.humidity));
    await typeText("CO₂", String(reading.co2));
    await pressText("Save & next");
    await screen.findByText(`Reading ${index + 2}`);
  }
  await navigateBack();
}

test("an indoor-air survey of twelve rooms completes and reports with no order", async () => {
  const job = await startJob({
    specialtyLabel: "Indoor air",
    siteName: "Harbor Mutual offices",
    licenseKind: "Certified Industrial Hygienist",
  });
  await answerSurveyForm();
  await addReadings();
  await completeForm();

  await waitForServerRows("inspections", { orgId: job.orgId }, [
    { status: "completed", answers: { readings: READINGS } },
  ]);
  expect(await findRows("orders", { orgId: job.orgId })).toEqual([]);

  await pressText("Report");
  const reportText = await createReport(job);
  expect(reportText).toContain("Reported symptoms Headache, Fatigue");
  expect(reportText.match(/Room 1\d\d/g)).toHaveLength(12);
  expect(reportText).toContain("Room 112 75 °F 60% 60.2 °F 1,200 ppm 780 ppm");
  expect(reportText).toContain("Outdoor air 25%");
  expect(reportText).not.toMatch(/draft|preliminary/i);
});
