import { randomUUID } from "node:crypto";

import { callAuthApi } from "../../dev/emulatorAdmin";
import { CROCKFORD_ALPHABET } from "../../domain/recordNumbers";
import {
  addMember,
  callAs,
  createTestOrganization,
  createTestUser,
  findRows,
  readRow,
  writeRows,
} from "../support/organization";
import { addInspection, addOwnedRow } from "../support/server/records";

const NEW_ORGANIZATION = { name: " Northgate ", orderNumberPrefix: "nge", displayName: "Morgan" };

let team;

beforeEach(async () => {
  team = await createTestOrganization();
});

function updateMember({ uid, member }, changes) {
  return callAs(team.admin, "updateMember", { ...member, memberId: uid, ...changes });
}

describe("createOrganization", () => {
  test("makes the caller the admin of the new organization", async () => {
    const user = await createTestUser();

    const { member, organization } = await callAs(user, "createOrganization", NEW_ORGANIZATION);

    expect(member).toMatchObject({ id: user.uid, role: "admin", orgId: organization.id });
    expect(organization).toMatchObject({ name: "Northgate", orderNumberPrefix: "NGE" });
  });

  test("returns the same organization when repeated", async () => {
    const user = await createTestUser();
    const firstResponse = await callAs(user, "createOrganization", NEW_ORGANIZATION);

    expect(await callAs(user, "createOrganization", NEW_ORGANIZATION)).toEqual(firstResponse);
  });

  test("rejects a member of another organization", async () => {
    const call = callAs(team.inspector, "createOrganization", NEW_ORGANIZATION);

    await expect(call).rejects.toMatchObject({ reason: "already_member" });
  });
});

test("updateOrganization stores only the name and contact details", async () => {
  const payload = { name: "Southgate", contactPhone: "555", plan: "pro", orderNumberPrefix: "ZZ" };

  await callAs(team.admin, "updateOrganization", payload);

  expect(await readRow("organizations", team.orgId)).toEqual({
    ...team.organization,
    name: "Southgate",
    contactPhone: "555",
    syncedAt: expect.any(Number),
  });
});

test("getMembership withholds the organization from a deactivated member", async () => {
  await updateMember(team.inspector, { isActive: false });

  const membership = await callAs(team.inspector, "getMembership");

  expect(membership).toMatchObject({ member: { isActive: false }, organization: null });
});

describe("updateMember", () => {
  test("clears labId when lab staff become an inspector", async () => {
    await updateMember(team.labStaff, { role: "inspector" });

    const member = await readRow("members", team.labStaff.uid);
    expect(member).toMatchObject({ role: "inspector", labId: null });
  });

  test.each([{ role: "inspector" }, { isActive: false }])(
    "rejects %j for the last active admin",
    async (changes) => {
      await addMember(team.orgId, { role: "admin", isActive: false });

      await expect(updateMember(team.admin, changes)).rejects.toMatchObject({
        reason: "last_admin",
      });
    },
  );

  test("lets an admin change their own role when another admin exists", async () => {
    await updateMember(team.inspector, { role: "admin" });

    await updateMember(team.admin, { role: "inspector" });

    expect(await readRow("members", team.admin.uid)).toMatchObject({ role: "inspector" });
  });

  test("revokes the open invites of a deactivated admin", async () => {
    const otherAdmin = await addMember(team.orgId, { role: "admin" });
    const invite = { inviteId: randomUUID(), role: "admin", inviteeName: "Luis" };
    await callAs(otherAdmin, "createInvite", invite);

    await updateMember(otherAdmin, { isActive: false });

    expect(await callAs(team.admin, "listInvites")).toEqual({ invites: [] });
  });
});

describe("deleteAccount", () => {
  test("removes the sign-in", async () => {
    const { email, password } = team.inspector;

    await callAs(team.inspector, "deleteAccount");

    const signIn = callAuthApi("signInWithPassword", { email, password });
    await expect(signIn).rejects.toThrow("EMAIL_NOT_FOUND");
  });

  test("leaves tombstones without the email and the license number", async () => {
    const { uid } = team.inspector;
    const license = await addOwnedRow("licenses", { orgId: team.orgId, ownerId: uid });

    await callAs(team.inspector, "deleteAccount");

    expect(await readRow("members", uid)).toMatchObject({
      deleted: true,
      isActive: false,
      email: null,
    });
    expect(await readRow("licenses", license.id)).toMatchObject({ deleted: true, number: null });
  });

  test("keeps the member's inspections", async () => {
    const inspection = await addInspection(team.inspector);

    await callAs(team.inspector, "deleteAccount");

    expect(await readRow("inspections", inspection.id)).toMatchObject(inspection);
  });

  test("cannot be undone by reactivating the member", async () => {
    await callAs(team.inspector, "deleteAccount");

    const call = updateMember(team.inspector, { isActive: true });

    await expect(call).rejects.toMatchObject({ reason: "not_found" });
  });

  test("rejects the last admin while other members are active", async () => {
    await expect(callAs(team.admin, "deleteAccount")).rejects.toMatchObject({
      reason: "last_admin",
    });
  });

  test("accepts the last admin when no other member is active", async () => {
    await updateMember(team.inspector, { isActive: false });
    await updateMember(team.labStaff, { isActive: false });

    await expect(callAs(team.admin, "deleteAccount")).resolves.toEqual({});
  });

  test("accepts a repeat from a user with no membership", async () => {
    const user = await createTestUser();
    await callAs(user, "deleteAccount");

    await expect(callAs(user, "deleteAccount")).resolves.toEqual({});
  });
});

describe("registerInstallation", () => {
  async function registerInstallation(user, installationId) {
    const { installationCode } = await callAs(user, "registerInstallation", { installationId });
    return installationCode;
  }

  test("gives each user and device pair its own stable code", async () => {
    const codes = [
      await registerInstallation(team.inspector, "phone"),
      await registerInstallation(team.inspector, "tablet"),
      await registerInstallation(team.admin, "phone"),
      await registerInstallation(team.inspector, "phone"),
    ];

    expect(codes).toEqual(["00", "01", "02", "00"]);
  });

  test("recycles the longest unused code after all 1,024 are assigned", async () => {
    const characters = [...CROCKFORD_ALPHABET];
    const codes = characters.flatMap((first) => characters.map((second) => first + second));
    const entries = codes.slice(0, -1).map((code) => {
      const lastSeenAt = code === "K7" ? "2024-01-01T00:00:00.000Z" : "2025-01-01T00:00:00.000Z";
      return { code, lastSeenAt };
    });
    await writeRows("installations", [{ id: team.orgId, entries }]);

    expect(await registerInstallation(team.inspector, "phone")).toBe("ZZ");
    expect(await registerInstallation(team.inspector, "tablet")).toBe("K7");
  });
});

describe("push tokens", () => {
  async function findTokenOwnerIds(token) {
    const members = await findRows("members", { orgId: team.orgId });
    return members.flatMap(({ id, pushTokens }) =>
      pushTokens.filter((storedToken) => storedToken === token).map(() => id),
    );
  }

  test("registering a token twice stores it once", async () => {
    const token = randomUUID();

    await callAs(team.inspector, "registerPushToken", { token });
    await callAs(team.inspector, "registerPushToken", { token });

    expect(await findTokenOwnerIds(token)).toEqual([team.inspector.uid]);
  });

  test("registering a token removes it from the phone's previous user", async () => {
    const token = randomUUID();
    await callAs(team.inspector, "registerPushToken", { token });

    await callAs(team.labStaff, "registerPushToken", { token });

    expect(await findTokenOwnerIds(token)).toEqual([team.labStaff.uid]);
  });

  test("a phone unregisters its token after signing out", async () => {
    const token = randomUUID();
    await callAs(team.inspector, "registerPushToken", { token });

    await callAs(null, "unregisterPushToken", { token });

    expect(await findTokenOwnerIds(token)).toEqual([]);
  });

  test("an eleventh token replaces the oldest", async () => {
    const tokens = Array.from({ length: 11 }, () => randomUUID());
    const user = await addMember(team.orgId, { pushTokens: tokens.slice(0, 10) });

    await callAs(user, "registerPushToken", { token: tokens[10] });

    expect(await readRow("members", user.uid)).toMatchObject({ pushTokens: tokens.slice(1) });
  });
});
