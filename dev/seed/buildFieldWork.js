import { addMinutes } from "date-fns/addMinutes";
import { set as setDateFields } from "date-fns/set";
import { subBusinessDays } from "date-fns/subBusinessDays";
import pick from "lodash/pick";

import { buildLicenseFields } from "../../domain/inspections";
import { formatInspectionNumber } from "../../domain/recordNumbers";
import { calculateArea, calculateVolume } from "../../domain/samples/measurements";
import { getCalendarDate } from "../../utils/format";
import { buildOwnedRow, createMediaKey } from "./ownedRows";
import { PHOTO_SIZE } from "./photoFiles";

const MINUTES_BETWEEN_SAMPLES = 11;
const RUNNING_PUMP_MINUTES = 3;
const JOB_DURATION_MINUTES = 360;

const SAMPLE_DEFAULTS = {
  type: null,
  purpose: "routine",
  locationDesc: null,
  material: null,
  flowLpm: null,
  postCalibrationFlowLpm: null,
  targetVolumeL: null,
  cassetteSerialNumber: null,
  length: null,
  width: null,
  dimensionUnit: null,
  surfaceType: null,
  notes: null,
};

const AREA_DEFAULTS = {
  materialClass: "miscellaneous",
  quantityUnit: "square_feet",
  isFriable: false,
  condition: "good",
  isAssumed: false,
};

// Today's job is timed so that its last sample started a few minutes ago.
function getStartTime(job, now) {
  if (job.businessDaysAgo === 0) {
    return addMinutes(now, -job.samples.length * MINUTES_BETWEEN_SAMPLES - RUNNING_PUMP_MINUTES);
  }
  const day = subBusinessDays(now, job.businessDaysAgo);
  return setDateFields(day, { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 });
}

function buildInspection(job, { team, now, issueSuffix }) {
  const { member } = team.users[job.user];
  const site = team.sites[job.site];
  const startTime = getStartTime(job, now);
  const date = getCalendarDate(startTime);
  const { status = "completed", licenses: licenseNames = [] } = job;
  const licenses = licenseNames.map((name) => team.licenses[name]);
  const endTime = addMinutes(startTime, JOB_DURATION_MINUTES);
  return buildOwnedRow(member, startTime, {
    siteId: site.id,
    siteName: site.name,
    siteAddress: site.address,
    inspectorId: member.id,
    inspectorName: member.displayName,
    specialty: job.specialty,
    templateVersion: 1,
    number: formatInspectionNumber(date, issueSuffix(job.user)),
    date,
    status,
    completedAt: status === "completed" ? endTime.toISOString() : null,
    answers: job.answers,
    ...buildLicenseFields(licenses),
  });
}

function buildSample({ member, inspection, areas }, description, index) {
  const collectedTime = addMinutes(inspection.createdAt, (index + 1) * MINUTES_BETWEEN_SAMPLES);
  const { flowLpm, durationMinutes, areaCode } = description;
  const fields = {
    ...SAMPLE_DEFAULTS,
    ...pick(description, Object.keys(SAMPLE_DEFAULTS)),
    inspectionId: inspection.id,
    sampleCode: `${inspection.number}-${String(index + 1).padStart(2, "0")}`,
    collectedAt: collectedTime.toISOString(),
    startAt: flowLpm ? collectedTime.toISOString() : null,
    stopAt: durationMinutes ? addMinutes(collectedTime, durationMinutes).toISOString() : null,
    homogeneousAreaId: areas.find(({ code }) => code === areaCode)?.id ?? null,
  };
  const measurements = { volumeL: calculateVolume(fields), areaCm2: calculateArea(fields) };
  return buildOwnedRow(member, collectedTime, { ...fields, ...measurements });
}

function buildPhoto({ member, inspection, site, samples }, { caption, sampleIndex }) {
  const sample = samples[sampleIndex];
  const takenTime = addMinutes((sample ?? inspection).createdAt, 1);
  return buildOwnedRow(member, takenTime, {
    inspectionId: inspection.id,
    sampleId: sample?.id ?? null,
    remoteKey: createMediaKey(member, "photo"),
    takenAt: takenTime.toISOString(),
    lat: site.lat,
    lng: site.lng,
    caption,
    ...PHOTO_SIZE,
  });
}

/** Returns `{ inspection, areas, samples, photos }`, with the arrays in the job's order. */
export function buildFieldWork(job, context) {
  const { member } = context.team.users[job.user];
  const site = context.team.sites[job.site];
  const inspection = buildInspection(job, context);
  const areas = (job.areas ?? []).map((fields) => {
    const area = { ...AREA_DEFAULTS, ...fields, inspectionId: inspection.id };
    return buildOwnedRow(member, inspection.createdAt, area);
  });
  const samples = job.samples.map((description, index) =>
    buildSample({ member, inspection, areas }, description, index),
  );
  const photos = (job.photos ?? []).map((description) =>
    buildPhoto({ member, inspection, site, samples }, description),
  );
  return { inspection, areas, samples, photos };
}
