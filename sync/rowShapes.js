import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import isPlainObject from "lodash/isPlainObject";

import { ORDER_STATUS_LABELS } from "../domain/orders/labels";
import { SAMPLE_TYPE_LABELS } from "../domain/samples/types";
import { SPECIALTY_LABELS } from "../domain/specialties";

const isText = (value) => typeof value === "string";
const isDate = (value) =>
  isText(value) && /^\d{4}-\d\d-\d\d/.test(value) && isValid(parseISO(value));
const isOptionalDate = (value) => value === undefined || value === null || isDate(value);
const isObjectArray = (value) =>
  Array.isArray(value) && value.every((entry) => typeof entry === "object" && entry !== null);

function createKeyCheck(labelsByValue) {
  const values = new Set(Object.keys(labelsByValue));
  return (value) => values.has(value);
}

// The fields that the store partitions by, or that screens use without a fallback.
const FIELD_CHECKS_BY_TABLE = {
  organizations: { name: isText, orderNumberPrefix: isText },
  members: { role: isText, displayName: isText },
  labs: { name: isText, analyses: isObjectArray },
  templates: { version: Number.isInteger, sections: isObjectArray, fields: isObjectArray },
  licenses: { kind: isText, expiresOn: isDate },
  sites: { name: isText },
  notifications: { orderId: isText, status: createKeyCheck(ORDER_STATUS_LABELS), at: isDate },
  inspections: {
    number: isText,
    specialty: createKeyCheck(SPECIALTY_LABELS),
    date: isDate,
    completedAt: isOptionalDate,
    answers: isPlainObject,
    licenses: isObjectArray,
  },
  samples: {
    inspectionId: isText,
    sampleCode: isText,
    type: createKeyCheck(SAMPLE_TYPE_LABELS),
    collectedAt: isOptionalDate,
    startAt: isOptionalDate,
    stopAt: isOptionalDate,
  },
  photos: { inspectionId: isText, remoteKey: isText, takenAt: isDate },
  homogeneousAreas: { inspectionId: isText, code: isText },
  orders: {
    inspectionId: isText,
    number: isText,
    status: createKeyCheck(ORDER_STATUS_LABELS),
    sampleLines: isObjectArray,
    reports: isObjectArray,
  },
  results: { orderId: isText, sampleId: isText, findings: isObjectArray },
  statusEvents: { orderId: isText, status: createKeyCheck(ORDER_STATUS_LABELS), at: isDate },
};

/** Returns the name of a field that makes the server row `row` unusable, or null. */
export function findMalformedField(table, row) {
  const checks = FIELD_CHECKS_BY_TABLE[table];
  const checkedFields = Object.keys(checks).filter(
    (field) => !row.deleted || field === "inspectionId" || field === "orderId",
  );
  return checkedFields.find((field) => !checks[field](row[field])) ?? null;
}
