const INPUT_TYPES = ["text", "number"];

/** Returns the key of the last visible one of `fields` that opens the keyboard, if there is one. */
export function findLastInputKey(fields, visibleKeys) {
  const lastField = fields.findLast(
    ({ key, type, formula }) => visibleKeys.has(key) && INPUT_TYPES.includes(type) && !formula,
  );
  return lastField?.key;
}
