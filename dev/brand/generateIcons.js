// Writes the app's icon files to assets/ from the brand mark. Run it with `npm run icons`.
import { LIGHT_THEME } from "../../styles/palettes";
import { buildBrandMarkSvg } from "../../utils/brandMark";
import { launchChromium } from "../chromium";

const { brandTile, onBrand } = LIGHT_THEME.colors;

// Android masks an adaptive icon to its central 61 %, so the mark is smaller there.
const ICONS = [
  { fileName: "icon.png", size: 1024, markRatio: 0.68, background: brandTile },
  { fileName: "adaptive-icon.png", size: 1024, markRatio: 0.48 },
  { fileName: "monochrome-icon.png", size: 1024, markRatio: 0.48 },
  { fileName: "notification-icon.png", size: 96, markRatio: 0.96 },
  { fileName: "splash-icon.png", size: 1024, markRatio: 0.7 },
];

async function writeIcon(page, { fileName, size, markRatio, background = "transparent" }) {
  const mark = buildBrandMarkSvg({ size: size * markRatio, color: onBrand });
  const bodyStyle = `margin:0;height:100vh;display:grid;place-items:center;background:${background}`;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="${bodyStyle}">${mark}</body>`);
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
}

async function generateIcons() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await writeIcon(page, icon);
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
