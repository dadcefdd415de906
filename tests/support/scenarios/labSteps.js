import { screen } from "@testing-library/react-native";

import { buildPdfBytes } from "../fileContents";
import { pressText, scanBarcode, typeText } from "../interactions";
import { renderApp } from "../renderApp";
import { waitForServerRow } from "../serverRows";

/** Signs the lab in on a device of its own, scans the label and resolves to that device. */
export async function scanLabelAtLab(job, order) {
  const { device } = await renderApp({ user: job.labStaff });
  await pressText("Scan a label");
  await scanBarcode(device, order.id);
  return device;
}

export async function receiveAndOpenResultEntry() {
  await pressText("Mark received");
  await pressText("Confirm receipt");
  await pressText("Mark in analysis");
  await pressText("Enter results");
}

/** Types one of `resultTexts` for each line of `order`. */
export async function typeResults(order, resultTexts) {
  for (const [index, resultText] of resultTexts.entries()) {
    await typeText(`Result for ${order.sampleLines[index].sampleCode}`, resultText);
  }
}

export async function importResults(labDevice, csvLines, sampleCount) {
  labDevice.documentPicker.setNextFile({ name: "results.csv", content: csvLines.join("\r\n") });
  await pressText("Import CSV");
  await pressText("Choose a CSV file");
  await pressText(`Import ${sampleCount} samples`);
}

async function reviewWithPdf(labDevice) {
  labDevice.documentPicker.setNextFile({ name: "report.pdf", content: buildPdfBytes() });
  await pressText("Review");
  await pressText("Attach a PDF");
  await screen.findByText("report.pdf");
}

function waitForRevision(order, revision) {
  return waitForServerRow("orders", order.id, { revision });
}

export async function postResults(labDevice, order) {
  await reviewWithPdf(labDevice);
  await pressText("Post results");
  await waitForRevision(order, 1);
}

export async function postAmendment(labDevice, order, reason) {
  await reviewWithPdf(labDevice);
  await typeText("Reason for amendment", reason);
  await pressText("Post amendment");
  await waitForRevision(order, 2);
}
