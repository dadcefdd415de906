import {
  addAnalyteInput,
  addBlankInput,
  createFindingInput,
} from "../../../domain/results/findingInputs";

test("adding a layer names both layers, so that their values are not summed", () => {
  const inputs = addBlankInput([createFindingInput({ text: "0.75", unit: "%" })], "plm");

  expect(inputs).toMatchObject([{ layer: "Layer 1" }, { layer: "Layer 2", unit: "%" }]);
});

test("a suggested analyte names the last finding when it has none", () => {
  const inputs = addAnalyteInput([createFindingInput({ text: "5", unit: "%" })], "Amosite", "plm");

  expect(inputs).toMatchObject([{ text: "5", analyte: "Amosite" }]);
});

test.each([
  ["a typed mineral", { text: "5% chrysotile", layer: "Mastic" }, "Amosite", "plm"],
  ["a spore total", { text: "2400", layer: "" }, "Alternaria", "spore_trap"],
])("a suggested analyte adds a finding after %s", (_, fields, analyte, method) => {
  const inputs = addAnalyteInput([createFindingInput(fields)], analyte, method);

  expect(inputs).toMatchObject([fields, { text: "", analyte, layer: fields.layer }]);
});

test("a 101st finding is rejected", () => {
  const inputs = addBlankInput(Array(99).fill(createFindingInput()), "spore_trap");

  expect(() => addBlankInput(inputs, "spore_trap")).toThrow(
    expect.objectContaining({ userMessage: "A sample can have at most 100 findings" }),
  );
});
