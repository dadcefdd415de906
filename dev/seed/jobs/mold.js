import { createFinding } from "../../../domain/results/findings";
import {
  buildMeasurement,
  buildRepeatingRows,
  describeAirSample,
  describeFieldBlank,
} from "./descriptions";

const MOISTURE_KEYS = ["location", "material", "moisture", "surfaceTemperature"];

function describeSporeTrap(locationDesc, countsByTaxon = {}, fields = {}) {
  const findings = Object.entries(countsByTaxon).map(([analyte, count]) =>
    buildMeasurement(count, "spores/m³", { analyte }),
  );
  return describeAirSample(locationDesc, 15, 5, { analysisCode: "SPORE", findings, ...fields });
}

const moldDraft = {
  user: "inspector",
  site: "school",
  specialty: "mold",
  businessDaysAgo: 0,
  status: "draft",
  answers: {
    client: "Alder Street School Board",
    assessmentType: "Initial",
    occupied: true,
    weather: "Cloudy",
    temperature: 75,
    humidity: 60,
    waterIntrusion: false,
    moistureReadings: buildRepeatingRows(MOISTURE_KEYS, [
      ["Room 104, north wall", "Drywall", 24, 61],
      ["Room 104, east wall", "Drywall", 9, 71],
      ["Library ceiling", "Ceiling tile", 14, 69],
    ]),
    visibleGrowth: true,
    mustyOdor: true,
  },
  samples: [
    describeAirSample("Room 104", 15, 10, { cassetteSerialNumber: "38420117" }),
    describeAirSample("Boiler room", 15, 5, { cassetteSerialNumber: "38420118" }),
    { type: "tape", locationDesc: "Room 104, north wall", material: "Painted drywall" },
    describeFieldBlank("air", { cassetteSerialNumber: "38420119" }),
    describeAirSample("Library", 15, null, { targetVolumeL: 150 }),
  ],
  photos: [
    { scene: "wallGrowth", caption: "Growth at the base of the north wall", sampleIndex: 2 },
    { scene: "ceilingStain", caption: "Stained ceiling tile in the library" },
    { scene: "pipeInsulation", caption: "Condensation on the boiler room piping", sampleIndex: 1 },
    { scene: "airPump", caption: "Spore trap in Room 104", sampleIndex: 0 },
  ],
};

const moldAssessment = {
  user: "inspector",
  site: "loft",
  specialty: "mold",
  businessDaysAgo: 7,
  answers: {
    client: "Harbor Lofts Condominium Association",
    assessmentType: "Initial",
    occupied: true,
    weather: "Clear",
    temperature: 71,
    humidity: 58,
    waterIntrusion: true,
    waterSource: "Plumbing leak",
    waterCategory: "Category 1 (clean)",
    sourceRepaired: true,
    moistureReadings: buildRepeatingRows(MOISTURE_KEYS, [
      ["Bedroom closet, rear wall", "Drywall", 31, 62],
      ["Bedroom baseboard", "Wood", 22, 64],
      ["Living room, party wall", "Drywall", 8, 70],
    ]),
    visibleGrowth: true,
    areaAffected: 18,
    growthLocations: "Bedroom closet, lower rear wall and baseboard",
    growthMaterials: ["Drywall", "Wood"],
    mustyOdor: true,
    findings:
      "A supply line in the unit above leaked into the closet wall. The leak is repaired, but the drywall is still wet. Remove the lower 4 ft of drywall under containment and dry the framing before rebuilding.",
  },
  samples: [
    describeSporeTrap("Bedroom", {
      "Aspergillus/Penicillium": 2400,
      Cladosporium: 320,
      Stachybotrys: 120,
      Chaetomium: 80,
    }),
    describeSporeTrap("Living room", {
      "Aspergillus/Penicillium": 440,
      Cladosporium: 280,
      Basidiospores: 120,
    }),
    describeSporeTrap("Bedroom closet", {}, { disposition: "overloaded" }),
    describeSporeTrap(
      "Courtyard",
      { "Aspergillus/Penicillium": 160, Cladosporium: 760, Basidiospores: 520, Ascospores: 240 },
      { purpose: "outdoor_reference" },
    ),
    {
      type: "tape",
      locationDesc: "Closet, rear wall",
      material: "Painted drywall",
      analysisCode: "DIRECT",
      findings: [
        createFinding({ qualifier: "rating", analyte: "Stachybotrys", rating: "High" }),
        createFinding({ qualifier: "rating", analyte: "Chaetomium", rating: "Low" }),
      ],
    },
  ],
  photos: [
    { scene: "wallGrowth", caption: "Rear wall of the bedroom closet", sampleIndex: 4 },
    { scene: "airPump", caption: "Spore trap in the bedroom", sampleIndex: 0 },
  ],
  orders: {
    cancelled: { status: "cancelled", turnaround: "standard" },
    moldPosted: { status: "results_posted", turnaround: "3-day", notes: "Call with results." },
  },
};

const moldVerification = {
  user: "admin",
  site: "office",
  specialty: "mold",
  businessDaysAgo: 1,
  licenses: ["admin"],
  answers: {
    client: "Meridian Property Group",
    assessmentType: "Post-remediation",
    occupied: false,
    weather: "Clear",
    temperature: 69,
    humidity: 34,
    waterIntrusion: false,
    visibleGrowth: false,
    mustyOdor: false,
    containmentIntact: true,
    cleanAndDry: true,
    findings: "The work area is clean and dry. Keep the containment up until the results are in.",
  },
  samples: [
    describeSporeTrap("Inside containment"),
    describeSporeTrap("Reception"),
    describeSporeTrap("Parking deck", {}, { purpose: "outdoor_reference" }),
  ],
  orders: {
    rushSubmitted: { status: "submitted", turnaround: "24h", notes: "The tenant is waiting." },
  },
};

export const MOLD_JOBS = { moldDraft, moldAssessment, moldVerification };
