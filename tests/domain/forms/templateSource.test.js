import * as fc from "fast-check";

import { findTemplate } from "../../../domain/forms/templates";
import { formatTemplateSource, parseTemplateSource } from "../../../domain/forms/templateSource";
import { SPECIALTIES } from "../../../domain/specialties";

function buildSource(thirdLine) {
  return [
    '{ "fields": [',
    '{ "key": "a", "label": "A", "type": "number" },',
    thirdLine,
    "] }",
  ].join("\n");
}

test.each(SPECIALTIES)("the source of the %s template parses to the same content", (specialty) => {
  const { sections, fields } = findTemplate([], specialty, 1);

  const result = parseTemplateSource(formatTemplateSource({ sections, fields }));

  expect(result).toEqual({ template: { sections, fields }, errors: [] });
});

test.each([
  ['{ "key": "b" "label": "B" }', "Invalid JSON. A comma is missing before this"],
  ['{ "key": "b", }', "Invalid JSON. Add a property here or remove the comma before it"],
  ['{ "key": "b }', "Invalid JSON. A closing quote is missing"],
  ['{ “key”: "b" }', 'Invalid JSON. Use straight double quotes (")'],
  ['{ "key": "a", "label": "B", "type": "text" }', 'Field "a": Duplicate key "a"'],
  ['{ "key": "b", "type": "text" }', 'Field "b": "label" is missing'],
  [
    '{ "key": "b", "label": "B", "type": "text", "__proto__": {} }',
    'Field "b": Unknown property "__proto__"',
  ],
])("reports %s on its line", (thirdLine, message) => {
  expect(parseTemplateSource(buildSource(thirdLine))).toMatchObject({
    template: null,
    errors: [{ line: 3, message }],
  });
});

test("reports brackets nested past the stack limit", () => {
  expect(parseTemplateSource("[".repeat(100_000)).errors[0].message).toMatch(/nested too deeply/);
});

test("rejects a megabyte of text by its size", () => {
  expect(parseTemplateSource("x".repeat(1_000_000)).errors[0].message).toBe(
    "A template can be at most 200 KB",
  );
});

test("any edit of a valid source gives a template or errors, never both", () => {
  const source = formatTemplateSource(findTemplate([], "mold", 1));

  fc.assert(
    fc.property(
      fc.nat(source.length),
      fc.nat(40),
      fc.string(),
      (offset, deletedLength, insertedText) => {
        const editedSource =
          source.slice(0, offset) + insertedText + source.slice(offset + deletedLength);
        const { template, errors } = parseTemplateSource(editedSource);
        expect(template === null).toBe(errors.length > 0);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
