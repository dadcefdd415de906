import { FieldValue } from "firebase-admin/firestore";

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

/** Removes `token` from every member other than `exemptUid`, which is optional. */
export async function removePushToken(token, exemptUid) {
  const query = firestore.collection("members").where("pushTokens", "array-contains", token);
  const members = await readRows(query);
  const batch = firestore.batch();
  for (const { id } of members.filter((member) => member.id !== exemptUid)) {
    updateSyncedRow(batch, "members", id, { pushTokens: FieldValue.arrayRemove(token) });
  }
  await batch.commit();
}

/** A token identifies one phone, so registering it removes it from that phone's previous user. */
export async function registerPushToken({ token }, caller) {
  await requireMember(caller, ALL_ROLES);
  assertToken(token);
  await removePushToken(token, caller.uid);
  await firestore.runTransaction(async (transaction) => {
    const member = await readRow("members", caller.uid, transaction);
    if (member.pushTokens.includes(token)) {
      return;
    }
    const pushTokens = [...member.pushTokens, token].slice(-MAX_TOKENS_PER_MEMBER);
    updateSyncedRow(transaction, "members", member.id, { pushTokens });
  });
}

/** Knowing the token is the authorization, so a sign-out made offline can be completed later. */
export async function unregisterPushToken({ token }) {
  assertToken(token);
  await removePushToken(token);
}
