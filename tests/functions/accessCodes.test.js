import { randomBytes, randomUUID } from "node:crypto";

import { callAuthApi } from "../../dev/emulatorAdmin";
import { formatAccessCode } from "../../domain/accounts";
import {
  addMember,
  callAs,
  createTestOrganization,
  createTestUser,
  readRow,
  writeRows,
} from "../support/organization";

const WRONG_CODE = "0000-0000-0000";
const MAX_FAILED_ATTEMPT_COUNT = 10;

let team;

beforeAll(async () => {
  team = await createTestOrganization();
});

async function expireRow(table, id) {
  const row = await readRow(table, id);
  await writeRows(table, [{ ...row, expiresAt: new Date(Date.now() - 1000).toISOString() }]);
}

async function exhaustAttempts(submitCode) {
  for (let attempt = 0; attempt < MAX_FAILED_ATTEMPT_COUNT; attempt += 1) {
    await expect(submitCode(WRONG_CODE)).rejects.toMatchObject({ reason: "invalid_code" });
  }
}

describe("invites", () => {
  async function createInvite(inviteId = randomUUID()) {
    const payload = { inviteId, role: "lab", labId: team.lab.id, inviteeName: "Luis" };
    return { inviteId, ...(await callAs(team.admin, "createInvite", payload)) };
  }

  async function redeemInvite(code, user) {
    const payload = { code, displayName: "Luis Ortega", role: "admin" };
    return callAs(user ?? (await createTestUser()), "redeemInvite", payload);
  }

  async function findListedInvites(inviteId) {
    const { invites } = await callAs(team.admin, "listInvites");
    return invites.filter(({ id }) => id === inviteId);
  }

  test("redemption grants the invite's role and lab, not a requested role", async () => {
    const { code } = await createInvite();

    const { member } = await redeemInvite(code);

    expect(member).toMatchObject({ orgId: team.orgId, role: "lab", labId: team.lab.id });
  });

  test("letter case, spaces and dashes in a code are ignored", async () => {
    const { code } = await createInvite();

    const { member } = await redeemInvite(` ${formatAccessCode(code).toLowerCase()} `);

    expect(member.orgId).toBe(team.orgId);
  });

  test("the code is not stored", async () => {
    const { inviteId, code } = await createInvite();

    expect(JSON.stringify(await readRow("invites", inviteId))).not.toContain(code);
  });

  test("the list has neither the code nor its hash", async () => {
    const { inviteId, expiresAt } = await createInvite();

    expect(await findListedInvites(inviteId)).toEqual([
      { id: inviteId, role: "lab", labId: team.lab.id, inviteeName: "Luis", expiresAt },
    ]);
  });

  test("repeating createInvite leaves only the newer code valid", async () => {
    const firstInvite = await createInvite();
    const secondInvite = await createInvite(firstInvite.inviteId);

    await expect(redeemInvite(firstInvite.code)).rejects.toMatchObject({ reason: "invalid_code" });
    await expect(redeemInvite(secondInvite.code)).resolves.toHaveProperty("member.role", "lab");
  });

  test("repeating redeemInvite returns the same member", async () => {
    const { code } = await createInvite();
    const user = await createTestUser();
    const firstResponse = await redeemInvite(code, user);

    expect(await redeemInvite(code, user)).toEqual(firstResponse);
  });

  describe.each([
    ["used", "used_code", ({ code }) => redeemInvite(code)],
    ["expired", "expired_code", ({ inviteId }) => expireRow("invites", inviteId)],
    ["revoked", "invalid_code", ({ inviteId }) => callAs(team.admin, "revokeInvite", { inviteId })],
  ])("once %s", (_, reason, closeInvite) => {
    let invite;

    beforeAll(async () => {
      invite = await createInvite();
      await closeInvite(invite);
    });

    test("the code is rejected with a message for its field", async () => {
      const expectedError = { reason, fieldErrors: { code: expect.stringContaining("admin") } };

      await expect(redeemInvite(invite.code)).rejects.toMatchObject(expectedError);
    });

    test("the invite is not listed", async () => {
      expect(await findListedInvites(invite.inviteId)).toEqual([]);
    });
  });

  test("a deactivated member cannot rejoin with an invite", async () => {
    const { code } = await createInvite();
    const user = await addMember(team.orgId, { isActive: false });

    await expect(redeemInvite(code, user)).rejects.toMatchObject({ reason: "already_member" });
  });

  test("ten invalid codes lock out that user only", async () => {
    const { code } = await createInvite();
    const user = await createTestUser();

    await exhaustAttempts((wrongCode) => redeemInvite(wrongCode, user));

    await expect(redeemInvite(code, user)).rejects.toMatchObject({ reason: "too_many_attempts" });
    await expect(redeemInvite(code)).resolves.toHaveProperty("member.role", "lab");
  });
});

describe("sign-in codes", () => {
  // Attempts are counted per address, so each test states its own, from the documentation range.
  function createIpAddress() {
    return `2001:db8::${randomBytes(8).toString("hex").match(/.{4}/g).join(":")}`;
  }

  function issueCustomToken(code, forwardedFor = createIpAddress()) {
    return callAs(null, "issueCustomToken", { code }, { "X-Forwarded-For": forwardedFor });
  }

  test("a code signs in the user who created it", async () => {
    const { code } = await callAs(team.inspector, "createSignInCode");

    const { token } = await issueCustomToken(code);

    const session = await callAuthApi("signInWithCustomToken", { token });
    expect(await callAs(session, "getMembership")).toHaveProperty("member.id", team.inspector.uid);
  });

  test.each([
    ["used", "invalid_code", (user, code) => issueCustomToken(code)],
    ["replaced", "invalid_code", (user) => callAs(user, "createSignInCode")],
    ["expired", "expired_code", (user) => expireRow("signInCodes", user.uid)],
    ["of a deleted account", "invalid_code", (user) => callAs(user, "deleteAccount")],
    [
      "of a deactivated member",
      "not_allowed",
      ({ member }) => writeRows("members", [{ ...member, isActive: false }]),
    ],
  ])("a code that is %s is rejected with %s", async (_, reason, invalidateCode) => {
    const user = await addMember(team.orgId);
    const { code } = await callAs(user, "createSignInCode");

    await invalidateCode(user, code);

    await expect(issueCustomToken(code)).rejects.toMatchObject({ reason });
  });

  test("ten invalid codes lock out that address, regardless of the addresses that the client prepends", async () => {
    const { code } = await callAs(team.inspector, "createSignInCode");
    const ipAddress = createIpAddress();
    const submitCode = (text) => issueCustomToken(text, `${createIpAddress()}, ${ipAddress}`);

    await exhaustAttempts(submitCode);

    await expect(submitCode(code)).rejects.toMatchObject({ reason: "too_many_attempts" });
    await expect(issueCustomToken(code)).resolves.toHaveProperty("token");
  });
});
