import range from "lodash/range";

import { createTestOrganization, findRows, readRow, writeRows } from "../support/organization";
import { addInspection, addSample, addSite } from "../support/sync/fieldWork";
import { createResponseGate, dropRequest, dropResponse } from "../support/sync/requestFaults";
import { startSyncClient } from "../support/sync/syncClient";
import { waitUntil } from "../support/waitUntil";

let team;
let phone;

beforeEach(async () => {
  team = await createTestOrganization();
  phone = await startSyncClient(team.inspector);
});

test("a row edited while its push is in flight arrives with the newer edit", async () => {
  const gate = createResponseGate();
  phone.interceptNext("updateRows", gate.interceptRequest);
  const site = await addSite(phone, { name: "Canal Warehouse" });
  const sync = phone.syncNow();
  await gate.arrival;

  await phone.database.updateRow("sites", site.id, { name: "Canal Warehouse East" });
  gate.releaseResponse();
  await sync;

  expect(await readRow("sites", site.id)).toMatchObject({ name: "Canal Warehouse East" });
  expect(phone.getStatus()).toMatchObject({ state: "synced", conflictCount: 0 });
});

test("new rows sent again after termination do not overwrite another device's edit", async () => {
  const gate = createResponseGate();
  phone.interceptNext("updateRows", gate.interceptRequest);
  phone.setOnline(false);
  const [site] = await Promise.all([addSite(phone), addSite(phone)]);
  phone.reconnect();
  await gate.arrival;
  await phone.close();
  const tablet = await startSyncClient(team.inspector);
  await tablet.database.updateRow("sites", site.id, { name: "Canal Warehouse East" });
  await tablet.syncNow();

  await phone.restart();

  await phone.waitForStatus({ state: "synced" });
  expect(await readRow("sites", site.id)).toMatchObject({ name: "Canal Warehouse East" });
});

test("a rejected write stays with its reason while unrelated items are sent", async () => {
  phone.setOnline(false);
  const inspection = await addInspection(phone);
  const rejectedSample = await addSample(phone, inspection, { flowLpm: 31 });
  const acceptedSample = await addSample(phone, inspection);

  await phone.reconnect();

  expect(await findRows("samples", { inspectionId: inspection.id })).toMatchObject([
    { id: acceptedSample.id },
  ]);
  expect(phone.database.getRow("samples", rejectedSample.id).flowLpm).toBe(31);
  expect(phone.getUnsentWork().items).toMatchObject([
    { rowId: rejectedSample.id, isFailed: true, lastError: { code: "permission-denied" } },
  ]);
});

test("three pending items wait through another account's session, then sync", async () => {
  const { device } = phone;
  const { inspector, labStaff, orgId } = team;
  phone.setOnline(false);
  await addSite(phone);
  await addSample(phone, await addInspection(phone));
  await device.services.auth.signIn(labStaff.email, labStaff.password);

  await phone.reconnect();
  const lab = await startSyncClient(labStaff, { device });
  await lab.syncNow();

  expect(await lab.database.loadRows("sites")).toEqual([]);
  expect(lab.getStatus().pendingCount).toBe(0);
  expect(await findRows("sites", { orgId })).toEqual([]);
  expect(phone.getStatus()).toMatchObject({ pendingCount: 3, failedCount: 0 });

  await lab.close();
  await phone.restart();
  await device.services.auth.signIn(inspector.email, inspector.password);

  await phone.waitForStatus({ state: "synced" });
  expect(await findRows("samples", { orgId })).toMatchObject([{ ownerId: inspector.uid }]);
});

test("a cleared answer stays cleared on the server", async () => {
  const inspection = await addInspection(phone, {
    answers: { visibleGrowth: true, areaAffected: 12 },
  });
  await phone.syncNow();

  await phone.database.updateRow("inspections", inspection.id, {
    answers: { visibleGrowth: false },
  });
  await phone.syncNow();

  expect((await readRow("inspections", inspection.id)).answers).toEqual({ visibleGrowth: false });
});

test("25 inspections with 100 samples take three transactions", async () => {
  phone.setOnline(false);
  const inspections = await Promise.all(range(25).map(() => addInspection(phone)));
  await Promise.all(range(100).map((index) => addSample(phone, inspections[index % 25])));

  await phone.reconnect();

  expect(phone.committedRows).toHaveLength(125);
  expect(phone.requestNames.filter((name) => name === "updateRows")).toHaveLength(3);
});

test("an edit after a dropped response and a restart is not a conflict", async () => {
  phone.interceptNext("updateRows", (sendRequest) => {
    phone.setOnline(false);
    return dropResponse(sendRequest);
  });
  const site = await addSite(phone);
  await phone.syncNow();
  await phone.restart();

  await phone.database.updateRow("sites", site.id, { notes: "Gate code 4411" });
  await phone.reconnect();

  expect(phone.committedRows).toHaveLength(2);
  expect(phone.getStatus()).toMatchObject({ state: "synced", conflictCount: 0 });
});

test("a call that never settles times out as a pending item", async () => {
  const gate = createResponseGate();
  phone.interceptNext("updateRows", gate.interceptRequest);
  await addSite(phone);
  const sync = phone.syncNow();
  await gate.arrival;

  phone.setOnline(false);
  phone.timers.advanceTime(60_000);
  await sync;

  expect(phone.getUnsentWork().items).toMatchObject([
    { attempts: 1, isFailed: false, lastError: { code: "deadline-exceeded" } },
  ]);
});

test("a failed push is retried after its backoff", async () => {
  phone.interceptNext("updateRows", dropRequest);
  const site = await addSite(phone);
  await phone.syncNow();

  phone.timers.advanceTime(1000);

  await phone.waitForStatus({ state: "synced" });
  expect(await readRow("sites", site.id)).toMatchObject({ name: site.name });
});

test.each([
  ["half a second after an edit", () => phone.timers.advanceTime(500)],
  ["when the app returns to the foreground", () => phone.device.appState.enterForeground()],
])("a push starts %s", async (_, triggerSync) => {
  await addSite(phone);

  triggerSync();

  await waitUntil(() => expect(phone.committedRows).toHaveLength(1));
});

test("a malformed server row is not overwritten", async () => {
  const site = await addSite(phone);
  await phone.syncNow();
  await writeRows("sites", [{ ...site, name: 42 }]);

  await phone.database.updateRow("sites", site.id, { notes: "Gate code 4411" });
  await phone.syncNow();

  expect(await readRow("sites", site.id)).toMatchObject({ name: 42 });
  expect(phone.getUnsentWork().items).toMatchObject([{ lastError: { reason: "malformed_row" } }]);
});

describe("after a reconnection with an unsent row", () => {
  async function reconnectWithStalledPush() {
    const gate = createResponseGate();
    phone.interceptNext("updateRows", gate.interceptRequest);
    phone.setOnline(false);
    await addSite(phone);
    phone.requestNames.length = 0;
    phone.setOnline(true);
    await gate.arrival;
  }

  test("the row is pushed before any listener starts", async () => {
    await reconnectWithStalledPush();

    expect(phone.requestNames).toEqual(["updateRows"]);
  });

  test("a stalled push delays the listeners by at most one second", async () => {
    await reconnectWithStalledPush();

    await phone.timers.advanceTime(1000);

    expect(phone.requestNames).toContain("subscribeToRows/orders");
  });
});
