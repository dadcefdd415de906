import * as fc from "fast-check";

import { evaluateFormula } from "../../../domain/forms/evaluateFormula";
import { parseFormula } from "../../../domain/forms/parseFormula";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

function evaluateText(text, values = {}) {
  const valuesByKey = new Map(Object.entries(values));
  return evaluateFormula(parseFormula(text), (key) => valuesByKey.get(key) ?? null);
}

test.each([
  ["2 + 3 * 4", 14],
  ["(2 + 3) * 4", 20],
  ["10 - 4 - 3", 3],
  ["12÷4×2−1", 5],
  ["-2 * -3", 6],
  ["0.1 + 0.2", 0.3],
  ["abs(1 - 3)", 2],
  ["sqrt(16)", 4],
  ["min(3, 1, 2)", 1],
  ["max(3, 1, 2)", 3],
  ["average(1, 2, 6)", 3],
  ["twa(150, 2, 75, 2, 50, 4)", 81.25],
])("evaluates %s to %p", (text, value) => {
  expect(evaluateText(text)).toEqual({ value, error: null });
});

test("calculates a dew point of 9.26 °C at 20 °C and 50%", () => {
  expect(evaluateText("dewPointC(20, 50)").value).toBeCloseTo(9.26, 2);
});

test("lists each referenced key once", () => {
  expect(parseFormula("(length − width)×max(length, 2)").keys).toEqual(["length", "width"]);
});

test("gives no value and no error while an input is unanswered", () => {
  expect(evaluateText("length * width", { length: 3 })).toEqual({ value: null, error: null });
});

test.each(["1 / 0", "0 / 0", "1 / (1 / 0)", "min(1, 2 / 0)", "1 / (0.1 + 0.2 - 0.3)"])(
  "reports the division by zero in %s",
  (text) => {
    expect(evaluateText(text)).toEqual({
      value: null,
      error: expect.stringMatching(/divide by zero/),
    });
  },
);

test.each(["sqrt(-1)", "dewPointF(75, 0)", "1e308 * 10"])(
  "reports that %s has no result",
  (text) => {
    expect(evaluateText(text)).toEqual({ value: null, error: expect.stringMatching(/no result/) });
  },
);

test.each([
  "",
  "a.b",
  "a[0]",
  "a % 2",
  "a ? 1 : 2",
  "!a",
  "'text'",
  "a b",
  "this",
  "true",
  "a.b()",
])("rejects the syntax of %p", (text) => {
  expect(parseFormula(text).error).toMatch(/can use only numbers/);
});

test.each([
  ["(1 + 2", /Unclosed \(/],
  ["1 +", /Expected expression after \+/],
  ["eval(1)", /Unknown function "eval"/],
  ["constructor(1)", /Unknown function "constructor"/],
  ["dewPointF(75)", /dewPointF takes a temperature and a relative humidity/],
  ["twa(1, 2, 3)", /twa takes pairs/],
])("names the error in %p", (text, expectedMessage) => {
  expect(parseFormula(text).error).toMatch(expectedMessage);
});

test("accepts 500 characters and rejects 501", () => {
  const text = `${"1+".repeat(249)}10`;

  expect(evaluateText(text).value).toBe(259);
  expect(parseFormula(`${text}0`).error).toBe("A formula can have at most 500 characters");
});

test("accepts a depth of 32 and rejects 33", () => {
  const text = `${"(1+".repeat(32)}1${")".repeat(32)}`;

  expect(evaluateText(text).value).toBe(33);
  expect(parseFormula(`(${text})`).error).toBe("Parentheses can be nested at most 32 deep");
});

test("never throws or returns a non-finite value for any text", () => {
  const tokens = fc.constantFrom(..."012.,+-*/×÷() ab", "min(", "twa(", "__proto__", "constructor");
  const texts = fc.oneof(fc.string(), fc.string({ unit: tokens, maxLength: 12 }));

  fc.assert(
    fc.property(texts, (text) => {
      const { value } = evaluateText(text, { a: 2, b: 0 });
      expect(value === null || Number.isFinite(value)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test("agrees with JavaScript on operator precedence", () => {
  const integers = fc.integer({ min: -999, max: 999 });

  fc.assert(
    fc.property(integers, integers, integers, (a, b, c) => {
      const { value } = evaluateText("a − b × c + (a − b) ÷ 4", { a, b, c });
      expect(value).toBeCloseTo(a - b * c + (a - b) / 4, 6);
    }),
    PROPERTY_OPTIONS,
  );
});
