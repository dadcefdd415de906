import "../server/adminEnvironment";

import { TABLE_NAMES } from "../../../database/core/tables";
import { auth, firestore } from "../../../functions/core/firebase";
import { createTestDevice } from "../device";
import { createFakeStorage } from "../fakeStorage";

afterAll(() => firestore.terminate());

/** JSON holds `syncedAt` in milliseconds and a chunk's `bytes` in base64. */
function decodeDocument({ syncedAt, bytes, ...fields }) {
  if (bytes) {
    return { bytes: Buffer.from(bytes, "base64") };
  }
  return syncedAt ? { ...fields, syncedAt: new Date(syncedAt) } : fields;
}

/**
 * Replaces the rows of organization `orgId` with `documentsByPath`. A fixture cannot take new IDs,
 * because they decide the bucket of each stored row.
 */
export async function restoreServer(orgId, documentsByPath) {
  const snapshots = await Promise.all(
    TABLE_NAMES.map((table) => firestore.collection(table).where("orgId", "==", orgId).get()),
  );
  const batch = firestore.batch();
  for (const { ref } of snapshots.flatMap(({ docs }) => docs)) {
    if (!(ref.path in documentsByPath)) {
      batch.delete(ref);
    }
  }
  for (const [path, document] of Object.entries(documentsByPath)) {
    batch.set(firestore.doc(path), decodeDocument(document));
  }
  await batch.commit();
}

/** Resolves to a device that holds `values` and `files` and is signed in as `uid`. */
export async function restoreDevice({ uid }, { values, files }) {
  const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  const device = await createTestDevice({ storage: createFakeStorage(entries) });
  for (const [key, base64] of Object.entries(files)) {
    await device.files.writeBase64(key, base64);
  }
  await device.services.auth.signInWithToken(await auth.createCustomToken(uid));
  return device;
}
