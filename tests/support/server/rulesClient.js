import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, getDoc, runTransaction, serverTimestamp, setLogLevel } from "firebase/firestore";
import memoize from "lodash/memoize";

import { LOOPBACK_HOST, PROJECT_ID } from "../../../dev/emulatorSettings";
import { startEmulatorProxy } from "../emulatorProxy";

// The SDK logs every denied request.
setLogLevel("silent");

let proxy;
let testEnvironment;

// The emulator has already loaded firestore.rules.
beforeAll(async () => {
  proxy = await startEmulatorProxy();
  const firestore = { host: LOOPBACK_HOST, port: proxy.ports.firestore };
  testEnvironment = await initializeTestEnvironment({ projectId: PROJECT_ID, firestore });
});

afterAll(async () => {
  await testEnvironment.cleanup();
  proxy.close();
});

/** Returns the Firestore client of `user`, which is null for a signed-out client. */
export const getFirestoreAs = memoize((user) => {
  const context = user
    ? testEnvironment.authenticatedContext(user.uid)
    : testEnvironment.unauthenticatedContext();
  return context.firestore();
});

export function getRowAs(user, table, id) {
  return getDoc(doc(getFirestoreAs(user), table, id));
}

function commitAs(user, table, id, addWrite) {
  const firestore = getFirestoreAs(user);
  const reference = doc(firestore, table, id);
  return runTransaction(firestore, async (transaction) => addWrite(transaction, reference));
}

/** Writes as the push does but without its read, so that only a write rule can deny it. */
export function mergeRowAs(user, table, id, fields) {
  const data = { syncedAt: serverTimestamp(), ...fields };
  return commitAs(user, table, id, (transaction, reference) =>
    transaction.set(reference, data, { mergeFields: Object.keys(data) }),
  );
}

export function createRowAs(user, table, row) {
  return mergeRowAs(user, table, row.id, row);
}

export function deleteRowAs(user, table, id) {
  return commitAs(user, table, id, (transaction, reference) => transaction.delete(reference));
}
