import Papa from "papaparse";

import { createSamplesCsv } from "../../exports/documentFiles";
import { createOfflineExportContext } from "../support/exportContext";
import { buildAirSample } from "../support/factories/samples";
import {
  buildAsbestosRecord,
  buildInspectionRecord,
  buildLeadRecord,
} from "../support/inspectionRecords";
import { FLOOR_WIPE } from "../support/resultFixtures";

async function exportRows(record, order) {
  const context = await createOfflineExportContext();
  const { uri } = await createSamplesCsv(context, record, order);
  return Papa.parse(await context.files.readText(uri), { header: true, skipEmptyLines: true }).data;
}

test("writes a result beside its sample, limit and outcome", async () => {
  const rows = await exportRows(buildLeadRecord());

  expect(rows[2]).toMatchObject({
    "Sample ID": "270108-A301-03",
    Type: "Dust wipe",
    Surface: "Trough",
    Collected: "2027-01-08 10:00:00",
    Order: "NGE-270108-A302",
    Result: "100",
    Unit: "µg/ft²",
    "Reference limit": "Action level 100 µg/ft²",
    "Sample outcome": "At or above",
  });
});

test("reports that reportable lead below the action level is a hazard", async () => {
  const [row] = await exportRows(buildLeadRecord());

  expect(row["Outcome note"]).toMatch(/is a dust-lead hazard/);
});

test.each([
  ["2400", "2400"],
  ["0", "0"],
  ["0.010", "0.010"],
  ["<2.5", "<2.5"],
  ["ND", "None detected"],
  ["overloaded", ""],
])("writes the result %j as %j", async (typedResult, expectedCell) => {
  const rows = await exportRows(buildLeadRecord({ typedResults: [[FLOOR_WIPE, typedResult]] }));

  expect(rows).toMatchObject([{ Result: expectedCell }]);
});

test("writes a row for each layer of a sample", async () => {
  const rows = await exportRows(buildAsbestosRecord());

  expect(rows.filter((row) => row["Sample ID"] === "270108-A301-04")).toMatchObject([
    { Layer: "Tile", Result: "None detected" },
    { Layer: "Mastic", Analyte: "Chrysotile", Result: "4" },
  ]);
});

test("includes a sample that was never ordered", async () => {
  const rows = await exportRows(buildInspectionRecord({ samples: [buildAirSample()] }));

  expect(rows).toMatchObject([{ "Volume (L)": "150", Status: "Not sent to a lab", Result: "" }]);
});

test("keeps a location of =1+1 as text", async () => {
  const samples = [buildAirSample({ locationDesc: "=1+1" })];

  expect(await exportRows(buildInspectionRecord({ samples }))).toMatchObject([
    { Location: "'=1+1" },
  ]);
});

test("exports only the samples of one order when given it", async () => {
  const record = buildLeadRecord();
  record.samples.push(buildAirSample({ id: "sample-9", sampleCode: "09" }));

  expect(await exportRows(record, record.orders[0])).toHaveLength(4);
});
