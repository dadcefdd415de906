import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";

import { createFinding } from "../../../domain/results/findings";
import { callAs, readRow } from "../../emulatorAdmin";

const REPORT_FILE = {
  name: "Brookfield report 24-1187.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.7".padEnd(412 * 1024)),
};

function buildTextFile(name, lines) {
  return { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
}

function postFromAnotherDevice(user, order) {
  const finding = createFinding({ qualifier: "below_detection_limit", value: 2.5, unit: "µg/ft²" });
  return callAs(user, "postOrderResults", {
    orderId: order.id,
    commandId: randomUUID(),
    expectedRevision: 0,
    results: order.sampleLines.map(({ sampleId }) => ({
      sampleId,
      disposition: "analyzed",
      findings: [finding],
    })),
  });
}

export const scenes = [
  {
    name: "inbox",
    role: "labStaff",
    async run({ demo, capture, navigateTo, pressButton, pressText, typeText, scanBarcode }) {
      const { orders } = demo.ids;
      await capture("inbox");
      await pressText(/^At the lab/);
      await capture("inbox-at-lab");
      await pressText("Posted");
      await pressButton("Scan a label");
      await scanBarcode(orders.otherLab);
      await capture("inbox-unknown-label");
      await pressButton("Dismiss");
      await typeText("Search", "ZZ-999");
      await capture("inbox-no-match");

      await navigateTo("LabOrder", { orderId: orders.rushSubmitted });
      await capture("order-submitted");
      await pressButton("Mark received");
      await typeText("Condition note", "Box crushed at one corner. Seal intact.");
      await pressText(/-01$/);
      await capture("receipt-condition");
      await pressText("Damaged");
      await capture("receipt");
      await pressButton("Confirm receipt");
      await capture("order-received");
      await navigateTo("LabOrder", { orderId: orders.cancelled });
      await capture("order-cancelled");
      await navigateTo("LabOrder", { orderId: orders.otherLab });
      await capture("order-missing");
    },
  },
  {
    name: "empty",
    role: "otherLabStaff",
    async run({ capture }) {
      await capture("inbox-empty");
    },
  },
  {
    name: "entry",
    role: "labStaff",
    async run({
      page,
      demo,
      capture,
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
      await capture("entry-positive-stop");
      // Next skips the six positive-stopped samples.
      await page.getByLabel(/^Result for .*-01$/).press("Enter");
      await page
        .getByLabel(/^Result for .*-08$/)
        .and(page.locator(":focus"))
        .fill("15abc");
      await pressButton("Review");
      await capture("entry-errors");
      await pressText(/^08 · /);
      await typeText("Layer for finding 1", "Sealant");
      await typeText("Result for finding 1", "ND");
      await capture("sample");
      await pressButton("Add layer");
      await typeText("Layer for finding 2", "Base coat");
      await pressButton("Add Chrysotile");
      await typeText("Result for finding 2", "4");
      await scrollToText("Status");
      await capture("sample-layers");
      await pressButton("Done");
      await capture("entry-layers");

      await pressButton("Review");
      await page.getByLabel(/^Result for .*-13$/).click();
      for (let sampleNumber = 13; sampleNumber <= 24; sampleNumber++) {
        await page.locator("input:focus").fill("ND");
        await page.keyboard.press("Enter", { delay: 100 });
      }
      await pressButton("Review");
      await waitForText("Review results");
      await capture("review-asbestos");
    },
  },
  {
    name: "import",
    role: "labStaff",
    async run({ demo, capture, navigateTo, pressButton, pickFile, setOnline, waitForText }) {
      const order = await readRow("orders", demo.ids.orders.leadInAnalysis);
      const buildCsvFile = (texts, extraRows = []) =>
        buildTextFile("Run 0108.csv", [
          "Sample ID;Result;Unit",
          ...order.sampleLines.map(
            (line, index) => `${line.sampleCode};${texts[index] ?? "<2.5"};${line.defaultUnit}`,
          ),
          ...extraRows,
        ]);
      await navigateTo("LabOrder", { orderId: order.id });
      await pressButton("Enter results");
      await pressButton("Import CSV");
      await capture("import");
      await pickFile("CSV file", buildTextFile("Run 0108.csv", ["Sample ID,Result", "01,7.2"]));
      await capture("import-file-error");
      await pickFile("CSV file", buildCsvFile(["7.2", "1,250"], ["QC-14;98;%"]));
      await capture("import-row-errors");
      await pickFile("CSV file", buildCsvFile(["7.2", "1250"]));
      await capture("import-ready");
      await pressButton(/^Import \d/);
      await capture("entry-complete");

      await pressButton("Review");
      await pickFile("Lab report", buildTextFile("Notes.pdf", ["Not a PDF"]));
      await capture("review-file-error");
      await pickFile("Lab report", REPORT_FILE);
      await capture("review");
      await setOnline(false);
      await pressButton("Post results");
      await capture("order-posted-offline");

      await postFromAnotherDevice(demo.users.labStaff, order);
      await setOnline(true);
      await waitForText("Not posted. Your draft is saved.");
      await capture("order-rejected");
      await pressButton("Continue draft");
      await pressButton("Review");
      await pressButton("Post amendment");
      await capture("review-amendment");
    },
  },
  {
    name: "inspector",
    role: "inspector",
    async run({ demo, capture, navigateTo, pressText, scrollToText }) {
      const { orders } = demo.ids;
      await navigateTo("OrderDetail", { orderId: orders.leadPosted });
      await capture("results-lead");
      await navigateTo("OrderDetail", { orderId: orders.asbestosPosted });
      await capture("results-asbestos-areas");
      await scrollToText("Results");
      await capture("results-asbestos-samples");
      await navigateTo("OrderDetail", { orderId: orders.moldPosted });
      await capture("results-mold-chart");
      await scrollToText("Results");
      await capture("results-mold-samples");
      await navigateTo("OrderDetail", { orderId: orders.pcmAmended });
      await capture("results-amended");
      await pressText("Revision 1 · superseded");
      await capture("results-superseded");
    },
  },
];
