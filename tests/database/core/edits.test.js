import { buildConflict } from "../../../database/core/conflicts";
import { buildInspection } from "../../support/factories/inspections";
import { buildLab } from "../../support/factories/labs";
import { buildNotification } from "../../support/factories/notifications";
import { buildTestOrder } from "../../support/factories/orders";
import { buildAirSample } from "../../support/factories/samples";
import { buildSite } from "../../support/factories/sites";
import { openOfflineStore, STORE_TIME } from "../../support/sync/offlineStore";

let store;
let database;

beforeEach(async () => {
  store = await openOfflineStore();
  database = store.database;
  await database.createRow("inspections", buildInspection());
  await database.createRow("samples", buildAirSample());
});

describe("an edit", () => {
  test("survives a restart", async () => {
    await database.updateRow("samples", "sample-1", { locationDesc: "Attic" });

    const reopened = await store.reopenStore();

    const samples = await reopened.database.loadChildRows("samples", "inspection-1");
    expect(samples).toMatchObject([{ locationDesc: "Attic" }]);
  });

  test("that overlaps another keeps both changes", async () => {
    const addAnswer = (key) =>
      database.updateRow("inspections", "inspection-1", ({ answers }) => ({
        answers: { ...answers, [key]: 1 },
      }));

    await Promise.all([addAnswer("temperature"), addAnswer("humidity")]);

    expect(database.getRow("inspections", "inspection-1").answers).toEqual({
      temperature: 1,
      humidity: 1,
    });
  });

  test("merges into the row's queued item", async () => {
    await database.updateRow("samples", "sample-1", { notes: "Damp" });

    expect(database.getUnsentWork().items.map((item) => item.rowId)).toEqual([
      "inspection-1",
      "sample-1",
    ]);
  });

  test("is later than a version from a clock 10 minutes ahead", async () => {
    const updatedAt = STORE_TIME + 600_000;
    await store.journal.storeServerRows("sites", [buildSite({ updatedAt })]);

    const site = await database.updateRow("sites", "site-1", { name: "Canal Warehouse" });

    expect(site.updatedAt).toBe(updatedAt + 1);
  });

  test("on a full disk is rejected with a message and changes nothing", async () => {
    store.storage.setDiskFull(true);

    const save = database.updateRow("samples", "sample-1", { locationDesc: "Attic" });

    await expect(save).rejects.toMatchObject({
      userMessage: expect.stringMatching(/out of storage/),
    });
    expect(database.getRow("samples", "sample-1").locationDesc).toBe("Room 104");
  });

  test("of a colleague's row is rejected", async () => {
    await store.journal.storeServerRows("sites", [buildSite({ ownerId: "inspector-2" })]);

    await expect(database.deleteRow("sites", "site-1")).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("under a deleted inspection is rejected", async () => {
    await database.deleteRow("inspections", "inspection-1");

    const save = database.createRow("samples", buildAirSample({ id: "sample-2" }));

    await expect(save).rejects.toMatchObject({ code: "not-found" });
  });

  test("is invisible to another account on the same device", async () => {
    const otherStore = await openOfflineStore({ storage: store.storage, uid: "inspector-2" });

    expect(await otherStore.database.loadRows("inspections")).toEqual([]);
  });
});

describe("a queued order", () => {
  const order = buildTestOrder({ status: "queued" });

  beforeEach(() => database.enqueueCommand("submitOrder", { order }));

  test("locks its samples, also after a restart", async () => {
    const reopened = await store.reopenStore();

    const save = reopened.database.updateRow("samples", "sample-1", { notes: "Damp" });

    await expect(save).rejects.toMatchObject({ reason: "sample_ordered" });
  });

  test("blocks the deletion of its inspection", async () => {
    await expect(database.deleteRow("inspections", "inspection-1")).rejects.toMatchObject({
      reason: "has_orders",
    });
  });

  test("blocks a second order of its samples", async () => {
    const submission = database.enqueueCommand("submitOrder", {
      order: { ...order, id: "order-2" },
    });

    await expect(submission).rejects.toMatchObject({ reason: "sample_ordered" });
  });
});

test("an update of many rows notifies subscribers once", async () => {
  await database.createRow("samples", buildAirSample({ id: "sample-2" }));
  const listener = jest.fn();
  database.subscribeToRows(listener);

  await database.updateRows("samples", ["sample-1", "sample-2"], { notes: "Damp" });

  expect(listener).toHaveBeenCalledTimes(1);
  expect(await database.loadChildRows("samples", "inspection-1")).toMatchObject([
    { notes: "Damp" },
    { notes: "Damp" },
  ]);
});

test("restoring a deleted inspection carries over the unresolved conflicts of its samples", async () => {
  const row = buildAirSample({ locationDesc: "Attic" });
  await store.journal.saveConflict(
    buildConflict({ kind: "overwritten", table: "samples", row, savedAt: 1 }),
  );
  await store.journal.storeServerRows("inspections", [{ id: "inspection-1", deleted: true }]);

  await database.restoreConflict(database.getUnsentWork().conflicts[0].id);

  const [{ rowId, payload }] = database.getUnsentWork().conflicts;
  expect(payload.locationDesc).toBe("Attic");
  expect(database.getRow("samples", rowId).locationDesc).toBe("Room 104");
});

test("a row saved again while its deletion is in flight stays queued", async () => {
  await database.deleteRow("samples", "sample-1");
  const [deletion] = await store.journal.beginRowPush(database.getUnsentWork().items.slice(-1));
  await database.createRow("samples", buildAirSample({ id: "sample-1" }));

  await store.journal.completeRowPush([{ item: deletion, serverRow: null }]);

  expect(database.getUnsentWork().items.at(-1)).toMatchObject({ op: "upsert", rowId: "sample-1" });
});

test("a notification stays read between its acknowledgement and its next pull", async () => {
  const notification = buildNotification({ syncedAt: 5 });
  const readAt = "2027-01-08T16:00:00.000Z";
  await store.journal.storeServerRows("notifications", [notification]);
  await database.updateRow("notifications", notification.id, { readAt });
  const [item] = await store.journal.beginRowPush(database.getUnsentWork().items.slice(-1));

  await store.journal.completeRowPush([{ item, serverRow: { ...notification, readAt } }]);

  expect(database.getRow("notifications", notification.id).readAt).toBe(readAt);
});

test("a corrected command replaces the rejected one", async () => {
  await database.enqueueCommand("saveLab", { lab: buildLab({ name: "Brookfeld" }) });
  await store.journal.recordItemFailures(
    database.getUnsentWork().items.slice(-1),
    new Error(),
    true,
  );

  await database.enqueueCommand("saveLab", { lab: buildLab({ name: "Brookfield" }) });

  const commands = database.getUnsentWork().items.filter((item) => item.op === "command");
  expect(commands).toMatchObject([{ isFailed: false, payload: { lab: { name: "Brookfield" } } }]);
});

test("the number counter continues after a restart", async () => {
  await store.installation.registerInstallation(async () => "A3");
  await store.installation.issueNumberSuffix();

  const reopened = await store.reopenStore();

  expect(await reopened.installation.issueNumberSuffix()).toBe("A302");
});

describe("a draft", () => {
  const QUOTE_BYTE_COUNT = 2;
  const largestText = "é".repeat((1024 * 1024 - QUOTE_BYTE_COUNT) / 2);

  test("survives a restart", async () => {
    await database.writeDraft("__proto__", { locationDesc: "Att" });

    const reopened = await store.reopenStore();

    expect(await reopened.database.readDraft("__proto__")).toEqual({ locationDesc: "Att" });
  });

  test("removed while it is being written stays removed", async () => {
    await Promise.all([database.writeDraft("sample", {}), database.removeDraft("sample")]);

    const reopened = await store.reopenStore();

    expect(await reopened.database.readDraft("sample")).toBeNull();
  });

  test("of exactly 1 MB is stored", async () => {
    await expect(database.writeDraft("results", largestText)).resolves.toBeUndefined();
  });

  test("one byte above 1 MB is rejected with the limit", async () => {
    await expect(database.writeDraft("results", `${largestText}a`)).rejects.toMatchObject({
      userMessage: expect.stringContaining("1 MB"),
    });
  });
});
