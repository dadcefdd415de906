import memoize from "lodash/memoize";
import { PNG } from "pngjs";

const WIDTH = 600;
const HEIGHT = 200;
const MARGIN = 50;
const BASELINE_Y = 130;
const PEN_RADIUS = 2;
const STEPS_PER_LETTER = 400;
const SLANT = 0.35;
const INK_COLOR = [18, 35, 63];

// Each letter is one cursive loop. A negative height is a descender.
function getLoopSize(letter) {
  if (/[A-Z]/.test(letter)) {
    return { height: 100, width: 34 };
  }
  if (/[bdfhklt]/.test(letter)) {
    return { height: 72, width: 17 };
  }
  if (/[gjpqy]/.test(letter)) {
    return { height: -52, width: 18 };
  }
  const variation = letter.charCodeAt(0) % 5;
  return { height: 20 + variation * 4, width: 6 + variation * 3 };
}

function drawPenPoint(image, penX, penY) {
  for (let y = Math.floor(penY - PEN_RADIUS); y <= penY + PEN_RADIUS + 1; y += 1) {
    for (let x = Math.floor(penX - PEN_RADIUS); x <= penX + PEN_RADIUS + 1; x += 1) {
      const coverage = Math.min(1, PEN_RADIUS + 0.5 - Math.hypot(x - penX, y - penY));
      const offset = (y * WIDTH + x) * 4;
      const alpha = Math.max(image.data[offset + 3], coverage * 255);
      image.data.set([...INK_COLOR, alpha], offset);
    }
  }
}

/** Returns PNG bytes of a cursive line whose loops follow the letters of `name`. */
export const drawSignature = memoize((name) => {
  const image = new PNG({ width: WIDTH, height: HEIGHT });
  const letterWidth = (WIDTH - 2 * MARGIN) / name.length;
  for (const [index, letter] of [...name].entries()) {
    if (letter === " ") {
      continue;
    }
    const { height, width } = getLoopSize(letter);
    for (let step = 0; step < STEPS_PER_LETTER; step += 1) {
      const progress = step / STEPS_PER_LETTER;
      const rise = height * Math.sin(Math.PI * progress) ** 2;
      const advance = (index + progress) * letterWidth;
      const loopOffset = width * Math.sin(2 * Math.PI * progress);
      drawPenPoint(image, MARGIN + advance + loopOffset + rise * SLANT, BASELINE_Y - rise);
    }
  }
  return PNG.sync.write(image);
});
