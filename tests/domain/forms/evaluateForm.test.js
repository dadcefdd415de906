import { compileTemplate } from "../../../domain/forms/compileTemplate";
import { evaluateFields } from "../../../domain/forms/fieldStates";
import { getFormProgress } from "../../../domain/forms/progress";
import { evaluateForm } from "../../support/evaluateForm";
import { buildField, buildFields } from "../../support/factories/templates";

function getError(fieldOverrides, answer) {
  const template = { fields: [buildField("reading", fieldOverrides)] };
  return evaluateForm(template, { reading: answer }).errors.reading;
}

describe("conditions", () => {
  const SELECT = { type: "select", options: ["Dry", "Damp", "Wet"] };
  const MULTISELECT = { ...SELECT, type: "multiselect" };

  function isShown(sourceOverrides, answer, op, value) {
    const fields = [
      buildField("source", sourceOverrides),
      buildField("target", { showIf: { key: "source", op, value } }),
    ];
    return evaluateForm({ fields }, { source: answer }).visibleKeys.includes("target");
  }

  test.each([
    [false, "eq", false, true, { type: "bool" }],
    [true, "eq", false, false, { type: "bool" }],
    ["Wet", "neq", "Dry", true, SELECT],
    ["Dry", "neq", "Dry", false, SELECT],
    ["Wet", "in", ["Damp", "Wet"], true, SELECT],
    ["Dry", "in", ["Damp", "Wet"], false, SELECT],
    [11, "gt", 10, true, {}],
    [10, "gt", 10, false, {}],
    [0, "lt", 10, true, {}],
    [10, "lt", 10, false, {}],
    ["2027-01-09", "gt", "2027-01-08", true, { type: "date" }],
    [["Dry", "Wet"], "eq", "Wet", true, MULTISELECT],
    [["Dry", "Wet"], "neq", "Wet", false, MULTISELECT],
    [["Dry"], "in", ["Damp", "Wet"], false, MULTISELECT],
  ])("%j %s %j is %p", (answer, op, value, expected, sourceOverrides) => {
    expect(isShown(sourceOverrides, answer, op, value)).toBe(expected);
  });

  test.each(["eq", "neq", "gt", "lt"])("%s is false for an unanswered field", (op) => {
    expect(isShown({}, null, op, 10)).toBe(false);
  });

  test("hides B and required C when A, which shows B, becomes No", () => {
    const fields = [
      buildField("a", { type: "bool" }),
      buildField("b", { type: "bool", showIf: { key: "a", op: "eq", value: true } }),
      buildField("c", { required: true, showIf: { key: "b", op: "eq", value: true } }),
    ];

    const evaluation = evaluateForm({ fields }, { a: false, b: true });

    expect(evaluation).toEqual({ visibleKeys: ["a"], calculatedValues: {}, errors: {} });
  });

  test("a formula reads a hidden field as unanswered", () => {
    const fields = [
      buildField("isMeasured", { type: "bool" }),
      buildField("width", { showIf: { key: "isMeasured", op: "eq", value: true } }),
      buildField("double", { formula: "width * 2" }),
    ];

    const { calculatedValues } = evaluateForm({ fields }, { isMeasured: false, width: 4 });

    expect(calculatedValues).toEqual({ double: null });
  });
});

describe("answers", () => {
  test.each([
    [{ required: true }, 0],
    [{ required: true, type: "bool" }, false],
    [{ min: 1, max: 100 }, 1],
    [{ min: 1, max: 100 }, 100],
    [{ min: 1, max: 2 }, "1,5"],
  ])("a field with %j accepts %j", (fieldOverrides, answer) => {
    expect(getError(fieldOverrides, answer)).toBeUndefined();
  });

  test.each([
    [{ required: true, label: "Area affected" }, null, "Enter the area affected"],
    [{ required: true, label: "XRF serial", type: "text" }, "  ", "Enter the XRF serial"],
    [{ required: true, type: "multiselect", options: ["Wood"] }, [], "Choose at least one"],
    [{ type: "select", options: ["Wood"] }, "Steel", "Choose one"],
    [{ type: "date" }, "2027-02-30", "Choose a date"],
    [{}, "15abc", "Enter a number"],
    [{ min: 1, max: 100, unit: "%" }, 100.1, "Must be from 1 to 100%"],
    [{ max: 24, unit: "h" }, 25, "Must be 24 h or less"],
  ])("a field with %j rejects %j", (fieldOverrides, answer, expectedMessage) => {
    expect(getError(fieldOverrides, answer)).toBe(expectedMessage);
  });

  test.each([
    [200, false, "Use at most 200 characters"],
    [5000, true, "Use at most 5,000 characters"],
  ])(
    "limits text to %p characters when multiline is %p",
    (maxLength, multiline, expectedMessage) => {
      const text = "x".repeat(maxLength);

      expect(getError({ type: "text", multiline }, text)).toBeUndefined();
      expect(getError({ type: "text", multiline }, `${text}x`)).toBe(expectedMessage);
    },
  );

  test.each(["constructor", "__proto__"])("treats the key %p like any other", (key) => {
    const { errors } = evaluateForm({ fields: [buildField(key, { required: true })] }, {});

    expect(Object.entries(errors)).toEqual([[key, `Enter the ${key}`]]);
  });

  test("progress counts only valid answers of visible required fields", () => {
    const fields = [
      ...buildFields(3, { required: true }),
      buildField("optional"),
      buildField("hidden", { required: true, showIf: { key: "field0", op: "gt", value: 5 } }),
    ];

    const progress = getFormProgress({ fields }, { field0: 0, field1: "-", optional: 1 });

    expect(progress).toEqual({ answeredCount: 1, requiredCount: 3 });
  });
});

describe("repeating sections", () => {
  const template = {
    sections: [{ key: "rooms", title: "Rooms", repeats: true, rowLabel: "Room", required: true }],
    fields: [buildField("co2", { section: "rooms", required: true })],
  };

  test("a required section needs a row", () => {
    expect(evaluateForm(template, {}).errors).toEqual({ rooms: "Add at least one room" });
  });

  test("names the first row with an error", () => {
    const { errors } = evaluateForm(template, { rooms: [{ co2: 600 }, {}, { co2: "x" }] });

    expect(errors).toEqual({ rooms: "Check room 2 and 1 more" });
  });

  test("accepts 500 rows and rejects 501", () => {
    const rooms = Array(500).fill({ co2: 600 });

    expect(evaluateForm(template, { rooms }).errors).toEqual({});
    expect(evaluateForm(template, { rooms: [...rooms, { co2: 600 }] }).errors).toEqual({
      rooms: "A section holds at most 500 entries",
    });
  });
});

test("one changed answer replaces only its own state and those of its dependents", () => {
  const { fields } = compileTemplate({
    fields: [...buildFields(499), buildField("double", { formula: "field7 * 2" })],
  });
  const previousStates = evaluateFields(fields, { field3: 1 });

  const states = evaluateFields(fields, { field3: 1, field7: 21 }, { previousStates });

  const changedStates = [...states.values()].filter(
    (state) => state !== previousStates.get(state.field.key),
  );
  expect(changedStates.map(({ field, value }) => [field.key, value])).toEqual([
    ["field7", 21],
    ["double", 42],
  ]);
});

describe("a calculated value outside its range", () => {
  const { fields } = compileTemplate({
    fields: [
      buildField("reading"),
      buildField("doubled", { formula: "reading * 2", max: 100 }),
      buildField("incremented", { formula: "doubled + 1" }),
    ],
  });

  test("is unanswered in a later formula", () => {
    expect(evaluateFields(fields, { reading: 80 }).get("incremented").value).toBeNull();
  });

  test("is named in its error", () => {
    expect(evaluateFields(fields, { reading: 80 }).get("doubled").error).toBe(
      "Calculated as 160. Must be 100 or less",
    );
  });
});
