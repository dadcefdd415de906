import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useCaptureQueue } from "../context/CaptureQueueContext";
import { useServices } from "../context/ServicesContext";
import { buildCapture } from "../database/photoCaptures";
import { assertCanAddPhoto } from "../database/photos";
import { AppError } from "../domain/errors";

async function readPicture(cameraView) {
  try {
    return await cameraView.takePicture();
  } catch (cause) {
    throw new AppError(`takePicture failed: ${cause.message}`, {
      userMessage: "The camera couldn't take the photo. Try again.",
      cause,
      isUnexpected: true,
    });
  }
}

/**
 * Takes a picture and holds it for review. The picture is stored before the review begins, so
 * everything except `retakePhoto` keeps it, including leaving the screen and termination.
 */
export function useShutter({ cameraRef, inspection, sample, fix, photoCount }) {
  const navigation = useNavigation();
  const { createId, getTime, haptics } = useServices();
  const { captures, addCapture, deferCapture, discardCapture } = useCaptureQueue();
  const [captureId, setCaptureId] = useState(null);
  const pendingCaptureRef = useRef(null);
  const reviewedCapture = captures.find((capture) => capture.id === captureId) ?? null;
  const isBusy = captureId !== null && !reviewedCapture;

  useEffect(() => deferCapture(captureId), [deferCapture, captureId]);

  // Unmounting the camera would cancel the exposure.
  usePreventRemove(isBusy, async ({ data }) => {
    await Promise.allSettled([pendingCaptureRef.current]);
    navigation.dispatch(data.action);
  });

  async function storePicture(capture) {
    try {
      const picture = await readPicture(cameraRef.current);
      await addCapture(capture, picture.uri);
    } catch (error) {
      setCaptureId(null);
      throw error;
    }
  }

  function takePhoto() {
    assertCanAddPhoto(photoCount);
    haptics.notifySelection();
    const capture = buildCapture({ id: createId(), time: getTime(), fix, inspection, sample });
    setCaptureId(capture.id);
    pendingCaptureRef.current = storePicture(capture);
    return pendingCaptureRef.current;
  }

  async function retakePhoto() {
    await discardCapture(captureId);
    setCaptureId(null);
  }

  return { reviewedCapture, isBusy, takePhoto, retakePhoto, keepPhoto: () => setCaptureId(null) };
}
