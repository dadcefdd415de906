import { createFinding } from "../../../domain/results/findings";
import { buildMeasurement } from "./descriptions";

const FRIABLE_SURFACING = { materialClass: "surfacing", isFriable: true };
const PIPE_INSULATION = { materialClass: "thermal", isFriable: true, quantityUnit: "linear_feet" };
const POSITIVE_STOP = { disposition: "positive_stop" };

function buildAsbestosLayer(layer, analyte, percent) {
  return buildMeasurement(percent, "%", { layer, analyte });
}

function buildNegativeLayer(layer) {
  return createFinding({ qualifier: "none_detected", layer });
}

/** Returns a job's `areas` and `samples`: one sample per location, with the result at its index. */
function describeMaterials(materials) {
  const areas = [];
  const samples = [];
  for (const { sampleLocations, results = [], ...fields } of materials) {
    const code = `HA-${String(areas.length + 1).padStart(2, "0")}`;
    areas.push({ code, locations: sampleLocations.join("; "), ...fields });
    for (const [index, locationDesc] of sampleLocations.entries()) {
      const sample = { type: "bulk", locationDesc, material: fields.description };
      samples.push({ ...sample, areaCode: code, analysisCode: "PLM", ...results[index] });
    }
  }
  return { areas, samples };
}

export const WAREHOUSE_MATERIALS = describeMaterials([
  {
    ...FRIABLE_SURFACING,
    description: "Sprayed fireproofing",
    quantity: 6200,
    condition: "damaged",
    sampleLocations: ["Bay 1", "Bay 2", "Bay 3", "Bay 4", "Bay 5", "Bay 6", "Mezzanine"],
  },
  {
    ...FRIABLE_SURFACING,
    description: "Ceiling texture",
    quantity: 1800,
    sampleLocations: ["Front office", "Dispatch", "Break room", "Corridor", "Records room"],
  },
  {
    ...PIPE_INSULATION,
    description: "Pipe insulation",
    quantity: 340,
    condition: "significantly_damaged",
    sampleLocations: ["Boiler room", "Bay 2", "Loading dock"],
  },
  {
    description: "9 × 9 in floor tile, green",
    quantity: 1500,
    sampleLocations: ["Front office", "Dispatch", "Corridor"],
  },
  { description: "Window glazing", quantity: 90, sampleLocations: ["North wall", "South wall"] },
  { description: "Built-up roofing", quantity: 9400, sampleLocations: ["East roof", "West roof"] },
  { description: "Drywall", quantity: 2600, sampleLocations: ["Dispatch", "Break room"] },
]);

export const LIBRARY_MATERIALS = describeMaterials([
  {
    ...PIPE_INSULATION,
    description: "Pipe insulation",
    quantity: 120,
    condition: "damaged",
    sampleLocations: ["Boiler room", "Basement corridor", "Storage room"],
    results: [
      { findings: [buildAsbestosLayer("Insulation", "Chrysotile", 5)] },
      POSITIVE_STOP,
      POSITIVE_STOP,
    ],
  },
  {
    description: "12 × 12 in floor tile, tan",
    quantity: 2200,
    sampleLocations: ["Reading room", "Circulation desk"],
    results: [
      { findings: [buildNegativeLayer("Tile"), buildAsbestosLayer("Mastic", "Chrysotile", 4)] },
      POSITIVE_STOP,
    ],
  },
  {
    description: "Window glazing",
    quantity: 40,
    sampleLocations: ["Reading room", "Stairwell"],
    results: [
      {
        findings: [
          createFinding({ qualifier: "trace", value: 1, unit: "%", analyte: "Chrysotile" }),
        ],
      },
      { findings: [buildNegativeLayer(null)] },
    ],
  },
  {
    description: "2 × 4 ft ceiling tile",
    quantity: 2200,
    isFriable: true,
    sampleLocations: ["Reading room", "Children's room"],
    results: [{ findings: [buildNegativeLayer(null)] }, { findings: [buildNegativeLayer(null)] }],
  },
  {
    description: "Fire doors",
    locations: "Boiler room; Stairwell",
    quantity: 3,
    quantityUnit: "each",
    isAssumed: true,
    sampleLocations: [],
  },
]);

export const THEATER_MATERIALS = describeMaterials([
  {
    ...FRIABLE_SURFACING,
    description: "Acoustic ceiling plaster",
    quantity: 3400,
    sampleLocations: ["Auditorium, front", "Balcony"],
  },
  {
    ...PIPE_INSULATION,
    description: "Pipe insulation",
    quantity: 85,
    sampleLocations: ["Boiler room", "Under the stage", "Dressing room"],
  },
  {
    description: "Stage fire curtain",
    locations: "Proscenium",
    quantity: 600,
    isAssumed: true,
    sampleLocations: [],
  },
]);
