import pick from "lodash/pick";
import sortBy from "lodash/sortBy";
import trim from "lodash/trim";

import { validateInvite, validateInviteRedemption } from "../../domain/accounts";
import { AppError } from "../../domain/errors";
import { ADMIN_ROLES } from "../../domain/roles";
import { assertNoErrors } from "../../domain/validation";
import { findOrganizationRow, requireMember } from "../core/access";
import { firestore } from "../core/firebase";
import { buildQuery, getRowReference, readRow, readRows, setSyncedRow } from "../core/rows";
import { buildCodeError, findRowByCode, generateAccessCode, isExpired } from "./accessCodes";
import { buildAlreadyMemberError, buildMember, getMembership, resolveLabId } from "./members";

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60_000;
const LISTED_FIELDS = ["id", "role", "labId", "inviteeName", "expiresAt"];

async function assertNotRedeemed(orgId, inviteId, transaction) {
  const invite = await findOrganizationRow(orgId, "invites", inviteId, transaction);
  if (invite?.redeemedBy) {
    throw new AppError(`Invite ${inviteId} was redeemed by ${invite.redeemedBy}`, {
      reason: "used_code",
      userMessage: `${invite.inviteeName} has already joined with this invite.`,
    });
  }
}

/** Only the code's hash is stored, so repeating an `inviteId` replaces that invite's code. */
export async function createInvite(payload, caller) {
  const { orgId } = await requireMember(caller, ADMIN_ROLES);
  assertNoErrors(validateInvite(payload));
  const { code, codeHash, expiresAt } = generateAccessCode(INVITE_LIFETIME_MS);
  const invite = {
    id: payload.inviteId,
    orgId,
    role: payload.role,
    labId: await resolveLabId(orgId, payload),
    inviteeName: trim(payload.inviteeName),
    codeHash,
    expiresAt,
    createdBy: caller.uid,
    redeemedBy: null,
  };

  await firestore.runTransaction(async (transaction) => {
    await assertNotRedeemed(orgId, invite.id, transaction);
    transaction.set(getRowReference("invites", invite.id), invite);
  });
  return { code, expiresAt };
}

export async function listInvites(payload, caller) {
  const { orgId } = await requireMember(caller, ADMIN_ROLES);
  const unusedInvites = await readRows(buildQuery("invites", { orgId, redeemedBy: null }));
  const openInvites = unusedInvites.filter((invite) => !isExpired(invite));
  return { invites: sortBy(openInvites, "expiresAt").map((invite) => pick(invite, LISTED_FIELDS)) };
}

export async function revokeInvite({ inviteId }, caller) {
  const { orgId } = await requireMember(caller, ADMIN_ROLES);
  await firestore.runTransaction(async (transaction) => {
    await assertNotRedeemed(orgId, inviteId, transaction);
    transaction.delete(getRowReference("invites", inviteId));
  });
}

function assertRedeemable(invite) {
  if (!invite) {
    const userMessage = "This code isn't valid. Check it, or ask your admin for a new one.";
    throw buildCodeError("invalid_code", userMessage);
  }
  if (invite.redeemedBy) {
    throw buildCodeError("used_code", "This code was already used. Ask your admin for a new one.");
  }
  if (isExpired(invite)) {
    throw buildCodeError("expired_code", "This code has expired. Ask your admin for a new one.");
  }
}

export async function redeemInvite(payload, caller) {
  assertNoErrors(validateInviteRedemption(payload));
  const matchedInvite = await findRowByCode("invites", payload.code, caller.uid);

  await firestore.runTransaction(async (transaction) => {
    // The invite is read again here so that two users cannot both redeem it.
    const invite = matchedInvite && (await readRow("invites", matchedInvite.id, transaction));
    if (invite?.redeemedBy === caller.uid) {
      return;
    }
    assertRedeemable(invite);
    const existingMember = await readRow("members", caller.uid, transaction);
    if (existingMember) {
      throw buildAlreadyMemberError(existingMember);
    }
    const member = buildMember(caller, { ...invite, displayName: payload.displayName });
    setSyncedRow(transaction, "members", member);
    transaction.update(getRowReference("invites", invite.id), { redeemedBy: caller.uid });
  });
  return getMembership({}, caller);
}
