import { TABLE_NAMES, TABLES } from "../../database/core/tables";
import { getOrderDraftKey } from "../../database/orders";
import { createCaptureStore } from "../../database/photoCaptures";
import { requestMediaAs } from "../../dev/emulatorAdmin";
import { getMediaFileKey } from "../../domain/media";
import deviceFixture from "../fixtures/formatVersion1/device.json";
import serverFixture from "../fixtures/formatVersion1/server.json";
import { findRows, readRow } from "../support/organization";
import { restoreDevice, restoreServer } from "../support/sync/storedFixture";
import { startTestSession } from "../support/testSession";

// The fixture is what version 1 of the app stored. Do not edit it to make a test pass: phones hold
// this format, so a change of format needs a migration.

const { user, organization } = deviceFixture.values["labbound/v1/session"];

async function openFixtureOffline() {
  await restoreServer(organization.id, serverFixture);
  const device = await restoreDevice(user, deviceFixture);
  device.network.setOnline(false);
  const session = await startTestSession({ device });
  const { database } = session.getState().account;
  const [inspection] = await database.loadRows("inspections");
  return { session, database, inspection };
}

async function loadStoredRow(database, table, row) {
  const { parentField } = TABLES[table];
  if (parentField) {
    await database.loadChildRows(table, row[parentField]);
  }
  return database.loadRow(table, row.id);
}

describe("opened offline", () => {
  let session;
  let database;
  let inspection;

  beforeEach(async () => {
    ({ session, database, inspection } = await openFixtureOffline());
  });

  test("restores the session", () => {
    expect(session.getState().status).toBe("ready");
  });

  test("lists five pending changes and one conflict", () => {
    expect(session.getState().account.syncEngine.getStatus()).toMatchObject({
      pendingCount: 5,
      failedCount: 0,
      conflictCount: 1,
      isFirstDownload: false,
    });
  });

  test("finds every downloaded row that has no pending deletion", async () => {
    const missingIds = [];
    for (const [path, row] of Object.entries(serverFixture)) {
      const [table] = path.split("/");
      if (TABLE_NAMES.includes(table) && !(await loadStoredRow(database, table, row))) {
        missingIds.push(row.id);
      }
    }

    const deletion = database.getUnsentWork().items.find(({ op }) => op === "delete");
    expect(missingIds).toEqual([deletion.rowId]);
    expect(session.errors).toEqual([]);
  });

  test("reads the sample draft", async () => {
    expect(await database.readDraft(`samples:${inspection.id}`)).toMatchObject({
      new: { locationDesc: "Boiler room" },
    });
  });

  test("reads the order draft", async () => {
    expect(await database.readDraft(getOrderDraftKey(inspection.id))).toMatchObject({
      notes: "Call before analysis",
    });
  });

  test("reads the capture that has no watermark", async () => {
    const { loadCaptures } = createCaptureStore({ ...session.device.services, uid: user.uid });

    expect(await loadCaptures()).toMatchObject([{ inspectionId: inspection.id }]);
  });

  test("continues the record numbers after 0004", async () => {
    expect(await database.issueNumberSuffix()).toBe("0005");
  });
});

describe("synced after its conflict is restored", () => {
  const orgId = organization.id;
  let inspectionId;
  let idToken;

  beforeAll(async () => {
    const { session, database, inspection } = await openFixtureOffline();
    await database.restoreConflict(database.getUnsentWork().conflicts[0].id);
    session.device.network.setOnline(true);
    await session.waitForSyncStatus({ state: "synced", conflictCount: 0 });
    inspectionId = inspection.id;
    idToken = await session.device.services.auth.getIdToken();
  });

  test("sends the edited answer", async () => {
    expect(await readRow("inspections", inspectionId)).toMatchObject({
      answers: { findings: "Staining above the library window" },
    });
  });

  test("deletes the other inspection", async () => {
    const inspections = await findRows("inspections", { orgId, deleted: false });

    expect(inspections).toMatchObject([{ id: inspectionId }]);
  });

  test("submits the order of the new sample", async () => {
    const [order] = await findRows("orders", { orgId, status: "submitted" });

    expect(await readRow("samples", order.sampleLines[0].sampleId)).toMatchObject({
      locationDesc: "Gym",
      orderId: order.id,
    });
  });

  test("uploads the photo", async () => {
    const [photo] = await findRows("photos", { orgId, caption: "Gym wall" });

    expect((await requestMediaAs({ idToken }, "GET", photo.remoteKey)).status).toBe(200);
  });

  test("sends the restored version", async () => {
    expect(await findRows("sites", { orgId })).toMatchObject([{ notes: "Gate code 4411" }]);
  });
});

test("the server serves a file that it stored in this format", async () => {
  const { session, database, inspection } = await openFixtureOffline();
  const { mediaStore, removeUploadedFiles } = session.getState().account;
  const photos = await database.loadChildRows("photos", inspection.id);
  const { remoteKey } = photos.find(({ caption }) => caption === "Library ceiling");
  await removeUploadedFiles();

  const uri = await mediaStore.getUrl(remoteKey);

  const expectedBase64 = deviceFixture.files[getMediaFileKey(user.uid, remoteKey)];
  expect(await session.device.files.readBase64(uri)).toBe(expectedBase64);
});
