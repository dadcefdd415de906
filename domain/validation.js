import { strToU8 } from "fflate";
import isPlainObject from "lodash/isPlainObject";
import { string, ValidationError } from "yup";

import { formatNumber } from "../utils/format";
import { AppError } from "./errors";
import { MAX_NOTES_LENGTH, MAX_SHORT_TEXT_LENGTH } from "./limits";

export function getLengthMessage(maxLength) {
  return `Use at most ${formatNumber(maxLength)} characters`;
}

// yup's own trim() throws a TypeError for an array or an object.
function trimText(value) {
  return typeof value === "string" ? value.trim() : value;
}

function buildTextSchema(maxLength) {
  return string()
    .typeError("Enter text")
    .transform(trimText)
    .max(maxLength, getLengthMessage(maxLength));
}

export const shortTextSchema = buildTextSchema(MAX_SHORT_TEXT_LENGTH).nullable();
export const notesSchema = buildTextSchema(MAX_NOTES_LENGTH).nullable();

// yup throws a TypeError on an own key such as "constructor", at any depth.
function omitPrototypeKeys(value) {
  if (Array.isArray(value)) {
    return value.map(omitPrototypeKeys);
  }
  if (!isPlainObject(value)) {
    return value;
  }
  const entries = Object.entries(value).filter(([key]) => !(key in Object.prototype));
  return Object.fromEntries(entries.map(([key, child]) => [key, omitPrototypeKeys(child)]));
}

/** Returns the first message of each invalid path in `values`; empty when `values` is valid. */
export function getSchemaErrors(schema, values) {
  try {
    schema.validateSync(omitPrototypeKeys(values), { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const errors = {};
    for (const { path, message } of error.inner) {
      errors[path] ??= message;
    }
    return errors;
  }
}

export function hasErrors(fieldErrors) {
  return Object.keys(fieldErrors).length > 0;
}

/** Throws an `invalid-argument` AppError that carries `fieldErrors`, unless it is empty. */
export function assertNoErrors(fieldErrors) {
  if (!hasErrors(fieldErrors)) {
    return;
  }
  throw new AppError(`Validation failed for ${Object.keys(fieldErrors).join(", ")}`, {
    code: "invalid-argument",
    reason: "invalid_input",
    userMessage: Object.values(fieldErrors)[0],
    fieldErrors,
  });
}

/** Returns `text` without surrounding whitespace, or null when nothing remains. */
export function trimToNull(text) {
  return text?.trim() || null;
}

/** Returns the UTF-8 size of `value` serialized as JSON. */
export function getJsonByteCount(value) {
  return strToU8(JSON.stringify(value)).length;
}
