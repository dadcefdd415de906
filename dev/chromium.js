import { chromium } from "playwright-core";
import which from "which";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromiumPath() {
  const installedPaths = COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? installedPaths.find(Boolean);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none"],
  });
}
