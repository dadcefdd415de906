import { findTemplate } from "../../domain/forms/templates";
import { buildLicense } from "./factories/licenses";
import { buildResult } from "./factories/results";
import { buildHomogeneousArea } from "./factories/samples";
import {
  buildOrderOfLines,
  BULK_ASBESTOS,
  FLOOR_WIPE,
  OUTDOOR_SPORE_TRAP,
  parseTypedResult,
  PCM_CLEARANCE,
  SPORE_TRAP,
} from "./resultFixtures";

const FIELD_BLANK = {
  purpose: "field_blank",
  locationDesc: null,
  volumeL: null,
  areaCm2: null,
  surfaceType: null,
};

export function buildLabReport(overrides = {}) {
  return {
    revision: 1,
    resultFileKey: "org-1/report/lab-staff-1/report-1",
    postedAt: "2027-01-13T15:00:00.000Z",
    amendmentReason: null,
    ...overrides,
  };
}

export function buildRecordPhotos(photoCount) {
  return Array.from({ length: photoCount }, (_, index) => ({
    id: `photo-${index + 1}`,
    remoteKey: `org-1/photo/inspector-1/photo-${index + 1}`,
    sampleId: index === 0 ? "sample-1" : null,
    caption: index === 0 ? "North wall, below the window" : null,
    takenAt: "2027-01-08T15:05:00.000Z",
  }));
}

/**
 * Returns the InspectionRecord of a completed inspection with one posted order, which has a sample
 * for each `[lineOverrides, typedResult]` of `typedResults`.
 */
export function buildInspectionRecord({
  specialty = "mold",
  status = "completed",
  answers = {},
  typedResults = [],
  ...overrides
} = {}) {
  const order = buildOrderOfLines(
    typedResults.map(([lineOverrides]) => lineOverrides),
    {
      specialty,
      status: "results_posted",
      receivedAt: "2027-01-11T14:12:00.000Z",
      receivedByName: "Priya Nair",
      revision: 1,
      reports: [buildLabReport()],
    },
  );
  return {
    organization: {
      name: order.organizationName,
      address: order.organizationAddress,
      contactPhone: order.contactPhone,
      contactEmail: order.contactEmail,
    },
    inspection: {
      number: order.inspectionNumber,
      date: "2027-01-08",
      inspectorName: order.collectorName,
      licenses: specialty === "asbestos" ? [buildLicense()] : [],
      specialty,
      status,
      answers,
    },
    siteName: order.projectName,
    siteAddress: order.projectAddress,
    template: findTemplate([], specialty, 1),
    samples: order.sampleLines.map((line) => ({ ...line, id: line.sampleId })),
    homogeneousAreas: [],
    photos: [],
    orders: typedResults.length > 0 ? [order] : [],
    results: typedResults.map(([, typedResult], index) =>
      buildResult(parseTypedResult(order.sampleLines[index], typedResult)),
    ),
    ...overrides,
  };
}

export function buildAsbestosRecord() {
  const areas = [
    { description: "Ceiling texture" },
    { description: "9 in floor tile and mastic", materialClass: "miscellaneous", isFriable: false },
    { description: "Joint compound", materialClass: "miscellaneous", quantity: 4200 },
    { description: "Ceiling tile", materialClass: "miscellaneous", condition: "damaged" },
    {
      description: "Pipe insulation",
      materialClass: "thermal",
      quantityUnit: "linear_feet",
      isAssumed: true,
    },
  ].map((area, index) =>
    buildHomogeneousArea({ id: `area-${index + 1}`, code: `HA-0${index + 1}`, ...area }),
  );
  const [texture, floorTile, compound, ceilingTile] = areas.map((area) => ({
    ...BULK_ASBESTOS,
    homogeneousAreaId: area.id,
    material: area.description,
  }));
  const tileLayers = [
    { layer: "Tile", text: "ND" },
    { layer: "Mastic", analyte: "Chrysotile", text: "4" },
  ];
  return buildInspectionRecord({
    specialty: "asbestos",
    answers: {
      client: "Newark Unified Schools",
      surveyType: "Renovation",
      description: "First floor of the east wing, ahead of ceiling and flooring replacement.",
      buildingUse: "School",
      yearBuilt: 1962,
      inaccessibleAreas: false,
    },
    homogeneousAreas: areas,
    typedResults: [
      [texture, [{ analyte: "Chrysotile", text: "5" }]],
      [texture, "positive stop"],
      [texture, "positive stop"],
      [floorTile, tileLayers],
      [floorTile, "positive stop"],
      [compound, "<1"],
      [compound, "ND"],
      [ceilingTile, "ND"],
      [ceilingTile, "ND"],
    ],
  });
}

export function buildPcmRecord() {
  const cassette = { ...PCM_CLEARANCE, analysisName: "PCM, NIOSH 7400" };
  return buildInspectionRecord({
    specialty: "asbestos",
    answers: { surveyType: "Clearance", visualCheckPassed: true, clearanceMethod: "PCM" },
    typedResults: [
      ...["<0.0022", "0.004", "0.005", "0.008", "0.010"].map((text) => [cassette, text]),
      [{ ...cassette, ...FIELD_BLANK }, "ND"],
    ],
  });
}

export function buildLeadRecord(overrides) {
  return buildInspectionRecord({
    specialty: "lead",
    answers: {
      activity: "Clearance",
      ownerName: "Zoë Müller",
      yearBuilt: 1938,
      minutesSinceCleanup: 75,
    },
    typedResults: [
      [FLOOR_WIPE, "4.9"],
      [FLOOR_WIPE, "5.0"],
      [{ ...FLOOR_WIPE, surfaceType: "trough" }, "100"],
      [FLOOR_WIPE, "<10"],
    ],
    ...overrides,
  });
}

export function buildMoldRecord(overrides) {
  const buildCounts = (aspergillusText, cladosporiumText) => [
    { analyte: "Aspergillus/Penicillium", text: aspergillusText },
    { analyte: "Cladosporium", text: cladosporiumText },
  ];
  return buildInspectionRecord({
    answers: {
      client: "Newark Unified Schools",
      temperature: 75,
      humidity: 60,
      visibleGrowth: false,
      areaAffected: 12,
      findings: "Staining below the north windows.\nThe drywall was dry on the day.",
    },
    typedResults: [
      [SPORE_TRAP, buildCounts("2400", "320")],
      [SPORE_TRAP, "overloaded"],
      [{ ...OUTDOOR_SPORE_TRAP, locationDesc: "Main entrance" }, buildCounts("160", "910")],
    ],
    photos: buildRecordPhotos(3),
    ...overrides,
  });
}

export function buildIndoorAirRecord() {
  const readings = Array.from({ length: 12 }, (_, index) => ({
    location: index === 0 ? "Open office, south side near the copier" : `Room ${201 + index}`,
    temperature: 70 + (index % 4),
    humidity: 38 + index,
    co2: 640 + 45 * index,
    co: 0,
    pm25: 4 + index,
    tvoc: 120 + 10 * index,
  }));
  return buildInspectionRecord({
    specialty: "indoor_air",
    status: "draft",
    answers: { reason: "Complaint", symptoms: ["Headache", "Fatigue"], outdoorCo2: 420, readings },
  });
}
