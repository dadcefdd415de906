import range from "lodash/range";
import sortBy from "lodash/sortBy";

import { requestMediaAs } from "../../../dev/emulatorAdmin";
import { findRows } from "../../support/organization";
import { findStorageKeys } from "../../support/sync/offlineStore";
import { readTokens } from "./tokens";

const MODEL_TABLES = [
  "inspections",
  "samples",
  "photos",
  "orders",
  "statusEvents",
  "results",
  "notifications",
];
const LAB_STATUSES = ["submitted", "received", "in_analysis"];

/** Returns every change that led to the state of `order`, as "status/revision". */
function listChanges({ status, revision }) {
  if (status === "cancelled") {
    return ["submitted/0", "cancelled/0"];
  }
  const statusCount = revision > 0 ? LAB_STATUSES.length : LAB_STATUSES.indexOf(status) + 1;
  return [
    ...LAB_STATUSES.slice(0, statusCount).map((name) => `${name}/0`),
    ...range(1, revision + 1).map((number) => `results_posted/${number}`),
  ];
}

function checkProgress(model, ordersById, order) {
  const previousOrder = ordersById.get(order.id) ?? order;
  const changes = listChanges(order);
  const keepsChanges = listChanges(previousOrder).every((change) => changes.includes(change));
  if (!keepsChanges || order.submittedAt !== previousOrder.submittedAt) {
    model.violations.push(
      `Order ${order.id} reverted from ${previousOrder.status} to ${order.status}`,
    );
  }
  ordersById.set(order.id, order);
}

/** Checks at every change that no order on the device reverts to an earlier status. */
export function observeClient(model, { database }) {
  const ordersById = new Map();

  database.subscribeToRows(({ orders = [] }) => {
    // An order with a queued command is optimistic, and the server may reject the command.
    const queuedIds = database.getUnsentWork().items.map((item) => item.rowId);
    const confirmedOrders = orders.filter((order) => !queuedIds.includes(order.id));
    confirmedOrders.forEach((order) => checkProgress(model, ordersById, order));
  });
}

/** Checks the invariants that must hold between any two steps. */
export async function checkStep(model) {
  const orders = await findRows("orders", { orgId: model.orgId });
  orders.forEach((order) => checkProgress(model, model.serverOrdersById, order));
  const claimedSampleIds = orders
    .filter((order) => order.status !== "cancelled")
    .flatMap((order) => order.sampleLines.map((line) => line.sampleId));
  expect(claimedSampleIds).toEqual([...new Set(claimedSampleIds)]);

  for (const client of model.clients) {
    const { state, conflictCount } = client.getStatus();
    if (state === "synced" && conflictCount === 0) {
      expect(findStorageKeys(client.device.storage, "/outbox/")).toEqual([]);
    }
    const voidedOrderIds = client
      .getUnsentWork()
      .items.filter((item) => item.name === "submitOrder" && item.isFailed)
      .map((item) => item.rowId);
    expect(orders.filter((order) => voidedOrderIds.includes(order.id))).toEqual([]);
    expect(client.errors).toEqual([]);
  }
  expect(model.violations).toEqual([]);
}

export async function readServerState({ orgId }) {
  const entries = MODEL_TABLES.map(async (table) => [table, await findRows(table, { orgId })]);
  return Object.fromEntries(await Promise.all(entries));
}

function getLiveRows(server) {
  const inspections = server.inspections.filter((row) => !row.deleted);
  const inspectionIds = inspections.map((row) => row.id);
  const isLive = (row) => !row.deleted && inspectionIds.includes(row.inspectionId);
  return {
    inspections,
    inspectionIds,
    samples: server.samples.filter(isLive),
    photos: server.photos.filter(isLive),
  };
}

function getRowsVisibleInSync(client) {
  const { items, conflicts } = client.getUnsentWork();
  return [...items, ...conflicts].map((record) => record.payload);
}

/** A saved edit is on the server, visible in Sync, or removed by a later choice of the user. */
export function checkNoEditLost(model, server) {
  const { inspections, inspectionIds, samples, photos } = getLiveRows(server);
  const retainedRows = [
    ...inspections,
    ...samples,
    ...photos,
    ...model.clients.flatMap(getRowsVisibleInSync),
  ];
  const accountedTokens = new Set([...retainedRows.flatMap(readTokens), ...model.removedTokens]);
  const committedTokens = model.clients
    .flatMap((client) => client.committedRows)
    .flatMap(readTokens);
  const wasPurged = ({ token, inspectionId }) =>
    !inspectionIds.includes(inspectionId) && committedTokens.includes(token);

  expect(
    model.savedEdits.filter((edit) => !accountedTokens.has(edit.token) && !wasPurged(edit)),
  ).toEqual([]);
}

/** The server has the file of every photo that it lists. */
export async function checkPhotoFiles({ clients: [phone] }, server) {
  for (const { remoteKey } of getLiveRows(server).photos) {
    const { status } = await requestMediaAs(phone.user, "GET", remoteKey);
    expect({ remoteKey, status }).toEqual({ remoteKey, status: 200 });
  }
}

function expectSameRows(deviceRows, serverRows) {
  const normalizeRows = (rows) => sortBy(rows, "id").map((row) => ({ ...row, syncedAt: null }));
  expect(normalizeRows(deviceRows)).toEqual(normalizeRows(serverRows));
}

async function loadChildren(database, table, parents) {
  const groups = await Promise.all(parents.map(({ id }) => database.loadChildRows(table, id)));
  return groups.flat();
}

/** Returns `rowsByTable` with the claims of `orders`, which are queued behind a rejected edit. */
function applyClaims(rowsByTable, orders) {
  function applyOrderCount(inspection) {
    const orderCount = orders.filter((order) => order.inspectionId === inspection.id).length;
    const activeOrderCount = (inspection.activeOrderCount ?? 0) + orderCount;
    return orderCount > 0 ? { ...inspection, activeOrderCount } : inspection;
  }

  const claimsBySampleId = new Map(
    orders.flatMap(({ id: orderId, sampleLines }) =>
      sampleLines.map(({ sampleId, analysisCode }) => [sampleId, { orderId, analysisCode }]),
    ),
  );
  return {
    ...rowsByTable,
    inspections: rowsByTable.inspections.map(applyOrderCount),
    samples: rowsByTable.samples.map((sample) =>
      sample.orderId ? sample : { ...sample, ...claimsBySampleId.get(sample.id) },
    ),
  };
}

async function loadDeviceRows({ database, user }, server) {
  const orderRowsByTable = {
    orders: await database.loadRows("orders"),
    statusEvents: await loadChildren(database, "statusEvents", server.orders),
    results: await loadChildren(database, "results", server.orders),
  };
  if (user.member.role === "lab") {
    return orderRowsByTable;
  }
  const inspections = await database.loadRows("inspections");
  return {
    ...orderRowsByTable,
    inspections,
    samples: await loadChildren(database, "samples", inspections),
    photos: await loadChildren(database, "photos", inspections),
    notifications: await database.loadRows("notifications"),
  };
}

/** A device shows the server's rows, except for its rejected changes and the orders they block. */
export async function checkConvergence(client, server) {
  const rejectedRowIds = client
    .getUnsentWork()
    .items.filter((item) => item.op === "upsert" || item.name === "submitOrder")
    .map((item) => item.rowId);
  const deviceRowsByTable = await loadDeviceRows(client, server);
  const blockedOrders = client
    .getUnsentWork()
    .items.filter((item) => item.name === "submitOrder" && !item.isFailed)
    .map((item) => item.payload.order);
  const serverRowsByTable = { ...server, ...applyClaims(getLiveRows(server), blockedOrders) };
  const isCompared = (row) => !rejectedRowIds.includes(row.id);
  for (const [table, rows] of Object.entries(deviceRowsByTable)) {
    expectSameRows(rows.filter(isCompared), serverRowsByTable[table].filter(isCompared));
  }
}

/** Each change of an order has one event and one notification, and its samples reference it. */
export function checkOrderRecords(server) {
  const { orders, samples, statusEvents, notifications } = server;
  const expectedChanges = orders
    .flatMap((order) => listChanges(order).map((change) => `${order.id}/${change}`))
    .sort();
  const describeChange = ({ orderId, status, revision }) => `${orderId}/${status}/${revision}`;
  expect(statusEvents.map(describeChange).sort()).toEqual(expectedChanges);
  expect(notifications.map(describeChange).sort()).toEqual(expectedChanges);

  const expectedClaims = orders
    .filter((order) => order.status !== "cancelled")
    .flatMap((order) => order.sampleLines.map((line) => `${line.sampleId}/${order.id}`));
  const claims = samples.filter((row) => row.orderId).map((row) => `${row.id}/${row.orderId}`);
  expect(claims.sort()).toEqual(expectedClaims.sort());
}
