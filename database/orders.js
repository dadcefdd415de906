import { AppError } from "../domain/errors";
import { MAX_SIGNATURE_BYTES } from "../domain/limits";
import { buildMediaKey, getMediaFileKey } from "../domain/media";
import { buildOrder, findChangedSampleCodes } from "../domain/orders/buildOrder";
import { buildDraftFromOrder } from "../domain/orders/orderDraft";
import { validateOrder } from "../domain/orders/validateOrder";
import { formatOrderNumber } from "../domain/recordNumbers";
import { assertNoErrors } from "../domain/validation";
import { formatByteCount, getCalendarDate } from "../utils/format";
import { getCurrentInstant } from "./currentInstant";

export function getOrderDraftKey(inspectionId) {
  return `order/${inspectionId}`;
}

/** Copies the choices of `order` into its inspection's draft, unless another order is in progress. */
export async function restoreOrderDraft(database, order) {
  const draftKey = getOrderDraftKey(order.inspectionId);
  if (!(await database.readDraft(draftKey))) {
    const samples = await database.loadChildRows("samples", order.inspectionId);
    await database.writeDraft(draftKey, buildDraftFromOrder(order, samples));
  }
}

/**
 * Returns the record of a signing, which freezes the lab and the lines. It also fixes the order's
 * ID, so that one signature yields one order however often it is submitted.
 */
export function createSignature(database, { lab, sampleLines, imageBase64 }) {
  const byteCount = atob(imageBase64).length;
  if (byteCount > MAX_SIGNATURE_BYTES) {
    throw new AppError(`Signature byteCount ${byteCount} exceeds ${MAX_SIGNATURE_BYTES}`, {
      code: "invalid-argument",
      userMessage: `This signature is larger than ${formatByteCount(MAX_SIGNATURE_BYTES)}. Clear it and sign again.`,
    });
  }
  const { orgId, uid } = database;
  const orderId = database.createId();
  return {
    orderId,
    labId: lab.id,
    sampleLines,
    signedAt: getCurrentInstant(database),
    imageKey: buildMediaKey({ orgId, kind: "signature", uid, id: orderId }),
    imageBase64,
  };
}

async function assertLinesUnchanged(database, inspectionId, sampleLines) {
  const samples = await database.loadChildRows("samples", inspectionId);
  const [changedCode] = findChangedSampleCodes(sampleLines, samples);
  if (changedCode) {
    throw new AppError(`Sample ${changedCode} differs from its signed line`, {
      reason: "samples_changed",
      userMessage: `Sample ${changedCode} changed after you signed. Sign again.`,
    });
  }
}

/** Numbers and queues the order that `signature` covers. `fields` are the rest of `buildOrder`'s. */
export async function submitOrder(database, files, { signature, ...fields }) {
  await assertLinesUnchanged(database, fields.inspection.id, signature.sampleLines);
  const createdAt = database.getTime();
  const numberSuffix = await database.issueNumberSuffix();
  const order = buildOrder({
    ...fields,
    id: signature.orderId,
    number: formatOrderNumber(
      fields.organization.orderNumberPrefix,
      getCalendarDate(createdAt),
      numberSuffix,
    ),
    sampleLines: signature.sampleLines,
    signatureImageKey: signature.imageKey,
    relinquishedAt: signature.signedAt,
    createdAt,
  });
  assertNoErrors(validateOrder(order, fields.lab));
  await files.writeBase64(getMediaFileKey(database.uid, signature.imageKey), signature.imageBase64);
  await database.enqueueCommand("submitOrder", { order });
}

export function cancelOrder(database, orderId) {
  return database.enqueueCommand("cancelOrder", { orderId });
}
