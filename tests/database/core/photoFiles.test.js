import { buildConflict } from "../../../database/core/conflicts";
import { buildInspection } from "../../support/factories/inspections";
import { addPhoto, hasMediaFile } from "../../support/sync/fieldWork";
import { openOfflineStore } from "../../support/sync/offlineStore";

let store;
let database;
let photo;

const getUploads = () => database.getUnsentWork().uploads;

/** Acknowledges each outbox item. `getServerRow(item)` returns the row that the server then holds. */
async function acknowledgeOutbox(getServerRow = (item) => item.payload) {
  const items = await store.journal.beginRowPush(database.getUnsentWork().items);
  const outcomes = items.map((item) => ({ item, serverRow: getServerRow(item) }));
  await store.journal.completeRowPush(outcomes);
}

function pullInspectionTombstone() {
  return store.journal.storeServerRows("inspections", [{ id: photo.inspectionId, deleted: true }]);
}

function restoreInspection() {
  return database.restoreConflict(database.getUnsentWork().conflicts[0].id);
}

// The server holds the photo's row but not its file.
beforeEach(async () => {
  store = await openOfflineStore();
  database = store.database;
  const inspection = await database.createRow("inspections", buildInspection());
  photo = await addPhoto(store, inspection);
  await acknowledgeOutbox();
});

describe("the deletion of a photo whose file is not uploaded", () => {
  beforeEach(() => database.deleteRow("photos", photo.id));

  test("suspends the upload while it is pending", () => {
    expect(getUploads()).toEqual([]);
  });

  test("removes the upload and the file when it is confirmed", async () => {
    await acknowledgeOutbox();

    expect(getUploads()).toEqual([]);
    expect(await hasMediaFile(store, photo.remoteKey)).toBe(false);
  });

  test("keeps the upload and the file when a later edit supersedes it", async () => {
    await acknowledgeOutbox(() => ({
      ...photo,
      caption: "Attic",
      updatedAt: photo.updatedAt + 9000,
    }));

    expect(getUploads()).toMatchObject([{ id: photo.remoteKey }]);
    expect(await hasMediaFile(store, photo.remoteKey)).toBe(true);
  });
});

describe("restoring a deleted inspection", () => {
  test("copies the file of a photo that has an unresolved conflict", async () => {
    await store.journal.completeUpload(getUploads()[0]);
    const row = { ...photo, caption: "Attic" };
    await store.journal.saveConflict(
      buildConflict({ kind: "superseded", table: "photos", row, savedAt: 1 }),
    );
    await pullInspectionTombstone();

    await restoreInspection();

    expect(await hasMediaFile(store, getUploads()[0].id)).toBe(true);
  });

  test("copies a photo whose upload ended after the deletion", async () => {
    const [upload] = getUploads();
    await pullInspectionTombstone();
    await store.journal.completeUpload(upload);

    await restoreInspection();

    expect(await hasMediaFile(store, getUploads()[0].id)).toBe(true);
  });
});
