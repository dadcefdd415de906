import range from "lodash/range";

import { buildInspection } from "../../support/factories/inspections";
import { buildLab } from "../../support/factories/labs";
import { buildAirSample } from "../../support/factories/samples";
import { buildSite } from "../../support/factories/sites";
import { createFakeStorage } from "../../support/fakeStorage";
import { addPhoto, addSample, addSite } from "../../support/sync/fieldWork";
import { findStorageKeys, openOfflineStore } from "../../support/sync/offlineStore";

const CORRUPT_VALUES = ['[{"id":"si', "", "null", "[7]"];

let store;

beforeEach(async () => {
  store = await openOfflineStore();
});

async function terminateDuring(writeCount, runOperation) {
  store.storage.failAfterWrites(writeCount);
  await expect(runOperation()).rejects.toThrow(/terminated/);
  store.storage.clearFaults();
  return store.reopenStore();
}

describe("termination", () => {
  test.each([0, 1, 2])(
    "after %i writes of a chunk split preserves every row",
    async (writeCount) => {
      const samples = range(80).map((index) =>
        buildAirSample({ id: `sample-${index}`, syncedAt: 1 }),
      );
      await store.journal.storeServerRows("samples", samples);
      const grownSamples = samples
        .slice(0, 15)
        .map((sample) => ({ ...sample, notes: "n".repeat(5000), syncedAt: 2 }));

      const { database } = await terminateDuring(writeCount, () =>
        store.journal.storeServerRows("samples", grownSamples),
      );

      expect(await database.loadChildRows("samples", "inspection-1")).toHaveLength(80);
    },
  );

  test.each(range(9))("after %i writes of a restore leaves it repeatable", async (writeCount) => {
    const inspection = buildInspection();
    await store.journal.storeServerRows("inspections", [inspection]);
    const sample = await addSample(store, inspection);
    await addPhoto(store, inspection, { sampleId: sample.id });
    await store.journal.storeServerRows("inspections", [{ id: inspection.id, deleted: true }]);
    const [conflict] = store.database.getUnsentWork().conflicts;

    const { database } = await terminateDuring(writeCount, () =>
      store.database.restoreConflict(conflict.id),
    );
    await database.restoreConflict(conflict.id);

    const inspections = await database.loadRows("inspections");
    const samples = await database.loadChildRows("samples", inspections[0].id);
    const photos = await database.loadChildRows("photos", inspections[0].id);
    expect([inspections.length, samples.length]).toEqual([1, 1]);
    expect(photos).toMatchObject([{ sampleId: samples[0].id }]);
  });
});

describe("a restore repeated after it copied the inspection and one of two samples", () => {
  let database;
  let conflict;
  let copy;

  beforeEach(async () => {
    const inspection = buildInspection();
    await store.journal.storeServerRows("inspections", [inspection]);
    await addSample(store, inspection, { locationDesc: "Attic" });
    await addSample(store, inspection, { locationDesc: "Basement" });
    await store.journal.storeServerRows("inspections", [{ id: inspection.id, deleted: true }]);
    [conflict] = store.database.getUnsentWork().conflicts;
    store = await terminateDuring(3, () => store.database.restoreConflict(conflict.id));
    database = store.database;
    [copy] = await database.loadRows("inspections");
  });

  async function deleteAndAcknowledge(table, row) {
    await database.deleteRow(table, row.id);
    await store.journal.storeServerRows(table, [{ ...row, deleted: true }]);
  }

  test("keeps an edit of the copy", async () => {
    await database.updateRow("inspections", copy.id, { answers: { findings: "Damp" } });

    await database.restoreConflict(conflict.id);

    expect(database.getRow("inspections", copy.id).answers).toEqual({ findings: "Damp" });
  });

  test("copies the second sample when the user deleted the copy of the first", async () => {
    const [sample] = await database.loadChildRows("samples", copy.id);
    await deleteAndAcknowledge("samples", sample);

    await database.restoreConflict(conflict.id);

    const samples = await database.loadChildRows("samples", copy.id);
    expect(samples).toMatchObject([{ locationDesc: "Basement" }]);
  });

  test("copies both samples when the user deleted the incomplete inspection", async () => {
    await deleteAndAcknowledge("inspections", copy);

    await database.restoreConflict(conflict.id);

    const [inspection] = await database.loadRows("inspections");
    expect(await database.loadChildRows("samples", inspection.id)).toHaveLength(2);
  });
});

test("an edit is rejected once its row's deletion is known, before the tombstone is stored", async () => {
  const site = await addSite(store);
  const { database } = await terminateDuring(1, () =>
    store.journal.storeServerRows("sites", [{ id: site.id, deleted: true }]),
  );

  const save = database.updateRow("sites", site.id, { notes: "Gate code 4411" });

  await expect(save).rejects.toMatchObject({ code: "not-found" });
});

describe.each(CORRUPT_VALUES)("the corrupt value %j", (corruptValue) => {
  test("in the outbox is listed, kept, and hides no other item", async () => {
    await addSite(store, { name: "Canal Warehouse" });
    await addSite(store, { name: "Harbor Lofts" });
    const key = findStorageKeys(store.storage, "/outbox/").at(-1);
    store.storage.values.set(key, corruptValue);

    const reopened = await store.reopenStore();
    await addSite(reopened, { name: "Pinecrest Clinic" });

    const { items, unreadableRecords } = reopened.database.getUnsentWork();
    expect(items.map((item) => item.payload.name)).toEqual(["Canal Warehouse", "Pinecrest Clinic"]);
    expect(unreadableRecords).toHaveLength(1);
    expect(store.storage.values.get(key)).toBe(corruptValue);
  });

  test("among the rows is reported, kept, and hides no other bucket", async () => {
    await store.journal.storeServerRows("sites", [buildSite({ id: "site-1" })]);
    const [key] = findStorageKeys(store.storage, "/rows/sites/");
    const newerSites = range(2, 40).map((index) =>
      buildSite({ id: `site-${index}`, createdAt: 2e12 }),
    );
    await store.journal.storeServerRows("sites", newerSites);
    const corruptRows = JSON.parse(store.storage.values.get(key));
    store.storage.values.set(key, corruptValue);

    const { database, journal, errors } = await store.reopenStore();
    const sites = await database.loadRows("sites");
    await journal.storeServerRows("sites", corruptRows);

    expect(sites).toHaveLength(38);
    expect(errors[0].message).toContain("rows/sites/");
    expect(store.storage.values.get(key)).toBe(corruptValue);
  });
});

test("a chunk that becomes corrupt after a transient read error is downloaded again", async () => {
  await store.journal.storeServerRows("labs", [buildLab()]);
  const [key] = findStorageKeys(store.storage, "/rows/labs/");
  store.storage.failReadsOf(key);
  await store.journal.storeServerRows("labs", [buildLab()]);
  store.storage.clearFaults();
  await store.journal.storeServerRows("labs", [buildLab()]);
  await store.pullState.saveCursor("labs", { syncedAt: 1, backfillPosition: null });
  store.storage.values.set(key, "{");

  const { database, pullState } = await store.reopenStore();
  await database.loadRows("labs");

  expect(pullState.getCursor("labs")).toBeNull();
});

test("a corrupt draft is moved to quarantine and reported", async () => {
  await store.database.writeDraft("sample", { locationDesc: "Attic" });
  store.storage.values.set(findStorageKeys(store.storage, "/drafts/")[0], '{"locationDesc":"Att');

  const { database, storage, errors } = await store.reopenStore();

  expect(await database.readDraft("sample")).toBeNull();
  expect(storage.values.get(findStorageKeys(storage, "/quarantine/")[0])).toContain("Att");
  expect(errors).toHaveLength(1);
});

test("an outbox item loads when it is retried after a transient read error", async () => {
  const site = await addSite(store);
  store.storage.failReadsOf(findStorageKeys(store.storage, "/outbox/")[0]);
  const { database } = await store.reopenStore();
  store.storage.clearFaults();

  await database.reloadRecord(database.getUnsentWork().unreadableRecords[0]);

  expect(database.getRow("sites", site.id)).toEqual(site);
});

test("an outbox item that loads on a retry does not hide a later edit of its row", async () => {
  await store.journal.storeServerRows("sites", [buildSite({ id: "site-1" })]);
  await store.database.updateRow("sites", "site-1", { notes: "Earlier edit" });
  store.storage.failReadsOf(findStorageKeys(store.storage, "/outbox/")[0]);
  const { database } = await store.reopenStore();
  store.storage.clearFaults();
  await database.updateRow("sites", "site-1", { notes: "Later edit" });

  await database.reloadRecord(database.getUnsentWork().unreadableRecords[0]);

  expect(database.getRow("sites", "site-1").notes).toBe("Later edit");
});

test("a storage that cannot list its keys is not opened as empty", async () => {
  const storage = { ...createFakeStorage(), getAllKeys: () => Promise.reject(new Error("locked")) };

  await expect(openOfflineStore({ storage })).rejects.toThrow("locked");
});
