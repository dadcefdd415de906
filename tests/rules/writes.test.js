import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteField, Timestamp } from "firebase/firestore";
import { randomUUID } from "node:crypto";

import { createRemoteDatabase } from "../../services/firebase/remoteDatabase";
import { findRows, writeRows } from "../support/organization";
import { createActors } from "../support/server/actors";
import {
  addInspection,
  addOwnedRow,
  buildOwnedRow,
  createMediaKey,
  INSPECTION_CHILD_TABLES,
  OWNED_TABLES,
} from "../support/server/records";
import { createRowAs, getFirestoreAs, mergeRowAs } from "../support/server/rulesClient";

let users;
let inspection;

beforeAll(async () => {
  ({ users } = await createActors());
  inspection = await addInspection(users.owner);
});

function createAsOwner(table, overrides) {
  return createRowAs(users.owner, table, buildOwnedRow(table, inspection, overrides));
}

async function updateAsOwner(table, changes, storedFields) {
  const { id } = await addOwnedRow(table, inspection, storedFields);
  return mergeRowAs(users.owner, table, id, changes);
}

function pushAsOwner(table, rows) {
  const targets = rows.map(({ id }) => ({ table, id }));
  return createRemoteDatabase(getFirestoreAs(users.owner)).updateRows(targets, () => rows);
}

describe.each(OWNED_TABLES)("%s", (table) => {
  test("accepts a new row from the app's push transaction", () =>
    assertSucceeds(pushAsOwner(table, [buildOwnedRow(table, inspection)])));

  test("accepts a tombstone", () => assertSucceeds(updateAsOwner(table, { deleted: true })));

  test("denies an undelete", () =>
    assertFails(updateAsOwner(table, { deleted: false }, { deleted: true })));

  test("denies a forged ownerId", async () => {
    const row = buildOwnedRow(table, await addInspection(users.colleague));

    await assertFails(createRowAs(users.owner, table, row));
  });

  test("denies a forged orgId", () =>
    assertFails(createAsOwner(table, { orgId: users.otherOrganization.member.orgId })));

  test("denies overwriting a colleague's row", async () => {
    const { id } = await addOwnedRow(table, inspection, { ownerId: users.colleague.uid });

    await assertFails(createAsOwner(table, { id }));
  });

  test("denies a transfer to a colleague", () =>
    assertFails(updateAsOwner(table, { ownerId: users.colleague.uid })));

  test("denies a transfer from another organization", () => {
    const { orgId } = users.otherOrganization.member;

    return assertFails(updateAsOwner(table, { orgId: inspection.orgId }, { orgId }));
  });

  test.each([
    ["an unknown field", { isPremium: true }],
    ["a client-chosen syncedAt", { syncedAt: Timestamp.fromMillis(1) }],
    ["an ID with a dot", { id: `${randomUUID()}.a` }],
    ["an ID of 129 characters", { id: randomUUID().padEnd(129, "a") }],
  ])("denies a new row with %s", (_, overrides) => assertFails(createAsOwner(table, overrides)));

  test.each([
    ["an unknown field", { isPremium: true }],
    ["an unknown field in a tombstone", { deleted: true, isPremium: true }],
    ["an id that is not the document's", { id: "another-id" }],
    ["a client-chosen syncedAt", { syncedAt: Timestamp.fromMillis(1) }],
    ["a changed createdAt", { createdAt: 1 }],
    ["an updatedAt before the stored one", { updatedAt: 1 }],
    ["an updatedAt that is not a number", { updatedAt: "2027-01-08" }],
  ])("denies an edit with %s", (_, changes) => assertFails(updateAsOwner(table, changes)));
});

describe.each(INSPECTION_CHILD_TABLES)("the parent of %s", (table) => {
  test("cannot be a colleague's inspection", async () => {
    const { id } = await addInspection(users.colleague);

    await assertFails(createAsOwner(table, { inspectionId: id }));
  });

  test("cannot be absent", () => assertFails(createAsOwner(table, { inspectionId: randomUUID() })));

  test("cannot be deleted", async () => {
    const { id } = await addInspection(users.owner, { deleted: true });

    await assertFails(createAsOwner(table, { inspectionId: id }));
  });

  test("cannot change", async () => {
    const { id } = await addInspection(users.owner);

    await assertFails(updateAsOwner(table, { inspectionId: id }));
  });
});

test("accepts one push of 100 samples in 10 inspections", async () => {
  const parents = await Promise.all(Array.from({ length: 10 }, () => addInspection(users.owner)));
  const material = randomUUID();
  const samples = Array.from({ length: 100 }, (_, index) =>
    buildOwnedRow("samples", parents[index % 10], { material }),
  );

  await pushAsOwner("samples", samples);

  expect(await findRows("samples", { material })).toHaveLength(100);
});

describe("the remoteKey of a photo", () => {
  test.each([
    ["colleague", "photo"],
    ["otherOrganization", "photo"],
    ["owner", "signature"],
  ])("cannot be the %s's %s", (actor, kind) =>
    assertFails(createAsOwner("photos", { remoteKey: createMediaKey(users[actor], kind) })),
  );

  test.each(["..", "a/b", ""])("cannot end in %j", (id) => {
    const remoteKey = `${inspection.orgId}/photo/${users.owner.uid}/${id}`;

    return assertFails(createAsOwner("photos", { remoteKey }));
  });

  test("cannot change", () =>
    assertFails(updateAsOwner("photos", { remoteKey: createMediaKey(users.owner, "photo") })));
});

describe("server-owned fields", () => {
  const ORDERED = { orderId: "order-1", analysisCode: "SPORE" };

  describe.each([
    ["samples", { orderId: "order-1" }],
    ["samples", { analysisCode: "SPORE" }],
    ["inspections", { activeOrderCount: 1 }],
  ])("%s with %j", (table, fields) => {
    test("is denied in a new row", () => assertFails(createAsOwner(table, fields)));

    test("is denied in an edit", () => assertFails(updateAsOwner(table, fields)));
  });

  test.each([
    ["editing", { locationDesc: "Library" }],
    ["deleting", { deleted: true }],
    ["releasing", { orderId: null, analysisCode: null }],
  ])("denies %s an ordered sample", (_, changes) =>
    assertFails(updateAsOwner("samples", changes, ORDERED)),
  );

  test("accepts an edit of a sample that a cancellation released", () =>
    assertSucceeds(
      updateAsOwner("samples", { locationDesc: "Library" }, { orderId: null, analysisCode: null }),
    ));

  test.each([
    ["deleting", { deleted: true }],
    ["resetting the count of", { activeOrderCount: 0 }],
    ["removing the count of", { activeOrderCount: deleteField() }],
  ])("denies %s an inspection with an active order", (_, changes) =>
    assertFails(updateAsOwner("inspections", changes, { activeOrderCount: 1 })),
  );

  test("accepts completing an inspection with an active order", () =>
    assertSucceeds(updateAsOwner("inspections", { status: "completed" }, { activeOrderCount: 1 })));
});

describe("server-written documents", () => {
  async function addServerRow(table, fields) {
    const row = { id: randomUUID(), orgId: inspection.orgId, ...fields };
    await writeRows(table, [row]);
    return row;
  }

  test.each([
    ["owner", { role: "admin" }],
    ["otherLab", { labId: "another-lab" }],
    ["deactivated", { isActive: true }],
  ])("denies %s writing %j to their own member", (actor, changes) =>
    assertFails(mergeRowAs(users[actor], "members", users[actor].uid, changes)),
  );

  test("denies an admin writing a member's role", () =>
    assertFails(mergeRowAs(users.admin, "members", users.owner.uid, { role: "admin" })));

  test("denies a non-member creating their own member", () => {
    const member = { ...users.admin.member, id: users.nonMember.uid };

    return assertFails(createRowAs(users.nonMember, "members", member));
  });

  test("denies an admin writing a plan to the organization", () =>
    assertFails(mergeRowAs(users.admin, "organizations", inspection.orgId, { plan: "pro" })));

  test.each(["owner", "admin", "orderLab"])(
    "denies %s writing an order's status",
    async (actor) => {
      const { labId } = users.orderLab.member;
      const { id } = await addServerRow("orders", { labId, inspectorId: users.owner.uid });

      await assertFails(mergeRowAs(users[actor], "orders", id, { status: "received" }));
    },
  );

  test("accepts readAt from a notification's recipient", async () => {
    const { id } = await addServerRow("notifications", { ownerId: users.owner.uid });
    const changes = { readAt: "2027-01-08T10:00:00.000Z" };

    await assertSucceeds(mergeRowAs(users.owner, "notifications", id, changes));
  });

  test.each([{ status: "cancelled" }, { readAt: 5 }, { syncedAt: Timestamp.fromMillis(1) }])(
    "denies %j from a notification's recipient",
    async (changes) => {
      const { id } = await addServerRow("notifications", { ownerId: users.owner.uid });

      await assertFails(mergeRowAs(users.owner, "notifications", id, changes));
    },
  );
});
