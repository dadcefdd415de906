import { warn as logWarning } from "firebase-functions/logger";
import { Buffer } from "node:buffer";

import { AppError } from "../../domain/errors";
import { getMediaMimeType, parseMediaKey, validateMediaFile } from "../../domain/media";
import { ALL_ROLES } from "../../domain/roles";
import { requireMember } from "../core/access";
import { auth } from "../core/firebase";
import { buildInvalidRequestError, buildNotFoundError } from "../core/rejections";
import { assertCanReadMedia, assertCanWriteMedia, removeMedia } from "./mediaAccess";
import { readMedia, writeMedia } from "./mediaStorage";

const HTTP_STATUSES_BY_CODE = {
  "invalid-argument": 400,
  unauthenticated: 401,
  "permission-denied": 403,
  "not-found": 404,
  "failed-precondition": 409,
};

async function authenticateRequest(request) {
  const idToken = request.get("Authorization")?.replace(/^Bearer /, "") ?? "";
  try {
    return await auth.verifyIdToken(idToken);
  } catch (cause) {
    logWarning("verifyIdToken rejected the ID token of a media request", cause);
    throw new AppError("The Authorization header has no valid ID token", {
      code: "unauthenticated",
      cause,
    });
  }
}

async function handleDownload({ member, mediaKey, response }) {
  await assertCanReadMedia(member, mediaKey);
  const bytes = await readMedia(mediaKey);
  if (!bytes) {
    throw buildNotFoundError("media", mediaKey);
  }
  response.set({ "Cache-Control": "no-store", "X-Content-Type-Options": "nosniff" });
  // A streamed response is limited to 10 MB, and a buffered one to 32 MB.
  response.type(getMediaMimeType(mediaKey)).send(bytes);
}

async function handleUpload({ member, mediaKey, request, response }) {
  assertCanWriteMedia(member, mediaKey);
  const bytes = request.rawBody ?? Buffer.alloc(0);
  const { kind } = parseMediaKey(mediaKey);
  const fileError = validateMediaFile({ kind, byteCount: bytes.length, headerBytes: bytes });
  if (fileError) {
    throw buildInvalidRequestError(`The body of ${bytes.length} bytes is invalid: ${fileError}`);
  }
  await writeMedia(mediaKey, bytes);
  response.sendStatus(204);
}

async function handleRemoval({ member, mediaKey, response }) {
  assertCanWriteMedia(member, mediaKey);
  const isRemoved = await removeMedia(mediaKey);
  if (!isRemoved) {
    throw new AppError(`A record references media key ${mediaKey}`, { reason: "media_locked" });
  }
  response.sendStatus(204);
}

const HANDLERS_BY_METHOD = new Map([
  ["GET", handleDownload],
  ["PUT", handleUpload],
  ["DELETE", handleRemoval],
]);

async function routeRequest(request, response) {
  const member = await requireMember(await authenticateRequest(request), ALL_ROLES);
  const handleMethod = HANDLERS_BY_METHOD.get(request.method);
  if (!handleMethod) {
    throw buildInvalidRequestError(`Method must be GET, PUT or DELETE, received ${request.method}`);
  }
  const mediaKey = request.query.key;
  if (!parseMediaKey(mediaKey)) {
    throw buildInvalidRequestError("The key parameter must be orgId/kind/uid/id");
  }
  await handleMethod({ member, mediaKey, request, response });
}

/** Serves GET, PUT and DELETE for the media key in the `key` query parameter. */
export async function handleMediaRequest(request, response) {
  try {
    await routeRequest(request, response);
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    const { code, reason, message } = error;
    response.status(HTTP_STATUSES_BY_CODE[code]).json({ reason, message });
  }
}
