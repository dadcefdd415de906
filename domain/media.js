import { formatByteCount } from "../utils/format";
import { isDocumentId } from "./documentIds";
import { MAX_PHOTO_BYTES, MAX_REPORT_FILE_BYTES, MAX_SIGNATURE_BYTES } from "./limits";

/** The number of leading bytes that `validateMediaFile` needs in `headerBytes`. */
export const MEDIA_HEADER_BYTE_COUNT = 8;

const FORMATS_BY_KIND = {
  photo: {
    name: "JPEG",
    mimeType: "image/jpeg",
    extension: "jpg",
    magicBytes: [0xff, 0xd8, 0xff],
    maxByteCount: MAX_PHOTO_BYTES,
  },
  signature: {
    name: "PNG",
    mimeType: "image/png",
    extension: "png",
    magicBytes: [0x89, 0x50, 0x4e, 0x47],
    maxByteCount: MAX_SIGNATURE_BYTES,
  },
  report: {
    name: "PDF",
    mimeType: "application/pdf",
    extension: "pdf",
    magicBytes: [0x25, 0x50, 0x44, 0x46, 0x2d],
    maxByteCount: MAX_REPORT_FILE_BYTES,
  },
};

const MEDIA_KINDS = Object.keys(FORMATS_BY_KIND);

/** `kind` is photo, signature or report, and `uid` is the uploader. */
export function buildMediaKey({ orgId, kind, uid, id }) {
  return [orgId, kind, uid, id].join("/");
}

/** Returns `{ orgId, kind, uid, id }`, or null when `mediaKey` is malformed. */
export function parseMediaKey(mediaKey) {
  const segments = typeof mediaKey === "string" ? mediaKey.split("/") : [];
  if (segments.length !== 4 || !segments.every(isDocumentId)) {
    return null;
  }
  const [orgId, kind, uid, id] = segments;
  return MEDIA_KINDS.includes(kind) ? { orgId, kind, uid, id } : null;
}

function requireMediaKeyParts(mediaKey) {
  const keyParts = parseMediaKey(mediaKey);
  if (keyParts === null) {
    throw new RangeError(`mediaKey must be orgId/kind/uid/id, received ${mediaKey}`);
  }
  return keyParts;
}

export function getMediaMimeType(mediaKey) {
  const { kind } = requireMediaKeyParts(mediaKey);
  return FORMATS_BY_KIND[kind].mimeType;
}

/** Returns the path of the copy that account `uid` stores, relative to the document directory. */
export function getMediaFileKey(uid, mediaKey) {
  const { kind, uid: uploaderUid, id } = requireMediaKeyParts(mediaKey);
  return `${uid}/media/${uploaderUid}.${id}.${FORMATS_BY_KIND[kind].extension}`;
}

/** Returns the message for a file that cannot be stored as `kind`, or null when it is valid. */
export function validateMediaFile({ kind, byteCount, headerBytes }) {
  const { name, magicBytes, maxByteCount } = FORMATS_BY_KIND[kind];
  if (byteCount === 0) {
    return `This file is empty. Choose another ${name}.`;
  }
  if (byteCount > maxByteCount) {
    return `This file is larger than ${formatByteCount(maxByteCount)}. Choose a smaller ${name}.`;
  }
  const hasMagicBytes = magicBytes.every((byte, index) => headerBytes[index] === byte);
  return hasMagicBytes ? null : `This file isn't a ${name}. Choose a ${name} file.`;
}
