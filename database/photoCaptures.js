// A capture is a picture that has no watermark yet. It is stored from the moment of the shutter
// until its photo is saved, as an image file with a JSON file beside it.
import { strToU8 } from "fflate";
import sortBy from "lodash/sortBy";

import { buildWatermarkLines, getUsableFix } from "../domain/watermark";

/** Freezes the values of the watermark and photo row. `sample` is `{ id, sampleCode }` or null. */
export function buildCapture({ id, time, fix, inspection, sample }) {
  const usableFix = getUsableFix(fix, time);
  return {
    id,
    inspectionId: inspection.id,
    sampleId: sample?.id ?? null,
    takenAt: new Date(time).toISOString(),
    lat: usableFix?.lat ?? null,
    lng: usableFix?.lng ?? null,
    watermarkLines: buildWatermarkLines({
      time,
      fix,
      inspectionNumber: inspection.number,
      sampleCode: sample?.sampleCode,
    }),
  };
}

export function createCaptureStore({ uid, files, reportError }) {
  const directoryKey = `${uid}/media/captures`;
  const getImageKey = (captureId) => `${directoryKey}/${captureId}.jpg`;
  const getDetailsKey = (captureId) => `${directoryKey}/${captureId}.json`;

  function addImageUri(capture) {
    return { ...capture, imageUri: files.getUri(getImageKey(capture.id)) };
  }

  async function saveCapture(capture, pictureUri) {
    await files.importFile(pictureUri, getImageKey(capture.id));
    await files.writeBytes(getDetailsKey(capture.id), strToU8(JSON.stringify(capture)));
    files.removeTemporaryFile(pictureUri).catch(reportError);
    return addImageUri(capture);
  }

  async function removeCapture(captureId) {
    await files.removeFile(getDetailsKey(captureId));
    await files.removeFile(getImageKey(captureId));
  }

  /** Returns the stored captures, oldest first. One that is unreadable does not hide the others. */
  async function loadCaptures() {
    const storedFiles = await files.listFiles(directoryKey);
    const captures = [];
    for (const { key } of storedFiles.filter((file) => file.key.endsWith(".json"))) {
      try {
        captures.push(addImageUri(JSON.parse(await files.readText(files.getUri(key)))));
      } catch (error) {
        reportError(error);
      }
    }
    return sortBy(captures, "takenAt");
  }

  return { saveCapture, removeCapture, loadCaptures };
}
