import * as fc from "fast-check";

import { describeAnswers } from "../../../domain/forms/describeAnswers";
import { findTemplate } from "../../../domain/forms/templates";
import { validateTemplate } from "../../../domain/forms/validateTemplate";
import { MAX_TEMPLATE_BYTES } from "../../../domain/limits";
import { getJsonByteCount } from "../../../domain/validation";
import { buildXrfAnswers } from "../../support/factories/answers";
import { buildField, buildFields } from "../../support/factories/templates";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function getMessages(template) {
  return validateTemplate(template).map(({ message }) => message);
}

test("accepts a template with only fields and empty optional properties", () => {
  const field = buildField("notes", { type: "text", options: [], showIf: null, unit: null });

  expect(validateTemplate({ fields: [field] })).toEqual([]);
});

test("gives the path of the invalid property", () => {
  const errors = validateTemplate({ fields: [buildField("width"), buildField("width")] });

  expect(errors).toEqual([
    { path: ["fields", 1, "key"], message: 'Field "width": Duplicate key "width"' },
  ]);
});

test.each([
  [{ label: null }, '"label" is missing'],
  [{ type: "slider" }, '"type" must be one of: text, number, select, multiselect, bool, date'],
  [{ requierd: true }, 'Unknown property "requierd"'],
  [{ required: "yes" }, '"required" must be true or false'],
  [{ type: "select" }, '"options" is missing'],
  [{ type: "select", options: ["A", "A"] }, '"options" must be a list of different texts'],
  [{ type: "text", formula: "1" }, '"formula" applies only to number fields'],
  [{ min: 2, max: 1 }, '"min" is greater than "max"'],
  [{ section: "scope" }, 'Refers to an unknown section "scope"'],
  [{ formula: "missing + 1" }, 'Refers to an unknown field "missing"'],
  [{ formula: "later + 1" }, 'Refers to "later", which is not an earlier field'],
  [{ formula: "area + 1" }, 'Refers to "area", which is not an earlier field'],
  [{ formula: "state * 2" }, 'The formula uses "state", which is not a number field'],
  [{ formula: "2 *" }, "Invalid formula. Expected expression after *"],
  [{ showIf: { key: "state", op: "eq" } }, '"showIf" must be an object with exactly'],
  [{ showIf: { key: "missing", op: "eq", value: 1 } }, 'Refers to an unknown field "missing"'],
  [{ showIf: { key: "later", op: "eq", value: 1 } }, 'Refers to "later", which is not an earlier'],
  [{ showIf: { key: "state", op: "is", value: "Wet" } }, 'The operator "op" must be one of'],
  [{ showIf: { key: "state", op: "gt", value: "Wet" } }, 'The operator "gt" compares only number'],
  [{ showIf: { key: "state", op: "in", value: "Wet" } }, 'The operator "in" needs a list'],
  [
    { showIf: { key: "state", op: "eq", value: "wet" } },
    '"state" can be compared only with one of',
  ],
])("rejects a field with %j", (overrides, expectedMessage) => {
  const fields = [
    buildField("state", { type: "select", options: ["Dry", "Wet"] }),
    buildField("area", overrides),
    buildField("later"),
  ];

  expect(getMessages({ fields })).toEqual([
    expect.stringContaining(`Field "area": ${expectedMessage}`),
  ]);
});

test.each(["constructor", "__proto__", "toString", "this", "rowId", "two words", "1st"])(
  "rejects the key %p",
  (key) => {
    expect(validateTemplate({ fields: [buildField(key)] })).toMatchObject([
      { path: ["fields", 0, "key"] },
    ]);
  },
);

describe("sections", () => {
  const sections = [
    { key: "rooms", title: "Rooms", repeats: true },
    { key: "summary", title: "Summary" },
  ];
  const roomField = buildField("co2", { section: "rooms" });
  const summaryField = buildField("total", { section: "summary" });

  test.each([
    ["an empty section", [roomField], 'Section "summary": Add a field'],
    [
      "fields out of section order",
      [summaryField, roomField],
      'Field "co2": Fields follow the order',
    ],
    [
      "a field with no section",
      [roomField, summaryField, buildField("extra")],
      '"section" is missing',
    ],
    [
      "a field keyed like a repeating section",
      [roomField, { ...summaryField, key: "rooms" }],
      'Duplicate key "rooms"',
    ],
    [
      "a reference into a repeating section",
      [roomField, { ...summaryField, formula: "co2" }],
      "from outside its repeating section",
    ],
  ])("rejects %s", (_, fields, expectedMessage) => {
    expect(getMessages({ sections, fields })).toEqual([expect.stringContaining(expectedMessage)]);
  });

  test("rejects a section whose condition reads one of its own fields", () => {
    const section = { ...sections[1], showIf: { key: "total", op: "gt", value: 0 } };

    expect(getMessages({ sections: [section], fields: [summaryField] })).toEqual([
      'Section "summary": Refers to "total", which is not an earlier field',
    ]);
  });
});

describe("limits", () => {
  function buildTemplateOfSize(byteCount) {
    const template = {
      sections: [],
      fields: buildFields(500, { label: "x", hint: "x".repeat(200) }),
    };
    let remainingByteCount = byteCount - getJsonByteCount(template);
    for (const field of template.fields) {
      const paddingLength = Math.min(remainingByteCount, 199);
      field.label += "x".repeat(paddingLength);
      remainingByteCount -= paddingLength;
    }
    return template;
  }

  test("accepts 500 fields and rejects 501", () => {
    expect(getMessages({ fields: buildFields(500) })).toEqual([]);
    expect(getMessages({ fields: buildFields(501) })).toEqual([
      "A template can have at most 500 fields",
    ]);
  });

  test("accepts 200 KB and rejects one more byte", () => {
    expect(getMessages(buildTemplateOfSize(MAX_TEMPLATE_BYTES))).toEqual([]);
    expect(getMessages(buildTemplateOfSize(MAX_TEMPLATE_BYTES + 1))).toEqual([
      "A template can be at most 200 KB",
    ]);
  });
});

describe("properties", () => {
  const leadTemplate = findTemplate([], "lead", 1);
  const fieldIndexes = fc.nat(leadTemplate.fields.length - 1);

  test("reports an error for arbitrary JSON", () => {
    const templates = fc.oneof(
      fc.jsonValue(),
      fc.record({ sections: fc.array(fc.jsonValue()), fields: fc.array(fc.jsonValue()) }),
    );

    fc.assert(
      fc.property(templates, (template) => {
        expect(validateTemplate(template)).not.toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("a mutated template that passes validation can be evaluated", () => {
    const names = fc.constantFrom(
      "key",
      "type",
      "section",
      "options",
      "showIf",
      "formula",
      "unit",
      "min",
    );
    const values = fc.oneof(
      fc.jsonValue(),
      fc.constantFrom(null, "", [], "date", "text", "yearBuilt"),
    );

    fc.assert(
      fc.property(fieldIndexes, names, values, (fieldIndex, name, value) => {
        const fields = [...leadTemplate.fields];
        fields[fieldIndex] = { ...fields[fieldIndex], [name]: value };
        const template = { ...leadTemplate, fields };
        fc.pre(validateTemplate(template).length === 0);

        expect(describeAnswers(template, buildXrfAnswers(1))).not.toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("an arbitrary stored answer does not hide the other answers", () => {
    const keys = fc.constantFrom("xrfReadings", ...leadTemplate.fields.map(({ key }) => key));

    fc.assert(
      fc.property(keys, fc.jsonValue(), (key, answer) => {
        const sections = describeAnswers(leadTemplate, { ...buildXrfAnswers(1), [key]: answer });
        expect(sections[0].items.length).toBeGreaterThanOrEqual(5);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
