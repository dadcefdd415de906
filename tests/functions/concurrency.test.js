import "../support/server/adminEnvironment";

import { randomUUID } from "node:crypto";

import { redeemInvite } from "../../functions/accounts/invites";
import { updateMember } from "../../functions/accounts/members";
import { firestore } from "../../functions/core/firebase";
import { readMedia, writeMedia } from "../../functions/media/mediaStorage";
import { markOrderReceived } from "../../functions/orders/labActions";
import { cancelOrder, submitOrder } from "../../functions/orders/submission";
import { addMember, callAs, createTestOrganization, createTestUser } from "../support/organization";
import { createMediaKey, createOrder, prepareOrder } from "../support/server/records";
import { waitUntil } from "../support/waitUntil";

// A cold start in the Functions emulator would serialize two requests, so these tests call the
// handlers directly. They run concurrently because each waits for a Firestore lock to time out.

afterAll(() => firestore.terminate());

async function getOutcome(callHandler) {
  try {
    await callHandler();
    return "accepted";
  } catch (error) {
    if (!error.reason) {
      throw error;
    }
    return error.reason;
  }
}

/** Starts all `calls` at once. Like a device, it repeats one that fails without a reason. */
function getOutcomes(calls) {
  return Promise.all(calls.map((callHandler) => waitUntil(() => getOutcome(callHandler))));
}

test.concurrent("one of two orders of the same samples is accepted", async () => {
  const team = await createTestOrganization();
  const { order } = await prepareOrder(team);

  const outcomes = await getOutcomes([
    () => submitOrder({ order }, team.inspector),
    () => submitOrder({ order: { ...order, id: randomUUID() } }, team.inspector),
  ]);

  expect(outcomes.sort()).toEqual(["accepted", "samples_already_ordered"]);
});

test.concurrent("one of a cancellation and a receipt is accepted", async () => {
  const team = await createTestOrganization();
  const { order } = await createOrder(team, "submitted");

  const outcomes = await getOutcomes([
    () => cancelOrder({ orderId: order.id }, team.inspector),
    () => markOrderReceived({ orderId: order.id }, team.labStaff),
  ]);

  expect(outcomes.sort()).toEqual(["accepted", "illegal_transition"]);
});

test.concurrent("one of two users redeems an invite", async () => {
  const team = await createTestOrganization();
  const invite = { inviteId: randomUUID(), role: "inspector", inviteeName: "Luis" };
  const { code } = await callAs(team.admin, "createInvite", invite);
  const users = [await createTestUser(), await createTestUser()];

  const outcomes = await getOutcomes(
    users.map((user) => () => redeemInvite({ code, displayName: "Luis" }, user)),
  );

  expect(outcomes.sort()).toEqual(["accepted", "used_code"]);
});

test.concurrent("one of the last two admins can change their role", async () => {
  const team = await createTestOrganization();
  const admins = [team.admin, await addMember(team.orgId, { role: "admin" })];

  const outcomes = await getOutcomes(
    admins.map(
      (user) => () => updateMember({ memberId: user.uid, role: "inspector", isActive: true }, user),
    ),
  );

  expect(outcomes.sort()).toEqual(["accepted", "last_admin"]);
});

test.concurrent("one of two files is stored whole at a key", async () => {
  const team = await createTestOrganization();
  const mediaKey = createMediaKey(team.inspector, "photo");
  const contents = [Buffer.from("first"), Buffer.from("second")];

  const outcomes = await getOutcomes(contents.map((bytes) => () => writeMedia(mediaKey, bytes)));

  expect(await readMedia(mediaKey)).toEqual(contents[outcomes.indexOf("accepted")]);
  expect(outcomes.sort()).toEqual(["accepted", "media_locked"]);
});
