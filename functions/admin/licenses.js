import { normalizeLicense, validateLicense } from "../../domain/licenses";
import { ADMIN_ROLES } from "../../domain/roles";
import { assertNoErrors } from "../../domain/validation";
import { findOrganizationRow, requireMember, requireOrganizationRow } from "../core/access";
import { firestore } from "../core/firebase";
import { buildInvalidRequestError, buildNotFoundError } from "../core/rejections";
import { getEditTimestamps, hasFieldValues, setSyncedRow, updateSyncedRow } from "../core/rows";

async function deleteLicense(orgId, license, transaction) {
  const storedLicense = await findOrganizationRow(orgId, "licenses", license.id, transaction);
  if (storedLicense && !storedLicense.deleted) {
    const changes = { ...getEditTimestamps(storedLicense), deleted: true };
    updateSyncedRow(transaction, "licenses", license.id, changes);
  }
}

async function upsertLicense(orgId, license, transaction) {
  assertNoErrors(validateLicense(license));
  const { id, memberId } = license;
  await requireOrganizationRow(orgId, "members", memberId, transaction);
  const storedLicense = await findOrganizationRow(orgId, "licenses", id, transaction);
  if (storedLicense?.deleted) {
    throw buildNotFoundError("licenses", id);
  }
  if (storedLicense && storedLicense.memberId !== memberId) {
    throw buildInvalidRequestError(`memberId of license ${id} cannot change to ${memberId}`);
  }
  const fields = { ...normalizeLicense(license), ownerId: memberId, memberId, deleted: false };
  if (hasFieldValues(storedLicense, fields)) {
    return;
  }
  const timestamps = getEditTimestamps(storedLicense, license);
  setSyncedRow(transaction, "licenses", { id, orgId, ...fields, ...timestamps });
}

/** Writes a license on behalf of `license.memberId`, who remains its owner. */
export async function saveMemberLicense({ license }, caller) {
  const { orgId } = await requireMember(caller, ADMIN_ROLES);
  const writeLicense = license?.deleted === true ? deleteLicense : upsertLicense;
  await firestore.runTransaction((transaction) => writeLicense(orgId, license, transaction));
}
