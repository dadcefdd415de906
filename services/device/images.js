import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { captureRef } from "react-native-view-shot";

const CAPTURE_QUALITY = 0.95;

/** Saves an upright JPEG copy in the cache whose longer edge is at most `maxEdge` pixels. */
async function resizeImage(uri, { maxEdge, quality }) {
  // Each of these holds a native bitmap that garbage collection would free too late.
  const nativeObjects = [];

  async function renderImage(context) {
    nativeObjects.push(context);
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return image;
  }

  try {
    // Decoding first gives the size after EXIF rotation.
    let image = await renderImage(ImageManipulator.manipulate(uri));
    const scale = maxEdge / Math.max(image.width, image.height);
    if (scale < 1) {
      const size = {
        width: Math.round(image.width * scale),
        height: Math.round(image.height * scale),
      };
      image = await renderImage(ImageManipulator.manipulate(image).resize(size));
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/**
 * Saves a view as an image of its layout size times the pixel ratio. No size is passed, because
 * view-shot reads it as points on iOS and as pixels on Android. `format` is "jpg" or "png".
 */
async function captureView(viewRef, { format }) {
  // On iOS, only `useRenderInContext` draws a view that is off-screen or larger than the screen.
  const path = await captureRef(viewRef, {
    format,
    quality: CAPTURE_QUALITY,
    result: "tmpfile",
    useRenderInContext: true,
  });
  return path.startsWith("file://") ? path : `file://${path}`;
}

export const images = { resizeImage, captureView };
