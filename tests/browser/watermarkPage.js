// Runs in Chromium: stamps a drawn picture with the app's own component.
import { createRoot } from "react-dom/client";

import PhotoStamper from "../../components/photos/PhotoStamper";
import { ServicesContext } from "../../context/ServicesContext";
import { CAMERA_SCENE_URI } from "../../dev/preview/fakes/cameraScene";
import { createBrowserImages, createCanvas } from "../../dev/preview/fakes/images";

// JPEG compression changes a channel by less than this.
const MIN_CHANGE = 60;
const MIN_TEXT_BRIGHTNESS = 240;

const files = {
  readBytes: async (uri) => (await fetch(uri)).arrayBuffer(),
  writeTemporaryBytes: async (fileName, bytes) =>
    URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" })),
  removeTemporaryFile: async () => {},
};

async function drawImage(uri, { width, height }) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const context = createCanvas(width, height).getContext("2d");
  context.drawImage(await createImageBitmap(image), 0, 0, width, height);
  return context;
}

async function readPixels(uri, size) {
  return (await drawImage(uri, size)).getImageData(0, 0, size.width, size.height).data;
}

/** Returns the bounds of the changed pixels as fractions of the image, and the white pixel count. */
async function measureStamp(pictureUri, image) {
  const originalPixels = await readPixels(pictureUri, image);
  const stampedPixels = await readPixels(image.uri, image);
  const bounds = { left: 1, top: 1, right: 0, bottom: 0 };
  let textPixelCount = 0;

  for (let index = 0; index < image.width * image.height; index++) {
    const green = stampedPixels[index * 4 + 1];
    if (Math.abs(green - originalPixels[index * 4 + 1]) > MIN_CHANGE) {
      const x = (index % image.width) / image.width;
      const y = Math.floor(index / image.width) / image.height;
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.bottom = Math.max(bounds.bottom, y);
      textPixelCount += Number(green > MIN_TEXT_BRIGHTNESS);
    }
  }
  return { bounds, textPixelCount };
}

window.stampPicture = async function stampPicture({ size, watermarkLines }) {
  const imageUri = (await drawImage(CAMERA_SCENE_URI, size)).canvas.toDataURL("image/jpeg");
  const image = await new Promise((resolve, reject) => {
    createRoot(document.getElementById("root")).render(
      <ServicesContext value={{ files, images: createBrowserImages(files) }}>
        <PhotoStamper capture={{ imageUri, watermarkLines }} onStamped={resolve} onError={reject} />
      </ServicesContext>,
    );
  });
  const bytes = [...new Uint8Array(await files.readBytes(image.uri))];
  return { ...image, ...(await measureStamp(imageUri, image)), bytes };
};
