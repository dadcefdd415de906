import "../support/server/adminEnvironment";

import { randomUUID } from "node:crypto";

import * as endpoints from "../../functions/endpoints";
import { buildLicense } from "../support/factories/licenses";
import { buildResultsPayload } from "../support/factories/results";
import { buildFields } from "../support/factories/templates";
import { addMember, callAs } from "../support/organization";
import {
  ACTORS,
  createActors,
  findAllowedActors,
  getOtherActors,
  isRequestAllowed,
  MEMBER_ACTORS,
} from "../support/server/actors";
import { createOrder, prepareOrder } from "../support/server/records";

const DENIAL_CODES = ["unauthenticated", "permission-denied", "not-found"];
// A user who already has a membership is rejected with `failed-precondition`.
const MEMBERSHIP_DENIAL_CODES = ["unauthenticated", "failed-precondition"];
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

// These change the caller's membership, so each has its own actors and one payload for each call.
const MEMBERSHIP_CALLABLES = [
  [
    "createOrganization",
    ["nonMember"],
    () => ({ name: "Southgate", orderNumberPrefix: "SG", displayName: "Luis" }),
  ],
  [
    "redeemInvite",
    ["nonMember"],
    async () => {
      const { code } = await callAs(team.admin, "createInvite", buildInvite());
      return { code, displayName: "Luis" };
    },
  ],
  // Each admin is the last of an organization that has other members.
  ["deleteAccount", getOtherActors(["signedOut", ...EVERY_ADMIN]), () => ({})],
];

test.each(MEMBERSHIP_CALLABLES)(
  "%s is allowed to exactly %j",
  async (name, expectedActors, createPayload) => {
    const { users } = await createActors();

    const allowedActors = await findAllowedActors(async (actor) =>
      isRequestAllowed(callAs(users[actor], name, await createPayload()), MEMBERSHIP_DENIAL_CODES),
    );

    expect(allowedActors).toEqual(new Set(expectedActors));
  },
);

test("the matrix has every callable but issueCustomToken, which a code alone authorizes", () => {
  const testedNames = [...CALLABLES, ...MEMBERSHIP_CALLABLES].map(([name]) => name);

  const untestedNames = Object.entries(endpoints)
    .filter(([name, { __endpoint }]) => __endpoint.callableTrigger && !testedNames.includes(name))
    .map(([name]) => name);

  expect(untestedNames).toEqual(["issueCustomToken"]);
});
