import { AppError } from "../../domain/errors";
import { getMediaFileKey } from "../../domain/media";

const STORE_DIRECTORY = "fake-media-store";

/**
 * Returns a MediaStore that keeps every file in this device's document directory. It needs no
 * server, and so cannot carry a file to another device.
 */
export function createFakeMediaStore({ files }) {
  const getFileKey = (key) => getMediaFileKey(STORE_DIRECTORY, key);

  async function put(key, localUri) {
    const fileKey = getFileKey(key);
    const base64 = await files.readBase64(localUri);
    if (!(await files.hasFile(fileKey))) {
      await files.writeBase64(fileKey, base64);
      return;
    }
    if (base64 !== (await files.readBase64(files.getUri(fileKey)))) {
      throw new AppError(`Media key ${key} holds other bytes`, { reason: "media_locked" });
    }
  }

  async function getUrl(key) {
    const fileKey = getFileKey(key);
    if (!(await files.hasFile(fileKey))) {
      throw new AppError(`Media key ${key} is not stored`, { code: "not-found" });
    }
    return files.getUri(fileKey);
  }

  async function remove(key) {
    await files.removeFile(getFileKey(key));
  }

  return { put, getUrl, remove };
}
