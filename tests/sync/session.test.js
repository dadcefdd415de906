import noop from "lodash/noop";

import { SESSION_KEY } from "../../sync/sessionStorage";
import { createTestOrganization, findRows, readRow } from "../support/organization";
import { addSite } from "../support/sync/fieldWork";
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
