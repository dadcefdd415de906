import noop from "lodash/noop";

import { createCaptureStore } from "../../database/photoCaptures";
import { SESSION_KEY } from "../../sync/sessionStorage";
import {
  callAs,
  createTestOrganization,
  createTestUser,
  findRows,
  readRow,
  writeRows,
} from "../support/organization";
import { addSite } from "../support/sync/fieldWork";
import { findStorageKeys } from "../support/sync/offlineStore";
import { dropRequest, dropResponse } from "../support/sync/requestFaults";
import { startSignedInSession, startTestSession } from "../support/testSession";

let team;

beforeEach(async () => {
  team = await createTestOrganization();
});

/** Auth on a slow connection: it has not started, so it reports no user and queues a sign-out. */
function stallAuth({ auth }) {
  const signOut = () => new Promise(noop);
  return { auth: { ...auth, getUser: () => null, subscribe: () => noop, signOut } };
}

/** Returns an `overrideServices` that applies `intercept` to the first call of a function. */
function interceptFirstCall(intercept) {
  return ({ callFunction }) => ({
    callFunction: jest
      .fn(callFunction)
      .mockImplementationOnce((name, payload) => intercept(() => callFunction(name, payload))),
  });
}

async function addOfflineSites(session, names) {
  session.device.network.setOnline(false);
  for (const name of names) {
    await addSite(session.getState().account, { name });
  }
}

function updateInspector(changes) {
  const { id, role, labId, isActive } = { ...team.inspector.member, ...changes };
  return callAs(team.admin, "updateMember", { memberId: id, role, labId, isActive });
}

describe("start-up", () => {
  test("opens the stored session offline without waiting for Auth", async () => {
    const firstLaunch = await startSignedInSession(team.inspector);
    firstLaunch.device.setOnline(false);

    const session = await firstLaunch.restartSession({ overrideServices: stallAuth });

    expect(session.statuses).toEqual(["ready"]);
    expect(session.getState()).toMatchObject({
      member: { displayName: "Dana Reyes" },
      organization: { name: "Northgate Environmental" },
      needsSignIn: false,
    });
  });

  test("fails instead of starting empty when storage cannot be read, and recovers on retry", async () => {
    const firstLaunch = await startSignedInSession(team.inspector);
    await addOfflineSites(firstLaunch, ["Canal Warehouse"]);
    jest
      .spyOn(firstLaunch.device.storage, "getAllKeys")
      .mockRejectedValueOnce(new Error("I/O error"));

    const session = await firstLaunch.restartSession();
    expect(session.getState()).toMatchObject({ status: "failed", account: null });
    await session.restoreSession();

    await session.waitForSyncStatus({ pendingCount: 1 });
  });

  test("rebuilds a corrupt stored session from Auth's user", async () => {
    const firstLaunch = await startSignedInSession(team.inspector);
    firstLaunch.device.terminateApp();
    firstLaunch.device.storage.values.set(SESSION_KEY, '{"user":');

    const session = await firstLaunch.restartSession();

    await session.waitForState({ status: "ready", user: { uid: team.inspector.uid } });
    expect(session.errors).toEqual([expect.objectContaining({ code: "data-loss" })]);
  });

  test("completes a sign-out that was interrupted before Auth signed out", async () => {
    const firstLaunch = await startSignedInSession(team.inspector);
    const secondLaunch = await firstLaunch.restartSession({ overrideServices: stallAuth });
    secondLaunch.signOut();
    await secondLaunch.waitForState({ status: "signed_out" });

    const session = await secondLaunch.restartSession();
    await session.waitForState({ needsSignIn: true });
    await session.restoreSession();

    expect(session.statuses).not.toContain("ready");
  });
});

describe("sign-in", () => {
  test("stores nothing after an incorrect password", async () => {
    const session = await startTestSession();

    const attempt = session.signIn({ ...team.inspector, password: "wrong-password" });

    await expect(attempt).rejects.toMatchObject({ reason: "wrong_credentials" });
    expect(session.device.storage.values.size).toBe(0);
  });

  test("resumes without the password when the membership request was dropped", async () => {
    const session = await startTestSession({ overrideServices: interceptFirstCall(dropRequest) });
    await session.signIn(team.inspector);
    expect(session.getState()).toMatchObject({ status: "failed", error: { code: "unavailable" } });

    await session.restoreSession();

    expect(session.getState().status).toBe("ready");
  });

  test("opens the organization whose creation response was dropped", async () => {
    const session = await startTestSession({ overrideServices: interceptFirstCall(dropResponse) });
    await session.createAccount({ email: `new-${team.admin.email}`, password: "password" });
    const values = { displayName: "Sam Lee", name: "First name", orderNumberPrefix: "FIR" };
    await expect(session.createOrganization(values)).rejects.toMatchObject({ code: "unavailable" });

    const attempt = session.createOrganization({ ...values, name: "Second name" });

    await expect(attempt).rejects.toMatchObject({ reason: "already_member" });
    expect(session.getState()).toMatchObject({
      status: "ready",
      organization: { name: "First name" },
    });
  });

  test("keeps working when the Auth session ends, and syncs after the next sign-in", async () => {
    const session = await startSignedInSession(team.inspector);
    await session.device.services.auth.signOut();
    await session.waitForState({ status: "ready", needsSignIn: true });
    const site = await addSite(session.getState().account);

    await session.signIn(team.inspector);

    await session.waitForSyncStatus({ state: "synced" });
    expect(await readRow("sites", site.id)).toMatchObject({ ownerId: team.inspector.uid });
  });
});

describe("membership changes", () => {
  test("follows a role change and stores it for the next launch", async () => {
    const firstLaunch = await startSignedInSession(team.inspector);
    await updateInspector({ role: "admin" });
    await firstLaunch.waitForState({ member: { role: "admin" } });
    firstLaunch.device.setOnline(false);

    const session = await firstLaunch.restartSession();

    expect(session.getState()).toMatchObject({ status: "ready", member: { role: "admin" } });
  });

  test("hides the previous role's rows from a member who signs in as lab staff", async () => {
    const session = await startSignedInSession(team.inspector);
    await addSite(session.getState().account);
    await session.waitForSyncStatus({ state: "synced" });
    await session.signOut();
    await updateInspector({ role: "lab", labId: team.lab.id });
    // Sign-in succeeds, but sync cannot start.
    session.device.network.setOnline(false);

    await session.signIn(team.inspector);

    expect(await session.getState().account.database.loadRows("sites")).toEqual([]);
  });

  test("becomes ready when a member who signed in while deactivated is reactivated", async () => {
    await updateInspector({ isActive: false });
    const session = await startTestSession();
    await session.signIn(team.inspector);
    expect(session.getState().status).toBe("deactivated");
    await session.waitUntilListening();

    await updateInspector({ isActive: true });

    await session.waitForState({ status: "ready", organization: { id: team.orgId } });
  });

  test("sends the work of a member who was deactivated offline once they are reactivated", async () => {
    const session = await startSignedInSession(team.inspector);
    await addOfflineSites(session, ["Canal Warehouse"]);
    await updateInspector({ isActive: false });
    session.device.network.setOnline(true);
    await session.waitForState({ status: "deactivated" });
    await session.getState().account.syncEngine.syncNow();
    await session.waitUntilListening();

    await updateInspector({ isActive: true });

    await session.waitForSyncStatus({ state: "synced" });
    expect(await findRows("sites", { orgId: team.orgId })).toHaveLength(1);
  });
});

test("three changes pending at sign-out are hidden from lab staff, and sync when their owner returns", async () => {
  const { inspector, labStaff, orgId } = team;
  const session = await startSignedInSession(inspector);
  await addOfflineSites(session, ["Site A", "Site B", "Site C"]);
  await session.signOut();
  session.device.network.setOnline(true);

  await session.signIn(labStaff);
  const labAccount = session.getState().account;
  await labAccount.syncEngine.syncNow();
  expect(await labAccount.database.loadRows("sites")).toEqual([]);
  expect(labAccount.syncEngine.getStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  expect(await findRows("sites", { orgId })).toEqual([]);

  await session.signOut();
  await session.signIn(inspector);
  await session.waitForSyncStatus({ state: "synced" });
  const sites = await findRows("sites", { orgId, ownerId: inspector.uid });
  expect(sites.map((site) => site.name).sort()).toEqual(["Site A", "Site B", "Site C"]);
});

describe("account deletion", () => {
  test("removes everything that the device stored for the account", async () => {
    const { inspector } = team;
    const session = await startSignedInSession(inspector);

    await session.deleteAccount(inspector);
    await session.updatePushToken();

    expect([...session.device.storage.values].flat().join()).not.toContain(inspector.uid);
  });

  test("ends field work on the account's other devices", async () => {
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
    await addOfflineSites(session, ["Canal Warehouse"]);

    const attempt = session.deleteAccount(team.inspector);

    await expect(attempt).rejects.toMatchObject({ reason: "unsent_work" });
  });

  test("is rejected while the device holds the only copy of a losing version", async () => {
    const session = await startSignedInSession(team.inspector);
    session.device.network.setOnline(false);
    const site = await addSite(session.getState().account);
    await writeRows("sites", [{ ...site, notes: "Later edit", updatedAt: site.updatedAt + 1 }]);
    session.device.network.setOnline(true);
    await session.waitForSyncStatus({ state: "synced", conflictCount: 1 });

    const attempt = session.deleteAccount(team.inspector);

    await expect(attempt).rejects.toMatchObject({ reason: "unsent_work" });
  });

  test("is rejected while a picture is not stamped", async () => {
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
