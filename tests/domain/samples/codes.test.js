import * as fc from "fast-check";

import {
  findDuplicateSampleIds,
  findNextCode,
  getShortSampleCode,
  normalizeSampleCode,
  sortBySampleCode,
} from "../../../domain/samples/codes";

describe("findNextCode", () => {
  test.each([
    ["270108-A301-01", "270108-A301-02"],
    ["270108-A301-09", "270108-A301-10"],
    ["270108-A301-99", "270108-A301-100"],
    ["01A", "01B"],
    ["HA-3-b", "HA-3-c"],
    ["01Z", "02A"],
    ["7", "8"],
    ["PCM-01-IN", "PCM-02-IN"],
    ["Blank", "Blank-02"],
    ["12345678901234567890", "12345678901234567891"],
  ])("advances %s to %s", (previousCode, expectedCode) => {
    expect(findNextCode(previousCode, [])).toBe(expectedCode);
  });

  test("skips codes that are in use in any letter case", () => {
    expect(findNextCode("01A", ["01b", "01C"])).toBe("01D");
  });

  test("advances the number of a lettered code for a new group", () => {
    expect(findNextCode("01C", ["02A"], { isNewGroup: true })).toBe("03A");
  });

  test("never returns a code that is in use", () => {
    const codes = fc.array(fc.stringMatching(/^[019AZaz -]{1,4}$/), { minLength: 1 });

    const property = fc.property(codes, (usedCodes) => {
      const nextCode = findNextCode(usedCodes[0], usedCodes);
      expect(usedCodes.map(normalizeSampleCode)).not.toContain(normalizeSampleCode(nextCode));
    });

    fc.assert(property, { seed: 1 });
  });
});

test("sortBySampleCode compares numbers by value and ignores letter case", () => {
  const rows = ["A-100", "10A", "a-11", "2B", "A-9", "02a"].map((sampleCode) => ({ sampleCode }));

  const codes = sortBySampleCode(rows).map((row) => row.sampleCode);

  expect(codes).toEqual(["02a", "2B", "10A", "A-9", "a-11", "A-100"]);
});

describe("findDuplicateSampleIds", () => {
  test("returns every sample that shares a code, ignoring case, spaces and dash style", () => {
    const samples = [
      { id: "first", sampleCode: "A-01" },
      { id: "unique", sampleCode: "A-02" },
      { id: "second", sampleCode: "a – 01" },
    ];

    expect(findDuplicateSampleIds(samples)).toEqual(new Set(["first", "second"]));
  });

  test("treats Object.prototype keys as ordinary codes", () => {
    const samples = [
      { id: "first", sampleCode: "__proto__" },
      { id: "second", sampleCode: "constructor" },
    ];

    expect(findDuplicateSampleIds(samples).size).toBe(0);
  });
});

test.each([
  ["270108-A301-03", "03"],
  ["01A", "01A"],
  ["270108-A301-", "270108-A301-"],
])("getShortSampleCode converts %s to %s", (code, expectedCode) => {
  expect(getShortSampleCode(code, "270108-A301")).toBe(expectedCode);
});
