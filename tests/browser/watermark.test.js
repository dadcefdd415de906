import { build } from "esbuild";
import { readFileSync } from "node:fs";

import { buildWatermarkLines } from "../../domain/watermark";
import { openPage, saveTestOutput } from "../support/browser";

const TIME = Date.parse("2027-01-08T15:14:32Z");
const WATERMARK_LINES = buildWatermarkLines({
  time: TIME,
  fix: { lat: 40.7128, lng: -74.006, accuracyMeters: 4, time: TIME },
  inspectionNumber: "270108-A301",
  sampleCode: "270108-A301-03",
});

const FONT_BASE64 = readFileSync("assets/fonts/Inter_500Medium.ttf", "base64");
const PAGE_HTML = `
  <style>@font-face { font-family: Inter_500Medium; src: url(data:font/ttf;base64,${FONT_BASE64}) }</style>
  <div id="root"></div>`;

let pageScript;

beforeAll(async () => {
  const { outputFiles } = await build({
    entryPoints: ["tests/browser/watermarkPage.js"],
    bundle: true,
    write: false,
    jsx: "automatic",
    loader: { ".js": "jsx" },
    alias: { "react-native": "react-native-web" },
  });
  pageScript = outputFiles[0].text;
});

describe.each([
  { name: "portrait", pixelRatio: 3, size: { width: 3024, height: 4032 } },
  { name: "landscape", pixelRatio: 2, size: { width: 4032, height: 3024 } },
])("a $name picture at pixel ratio $pixelRatio", ({ name, pixelRatio, size }) => {
  let photo;

  beforeAll(async () => {
    const page = await openPage({ deviceScaleFactor: pixelRatio });
    await page.setContent(PAGE_HTML);
    await page.evaluate(() => document.fonts.load("16px Inter_500Medium"));
    await page.addScriptTag({ content: pageScript });
    photo = await page.evaluate((picture) => window.stampPicture(picture), {
      size,
      watermarkLines: WATERMARK_LINES,
    });
    saveTestOutput(`watermark-${name}.jpg`, Buffer.from(photo.bytes));
  });

  test("becomes a JPEG whose longer edge is 2048 pixels", () => {
    expect(photo.bytes.slice(0, 3)).toEqual([0xff, 0xd8, 0xff]);
    expect(Math.max(photo.width, photo.height)).toBe(2048);
  });

  test("preserves its aspect ratio", () => {
    expect(photo.width / photo.height).toBeCloseTo(size.width / size.height, 2);
  });

  test("changes only in its bottom-left corner", () => {
    expect(photo.bounds.left).toBeLessThan(0.05);
    expect(photo.bounds.bottom).toBeGreaterThan(0.95);
    expect(photo.bounds.right).toBeLessThan(0.7);
    expect(photo.bounds.top).toBeGreaterThan(0.7);
  });

  test("has white text in its pixels", () => {
    expect(photo.textPixelCount).toBeGreaterThan(10_000);
  });
});
