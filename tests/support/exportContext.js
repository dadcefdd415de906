import { randomUUID } from "node:crypto";
import unescape from "lodash/unescape";

import { createFakeFiles } from "../../dev/fakes/files";
import { getMediaFileKey } from "../../domain/media";
import { createMediaLocator } from "../../exports/mediaLocator";
import { createHttpMediaStore } from "../../services/firebase/mediaStore";
import { createFakePeripherals } from "./fakes/peripherals";

const UID = "inspector-1";

/** Resolves to the ExportContext of an offline device. Each stored file holds its own media key. */
export async function createOfflineExportContext(storedMediaKeys = []) {
  const volume = new Map();
  const files = {
    ...createFakeFiles({ volume, getRootUri: () => "file://", createId: randomUUID }),
    downloadFile: jest.fn().mockRejectedValue(new Error("Network request failed")),
  };
  for (const mediaKey of storedMediaKeys) {
    await files.writeBytes(getMediaFileKey(UID, mediaKey), new Uint8Array(Buffer.from(mediaKey)));
  }
  const auth = { getIdToken: async () => "token" };
  const mediaStore = createHttpMediaStore({ uid: UID, baseUrl: "/serveMedia", auth, files });
  return {
    ...createFakePeripherals(files),
    files,
    getTime: () => Date.parse("2027-01-14T15:00:00.000Z"),
    findMediaUri: createMediaLocator({ files, mediaStore, uid: UID }),
    reportProgress: jest.fn(),
    reportError: jest.fn(),
    listTemporaryUris: () => [...volume.keys()].filter((uri) => uri.includes("/cache/")),
  };
}

/** Returns the text that a reader sees in `html`, with one space between elements. */
export function getDocumentText(html) {
  const markup = html.slice(html.indexOf("<body>")).replace(/(<[^>]*>|\s)+/g, " ");
  return unescape(markup.replaceAll("&#x2F;", "/").replaceAll("&#x3D;", "="));
}
