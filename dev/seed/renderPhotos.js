// Renders each scene in photos/*.svg to the JPEG beside it. The JPEGs are committed so that
// seeding needs no browser. Run it with `npm run render:photos -w labbound-dev`.
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { launchChromium } from "../chromium";
import { getPhotoPath, PHOTO_DIRECTORY, PHOTO_SIZE } from "./photoFiles";

const JPEG_QUALITY = 62;

async function renderScene(page, fileName) {
  const svg = await readFile(path.join(PHOTO_DIRECTORY, fileName), "utf8");
  await page.locator("#scene").evaluate((element, markup) => {
    element.innerHTML = markup;
  }, svg);
  await page.screenshot({ path: getPhotoPath(path.parse(fileName).name), quality: JPEG_QUALITY });
}

async function renderPhotos() {
  const fileNames = await readdir(PHOTO_DIRECTORY);
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: PHOTO_SIZE });
    await page.setContent(await readFile(path.join(PHOTO_DIRECTORY, "page.html"), "utf8"));
    for (const fileName of fileNames.filter((name) => name.endsWith(".svg"))) {
      await renderScene(page, fileName);
    }
  } finally {
    await browser.close();
  }
}

renderPhotos();
