import * as fc from "fast-check";

import { parseDimension } from "../../../domain/samples/dimensions";

test.each([
  ["24 1/8", 24.125],
  [" 3-1/4 ", 3.25],
  ["3/4", 0.75],
  ["24⅛", 24.125],
  ["½", 0.5],
  ["12", 12],
  ["3,5", 3.5],
])("parses %j as %d", (text, value) => {
  expect(parseDimension(text, ".")).toEqual({ value });
});

test.each(["241/8", "1/0", "24 1/", "1/2/3", "2.5 1/2"])("rejects the fraction %j", (text) => {
  expect(parseDimension(text, ".")).toEqual({ error: "Write a fraction like 24 1/8" });
});

test("returns a finite value or an error for any text", () => {
  const property = fc.property(fc.stringMatching(/^[0-9a ,./½-]{0,10}[0-9½/]$/), (text) => {
    const { value, error } = parseDimension(text, ".");
    expect(Number.isFinite(value)).toBe(error === undefined);
  });

  fc.assert(property, { seed: 1 });
});
