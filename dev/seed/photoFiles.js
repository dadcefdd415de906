import path from "node:path";

export const PHOTO_DIRECTORY = path.join(__dirname, "photos");
export const PHOTO_SIZE = { width: 900, height: 1200 };

export function getPhotoPath(sceneName) {
  return path.join(PHOTO_DIRECTORY, `${sceneName}.jpg`);
}
