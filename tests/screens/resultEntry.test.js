import { screen, waitFor } from "@testing-library/react-native";
import { Buffer } from "node:buffer";

import { formatResultLines } from "../../domain/results/formatFinding";
import * as sampleLineFormatters from "../../domain/results/formatSampleLine";
import { buildPdfBytes } from "../support/fileContents";
import { pressButton, pressByRole, pressText, typeText } from "../support/interactions";
import { createLabOrder, postTypedResults } from "../support/labOrders";
import { findRows } from "../support/organization";
import { renderApp, restartApp } from "../support/renderApp";
import { BULK_ASBESTOS, FLOOR_WIPE } from "../support/resultFixtures";
import { waitForServerRow } from "../support/serverRows";
import { setOnline } from "../support/userFlows";

const FIRST_RESULT = "Result for 270108-A301-01";
const SECOND_RESULT = "Result for 270108-A301-02";

async function openResultEntry(lineOverrides, orderOverrides) {
  const { labStaff, order } = await createLabOrder(lineOverrides, orderOverrides);
  const { device } = await renderApp({
    user: labStaff,
    route: "LabOrder",
    params: { orderId: order.id },
  });
  await pressText("Enter results");
  return { labStaff, order, device };
}

async function attachReport(device, content = buildPdfBytes()) {
  device.documentPicker.setNextFile({ name: "report.pdf", content });
  await pressButton("Lab report");
}

async function postWithReport(device) {
  await pressText("Review");
  await attachReport(device);
  await screen.findByText("report.pdf");
  await pressText("Post results");
  await screen.findByText("Timeline");
}

/** Waits for `revision` on the server, and returns its results as text, by sample line. */
async function readServerResults(order, revision = 1) {
  await waitForServerRow("orders", order.id, { revision });
  const results = await findRows("results", { orderId: order.id, revision });
  return order.sampleLines.map(({ sampleId }) =>
    formatResultLines(results.find((result) => result.sampleId === sampleId)),
  );
}

test("posts a value and a flagged detection limit", async () => {
  const { order, device } = await openResultEntry([FLOOR_WIPE, FLOOR_WIPE]);

  await typeText(FIRST_RESULT, "7.2");
  await typeText(SECOND_RESULT, "2.5");
  await pressByRole("checkbox", "Below detection limit for 270108-A301-02");
  await postWithReport(device);

  expect(await readServerResults(order)).toEqual([["7.2 µg/ft²"], ["<2.5 µg/ft²"]]);
});

test("a positive layer stops the rest of its area", async () => {
  const { order, device } = await openResultEntry([BULK_ASBESTOS, BULK_ASBESTOS], {
    isPositiveStop: true,
  });

  await pressText("01 · Room 101");
  await typeText("Layer for finding 1", "Tile");
  await typeText("Result for finding 1", "ND");
  await pressText("Add layer");
  await typeText("Layer for finding 2", "Mastic");
  await pressText("Chrysotile");
  await typeText("Result for finding 2", "4");
  await pressText("Done");
  await postWithReport(device);

  expect(await readServerResults(order)).toEqual([
    ["Tile: None detected", "Mastic, Chrysotile: 4%"],
    ["Not analyzed (positive stop)"],
  ]);
});

test("Review marks every invalid and missing result", async () => {
  await openResultEntry([FLOOR_WIPE, FLOOR_WIPE]);

  await typeText(FIRST_RESULT, "15abc");
  await pressText("Review");

  expect(screen.getByText("Enter a number, <5, ND or trace")).toBeOnTheScreen();
  expect(screen.getByText("Enter a result")).toBeOnTheScreen();
});

test("a keystroke in a 200-sample order re-renders only its row", async () => {
  await openResultEntry(Array(200).fill(FLOOR_WIPE));
  await typeText(FIRST_RESULT, "7");
  const formatLineTitle = jest.spyOn(sampleLineFormatters, "formatLineTitle");

  await typeText(FIRST_RESULT, "7.2");

  expect(formatLineTitle).toHaveBeenCalledTimes(1);
});

test("the draft is restored after the app is terminated", async () => {
  const { order } = await openResultEntry([FLOOR_WIPE]);
  await typeText(FIRST_RESULT, "7.2");

  await restartApp({ route: "LabOrder", params: { orderId: order.id } });
  await pressText("Continue draft");

  expect(await screen.findByLabelText(FIRST_RESULT)).toHaveDisplayValue("7.2");
});

test("a discarded draft is not restored", async () => {
  await openResultEntry([FLOOR_WIPE]);
  await typeText(FIRST_RESULT, "7.2");

  await pressButton("Discard draft");
  await pressText("Discard");
  await pressButton("Enter results");

  expect(await screen.findByLabelText(FIRST_RESULT)).toHaveDisplayValue("");
});

test.each([
  ["a file that is not a PDF", () => "plain text", /isn't a PDF/],
  ["a 21 MB PDF", () => buildPdfBytes({ byteCount: 21 * 1024 * 1024 }), /larger than 20 MB/],
])("%s is rejected at the field, and the results remain", async (_, buildContent, message) => {
  const { device } = await openResultEntry([FLOOR_WIPE]);
  await typeText(FIRST_RESULT, "7.2");
  await pressText("Review");

  await attachReport(device, buildContent());

  expect(await screen.findByRole("alert")).toHaveTextContent(message);
  expect(screen.getByText("Attach a PDF")).toBeOnTheScreen();
  expect(screen.getByText("7.2 µg/ft²")).toBeOnTheScreen();
});

test("the exported starter file imports once it is filled in", async () => {
  const { device } = await openResultEntry([FLOOR_WIPE]);
  await pressText("Import CSV");
  await pressText("Export starter file");
  await waitFor(() => expect(device.sharing.sharedFiles).toHaveLength(1));
  const starterText = Buffer.from(device.sharing.sharedFiles[0].bytes).toString();
  device.documentPicker.setNextFile({
    name: "results.csv",
    content: starterText.replace("-01,,", "-01,4.9,"),
  });

  await pressText("Choose a CSV file");
  await pressText("Import 1 sample");

  expect(await screen.findByLabelText(FIRST_RESULT)).toHaveDisplayValue("4.9");
});

test("an imported layer stays editable when the finding above it is removed", async () => {
  const { device } = await openResultEntry([FLOOR_WIPE]);
  const content =
    "Sample ID,Result,Unit,Layer\n270108-A301-01,7.2,ug/ft2,\n270108-A301-01,3,ug/ft2,Top coat";
  device.documentPicker.setNextFile({ name: "results.csv", content });
  await pressText("Import CSV");
  await pressText("Choose a CSV file");
  await pressText("Import 1 sample");
  await pressText("01 · Room 101");

  await pressButton("Remove finding 1");
  await pressButton("Remove");
  await waitFor(() => expect(screen.queryByText("Finding 2")).toBeNull());

  expect(screen.getByLabelText("Layer for finding 1")).toHaveDisplayValue("Top coat");
});

test("the CSV preview numbers each problem row and changes nothing", async () => {
  const { device } = await openResultEntry([FLOOR_WIPE, FLOOR_WIPE]);
  const content =
    "Sample ID,Result,Unit\n270108-A301-01,7.2,ug/ft2\n270108-A301-02,15abc,ug/ft2\nQC-1,98,%";
  device.documentPicker.setNextFile({ name: "results.csv", content });

  await pressText("Import CSV");
  await pressText("Choose a CSV file");

  expect(await screen.findByText("Row 3 · 270108-A301-02")).toBeOnTheScreen();
  expect(screen.getByText("Row 4 · QC-1")).toBeOnTheScreen();
  await pressButton("Back");
  expect(screen.getByText("0 of 2 samples entered")).toBeOnTheScreen();
});

test("an amendment needs a reason", async () => {
  const { labStaff, order } = await createLabOrder([FLOOR_WIPE]);
  await postTypedResults(labStaff, order, ["4.9"]);
  await renderApp({ user: labStaff, route: "LabOrder", params: { orderId: order.id } });
  await pressText("Amend results");
  await pressText("Review");

  await pressText("Post amendment");

  expect(screen.getByText("Enter the reason for this amendment")).toBeOnTheScreen();
});

test("a report rejected as stale keeps its draft and PDF, and posts as an amendment", async () => {
  const { labStaff, order, device } = await openResultEntry([FLOOR_WIPE]);
  await setOnline(device, false);
  await typeText(FIRST_RESULT, "7.2");
  await postWithReport(device);
  await postTypedResults(labStaff, order, ["4.9"]);
  await setOnline(device, true);
  await screen.findByText("Not posted. Your draft is saved.");

  await pressText("Continue draft");
  await pressText("Review");
  await screen.findByText("Was: 4.9 µg/ft²");
  await typeText("Reason for amendment", "Rerun");
  await pressText("Post amendment");

  expect(await readServerResults(order, 2)).toEqual([["7.2 µg/ft²"]]);
  expect(await screen.findByText("PDF · 1 KB")).toBeOnTheScreen();
});

test("discarding a reopened amendment keeps the draft of the report that is still queued", async () => {
  const { labStaff, order, device } = await openResultEntry([FLOOR_WIPE]);
  await setOnline(device, false);
  await typeText(FIRST_RESULT, "7.2");
  await postWithReport(device);
  await pressText("Amend results");
  await typeText(FIRST_RESULT, "8");
  await restartApp({ route: "LabOrder", params: { orderId: order.id } });
  await pressText("Continue draft");
  await pressButton("Discard draft");
  await pressText("Discard");

  await postTypedResults(labStaff, order, ["4.9"]);
  await setOnline(device, true);
  await pressText("Continue draft");

  expect(await screen.findByLabelText(FIRST_RESULT)).toHaveDisplayValue("7.2");
});
