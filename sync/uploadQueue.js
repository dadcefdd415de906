import { AppError } from "../domain/errors";
import { getMediaFileKey, getMediaMimeType } from "../domain/media";
import { getRetryDelay, isPermanentError } from "./retryPolicy";
import { getSeparateUploads } from "./syncStatus";

const MAX_UPLOAD_ATTEMPT_COUNT = 5;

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

/** Uploads photos one at a time. `onRetryDue` is called when the backoff of a photo has elapsed. */
export function createUploadQueue(dependencies) {
  const { database, journal, connection, puller, timers, uploadFile } = dependencies;
  const retryTimersByMediaKey = new Map();

  function delayUpload(upload) {
    const timer = timers.setTimeout(
      () => {
        retryTimersByMediaKey.delete(upload.id);
        dependencies.onRetryDue();
      },
      getRetryDelay(upload.attempts + 1),
    );
    retryTimersByMediaKey.set(upload.id, timer);
  }

  function clearDelays() {
    retryTimersByMediaKey.forEach((timer) => timers.clearTimeout(timer));
    retryTimersByMediaKey.clear();
  }

  // A file follows its row, because the server removes a photo's bytes only through that row.
  function findNextUpload() {
    const uploads = getSeparateUploads(database.getUnsentWork());
    return uploads.find(({ id, isFailed }) => !isFailed && !retryTimersByMediaKey.has(id));
  }

  async function recordAttempt(upload, error) {
    if (isPermanentError(error)) {
      await journal.recordUploadFailure(upload, error, true);
      return;
    }
    // A failure counts as an attempt only while the server responds to other requests.
    if (!connection.canSend()) {
      throw error;
    }
    await puller.fetchChanges(["photos"]);
    const isFailed = upload.attempts + 1 >= MAX_UPLOAD_ATTEMPT_COUNT;
    await journal.recordUploadFailure(upload, error, isFailed);
    if (!isFailed) {
      delayUpload(upload);
    }
  }

  async function uploadPhoto(upload) {
    try {
      await uploadFile(upload.id);
    } catch (error) {
      await recordAttempt(upload, error);
      return;
    }
    const isDeleted = await journal.completeUpload(upload);
    if (isDeleted) {
      // The server's trigger may have handled the tombstone before these bytes arrived.
      await connection.runRequest(() => dependencies.mediaStore.remove(upload.id));
    }
  }

  async function uploadPhotos() {
    while (connection.canSend()) {
      // Commands upload signatures and reports, which have priority over photos.
      await dependencies.waitForCommands();
      const upload = findNextUpload();
      if (!upload) {
        return;
      }
      await uploadPhoto(upload);
    }
  }

  return { uploadPhotos, clearDelays };
}
