import clamp from "lodash/clamp";
import isEqual from "lodash/isEqual";

import { AppError } from "../errors";
import { createFinding } from "../results/findings";
import { trimToNull } from "../validation";
import { buildInitialLabFields } from "./buildOrder";

const REJECTION_MESSAGES_BY_STATUS = {
  queued: "This order hasn't been submitted yet.",
  submitted: "Mark this order received first.",
  received: "Mark this order in analysis first.",
  cancelled: "This order was cancelled by the inspector.",
};

/** Identifies the change that gave `order` its current status and revision. */
export function getStatusEventId(order) {
  return `${order.id}_${order.status}_${order.revision}`;
}

function assertStatus(order, expectedStatuses, userMessage) {
  if (expectedStatuses.includes(order.status)) {
    return;
  }
  const expectedText = expectedStatuses.join(" or ");
  throw new AppError(`Order ${order.id} has status ${order.status}, expected ${expectedText}`, {
    reason: "illegal_transition",
    userMessage: userMessage ?? REJECTION_MESSAGES_BY_STATUS[order.status],
    details: { status: order.status },
  });
}

// Each planner returns `{ changes, note?, at?, results? }`, or null when its command is a repeat.

function planSubmission(order, { at }) {
  if (order.status !== "queued") {
    return null;
  }
  const changes = {
    status: "submitted",
    submittedAt: at,
    ...buildInitialLabFields(),
  };
  return { changes };
}

function planCancellation(order) {
  if (order.status === "cancelled") {
    return null;
  }
  const userMessage =
    order.status === "queued"
      ? REJECTION_MESSAGES_BY_STATUS.queued
      : "The lab has already received this order, so it can't be cancelled. Contact the lab.";
  assertStatus(order, ["submitted"], userMessage);
  return { changes: { status: "cancelled" } };
}

// A receipt recorded offline keeps the device's time, bounded so that a skewed clock cannot date it
// before the submission or in the future.
function getReceiptInstant(order, { payload, at }) {
  const deviceTime = Date.parse(payload.receivedAt ?? at);
  const earliestTime = Date.parse(order.submittedAt ?? at);
  return new Date(clamp(deviceTime, earliestTime, Date.parse(at))).toISOString();
}

function assertSameReceipt(order, { receivedNote, sampleConditions }) {
  if (order.receivedNote === receivedNote && isEqual(order.sampleConditions, sampleConditions)) {
    return;
  }
  throw new AppError(`Order ${order.id} has another receivedNote or sampleConditions`, {
    reason: "already_received",
    userMessage: `${order.receivedByName} already marked this order received, with different notes.`,
  });
}

function planReceipt(order, command) {
  const receipt = {
    receivedNote: trimToNull(command.payload.receivedNote),
    sampleConditions: { ...command.payload.sampleConditions },
  };
  if (["received", "in_analysis", "results_posted"].includes(order.status)) {
    assertSameReceipt(order, receipt);
    return null;
  }
  assertStatus(order, ["submitted"]);
  const receivedAt = getReceiptInstant(order, command);
  const receivedByName = command.actor.displayName;
  return {
    changes: { ...receipt, status: "received", receivedAt, receivedByName },
    note: receipt.receivedNote,
    at: receivedAt,
  };
}

function planAnalysis(order) {
  if (["in_analysis", "results_posted"].includes(order.status)) {
    return null;
  }
  assertStatus(order, ["received"]);
  return { changes: { status: "in_analysis" } };
}

function buildResultRow(order, report, result) {
  return {
    id: `${order.id}_${report.revision}_${result.sampleId}`,
    orgId: order.orgId,
    labId: order.labId,
    orderId: order.id,
    inspectionId: order.inspectionId,
    sampleId: result.sampleId,
    revision: report.revision,
    resultFileKey: report.resultFileKey,
    disposition: result.disposition,
    comment: trimToNull(result.comment),
    findings: result.findings.map(createFinding),
  };
}

/** Returns whether the postOrderResults command `commandId` has already been applied. */
export function isReportPosted(order, commandId) {
  return order.reports.some((report) => report.commandId === commandId);
}

/** Throws unless `order` accepts a report that was prepared against `expectedRevision`. */
export function assertAcceptsReport(order, expectedRevision) {
  assertStatus(order, ["in_analysis", "results_posted"]);
  if (expectedRevision !== order.revision) {
    throw new AppError(`expectedRevision is ${expectedRevision}, revision is ${order.revision}`, {
      reason: "stale_revision",
      userMessage: "A newer report was posted for this order. Review it, then post yours again.",
      details: { revision: order.revision },
    });
  }
}

function planReport(order, { payload, actor, at }) {
  if (isReportPosted(order, payload.commandId)) {
    return null;
  }
  assertAcceptsReport(order, payload.expectedRevision);
  const report = {
    revision: order.revision + 1,
    resultFileKey: payload.resultFileKey ?? null,
    fileName: payload.fileName ?? null,
    byteCount: payload.byteCount ?? null,
    postedAt: at,
    postedByName: actor.displayName,
    amendmentReason: order.revision === 0 ? null : trimToNull(payload.amendmentReason),
    commandId: payload.commandId,
  };
  const reports = [...order.reports, report];
  return {
    changes: { status: "results_posted", revision: report.revision, reports },
    note: report.amendmentReason,
    results: payload.results.map((result) => buildResultRow(order, report, result)),
  };
}

const PLANNERS_BY_COMMAND_NAME = new Map([
  ["submitOrder", planSubmission],
  ["cancelOrder", planCancellation],
  ["markOrderReceived", planReceipt],
  ["markOrderInAnalysis", planAnalysis],
  ["postOrderResults", planReport],
]);

function buildStatusEvent(order, { actor, at, note }) {
  return {
    id: getStatusEventId(order),
    orgId: order.orgId,
    labId: order.labId,
    orderId: order.id,
    status: order.status,
    revision: order.revision,
    at,
    byMemberId: actor.id,
    byName: actor.displayName,
    note,
  };
}

/**
 * The order state machine, shared by the server's transaction and the device's optimistic view.
 * `command` is `{ name, payload, actor: { id, displayName }, at }`, where `at` is an ISO instant.
 * For submitOrder, `order` is the queued order. Returns `{ order, statusEvent, results }`, with a
 * null `statusEvent` when the command is a repeat. Throws an AppError when it is illegal.
 */
export function applyOrderCommand(order, command) {
  const planTransition = PLANNERS_BY_COMMAND_NAME.get(command.name);
  if (!planTransition) {
    throw new RangeError(`command.name must be an order command, received ${command.name}`);
  }
  const plan = planTransition(order, command);
  if (plan === null) {
    return { order, statusEvent: null, results: [] };
  }
  const { changes, note = null, at = command.at, results = [] } = plan;
  const nextOrder = { ...order, ...changes };
  const statusEvent = buildStatusEvent(nextOrder, { actor: command.actor, at, note });
  return { order: nextOrder, statusEvent, results };
}
