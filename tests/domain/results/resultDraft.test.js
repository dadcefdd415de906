import { createFindingInput } from "../../../domain/results/findingInputs";
import {
  buildPostPayload,
  createResultDraft,
  evaluateDraft,
  isDraftStale,
  mergeImportedResults,
  restorePostedDraft,
} from "../../../domain/results/resultDraft";
import { buildOrderOfLines, BULK_ASBESTOS, parseTypedResult } from "../../support/resultFixtures";

const OTHER_AREA = { ...BULK_ASBESTOS, homogeneousAreaId: "area-2" };

function createDraft(order, currentResults = []) {
  return createResultDraft({
    order,
    currentResults,
    decimalSeparator: ".",
    commandId: "command-1",
  });
}

function getDispositions(order, texts) {
  const draft = createDraft(order);
  order.sampleLines.forEach(({ sampleId }, index) => {
    draft.entries[sampleId].inputs = [createFindingInput({ text: texts[index], unit: "%" })];
  });
  return evaluateDraft(draft, order).map(({ result }) => result?.disposition ?? null);
}

test("a blank entry has no result, rather than none detected", () => {
  const order = buildOrderOfLines([BULK_ASBESTOS]);

  expect(evaluateDraft(createDraft(order), order)).toMatchObject([
    { result: null, error: "Enter a result" },
  ]);
});

test.each([
  ["µg/ft²", "µg"],
  ["f/cc", "f/mm²"],
  ["s/mm²", "s/mm²"],
])("a field blank of an analysis in %s starts in %s", (defaultUnit, expectedUnit) => {
  const order = buildOrderOfLines([{ purpose: "field_blank", defaultUnit }]);

  expect(createDraft(order).entries["sample-1"].inputs).toMatchObject([{ unit: expectedUnit }]);
});

test("a sample damaged on receipt starts with that disposition", () => {
  const order = buildOrderOfLines([BULK_ASBESTOS], { sampleConditions: { "sample-1": "damaged" } });

  expect(getDispositions(order, [""])).toEqual(["damaged"]);
});

test("a positive stops the blank samples that follow it in its area", () => {
  const order = buildOrderOfLines([...Array(4).fill(BULK_ASBESTOS), OTHER_AREA], {
    isPositiveStop: true,
  });

  expect(getDispositions(order, ["", "5", "ND", "", ""])).toEqual([
    null,
    "analyzed",
    "analyzed",
    "positive_stop",
    null,
  ]);
});

test.each([
  ["trace", { isPositiveStop: true }, "<1"],
  ["an order without positive stop", { isPositiveStop: false }, "5"],
])("%s stops no sample", (_, orderOverrides, text) => {
  const order = buildOrderOfLines([BULK_ASBESTOS, BULK_ASBESTOS], orderOverrides);

  expect(getDispositions(order, [text, ""])).toEqual(["analyzed", null]);
});

test("samples without an area do not stop each other", () => {
  const line = { ...BULK_ASBESTOS, homogeneousAreaId: null };
  const order = buildOrderOfLines([line, line], { isPositiveStop: true });

  expect(getDispositions(order, ["5", ""])).toEqual(["analyzed", null]);
});

test("an untouched amendment reproduces the current results", () => {
  const order = buildOrderOfLines(Array(3).fill(BULK_ASBESTOS), { revision: 1 });
  const layers = [
    { layer: "Tile", text: "1.120 chrysotile" },
    { layer: "Mastic", text: "insufficient" },
  ];
  const results = [layers, "<1", "damaged"].map((typedResult, index) =>
    parseTypedResult(order.sampleLines[index], typedResult),
  );

  expect(buildPostPayload(createDraft(order, results), order)).toMatchObject({
    expectedRevision: 1,
    results,
  });
});

test("a draft becomes stale when another report is posted", () => {
  const order = buildOrderOfLines([BULK_ASBESTOS]);
  const postedOrder = { ...order, revision: 1, reports: [{ commandId: "other-command" }] };

  expect(isDraftStale(createDraft(order), postedOrder)).toBe(true);
  expect(isDraftStale(createDraft(postedOrder), postedOrder)).toBe(false);
});

test.each([
  [null, "Typed"],
  ["Imported", "Imported"],
])("importing a result with comment %p gives the entry comment %p", (comment, expectedComment) => {
  const order = buildOrderOfLines([BULK_ASBESTOS]);
  const [line] = order.sampleLines;
  const draft = createDraft(order);
  draft.entries["sample-1"].comment = "Typed";
  const result = { ...parseTypedResult(line, "ND"), comment };

  const entries = mergeImportedResults(draft, [{ line, result }]);

  expect(entries["sample-1"].comment).toBe(expectedComment);
});

test.each([
  ["a first report", [], {}],
  [
    "an amendment with a PDF",
    [{ commandId: "command-0" }],
    {
      amendmentReason: "Rerun",
      reportFile: { resultFileKey: "report-1", fileName: "report.pdf", byteCount: 900 },
    },
  ],
])("the draft of %s is restored from its payload", (_, reports, draftFields) => {
  const order = buildOrderOfLines([BULK_ASBESTOS], { reports, revision: reports.length });
  const draft = { ...createDraft(order), ...draftFields };
  draft.entries["sample-1"].inputs = [
    createFindingInput({ text: "4.50", unit: "%", analyte: "Chrysotile", layer: "Mastic" }),
  ];

  expect(restorePostedDraft(buildPostPayload(draft, order), order, ".")).toEqual(draft);
});
