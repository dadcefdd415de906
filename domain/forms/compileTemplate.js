import { parseFormula } from "./parseFormula";

const DEFAULT_SECTION = { key: "", title: "Details" };
const DEFAULT_ROW_LABEL = "Entry";

const formsByTemplate = new WeakMap();

function compileField(definition, sectionCondition) {
  const conditions = [sectionCondition, definition.showIf].filter(Boolean);
  const formula = definition.formula ? parseFormula(definition.formula) : null;
  const dependencyKeys = conditions.map(({ key }) => key).concat(formula?.keys ?? []);
  return { ...definition, conditions, formula, dependencyKeys };
}

function compileRepeatingSection(section, definitions) {
  const fields = definitions.map((definition) => compileField(definition));
  const field = compileField({ ...section, type: "rows", label: section.title });
  const dependencyKeys = new Set([field, ...fields].flatMap((item) => item.dependencyKeys));
  return {
    ...field,
    rowLabel: section.rowLabel ?? DEFAULT_ROW_LABEL,
    fields,
    dependencyKeys: [...dependencyKeys],
  };
}

function compileSections(template) {
  const sections = template.sections?.length ? template.sections : [DEFAULT_SECTION];
  const definitionsBySection = new Map(sections.map(({ key }) => [key, []]));
  for (const definition of template.fields) {
    const sectionKey = template.sections?.length ? definition.section : DEFAULT_SECTION.key;
    definitionsBySection.get(sectionKey).push(definition);
  }

  return sections.map((section) => {
    const definitions = definitionsBySection.get(section.key);
    const fields = section.repeats
      ? [compileRepeatingSection(section, definitions)]
      : definitions.map((definition) => compileField(definition, section.showIf));
    return { ...section, fields };
  });
}

/**
 * Returns `{ sections, fields }` for a valid, immutable `template`, cached by identity. Each field
 * gains `conditions`, a parsed `formula` and `dependencyKeys`. A repeating section becomes one field
 * of type "rows" that holds the `fields` of a row.
 */
export function compileTemplate(template) {
  if (!formsByTemplate.has(template)) {
    const sections = compileSections(template);
    formsByTemplate.set(template, { sections, fields: sections.flatMap(({ fields }) => fields) });
  }
  return formsByTemplate.get(template);
}
