import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { reserveTemporaryFile } from "./temporaryFiles";

/** Shares a copy called `fileName`, since the recipient sees the name that the file has on disk. */
async function shareFile(uri, { mimeType, fileName }) {
  const namedCopy = reserveTemporaryFile(fileName);
  await new File(uri).copy(namedCopy);
  await shareAsync(namedCopy.uri, { mimeType, dialogTitle: namedCopy.name });
}

async function shareText(text) {
  await Share.share({ message: text });
}

export const sharing = { shareFile, shareText };
