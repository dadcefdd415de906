import { addBusinessDays } from "date-fns/addBusinessDays";
import { addMinutes } from "date-fns/addMinutes";
import { parseISO } from "date-fns/parseISO";
import { set as setDateFields } from "date-fns/set";
import { randomUUID } from "node:crypto";

import { buildOrder, buildSampleLine } from "../../domain/orders/buildOrder";
import { getDueDate } from "../../domain/orders/dueDate";
import { applyOrderCommand } from "../../domain/orders/transitions";
import { formatOrderNumber } from "../../domain/recordNumbers";
import { drawLabReport } from "./drawLabReport";
import { drawSignature } from "./drawSignature";
import { createMediaKey } from "./ownedRows";

const MINUTES_UNTIL_SIGNING = 372;
const MINUTES_BETWEEN_ORDERS = 36;

function buildQueuedOrder({ job, fieldWork, lab, description, index }, { team, issueSuffix }) {
  const { inspection, areas, samples } = fieldWork;
  const { organization } = team;
  const { member } = team.users[job.user];
  const sampleLines = samples.map((sample, sampleIndex) =>
    buildSampleLine({
      sample,
      analysis: lab.analyses.find(({ code }) => code === job.samples[sampleIndex].analysisCode),
      homogeneousArea: areas.find(({ id }) => id === sample.homogeneousAreaId),
    }),
  );
  const minuteCount = MINUTES_UNTIL_SIGNING + index * MINUTES_BETWEEN_ORDERS;
  const signedTime = addMinutes(inspection.createdAt, minuteCount);
  const suffix = issueSuffix(job.user);
  return buildOrder({
    ...description,
    id: randomUUID(),
    number: formatOrderNumber(organization.orderNumberPrefix, inspection.date, suffix),
    organization,
    inspection,
    lab,
    member,
    sampleLines,
    signatureImageKey: createMediaKey(member, "signature"),
    relinquishedAt: signedTime.toISOString(),
    createdAt: signedTime.getTime(),
  });
}

function recordCommand(history, name, { actor, time, payload = {} }) {
  const outcome = applyOrderCommand(history.order, {
    name,
    payload,
    actor,
    at: time.toISOString(),
  });
  history.order = outcome.order;
  history.statusEvents.push(outcome.statusEvent);
  history.results.push(...outcome.results);
}

function recordReceipt(history, { job, description, labMember }) {
  const { sampleLines, createdAt } = history.order;
  const conditionEntries = sampleLines
    .map(({ sampleId }, index) => [sampleId, job.samples[index].condition])
    .filter(([, condition]) => condition);
  recordCommand(history, "markOrderReceived", {
    actor: labMember,
    time: setDateFields(addBusinessDays(createdAt, 1), { hours: 10, minutes: 12 }),
    payload: {
      receivedNote: description.receivedNote ?? "Seal intact",
      sampleConditions: Object.fromEntries(conditionEntries),
    },
  });
}

function recordAnalysis(history, { labMember }) {
  const time = addMinutes(history.order.receivedAt, 78);
  recordCommand(history, "markOrderInAnalysis", { actor: labMember, time });
}

async function recordReport(history, { job, lab, labMember }, { time, amendmentReason = null }) {
  const { order } = history;
  const results = order.sampleLines.map(({ sampleId }, index) => {
    const { disposition = "analyzed", findings = [], amendedFindings } = job.samples[index];
    const isAmended = amendmentReason && amendedFindings;
    return { sampleId, disposition, findings: isAmended ? amendedFindings : findings };
  });
  const analystName = labMember.displayName;
  const bytes = await drawLabReport({ order, lab, results, analystName, time, amendmentReason });
  const payload = {
    commandId: randomUUID(),
    expectedRevision: order.revision,
    amendmentReason,
    resultFileKey: createMediaKey(labMember, "report"),
    fileName: `${order.number}${amendmentReason ? " amended" : ""}.pdf`,
    byteCount: bytes.length,
    results,
  };
  history.files.push({ mediaKey: payload.resultFileKey, bytes });
  recordCommand(history, "postOrderResults", { actor: labMember, time, payload });
}

async function recordReports(history, plan) {
  const time = setDateFields(parseISO(getDueDate(history.order)), { hours: 15, minutes: 5 });
  await recordReport(history, plan, { time });
  const { amendmentReason } = plan.description;
  if (amendmentReason) {
    await recordReport(history, plan, { time: addBusinessDays(time, 1), amendmentReason });
  }
}

function recordCancellation(history, { inspector }) {
  const time = addMinutes(history.order.createdAt, 20);
  recordCommand(history, "cancelOrder", { actor: inspector, time });
}

const STEPS_BY_STATUS = {
  submitted: [],
  cancelled: [recordCancellation],
  received: [recordReceipt],
  in_analysis: [recordReceipt, recordAnalysis],
  results_posted: [recordReceipt, recordAnalysis, recordReports],
};

/**
 * Takes the job's order at `index` through the real state machine to `description.status`.
 * Resolves to `{ order, statusEvents, results, files }`.
 */
export async function buildOrderHistory({ job, fieldWork, description, index }, context) {
  const { labs, users } = context.team;
  const lab = labs[description.lab ?? "brookfield"];
  const labMember = Object.values(users).find(({ member }) => member.labId === lab.id).member;
  const inspector = users[job.user].member;
  const plan = { job, fieldWork, description, index, lab, labMember, inspector };

  const order = buildQueuedOrder(plan, context);
  const signatureBytes = drawSignature(inspector.displayName);
  const files = [{ mediaKey: order.signatureImageKey, bytes: signatureBytes }];
  const history = { order, statusEvents: [], results: [], files };
  recordCommand(history, "submitOrder", { actor: inspector, time: addMinutes(order.createdAt, 1) });
  for (const recordStep of STEPS_BY_STATUS[description.status]) {
    await recordStep(history, plan);
  }
  return history;
}
