function chooseFile(mimeTypes) {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = mimeTypes.join(",");
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createBrowserDocumentPicker(files) {
  async function pickFile({ mimeTypes }) {
    const file = await chooseFile(mimeTypes);
    if (!file) {
      return null;
    }
    const uri = await files.writeTemporaryBytes(
      file.name,
      new Uint8Array(await file.arrayBuffer()),
    );
    return { uri, name: file.name, byteCount: file.size };
  }

  return { pickFile };
}
