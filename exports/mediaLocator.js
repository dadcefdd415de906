import { getMediaFileKey } from "../domain/media";

const OFFLINE_ERROR_CODES = ["unavailable", "deadline-exceeded", "unauthenticated"];

/**
 * Returns `findMediaUri(mediaKey)`, which resolves to a local file, downloaded if necessary, or to
 * null when the file is unavailable. After one connection failure it tries no further download, so
 * that an offline export does not wait for a timeout on every photo.
 */
export function createMediaLocator({ files, mediaStore, uid }) {
  let isOffline = false;

  return async function findMediaUri(mediaKey) {
    if (isOffline && !(await files.hasFile(getMediaFileKey(uid, mediaKey)))) {
      return null;
    }
    try {
      return await mediaStore.getUrl(mediaKey);
    } catch (error) {
      if (OFFLINE_ERROR_CODES.includes(error.code)) {
        isOffline = true;
      } else if (error.code !== "not-found") {
        throw error;
      }
      return null;
    }
  };
}
