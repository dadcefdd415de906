import { randomUUID } from "node:crypto";

/** Returns a row as `member`'s device would have created it at `time`. */
export function buildOwnedRow(member, time, fields) {
  const createdAt = new Date(time).getTime();
  return {
    id: randomUUID(),
    orgId: member.orgId,
    ownerId: member.id,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...fields,
  };
}
