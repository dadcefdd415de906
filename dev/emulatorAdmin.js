import { initializeApp } from "firebase/app";
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from "firebase/firestore/lite";
import chunk from "lodash/chunk";

import { AppError } from "../domain/errors";
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from "./emulatorSettings";

// Direct access to the emulators for the seed and the tests. It uses plain HTTP requests, so it
// needs no credentials and leaves no connection open.

const ROWS_PER_BATCH = 400;
const MAX_IN_FILTER_VALUE_COUNT = 30;
const AUTH_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1`;
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1`;
export const MEDIA_URL = `${FUNCTIONS_URL}/serveMedia`;

const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, "emulator-admin"));
// The emulator applies no rules to the token "owner".
connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, {
  mockUserToken: "owner",
});

// An emulator may close an idle socket while Jest is loading a file, and reusing it would fail.
const CONNECTION_HEADERS = { Connection: "close" };

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: "POST",
    headers: { ...CONNECTION_HEADERS, ...headers, "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  return response.json();
}

function getAuthorizationHeaders(user) {
  return user ? { Authorization: `Bearer ${user.idToken}` } : {};
}

/** Calls a method of the Auth emulator's REST API, such as signUp. */
export async function callAuthApi(method, body) {
  const url = `${AUTH_URL}/accounts:${method}?key=emulator`;
  const response = await postJson(url, { ...body, returnSecureToken: true });
  if (response.error) {
    throw new Error(`Auth method ${method} failed with ${response.error.message}`);
  }
  return response;
}

/** Resolves to `{ uid, email, password, idToken }`. */
export async function createAuthUser(email, password) {
  const { localId, idToken } = await callAuthApi("signUp", { email, password });
  return { uid: localId, email, password, idToken };
}

async function commitWrites(items, addWrite) {
  for (const itemGroup of chunk(items, ROWS_PER_BATCH)) {
    // A function's transaction can hold a lock in the emulator. A batch would abort on that
    // contention, whereas the SDK repeats a transaction.
    await runTransaction(firestore, async (transaction) => {
      itemGroup.forEach((item) => addWrite(transaction, item));
    });
  }
}

/** Replaces the document of each row, bypassing the rules. `getSyncedAt(row)` may return a Date. */
export function writeRows(table, rows, getSyncedAt = serverTimestamp) {
  return commitWrites(rows, (transaction, row) =>
    transaction.set(doc(firestore, table, row.id), { ...row, syncedAt: getSyncedAt(row) }),
  );
}

/** Deletes the documents of `table` that belong to one of `orgIds`, leaving no tombstone. */
export async function deleteOrganizationRows(table, orgIds) {
  for (const orgIdGroup of chunk(orgIds, MAX_IN_FILTER_VALUE_COUNT)) {
    const rowQuery = query(collection(firestore, table), where("orgId", "in", orgIdGroup));
    const { docs } = await getDocs(rowQuery);
    await commitWrites(docs, (transaction, snapshot) => transaction.delete(snapshot.ref));
  }
}

function convertSnapshot(snapshot) {
  const row = { ...snapshot.data(), syncedAt: snapshot.get("syncedAt")?.toMillis() };
  // In Jest, the arrays of a fetch response belong to another realm, and the SDK cannot write them.
  return JSON.parse(JSON.stringify(row));
}

/** Resolves to the stored row, with syncedAt in milliseconds, or null. */
export async function readRow(table, id) {
  const snapshot = await getDoc(doc(firestore, table, id));
  return snapshot.exists() ? convertSnapshot(snapshot) : null;
}

/** Resolves to the rows of `table` whose fields equal `valuesByField`. */
export async function findRows(table, valuesByField) {
  const filters = Object.entries(valuesByField).map(([field, value]) => where(field, "==", value));
  const snapshot = await getDocs(query(collection(firestore, table), ...filters));
  return snapshot.docs.map(convertSnapshot);
}

/** Creates an Auth user and its member row. Resolves to the user with `member` added. */
export async function createMemberAccount({ email, password, ...memberFields }) {
  const user = await createAuthUser(email, password);
  const member = {
    id: user.uid,
    userId: user.uid,
    labId: null,
    email,
    isActive: true,
    pushTokens: [],
    createdAt: Date.now(),
    ...memberFields,
  };
  await writeRows("members", [member]);
  return { ...user, member };
}

/** Calls a callable as `user`, or signed out when it is null. A rejection is an AppError. */
export async function callAs(user, name, payload = {}, headers = {}) {
  const { result, error } = await postJson(
    `${FUNCTIONS_URL}/routeCallable/${name}`,
    { data: payload },
    { ...headers, ...getAuthorizationHeaders(user) },
  );
  if (!error) {
    return result;
  }
  const code = error.status.toLowerCase().replaceAll("_", "-");
  const { reason, userMessage, fieldErrors, ...details } = error.details ?? {};
  throw new AppError(error.message, { code, reason, userMessage, fieldErrors, details });
}

/** Sends a request to serveMedia as `user` and resolves to its Response. */
export function requestMediaAs(user, method, mediaKey, bytes) {
  return fetch(`${MEDIA_URL}?key=${encodeURIComponent(mediaKey)}`, {
    method,
    headers: {
      ...CONNECTION_HEADERS,
      ...getAuthorizationHeaders(user),
      "Content-Type": "application/octet-stream",
    },
    body: bytes,
  });
}
