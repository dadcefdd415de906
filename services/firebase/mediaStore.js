import { AppError } from "../../domain/errors";
import { getMediaFileKey } from "../../domain/media";

const REJECTIONS_BY_STATUS = new Map([
  [
    400,
    {
      code: "invalid-argument",
      reason: "invalid_media",
      userMessage: "This file is damaged or too large to upload.",
    },
  ],
  [401, { code: "unauthenticated" }],
  [403, { code: "permission-denied", reason: "not_allowed" }],
  [404, { code: "not-found", userMessage: "This file hasn't been uploaded yet. Try again later." }],
  [
    409,
    {
      code: "failed-precondition",
      reason: "media_locked",
      userMessage: "This file is part of a record and can't be changed.",
    },
  ],
]);

/**
 * Returns the MediaStore of account `uid`. `baseUrl` is the URL of the serveMedia function.
 * This is the only module on the device that knows where media bytes are stored.
 */
export function createHttpMediaStore({ uid, baseUrl, auth, files }) {
  const activeDownloads = new Map();

  async function sendRequest(key, transferData) {
    const url = `${baseUrl}?key=${encodeURIComponent(key)}`;
    const headers = { Authorization: `Bearer ${await auth.getIdToken()}` };
    const { status } = await transferData({ url, headers }).catch((cause) => {
      if (cause instanceof AppError) {
        throw cause;
      }
      throw new AppError(`Request for media key ${key} failed`, { code: "unavailable", cause });
    });
    if (status < 200 || status >= 300) {
      const options = REJECTIONS_BY_STATUS.get(status) ?? { code: "unavailable" };
      throw new AppError(`serveMedia returned status ${status} for key ${key}`, options);
    }
  }

  function downloadOnce(key, fileKey) {
    if (!activeDownloads.has(key)) {
      const download = sendRequest(key, (request) => files.downloadFile(request, fileKey));
      const trackedDownload = download.finally(() => activeDownloads.delete(key));
      activeDownloads.set(key, trackedDownload);
    }
    return activeDownloads.get(key);
  }

  async function put(key, localUri, mime) {
    await sendRequest(key, ({ url, headers }) =>
      files.uploadFile(localUri, { url, headers: { ...headers, "Content-Type": mime } }),
    );
  }

  /** Resolves to the URI of a local file, which stays available offline after one download. */
  async function getUrl(key) {
    const fileKey = getMediaFileKey(uid, key);
    if (!(await files.hasFile(fileKey))) {
      await downloadOnce(key, fileKey);
    }
    return files.getUri(fileKey);
  }

  async function remove(key) {
    await sendRequest(key, ({ url, headers }) => fetch(url, { method: "DELETE", headers }));
    await files.removeFile(getMediaFileKey(uid, key));
  }

  return { put, getUrl, remove };
}
