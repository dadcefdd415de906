import { randomUUID } from "node:crypto";

import { buildMediaKey, getMediaFileKey } from "../../../domain/media";
import { buildOrder, buildSampleLine } from "../../../domain/orders/buildOrder";
import { formatOrderNumber } from "../../../domain/recordNumbers";
import { buildInspection } from "../factories/inspections";
import { buildResultsPayload } from "../factories/results";
import { buildAirSample } from "../factories/samples";
import { buildSite } from "../factories/sites";
import { buildJpegBytes, buildPdfBytes, PNG_BYTES } from "../fileContents";

// Each function takes a client `{ database, device, user }` and writes through its database.

async function writeMediaFile({ database, device }, kind, bytes) {
  const { uid, orgId } = database;
  const mediaKey = buildMediaKey({ orgId, kind, uid, id: randomUUID() });
  await device.files.writeBytes(getMediaFileKey(uid, mediaKey), bytes);
  return mediaKey;
}

export function hasMediaFile({ database, device }, mediaKey) {
  return device.files.hasFile(getMediaFileKey(database.uid, mediaKey));
}

export function addSite({ database }, overrides) {
  return database.createRow("sites", buildSite({ id: randomUUID(), ...overrides }));
}

export function addInspection({ database }, overrides) {
  const fields = buildInspection({ id: randomUUID(), ownerId: database.uid, ...overrides });
  return database.createRow("inspections", fields);
}

export function addSample({ database }, inspection, overrides) {
  const id = randomUUID();
  const fields = { id, inspectionId: inspection.id, sampleCode: id.slice(0, 8), ...overrides };
  return database.createRow("samples", buildAirSample(fields));
}

export async function addPhoto(client, inspection, overrides) {
  return client.database.createRow("photos", {
    inspectionId: inspection.id,
    sampleId: null,
    remoteKey: await writeMediaFile(client, "photo", buildJpegBytes()),
    takenAt: "2027-01-08T15:14:00.000Z",
    caption: null,
    ...overrides,
  });
}

/** Returns a signed order of `samples`, without queueing it. */
export async function signOrder(client, inspection, samples) {
  const { database, user } = client;
  const organization = database.getRow("organizations", database.orgId);
  const [lab] = await database.loadRows("labs");
  const analysis = lab.analyses.find(
    ({ specialty, method }) => specialty === "mold" && method === "spore_trap",
  );
  const suffix = await database.issueNumberSuffix();
  return buildOrder({
    id: randomUUID(),
    number: formatOrderNumber(organization.orderNumberPrefix, inspection.date, suffix),
    organization,
    inspection,
    lab,
    member: user.member,
    sampleLines: samples.map((sample) => buildSampleLine({ sample, analysis })),
    turnaround: "standard",
    signatureImageKey: await writeMediaFile(client, "signature", PNG_BYTES),
    relinquishedAt: new Date(database.getTime()).toISOString(),
    createdAt: database.getTime(),
  });
}

export async function submitOrder(client, inspection, samples) {
  const order = await signOrder(client, inspection, samples);
  await client.database.enqueueCommand("submitOrder", { order });
  return order;
}

export function buildReceipt(order) {
  return { orderId: order.id, receivedNote: null, sampleConditions: {}, receivedAt: null };
}

export async function postResults(client, order) {
  const bytes = buildPdfBytes();
  const payload = buildResultsPayload(order, {
    commandId: randomUUID(),
    expectedRevision: order.revision,
    amendmentReason: order.revision > 0 ? "Recount" : null,
    resultFileKey: await writeMediaFile(client, "report", bytes),
    fileName: "report.pdf",
    byteCount: bytes.length,
  });
  await client.database.enqueueCommand("postOrderResults", payload);
  return payload;
}
