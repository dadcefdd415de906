import { assertFails } from "@firebase/rules-unit-testing";
import memoize from "lodash/memoize";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { createRemoteDatabase } from "../../services/firebase/remoteDatabase";
import { getPullQueries } from "../../sync/pullQueries";
import { findDeletionsOfUnseenChildren } from "../../sync/unseenChildren";
import { findRows, writeRows } from "../support/organization";
import {
  createActors,
  FIELD_ACTORS,
  findAllowedActors,
  getOtherActors,
  isRequestAllowed,
  MEMBER_ACTORS,
} from "../support/server/actors";
import {
  addInspection,
  addOwnedRow,
  buildOwnedRow,
  createOrder,
  OWNED_TABLES,
} from "../support/server/records";
import {
  createRowAs,
  deleteRowAs,
  getFirestoreAs,
  getRowAs,
  mergeRowAs,
} from "../support/server/rulesClient";
import { waitUntil } from "../support/waitUntil";

const OWNED = { get: FIELD_ACTORS, list: FIELD_ACTORS, create: ["owner"], update: ["owner"] };
const SHARED_WITH_LAB = { get: [...FIELD_ACTORS, "orderLab"], list: FIELD_ACTORS };
const SERVER_ONLY = {};

// The actors who may perform each operation on a row of the owner. "list" is the query with which
// the owner's device, were the owner an admin, pulls the whole table. No client deletes a document.
const ALLOWED_ACTORS = {
  licenses: OWNED,
  sites: OWNED,
  inspections: OWNED,
  samples: OWNED,
  homogeneousAreas: OWNED,
  photos: OWNED,
  organizations: { get: MEMBER_ACTORS, list: MEMBER_ACTORS },
  members: { get: ["owner", "admin"], list: ["admin"] },
  labs: SHARED_WITH_LAB,
  templates: { get: FIELD_ACTORS, list: FIELD_ACTORS },
  orders: SHARED_WITH_LAB,
  results: SHARED_WITH_LAB,
  statusEvents: SHARED_WITH_LAB,
  notifications: { get: ["owner"], list: ["owner"], update: ["owner"] },
  invites: SERVER_ONLY,
  signInCodes: SERVER_ONLY,
  failedAttempts: SERVER_ONLY,
  installations: SERVER_ONLY,
  pushDeliveries: SERVER_ONLY,
  pushTickets: SERVER_ONLY,
  mediaUploads: SERVER_ONLY,
  media: SERVER_ONLY,
  "media/manifest/mediaChunks": SERVER_ONLY,
};

let team;
const rowsByTable = {};

async function findFirstRow(table) {
  const [row] = await findRows(table, { orgId: team.orgId });
  expect(row).toBeDefined();
  return row;
}

beforeAll(async () => {
  team = await createActors();
  const { inspection } = await createOrder(team, "results_posted");
  for (const table of OWNED_TABLES) {
    rowsByTable[table] = await addOwnedRow(table, inspection);
  }
  for (const table of ["organizations", "orders", "results", "statusEvents", "notifications"]) {
    rowsByTable[table] = await waitUntil(() => findFirstRow(table));
  }
  rowsByTable.members = team.inspector.member;
  rowsByTable.labs = team.lab;
  for (const table of Object.keys(ALLOWED_ACTORS).filter((name) => !rowsByTable[name])) {
    rowsByTable[table] = { id: randomUUID(), orgId: team.orgId, ownerId: team.inspector.uid };
    await writeRows(table, [rowsByTable[table]]);
  }
});

function fetchRowsAs(user, query) {
  return createRemoteDatabase(getFirestoreAs(user)).fetchRows(query);
}

function getListQuery(table) {
  const queries = getPullQueries({ ...team.inspector.member, role: "admin" });
  return queries.find(({ name }) => name === table) ?? { table, filters: { orgId: team.orgId } };
}

const OPERATIONS = {
  get: (user, table, { id }) => getRowAs(user, table, id),
  list: (user, table) => fetchRowsAs(user, getListQuery(table)),
  create: (user, table, { syncedAt, ...row }) =>
    createRowAs(user, table, { ...row, id: randomUUID() }),
  update: (user, table, { id }) => mergeRowAs(user, table, id, {}),
  delete: (user, table, { id }) => deleteRowAs(user, table, id),
};

/** Asserts that `sendRequest(user)` succeeds for `expectedActors` and is denied to all others. */
async function expectAllowedActors(expectedActors, sendRequest) {
  const allowedActors = await findAllowedActors((actor) =>
    isRequestAllowed(sendRequest(team.users[actor]), ["permission-denied"]),
  );
  expect(allowedActors).toEqual(new Set(expectedActors));
}

test("the matrix has every collection of firestore.rules", async () => {
  const rules = await readFile(path.resolve(__dirname, "../../firestore.rules"), "utf8");
  const clientTables = Object.keys(ALLOWED_ACTORS).filter(
    (table) => ALLOWED_ACTORS[table] !== SERVER_ONLY,
  );

  const matchedTables = [...rules.matchAll(/match \/(\w+)\/{\w+} {/g)].map((match) => match[1]);

  expect(new Set(matchedTables)).toEqual(new Set(clientTables));
});

describe.each(Object.keys(ALLOWED_ACTORS))("%s", (table) => {
  const cases = Object.keys(OPERATIONS).map((name) => [name, ALLOWED_ACTORS[table][name] ?? []]);

  test.each(cases)("allows %s to exactly %j", (operation, expectedActors) =>
    expectAllowedActors(expectedActors, (user) =>
      OPERATIONS[operation](user, table, rowsByTable[table]),
    ),
  );
});

const getOwnInspection = memoize((user) =>
  addInspection({ uid: user?.uid ?? "signed-out", member: { orgId: team.orgId } }),
);

describe.each(OWNED_TABLES)("in %s, only inspectors and admins of the organization", (table) => {
  test("create a row of their own", () =>
    expectAllowedActors(FIELD_ACTORS, async (user) =>
      createRowAs(user, table, buildOwnedRow(table, await getOwnInspection(user))),
    ));

  test("edit a row of their own", () =>
    expectAllowedActors(FIELD_ACTORS, async (user) => {
      const { id } = await addOwnedRow(table, await getOwnInspection(user));
      return mergeRowAs(user, table, id, {});
    }));
});

describe("the reads of a push", () => {
  test.each(OWNED_TABLES)("allow any inspector or admin to get an absent row of %s", (table) =>
    expectAllowedActors([...FIELD_ACTORS, "otherOrganization"], (user) =>
      getRowAs(user, table, randomUUID()),
    ),
  );

  test("allow the organization's inspectors and admins to list an inspection's children", () => {
    const deletion = {
      table: "inspections",
      op: "delete",
      rowId: rowsByTable.samples.inspectionId,
      payload: { orgId: team.orgId },
      childVersions: [],
    };

    return expectAllowedActors(FIELD_ACTORS, (user) =>
      findDeletionsOfUnseenChildren(
        [deletion],
        createRemoteDatabase(getFirestoreAs(user)).findRows,
      ),
    );
  });
});

describe("the pull queries", () => {
  test.each(["owner", "orderLab", "deactivated"])("of %s all return rows", async (actor) => {
    const user = team.users[actor];

    for (const query of getPullQueries(user.member)) {
      const { rows } = await fetchRowsAs(user, query);
      expect([query.name, rows.length > 0]).toEqual([query.name, true]);
    }
  });

  test.each(["orders", "results", "statusEvents"])("of another lab return no %s", async (table) => {
    const { otherLab } = team.users;
    const query = getPullQueries(otherLab.member).find(({ name }) => name === table);

    const { rows } = await fetchRowsAs(otherLab, query);

    expect(rows).toEqual([]);
  });

  test.each(getOtherActors(SHARED_WITH_LAB.get))("of the lab are denied to %s", async (actor) => {
    const labQueries = getPullQueries(team.labStaff.member).filter(({ filters }) => filters);

    for (const query of labQueries) {
      await assertFails(fetchRowsAs(team.users[actor], query));
    }
    expect(labQueries).toHaveLength(3);
  });
});
