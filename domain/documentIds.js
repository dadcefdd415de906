// Excludes path separators, dots and Firestore's reserved `__name__` form.
const DOCUMENT_ID_PATTERN = /^[A-Za-z0-9][\w-]{0,127}$/;

/** Returns whether `value` is safe as a Firestore document ID and as a file path segment. */
export function isDocumentId(value) {
  return typeof value === "string" && DOCUMENT_ID_PATTERN.test(value);
}
