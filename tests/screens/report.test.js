import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { strFromU8, unzipSync } from "fflate";
import { randomUUID } from "node:crypto";

import { takeConsoleErrors } from "../support/consoleErrors";
import { getDocumentText } from "../support/exportContext";
import { buildFinding, buildResultsPayload, buildSampleResult } from "../support/factories/results";
import { buildPdfBytes } from "../support/fileContents";
import { pressButton, pressText } from "../support/interactions";
import { seedJob, submitOrderElsewhere } from "../support/orderScreens";
import { callAs } from "../support/organization";
import { renderApp } from "../support/renderApp";
import { uploadMedia } from "../support/server/records";
import { setOnline } from "../support/userFlows";

const LAB_PDF_BYTES = buildPdfBytes({ content: "lab report" });

let job;
let order;

// No test changes the server's data, so they share one inspection with two of three samples posted.
beforeAll(async () => {
  job = await seedJob();
  order = await submitOrderElsewhere(job, { samples: job.samples.slice(0, 2) });
  const { labStaff } = job;
  const findings = [buildFinding({ value: 7.2, unit: "µg/ft²" })];
  await callAs(labStaff, "markOrderReceived", { orderId: order.id });
  await callAs(labStaff, "markOrderInAnalysis", { orderId: order.id });
  const payload = buildResultsPayload(order, {
    commandId: randomUUID(),
    resultFileKey: await uploadMedia(labStaff, "report", LAB_PDF_BYTES),
    fileName: "report.pdf",
    byteCount: LAB_PDF_BYTES.length,
    results: order.sampleLines.map(({ sampleId }) => buildSampleResult({ sampleId, findings })),
  });
  await callAs(labStaff, "postOrderResults", payload);
});

async function openScreen(route, { isOnline }) {
  const params = route === "Report" ? job.params : { orderId: order.id };
  const { device } = await renderApp({ user: job.inspector, route, params });
  await setOnline(device, isOnline);
  return device;
}

async function findSharedFile(device) {
  await waitFor(() => expect(device.sharing.sharedFiles).toHaveLength(1));
  return device.sharing.sharedFiles[0];
}

describe("the Report screen", () => {
  test("creates the report offline and shows it before it is shared", async () => {
    const device = await openScreen("Report", { isOnline: false });

    await pressButton("Create report");
    await screen.findByTestId("pdf-view");
    await pressButton("Share");

    const { fileName, bytes } = await findSharedFile(device);
    expect(fileName).toBe("Report 270108-A301 Alder Street School.pdf");
    expect(getDocumentText(strFromU8(bytes))).toMatch(
      /1 sample was not sent to a lab.*7\.2 µg\/ft²/,
    );
  });

  test("downloads the lab's PDF into the ZIP", async () => {
    const device = await openScreen("Report", { isOnline: true });

    await pressText("Whole inspection");

    const entries = unzipSync((await findSharedFile(device)).bytes);
    expect(entries["Lab reports/NGE-270108-Z901 revision 1.pdf"]).toEqual(LAB_PDF_BYTES);
  });

  test("asks before sharing a ZIP that lacks files", async () => {
    const device = await openScreen("Report", { isOnline: false });

    await pressText("Whole inspection");

    expect(await screen.findByText("2 files aren't on this phone")).toBeOnTheScreen();
    expect(device.sharing.shareFile).not.toHaveBeenCalled();
  });

  test("shares nothing after Cancel", async () => {
    const device = await openScreen("Report", { isOnline: true });
    const pdfUri = await device.files.writeTemporaryText("report.pdf", "%PDF-");
    let resolvePdf;
    device.printer.createPdf.mockReturnValueOnce(new Promise((resolve) => (resolvePdf = resolve)));
    await pressText("Whole inspection");
    await screen.findByText("Laying out the pages");

    await pressButton("Cancel");
    await act(async () => resolvePdf(pdfUri));

    expect(await screen.findByRole("button", { name: "Create report" })).toBeOnTheScreen();
    expect(device.sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe("a posted order", () => {
  test("exports its own samples as CSV", async () => {
    const device = await openScreen("OrderDetail", { isOnline: false });

    await pressButton("Export");

    const { bytes } = await findSharedFile(device);
    expect(strFromU8(bytes).match(/^270108-A301-\d+/gm)).toEqual([
      "270108-A301-01",
      "270108-A301-02",
    ]);
  });

  test("opens its lab report when the connection returns", async () => {
    const device = await openScreen("OrderDetail", { isOnline: false });
    await pressText("Lab report");
    await screen.findByText("Not downloaded yet");

    await setOnline(device, true);

    const pdfView = await screen.findByTestId("pdf-view");
    expect(await device.files.readBytes(pdfView.props.uri)).toEqual(LAB_PDF_BYTES);
  });

  test("offers to share a lab report that cannot be displayed", async () => {
    await openScreen("OrderDetail", { isOnline: true });
    await pressText("Lab report");

    fireEvent(await screen.findByTestId("pdf-view"), "error", new Error("Password required"));

    expect(screen.getByText("This PDF can't be shown")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Share" })).toBeOnTheScreen();
    expect(takeConsoleErrors()).toEqual([expect.stringContaining("Password required")]);
  });
});
