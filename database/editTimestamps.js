/** Resolves to the `createdAt` and `updatedAt` of a command that creates or edits the row `id`. */
export async function loadEditTimestamps(database, table, id) {
  const row = await database.loadRow(table, id);
  const now = database.getTime();
  if (!row) {
    return { createdAt: now, updatedAt: now };
  }
  return { createdAt: row.createdAt, updatedAt: Math.max(now, row.updatedAt + 1) };
}
