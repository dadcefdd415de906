import { findRowDifferences } from "../../components/sync/rowDifferences";
import { buildAirSample, buildWipeSample } from "../support/factories/samples";

const AREAS = [{ id: "area-2", code: "HA-2", description: "Floor tile" }];

test.each([
  ["Surface", { surfaceType: "sill" }],
  ["Homogeneous area", { homogeneousAreaId: "area-2" }],
  ["Cassette serial number", { cassetteSerialNumber: "DX-104" }],
  ["Collected", { collectedAt: "2027-01-04T15:00:00.000Z" }],
  ["Post-calibration flow", { postCalibrationFlowLpm: 14.2 }],
  ["Target volume", { targetVolumeL: 1200 }],
])("a conflict lists the %s of a sample", (label, changes) => {
  const currentRow = buildAirSample();
  const replacedRow = { ...currentRow, ...changes };

  const differences = findRowDifferences({
    table: "samples",
    currentRow,
    replacedRow,
    areas: AREAS,
  });

  expect(differences).toMatchObject([{ label }]);
});

test("a conflict lists different dimensions of an equal area", () => {
  const currentRow = buildWipeSample({ length: 12, width: 12 });
  const replacedRow = { ...currentRow, length: 6, width: 24 };

  expect(findRowDifferences({ table: "samples", currentRow, replacedRow, areas: [] })).toEqual([
    { label: "Dimensions", currentText: "12 × 12 in", replacedText: "6 × 24 in" },
  ]);
});
