// The package's default build is UMD with indirect `require` calls, which Metro cannot bundle.
import { findNodeAtLocation, parseTree, printParseErrorCode } from "jsonc-parser/lib/esm/main";

import { MAX_TEMPLATE_BYTES } from "../limits";
import { FIELD_RULES, SECTION_RULES } from "./templateProperties";
import { TEMPLATE_SIZE_MESSAGE, validateTemplate } from "./validateTemplate";

// The size limit excludes indentation, so the source text of a valid template can be longer.
const MAX_SOURCE_LENGTH = 4 * MAX_TEMPLATE_BYTES;
const MAX_REPORTED_ERRORS = 20;

// Firestore does not keep the order of properties, so the source text imposes one.
const PROPERTY_ORDER = [
  ...["sections", "fields", "key", "title"],
  ...FIELD_RULES.keys(),
  ...SECTION_RULES.keys(),
  ...["op", "value"],
];

const SYNTAX_MESSAGES = {
  CloseBraceExpected: "A closing } is missing",
  CloseBracketExpected: "A closing ] is missing",
  ColonExpected: "A colon is missing",
  CommaExpected: "A comma is missing before this",
  EndOfFileExpected: "There is text after the last }",
  InvalidCommentToken: "Comments are not allowed",
  PropertyNameExpected: "Add a property here or remove the comma before it",
  UnexpectedEndOfString: "A closing quote is missing",
  ValueExpected: "Add a value here or remove the comma before it",
};

function describeSyntaxError(source, { error, offset }) {
  const cause = /[“”‘’']/.test(source.charAt(offset))
    ? 'Use straight double quotes (")'
    : (SYNTAX_MESSAGES[printParseErrorCode(error)] ?? "Unexpected text");
  return `Invalid JSON. ${cause}`;
}

/** Returns the offset of the value at `path`, or of its nearest ancestor when it is missing. */
function findOffset(tree, path) {
  return findNodeAtLocation(tree, path)?.offset ?? findOffset(tree, path.slice(0, -1));
}

export function getLineNumber(source, offset) {
  return source.slice(0, offset).split("\n").length;
}

function parseSource(source) {
  if (source.length > MAX_SOURCE_LENGTH) {
    return { errors: [{ offset: 0, message: TEMPLATE_SIZE_MESSAGE }] };
  }
  const syntaxErrors = [];
  const tree = parseTree(source, syntaxErrors, { disallowComments: true });
  if (syntaxErrors.length > 0) {
    // Later syntax errors are usually consequences of the first.
    const [firstError] = syntaxErrors;
    return {
      errors: [{ offset: firstError.offset, message: describeSyntaxError(source, firstError) }],
    };
  }
  const content = JSON.parse(source);
  const template = { sections: content?.sections ?? [], fields: content?.fields };
  const errors = validateTemplate(template)
    .slice(0, MAX_REPORTED_ERRORS)
    .map(({ path, message }) => ({ offset: findOffset(tree, path), message }));
  return { template, errors };
}

/**
 * Parses and validates the JSON text of a template. Returns `{ template, errors }`, where `template`
 * is null unless `errors`, a list of `{ line, offset, message }`, is empty.
 */
export function parseTemplateSource(source) {
  try {
    const { template, errors } = parseSource(source);
    return {
      template: errors.length === 0 ? template : null,
      errors: errors.map((error) => ({ ...error, line: getLineNumber(source, error.offset) })),
    };
  } catch (error) {
    // The JSON parser is recursive, so thousands of nested brackets overflow the stack.
    if (error.name !== "RangeError") {
      throw error;
    }
    const message = "Invalid JSON. Brackets are nested too deeply";
    return { template: null, errors: [{ line: 1, offset: 0, message }] };
  }
}

export function formatTemplateSource({ sections, fields }) {
  return JSON.stringify({ sections, fields }, PROPERTY_ORDER, 2);
}
