import { randomUUID } from "node:crypto";

import { buildLab } from "../support/factories/labs";
import { buildLicense } from "../support/factories/licenses";
import { buildResultsPayload } from "../support/factories/results";
import { buildFields } from "../support/factories/templates";
import { addLab, addMember, callAs } from "../support/organization";
import {
  ACTORS,
  createActors,
  findAllowedActors,
  getOtherActors,
  isRequestAllowed,
  MEMBER_ACTORS,
} from "../support/server/actors";
import { addOwnedRow, createOrder, prepareOrder } from "../support/server/records";

const DENIAL_CODES = ["unauthenticated", "permission-denied", "not-found"];
const EVERY_ADMIN = ["admin", "otherOrganization"];
const EVERY_ACTIVE_MEMBER = [...MEMBER_ACTORS, "otherOrganization", "otherOrganizationLab"];

let team;

beforeAll(async () => {
  team = await createActors();
});

function buildInvite() {
  return { inviteId: randomUUID(), role: "lab", labId: team.lab.id, inviteeName: "Luis" };
}

async function createOrderPayload(status) {
  const { order } = await createOrder(team, status);
  return { orderId: order.id };
}

// Each payload names rows of the organization, where the callable takes an ID. A callable that
// takes none acts on the caller's own organization.
const CALLABLES = [
  ["updateOrganization", EVERY_ADMIN, () => ({ name: "Northgate Environmental" })],
  ["createInvite", ["admin"], buildInvite],
  ["listInvites", EVERY_ADMIN, () => ({})],
  [
    "revokeInvite",
    ["admin"],
    async () => {
      const invite = buildInvite();
      await callAs(team.admin, "createInvite", invite);
      return invite;
    },
  ],
  [
    "updateMember",
    ["admin"],
    async () => ({ memberId: (await addMember(team.orgId)).uid, role: "admin", isActive: true }),
  ],
  ["getMembership", getOtherActors(["signedOut"]), () => ({})],
  ["registerInstallation", EVERY_ACTIVE_MEMBER, () => ({ installationId: "phone-1" })],
  ["registerPushToken", EVERY_ACTIVE_MEMBER, () => ({ token: randomUUID() })],
  ["unregisterPushToken", ACTORS, () => ({ token: randomUUID() })],
  ["createSignInCode", EVERY_ACTIVE_MEMBER, () => ({})],
  ["saveLab", ["admin"], () => ({ lab: team.lab })],
  [
    "saveMemberLicense",
    ["admin"],
    () => ({ license: buildLicense({ id: randomUUID(), memberId: team.inspector.uid }) }),
  ],
  [
    "publishTemplate",
    EVERY_ADMIN,
    () => ({ specialty: "mold", version: 2, sections: [], fields: buildFields(1) }),
  ],
  ["submitOrder", ["owner"], () => prepareOrder(team)],
  ["cancelOrder", ["owner"], () => createOrderPayload("submitted")],
  ["markOrderReceived", ["orderLab"], () => createOrderPayload("submitted")],
  ["markOrderInAnalysis", ["orderLab"], () => createOrderPayload("received")],
  [
    "postOrderResults",
    ["orderLab"],
    async () => buildResultsPayload((await createOrder(team, "in_analysis")).order),
  ],
];

test.each(CALLABLES)("%s is allowed to exactly %j", async (name, expectedActors, createPayload) => {
  const payload = await createPayload();

  const allowedActors = await findAllowedActors((actor) =>
    isRequestAllowed(callAs(team.users[actor], name, payload), DENIAL_CODES),
  );

  expect(allowedActors).toEqual(new Set(expectedActors));
});

test.each(["createOrganization", "redeemInvite", "deleteAccount"])(
  "%s rejects a signed-out caller",
  (name) => expect(callAs(null, name)).rejects.toMatchObject({ code: "unauthenticated" }),
);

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
