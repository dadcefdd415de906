import range from "lodash/range";

import { buildInspection } from "../../support/factories/inspections";
import { buildTestOrder } from "../../support/factories/orders";
import { buildAirSample } from "../../support/factories/samples";
import { createFakeStorage } from "../../support/fakeStorage";
import { openOfflineStore } from "../../support/sync/offlineStore";

/** Stores a history in which only the oldest inspection and the oldest order are still open. */
async function buildHistory(inspectionCount) {
  const { journal, storage } = await openOfflineStore();
  const inspections = range(inspectionCount).map((index) =>
    buildInspection({
      id: `inspection-${index}`,
      createdAt: index,
      status: index === 0 ? "draft" : "completed",
    }),
  );
  const orders = inspections.map(({ id, createdAt }, index) =>
    buildTestOrder({
      id: `order-${index}`,
      inspectionId: id,
      createdAt,
      status: index === 0 ? "received" : "results_posted",
    }),
  );
  const samples = range(60).map((index) =>
    buildAirSample({ id: `sample-${index}`, inspectionId: "inspection-0" }),
  );
  await journal.storeServerRows("inspections", inspections);
  await journal.storeServerRows("orders", orders);
  await journal.storeServerRows("samples", samples);
  return storage.values;
}

function openHistory(entries) {
  return openOfflineStore({ storage: createFakeStorage(entries) });
}

async function measureHomeReadBytes(entries) {
  const { database, storage } = await openHistory(entries);
  await Promise.all([database.loadRecentRows("inspections"), database.loadRecentRows("orders")]);
  return storage.counters.readByteCount;
}

let smallHistory;
let largeHistory;

beforeAll(async () => {
  smallHistory = await buildHistory(500);
  largeHistory = await buildHistory(5000);
});

test("Home reads as much with 5,000 inspections as with 500", async () => {
  const smallByteCount = await measureHomeReadBytes(smallHistory);

  expect(await measureHomeReadBytes(largeHistory)).toBeLessThan(smallByteCount * 1.1);
});

test.each([
  ["inspections", "inspection-0"],
  ["orders", "order-0"],
])("the recent %s include the oldest open one", async (table, id) => {
  const { database } = await openHistory(largeHistory);

  await database.loadRecentRows(table);

  expect(database.getRow(table, id)).toMatchObject({ id });
});

test("a stale version of a closed order does not return to the recent rows", async () => {
  const store = await openHistory(smallHistory);
  const order = await store.database.loadRow("orders", "order-0");
  await store.journal.storeServerRows("orders", [
    { ...order, id: "old", status: "cancelled", syncedAt: 2 },
  ]);
  await store.journal.storeServerRows("orders", [{ ...order, id: "old", syncedAt: 1 }]);

  const { database } = await store.reopenStore();
  await database.loadRecentRows("orders");

  expect(database.getRow("orders", "old")).toBeNull();
});

test("saving one of 60 samples is one write of less than 2 KB", async () => {
  const { database, storage } = await openHistory(largeHistory);
  await database.loadChildRows("samples", "inspection-0");

  await database.updateRow("samples", "sample-30", { locationDesc: "Attic" });

  expect(storage.counters.writeCount).toBe(1);
  expect(storage.counters.writtenByteCount).toBeLessThan(2048);
});

test("an inspection's orders load without the other 4,999", async () => {
  const { database, storage } = await openHistory(largeHistory);

  const orders = await database.loadChildRows("orders", "inspection-1234");

  expect(orders).toMatchObject([{ id: "order-1234" }]);
  expect(storage.counters.readCount).toBeLessThan(5);
});

test("loading every order adds no group for an inspection that was never opened", async () => {
  const { database } = await openHistory(smallHistory);

  await database.loadRows("orders");

  expect(Object.keys(database.getRowGroups())).toEqual(["orders"]);
});

test("an inspection's orders include those that the whole table had already loaded", async () => {
  const { database } = await openHistory(smallHistory);
  await database.loadRows("orders");

  const orders = await database.loadChildRows("orders", "inspection-123");

  expect(orders).toMatchObject([{ id: "order-123" }]);
});

test("a whole table loads newest first", async () => {
  const { database } = await openHistory(largeHistory);

  const inspections = await database.loadRows("inspections");

  expect(inspections.map((row) => row.createdAt)).toEqual(range(4999, -1));
});

test("1,000 samples with the longest notes stay within the value limits of both platforms", async () => {
  const store = await openOfflineStore();
  const samples = range(1000).map((index) =>
    buildAirSample({ id: `sample-${index}`, notes: "湿".repeat(5000) }),
  );
  await store.journal.storeServerRows("samples", samples);
  await store.database.writeDraft("sample", {});

  const { database, storage } = await store.reopenStore();

  const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1024 * 1024);
  expect(Math.min(...byteCounts)).toBeGreaterThan(1024);
  expect(await database.loadChildRows("samples", "inspection-1")).toHaveLength(1000);
});
