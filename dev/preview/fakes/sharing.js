/** Shares by downloading a file. */
export function createBrowserSharing(files) {
  function downloadContent(content, { mimeType, fileName }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
  }

  return {
    shareFile: async (uri, options) => downloadContent(await files.readBytes(uri), options),
    shareText: async (text) =>
      downloadContent(text, { mimeType: "text/plain", fileName: "Labbound.txt" }),
  };
}
