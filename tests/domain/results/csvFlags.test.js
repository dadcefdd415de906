import { parseResultsCsv } from "../../../domain/results/parseResultsCsv";

function parseFlaggedResult(text, flag) {
  return parseResultsCsv(`Sample ID,Result,Unit,Qualifier\nA,${text},%,"${flag}"`);
}

test.each([
  ["<", "below_detection_limit"],
  ["<LOQ", "below_detection_limit"],
  ["<MRL", "below_detection_limit"],
  ["<,H", "below_detection_limit"],
  [">", "greater_than"],
  [">UQL", "greater_than"],
  ["U", "none_detected"],
  ["nd", "none_detected"],
  ["N.D.", "none_detected"],
  ["BDL", "none_detected"],
  ["<RL", "none_detected"],
  ["H,U", "none_detected"],
  ["H,ND", "none_detected"],
  ["U*", "none_detected"],
  ["J", "measured"],
  ["DUP", "measured"],
])("the flag %j makes a number %s", (flag, qualifier) => {
  expect(parseFlaggedResult("5", flag).rows).toMatchObject([{ qualifier, value: 5 }]);
});

test.each([
  ["<1", "ND", "none_detected"],
  ["<1", "U", "none_detected"],
  ["<1", "<", "below_detection_limit"],
  ["<1", "<RL", "below_detection_limit"],
  ["trace", "<RL", "trace"],
  ["ND", "<", "none_detected"],
  ["trace", "<", "trace"],
  ["Chrysotile 1", ">", "greater_than"],
])("the result %j with the flag %j is %s", (text, flag, qualifier) => {
  expect(parseFlaggedResult(text, flag).rows).toMatchObject([{ qualifier }]);
});

test.each([
  [">5", "<", "contradicts the result"],
  ["<5", ">", "contradicts the result"],
  ["trace", "ND", "contradicts the result"],
  ["5", "<=", "is unclear"],
  ["3.2", "<AL", "is unclear"],
  ["3.2", ">MDL", "is unclear"],
  ["5", "H,<", "is unclear"],
  ["", "ND", "Enter a result"],
])("the result %j with the flag %j is a row error", (text, flag, message) => {
  expect(parseFlaggedResult(text, flag)).toMatchObject({
    rows: [],
    errors: [{ message: expect.stringContaining(message), isBlank: false }],
  });
});

test.each([
  ["U", null],
  ["J", "Lab flag J"],
  ["H,U", "Lab flag H,U"],
  ["<LOQ", "Lab flag <LOQ"],
])("the flag %j gives the comment %j", (flag, comment) => {
  expect(parseFlaggedResult("5", flag).rows).toMatchObject([{ comment }]);
});

test("a flag gives no qualifier to a sample that was not analyzed", () => {
  expect(parseFlaggedResult("overloaded", "U").rows).toMatchObject([
    { disposition: "overloaded", qualifier: null },
  ]);
});
