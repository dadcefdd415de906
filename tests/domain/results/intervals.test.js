import {
  BULK_ASBESTOS,
  FLOOR_WIPE,
  interpretTypedResult,
  PCM_CLEARANCE,
} from "../../support/resultFixtures";

const LEAD_PAINT = { method: "lead_paint", defaultUnit: "mg/cm²" };

describe("totals in a bulk asbestos layer", () => {
  function interpretLayer(textsByAnalyte) {
    const inputs = Object.entries(textsByAnalyte).map(([analyte, text]) => ({ analyte, text }));
    return interpretTypedResult(BULK_ASBESTOS, inputs);
  }

  test.each(["Asbestos", "Asbestos content", ""])("%j is not added to its mineral", (analyte) => {
    expect(interpretLayer({ [analyte]: "0.75", Chrysotile: "0.75" }).outcome).toBe(
      "does_not_exceed",
    );
  });

  test.each(["Amosite asbestos", "Amphibole asbestos"])("%j is added to chrysotile", (analyte) => {
    expect(interpretLayer({ [analyte]: "0.75", Chrysotile: "0.75" }).outcome).toBe("exceeds");
  });

  test("a Total of 100% is not asbestos", () => {
    const sample = interpretLayer({
      Asbestos: "ND",
      Cellulose: "40",
      "Non-fibrous": "60",
      Total: "100",
    });

    expect(sample.outcomeLabel).toBe("Negative");
  });

  test("a Total that may include other fibers is indeterminate", () => {
    const sample = interpretLayer({ Asbestos: "ND", Cellulose: "40", Total: "40" });

    expect(sample.outcome).toBe("indeterminate");
  });

  test("a Total of 100% alone is indeterminate", () => {
    expect(interpretLayer({ Total: "100" }).outcome).toBe("indeterminate");
  });
});

describe("a second value in an unconvertible unit", () => {
  test.each([
    ["ND", "9", "indeterminate"],
    ["0.1", "9", "indeterminate"],
    ["2", "9", "exceeds"],
    ["ND", "<0.1", "does_not_exceed"],
  ])("lead paint at %s mg/cm² and %s mg/g is %s", (text, secondText, outcome) => {
    const inputs = [{ text }, { text: secondText, unit: "mg/g" }];

    expect(interpretTypedResult(LEAD_PAINT, inputs).outcome).toBe(outcome);
  });

  test.each([
    ["0.004", "12.5", "does_not_exceed"],
    ["ND", "500", "indeterminate"],
  ])("PCM at %s f/cc and %s f/mm² is %s", (text, secondText, outcome) => {
    const inputs = [{ text }, { text: secondText, unit: "f/mm²" }];

    expect(interpretTypedResult(PCM_CLEARANCE, inputs).outcome).toBe(outcome);
  });
});

test("another metal in a dust wipe is not reportable lead", () => {
  const sample = interpretTypedResult(FLOOR_WIPE, [
    { analyte: "Lead", text: "<2" },
    { analyte: "Cadmium", text: "3" },
  ]);

  expect(sample).toMatchObject({ outcome: "does_not_exceed", isReportable: false });
});
