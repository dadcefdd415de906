import { AppError } from "../../domain/errors";
import { parseMediaKey } from "../../domain/media";
import { INSPECTING_ROLES, LAB_ROLES } from "../../domain/roles";
import { buildPermissionError } from "../core/rejections";
import { buildQuery } from "../core/rows";
import { deleteUnreferencedMedia, readManifest } from "./mediaStorage";

const UPLOADER_ROLES_BY_KIND = {
  photo: INSPECTING_ROLES,
  signature: INSPECTING_ROLES,
  report: LAB_ROLES,
};

/** Returns a query that is non-empty while a record uses `mediaKey`. */
function buildReferenceQuery(mediaKey) {
  const { orgId, kind } = parseMediaKey(mediaKey);
  const queriesByKind = {
    photo: buildQuery("photos", { orgId, remoteKey: mediaKey, deleted: false }),
    signature: buildQuery("orders", { orgId, signatureImageKey: mediaKey }),
    report: buildQuery("results", { orgId, resultFileKey: mediaKey }),
  };
  return queriesByKind[kind].select().limit(1);
}

export function assertCanWriteMedia(member, mediaKey) {
  const { orgId, kind, uid } = parseMediaKey(mediaKey);
  const isOwnKey = orgId === member.orgId && uid === member.id;
  if (!isOwnKey || !UPLOADER_ROLES_BY_KIND[kind].includes(member.role)) {
    throw buildPermissionError(`Member ${member.id} cannot write media key ${mediaKey}`);
  }
}

async function canReadMedia(member, mediaKey) {
  const { orgId, kind } = parseMediaKey(mediaKey);
  if (orgId !== member.orgId) {
    return false;
  }
  if (INSPECTING_ROLES.includes(member.role)) {
    return true;
  }
  if (kind === "photo") {
    return false;
  }
  const references = await buildReferenceQuery(mediaKey).where("labId", "==", member.labId).get();
  return !references.empty;
}

export async function assertCanReadMedia(member, mediaKey) {
  if (!(await canReadMedia(member, mediaKey))) {
    throw buildPermissionError(`Member ${member.id} cannot read media key ${mediaKey}`);
  }
}

/** Rejects unless `mediaKey` is a file of `kind` that `member` uploaded. */
export async function assertOwnUpload(member, kind, mediaKey, transaction) {
  if (parseMediaKey(mediaKey)?.kind !== kind) {
    throw buildPermissionError(`Media key ${JSON.stringify(mediaKey)} is not of kind ${kind}`);
  }
  assertCanWriteMedia(member, mediaKey);
  const manifest = await readManifest(mediaKey, transaction);
  if (!manifest) {
    throw new AppError(`Media key ${mediaKey} has not been uploaded`, {
      reason: "media_missing",
      userMessage: `The ${kind} didn't reach the server. Try again.`,
    });
  }
}

/** Deletes the file unless a record uses it, and resolves to whether the key is now empty. */
export function removeMedia(mediaKey) {
  return deleteUnreferencedMedia(mediaKey, buildReferenceQuery(mediaKey));
}
