import { getDocumentAsync } from "expo-document-picker";

import { files } from "./files";

/** Resolves to a copy in the cache directory, or to null when the user cancels. */
async function pickFile({ mimeTypes }) {
  const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  if (result.canceled) {
    return null;
  }
  const [{ uri, name }] = result.assets;
  // The picker's own `size` is optional, so the copy is measured.
  return { uri, name, byteCount: await files.getByteCount(uri) };
}

export const documentPicker = { pickFile };
