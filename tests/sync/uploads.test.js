import { requestMediaAs } from "../../dev/emulatorAdmin";
import { getMediaFileKey } from "../../domain/media";
import { buildJpegBytes } from "../support/fileContents";
import { createTestOrganization, readRow, writeRows } from "../support/organization";
import {
  addInspection,
  addPhoto,
  addSite,
  hasMediaFile,
  signOrder,
} from "../support/sync/fieldWork";
import { createResponseGate, dropRequest, rejectRequest } from "../support/sync/requestFaults";
import { startSyncClient } from "../support/sync/syncClient";
import { waitUntil } from "../support/waitUntil";

let phone;
let inspection;
let photo;

beforeEach(async () => {
  const { inspector } = await createTestOrganization();
  phone = await startSyncClient(inspector);
  await phone.database.issueNumberSuffix();
  phone.setOnline(false);
  inspection = await addInspection(phone);
  photo = await addPhoto(phone, inspection);
});

const getUploads = () => phone.getUnsentWork().uploads;

async function failFiveAttempts() {
  for (let attempt = 1; attempt <= 5; attempt += 1) {
    phone.interceptNext("putMedia", dropRequest);
  }
  await phone.reconnect();
  for (const [index, delayMs] of [1000, 2000, 4000, 8000].entries()) {
    await waitUntil(() => expect(phone.timers.hasTimer(delayMs)).toBe(true));
    expect(getUploads()).toMatchObject([{ attempts: index + 1, isFailed: false }]);
    phone.timers.advanceTime(delayMs);
  }
  await phone.waitForStatus({ state: "failed" });
}

test("a photo fails after five attempts, 1, 2, 4 and 8 seconds apart", async () => {
  await failFiveAttempts();

  expect(getUploads()).toMatchObject([{ attempts: 5, isFailed: true }]);
});

test("Retry uploads a failed photo", async () => {
  await failFiveAttempts();

  await phone.database.retryUpload(photo.remoteKey);
  phone.timers.advanceTime(500);

  await waitUntil(() => expect(getUploads()).toEqual([]));
});

test("no attempt is counted while the server is unreachable", async () => {
  phone.interceptNext("putMedia", (sendRequest) => {
    phone.device.setServerReachable(false);
    return sendRequest();
  });
  phone.setOnline(true);
  await phone.waitForStatus({ state: "offline" });

  await waitUntil(async () => {
    await phone.syncNow();
    expect(phone.requestNames.filter((name) => name === "putMedia").length).toBeGreaterThan(5);
  });

  expect(getUploads()).toMatchObject([{ attempts: 0, isFailed: false }]);
});

test("a rejected photo fails immediately and the next one uploads", async () => {
  await addPhoto(phone, inspection);
  phone.interceptNext("putMedia", rejectRequest);

  await phone.reconnect();

  await waitUntil(() => expect(getUploads()).toMatchObject([{ attempts: 1, isFailed: true }]));
});

test("rows sync while an upload is in flight", async () => {
  const gate = createResponseGate();
  phone.interceptNext("putMedia", gate.interceptRequest);
  await phone.reconnect();
  await gate.arrival;

  const site = await addSite(phone);
  await phone.syncNow();

  expect(await readRow("sites", site.id)).not.toBeNull();
  expect(phone.getStatus()).toMatchObject({ state: "pending", pendingCount: 1 });
});

test("an unsent photo still shows and uploads after the document directory moves", async () => {
  const { files } = phone.device;
  const bytes = await files.readBytes(await phone.account.mediaStore.getUrl(photo.remoteKey));
  const readPhoto = async () =>
    files.readBytes(await phone.account.mediaStore.getUrl(photo.remoteKey));
  phone.device.moveDocumentDirectory();
  await phone.restart();
  expect(await readPhoto()).toEqual(bytes);

  await phone.reconnect();

  await phone.waitForStatus({ state: "synced" });
  await files.removeFile(getMediaFileKey(phone.user.uid, photo.remoteKey));
  expect(await readPhoto()).toEqual(bytes);
});

test("deleting a photo drops its upload and its file", async () => {
  await phone.database.deleteRow("photos", photo.id);

  expect(getUploads()).toEqual([]);
  expect(await hasMediaFile(phone, photo.remoteKey)).toBe(false);
});

test("a photo deleted during its upload leaves no bytes on the server", async () => {
  const lateUpload = new Promise((resolve) => {
    phone.interceptNext("putMedia", async () => {
      await phone.database.deleteRow("photos", photo.id);
      await phone.syncNow();
      resolve(await requestMediaAs(phone.user, "PUT", photo.remoteKey, buildJpegBytes()));
    });
  });

  await phone.reconnect();

  expect((await lateUpload).ok).toBe(true);
  await waitUntil(async () =>
    expect((await requestMediaAs(phone.user, "GET", photo.remoteKey)).status).toBe(404),
  );
});

test("a photo whose inspection is deleted elsewhere during its upload keeps its file for Restore", async () => {
  const gate = createResponseGate();
  phone.interceptNext("putMedia", gate.interceptRequest);
  await phone.reconnect();
  await gate.arrival;
  await writeRows("inspections", [{ ...inspection, deleted: true }]);
  await phone.waitForStatus({ conflictCount: 1 });
  await waitUntil(async () => expect(await readRow("photos", photo.id)).toBeNull());
  // Uploads are serial, so the first has been handled once this one has ended.
  await addPhoto(phone, await addInspection(phone));

  gate.releaseResponse();
  await phone.syncNow();
  await phone.waitForStatus({ pendingCount: 0 });

  expect(await hasMediaFile(phone, photo.remoteKey)).toBe(true);
});

test("freeing space removes only the files that are on the server", async () => {
  await phone.reconnect();
  await phone.waitForStatus({ state: "synced" });
  phone.interceptNext("putMedia", () => new Promise(() => {}));
  await addPhoto(phone, inspection);
  await signOrder(phone, inspection, []);
  await phone.syncNow();

  await phone.account.removeUploadedFiles();

  expect(await hasMediaFile(phone, photo.remoteKey)).toBe(false);
  expect(await phone.account.getStorageSummary()).toMatchObject({
    fileCount: 2,
    removableFileCount: 0,
  });
});
