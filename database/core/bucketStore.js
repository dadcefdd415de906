import noop from "lodash/noop";

import { isNewerVersion } from "./tables";

const KEY_PREFIX = "rows/";
const MAX_CHUNK_LENGTH = 48_000;

function getChunkKey({ table, name }, chunkIndex) {
  return `${KEY_PREFIX}${table}/${name}/${chunkIndex}`;
}

/** Splits `rows` into arrays of at most MAX_CHUNK_LENGTH JSON characters, or of one larger row. */
function splitIntoChunks(rows) {
  const chunks = [[]];
  let chunkLength = 0;
  for (const row of rows) {
    const rowLength = JSON.stringify(row).length;
    if (chunkLength > 0 && chunkLength + rowLength > MAX_CHUNK_LENGTH) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks[chunks.length - 1].push(row);
    chunkLength += rowLength;
  }
  return chunks;
}

function indexNewestVersions(rows) {
  const rowsById = new Map();
  for (const row of rows) {
    if (isNewerVersion(row, rowsById.get(row.id))) {
      rowsById.set(row.id, row);
    }
  }
  return rowsById;
}

function hasSameRows(left, right) {
  return left.length === right.length && left.every((row, index) => row === right[index]);
}

/**
 * Returns the `[key, rows]` writes that replace the content of `chunks` with `rows`. A row leaves
 * its chunk only for a new one, and new chunks are written first. Termination between two writes
 * can therefore duplicate a row but never lose one.
 */
function planChunkWrites(bucket, chunks, rows) {
  const unassignedRows = new Map(rows.map((row) => [row.id, row]));
  const readableChunks = chunks.filter((chunk) => chunk.isReadable);
  const assignedRows = readableChunks.map((chunk) =>
    chunk.rows.map((row) => unassignedRows.get(row.id)).filter(Boolean),
  );
  assignedRows.flat().forEach((row) => unassignedRows.delete(row.id));

  const overflowRows = [];
  (assignedRows[assignedRows.length - 1] ?? overflowRows).push(...unassignedRows.values());
  const rewrites = [];
  readableChunks.forEach((chunk, index) => {
    if (!hasSameRows(assignedRows[index], chunk.rows)) {
      const [fittingRows, ...excessChunks] = splitIntoChunks(assignedRows[index]);
      rewrites.push([chunk.key, fittingRows]);
      overflowRows.push(...excessChunks.flat());
    }
  });

  const newChunks = overflowRows.length > 0 ? splitIntoChunks(overflowRows) : [];
  const additions = newChunks.map((chunkRows, index) => [
    getChunkKey(bucket, chunks.length + index),
    chunkRows,
  ]);
  return [...additions, ...rewrites];
}

/**
 * Stores named sets of server rows. A bucket is a sequence of chunks, one value each. An unreadable
 * chunk is passed to `onUnreadableChunk`, then neither returned nor overwritten.
 */
export function createBucketStore(values, { onReadableChunk = noop, onUnreadableChunk }) {
  async function readChunk(table, key) {
    try {
      const rows = await values.readValue(key);
      if (!Array.isArray(rows) || !rows.every((row) => typeof row?.id === "string")) {
        throw new TypeError(`Value of ${key} must be an array of rows`);
      }
      onReadableChunk(key);
      return { key, rows, isReadable: true };
    } catch (error) {
      onUnreadableChunk({ table, key, error });
      return { key, rows: [], isReadable: false };
    }
  }

  function readChunks(bucket) {
    const keys = [];
    while (values.hasValue(getChunkKey(bucket, keys.length))) {
      keys.push(getChunkKey(bucket, keys.length));
    }
    return Promise.all(keys.map((key) => readChunk(bucket.table, key)));
  }

  async function readBucket(bucket) {
    const chunks = await readChunks(bucket);
    return [...indexNewestVersions(chunks.flatMap((chunk) => chunk.rows)).values()];
  }

  /** Merges `rows` into `bucket`, and retains and returns those of `selectRows`. Not reentrant. */
  async function updateBucket(bucket, rows, selectRows = (mergedRows) => mergedRows) {
    const chunks = await readChunks(bucket);
    const rowsById = indexNewestVersions([...chunks.flatMap((chunk) => chunk.rows), ...rows]);
    const retainedRows = selectRows([...rowsById.values()]);
    for (const [key, chunkRows] of planChunkWrites(bucket, chunks, retainedRows)) {
      await values.writeValue(key, chunkRows);
    }
    return retainedRows;
  }

  function removeAllBuckets() {
    return values.removeValues(values.listKeys(KEY_PREFIX));
  }

  return { readBucket, updateBucket, removeAllBuckets };
}
