import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import mapValues from "lodash/mapValues";
import { array, boolean, number, object, string } from "yup";

import { isCalendarDate } from "../../domain/calendarDates";
import { MAX_SHORT_TEXT_LENGTH } from "../../domain/limits";
import { SAMPLE_CONDITION_LABELS } from "../../domain/orders/labels";
import { validateReceipt } from "../../domain/results/validateReceipt";
import { assertNoErrors, getSchemaErrors, hasErrors } from "../../domain/validation";
import { buildInvalidRequestError } from "../core/rejections";

// These schemas check the types and sizes of values that the app fills in. The choices that a user
// makes are checked by the validators in domain/.

const MAX_COLLECTOR_LICENSES = 100;
const SAMPLE_CONDITIONS = Object.keys(SAMPLE_CONDITION_LABELS);

const optionalTextSchema = string().nullable().max(MAX_SHORT_TEXT_LENGTH);
const requiredTextSchema = optionalTextSchema.required();
// datetime() checks only the form. It accepts "" and February 30, which no screen can format.
const instantSchema = string()
  .datetime()
  .test({ name: "instant", skipAbsent: true, test: (text) => isValid(parseISO(text)) });

const licenseSchema = object({
  id: requiredTextSchema,
  kind: requiredTextSchema,
  number: requiredTextSchema,
  issuer: requiredTextSchema,
  expiresOn: string().test("calendar-date", isCalendarDate),
});

// The other fields of a line are compared with the stored sample.
const sampleLineSchema = object({
  sampleId: requiredTextSchema,
  sampleCode: requiredTextSchema,
  homogeneousAreaCode: optionalTextSchema,
  analysisCode: requiredTextSchema,
  analysisName: requiredTextSchema,
  method: optionalTextSchema,
  defaultUnit: optionalTextSchema,
});

const orderSchema = object({
  id: requiredTextSchema,
  labId: requiredTextSchema,
  inspectionId: requiredTextSchema,
  number: requiredTextSchema,
  turnaround: optionalTextSchema,
  isPositiveStop: boolean().required(),
  notes: string().nullable(),
  signatureImageKey: string().nullable(),
  organizationName: requiredTextSchema,
  organizationAddress: optionalTextSchema,
  contactEmail: optionalTextSchema,
  contactPhone: optionalTextSchema,
  labName: requiredTextSchema,
  labAddress: requiredTextSchema,
  projectName: requiredTextSchema,
  projectAddress: optionalTextSchema,
  collectorName: requiredTextSchema,
  collectorLicenses: array(licenseSchema.required()).required().max(MAX_COLLECTOR_LICENSES),
  relinquishedByName: requiredTextSchema,
  relinquishedAt: instantSchema.required(),
  createdAt: number().required().integer().min(0).max(Date.UTC(9999, 0)),
  sampleLines: array(sampleLineSchema.required()).required(),
}).required();

const receiptSchema = object({
  receivedAt: instantSchema.nullable(),
  receivedNote: string().nullable(),
  sampleConditions: object().nullable(),
});

const reportSchema = object({
  commandId: requiredTextSchema,
  expectedRevision: number().required().integer().min(0),
});

function assertMatchesSchema(schema, value) {
  const errors = getSchemaErrors(schema.strict(), value);
  if (hasErrors(errors)) {
    throw buildInvalidRequestError(`Malformed payload fields: ${Object.keys(errors).join(", ")}`);
  }
}

function pickSchemaFields(schema, value) {
  return mapValues(schema.fields, (fieldSchema, field) => value[field] ?? null);
}

/** Returns the fields of a submitted `order` that the device is allowed to choose. */
export function parseOrderPayload(order) {
  assertMatchesSchema(orderSchema, order);
  return {
    ...pickSchemaFields(orderSchema, order),
    collectorLicenses: order.collectorLicenses.map((license) =>
      pickSchemaFields(licenseSchema, license),
    ),
  };
}

export function assertReceiptPayload(payload, order) {
  assertMatchesSchema(receiptSchema, payload);
  assertNoErrors(validateReceipt(payload));
  const sampleIds = new Set(order.sampleLines.map((line) => line.sampleId));
  for (const [sampleId, condition] of Object.entries(payload.sampleConditions ?? {})) {
    if (!sampleIds.has(sampleId) || !SAMPLE_CONDITIONS.includes(condition)) {
      throw buildInvalidRequestError(`sampleConditions has an invalid entry for ${sampleId}`);
    }
  }
}

export function assertReportPayload(payload) {
  assertMatchesSchema(reportSchema, payload);
}
