import { buildInspection } from "../../support/factories/inspections";
import { addSample } from "../../support/sync/fieldWork";
import { openOfflineStore } from "../../support/sync/offlineStore";

const inspection = buildInspection({ syncedAt: 1 });
let store;

beforeEach(async () => {
  store = await openOfflineStore();
  await store.journal.storeServerRows("inspections", [inspection]);
});

test("a change of access drops an inspection that has no unsent work", async () => {
  await store.removeServerRows();

  const { database } = await store.reopenStore();
  expect(await database.loadRows("inspections")).toEqual([]);
});

test("an unsent sample can be restored when its inspection's tombstone follows a change of access", async () => {
  await addSample(store, inspection, { notes: "Behind the boiler" });
  await store.removeServerRows();
  const { database, journal } = await store.reopenStore();

  await journal.storeServerRows("inspections", [{ id: inspection.id, deleted: true }]);
  const [conflict] = database.getUnsentWork().conflicts;
  await database.restoreConflict(conflict.id);

  const [copy] = await database.loadRows("inspections");
  expect(await database.loadChildRows("samples", copy.id)).toMatchObject([
    { notes: "Behind the boiler" },
  ]);
});
