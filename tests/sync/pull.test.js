import { randomUUID } from "node:crypto";
import range from "lodash/range";

import { buildSite } from "../support/factories/sites";
import { createTestOrganization, readRow, writeRows } from "../support/organization";
import { addInspection, addPhoto, addSite, hasMediaFile } from "../support/sync/fieldWork";
import { findStorageKeys } from "../support/sync/offlineStore";
import { createResponseGate, dropResponse, rejectRequest } from "../support/sync/requestFaults";
import { createSignedInDevice, startSyncClient } from "../support/sync/syncClient";
import { waitUntil } from "../support/waitUntil";

const MINUTE_MS = 60_000;
const NEWEST_SYNCED_AT = Date.parse("2025-06-02T12:00:00Z");

let orgId;
let inspector;
let lab;

beforeEach(async () => {
  ({ orgId, inspector, lab } = await createTestOrganization());
});

/** Writes one site for each age, in minutes before NEWEST_SYNCED_AT. */
async function writeSitesOfAges(agesInMinutes) {
  const sites = agesInMinutes.map(() =>
    buildSite({ id: randomUUID(), orgId, ownerId: inspector.uid }),
  );
  const syncTimesById = new Map(
    sites.map((site, index) => [site.id, NEWEST_SYNCED_AT - agesInMinutes[index] * MINUTE_MS]),
  );
  await writeRows("sites", sites, (site) => new Date(syncTimesById.get(site.id)));
  return sites;
}

function getReadIds(client, table) {
  return client.readRows.filter((row) => row.table === table).map((row) => row.id);
}

function waitForSite(client, site) {
  return waitUntil(() => expect(client.database.getRow("sites", site.id)).toMatchObject(site));
}

describe("a first download paused after its first page", () => {
  let sites;
  let phone;
  let gate;

  beforeEach(async () => {
    // Rows 40 to 119 share one timestamp, as the rows of one transaction do.
    sites = await writeSitesOfAges(range(120).map((index) => Math.min(index, 40) * 10));
    const device = await createSignedInDevice(inspector);
    device.network.setOnline(false);
    phone = await startSyncClient(inspector, { device, shouldDownload: false });
    gate = createResponseGate();
    phone.interceptNext("fetchRows/sites", (sendRequest) => sendRequest());
    phone.interceptNext("fetchRows/sites", gate.interceptRequest);
    phone.setOnline(true);
    await gate.arrival;
  });

  test("has stored the most recent rows", async () => {
    const storedIds = (await phone.database.loadRows("sites")).map((site) => site.id);

    expect(storedIds).toHaveLength(50);
    expect(storedIds).toEqual(expect.arrayContaining(sites.slice(0, 40).map((site) => site.id)));
    expect(phone.getStatus().isFirstDownload).toBe(true);
  });

  test("resumes after a restart with the remaining rows", async () => {
    const firstPageIds = getReadIds(phone, "sites").slice(0, 50);
    phone.readRows.length = 0;

    await phone.restart();

    await phone.waitForStatus({ isFirstDownload: false });
    expect(await phone.database.loadRows("sites")).toHaveLength(120);
    expect(getReadIds(phone, "sites")).not.toContain(firstPageIds.at(-1));
  });

  test("receives a change made during it", async () => {
    const renamedSite = { ...sites[119], name: "Canal Warehouse" };
    await writeRows("sites", [renamedSite]);

    gate.releaseResponse();

    await waitForSite(phone, renamedSite);
    expect(await phone.database.loadRows("sites")).toHaveLength(120);
  });
});

describe("Firestore reads", () => {
  test("of a restart with nothing new are only the 5-minute cursor overlap", async () => {
    const sites = await writeSitesOfAges([0, 4, ...range(6, 106)]);
    const phone = await startSyncClient(inspector);
    phone.readRows.length = 0;

    await phone.restart();
    await phone.waitUntilListening();

    const expectedIds = [sites[0].id, sites[1].id, lab.id, inspector.uid, orgId];
    expect(phone.readRows.map((row) => row.id).sort()).toEqual(expectedIds.sort());
  });

  test("of the idle 60-second sync are none", async () => {
    await writeSitesOfAges([0, 1, 2]);
    const phone = await startSyncClient(inspector);
    await phone.database.issueNumberSuffix();
    phone.readRows.length = 0;
    phone.requestNames.length = 0;
    const syncTime = Date.now() + MINUTE_MS;

    phone.device.setTime(syncTime);
    phone.timers.advanceTime(MINUTE_MS);

    await waitUntil(() => expect(phone.getStatus().lastSyncAt).toBeGreaterThanOrEqual(syncTime));
    expect(phone.requestNames).toEqual([]);
    expect(phone.readRows).toEqual([]);
  });
});

test("a row that commits after a later syncedAt is still pulled", async () => {
  await writeSitesOfAges([0]);
  const phone = await startSyncClient(inspector);
  await phone.close();
  const [lateSite] = await writeSitesOfAges([3]);

  await phone.restart();

  await waitForSite(phone, lateSite);
  expect(await phone.database.loadRows("sites")).toHaveLength(2);
});

test("a row whose write failed on a full disk is pulled again", async () => {
  const phone = await startSyncClient(inspector);
  await phone.waitForStatus({ isFirstDownload: false });
  phone.device.storage.setDiskFull(true);
  const [site] = await writeSitesOfAges([60, 0]);
  await phone.waitForStatus({ pullErrorMessage: expect.stringMatching(/out of storage/) });

  phone.device.storage.setDiskFull(false);
  phone.timers.advanceTime(1000);

  await waitForSite(phone, site);
  await phone.waitForStatus({ pullErrorMessage: null });
});

test("an unreachable server shows as offline, and recovers without a network event", async () => {
  const phone = await startSyncClient(inspector);
  phone.device.setServerReachable(false);
  await phone.waitForStatus({ state: "offline" });
  const site = await addSite(phone);

  phone.device.setServerReachable(true);
  phone.timers.advanceTime(1000);

  await phone.waitForStatus({ state: "synced" });
  expect(await readRow("sites", site.id)).toMatchObject({ name: site.name });
});

test("syncNow succeeds while a reconnection is resetting the Firestore connection", async () => {
  const phone = await startSyncClient(inspector);
  phone.setOnline(false);
  phone.setOnline(true);

  const { error } = await phone.syncNow();

  expect(error).toBeNull();
});

test("a malformed row is skipped and reported, and the rest are stored", async () => {
  const [site] = await writeSitesOfAges([0]);
  await writeRows("sites", [{ id: randomUUID(), orgId, name: { first: "Canal" } }]);

  const phone = await startSyncClient(inspector);

  expect(await phone.database.loadRows("sites")).toMatchObject([site]);
  expect(phone.getStatus().malformedRowCount).toBe(1);
  expect(phone.errors).toMatchObject([{ message: expect.stringMatching(/malformed name/) }]);
});

test("the rows of a corrupt stored value are downloaded again", async () => {
  await writeSitesOfAges(range(0, 300, 10));
  const phone = await startSyncClient(inspector);
  const { storage } = phone.device;
  findStorageKeys(storage, "/rows/sites/").forEach((key) => storage.values.set(key, "[{"));

  await phone.restart();
  await phone.database.loadRows("sites");
  await phone.waitForStatus({ isFirstDownload: false });
  await phone.restart();

  expect(await phone.database.loadRows("sites")).toHaveLength(30);
  expect(phone.getStatus().isFirstDownload).toBe(false);
});

test("a change to the lab role drops the synced rows", async () => {
  await writeSitesOfAges([0]);
  const phone = await startSyncClient(inspector);

  await writeRows("members", [{ ...inspector.member, role: "lab", labId: lab.id }]);

  await waitUntil(() => expect(phone.database.getRow("members", inspector.uid)?.role).toBe("lab"));
  await phone.waitForStatus({ isFirstDownload: false, pullErrorMessage: null });
  expect(await phone.database.loadRows("sites")).toEqual([]);
  expect(findStorageKeys(phone.device.storage, "/rows/sites/")).toEqual([]);
});

test("a deactivation removes uploaded photos from the device and keeps unsent ones", async () => {
  const phone = await startSyncClient(inspector);
  const inspection = await addInspection(phone);
  const uploadedPhoto = await addPhoto(phone, inspection);
  await phone.syncNow();
  await phone.waitForStatus({ state: "synced" });
  phone.setOnline(false);
  const unsentPhoto = await addPhoto(phone, inspection);
  await writeRows("members", [{ ...inspector.member, isActive: false }]);

  await phone.reconnect();

  await waitUntil(() =>
    expect(phone.database.getRow("members", inspector.uid)?.isActive).toBe(false),
  );
  expect(await hasMediaFile(phone, uploadedPhoto.remoteKey)).toBe(false);
  expect(await hasMediaFile(phone, unsentPhoto.remoteKey)).toBe(true);
});

describe("a first download that awaits only the installation code", () => {
  async function startUnregisteredClient(interceptRegistration) {
    const device = await createSignedInDevice(inspector);
    device.network.setOnline(false);
    const phone = await startSyncClient(inspector, { device, shouldDownload: false });
    phone.interceptNext("registerInstallation", interceptRegistration);
    phone.setOnline(true);
    await phone.waitUntilListening();
    return phone;
  }

  test("lasts until the code arrives", async () => {
    const gate = createResponseGate();
    const phone = await startUnregisteredClient(gate.interceptRequest);
    expect(phone.getStatus().isFirstDownload).toBe(true);

    gate.releaseResponse();

    await phone.waitForStatus({ isFirstDownload: false });
  });

  test("shows the error of a rejected request", async () => {
    const gate = createResponseGate();
    const phone = await startUnregisteredClient((sendRequest) =>
      gate.interceptRequest(sendRequest).then(rejectRequest),
    );
    const messages = [];
    phone.account.syncEngine.subscribe(() => messages.push(phone.getStatus().pullErrorMessage));

    gate.releaseResponse();

    await waitUntil(() => expect(messages).toContainEqual(expect.any(String)));
  });

  test("requests it again with backoff after two lost responses", async () => {
    const gate = createResponseGate();
    const phone = await startUnregisteredClient((sendRequest) =>
      dropResponse(() => gate.interceptRequest(sendRequest)),
    );
    phone.interceptNext("registerInstallation", dropResponse);
    gate.releaseResponse();
    await waitUntil(() => expect(phone.timers.hasTimer(2000)).toBe(true));

    phone.timers.advanceTime(2000);

    await phone.waitForStatus({ isFirstDownload: false });
  });
});

test("work made offline during a deactivation syncs after reactivation", async () => {
  const phone = await startSyncClient(inspector);
  phone.setOnline(false);
  const site = await addSite(phone);
  await writeRows("members", [{ ...inspector.member, isActive: false }]);
  await phone.reconnect();
  await waitUntil(() =>
    expect(phone.database.getRow("members", inspector.uid)?.isActive).toBe(false),
  );

  await writeRows("members", [inspector.member]);

  await phone.waitForStatus({ state: "synced" });
  expect(await readRow("sites", site.id)).toMatchObject({ name: site.name });
});
