import jsep from "jsep";

import { MAX_FORMULA_DEPTH, MAX_FORMULA_LENGTH } from "../limits";
import { BINARY_OPERATORS } from "./evaluateFormula";
import { FORMULA_FUNCTIONS } from "./formulaFunctions";

const UNSUPPORTED_SYNTAX_MESSAGE =
  "A formula can use only numbers, field keys, parentheses, + − × ÷ and functions";

function getParenthesisDepth(text) {
  let depth = 0;
  let maxDepth = 0;
  for (const parenthesis of text.match(/[()]/g) ?? []) {
    depth += parenthesis === "(" ? 1 : -1;
    maxDepth = Math.max(maxDepth, depth);
  }
  return maxDepth;
}

function assertValidCall({ callee, arguments: argumentNodes }) {
  if (callee.type !== "Identifier") {
    throw new SyntaxError(UNSUPPORTED_SYNTAX_MESSAGE);
  }
  const definition = FORMULA_FUNCTIONS.get(callee.name);
  if (!definition) {
    const functionNames = [...FORMULA_FUNCTIONS.keys()].join(", ");
    throw new SyntaxError(`Unknown function "${callee.name}". Use one of: ${functionNames}`);
  }
  if (!definition.signature.isValidCount(argumentNodes.length)) {
    throw new SyntaxError(`${callee.name} takes ${definition.signature.description}`);
  }
}

/** Returns the field keys under `node`. Throws a SyntaxError for syntax that formulas exclude. */
function collectKeys(node) {
  if (node.type === "Identifier") {
    return [node.name];
  }
  if (node.type === "Literal" && Number.isFinite(node.value)) {
    return [];
  }
  if (node.type === "UnaryExpression" && BINARY_OPERATORS.has(node.operator)) {
    return collectKeys(node.argument);
  }
  if (node.type === "BinaryExpression" && BINARY_OPERATORS.has(node.operator)) {
    return collectKeys(node.left).concat(collectKeys(node.right));
  }
  if (node.type === "CallExpression") {
    assertValidCall(node);
    return node.arguments.flatMap(collectKeys);
  }
  throw new SyntaxError(UNSUPPORTED_SYNTAX_MESSAGE);
}

/** Returns `{ tree, keys }` with the referenced field keys, or `{ error, keys: [] }`. */
export function parseFormula(text) {
  if (text.length > MAX_FORMULA_LENGTH) {
    return { keys: [], error: `A formula can have at most ${MAX_FORMULA_LENGTH} characters` };
  }
  if (getParenthesisDepth(text) > MAX_FORMULA_DEPTH) {
    return { keys: [], error: `Parentheses can be nested at most ${MAX_FORMULA_DEPTH} deep` };
  }
  const asciiText = text.replace(/[−–]/g, "-").replace(/×/g, "*").replace(/÷/g, "/");
  try {
    const tree = jsep(asciiText);
    return { tree, keys: [...new Set(collectKeys(tree))] };
  } catch (error) {
    return { keys: [], error: error.message };
  }
}
