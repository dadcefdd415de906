import { createTestOrganization, findRows, readRow } from "../support/organization";
import {
  addInspection,
  addPhoto,
  addSample,
  hasMediaFile,
  submitOrder,
} from "../support/sync/fieldWork";
import { dropRequest, dropResponse, rejectRequest } from "../support/sync/requestFaults";
import { startSyncClient } from "../support/sync/syncClient";
import { waitUntil } from "../support/waitUntil";

let phone;
let tablet;
let inspection;
let sample;

beforeEach(async () => {
  const { inspector } = await createTestOrganization();
  phone = await startSyncClient(inspector);
  inspection = await addInspection(phone, { status: "completed" });
  sample = await addSample(phone, inspection);
  await phone.syncNow();
  tablet = await startSyncClient(inspector);
  await tablet.database.loadChildRows("samples", inspection.id);
});

function setFindings({ database }, findings) {
  return database.updateRow("inspections", inspection.id, { answers: { findings } });
}

function advanceClock({ device }) {
  device.setTime(Date.now() + 600_000);
}

async function restoreOnlyConflict(client) {
  const { conflicts } = client.getUnsentWork();
  expect(conflicts).toHaveLength(1);
  await client.database.restoreConflict(conflicts[0].id);
  await client.syncNow();
}

test.each([
  { laterDevice: "phone", earlierDevice: "tablet" },
  { laterDevice: "tablet", earlierDevice: "phone" },
])(
  "the later edit, on the $laterDevice, is stored and the other can be restored",
  async ({ laterDevice, earlierDevice }) => {
    advanceClock({ phone, tablet }[laterDevice]);
    phone.setOnline(false);
    await setFindings(phone, "phone");
    await setFindings(tablet, "tablet");
    await tablet.syncNow();

    await phone.reconnect();
    expect((await readRow("inspections", inspection.id)).answers).toEqual({
      findings: laterDevice,
    });

    await restoreOnlyConflict(phone);
    await waitUntil(() =>
      expect(tablet.database.getRow("inspections", inspection.id).answers).toEqual({
        findings: earlierDevice,
      }),
    );
  },
);

test("the same edit on two devices is not a conflict", async () => {
  phone.setOnline(false);
  await Promise.all([setFindings(phone, "Dry"), setFindings(tablet, "Dry")]);
  await tablet.syncNow();

  await phone.reconnect();

  expect(phone.getStatus()).toMatchObject({ state: "synced", conflictCount: 0 });
});

test("an edit is kept when both clocks are behind the version that two devices changed", async () => {
  advanceClock(phone);
  await setFindings(phone, "clock ahead");
  await phone.syncNow();
  await tablet.syncNow();
  phone.setOnline(false);
  const now = Date.now();
  const stoppedClock = jest.spyOn(Date, "now").mockReturnValue(now);
  phone.device.setTime("2025-06-02T12:00:00.100Z");
  tablet.device.setTime("2025-06-02T12:00:00.600Z");
  await setFindings(tablet, "tablet");
  await setFindings(phone, "phone, first edit");
  await phone.restart();
  await setFindings(phone, "phone");
  stoppedClock.mockRestore();
  await tablet.syncNow();

  await phone.reconnect();

  const replacedVersions = phone.getUnsentWork().conflicts.map((conflict) => conflict.payload);
  const versions = [await readRow("inspections", inspection.id), ...replacedVersions];
  expect(versions.map(({ answers }) => answers.findings).sort()).toEqual(["phone", "tablet"]);
});

test("a rejected push keeps the version that an unanswered attempt may have replaced", async () => {
  phone.setOnline(false);
  const tabletVersion = await setFindings(tablet, "tablet");
  advanceClock(phone);
  await setFindings(phone, "phone");
  const updateRows = jest.spyOn(phone.device.services.remoteDatabase, "updateRows");
  for (const failCommit of [dropRequest, rejectRequest]) {
    updateRows.mockImplementationOnce((_, planWrites) =>
      planWrites([tabletVersion]).then(failCommit),
    );
  }

  await phone.reconnect();
  await phone.syncNow();

  expect(phone.getUnsentWork()).toMatchObject({
    items: [{ isFailed: true }],
    conflicts: [{ payload: { answers: { findings: "tablet" } } }],
  });
});

test("a deletion removes the inspection, its children and its files from another device", async () => {
  const photo = await addPhoto(phone, inspection);
  await phone.syncNow();
  await phone.waitForStatus({ state: "synced" });
  await tablet.syncNow();

  await tablet.database.deleteRow("inspections", inspection.id);
  await tablet.syncNow();

  await waitUntil(() => expect(phone.database.getRow("inspections", inspection.id)).toBeNull());
  await phone.restart();
  expect(await phone.database.loadChildRows("samples", inspection.id)).toEqual([]);
  expect(await hasMediaFile(phone, photo.remoteKey)).toBe(false);
  expect(phone.getStatus().conflictCount).toBe(0);
});

test("unsent work under a pulled tombstone is restored as a new draft", async () => {
  phone.setOnline(false);
  await addSample(phone, inspection, { locationDesc: "Attic" });
  await addPhoto(phone, inspection);
  await tablet.database.deleteRow("inspections", inspection.id);
  await tablet.syncNow();
  await phone.reconnect();

  await restoreOnlyConflict(phone);

  await phone.waitForStatus({ state: "synced", conflictCount: 0 });
  const [draft] = await findRows("inspections", { orgId: inspection.orgId, deleted: false });
  const [photo] = await findRows("photos", { inspectionId: draft.id });
  expect(draft).toMatchObject({ status: "draft", number: inspection.number });
  expect(await findRows("samples", { inspectionId: draft.id })).toMatchObject([
    { locationDesc: "Attic" },
  ]);
  await expect(tablet.account.mediaStore.getUrl(photo.remoteKey)).resolves.toMatch(/\.jpg$/);
});

test("a deletion that overwrites an unseen edit keeps that edit for Restore", async () => {
  phone.setOnline(false);
  await tablet.database.updateRow("samples", sample.id, { notes: "Damp" });
  await tablet.syncNow();
  advanceClock(phone);
  await phone.database.deleteRow("samples", sample.id);
  await phone.reconnect();

  await restoreOnlyConflict(phone);

  const samples = await findRows("samples", { inspectionId: inspection.id, deleted: false });
  expect(samples).toMatchObject([{ notes: "Damp" }]);
});

describe("an inspection deleted offline while another device syncs a new sample", () => {
  beforeEach(async () => {
    tablet.setOnline(false);
    await tablet.syncNow();
    await addSample(phone, inspection);
    await phone.syncNow();
    await tablet.database.deleteRow("inspections", inspection.id);
    await tablet.reconnect();
  });

  test("is restored with that sample", async () => {
    expect(await readRow("inspections", inspection.id)).toMatchObject({ deleted: false });
    expect(await tablet.database.loadChildRows("samples", inspection.id)).toHaveLength(2);
  });

  test("is deleted once the user confirms the deletion in Sync", async () => {
    await restoreOnlyConflict(tablet);

    expect(await readRow("inspections", inspection.id)).toMatchObject({ deleted: true });
  });
});

test("the device's own unacknowledged sample does not prevent a deletion", async () => {
  phone.interceptNext("updateRows", (sendRequest) => {
    phone.setOnline(false);
    return dropResponse(sendRequest);
  });
  const newSample = await addSample(phone, inspection);
  await phone.syncNow();
  await phone.database.updateRow("samples", newSample.id, { notes: "Damp" });
  await phone.database.deleteRow("inspections", inspection.id);

  await phone.reconnect();

  expect(await readRow("inspections", inspection.id)).toMatchObject({ deleted: true });
});

test("an inspection that another device has ordered from is restored after its deletion", async () => {
  phone.setOnline(false);
  await phone.database.deleteRow("inspections", inspection.id);
  await submitOrder(tablet, inspection, [sample]);
  await tablet.syncNow();

  await phone.reconnect();

  expect(phone.database.getRow("inspections", inspection.id)).toMatchObject({
    activeOrderCount: 1,
  });
  expect(phone.getUnsentWork().items).toMatchObject([{ lastError: { reason: "has_orders" } }]);
});

test("an inspection created and deleted offline sends nothing", async () => {
  phone.setOnline(false);
  const draft = await addInspection(phone);
  const photo = await addPhoto(phone, draft);
  await phone.database.deleteRow("inspections", draft.id);

  await phone.reconnect();

  expect(await readRow("inspections", draft.id)).toBeNull();
  expect(await hasMediaFile(phone, photo.remoteKey)).toBe(false);
  expect(phone.getStatus()).toMatchObject({ state: "synced", conflictCount: 0 });
});
