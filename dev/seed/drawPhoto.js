import { createCanvas, GlobalFonts, loadImage } from "@napi-rs/canvas";
import path from "node:path";

import { LIGHT_THEME } from "../../styles/palettes";
import { getPhotoPath, PHOTO_SIZE } from "./photoFiles";

const JPEG_QUALITY = 62;
// The proportions are those of components/photos/Watermark.js.
const FONT_SIZE = PHOTO_SIZE.width / 32;
const LINE_HEIGHT = FONT_SIZE * 1.45;
const MARGIN = FONT_SIZE * 0.8;
const VERTICAL_PADDING = FONT_SIZE * 0.6;

GlobalFonts.registerFromPath(
  path.join(__dirname, "../../assets/fonts/Inter_500Medium.ttf"),
  "Watermark",
);

function drawWatermark(context, lines) {
  context.font = `${FONT_SIZE}px Watermark`;
  const textWidth = Math.max(...lines.map((line) => context.measureText(line).width));
  const boxHeight = lines.length * LINE_HEIGHT + 2 * VERTICAL_PADDING;
  const boxTop = PHOTO_SIZE.height - MARGIN - boxHeight;

  context.fillStyle = LIGHT_THEME.colors.mediaScrim;
  context.roundRect(MARGIN, boxTop, textWidth + 2 * MARGIN, boxHeight, FONT_SIZE / 2);
  context.fill();

  context.fillStyle = LIGHT_THEME.colors.onMedia;
  context.textBaseline = "middle";
  lines.forEach((line, index) => {
    context.fillText(line, 2 * MARGIN, boxTop + VERTICAL_PADDING + (index + 0.5) * LINE_HEIGHT);
  });
}

/** Resolves to the JPEG bytes of the scene called `sceneName`, stamped with `watermarkLines`. */
export async function drawPhoto(sceneName, watermarkLines) {
  const canvas = createCanvas(PHOTO_SIZE.width, PHOTO_SIZE.height);
  const context = canvas.getContext("2d");
  context.drawImage(await loadImage(getPhotoPath(sceneName)), 0, 0);
  drawWatermark(context, watermarkLines);
  return canvas.encode("jpeg", JPEG_QUALITY);
}
