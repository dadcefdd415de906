import { FieldValue } from "firebase-admin/firestore";
import filter from "lodash/filter";
import unionBy from "lodash/unionBy";

import { validateOrder } from "../../domain/orders/validateOrder";
import { INSPECTING_ROLES } from "../../domain/roles";
import { assertNoErrors } from "../../domain/validation";
import { findOrganizationRow, requireMember, requireOrganizationRow } from "../core/access";
import { firestore } from "../core/firebase";
import { buildPermissionError } from "../core/rejections";
import { buildQuery, getRowReference, readRows, updateSyncedRow } from "../core/rows";
import { assertOwnUpload } from "../media/mediaAccess";
import { writeOrderCommand } from "./orderCommands";
import { parseOrderPayload } from "./payloads";
import { verifySampleLines } from "./sampleChecks";

function assertOwner(member, ownerId) {
  if (member.id !== ownerId) {
    throw buildPermissionError(
      `Member ${member.id} does not own the inspection, ownerId is ${ownerId}`,
      "Only the inspector who started this inspection can submit or cancel its orders.",
    );
  }
}

function changeActiveOrderCount(transaction, { inspectionId }, difference) {
  const activeOrderCount = FieldValue.increment(difference);
  updateSyncedRow(transaction, "inspections", inspectionId, { activeOrderCount });
}

function claimSamples(transaction, order) {
  for (const { sampleId, analysisCode } of order.sampleLines) {
    updateSyncedRow(transaction, "samples", sampleId, { orderId: order.id, analysisCode });
  }
  changeActiveOrderCount(transaction, order, 1);
}

function releaseSamples(transaction, order) {
  for (const { sampleId } of order.sampleLines) {
    updateSyncedRow(transaction, "samples", sampleId, { orderId: null, analysisCode: null });
  }
  changeActiveOrderCount(transaction, order, -1);
}

// Only the ordered samples are locked. The others are read just to find duplicate codes.
async function readInspectionSamples({ orgId, inspectionId, sampleLines }, transaction) {
  const liveSampleFields = { orgId, inspectionId, deleted: false };
  const references = sampleLines.map(({ sampleId }) => getRowReference("samples", sampleId));
  const snapshots = await transaction.getAll(...references);
  const orderedSamples = filter(
    snapshots.map((snapshot) => snapshot.data()),
    liveSampleFields,
  );
  const allSamples = await readRows(buildQuery("samples", liveSampleFields));
  return unionBy(orderedSamples, allSamples, "id");
}

/** Resolves to the queued order that `fields` describe, once it agrees with the stored rows. */
async function verifyOrder(member, fields, transaction) {
  const { orgId } = member;
  const { inspectionId, labId } = fields;
  const inspection = await requireOrganizationRow(orgId, "inspections", inspectionId, transaction);
  assertOwner(member, inspection.ownerId);
  const order = {
    ...fields,
    orgId,
    inspectorId: member.id,
    inspectionNumber: inspection.number,
    specialty: inspection.specialty,
    status: "queued",
  };

  const lab = await requireOrganizationRow(orgId, "labs", labId, transaction);
  assertNoErrors(validateOrder(order, lab));
  await assertOwnUpload(member, "signature", order.signatureImageKey, transaction);
  const samples = await readInspectionSamples(order, transaction);
  return { ...order, sampleLines: verifySampleLines(order.sampleLines, samples) };
}

/** A repeated order ID succeeds and changes nothing, regardless of the order's current status. */
export async function submitOrder(payload, caller) {
  const member = await requireMember(caller, INSPECTING_ROLES);
  const fields = parseOrderPayload(payload.order);

  await firestore.runTransaction(async (transaction) => {
    const storedOrder = await findOrganizationRow(member.orgId, "orders", fields.id, transaction);
    if (storedOrder) {
      assertOwner(member, storedOrder.inspectorId);
      return;
    }
    const order = await verifyOrder(member, fields, transaction);
    writeOrderCommand(transaction, order, { name: "submitOrder", payload, actor: member });
    claimSamples(transaction, order);
  });
}

export async function cancelOrder(payload, caller) {
  const member = await requireMember(caller, INSPECTING_ROLES);
  const command = { name: "cancelOrder", payload, actor: member };

  await firestore.runTransaction(async (transaction) => {
    const { orderId } = payload;
    const order = await requireOrganizationRow(member.orgId, "orders", orderId, transaction);
    assertOwner(member, order.inspectorId);
    const isChanged = writeOrderCommand(transaction, order, command);
    if (isChanged) {
      releaseSamples(transaction, order);
    }
  });
}
