import * as fc from "fast-check";

import { formatDecimalInput, parseDecimal, removeFloatingPointError } from "../../domain/numbers";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const decimalSeparators = fc.constantFrom(".", ",");

describe.each([".", ",", null])(
  "parseDecimal with the decimal separator %p",
  (decimalSeparator) => {
    test.each([
      ["1,5", 1.5],
      ["1.5", 1.5],
      [" 15 ", 15],
      ["0", 0],
      ["-0", 0],
      [".5", 0.5],
      ["5.", 5],
      ["−4,5", -4.5],
      ["+7", 7],
      ["0,200", 0.2],
      ["0.010", 0.01],
      ["1234,567", 1234.567],
      ["1,234.5", 1234.5],
      ["1.234,5", 1234.5],
      ["1,234,567", 1234567],
      ["1\u00a0234,5", 1234.5],
      ["2.2E-03", 0.0022],
    ])("reads %p as %p", (text, value) => {
      expect(parseDecimal(text, decimalSeparator)).toEqual({ value });
    });

    test.each([
      "",
      " ",
      "-",
      ".",
      "15abc",
      "1.2.3",
      "1,23,456",
      "1,234,5",
      "1 5",
      "0x10",
      "Infinity",
      "constructor",
      "__proto__",
    ])("rejects %p", (text) => {
      expect(parseDecimal(text, decimalSeparator)).toEqual({ error: "Enter a number" });
    });
  },
);

test.each([
  ["6,200", ".", 6200],
  ["6,200", ",", 6.2],
  ["6.200", ".", 6.2],
  ["6.200", ",", 6200],
])("reads %p with the decimal separator %p as %p", (text, decimalSeparator, value) => {
  expect(parseDecimal(text, decimalSeparator)).toEqual({ value });
});

test("names both readings of ambiguous text when the decimal separator is unknown", () => {
  expect(parseDecimal("6,200", null)).toEqual({ error: '"6,200" could mean 6200 or 6.2' });
});

test("rejects a number that overflows", () => {
  expect(parseDecimal("1e999", ".")).toEqual({ error: "This number is too large" });
});

test("returns a finite value or an error for any text", () => {
  const texts = fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(..."0123456789.,-e ") }));

  fc.assert(
    fc.property(texts, decimalSeparators, (text, decimalSeparator) => {
      const { value, error } = parseDecimal(text, decimalSeparator);
      expect(Number.isFinite(value)).toBe(error === undefined);
    }),
    PROPERTY_OPTIONS,
  );
});

test("parseDecimal inverts formatDecimalInput", () => {
  const values = fc.oneof(
    fc.double({ noNaN: true, noDefaultInfinity: true }).filter((value) => value !== 0),
    fc.integer({ min: 1, max: 999_999 }).map((thousandths) => thousandths / 1000),
  );

  fc.assert(
    fc.property(values, decimalSeparators, (value, decimalSeparator) => {
      const text = formatDecimalInput(value, decimalSeparator);
      expect(parseDecimal(text, decimalSeparator)).toEqual({ value });
    }),
    PROPERTY_OPTIONS,
  );
});

test("formats an absent value as empty text", () => {
  expect(formatDecimalInput(null, ".")).toBe("");
});

test("removes the floating-point error of 0.1 + 0.2", () => {
  expect(removeFloatingPointError(0.1 + 0.2)).toBe(0.3);
});
