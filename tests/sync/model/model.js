import { randomUUID } from "node:crypto";

import { addLab, createTestOrganization, writeRows } from "../../support/organization";
import { addInspection, addSample } from "../../support/sync/fieldWork";
import { createSignedInDevice, startSyncClient } from "../../support/sync/syncClient";
import { waitUntil } from "../../support/waitUntil";
import { observeClient } from "./invariants";

const CLOCK_SKEW_MS = 10 * 60_000;

/** Creates what schedules share: two devices of one inspector, 10 minutes apart, and a lab's. */
export async function createParticipants() {
  const { organization, inspector, labStaff } = await createTestOrganization();
  const users = [inspector, inspector, labStaff];
  const devices = await Promise.all(users.map(createSignedInDevice));
  devices[1].setTime(Date.now() + CLOCK_SKEW_MS);
  return { organization, users, devices };
}

// Moving the same accounts to a new organization is much faster than signing in new ones.
async function moveToNewOrganization({ organization, users }) {
  const orgId = randomUUID();
  const labId = randomUUID();
  const movedUsers = users.map((user) => ({
    ...user,
    member: { ...user.member, orgId, labId: user.member.role === "lab" ? labId : null },
  }));
  await Promise.all([
    addLab(orgId, { id: labId }),
    writeRows("organizations", [{ ...organization, id: orgId, orgId }]),
    writeRows("members", [movedUsers[0].member, movedUsers[2].member]),
  ]);
  return { orgId, users: movedUsers };
}

/** Starts three empty stores. Both inspector devices then hold one inspection with two samples. */
export async function startModel(participants) {
  const { orgId, users } = await moveToNewOrganization(participants);
  const model = {
    orgId,
    // Each edit appends a unique token to the text of its row, so every version names its ancestors.
    tokenCount: 0,
    savedEdits: [],
    // Tokens that the user saw and chose to remove, by deleting the row or restoring another version.
    removedTokens: new Set(),
    serverOrdersById: new Map(),
    violations: [],
  };
  model.clients = await Promise.all(
    participants.devices.map((device, index) => {
      device.storage.clearFaults();
      device.storage.values.clear();
      device.network.setOnline(true);
      const onOpen = (client) => observeClient(model, client);
      return startSyncClient(users[index], { device, onOpen });
    }),
  );

  const [phone, tablet] = model.clients;
  const inspection = await addInspection(phone);
  await Promise.all([addSample(phone, inspection), addSample(phone, inspection)]);
  // The client's timers are manual, so a transient push failure is not repeated by its backoff.
  await waitUntil(async () => {
    await phone.enterForeground();
    expect(phone.getUnsentWork().items).toEqual([]);
  });
  await tablet.syncNow();
  await Promise.all([phone, tablet].map((client) => client.database.issueNumberSuffix()));
  return model;
}
