import orderBy from "lodash/orderBy";
import unionBy from "lodash/unionBy";
import { useMemo } from "react";

import { useCaptureQueue } from "../context/CaptureQueueContext";
import { deletePhoto, saveCaption } from "../database/photos";
import { useDatabase } from "./useDatabase";
import { useChildRows } from "./useRows";

/** Returns the saved photos, newest first: those of `sampleId`, or all without it. */
export function usePhotos(inspectionId, sampleId) {
  const { rows, isLoading } = useChildRows("photos", inspectionId);
  const photos = useMemo(() => {
    const matchingRows = sampleId ? rows.filter((row) => row.sampleId === sampleId) : rows;
    return orderBy(matchingRows, "takenAt", "desc");
  }, [rows, sampleId]);
  return { photos, isLoading };
}

/** Like usePhotos, but `items` also has the captures in progress, which have no `remoteKey`. */
export function usePhotoItems(inspectionId, sampleId) {
  const { photos, isLoading } = usePhotos(inspectionId, sampleId);
  const { captures } = useCaptureQueue();
  const items = useMemo(() => {
    const matchingCaptures = captures.filter((capture) =>
      sampleId ? capture.sampleId === sampleId : capture.inspectionId === inspectionId,
    );
    return orderBy(unionBy(photos, matchingCaptures, "id"), "takenAt", "desc");
  }, [photos, captures, inspectionId, sampleId]);
  return { items, isLoading };
}

export function usePhotoActions() {
  const database = useDatabase();
  return {
    saveCaption: (photoId, caption) => saveCaption(database, photoId, caption),
    deletePhoto: (photoId) => deletePhoto(database, photoId),
  };
}
