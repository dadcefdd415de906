import { strFromU8, strToU8 } from "fflate";

const IS_LATIN1 = true;

/**
 * The `files` service over a `volume` that stores bytes by URI. The volume has the methods get,
 * set, delete and keys of a Map, and they may be asynchronous.
 */
export function createFakeFiles({ volume, getRootUri, createId }) {
  function getUri(key) {
    return `${getRootUri()}/documents/${key}`;
  }

  async function readBytes(uri, maxByteCount) {
    const bytes = await volume.get(uri);
    if (!bytes) {
      throw new Error(`No file exists at ${uri}`);
    }
    return bytes.slice(0, maxByteCount);
  }

  async function getByteCount(uri) {
    return (await readBytes(uri)).length;
  }

  async function writeBytes(key, bytes) {
    await volume.set(getUri(key), bytes);
  }

  async function removeUri(uri) {
    await volume.delete(uri);
  }

  async function listFiles(directoryKey) {
    const directoryUri = getUri(directoryKey).replace(/\/?$/, "/");
    const uris = [...(await volume.keys())].filter((uri) => uri.startsWith(directoryUri));
    return Promise.all(
      uris.map(async (uri) => ({
        key: uri.slice(getUri("").length),
        byteCount: await getByteCount(uri),
      })),
    );
  }

  async function writeTemporaryBytes(fileName, bytes) {
    const uri = `${getRootUri()}/cache/${createId()}/${encodeURIComponent(fileName)}`;
    await volume.set(uri, bytes);
    return uri;
  }

  async function openTemporaryFile(fileName) {
    const uri = await writeTemporaryBytes(fileName, new Uint8Array());
    const chunks = [];
    return {
      uri,
      appendBytes(bytes) {
        chunks.push(bytes.slice());
      },
      async close() {
        await volume.set(uri, new Uint8Array(await new Blob(chunks).arrayBuffer()));
      },
    };
  }

  async function uploadFile(uri, { url, headers }) {
    const response = await fetch(url, { method: "PUT", headers, body: await readBytes(uri) });
    return { status: response.status, body: await response.text() };
  }

  async function downloadFile({ url, headers }, key) {
    const response = await fetch(url, { headers });
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (response.ok) {
      await writeBytes(key, bytes);
    }
    return { status: response.status };
  }

  return {
    getUri,
    hasFile: async (key) => Boolean(await volume.get(getUri(key))),
    importFile: async (sourceUri, key) => writeBytes(key, await readBytes(sourceUri)),
    writeBytes,
    writeBase64: (key, base64) => writeBytes(key, strToU8(atob(base64), IS_LATIN1)),
    removeFile: (key) => removeUri(getUri(key)),
    listFiles,
    readBytes,
    readBase64: async (uri) => btoa(strFromU8(await readBytes(uri), IS_LATIN1)),
    readText: async (uri) => strFromU8(await readBytes(uri)),
    getByteCount,
    writeTemporaryText: (fileName, text) => writeTemporaryBytes(fileName, strToU8(text)),
    openTemporaryFile,
    removeTemporaryFile: removeUri,
    uploadFile,
    downloadFile,

    // Not part of the service: other fakes use it to produce a photo, a PDF or a picked file.
    writeTemporaryBytes,
  };
}
