/** Returns the edit tokens in `row`: an inspection's findings, or a sample's notes. */
export function readTokens(row) {
  const text = row?.answers?.findings ?? row?.notes ?? "";
  return text.split(" ").filter(Boolean);
}

/** Returns the changes that append `token` to the tokens of `row`. */
export function appendToken(row, token) {
  const text = [...readTokens(row), token].join(" ");
  return row.answers ? { answers: { findings: text } } : { notes: text };
}
