import isEqual from "lodash/isEqual";
import isPlainObject from "lodash/isPlainObject";

import { MAX_SHORT_TEXT_LENGTH } from "../limits";

const FIELD_TYPES = ["text", "number", "select", "multiselect", "bool", "date"];
const KEYBOARDS = ["phone", "email", "code"];
const MAX_DECIMALS = 8;
const MAX_UNIT_LENGTH = 20;
const KEY_PATTERN = /^[A-Za-z]\w{0,63}$/;

function isText(value, maxLength = MAX_SHORT_TEXT_LENGTH) {
  return typeof value === "string" && value.trim() !== "" && value.length <= maxLength;
}

function isOptionList(value) {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.every((option) => isText(option)) &&
    new Set(value).size === value.length
  );
}

function buildChoiceRule(choices) {
  return { isValid: (value) => choices.includes(value), expected: `one of: ${choices.join(", ")}` };
}

const TEXT = { isValid: isText, expected: `text of 1 to ${MAX_SHORT_TEXT_LENGTH} characters` };
const BOOLEAN = { isValid: (value) => typeof value === "boolean", expected: "true or false" };
const NUMBER = { isValid: Number.isFinite, expected: "a number" };
const CONDITION = {
  isValid: (value) =>
    isPlainObject(value) && isEqual(Object.keys(value).sort(), ["key", "op", "value"]),
  expected: 'an object with exactly "key", "op" and "value"',
};
const KEY = {
  isValid: (value) => typeof value === "string" && KEY_PATTERN.test(value),
  expected: "a letter followed by up to 63 letters, digits or underscores",
};
const OPTIONS = {
  isValid: isOptionList,
  expected: 'a list of different texts, like ["Dry", "Wet"]',
};
const UNIT = {
  isValid: (value) => isText(value, MAX_UNIT_LENGTH),
  expected: `text of 1 to ${MAX_UNIT_LENGTH} characters`,
};
const FORMULA = {
  isValid: (value) => isText(value, Infinity),
  expected: 'text, like "length * width"',
};
const DECIMALS = {
  isValid: (value) => Number.isInteger(value) && value >= 0 && value <= MAX_DECIMALS,
  expected: `a whole number from 0 to ${MAX_DECIMALS}`,
};

export const SECTION_RULES = new Map([
  ["key", { ...KEY, isRequired: true }],
  ["title", { ...TEXT, isRequired: true }],
  ["hint", TEXT],
  ["showIf", CONDITION],
  ["repeats", BOOLEAN],
  ["rowLabel", TEXT],
  ["required", BOOLEAN],
]);

// A rule with `types` applies only to fields of those types.
export const FIELD_RULES = new Map([
  ["key", { ...KEY, isRequired: true }],
  ["label", { ...TEXT, isRequired: true }],
  ["type", { ...buildChoiceRule(FIELD_TYPES), isRequired: true }],
  ["section", TEXT],
  ["required", BOOLEAN],
  ["hint", TEXT],
  ["showIf", CONDITION],
  ["carryOver", BOOLEAN],
  ["options", { ...OPTIONS, types: ["select", "multiselect"], isRequired: true }],
  ["multiline", { ...BOOLEAN, types: ["text"] }],
  ["keyboard", { ...buildChoiceRule(KEYBOARDS), types: ["text"] }],
  ["unit", { ...UNIT, types: ["number"] }],
  ["min", { ...NUMBER, types: ["number"] }],
  ["max", { ...NUMBER, types: ["number"] }],
  ["formula", { ...FORMULA, types: ["number"] }],
  ["decimals", { ...DECIMALS, types: ["number"] }],
]);

function getPropertyMessage(definition, name, rule) {
  const value = definition[name] ?? null;
  if (rule.types && !rule.types.includes(definition.type)) {
    const isUnused = value === null || (name === "options" && isEqual(value, []));
    // An invalid type has its own message, so type-specific properties are not checked.
    return isUnused || !FIELD_TYPES.includes(definition.type)
      ? null
      : `"${name}" applies only to ${rule.types.join(" and ")} fields`;
  }
  if (value === null) {
    return rule.isRequired ? `"${name}" is missing` : null;
  }
  return rule.isValid(value) ? null : `"${name}" must be ${rule.expected}`;
}

/** Returns `[{ path, message }]` for the properties of one section or field. Null means absent. */
export function validateProperties(definition, rules) {
  if (!isPlainObject(definition)) {
    return [{ path: [], message: "Must be an object in { }" }];
  }
  const unknownErrors = Object.keys(definition)
    .filter((name) => !rules.has(name))
    .map((name) => ({ path: [name], message: `Unknown property "${name}"` }));
  const valueErrors = [...rules]
    .map(([name, rule]) => ({ path: [name], message: getPropertyMessage(definition, name, rule) }))
    .filter(({ message }) => message !== null);
  return [...unknownErrors, ...valueErrors];
}
