import { AppError } from "../../domain/errors";
import { applyOrderCommand } from "../../domain/orders/transitions";
import { buildOrderCommand } from "./commandEffects";

function describeOrderTarget({ orderId, resultFileKey }) {
  return { table: "orders", rowId: orderId, mediaKey: resultFileKey };
}

// Each returns the row that the command changes, and the file to upload before it is called.
const TARGET_DESCRIBERS = {
  saveLab: ({ lab }) => ({ table: "labs", rowId: lab.id }),
  saveMemberLicense: ({ license }) => ({ table: "licenses", rowId: license.id }),
  submitOrder: ({ order }) => ({
    table: "orders",
    rowId: order.id,
    mediaKey: order.signatureImageKey,
  }),
  cancelOrder: describeOrderTarget,
  markOrderReceived: describeOrderTarget,
  markOrderInAnalysis: describeOrderTarget,
  postOrderResults: describeOrderTarget,
};

/** Queues calls of Cloud Functions in the outbox. The caller serializes the calls. */
export function createCommandQueue({ member, services, loader, outbox }) {
  async function assertSamplesUnclaimed(order) {
    const sampleIds = new Set(order.sampleLines.map((line) => line.sampleId));
    const samples = await loader.loadChildRows("samples", order.inspectionId);
    const claimedSample = samples.find((sample) => sample.orderId && sampleIds.has(sample.id));
    if (claimedSample) {
      throw new AppError(`Sample ${claimedSample.id} belongs to order ${claimedSample.orderId}`, {
        reason: "sample_ordered",
        userMessage: `Sample ${claimedSample.sampleCode} is already in another order. Leave it out of this one.`,
      });
    }
  }

  /** Returns whether the command is a repeat. Throws when it is illegal for `order`. */
  async function checkOrderCommand(name, payload, order) {
    if (name === "submitOrder") {
      if (!order) {
        await assertSamplesUnclaimed(payload.order);
      }
      return order !== null;
    }
    if (!order) {
      throw new AppError(`Order ${payload.orderId} does not exist`, { code: "not-found" });
    }
    const command = buildOrderCommand({ name, payload, savedAt: services.getTime() }, member);
    return applyOrderCommand(order, command).statusEvent === null;
  }

  // A corrected command would otherwise wait behind the rejected one that it replaces.
  async function removeRejectedCommands({ name, rowId }) {
    const rejectedItems = outbox
      .getItems()
      .filter((item) => item.isFailed && item.name === name && item.rowId === rowId);
    await outbox.removeRecords(rejectedItems.map((item) => item.id));
  }

  async function enqueueCommand(name, payload) {
    const { table, rowId, mediaKey = null } = TARGET_DESCRIBERS[name](payload);
    const row = await loader.loadRow(table, rowId);
    const isRepeat = table === "orders" && (await checkOrderCommand(name, payload, row));
    if (isRepeat) {
      return;
    }
    const inspectionId = (payload.order ?? row)?.inspectionId ?? null;
    const item = { op: "command", name, table, rowId, inspectionId, mediaKey, payload };
    await outbox.appendItem({ ...item, wasSent: false });
    await removeRejectedCommands(item);
  }

  return { enqueueCommand };
}
