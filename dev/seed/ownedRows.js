import { randomUUID } from "node:crypto";

import { buildMediaKey } from "../../domain/media";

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

/** Returns a new key for a file of `kind` that `member` uploads. */
export function createMediaKey(member, kind) {
  return buildMediaKey({ orgId: member.orgId, kind, uid: member.id, id: randomUUID() });
}
