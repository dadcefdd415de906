// The fewest answers with which version 1 of each template completes.
const REQUIRED_ANSWERS = {
  indoor_air: {
    client: "Pinecrest Clinic",
    reason: "Baseline",
    buildingUse: "Healthcare",
    hvacType: "Rooftop unit",
    outdoorCo2: 420,
  },
  mold: {
    client: "Alder School District",
    assessmentType: "Initial",
    weather: "Clear",
    temperature: 75,
    humidity: 60,
    waterIntrusion: false,
    visibleGrowth: false,
  },
  lead: {
    activity: "Inspection",
    ownerName: "Maria Santos",
    ownerAddress: "418 Linden Avenue",
    ownerPhone: "973-555-0142",
    yearBuilt: 1948,
    propertyType: "Single-family home",
    xrfUsed: false,
  },
  asbestos: {
    client: "Canal Holdings",
    surveyType: "Renovation",
    description: "Ground floor and boiler room",
    buildingUse: "Industrial",
    inaccessibleAreas: false,
  },
  other: {
    client: "Harbor Lofts",
    assessmentType: "Soot",
    description: "Unit 3B after a kitchen fire",
    observations: "Light soot on the kitchen ceiling",
  },
};

export function buildAnswers(specialty, overrides = {}) {
  return { ...REQUIRED_ANSWERS[specialty], ...overrides };
}

export function buildXrfAnswers(readingCount) {
  return buildAnswers("lead", {
    xrfUsed: true,
    xrfSerialNumber: "PB-20417",
    calibrationBefore: 1,
    calibrationAfter: 1.1,
    xrfReadings: Array.from({ length: readingCount }, (_, index) => ({
      rowId: `reading-${index + 1}`,
      room: `Room ${101 + index}`,
      side: "Side A",
      component: "Wall",
      leadLoading: 0.2,
    })),
  });
}
