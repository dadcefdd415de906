import upperFirst from "lodash/upperFirst";

import { formatCount } from "../../utils/format";

const TABLE_DESCRIPTIONS = {
  sites: { noun: "site", icon: "business-outline", nameField: "name" },
  inspections: { noun: "inspection", icon: "clipboard-outline", nameField: "number" },
  samples: { noun: "sample", icon: "flask-outline", nameField: "sampleCode" },
  homogeneousAreas: { noun: "area", icon: "layers-outline", nameField: "code" },
  photos: { noun: "photo", icon: "image-outline", nameField: "caption" },
  licenses: { noun: "license", icon: "ribbon-outline", nameField: "number" },
  notifications: { noun: "notification", icon: "notifications-outline", nameField: "orderNumber" },
  labs: { noun: "lab", icon: "beaker-outline", nameField: "name" },
  orders: { noun: "order", icon: "cube-outline", nameField: "number" },
};
const SELF_EXPLANATORY_NAME_FIELDS = ["name", "caption"];

const COMMAND_LABELS = {
  saveLab: "Lab details",
  saveMemberLicense: "License details",
  submitOrder: "New order",
  cancelOrder: "Cancellation",
  markOrderReceived: "Marked received",
  markOrderInAnalysis: "Marked in analysis",
  postOrderResults: "Results",
};

export function getRecordIcon({ table }) {
  return TABLE_DESCRIPTIONS[table].icon;
}

/** "Sample 270108-A301-01". `row` is the record's row, for a command whose payload has no name. */
export function getRecordName({ table, op, payload }, row) {
  const { noun, nameField } = TABLE_DESCRIPTIONS[table];
  const fields =
    op === "command" ? (payload.order ?? payload.lab ?? payload.license ?? row) : payload;
  const name = fields?.[nameField];
  if (!name) {
    return upperFirst(noun);
  }
  return SELF_EXPLANATORY_NAME_FIELDS.includes(nameField) ? name : `${upperFirst(noun)} ${name}`;
}

/** "New sample", "Edited" or "Cancellation" */
export function getChangeLabel({ kind, record }) {
  if (kind === "upload") {
    return "Photo upload";
  }
  if (record.op === "command") {
    return COMMAND_LABELS[record.name];
  }
  if (record.op === "delete") {
    return "Deleted";
  }
  if (record.table === "notifications") {
    return "Marked read";
  }
  return record.isNewRow ? `New ${TABLE_DESCRIPTIONS[record.table].noun}` : "Edited";
}

/** "2 samples and 1 photo", or an empty string. */
export function formatChildCounts(recordsByTable) {
  return Object.entries(recordsByTable)
    .map(([table, records]) => formatCount(records.length, TABLE_DESCRIPTIONS[table].noun))
    .join(" and ");
}

/** Returns why a pending entry is delayed, or null when it is only waiting for its turn. */
export function getPendingMessage({ record, blockingItem }) {
  if (blockingItem?.isFailed) {
    const subject =
      blockingItem.rowId === record.rowId ? "an earlier change" : getRecordName(blockingItem);
    return `Waiting for ${subject}, which failed.`;
  }
  if (!record.lastError) {
    return null;
  }
  const isConnectionError = ["unavailable", "deadline-exceeded"].includes(record.lastError.code);
  return isConnectionError
    ? `Couldn't reach the server after ${formatCount(record.attempts, "try", "tries")}. Labbound keeps trying.`
    : record.lastError.userMessage;
}

export function getFailureMessage({ name, lastError }, row) {
  return name === "submitOrder" && row?.status === "queued"
    ? `${lastError.userMessage} This order's label is void.`
    : lastError.userMessage;
}

/** Returns the sentence that names what discarding `entry` removes. */
export function getDiscardMessage(entry, name, childCounts) {
  const { kind, record } = entry;
  if (kind === "upload") {
    return "This photo was never uploaded. It will be permanently deleted.";
  }
  if (record.name === "submitOrder") {
    return `${name} and its signature will be removed. Don't use its label. The samples stay in the inspection.`;
  }
  if (record.isNewRow || record.kind === "deleted") {
    const children = childCounts ? `, with ${childCounts}` : "";
    return `${name} will be removed from this phone${children}. There is no other copy.`;
  }
  if (kind === "conflict") {
    return `The replaced version of ${name} will be removed. The current version stays.`;
  }
  return `Your unsent change (${getChangeLabel(entry).toLowerCase()}) to ${name} will be removed. The server's version stays.`;
}

/** Returns the explanation of `conflict`, and the texts of its Restore action. */
export function describeConflict({ kind, table, payload }, name, childCounts) {
  if (kind === "deleted") {
    const children = childCounts ? `: ${childCounts}` : "";
    const noun = table === "inspections" ? "draft" : TABLE_DESCRIPTIONS[table].noun;
    return {
      explanation: `This was deleted on one device while another had unsent work${children}. You can restore that work as a new ${noun}.`,
      actionTitle: "Restore",
      confirmMessage: null,
      successMessage: `Restored as a new ${noun}`,
    };
  }
  if (payload.deleted) {
    return {
      explanation: "This wasn't deleted, because it was also changed on another device.",
      actionTitle: "Delete",
      confirmMessage: `${name} will be deleted, with the changes made on the other device.`,
      successMessage: "Deleted",
    };
  }
  return {
    explanation:
      kind === "superseded"
        ? "A later edit on another device replaced the version from this phone."
        : "A later edit on this phone replaced the version from another device.",
    actionTitle: "Restore",
    confirmMessage: `The replaced version of ${name} will overwrite the current one on all devices.`,
    successMessage: "Version restored",
  };
}
