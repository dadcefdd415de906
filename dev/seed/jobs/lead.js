import {
  buildDetectionLimit,
  buildMeasurement,
  buildRepeatingRows,
  describeFieldBlank,
  describeWipe,
} from "./descriptions";

const LOADING_UNIT = "µg/ft²";

const leadClearance = {
  user: "inspector",
  site: "house",
  specialty: "lead",
  businessDaysAgo: 3,
  licenses: ["expiring"],
  answers: {
    activity: "Clearance",
    ownerName: "Teresa Almeida",
    ownerAddress: "418 Linden Avenue, East Orange, NJ 07018",
    ownerPhone: "(973) 555-0188",
    yearBuilt: 1926,
    propertyType: "Single-family home",
    xrfUsed: false,
    visualCheckPassed: true,
    minutesSinceCleanup: 90,
    hazards: "No visible dust or debris remained after the window replacement.",
    controlOptions: "Clean and sample again any surface at or above its action level.",
  },
  samples: [
    describeWipe("Kitchen floor", "floor", [12, 12], [buildMeasurement(7.2, LOADING_UNIT)]),
    describeWipe("Bedroom sill", "sill", [24, 3], [buildMeasurement(18, LOADING_UNIT)]),
    describeWipe("Hall floor", "floor", [12, 12], [buildDetectionLimit(2.5, LOADING_UNIT)]),
    describeWipe("Bath floor", "floor", [12, 12], [buildDetectionLimit(2.5, LOADING_UNIT)]),
    describeFieldBlank("dust-wipe", {
      analysisCode: "PB-WIPE",
      findings: [buildDetectionLimit(2.5, "µg")],
    }),
  ],
  photos: [{ scene: "floorWipe", caption: "Wipe template on the kitchen floor", sampleIndex: 0 }],
  orders: { leadPosted: { status: "results_posted", turnaround: "24h" } },
};

const leadRiskAssessment = {
  user: "colleague",
  site: "daycare",
  specialty: "lead",
  businessDaysAgo: 2,
  licenses: ["colleague"],
  answers: {
    activity: "Risk assessment",
    ownerName: "Maple Court Early Learning LLC",
    ownerAddress: "88 Maple Court, Irvington, NJ 07111",
    ownerPhone: "(973) 555-0163",
    yearBuilt: 1948,
    propertyType: "Child-occupied facility",
    childUnderSix: true,
    deterioratedPaint: true,
    deterioratedArea: 6,
    deteriorationCauses: ["Moisture", "Friction"],
    bareSoil: false,
    xrfUsed: true,
    xrfSerialNumber: "X-30418",
    calibrationBefore: 1,
    calibrationAfter: 1.1,
    xrfReadings: buildRepeatingRows(
      ["room", "side", "component", "substrate", "paintCondition", "leadLoading"],
      [
        ["Toddler room", "Side A", "Wall", "Plaster", "Intact", 0.1],
        ["Toddler room", "Side B", "Window sill", "Wood", "Deteriorated", 4.6],
        ["Toddler room", "Side B", "Window sash", "Wood", "Deteriorated", 7.9],
        ["Nap room", "Side C", "Baseboard", "Wood", "Intact", 0.4],
        ["Nap room", "Side D", "Door casing", "Wood", "Intact", 1.3],
      ],
    ),
    hazards: "Deteriorated lead-based paint on the toddler room window.",
    controlOptions: "Replace the window. Until then, keep children away from it.",
  },
  samples: [
    describeWipe("Toddler room floor", "floor", [12, 12]),
    describeWipe("Toddler room sill", "sill", [30, 3.5]),
    describeWipe("Toddler room trough", "trough", [30, 2]),
    describeWipe("Nap room floor", "floor", [12, 12]),
    describeFieldBlank("dust-wipe", { analysisCode: "PB-WIPE" }),
  ],
  photos: [{ scene: "windowSill", caption: "Peeling paint, toddler room", sampleIndex: 1 }],
  orders: { leadInAnalysis: { status: "in_analysis", turnaround: "3-day" } },
};

export const LEAD_JOBS = { leadClearance, leadRiskAssessment };
