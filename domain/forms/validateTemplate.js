import { formatByteCount } from "../../utils/format";
import { MAX_TEMPLATE_BYTES, MAX_TEMPLATE_FIELDS } from "../limits";
import { getJsonByteCount } from "../validation";
import { FIELD_RULES, SECTION_RULES, validateProperties } from "./templateProperties";
import {
  buildTemplateIndex,
  validateFieldReferences,
  validateSectionReferences,
} from "./templateReferences";

export const TEMPLATE_SIZE_MESSAGE = `A template can be at most ${formatByteCount(MAX_TEMPLATE_BYTES)}`;

const ITEM_NAMES = { sections: "Section", fields: "Field" };

function validateLists({ sections, fields }) {
  if (!Array.isArray(fields) || fields.length === 0) {
    return [{ path: ["fields"], message: '"fields" must be a list with at least one field' }];
  }
  if (fields.length > MAX_TEMPLATE_FIELDS) {
    return [
      { path: ["fields"], message: `A template can have at most ${MAX_TEMPLATE_FIELDS} fields` },
    ];
  }
  if (!Array.isArray(sections) || sections.length > MAX_TEMPLATE_FIELDS) {
    const message = `"sections" must be a list of at most ${MAX_TEMPLATE_FIELDS} sections`;
    return [{ path: ["sections"], message }];
  }
  return [];
}

/** Runs `validateItem` on each item of `content[listName]` and names the item in its errors. */
function validateItems(content, listName, validateItem) {
  return content[listName].flatMap((item, index) => {
    const identifier = typeof item?.key === "string" ? `"${item.key}"` : index + 1;
    return validateItem(item, index).map(({ path, message }) => ({
      path: [listName, index, ...path],
      message: `${ITEM_NAMES[listName]} ${identifier}: ${message}`,
    }));
  });
}

function validateAllProperties(content) {
  return [
    ...validateItems(content, "sections", (section) => validateProperties(section, SECTION_RULES)),
    ...validateItems(content, "fields", (field) => validateProperties(field, FIELD_RULES)),
  ];
}

function validateSize(content) {
  const isTooLarge = getJsonByteCount(content) > MAX_TEMPLATE_BYTES;
  return isTooLarge ? [{ path: [], message: TEMPLATE_SIZE_MESSAGE }] : [];
}

function validateAllReferences(content) {
  const templateIndex = buildTemplateIndex(content);
  return [
    ...validateItems(content, "sections", (section, index) =>
      validateSectionReferences(section, index, templateIndex),
    ),
    ...validateItems(content, "fields", (field, index) =>
      validateFieldReferences(field, index, templateIndex),
    ),
  ];
}

// Each stage relies on the earlier ones having passed.
const VALIDATION_STAGES = [
  validateLists,
  validateAllProperties,
  validateSize,
  validateAllReferences,
];

/**
 * Validates the `sections` and `fields` of any value. Returns `[{ path, message }]`, where `path`
 * is like `["fields", 3, "formula"]` and `message` names the section or field.
 */
export function validateTemplate(template) {
  const content = { sections: template?.sections ?? [], fields: template?.fields };
  for (const validateStage of VALIDATION_STAGES) {
    const errors = validateStage(content);
    if (errors.length > 0) {
      return errors;
    }
  }
  return [];
}
