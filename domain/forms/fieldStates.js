import { formatNumber } from "../../utils/format";
import { MAX_REPEATING_ROWS } from "../limits";
import { compileTemplate } from "./compileTemplate";
import { isConditionMet } from "./conditions";
import { evaluateFormula } from "./evaluateFormula";
import { formatAnswer, formatInlineLabel } from "./formatAnswer";
import { getRangeError, getRequiredMessage, parseAnswer } from "./parseAnswer";

/**
 * @typedef {object} FieldState
 * @property {object} field The compiled field.
 * @property {*} answer The stored answer, retained while the field is hidden.
 * @property {boolean} isVisible
 * @property {*} value What conditions and formulas read: null when hidden, blank or invalid.
 * @property {?string} error
 * @property {boolean} [isMissing] True when `error` reports a blank required field.
 * @property {FieldState[]} [inputs] For a formula, the states that it reads.
 * @property {object[]} [rows] For a repeating section, `{ id, number, answers, states, hasError }`.
 */

export const ROW_LIMIT_MESSAGE = `A section holds at most ${formatNumber(MAX_REPEATING_ROWS)} entries`;

function getAnswer(answers, key) {
  return answers && Object.hasOwn(answers, key) ? (answers[key] ?? null) : null;
}

function evaluateCalculation(field, scope) {
  const { value, error } = evaluateFormula(field.formula, scope.getValue);
  const inputs = field.formula.keys.map(scope.getState);
  const rangeError = value === null ? null : getRangeError(field, value);
  if (rangeError) {
    const valueText = formatAnswer({ field, value });
    return { value: null, error: `Calculated as ${valueText}. ${rangeError}`, inputs };
  }
  return { value, error, inputs };
}

function getRowsError(field, rows) {
  if (rows.length > MAX_REPEATING_ROWS) {
    return ROW_LIMIT_MESSAGE;
  }
  const [firstRow, ...otherRows] = rows.filter((row) => row.hasError);
  if (!firstRow) {
    return null;
  }
  const message = `Check ${formatInlineLabel(field.rowLabel)} ${firstRow.number}`;
  return otherRows.length > 0 ? `${message} and ${otherRows.length} more` : message;
}

function evaluateRows(field, answer, scope) {
  const rows = (Array.isArray(answer) ? answer : []).map((answers, index) => {
    const states = evaluateFields(field.fields, answers, { outerStates: scope.states });
    const hasError = getInvalidStates(states).length > 0;
    return { id: getAnswer(answers, "rowId"), number: index + 1, answers, states, hasError };
  });
  return { value: rows.length > 0 ? answer : null, error: getRowsError(field, rows), rows };
}

function evaluateVisibleField(field, answer, scope) {
  if (field.formula) {
    return evaluateCalculation(field, scope);
  }
  return field.type === "rows" ? evaluateRows(field, answer, scope) : parseAnswer(field, answer);
}

function evaluateField(field, answer, scope) {
  const isVisible = field.conditions.every((condition) =>
    isConditionMet(condition, scope.getValue(condition.key)),
  );
  if (!isVisible) {
    return { field, answer, isVisible, value: null, error: null };
  }
  const { value, error, inputs, rows } = evaluateVisibleField(field, answer, scope);
  const isMissing = field.required === true && value === null && error === null;
  const message = isMissing ? getRequiredMessage(field) : error;
  return { field, answer, isVisible, value, error: message, isMissing, inputs, rows };
}

/**
 * Evaluates `fields` in one pass, which suffices because a field refers only to earlier ones.
 * A state in `previousStates` is reused, with its identity, unless its answer or a dependency
 * changed. `outerStates` are the states outside a repeating section when `fields` are one row.
 *
 * @returns {Map<string, FieldState>} states by field key, in template order
 */
export function evaluateFields(fields, answers, { previousStates, outerStates } = {}) {
  const states = new Map();
  const getState = (key) => states.get(key) ?? outerStates?.get(key);
  const getValue = (key) => getState(key)?.value ?? null;
  const isStateUnchanged = (key) => states.get(key) === previousStates.get(key);
  const scope = { states, getState, getValue };

  for (const field of fields) {
    const answer = getAnswer(answers, field.key);
    const previousState = previousStates?.get(field.key);
    const isReusable =
      previousState?.answer === answer && field.dependencyKeys.every(isStateUnchanged);
    states.set(field.key, isReusable ? previousState : evaluateField(field, answer, scope));
  }
  return states;
}

export function getFieldStates(template, answers) {
  return evaluateFields(compileTemplate(template).fields, answers);
}

export function getInvalidStates(states) {
  return [...states.values()].filter((state) => state.error !== null);
}
