import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";

import { createFinding } from "../../../domain/results/findings";
import { getSuggestedUnit } from "../../../domain/results/units";
import { callAs, readRow, writeRows } from "../../emulatorAdmin";

const REPORT_FILE = {
  name: "Brookfield report 24-1187.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.7".padEnd(412 * 1024)),
};

function buildTextFile(name, lines) {
  return { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
}

function findFocusedResultInput(page, sampleNumber) {
  const label = new RegExp(`^Result for .*-0?${sampleNumber}$`);
  return page.getByLabel(label).and(page.locator(":focus"));
}

function postFromAnotherDevice(user, order) {
  const finding = { qualifier: "below_detection_limit", value: 2.5 };
  return callAs(user, "postOrderResults", {
    orderId: order.id,
    commandId: randomUUID(),
    expectedRevision: 0,
    results: order.sampleLines.map((line) => ({
      sampleId: line.sampleId,
      disposition: "analyzed",
      findings: [createFinding({ ...finding, unit: getSuggestedUnit(line) })],
    })),
  });
}

/** Turns the demo's PCM clearance into a TEM one, whose limit applies to the mean. */
async function postTemClearance({ ids, users }) {
  const order = await readRow("orders", ids.orders.pcmAmended);
  const analysis = { analysisCode: "TEM", analysisName: "TEM, AHERA", method: "tem" };
  const sampleLines = order.sampleLines.map((line) => ({ ...line, ...analysis }));
  const values = [15, 31, 46, 62, 230, 0, 0];
  await writeRows("orders", [{ ...order, sampleLines }]);
  await callAs(users.labStaff, "postOrderResults", {
    orderId: order.id,
    commandId: randomUUID(),
    expectedRevision: order.revision,
    amendmentReason: "Analyzed again by TEM.",
    results: sampleLines.map(({ sampleId }, index) => ({
      sampleId,
      disposition: "analyzed",
      findings: [createFinding({ qualifier: "measured", value: values[index], unit: "s/mm²" })],
    })),
  });
}

export const scenes = [
  {
    name: "inbox",
    role: "labStaff",
    async run({ demo, captureScreen, navigateTo, pressButton, pressText, typeText, scanBarcode }) {
      const { orders } = demo.ids;
      await captureScreen("inbox");
      await pressText(/^At the lab/);
      await captureScreen("inbox-at-lab");
      await pressText("Posted");
      await pressButton("Scan a label");
      await scanBarcode(orders.otherLab);
      await captureScreen("inbox-unknown-label");
      await pressButton("Dismiss");
      await typeText("Search", "ZZ-999");
      await captureScreen("inbox-no-match");

      await navigateTo("LabOrder", { orderId: orders.rushSubmitted });
      await captureScreen("order-submitted");
      await pressButton("Mark received");
      await typeText("Condition note", "Box crushed at one corner. Seal intact.");
      await pressText(/-01$/);
      await captureScreen("receipt-condition");
      await pressText("Damaged");
      await captureScreen("receipt");
      await pressButton("Confirm receipt");
      await captureScreen("order-received");
      await navigateTo("LabOrder", { orderId: orders.cancelled });
      await captureScreen("order-cancelled");
      await navigateTo("LabOrder", { orderId: orders.otherLab });
      await captureScreen("order-missing");
    },
  },
  {
    name: "empty",
    role: "otherLabStaff",
    async run({ captureScreen }) {
      await captureScreen("inbox-empty");
    },
  },
  {
    name: "entry",
    role: "labStaff",
    async run({
      page,
      demo,
      captureScreen,
      navigateTo,
      pressButton,
      pressText,
      typeText,
      scrollToText,
      waitForText,
    }) {
      await navigateTo("LabOrder", { orderId: demo.ids.orders.asbestosInAnalysis });
      await pressButton("Enter results");
      await typeText(/^Result for .*-01$/, "5% chrysotile");
      await captureScreen("entry-positive-stop");
      // Next skips the six positive-stopped samples.
      await page.getByLabel(/^Result for .*-01$/).press("Enter");
      await findFocusedResultInput(page, 8).fill("15abc");
      await pressButton("Review");
      await captureScreen("entry-errors");
      await pressText(/^08\s· /);
      await typeText("Layer for finding 1", "Sealant");
      await typeText("Result for finding 1", "ND");
      await captureScreen("sample");
      await pressButton("Add layer");
      await typeText("Layer for finding 2", "Base coat");
      await pressButton("Add Chrysotile");
      await typeText("Result for finding 2", "4");
      await scrollToText("Status");
      await captureScreen("sample-layers", { visibleText: "Add layer" });
      await pressButton("Done");
      await captureScreen("entry-layers");

      await pressButton("Review");
      await page.getByLabel(/^Result for .*-13$/).click();
      for (let sampleNumber = 13; sampleNumber <= 24; sampleNumber++) {
        const input = findFocusedResultInput(page, sampleNumber);
        await input.fill("ND");
        await input.press("Enter");
      }
      await pressButton("Review");
      await waitForText("Review results");
      await captureScreen("review-asbestos");
    },
  },
  {
    name: "import",
    role: "labStaff",
    async run({ demo, captureScreen, navigateTo, pressButton, pickFile, setOnline, waitForText }) {
      const order = await readRow("orders", demo.ids.orders.leadInAnalysis);
      const buildCsvFile = (texts, extraRows = []) =>
        buildTextFile("Run 0108.csv", [
          "Sample ID;Result;Unit",
          ...order.sampleLines.map(
            (line, index) =>
              `${line.sampleCode};${texts[index] ?? "<2.5"};${getSuggestedUnit(line)}`,
          ),
          ...extraRows,
        ]);
      await navigateTo("LabOrder", { orderId: order.id });
      await pressButton("Enter results");
      await pressButton("Import CSV");
      await captureScreen("import");
      await pickFile("CSV file", buildTextFile("Run 0108.csv", ["Sample ID,Result", "01,7.2"]));
      await captureScreen("import-file-error");
      await pickFile("CSV file", buildCsvFile(["7.2", "1,250"], ["QC-14;98;%"]));
      await captureScreen("import-row-errors");
      await pickFile("CSV file", buildCsvFile(["7.2", "1250"]));
      await captureScreen("import-ready");
      await pressButton(/^Import \d/);
      await captureScreen("entry-complete");

      await pressButton("Review");
      await pickFile("Lab report", buildTextFile("Notes.pdf", ["Not a PDF"]));
      await captureScreen("review-file-error");
      await pickFile("Lab report", REPORT_FILE);
      await captureScreen("review");
      await setOnline(false);
      await pressButton("Post results");
      await captureScreen("order-posted-offline");

      await postFromAnotherDevice(demo.users.labStaff, order);
      await setOnline(true);
      await waitForText("Not posted. Your draft is saved.");
      await captureScreen("order-rejected");
      await pressButton("Continue draft");
      await pressButton("Review");
      await pressButton("Post amendment");
      await captureScreen("review-amendment");
    },
  },
  {
    name: "inspector",
    role: "inspector",
    async run({ demo, captureScreen, navigateTo, pressText, scrollToText }) {
      const { orders } = demo.ids;
      await navigateTo("OrderDetail", { orderId: orders.leadPosted });
      await captureScreen("results-lead");
      await navigateTo("OrderDetail", { orderId: orders.asbestosPosted });
      await captureScreen("results-asbestos-areas");
      await scrollToText("Results");
      await captureScreen("results-asbestos-samples");
      await navigateTo("OrderDetail", { orderId: orders.moldPosted });
      await captureScreen("results-mold-chart");
      await scrollToText("Results");
      await captureScreen("results-mold-samples");
      await navigateTo("OrderDetail", { orderId: orders.pcmAmended });
      await captureScreen("results-amended");
      await pressText("Revision 1 · superseded");
      await captureScreen("results-superseded");
    },
  },
  {
    name: "mean",
    role: "inspector",
    async run({ demo, captureScreen, navigateTo }) {
      await postTemClearance(demo);
      await navigateTo("OrderDetail", { orderId: demo.ids.orders.pcmAmended });
      await captureScreen("results-mean", { visibleText: /^The mean of 5 TEM samples/ });
    },
  },
];
