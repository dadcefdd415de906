import { getNextWindowSize } from "../../sync/pushWindow";

test("100 rows in under 2 s raise the window to 500", () => {
  expect(getNextWindowSize(100, { rowCount: 100, durationMs: 1999 })).toBe(500);
});

test("100 rows in 2 s double the window", () => {
  expect(getNextWindowSize(100, { rowCount: 100, durationMs: 2000 })).toBe(200);
});

test("a reduced window only doubles, even after a fast push", () => {
  expect(getNextWindowSize(10, { rowCount: 10, durationMs: 100 })).toBe(20);
});

test("the window holds at most 500 rows", () => {
  expect(getNextWindowSize(400, { rowCount: 400, durationMs: 5000 })).toBe(500);
});

test("a push of a few rows does not change the window", () => {
  expect(getNextWindowSize(100, { rowCount: 3, durationMs: 100 })).toBe(100);
});

test("a failure reduces the window to a quarter of the rows that were sent", () => {
  expect(getNextWindowSize(100, { rowCount: 40, hasFailed: true })).toBe(10);
});

test("the window holds at least one row", () => {
  expect(getNextWindowSize(1, { rowCount: 1, hasFailed: true })).toBe(1);
});
