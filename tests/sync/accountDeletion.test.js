import { createCaptureStore } from "../../database/photoCaptures";
import { callAs, createTestOrganization, createTestUser, writeRows } from "../support/organization";
import { addSite } from "../support/sync/fieldWork";
import { findStorageKeys } from "../support/sync/offlineStore";
import { startSignedInSession, startTestSession } from "../support/testSession";

let team;

beforeEach(async () => {
  team = await createTestOrganization();
});

describe("account deletion", () => {
  test("removes everything that the device stored for the account", async () => {
    const { inspector } = team;
    const session = await startSignedInSession(inspector);

    await session.deleteAccount(inspector);
    await session.updatePushToken();

    expect([...session.device.storage.values].flat().join()).not.toContain(inspector.uid);
  });

  test("deactivates the session on the account's other devices", async () => {
    const session = await startSignedInSession(team.inspector);

    await callAs(team.inspector, "deleteAccount", {});

    await session.waitForState({ status: "deactivated", member: { deleted: true } });
  });

  test("removes the data on another device when that device signs out", async () => {
    const { inspector } = team;
    const session = await startSignedInSession(inspector);
    await callAs(inspector, "deleteAccount", {});
    await session.waitForState({ member: { deleted: true } });

    await session.signOut();

    expect(findStorageKeys(session.device.storage, inspector.uid)).toEqual([]);
  });

  test("is rejected while there is unsent work", async () => {
    const session = await startSignedInSession(team.inspector);
    session.device.network.setOnline(false);
    await addSite(session.getState().account);

    const attempt = session.deleteAccount(team.inspector);

    await expect(attempt).rejects.toMatchObject({ reason: "unsent_work" });
  });

  test("is rejected while the device holds the only copy of a replaced version", async () => {
    const session = await startSignedInSession(team.inspector);
    session.device.network.setOnline(false);
    const site = await addSite(session.getState().account);
    await writeRows("sites", [{ ...site, notes: "Later edit", updatedAt: site.updatedAt + 1 }]);
    session.device.network.setOnline(true);
    await session.waitForSyncStatus({ state: "synced", conflictCount: 1 });

    const attempt = session.deleteAccount(team.inspector);

    await expect(attempt).rejects.toMatchObject({ reason: "unsent_work" });
  });

  test("is rejected while a capture has no watermark", async () => {
    const { inspector } = team;
    const session = await startSignedInSession(inspector);
    const { files } = session.device;
    const pictureUri = await files.writeTemporaryText("camera.jpg", "picture");
    await createCaptureStore({ uid: inspector.uid, files }).saveCapture({ id: "1" }, pictureUri);

    await expect(session.deleteAccount(inspector)).rejects.toMatchObject({ reason: "unsent_work" });
  });

  test("succeeds for a user without a membership", async () => {
    const user = await createTestUser();
    const session = await startTestSession();
    await session.signIn(user);

    await session.deleteAccount(user);

    await expect(session.signIn(user)).rejects.toMatchObject({ reason: "wrong_credentials" });
  });
});
