import "../support/server/adminEnvironment";

import { error as logError } from "firebase-functions/logger";

import { requestMediaAs } from "../../dev/emulatorAdmin";
import { removeOrphanedData } from "../../functions/cleanup";
import { firestore } from "../../functions/core/firebase";
import { buildResultsPayload } from "../support/factories/results";
import {
  callAs,
  createTestOrganization,
  findRows,
  readRow,
  writeRows,
} from "../support/organization";
import { addInspection, addOwnedRow, createOrder, uploadMedia } from "../support/server/records";
import { waitUntil } from "../support/waitUntil";

jest.mock("firebase-functions/logger");

const DAY_MS = 24 * 60 * 60_000;

let team;

beforeAll(async () => {
  team = await createTestOrganization();
});

afterAll(() => firestore.terminate());

function getManifestPath(mediaKey) {
  return `media/${mediaKey.replaceAll("/", ".")}`;
}

async function setUploadAge(mediaKey, dayCount) {
  const [{ uploadId }] = await findRows("mediaUploads", { mediaKey });
  const createdAt = Date.now() - dayCount * DAY_MS;
  await firestore.doc(`mediaUploads/${uploadId}`).update({ createdAt });
}

async function getDownloadStatus(mediaKey) {
  const response = await requestMediaAs(team.inspector, "GET", mediaKey);
  return response.status;
}

/** The trigger ignores a write to an existing tombstone, so this one keeps its content. */
async function addUnpurgedTombstone() {
  const inspection = await addInspection(team.inspector, { deleted: true });
  await waitUntil(async () =>
    expect(await readRow("inspections", inspection.id)).not.toHaveProperty("answers"),
  );
  await writeRows("inspections", [inspection]);
  return inspection;
}

test("purges a deleted inspection that the trigger missed", async () => {
  const inspection = await addUnpurgedTombstone();
  const sample = await addOwnedRow("samples", inspection);

  await removeOrphanedData();

  expect(await readRow("inspections", inspection.id)).not.toHaveProperty("answers");
  expect(await readRow("samples", sample.id)).toBeNull();
});

test.each([
  [6, 200],
  [8, 404],
])(
  "a signature that no order uses after %i days is served with status %i",
  async (dayCount, expectedStatus) => {
    const mediaKey = await uploadMedia(team.inspector, "signature");
    await setUploadAge(mediaKey, dayCount);

    await removeOrphanedData();

    expect(await getDownloadStatus(mediaKey)).toBe(expectedStatus);
  },
);

describe("with an inspection that cannot be purged", () => {
  let photo;

  beforeEach(async () => {
    photo = await addOwnedRow("photos", await addUnpurgedTombstone(), { deleted: true });
    // Only an existing tombstone gets the malformed key. If the trigger threw on it, the emulator
    // would kill its process and could drop another test's event.
    await writeRows("photos", [{ ...photo, remoteKey: "malformed" }]);
  });

  afterEach(() => firestore.doc(`photos/${photo.id}`).delete());

  test("logs the cause", async () => {
    await expect(removeOrphanedData()).rejects.toThrow("Cleanup failed");

    expect(logError).toHaveBeenCalledWith(
      `Cleanup failed for inspections/${photo.inspectionId}`,
      expect.any(Error),
    );
  });

  test("removes an unused file before it reports the failure", async () => {
    const mediaKey = await uploadMedia(team.inspector, "signature");
    await setUploadAge(mediaKey, 8);

    await expect(removeOrphanedData()).rejects.toThrow(`inspections/${photo.inspectionId}`);

    expect(await getDownloadStatus(mediaKey)).toBe(404);
  });
});

test("keeps the signature of an order and does not check it again", async () => {
  const { order } = await createOrder(team, "submitted");
  const mediaKey = order.signatureImageKey;
  await setUploadAge(mediaKey, 8);

  await removeOrphanedData();

  expect(await getDownloadStatus(mediaKey)).toBe(200);
  expect(await findRows("mediaUploads", { mediaKey })).toEqual([]);
});

test("keeps the file of a photo", async () => {
  const remoteKey = await uploadMedia(team.inspector, "photo");
  await addOwnedRow("photos", await addInspection(team.inspector), { remoteKey });
  await setUploadAge(remoteKey, 8);

  await removeOrphanedData();

  expect(await getDownloadStatus(remoteKey)).toBe(200);
});

test("keeps the PDF of a posted report", async () => {
  const { order } = await createOrder(team, "in_analysis");
  const resultFileKey = await uploadMedia(team.labStaff, "report");
  const reportFile = { resultFileKey, fileName: "report.pdf", byteCount: 100 };
  await callAs(team.labStaff, "postOrderResults", buildResultsPayload(order, reportFile));
  await setUploadAge(resultFileKey, 8);

  await removeOrphanedData();

  expect(await getDownloadStatus(resultFileKey)).toBe(200);
});

test("removes the chunks of an upload that ended before its manifest", async () => {
  const mediaKey = await uploadMedia(team.inspector, "photo");
  await firestore.doc(getManifestPath(mediaKey)).delete();
  await setUploadAge(mediaKey, 8);

  await removeOrphanedData();

  expect(await findRows(`${getManifestPath(mediaKey)}/mediaChunks`, {})).toEqual([]);
});
