import pick from "lodash/pick";

import { joinParts } from "../../utils/format";
import { createRowSearch } from "../../utils/search";
import { AppError } from "../errors";
import { MAX_REPEATING_ROWS } from "../limits";
import { ROW_LIMIT_MESSAGE } from "./fieldStates";
import { formatAnswer } from "./formatAnswer";

const MAX_SHORT_LABEL_LENGTH = 5;

/** Returns the answers of a new row of `section`: the `carryOver` fields of `previousAnswers`. */
export function buildNextRow(section, previousAnswers, rowId) {
  const carriedKeys = section.fields.filter((field) => field.carryOver).map(({ key }) => key);
  return { rowId, ...pick(previousAnswers, carriedKeys) };
}

function assertBelowRowLimit(rows) {
  if (rows.length >= MAX_REPEATING_ROWS) {
    throw new AppError(`rows.length must be below ${MAX_REPEATING_ROWS}, received ${rows.length}`, {
      code: "resource-exhausted",
      reason: "too_many_rows",
      userMessage: `${ROW_LIMIT_MESSAGE}. Start another inspection for the rest.`,
    });
  }
}

/** Returns the stored `rows` with `row` appended, or replacing the one with the same `rowId`. */
export function upsertRow(rows, row) {
  if (rows.some(({ rowId }) => rowId === row.rowId)) {
    return rows.map((storedRow) => (storedRow.rowId === row.rowId ? row : storedRow));
  }
  assertBelowRowLimit(rows);
  return [...rows, row];
}

/** Searches evaluated rows by their number and entered values. */
export const searchAnswerRows = createRowSearch((row) => {
  const enteredStates = [...row.states.values()].filter(({ field }) => !field.formula);
  return [row.number, ...enteredStates.map(({ value }) => value)];
});

function isEnteredNumber(field) {
  return field.type === "number" && !field.formula;
}

// Text, options and a number whose unit is unique in its section need no label.
// A number's label of up to MAX_SHORT_LABEL_LENGTH characters, such as "PM2.5", is always shown.
function formatDetail(section, state) {
  const { field } = state;
  const isUnitAmbiguous =
    !field.unit ||
    section.fields.some(
      (other) => other !== field && isEnteredNumber(other) && other.unit === field.unit,
    );
  const isLabelShort = field.label.length <= MAX_SHORT_LABEL_LENGTH;
  const needsLabel =
    field.type === "bool" || (field.type === "number" && (isUnitAmbiguous || isLabelShort));
  return needsLabel ? `${field.label} ${formatAnswer(state)}` : formatAnswer(state);
}

/**
 * Returns `{ title, reading, details }` for a row in a list. The title is its first text or option.
 * The reading is its last required number, or else its first number.
 */
export function summarizeRow(section, row) {
  const answeredStates = [...row.states.values()].filter(
    ({ field, value }) => value !== null && !field.formula,
  );
  const titleState = answeredStates.find(({ field }) => ["text", "select"].includes(field.type));

  const numberFields = section.fields.filter(isEnteredNumber);
  const readingField = numberFields.findLast((field) => field.required) ?? numberFields[0];
  const readingState = answeredStates.find(({ field }) => field === readingField);
  const detailStates = answeredStates.filter(
    (state) => state !== readingState && state !== titleState,
  );

  return {
    title: titleState ? formatAnswer(titleState) : `${section.rowLabel} ${row.number}`,
    reading: readingState ? formatDetail(section, readingState) : null,
    details: joinParts(detailStates.map((state) => formatDetail(section, state))),
  };
}

/** Returns "Reading 3" for `rowId`. An ID that is not in `rows` has the next number. */
export function getRowTitle(section, rows, rowId) {
  const storedRow = rows.find((row) => row.id === rowId);
  return `${section.rowLabel} ${storedRow?.number ?? rows.length + 1}`;
}
