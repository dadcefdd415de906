import { buildNotFoundError, buildPermissionError } from "./rejections";
import { readRow } from "./rows";

/** Resolves to the caller's member row. Rejects unless it is active and has one of `roles`. */
export async function requireMember({ uid }, roles) {
  const member = await readRow("members", uid);
  if (!member?.isActive) {
    throw buildPermissionError(`User ${uid} is not an active member`);
  }
  if (!roles.includes(member.role)) {
    throw buildPermissionError(`Member role is ${member.role}, expected ${roles.join(" or ")}`);
  }
  return member;
}

/** Resolves to the row, or null when `id` is unused. Rejects a row of another organization. */
export async function findOrganizationRow(orgId, table, id, transaction) {
  const row = await readRow(table, id, transaction);
  if (row && row.orgId !== orgId) {
    throw buildNotFoundError(table, id);
  }
  return row;
}

/** Resolves to the row. Rejects when it is absent, deleted or of another organization. */
export async function requireOrganizationRow(orgId, table, id, transaction) {
  const row = await findOrganizationRow(orgId, table, id, transaction);
  if (!row || row.deleted) {
    throw buildNotFoundError(table, id);
  }
  return row;
}
