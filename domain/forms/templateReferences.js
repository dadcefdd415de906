import { CONDITION_OPERATORS } from "./conditions";
import { isFieldValue } from "./parseAnswer";
import { parseFormula } from "./parseFormula";

// jsep reads the first four as keywords, and `rowId` identifies a row of a repeating section.
const RESERVED_KEYS = ["true", "false", "null", "this", "rowId"];

const EXPECTED_VALUES = {
  text: "text",
  number: "a number",
  select: "one of its options",
  multiselect: "one of its options",
  bool: "true or false",
  date: 'a date like "2027-01-08"',
};

function indexFirstOccurrences(values) {
  return new Map(values.map((value, index) => [value, index]).reverse());
}

/** Builds the lookups that the reference checks share. Every property must already be valid. */
export function buildTemplateIndex({ sections, fields }) {
  return {
    sections,
    fields,
    sectionIndexes: indexFirstOccurrences(sections.map(({ key }) => key)),
    fieldIndexes: indexFirstOccurrences(fields.map(({ key }) => key)),
    sectionStartIndexes: indexFirstOccurrences(fields.map(({ section }) => section)),
  };
}

function getKeyMessage(key, isDuplicate) {
  if (RESERVED_KEYS.includes(key) || key in Object.prototype) {
    return `The key "${key}" is reserved. Choose another`;
  }
  return isDuplicate ? `Duplicate key "${key}"` : null;
}

/** Checks that the field at `fieldIndex` may read the field `key`. */
function getReferenceMessage(key, fieldIndex, templateIndex) {
  const { fields, fieldIndexes, sections, sectionIndexes } = templateIndex;
  if (!fieldIndexes.has(key)) {
    return `Refers to an unknown field "${key}"`;
  }
  if (fieldIndexes.get(key) >= fieldIndex) {
    return `Refers to "${key}", which is not an earlier field`;
  }
  const sectionKey = fields[fieldIndexes.get(key)].section;
  const isRepeating = sections[sectionIndexes.get(sectionKey)]?.repeats;
  if (isRepeating && sectionKey !== fields[fieldIndex].section) {
    return `Refers to "${key}" from outside its repeating section`;
  }
  return null;
}

function getComparisonMessage({ op, value }, source) {
  if (!CONDITION_OPERATORS.has(op)) {
    return `The operator "op" must be one of: ${[...CONDITION_OPERATORS.keys()].join(", ")}`;
  }
  if (["gt", "lt"].includes(op) && !["number", "date"].includes(source.type)) {
    return `The operator "${op}" compares only number and date fields`;
  }
  if (op === "in" && !(Array.isArray(value) && value.length > 0)) {
    return 'The operator "in" needs a list of values';
  }
  const values = op === "in" ? value : [value];
  return values.every((item) => isFieldValue(source, item))
    ? null
    : `"${source.key}" can be compared only with ${EXPECTED_VALUES[source.type]}`;
}

function getConditionMessage(condition, fieldIndex, templateIndex) {
  if (!condition) {
    return null;
  }
  if (typeof condition.key !== "string") {
    return '"showIf" needs the "key" of an earlier field';
  }
  const source = templateIndex.fields[templateIndex.fieldIndexes.get(condition.key)];
  return (
    getReferenceMessage(condition.key, fieldIndex, templateIndex) ??
    getComparisonMessage(condition, source)
  );
}

function getOperandMessage(key, fieldIndex, templateIndex) {
  const source = templateIndex.fields[templateIndex.fieldIndexes.get(key)];
  if (source && source.type !== "number") {
    return `The formula uses "${key}", which is not a number field`;
  }
  return getReferenceMessage(key, fieldIndex, templateIndex);
}

function getFormulaMessage(formula, fieldIndex, templateIndex) {
  if (!formula) {
    return null;
  }
  const { keys, error } = parseFormula(formula);
  if (error) {
    return `Invalid formula. ${error}`;
  }
  return keys.map((key) => getOperandMessage(key, fieldIndex, templateIndex)).find(Boolean);
}

function getMembershipMessage(sectionKey, fieldIndex, { fields, sectionIndexes }) {
  if (!sectionKey) {
    return sectionIndexes.size > 0 ? '"section" is missing' : null;
  }
  if (!sectionIndexes.has(sectionKey)) {
    return `Refers to an unknown section "${sectionKey}"`;
  }
  const previousSectionKey = fields[fieldIndex - 1]?.section;
  return sectionIndexes.get(previousSectionKey) > sectionIndexes.get(sectionKey)
    ? `Fields follow the order of sections: "${sectionKey}" comes before "${previousSectionKey}"`
    : null;
}

function listErrors(messagesByProperty) {
  return Object.entries(messagesByProperty)
    .filter(([, message]) => message)
    .map(([name, message]) => ({ path: [name], message }));
}

export function validateSectionReferences(section, sectionIndex, templateIndex) {
  const { fieldIndexes, sectionIndexes, sectionStartIndexes } = templateIndex;
  if (!sectionStartIndexes.has(section.key)) {
    return [{ path: [], message: "Add a field to this section or remove it" }];
  }
  // The rows of a repeating section are stored under its key, beside the answers of fields.
  const isDuplicate =
    sectionIndexes.get(section.key) !== sectionIndex ||
    (section.repeats && fieldIndexes.has(section.key));
  return listErrors({
    key: getKeyMessage(section.key, isDuplicate),
    showIf: getConditionMessage(
      section.showIf,
      sectionStartIndexes.get(section.key),
      templateIndex,
    ),
    required: section.required && !section.repeats && "Only a repeating section can be required",
  });
}

export function validateFieldReferences(field, fieldIndex, templateIndex) {
  const isRangeEmpty = (field.min ?? -Infinity) > (field.max ?? Infinity);
  return listErrors({
    key: getKeyMessage(field.key, templateIndex.fieldIndexes.get(field.key) !== fieldIndex),
    section: getMembershipMessage(field.section, fieldIndex, templateIndex),
    showIf: getConditionMessage(field.showIf, fieldIndex, templateIndex),
    formula: getFormulaMessage(field.formula, fieldIndex, templateIndex),
    min: isRangeEmpty && '"min" is greater than "max"',
  });
}
