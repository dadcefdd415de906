import { randomUUID } from "node:crypto";

import { requestMediaAs } from "../../../dev/emulatorAdmin";
import { buildMediaKey } from "../../../domain/media";
import { getOfferedAnalyses } from "../../../domain/orders/analyses";
import { buildOrder, buildSampleLine } from "../../../domain/orders/buildOrder";
import { buildInspection } from "../factories/inspections";
import { buildLicense } from "../factories/licenses";
import { buildResultsPayload } from "../factories/results";
import { buildAirSample, buildHomogeneousArea } from "../factories/samples";
import { buildSite } from "../factories/sites";
import { buildJpegBytes, buildPdfBytes, PNG_BYTES } from "../fileContents";
import { callAs, writeRows } from "../organization";

export const BYTES_BY_KIND = {
  photo: buildJpegBytes(),
  signature: PNG_BYTES,
  report: buildPdfBytes(),
};

export function createMediaKey({ uid, member }, kind) {
  return buildMediaKey({ orgId: member.orgId, kind, uid, id: randomUUID() });
}

/** Uploads `bytes`, by default a small valid file, as `user` and resolves to the media key. */
export async function uploadMedia(user, kind, bytes = BYTES_BY_KIND[kind]) {
  const mediaKey = createMediaKey(user, kind);
  const response = await requestMediaAs(user, "PUT", mediaKey, bytes);
  expect(response.status).toBe(204);
  return mediaKey;
}

function buildPhoto(fields) {
  const { orgId, ownerId: uid } = fields;
  const createdAt = Date.parse("2027-01-08T10:00:00.000Z");
  return {
    sampleId: null,
    remoteKey: buildMediaKey({ orgId, kind: "photo", uid, id: randomUUID() }),
    takenAt: "2027-01-08T10:00:00.000Z",
    lat: 40.7128,
    lng: -74.006,
    caption: null,
    width: 1536,
    height: 2048,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...fields,
  };
}

const FACTORIES_BY_TABLE = {
  licenses: (fields) => buildLicense({ memberId: fields.ownerId, ...fields }),
  sites: buildSite,
  inspections: buildInspection,
  samples: buildAirSample,
  homogeneousAreas: buildHomogeneousArea,
  photos: buildPhoto,
};

export const OWNED_TABLES = Object.keys(FACTORIES_BY_TABLE);
export const INSPECTION_CHILD_TABLES = ["samples", "homogeneousAreas", "photos"];

/** Returns a valid new row with the owner of `inspection`, which is its parent if it needs one. */
export function buildOwnedRow(table, inspection, overrides = {}) {
  const { orgId, ownerId } = inspection;
  const parent = INSPECTION_CHILD_TABLES.includes(table) ? { inspectionId: inspection.id } : {};
  return FACTORIES_BY_TABLE[table]({ id: randomUUID(), orgId, ownerId, ...parent, ...overrides });
}

export async function addOwnedRow(table, inspection, overrides) {
  const row = buildOwnedRow(table, inspection, overrides);
  await writeRows(table, [row]);
  return row;
}

export function addSite({ uid, member }, overrides) {
  const fields = { ownerName: member.displayName, ...overrides };
  return addOwnedRow("sites", { orgId: member.orgId, ownerId: uid }, fields);
}

export function addLicense({ uid, member }, overrides) {
  return addOwnedRow("licenses", { orgId: member.orgId, ownerId: uid }, overrides);
}

export function addInspection({ uid, member }, overrides) {
  return addOwnedRow("inspections", { orgId: member.orgId, ownerId: uid }, overrides);
}

/** Uploads a signature. Resolves to a queued order of `samples` for the lab's first analysis. */
export async function createSignedOrder(team, { inspection, samples, number }) {
  const { organization, lab, inspector } = team;
  const [analysis] = getOfferedAnalyses(lab, inspection.specialty, samples[0].type);
  return buildOrder({
    id: randomUUID(),
    number,
    organization,
    inspection,
    lab,
    member: inspector.member,
    sampleLines: samples.map((sample) => buildSampleLine({ sample, analysis })),
    turnaround: "standard",
    signatureImageKey: await uploadMedia(inspector, "signature"),
    relinquishedAt: "2027-01-08T15:42:00.000Z",
    createdAt: Date.parse("2027-01-08T15:42:00.000Z"),
  });
}

/** Stores an inspection, its samples and a signature. Resolves to them with a queued `order`. */
export async function prepareOrder(team, { sampleCount = 2, sampleFields = {} } = {}) {
  const inspection = await addInspection(team.inspector);
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    buildOwnedRow("samples", inspection, { sampleCode: `S-${index + 1}`, ...sampleFields }),
  );
  await writeRows("samples", samples);
  const order = await createSignedOrder(team, { inspection, samples, number: "NGE-270108-A302" });
  return { inspection, samples, order };
}

/** Takes a new order to `status` through the callables. Resolves to what prepareOrder does. */
export async function createOrder(team, status, options) {
  const records = await prepareOrder(team, options);
  const { order } = records;
  const callsByStatus = {
    submitted: [team.inspector, "submitOrder", { order }],
    received: [team.labStaff, "markOrderReceived", { orderId: order.id }],
    in_analysis: [team.labStaff, "markOrderInAnalysis", { orderId: order.id }],
    results_posted: [team.labStaff, "postOrderResults", buildResultsPayload(order)],
  };
  for (const [reachedStatus, callArguments] of Object.entries(callsByStatus)) {
    await callAs(...callArguments);
    if (reachedStatus === status) {
      return records;
    }
  }
  throw new RangeError(`status must be one that the lab flow reaches, received ${status}`);
}
