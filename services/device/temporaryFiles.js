import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { buildSafeName } from "../../utils/fileNames";

const EXTENSION_PATTERN = /\.\w+$/;

function getTemporaryDirectory() {
  return new Directory(Paths.cache, "temporary");
}

/** Returns a File that does not exist yet, in a new cache directory so that it keeps its name. */
export function reserveTemporaryFile(fileName) {
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  directory.create({ intermediates: true });
  const baseName = buildSafeName([fileName.replace(EXTENSION_PATTERN, "")]) || "Labbound";
  const extension = fileName.match(EXTENSION_PATTERN)?.[0] ?? "";
  return new File(directory, baseName + extension);
}

/** Call this only at start-up: another app may read a shared file after the share sheet closes. */
export async function clearTemporaryFiles() {
  const directory = getTemporaryDirectory();
  if (directory.exists) {
    directory.delete();
  }
}
