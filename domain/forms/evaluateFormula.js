import { removeFloatingPointError } from "../numbers";
import { FORMULA_FUNCTIONS } from "./formulaFunctions";

const RELATIVE_TOLERANCE = 1e-14;
const DIVISION_BY_ZERO_MESSAGE = "Can't divide by zero. Check the values this is calculated from.";
const NO_RESULT_MESSAGE = "There is no result for these values. Check them.";

// 0.1 + 0.2 - 0.3 must be exactly 0, or a division by it would return about 1e16 with no error.
function addNumbers(left, right) {
  const sum = left + right;
  return Math.abs(sum) < Math.abs(left) * RELATIVE_TOLERANCE ? 0 : sum;
}

export const BINARY_OPERATORS = new Map([
  ["+", addNumbers],
  ["-", (left, right) => addNumbers(left, -right)],
  ["*", (left, right) => left * right],
  ["/", (left, right) => left / right],
]);

function evaluateOperator(operator, left, right, context) {
  if (left === null || right === null) {
    return null;
  }
  if (operator === "/" && right === 0) {
    context.hasDivisionByZero = true;
  }
  return BINARY_OPERATORS.get(operator)(left, right);
}

function evaluateCall(node, context) {
  const { calculateValue, acceptsNull } = FORMULA_FUNCTIONS.get(node.callee.name);
  const values = node.arguments.map((argument) => evaluateNode(argument, context));
  return values.includes(null) && !acceptsNull ? null : calculateValue(...values);
}

function evaluateNode(node, context) {
  switch (node.type) {
    case "Literal":
      return node.value;
    case "Identifier":
      return context.getValue(node.name);
    case "UnaryExpression":
      return evaluateOperator(node.operator, 0, evaluateNode(node.argument, context), context);
    case "BinaryExpression": {
      const left = evaluateNode(node.left, context);
      const right = evaluateNode(node.right, context);
      return evaluateOperator(node.operator, left, right, context);
    }
    default:
      return evaluateCall(node, context);
  }
}

/**
 * Evaluates the output of `parseFormula` and returns `{ value, error }`. `getValue(key)` returns a
 * number, or null for an unanswered field, which gives a null value with no error.
 */
export function evaluateFormula(formula, getValue) {
  if (formula.error) {
    return { value: null, error: formula.error };
  }
  const context = { getValue, hasDivisionByZero: false };
  const value = evaluateNode(formula.tree, context);
  if (context.hasDivisionByZero) {
    return { value: null, error: DIVISION_BY_ZERO_MESSAGE };
  }
  if (value === null) {
    return { value: null, error: null };
  }
  if (!Number.isFinite(value)) {
    return { value: null, error: NO_RESULT_MESSAGE };
  }
  return { value: removeFloatingPointError(value), error: null };
}
