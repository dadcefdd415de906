import { validateSignInCode } from "../../domain/accounts";
import { ALL_ROLES } from "../../domain/roles";
import { assertNoErrors } from "../../domain/validation";
import { requireMember } from "../core/access";
import { auth, firestore } from "../core/firebase";
import { getRowReference, readRow } from "../core/rows";
import { buildCodeError, findRowByCode, generateAccessCode, isExpired } from "./accessCodes";

const SIGN_IN_CODE_LIFETIME_MS = 10 * 60_000;

function buildInvalidCodeError() {
  return buildCodeError(
    "invalid_code",
    "This code is wrong or was already used. Check it, or create a new one on your other device.",
  );
}

/** A user has one code at a time, so creating another invalidates the previous one. */
export async function createSignInCode(payload, caller) {
  const { id } = await requireMember(caller, ALL_ROLES);
  const { code, codeHash, expiresAt } = generateAccessCode(SIGN_IN_CODE_LIFETIME_MS);
  await getRowReference("signInCodes", id).set({ id, codeHash, expiresAt });
  return { code, expiresAt };
}

function consumeCode({ id, codeHash }) {
  return firestore.runTransaction(async (transaction) => {
    const currentCode = await readRow("signInCodes", id, transaction);
    if (currentCode?.codeHash !== codeHash) {
      throw buildInvalidCodeError();
    }
    transaction.delete(getRowReference("signInCodes", id));
  });
}

export async function issueCustomToken(payload, caller) {
  assertNoErrors(validateSignInCode(payload));
  const signInCode = await findRowByCode("signInCodes", payload.code, caller.ipAddress);
  if (!signInCode) {
    throw buildInvalidCodeError();
  }
  if (isExpired(signInCode)) {
    const userMessage = "This code has expired. Create a new one on your other device.";
    throw buildCodeError("expired_code", userMessage);
  }
  await requireMember({ uid: signInCode.id }, ALL_ROLES);
  // Signing comes first, so that a signing failure leaves the code usable.
  const token = await auth.createCustomToken(signInCode.id);
  await consumeCode(signInCode);
  return { token };
}
