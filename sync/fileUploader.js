import { AppError } from "../domain/errors";
import { getMediaFileKey, getMediaMimeType } from "../domain/media";

const UPLOAD_TIMEOUT_MS = 15 * 60_000;

/** Returns `uploadFile(mediaKey)`, which sends the local file of `mediaKey` to the media store. */
export function createFileUploader({ services, connection, mediaStore, uid }) {
  return async function uploadFile(mediaKey) {
    const fileKey = getMediaFileKey(uid, mediaKey);
    if (!(await services.files.hasFile(fileKey))) {
      throw new AppError(`File ${fileKey} does not exist`, {
        reason: "file_missing",
        userMessage: "The file to upload is no longer on this phone.",
      });
    }
    // The URI is resolved at each attempt, because an app update can move the document directory.
    const uri = services.files.getUri(fileKey);
    const putFile = () => mediaStore.put(mediaKey, uri, getMediaMimeType(mediaKey));
    await connection.runRequest(putFile, UPLOAD_TIMEOUT_MS);
  };
}
