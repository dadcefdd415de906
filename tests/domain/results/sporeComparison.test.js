import { compareSpores } from "../../../domain/results/sporeComparison";
import {
  FLOOR_WIPE,
  interpretTypedResults,
  OUTDOOR_SPORE_TRAP,
  SPORE_TRAP,
} from "../../support/resultFixtures";

function compareTypedResults(pairs) {
  return compareSpores(interpretTypedResults(pairs).samples);
}

test("pairs 2,400 indoors with 160 outdoors, matching the taxon in any spelling", () => {
  const comparison = compareTypedResults([
    [SPORE_TRAP, [{ analyte: "Aspergillus/Penicillium", text: "2400" }]],
    [OUTDOOR_SPORE_TRAP, [{ analyte: "aspergillus / penicillium", text: "160" }]],
  ]);

  expect(comparison.maxValue).toBe(2400);
  expect(comparison.indoorSamples[0].getTaxa()).toEqual([
    {
      taxon: "Aspergillus/Penicillium",
      indoor: { value: 2400, text: "2,400" },
      outdoor: { value: 160, text: "160" },
    },
  ]);
});

test("an overloaded trap has no numbers", () => {
  const comparison = compareTypedResults([
    [SPORE_TRAP, "overloaded"],
    [OUTDOOR_SPORE_TRAP, "160"],
  ]);

  expect(comparison.indoorSamples[0].getTaxa()).toEqual([]);
});

test("a taxon that the lab did not list is not reported, rather than zero", () => {
  const comparison = compareTypedResults([
    [SPORE_TRAP, [{ analyte: "Stachybotrys", text: "80" }]],
    [OUTDOOR_SPORE_TRAP, [{ analyte: "Cladosporium", text: "900" }]],
  ]);

  expect(comparison.indoorSamples[0].getTaxa()).toMatchObject([
    { taxon: "Stachybotrys", outdoor: { text: "Not reported" } },
    { taxon: "Cladosporium", indoor: { text: "Not reported" } },
  ]);
});

test("a detection limit draws no bar", () => {
  const comparison = compareTypedResults([[SPORE_TRAP, "<7"]]);

  expect(comparison.indoorSamples[0].getTaxa()[0].indoor).toEqual({ value: 0, text: "<7" });
});

test("averages the outdoor references that have counts", () => {
  const comparison = compareTypedResults([
    [SPORE_TRAP, "2400"],
    [OUTDOOR_SPORE_TRAP, "100"],
    [OUTDOOR_SPORE_TRAP, "300"],
    [OUTDOOR_SPORE_TRAP, "overloaded"],
  ]);

  expect(comparison.outdoorSampleCount).toBe(2);
  expect(comparison.indoorSamples[0].getTaxa()[0].outdoor).toEqual({ value: 200, text: "200" });
});

test("has no outdoor count without an outdoor reference", () => {
  expect(
    compareTypedResults([[SPORE_TRAP, "2400"]]).indoorSamples[0].getTaxa()[0].outdoor,
  ).toBeNull();
});

test("returns null without an indoor spore trap", () => {
  const fieldBlank = { ...SPORE_TRAP, purpose: "field_blank" };

  expect(
    compareTypedResults([
      [FLOOR_WIPE, "4"],
      [fieldBlank, "ND"],
    ]),
  ).toBeNull();
});

test.each(["Total pollen", "Total Aspergillus"])("%s is not the spore total", (analyte) => {
  const comparison = compareTypedResults([
    [
      SPORE_TRAP,
      [
        { analyte: "Total fungi", text: "2400" },
        { analyte, text: "13" },
      ],
    ],
  ]);

  expect(comparison.indoorSamples[0].getTaxa()).toMatchObject([
    { taxon: "Total spores", indoor: { value: 2400 } },
    { taxon: analyte, indoor: { value: 13 } },
  ]);
});

test.each([
  ["after", [{ text: "2400" }, { text: "2+", unit: "rating" }]],
  ["before", [{ text: "2+", unit: "rating" }, { text: "2400" }]],
])("a rating %s a count does not replace it", (_, inputs) => {
  const comparison = compareTypedResults([[SPORE_TRAP, inputs]]);

  expect(comparison.indoorSamples[0].getTaxa()).toMatchObject([{ indoor: { text: "2,400" } }]);
});
