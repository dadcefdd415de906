import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

const MAX_BASE_NAME_LENGTH = 60;
// Path separators, control characters, and characters that a file system or a file URI rejects.
const UNSAFE_CHARACTERS = /[\u0000-\u001f/\\:*?"<>|%#^`[\]{}]+/g;

function getTemporaryDirectory() {
  return new Directory(Paths.cache, "temporary");
}

function sanitizeFileName(fileName) {
  const { name, ext } = Paths.parse(fileName.replace(UNSAFE_CHARACTERS, "-"));
  const baseName = [...name.replace(/^[.\s-]+/, "")].slice(0, MAX_BASE_NAME_LENGTH).join("");
  return `${baseName.trim() || "Labbound"}${ext}`;
}

/** Returns a File that does not exist yet, in a new cache directory so that it keeps its name. */
export function reserveTemporaryFile(fileName) {
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, sanitizeFileName(fileName));
}

/** Call this only at start-up: another app may read a shared file after the share sheet closes. */
export async function clearTemporaryFiles() {
  const directory = getTemporaryDirectory();
  if (directory.exists) {
    directory.delete();
  }
}
