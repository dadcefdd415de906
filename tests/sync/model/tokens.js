/** Returns the edit tokens in `row`: its findings, notes or caption. */
export function readTokens(row) {
  const text = row?.answers?.findings ?? row?.notes ?? row?.caption ?? "";
  return text.split(" ").filter(Boolean);
}

/** Returns the changes that append `token` to the tokens of `row`. */
export function appendToken(row, token) {
  const text = [...readTokens(row), token].join(" ");
  return row.answers ? { answers: { findings: text } } : { notes: text };
}
