import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { MAX_PHOTO_EDGE_PIXELS } from "../../domain/limits";
import { waitForNextFrame } from "../../utils/waitForNextFrame";
import WatermarkedPhoto from "./WatermarkedPhoto";

const INTERMEDIATE_OPTIONS = { maxEdge: MAX_PHOTO_EDGE_PIXELS, quality: 0.95 };
const FINAL_OPTIONS = { maxEdge: MAX_PHOTO_EDGE_PIXELS, quality: 0.8 };
const LOAD_TIMEOUT_MS = 30_000;

/**
 * Draws the watermark into the pixels of one `capture`. It calls `onStamped(image)`, whose file
 * exists until that call settles, or `onError(error)`. Mount one for each capture, with a key.
 */
export default function PhotoStamper({ capture, onStamped, onError }) {
  const { files, images, reportError } = useServices();
  const viewRef = useRef(null);
  const [photoProps, setPhotoProps] = useState(null);

  async function renderPhoto(image) {
    await new Promise((resolve, reject) => {
      const handleError = () => reject(new Error(`The image at ${image.uri} could not be loaded`));
      setPhotoProps({ image, onLoad: () => resolve(), onError: handleError });
    });
    // `onLoad` fires when the image is decoded, which is before it is drawn.
    await waitForNextFrame();
  }

  const stampCapture = useEffectEvent(async () => {
    const temporaryUris = [];
    try {
      const resizedImage = await images.resizeImage(capture.imageUri, INTERMEDIATE_OPTIONS);
      temporaryUris.push(resizedImage.uri);
      await renderPhoto(resizedImage);
      const capturedUri = await images.captureView(viewRef, { format: "jpg" });
      temporaryUris.push(capturedUri);
      // Layout rounding can add a pixel, so the limit is applied again.
      const stampedImage = await images.resizeImage(capturedUri, FINAL_OPTIONS);
      temporaryUris.push(stampedImage.uri);
      await onStamped(stampedImage);
    } catch (error) {
      onError(error);
    }
    temporaryUris.forEach((uri) => files.removeTemporaryFile(uri).catch(reportError));
  });

  useEffect(() => {
    stampCapture();
  }, []);

  // An image that never reports its load would otherwise block every later capture.
  useEffect(() => {
    const timer = photoProps && setTimeout(photoProps.onError, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [photoProps]);

  return (
    photoProps && <WatermarkedPhoto ref={viewRef} lines={capture.watermarkLines} {...photoProps} />
  );
}
