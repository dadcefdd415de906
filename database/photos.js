import pick from "lodash/pick";

import { AppError } from "../domain/errors";
import { MAX_PHOTOS_PER_INSPECTION } from "../domain/limits";
import { buildMediaKey, getMediaFileKey } from "../domain/media";
import { validateCaption } from "../domain/photos";
import { assertNoErrors, trimToNull } from "../domain/validation";
import { formatCount } from "../utils/format";

const CAPTURE_FIELDS = ["id", "inspectionId", "sampleId", "takenAt", "lat", "lng"];

export function assertCanAddPhoto(photoCount) {
  if (photoCount >= MAX_PHOTOS_PER_INSPECTION) {
    const limitText = formatCount(MAX_PHOTOS_PER_INSPECTION, "photo");
    throw new AppError(
      `photoCount must be below ${MAX_PHOTOS_PER_INSPECTION}, received ${photoCount}`,
      {
        code: "resource-exhausted",
        userMessage: `An inspection holds at most ${limitText}. Delete one to take another.`,
      },
    );
  }
}

/** Stores the watermarked `image` of `capture` as a photo and queues its upload. Idempotent. */
export async function savePhoto(database, files, { capture, image }) {
  const { uid, orgId } = database;
  await database.loadChildRows("photos", capture.inspectionId);
  if (database.getRow("photos", capture.id)) {
    return;
  }
  const remoteKey = buildMediaKey({ orgId, kind: "photo", uid, id: capture.id });
  const fileKey = getMediaFileKey(uid, remoteKey);
  // An existing file may be uploaded already, and the server rejects different bytes.
  if (!(await files.hasFile(fileKey))) {
    await files.importFile(image.uri, fileKey);
  }
  await database.createRow("photos", {
    ...pick(capture, CAPTURE_FIELDS),
    remoteKey,
    caption: null,
    width: image.width,
    height: image.height,
  });
}

export async function saveCaption(database, photoId, caption) {
  assertNoErrors(validateCaption({ caption }));
  await database.updateRow("photos", photoId, { caption: trimToNull(caption) });
}

export function deletePhoto(database, photoId) {
  return database.deleteRow("photos", photoId);
}
