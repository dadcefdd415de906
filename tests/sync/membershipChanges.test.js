import { callAs, createTestOrganization, findRows } from "../support/organization";
import { addSite } from "../support/sync/fieldWork";
import { startSignedInSession, startTestSession } from "../support/testSession";

let team;

beforeEach(async () => {
  team = await createTestOrganization();
});

function updateInspector(changes) {
  const { id, role, labId, isActive } = { ...team.inspector.member, ...changes };
  return callAs(team.admin, "updateMember", { memberId: id, role, labId, isActive });
}

describe("the session", () => {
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
    session.device.network.setOnline(false);
    await addSite(session.getState().account);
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
