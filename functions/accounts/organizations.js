import trim from "lodash/trim";
import { randomUUID } from "node:crypto";

import { validateNewOrganization, validateOrganizationDetails } from "../../domain/accounts";
import { ADMIN_ROLES } from "../../domain/roles";
import { assertNoErrors } from "../../domain/validation";
import { requireMember } from "../core/access";
import { firestore } from "../core/firebase";
import { readRow, setSyncedRow, updateSyncedRow } from "../core/rows";
import { buildAlreadyMemberError, buildMember, getMembership } from "./members";

function buildOrganization({ name, orderNumberPrefix }) {
  const id = randomUUID();
  return {
    id,
    orgId: id,
    name: trim(name),
    orderNumberPrefix: trim(orderNumberPrefix).toUpperCase(),
    contactEmail: null,
    contactPhone: null,
    address: null,
    createdAt: Date.now(),
  };
}

async function assertRepeatedCreation(member, name, transaction) {
  const organization = await readRow("organizations", member.orgId, transaction);
  if (!member.isActive || member.role !== "admin" || organization.name !== name) {
    throw buildAlreadyMemberError(member);
  }
}

export async function createOrganization(payload, caller) {
  assertNoErrors(validateNewOrganization(payload));
  const organization = buildOrganization(payload);
  const admin = buildMember(caller, {
    orgId: organization.id,
    role: "admin",
    labId: null,
    displayName: payload.displayName,
  });

  await firestore.runTransaction(async (transaction) => {
    const existingMember = await readRow("members", caller.uid, transaction);
    if (existingMember) {
      await assertRepeatedCreation(existingMember, organization.name, transaction);
      return;
    }
    setSyncedRow(transaction, "organizations", organization);
    setSyncedRow(transaction, "members", admin);
  });
  return getMembership({}, caller);
}

export async function updateOrganization(payload, caller) {
  const { orgId } = await requireMember(caller, ADMIN_ROLES);
  assertNoErrors(validateOrganizationDetails(payload));
  const batch = firestore.batch();
  // The schema accepts a number as text; trim converts it, and trimToNull would throw.
  updateSyncedRow(batch, "organizations", orgId, {
    name: trim(payload.name),
    contactEmail: trim(payload.contactEmail) || null,
    contactPhone: trim(payload.contactPhone) || null,
    address: trim(payload.address) || null,
  });
  await batch.commit();
}
