export function buildField(key, overrides = {}) {
  return { key, label: key, type: "number", ...overrides };
}

/** Returns number fields keyed `field0`, `field1` and so on. */
export function buildFields(fieldCount, overrides) {
  return Array.from({ length: fieldCount }, (_, index) => buildField(`field${index}`, overrides));
}
