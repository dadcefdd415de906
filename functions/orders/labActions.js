import { assertAcceptsReport, isReportPosted } from "../../domain/orders/transitions";
import { validateResults } from "../../domain/results/validateResults";
import { LAB_ROLES } from "../../domain/roles";
import { assertNoErrors } from "../../domain/validation";
import { requireMember, requireOrganizationRow } from "../core/access";
import { firestore } from "../core/firebase";
import { buildNotFoundError } from "../core/rejections";
import { assertOwnUpload } from "../media/mediaAccess";
import { writeOrderCommand } from "./orderCommands";
import { assertReceiptPayload, assertReportPayload } from "./payloads";

async function requireLabOrder(member, orderId, transaction) {
  const order = await requireOrganizationRow(member.orgId, "orders", orderId, transaction);
  if (order.labId !== member.labId) {
    throw buildNotFoundError("orders", orderId);
  }
  return order;
}

export async function markOrderReceived(payload, caller) {
  const member = await requireMember(caller, LAB_ROLES);
  await firestore.runTransaction(async (transaction) => {
    const order = await requireLabOrder(member, payload.orderId, transaction);
    assertReceiptPayload(payload, order);
    writeOrderCommand(transaction, order, { name: "markOrderReceived", payload, actor: member });
  });
}

export async function markOrderInAnalysis(payload, caller) {
  const member = await requireMember(caller, LAB_ROLES);
  await firestore.runTransaction(async (transaction) => {
    const order = await requireLabOrder(member, payload.orderId, transaction);
    writeOrderCommand(transaction, order, { name: "markOrderInAnalysis", payload, actor: member });
  });
}

export async function postOrderResults(payload, caller) {
  const member = await requireMember(caller, LAB_ROLES);
  await firestore.runTransaction(async (transaction) => {
    const order = await requireLabOrder(member, payload.orderId, transaction);
    assertReportPayload(payload);
    // These two precede validation, which would read a repeated or stale first report as an
    // amendment that lacks a reason.
    if (isReportPosted(order, payload.commandId)) {
      return;
    }
    assertAcceptsReport(order, payload.expectedRevision);
    assertNoErrors(validateResults(payload, order));
    if (payload.resultFileKey) {
      await assertOwnUpload(member, "report", payload.resultFileKey, transaction);
    }
    writeOrderCommand(transaction, order, { name: "postOrderResults", payload, actor: member });
  });
}
