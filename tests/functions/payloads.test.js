import { randomUUID } from "node:crypto";

import { MAX_SHORT_TEXT_LENGTH } from "../../domain/limits";
import { buildAnalysis, buildLab } from "../support/factories/labs";
import { buildLicense } from "../support/factories/licenses";
import { buildResultsPayload } from "../support/factories/results";
import { buildFields } from "../support/factories/templates";
import { addLab, callAs, createTestUser, findRows, readRow } from "../support/organization";
import { createActors } from "../support/server/actors";
import { addOwnedRow, createOrder, prepareOrder } from "../support/server/records";

let team;

beforeAll(async () => {
  team = await createActors();
});

test.each([
  ["createOrganization", "nonMember"],
  ["redeemInvite", "nonMember"],
  ["issueCustomToken", "signedOut"],
  ["updateOrganization", "admin"],
  ["createInvite", "admin"],
  ["revokeInvite", "admin"],
  ["updateMember", "admin"],
  ["registerInstallation", "owner"],
  ["registerPushToken", "owner"],
  ["unregisterPushToken", "owner"],
  ["saveLab", "admin"],
  ["saveMemberLicense", "admin"],
  ["publishTemplate", "admin"],
  ["submitOrder", "owner"],
  ["cancelOrder", "owner"],
  ["markOrderReceived", "orderLab"],
  ["markOrderInAnalysis", "orderLab"],
  ["postOrderResults", "orderLab"],
])("%s rejects a null payload permanently", async (name, actor) => {
  await expect(callAs(team.users[actor], name, null)).rejects.toMatchObject({
    code: "invalid-argument",
    reason: expect.any(String),
  });
});

describe("a supplied ID", () => {
  test.each(["../members/uid", "a/b/c", "__proto__", "", 5])("cannot be %j", async (id) => {
    const call = callAs(team.admin, "saveLab", { lab: buildLab({ id }) });

    await expect(call).rejects.toMatchObject({ reason: "invalid_request" });
  });

  test("cannot assign a member to a lab of another organization", async () => {
    const lab = await addLab(team.users.otherOrganization.member.orgId);
    const payload = { memberId: team.labStaff.uid, role: "lab", labId: lab.id, isActive: true };

    const call = callAs(team.admin, "updateMember", payload);

    await expect(call).rejects.toMatchObject({ reason: "not_found" });
  });

  test("cannot send an order to a lab of another organization", async () => {
    const lab = await addLab(team.users.otherOrganization.member.orgId);
    const { order } = await prepareOrder({ ...team, lab });

    const call = callAs(team.inspector, "submitOrder", { order });

    await expect(call).rejects.toMatchObject({ reason: "not_found" });
  });

  test.each([false, true])(
    "cannot overwrite a license of another organization with deleted %s",
    async (deleted) => {
      const { member } = team.users.otherOrganization;
      const { id } = await addOwnedRow("licenses", { orgId: member.orgId, ownerId: member.id });
      const license = buildLicense({ id, memberId: team.inspector.uid, deleted });

      const call = callAs(team.admin, "saveMemberLicense", { license });

      await expect(call).rejects.toMatchObject({ reason: "not_found" });
    },
  );
});

describe.each([
  ["a list", ["Luis"]],
  ["an object", { text: "Luis" }],
  ["201 characters", "a".repeat(MAX_SHORT_TEXT_LENGTH + 1)],
])("%s in a short text field", (_, text) => {
  test.each([
    ["createOrganization", "name", { name: text }],
    ["createOrganization", "orderNumberPrefix", { orderNumberPrefix: text }],
    ["updateOrganization", "contactEmail", { contactEmail: text }],
    ["createInvite", "inviteeName", { inviteeName: text }],
    ["redeemInvite", "displayName", { displayName: text }],
    ["saveLab", "shipAddress", { lab: buildLab({ shipAddress: text }) }],
    ["saveLab", "analyses", { lab: buildLab({ analyses: [buildAnalysis({ code: text })] }) }],
    ["saveMemberLicense", "issuer", { license: buildLicense({ issuer: text }) }],
  ])("is rejected by %s at %s", async (name, field, payload) => {
    await expect(callAs(team.admin, name, payload)).rejects.toMatchObject({
      reason: "invalid_input",
      fieldErrors: { [field]: expect.any(String) },
    });
  });
});

describe("server-owned and unknown fields are ignored", () => {
  const FORGED = { orgId: "forged", ownerId: "forged", syncedAt: "forged", plan: "forged" };

  function expectNoForgedValue(row) {
    expect(row).toHaveProperty("orgId");
    expect(JSON.stringify(row)).not.toContain("forged");
  }

  test("by createOrganization", async () => {
    const payload = { name: "Southgate", orderNumberPrefix: "SG", displayName: "Luis" };
    const forgedPayload = { ...payload, ...FORGED, id: "forged", role: "forged", labId: "forged" };

    const response = await callAs(await createTestUser(), "createOrganization", forgedPayload);

    expectNoForgedValue(response.organization);
    expectNoForgedValue(response.member);
  });

  test("by createInvite", async () => {
    const invite = { inviteId: randomUUID(), role: "inspector", inviteeName: "Luis" };

    await callAs(team.admin, "createInvite", { ...invite, ...FORGED, labId: "forged" });

    expectNoForgedValue(await readRow("invites", invite.inviteId));
  });

  test("by updateMember", async () => {
    const update = { memberId: team.users.colleague.uid, role: "admin", isActive: true };

    await callAs(team.admin, "updateMember", { ...update, ...FORGED, labId: "forged" });

    expectNoForgedValue(await readRow("members", update.memberId));
  });

  test("by saveMemberLicense", async () => {
    const license = buildLicense({ id: randomUUID(), memberId: team.inspector.uid, ...FORGED });

    await callAs(team.admin, "saveMemberLicense", { license });

    expectNoForgedValue(await readRow("licenses", license.id));
  });

  test("by publishTemplate", async () => {
    const template = { specialty: "mold", version: 2, fields: buildFields(1) };

    await callAs(team.admin, "publishTemplate", { ...template, ...FORGED, id: "forged" });

    const [storedTemplate] = await findRows("templates", { orgId: team.orgId });
    expectNoForgedValue(storedTemplate);
  });

  test.each([
    ["cancelOrder", "owner", "submitted"],
    ["markOrderReceived", "orderLab", "submitted"],
    ["markOrderInAnalysis", "orderLab", "received"],
    ["postOrderResults", "orderLab", "in_analysis"],
  ])("by %s", async (name, actor, status) => {
    const { order } = await createOrder(team, status);
    const payload = buildResultsPayload(order, { ...FORGED, status: "forged", labId: "forged" });

    await callAs(team.users[actor], name, payload);

    expectNoForgedValue(await readRow("orders", order.id));
  });

  test("in a result of postOrderResults", async () => {
    const { order } = await createOrder(team, "in_analysis", { sampleCount: 1 });
    const payload = buildResultsPayload(order);
    const results = [{ ...payload.results[0], ...FORGED, labId: "forged" }];

    await callAs(team.labStaff, "postOrderResults", { ...payload, results });

    const [storedResult] = await findRows("results", { orderId: order.id });
    expectNoForgedValue(storedResult);
  });
});
