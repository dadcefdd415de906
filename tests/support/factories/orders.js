import { buildInitialLabFields } from "../../../domain/orders/buildOrder";

export function buildTestSampleLine(overrides = {}) {
  return {
    sampleId: "sample-1",
    sampleCode: "270108-A301-01",
    type: "air",
    purpose: "routine",
    locationDesc: "Room 104",
    material: null,
    collectedAt: "2027-01-08T15:00:00.000Z",
    volumeL: 150,
    areaCm2: null,
    surfaceType: null,
    cassetteSerialNumber: null,
    homogeneousAreaId: null,
    homogeneousAreaCode: null,
    analysisCode: "SPORE",
    analysisName: "Spore trap",
    method: "spore_trap",
    defaultUnit: "spores/m³",
    ...overrides,
  };
}

/** Returns lines with the IDs sample-1, sample-2... and the codes 270108-A301-01, -02... */
export function buildTestSampleLines(lineCount, overrides = {}) {
  return Array.from({ length: lineCount }, (_, index) =>
    buildTestSampleLine({
      sampleId: `sample-${index + 1}`,
      sampleCode: `270108-A301-${String(index + 1).padStart(2, "0")}`,
      locationDesc: `Room ${101 + index}`,
      ...overrides,
    }),
  );
}

/** Returns a submitted mold order with one spore trap. */
export function buildTestOrder(overrides = {}) {
  return {
    id: "order-1",
    orgId: "org-1",
    labId: "lab-1",
    inspectionId: "inspection-1",
    inspectionNumber: "270108-A301",
    inspectorId: "inspector-1",
    specialty: "mold",
    number: "NGE-270108-A302",
    turnaround: "standard",
    status: "submitted",
    isPositiveStop: false,
    notes: null,
    signatureImageKey: "org-1/signature/inspector-1/signature-1",
    organizationName: "Northgate Environmental",
    organizationAddress: "14 Foundry Road\nNewark, NJ 07105",
    contactEmail: "office@northgate.example",
    contactPhone: "(973) 555-0142",
    labName: "Brookfield Analytical",
    labAddress: "Sample Receiving\n200 Example Parkway\nSpringfield, NJ 07081",
    projectName: "Alder Street School",
    projectAddress: "12 Alder Street, Newark, NJ 07104",
    collectorName: "Dana Reyes",
    collectorLicenses: [],
    relinquishedByName: "Dana Reyes",
    relinquishedAt: "2027-01-08T15:42:00.000Z",
    createdAt: Date.parse("2027-01-08T15:43:00.000Z"),
    sampleLines: [buildTestSampleLine()],
    submittedAt: "2027-01-08T15:44:00.000Z",
    ...buildInitialLabFields(),
    ...overrides,
  };
}

/** Repeats `phrase` up to `length` characters, by default the limit of a short text field. */
export function buildLongText(phrase, length = 200) {
  return "".padEnd(length, phrase);
}
