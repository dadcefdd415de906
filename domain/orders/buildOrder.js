import { trimToNull } from "../validation";

const FROZEN_SAMPLE_FIELDS = [
  "sampleCode",
  "type",
  "purpose",
  "locationDesc",
  "material",
  "collectedAt",
  "volumeL",
  "areaCm2",
  "surfaceType",
  "cassetteSerialNumber",
  "homogeneousAreaId",
];

/** Returns the order's own copy of `sample`, the only sample data that the lab can read. */
export function buildSampleLine({ sample, analysis, homogeneousArea = null }) {
  const sampleLine = {
    sampleId: sample.id,
    homogeneousAreaCode: homogeneousArea?.code ?? null,
    analysisCode: analysis?.code ?? null,
    analysisName: analysis?.name ?? null,
    method: analysis?.method ?? null,
    defaultUnit: analysis?.defaultUnit ?? null,
  };
  for (const field of FROZEN_SAMPLE_FIELDS) {
    sampleLine[field] = sample[field] ?? null;
  }
  return sampleLine;
}

function isLineCurrent(sampleLine, sample) {
  if (!sample || sample.deleted) {
    return false;
  }
  return FROZEN_SAMPLE_FIELDS.every((field) => sampleLine[field] === (sample[field] ?? null));
}

/** Returns the code of each line whose sample is missing from `samples`, deleted or different. */
export function findChangedSampleCodes(sampleLines, samples) {
  const samplesById = new Map(samples.map((sample) => [sample.id, sample]));
  return sampleLines
    .filter((sampleLine) => !isLineCurrent(sampleLine, samplesById.get(sampleLine.sampleId)))
    .map((sampleLine) => sampleLine.sampleCode);
}

/** Returns the fields that the lab's commands set, with their values before receipt. */
export function buildInitialLabFields() {
  return {
    receivedAt: null,
    receivedByName: null,
    receivedNote: null,
    sampleConditions: {},
    revision: 0,
    reports: [],
  };
}

/**
 * Returns a queued order. It is a custody record, so it copies every name and address that it
 * prints. `site` is null when the site is not on this device; `member` is the relinquisher.
 */
export function buildOrder({
  id,
  number,
  organization,
  inspection,
  site = null,
  lab,
  member,
  sampleLines,
  turnaround,
  isPositiveStop = false,
  notes = null,
  signatureImageKey,
  relinquishedAt,
  createdAt,
}) {
  return {
    id,
    orgId: organization.id,
    labId: lab.id,
    inspectionId: inspection.id,
    inspectionNumber: inspection.number,
    inspectorId: inspection.inspectorId,
    specialty: inspection.specialty,
    number,
    turnaround,
    status: "queued",
    isPositiveStop,
    notes: trimToNull(notes),
    signatureImageKey,
    organizationName: organization.name,
    organizationAddress: organization.address ?? null,
    contactEmail: organization.contactEmail ?? member.email ?? null,
    contactPhone: organization.contactPhone ?? null,
    labName: lab.name,
    labAddress: lab.shipAddress,
    projectName: site?.name ?? inspection.siteName,
    projectAddress: site?.address ?? inspection.siteAddress ?? null,
    collectorName: inspection.inspectorName,
    collectorLicenses: inspection.licenses,
    relinquishedByName: member.displayName,
    relinquishedAt,
    createdAt,
    sampleLines,
    submittedAt: null,
    ...buildInitialLabFields(),
  };
}
