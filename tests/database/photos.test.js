import { openLocalStore } from "../../database/core/localStore";
import { buildCapture, createCaptureStore } from "../../database/photoCaptures";
import { assertCanAddPhoto, saveCaption, savePhoto } from "../../database/photos";
import { getMediaFileKey } from "../../domain/media";
import { createTestDevice } from "../support/device";
import { buildInspection } from "../support/factories/inspections";

const MEMBER = { id: "inspector-1", orgId: "org-1", role: "inspector", isActive: true };
const INSPECTION = buildInspection();
const CAPTURE = buildCapture({
  id: "photo-1",
  time: Date.parse("2027-01-08T15:14:32Z"),
  fix: null,
  inspection: INSPECTION,
  sample: null,
});

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe("captures", () => {
  const reportError = jest.fn();
  let store;

  beforeEach(async () => {
    store = createCaptureStore({ uid: MEMBER.id, files: device.files, reportError });
    await store.saveCapture(
      CAPTURE,
      await device.files.writeTemporaryText("camera.jpg", "original"),
    );
  });

  test("finds a capture's image after the document directory moves", async () => {
    device.moveDocumentDirectory();

    const [capture] = await store.loadCaptures();

    expect(await device.files.readText(capture.imageUri)).toBe("original");
  });

  test("reports an unreadable capture and loads the others", async () => {
    await device.files.writeBytes(
      `${MEMBER.id}/media/captures/corrupt.json`,
      new Uint8Array([123]),
    );

    expect(await store.loadCaptures()).toMatchObject([CAPTURE]);
    expect(reportError).toHaveBeenCalledTimes(1);
  });
});

describe("photos", () => {
  let database;

  async function saveImage(content, capture = CAPTURE) {
    const uri = await device.files.writeTemporaryText("stamped.jpg", content);
    await savePhoto(database, device.files, {
      capture,
      image: { uri, width: 1536, height: 2048 },
    });
  }

  beforeEach(async () => {
    ({ database } = await openLocalStore({ services: device.services, member: MEMBER }));
    await database.createRow("inspections", INSPECTION);
    await saveImage("first");
  });

  test("keeps the image whose upload was queued just before termination", async () => {
    const capture = { ...CAPTURE, id: "photo-2" };
    device.storage.failAfterWrites(1);
    await expect(saveImage("first", capture)).rejects.toThrow("terminated");
    device.storage.clearFaults();

    await saveImage("second", capture);

    const fileKey = getMediaFileKey(MEMBER.id, database.getRow("photos", capture.id).remoteKey);
    expect(await device.files.readText(device.files.getUri(fileKey))).toBe("first");
  });

  test("keeps the first image when a capture is processed twice", async () => {
    await saveImage("second");

    const fileKey = getMediaFileKey(MEMBER.id, database.getRow("photos", CAPTURE.id).remoteKey);
    expect(await device.files.readText(device.files.getUri(fileKey))).toBe("first");
  });

  test("saves a caption of 200 characters", async () => {
    await saveCaption(database, CAPTURE.id, "a".repeat(200));

    expect(database.getRow("photos", CAPTURE.id).caption).toHaveLength(200);
  });

  test("rejects a caption of 201 characters", async () => {
    await expect(saveCaption(database, CAPTURE.id, "a".repeat(201))).rejects.toMatchObject({
      fieldErrors: { caption: "Use at most 200 characters" },
    });
  });
});

test("allows the 1,000th photo of an inspection", () => {
  expect(() => assertCanAddPhoto(999)).not.toThrow();
});

test("names the limit when it rejects the 1,001st photo", () => {
  expect(() => assertCanAddPhoto(1000)).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining("at most 1,000 photos") }),
  );
});
