import trim from "lodash/trim";

import { validateMemberUpdate } from "../../domain/accounts";
import { AppError } from "../../domain/errors";
import { ADMIN_ROLES } from "../../domain/roles";
import { assertNoErrors } from "../../domain/validation";
import { requireMember, requireOrganizationRow } from "../core/access";
import { auth, firestore } from "../core/firebase";
import {
  buildQuery,
  getEditTimestamps,
  getRowReference,
  hasFieldValues,
  readRow,
  readRows,
  serializeRow,
  updateSyncedRow,
} from "../core/rows";

export function buildMember(caller, { orgId, role, labId, displayName }) {
  return {
    id: caller.uid,
    orgId,
    userId: caller.uid,
    role,
    labId,
    displayName: trim(displayName),
    email: caller.email,
    isActive: true,
    pushTokens: [],
    createdAt: Date.now(),
  };
}

export function buildAlreadyMemberError({ id, orgId }) {
  return new AppError(`User ${id} is already a member of organization ${orgId}`, {
    reason: "already_member",
    userMessage: "This account already belongs to an organization.",
  });
}

/** Resolves to the labId to store with `role`: a lab of the organization, or null. */
export async function resolveLabId(orgId, { role, labId }) {
  if (role !== "lab") {
    return null;
  }
  const lab = await requireOrganizationRow(orgId, "labs", labId);
  return lab.id;
}

/** A deactivated member gets their own row but not the organization's. */
export async function getMembership(payload, caller) {
  const member = await readRow("members", caller.uid);
  if (!member) {
    return { member: null, organization: null };
  }
  const organization = member.isActive ? await readRow("organizations", member.orgId) : null;
  return { member: serializeRow(member), organization: organization && serializeRow(organization) };
}

function isActiveAdmin({ role, isActive }) {
  return role === "admin" && isActive;
}

async function readOtherActiveMembers(member, transaction) {
  const query = buildQuery("members", { orgId: member.orgId, isActive: true });
  const activeMembers = await readRows(query, transaction);
  return activeMembers.filter(({ id }) => id !== member.id);
}

function buildLastAdminError({ id, orgId }) {
  return new AppError(`Member ${id} is the last active admin of organization ${orgId}`, {
    reason: "last_admin",
    userMessage: "Your organization needs an admin. Make another member an admin first.",
  });
}

// Otherwise a removed admin could rejoin with a code that they created earlier.
async function revokeInvitesCreatedBy(uid, transaction) {
  const query = buildQuery("invites", { createdBy: uid, redeemedBy: null });
  for (const invite of await readRows(query, transaction)) {
    transaction.delete(getRowReference("invites", invite.id));
  }
}

export async function updateMember(payload, caller) {
  const { orgId } = await requireMember(caller, ADMIN_ROLES);
  assertNoErrors(validateMemberUpdate(payload));
  const labId = await resolveLabId(orgId, payload);
  const changes = { role: payload.role, labId, isActive: payload.isActive };

  await firestore.runTransaction(async (transaction) => {
    const member = await requireOrganizationRow(orgId, "members", payload.memberId, transaction);
    if (hasFieldValues(member, changes)) {
      return;
    }
    if (isActiveAdmin(member) && !isActiveAdmin(changes)) {
      const otherMembers = await readOtherActiveMembers(member, transaction);
      if (!otherMembers.some(isActiveAdmin)) {
        throw buildLastAdminError(member);
      }
      await revokeInvitesCreatedBy(member.id, transaction);
    }
    updateSyncedRow(transaction, "members", member.id, changes);
  });
}

async function assertMemberRemovable(member, transaction) {
  if (!isActiveAdmin(member)) {
    return;
  }
  const otherMembers = await readOtherActiveMembers(member, transaction);
  if (otherMembers.length > 0 && !otherMembers.some(isActiveAdmin)) {
    throw buildLastAdminError(member);
  }
}

// The member and their licenses become tombstones, which propagate the deletion to
// other devices. Inspections and orders stay, with their own copies of the name and licenses.
async function removeMember(uid, transaction) {
  const member = await readRow("members", uid, transaction);
  if (!member || member.deleted) {
    return;
  }
  await assertMemberRemovable(member, transaction);
  const licenses = await readRows(buildQuery("licenses", { ownerId: uid }), transaction);
  await revokeInvitesCreatedBy(uid, transaction);
  for (const license of licenses) {
    const changes = { ...getEditTimestamps(license), deleted: true, number: null };
    updateSyncedRow(transaction, "licenses", license.id, changes);
  }
  const changes = { deleted: true, isActive: false, email: null, pushTokens: [] };
  updateSyncedRow(transaction, "members", uid, changes);
  transaction.delete(getRowReference("signInCodes", uid));
}

export async function deleteAccount(payload, { uid }) {
  await firestore.runTransaction((transaction) => removeMember(uid, transaction));
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    const isRepeat = error.code === "auth/user-not-found";
    if (!isRepeat) {
      throw error;
    }
  }
}
