import chunk from "lodash/chunk";
import range from "lodash/range";
import { Buffer } from "node:buffer";
import { createHash, randomUUID } from "node:crypto";

import { AppError } from "../../domain/errors";
import { firestore } from "../core/firebase";
import { readRows } from "../core/rows";

// A file is a manifest document with a subcollection of chunks. The manifest is written last and
// deleted first, so a file that has one is complete. To move the bytes to a bucket, replace this
// module.

const CHUNK_BYTE_COUNT = 900 * 1024;
// A Firestore request holds at most 10 MiB.
const CHUNKS_PER_BATCH = 4;

function getManifestReference(mediaKey) {
  return firestore.collection("media").doc(mediaKey.replaceAll("/", "."));
}

// Chunk IDs include the uploadId, so concurrent uploads to one key never share a chunk.
function getChunkReferences(mediaKey, { uploadId, chunkCount }) {
  const chunks = getManifestReference(mediaKey).collection("mediaChunks");
  return range(chunkCount).map((index) => chunks.doc(`${uploadId}_${index}`));
}

// This record exists before a file's first chunk is written or deleted, so that the daily cleanup
// finds the chunks of an interrupted request, and a file that no record references.
function getUploadReference({ uploadId }) {
  return firestore.collection("mediaUploads").doc(uploadId);
}

function buildUploadRecord(mediaKey, { uploadId, chunkCount }) {
  return { mediaKey, uploadId, chunkCount, createdAt: Date.now() };
}

/** Resolves to `{ byteCount, sha256, uploadId, chunkCount }` or null. `transaction` is optional. */
export async function readManifest(mediaKey, transaction) {
  const reference = getManifestReference(mediaKey);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data() ?? null;
}

async function writeChunks(mediaKey, manifest, bytes) {
  const referenceEntries = [...getChunkReferences(mediaKey, manifest).entries()];
  const commits = chunk(referenceEntries, CHUNKS_PER_BATCH).map((entries) => {
    const batch = firestore.batch();
    for (const [index, reference] of entries) {
      const offset = index * CHUNK_BYTE_COUNT;
      batch.set(reference, { bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT) });
    }
    return batch.commit();
  });
  await Promise.all(commits);
}

function deleteChunks(mediaKey, manifest) {
  return Promise.all(getChunkReferences(mediaKey, manifest).map((reference) => reference.delete()));
}

/** Resolves to the stored manifest, which is another upload's when that one finished first. */
async function createMedia(mediaKey, bytes, sha256) {
  const manifest = {
    byteCount: bytes.length,
    sha256,
    uploadId: randomUUID(),
    chunkCount: Math.ceil(bytes.length / CHUNK_BYTE_COUNT),
  };
  await getUploadReference(manifest).set(buildUploadRecord(mediaKey, manifest));
  await writeChunks(mediaKey, manifest, bytes);
  const earlierManifest = await firestore.runTransaction(async (transaction) => {
    const storedManifest = await readManifest(mediaKey, transaction);
    if (!storedManifest) {
      transaction.create(getManifestReference(mediaKey), manifest);
    }
    return storedManifest;
  });
  if (earlierManifest && earlierManifest.uploadId !== manifest.uploadId) {
    await deleteChunks(mediaKey, manifest);
  }
  return earlierManifest ?? manifest;
}

/** Stores `bytes` once. Repeating the same bytes succeeds, and other bytes are rejected. */
export async function writeMedia(mediaKey, bytes) {
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  const manifest = (await readManifest(mediaKey)) ?? (await createMedia(mediaKey, bytes, sha256));
  if (manifest.sha256 !== sha256) {
    throw new AppError(`Media key ${mediaKey} holds other bytes`, { reason: "media_locked" });
  }
}

/** Resolves to a Buffer, or null when nothing is stored at `mediaKey`. */
export async function readMedia(mediaKey) {
  const manifest = await readManifest(mediaKey);
  if (!manifest) {
    return null;
  }
  const snapshots = await firestore.getAll(...getChunkReferences(mediaKey, manifest));
  return Buffer.concat(snapshots.map((snapshot) => snapshot.get("bytes")));
}

/**
 * Deletes the file unless a document matches `referenceQuery`, and resolves to whether the key is
 * now empty. The check shares the transaction, so an order cannot reference the file meanwhile.
 */
export async function deleteUnreferencedMedia(mediaKey, referenceQuery) {
  const { isReferenced, manifest } = await firestore.runTransaction(async (transaction) => {
    const storedManifest = await readManifest(mediaKey, transaction);
    const references = await transaction.get(referenceQuery);
    if (storedManifest && references.empty) {
      const uploadRecord = buildUploadRecord(mediaKey, storedManifest);
      transaction.set(getUploadReference(storedManifest), uploadRecord);
      transaction.delete(getManifestReference(mediaKey));
    }
    return { isReferenced: !references.empty, manifest: storedManifest };
  });
  if (manifest && !isReferenced) {
    await deleteChunks(mediaKey, manifest);
  }
  return !isReferenced;
}

export function readUploadRecords(createdBefore) {
  return readRows(firestore.collection("mediaUploads").where("createdAt", "<", createdBefore));
}

/** Deletes `uploadRecord`, and its chunks unless they are the content of a stored file. */
export async function deleteUploadRecord(uploadRecord) {
  const manifest = await readManifest(uploadRecord.mediaKey);
  if (manifest?.uploadId !== uploadRecord.uploadId) {
    await deleteChunks(uploadRecord.mediaKey, uploadRecord);
  }
  await getUploadReference(uploadRecord).delete();
}
