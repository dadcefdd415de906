import { LIBRARY_MATERIALS, THEATER_MATERIALS, WAREHOUSE_MATERIALS } from "./asbestosMaterials";
import {
  buildDetectionLimit,
  buildMeasurement,
  describeAirSample,
  describeFieldBlank,
} from "./descriptions";

const ASBESTOS_JOB = { user: "inspector", specialty: "asbestos", licenses: ["asbestos"] };
const LIBRARY_ANSWERS = {
  client: "Westbrook Library Trustees",
  buildingUse: "Other",
  yearBuilt: 1962,
  floorCount: 2,
  floorArea: 7400,
  inaccessibleAreas: false,
};

function describeClearanceSample(locationDesc, finding, fields) {
  const labFields = { analysisCode: "PCM", findings: [finding], ...fields };
  return describeAirSample(locationDesc, 10, 120, { purpose: "clearance", ...labFields });
}

const PCM_BLANK = describeFieldBlank("air", {
  analysisCode: "PCM",
  findings: [buildDetectionLimit(7, "f/mm²")],
});

const asbestosDraft = {
  ...ASBESTOS_JOB,
  ...THEATER_MATERIALS,
  site: "theater",
  businessDaysAgo: 2,
  status: "draft",
  answers: { client: "Orchard Arts Council", surveyType: "Renovation", yearBuilt: 1938 },
};

const asbestosDemolition = {
  ...ASBESTOS_JOB,
  ...WAREHOUSE_MATERIALS,
  site: "warehouse",
  businessDaysAgo: 4,
  answers: {
    client: "Canal Road Development",
    surveyType: "Demolition",
    description: "Survey of the whole warehouse and its offices before demolition.",
    buildingUse: "Industrial",
    yearBuilt: 1957,
    floorCount: 1,
    floorArea: 9400,
    locationMethod: "Random grid",
    inaccessibleAreas: true,
    inaccessibleAreaList: "Flooded pipe trench under Bay 6",
  },
  photos: [
    { scene: "pipeInsulation", caption: "Damaged pipe insulation, boiler room", sampleIndex: 12 },
  ],
  orders: {
    asbestosInAnalysis: { status: "in_analysis", turnaround: "3-day", isPositiveStop: true },
  },
};

const asbestosSurvey = {
  ...ASBESTOS_JOB,
  ...LIBRARY_MATERIALS,
  site: "library",
  businessDaysAgo: 21,
  answers: {
    ...LIBRARY_ANSWERS,
    surveyType: "Renovation",
    description: "Materials to be disturbed by the boiler replacement and the reading room refit.",
    locationMethod: "Materials to be disturbed",
    findings:
      "A licensed contractor must remove the pipe insulation and the floor tile mastic before work disturbs them. Treat the fire doors as asbestos-containing.",
  },
  photos: [
    { scene: "pipeInsulation", caption: "Pipe insulation in the boiler room", sampleIndex: 0 },
    { scene: "floorTile", caption: "Floor tile over black mastic", sampleIndex: 3 },
    { scene: "ceilingStain", caption: "Ceiling tile in the reading room", sampleIndex: 7 },
  ],
  orders: {
    asbestosPosted: { status: "results_posted", turnaround: "standard", isPositiveStop: true },
  },
};

const asbestosClearance = {
  ...ASBESTOS_JOB,
  site: "library",
  businessDaysAgo: 5,
  answers: {
    ...LIBRARY_ANSWERS,
    surveyType: "Clearance",
    description: "Air clearance after removal of the basement pipe insulation.",
    areaAbated: 140,
    visualCheckPassed: true,
    aggressiveSampling: true,
    clearanceMethod: "PCM",
  },
  samples: [
    describeClearanceSample("Boiler room, north", buildDetectionLimit(0.0022, "f/cc")),
    describeClearanceSample("Boiler room, south", buildMeasurement(0.004, "f/cc")),
    describeClearanceSample("Corridor, east", buildMeasurement(0.005, "f/cc")),
    describeClearanceSample("Corridor, west", buildMeasurement(0.008, "f/cc")),
    describeClearanceSample("Storage room", buildMeasurement(0.01, "f/cc"), {
      amendedFindings: [buildMeasurement(0.011, "f/cc")],
    }),
    PCM_BLANK,
    PCM_BLANK,
  ],
  orders: {
    pcmAmended: {
      status: "results_posted",
      turnaround: "same-day",
      amendmentReason: "Sample 05 was recounted during quality control.",
    },
  },
};

export const ASBESTOS_JOBS = {
  asbestosDraft,
  asbestosDemolition,
  asbestosSurvey,
  asbestosClearance,
};
