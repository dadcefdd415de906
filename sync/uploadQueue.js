import { getRetryDelay, isPermanentError } from "./retryPolicy";
import { getSeparateUploads } from "./syncStatus";

const MAX_UPLOAD_ATTEMPT_COUNT = 5;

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
    const isDiscarded = await journal.completeUpload(upload);
    if (isDiscarded) {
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
