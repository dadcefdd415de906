import {
  buildDetectionLimit,
  buildMeasurement,
  buildRepeatingRows,
  describeAirSample,
} from "./descriptions";

function describeWaterSample(locationDesc, fields) {
  return { type: "water", locationDesc, analysisCode: "LEGIONELLA", ...fields };
}

function describePersonalSample(locationDesc, finding) {
  const fields = { purpose: "personal", analysisCode: "SILICA", findings: [finding] };
  return describeAirSample(locationDesc, 2.5, 330, { postCalibrationFlowLpm: 2.46, ...fields });
}

const indoorAir = {
  user: "inspector",
  site: "clinic",
  specialty: "indoor_air",
  businessDaysAgo: 1,
  answers: {
    client: "Pinecrest Family Medicine",
    reason: "Complaint",
    buildingUse: "Healthcare",
    occupantCount: 26,
    symptoms: ["Headache", "Eye irritation"],
    symptomPattern: "Afternoons in the records office, since new cabinets were installed.",
    hvacType: "Rooftop unit",
    hvacRunning: true,
    filterCondition: "Heavily loaded",
    damperPosition: "At minimum",
    outdoorTemperature: 48,
    outdoorHumidity: 52,
    outdoorCo2: 420,
    readings: buildRepeatingRows(
      ["location", "temperature", "humidity", "co2", "co", "pm25", "tvoc"],
      [
        ["Waiting room", 71, 38, 940, 0, 6, 210],
        ["Reception", 72, 37, 880, 0, 5, 190],
        ["Exam room 2", 73, 36, 1020, 0, 4, 340],
        ["Records office", 75, 35, 1380, 1, 7, 820],
        ["Break room", 72, 41, 790, 0, 11, 260],
      ],
    ),
    ventilationMeasured: true,
    returnCo2: 1020,
    supplyCo2: 960,
    findings:
      "The records office gets little outdoor air. Replace the filters and open the damper.",
  },
  samples: [
    describeAirSample("Records office", 0.2, 60, { analysisCode: "VOC" }),
    describeAirSample("Records office, cabinets", 1, 60, { analysisCode: "HCHO" }),
    describeAirSample("Waiting room", 1, 60, { analysisCode: "HCHO" }),
  ],
  orders: { submitted: { status: "submitted", turnaround: "3-day" } },
};

const water = {
  user: "colleague",
  site: "seniorCenter",
  specialty: "other",
  businessDaysAgo: 3,
  answers: {
    client: "Fairview Senior Services",
    assessmentType: "Water",
    description: "Quarterly Legionella monitoring of the hot water system.",
    drawType: "First draw",
    stagnationHours: 10,
    observations: "The east wing shower took three minutes to reach 110 °F.",
    recommendations: "Check the recirculation pump of the east wing.",
  },
  samples: [
    describeWaterSample("Water heater drain"),
    describeWaterSample("Kitchen sink"),
    describeWaterSample("East wing shower", { condition: "damaged" }),
    describeWaterSample("West wing shower"),
  ],
  orders: {
    received: { status: "received", turnaround: "standard", receivedNote: "One bottle leaked" },
  },
};

const workerExposure = {
  user: "admin",
  site: "stoneworks",
  specialty: "other",
  businessDaysAgo: 13,
  licenses: ["admin"],
  answers: {
    client: "Ridgeline Stoneworks",
    assessmentType: "Worker exposure",
    description: "Respirable dust and silica during countertop fabrication.",
    instrumentModel: "Personal aerosol monitor",
    instrumentSerialNumber: "AM-52077",
    concentrationUnit: "µg/m³",
    concentration1: 150,
    duration1: 2,
    concentration2: 75,
    duration2: 3.5,
    observations: "The saw ran wet all shift. Edges were ground dry for about 40 minutes.",
    recommendations: "Use water-fed grinders for all edge work.",
  },
  samples: [
    describePersonalSample("Saw operator", buildDetectionLimit(6.1, "µg/m³")),
    describePersonalSample("Edge polisher", buildMeasurement(38, "µg/m³")),
  ],
  orders: { otherLab: { status: "results_posted", turnaround: "standard", lab: "tidewater" } },
};

export const HYGIENE_JOBS = { indoorAir, water, workerExposure };
