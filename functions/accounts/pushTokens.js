import without from "lodash/without";

import { MAX_SHORT_TEXT_LENGTH } from "../../domain/limits";
import { ALL_ROLES } from "../../domain/roles";
import { requireMember } from "../core/access";
import { firestore } from "../core/firebase";
import { buildInvalidRequestError } from "../core/rejections";
import { readRow, readRows, updateSyncedRow } from "../core/rows";

const MAX_TOKENS_PER_MEMBER = 10;

function assertToken(token) {
  if (typeof token !== "string" || token === "" || token.length > MAX_SHORT_TEXT_LENGTH) {
    throw buildInvalidRequestError(`token must have 1 to ${MAX_SHORT_TEXT_LENGTH} characters`);
  }
}

async function detachToken(token, transaction) {
  const query = firestore.collection("members").where("pushTokens", "array-contains", token);
  for (const member of await readRows(query, transaction)) {
    const pushTokens = without(member.pushTokens, token);
    updateSyncedRow(transaction, "members", member.id, { pushTokens });
  }
}

export function removePushToken(token) {
  return firestore.runTransaction((transaction) => detachToken(token, transaction));
}

/** A token identifies one phone, so registering it removes it from that phone's previous user. */
export async function registerPushToken({ token }, caller) {
  await requireMember(caller, ALL_ROLES);
  assertToken(token);
  await firestore.runTransaction(async (transaction) => {
    const member = await readRow("members", caller.uid, transaction);
    if (member.pushTokens.includes(token)) {
      return;
    }
    await detachToken(token, transaction);
    const pushTokens = [...member.pushTokens, token].slice(-MAX_TOKENS_PER_MEMBER);
    updateSyncedRow(transaction, "members", member.id, { pushTokens });
  });
}

/** Knowing the token is the authorization, so a sign-out made offline can be completed later. */
export async function unregisterPushToken({ token }) {
  assertToken(token);
  await removePushToken(token);
}
