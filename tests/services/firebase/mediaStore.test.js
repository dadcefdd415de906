import { randomUUID } from "node:crypto";

import { MEDIA_URL } from "../../../dev/emulatorAdmin";
import { createFakeFiles } from "../../../dev/fakes/files";
import { createFakeMediaStore } from "../../../dev/media/fakeMediaStore";
import { createHttpMediaStore } from "../../../services/firebase/mediaStore";
import { buildJpegBytes } from "../../support/fileContents";
import { createTestOrganization } from "../../support/organization";
import { createMediaKey } from "../../support/server/records";

let team;
let mediaKey;

beforeAll(async () => {
  team = await createTestOrganization();
});

beforeEach(() => {
  mediaKey = createMediaKey(team.inspector, "photo");
});

function createDevice(createMediaStore, user = team.inspector) {
  const getRootUri = () => "file:///device";
  const files = createFakeFiles({ volume: new Map(), getRootUri, createId: randomUUID });
  const auth = { getIdToken: async () => user.idToken };
  const mediaStore = createMediaStore({ uid: user.uid, baseUrl: MEDIA_URL, auth, files });

  async function putBytes(bytes) {
    await files.writeBytes("capture.jpg", bytes);
    await mediaStore.put(mediaKey, files.getUri("capture.jpg"), "image/jpeg");
    await files.removeFile("capture.jpg");
  }

  async function readBytes() {
    return files.readBytes(await mediaStore.getUrl(mediaKey));
  }

  return { files, mediaStore, putBytes, readBytes };
}

describe.each([
  ["HTTP", createHttpMediaStore],
  ["fake", createFakeMediaStore],
])("the contract of the %s MediaStore", (_, createMediaStore) => {
  let device;

  beforeEach(() => {
    device = createDevice(createMediaStore);
  });

  test("getUrl resolves to a local file with the bytes that were put", async () => {
    await device.putBytes(buildJpegBytes("wall"));

    expect(await device.readBytes()).toEqual(buildJpegBytes("wall"));
  });

  test("put accepts the same bytes again", async () => {
    await device.putBytes(buildJpegBytes("wall"));

    await expect(device.putBytes(buildJpegBytes("wall"))).resolves.toBeUndefined();
  });

  test("put rejects other bytes and keeps the first", async () => {
    await device.putBytes(buildJpegBytes("wall"));

    const secondPut = device.putBytes(buildJpegBytes("roof"));

    await expect(secondPut).rejects.toMatchObject({ reason: "media_locked" });
    expect(await device.readBytes()).toEqual(buildJpegBytes("wall"));
  });

  test("getUrl rejects an unknown key", async () => {
    await expect(device.readBytes()).rejects.toMatchObject({ code: "not-found" });
  });

  test("getUrl rejects a removed key that it resolved before", async () => {
    await device.putBytes(buildJpegBytes());
    await device.readBytes();

    await device.mediaStore.remove(mediaKey);

    await expect(device.readBytes()).rejects.toMatchObject({ code: "not-found" });
  });

  test("remove accepts an unknown key", async () => {
    await expect(device.mediaStore.remove(mediaKey)).resolves.toBeUndefined();
  });
});

describe("the HTTP MediaStore", () => {
  test("downloads a colleague's file once for concurrent and later reads", async () => {
    await createDevice(createHttpMediaStore).putBytes(buildJpegBytes("wall"));
    const device = createDevice(createHttpMediaStore, team.admin);
    const downloadFile = jest.spyOn(device.files, "downloadFile");

    await Promise.all([device.readBytes(), device.readBytes()]);

    expect(await device.readBytes()).toEqual(buildJpegBytes("wall"));
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  test("downloads a file that was missing at the first attempt", async () => {
    const device = createDevice(createHttpMediaStore, team.admin);
    await expect(device.readBytes()).rejects.toMatchObject({ code: "not-found" });

    await createDevice(createHttpMediaStore).putBytes(buildJpegBytes("wall"));

    expect(await device.readBytes()).toEqual(buildJpegBytes("wall"));
  });

  test.each([
    ["a lost connection", () => Promise.reject(new Error("The network connection was lost"))],
    ["status 503", async () => ({ status: 503 })],
  ])("reports %s as a failure to retry", async (_, uploadFile) => {
    const device = createDevice(createHttpMediaStore);
    jest.spyOn(device.files, "uploadFile").mockImplementation(uploadFile);

    const upload = device.putBytes(buildJpegBytes());

    await expect(upload).rejects.toMatchObject({ code: "unavailable", reason: null });
  });

  test("reports invalid bytes as a permanent rejection", async () => {
    const upload = createDevice(createHttpMediaStore).putBytes(new Uint8Array([1, 2, 3]));

    await expect(upload).rejects.toMatchObject({ reason: "invalid_media" });
  });
});
