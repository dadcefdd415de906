import { requestMediaAs } from "../../dev/emulatorAdmin";
import { callAs, createTestOrganization, findRows, readRow } from "../support/organization";
import {
  addInspection,
  addSample,
  buildReceipt,
  hasMediaFile,
  postResults,
  signOrder,
  submitOrder,
} from "../support/sync/fieldWork";
import { dropRequest, dropResponse } from "../support/sync/requestFaults";
import { startSyncClient } from "../support/sync/syncClient";

let team;
let phone;
let inspection;
let sample;

beforeEach(async () => {
  team = await createTestOrganization();
  phone = await startSyncClient(team.inspector);
  await phone.database.issueNumberSuffix();
  inspection = await addInspection(phone);
  sample = await addSample(phone, inspection, { sampleCode: "270108-A301-01" });
});

async function startSecondDevice() {
  await phone.syncNow();
  const tablet = await startSyncClient(team.inspector);
  await tablet.database.loadChildRows("samples", inspection.id);
  return tablet;
}

test("a double submit with a dropped response gives one order that stays received", async () => {
  await phone.syncNow();
  const order = await signOrder(phone, inspection, [sample]);
  const enqueueOrder = () => phone.database.enqueueCommand("submitOrder", { order });
  phone.interceptNext("submitOrder", async (sendRequest) => {
    await sendRequest();
    await callAs(team.labStaff, "markOrderReceived", buildReceipt(order));
    return dropRequest();
  });

  await Promise.all([enqueueOrder(), enqueueOrder()]);
  await phone.syncNow();
  await phone.syncNow();

  expect(phone.requestNames.filter((name) => name === "submitOrder")).toHaveLength(2);
  const orders = await findRows("orders", { inspectionId: inspection.id });
  expect(orders).toMatchObject([{ id: order.id, status: "received" }]);
  expect(await findRows("statusEvents", { orderId: order.id })).toHaveLength(2);
  expect(phone.database.getRow("orders", order.id).status).toBe("received");
  expect(phone.getStatus().state).toBe("synced");
});

test("an order made after an offline restart is submitted with no sign-in", async () => {
  phone.device.setOnline(false);
  await phone.close();
  await phone.device.restartServices();
  await phone.restart();
  const order = await submitOrder(phone, inspection, [sample]);

  phone.device.setOnline(true);

  await phone.waitForStatus({ state: "synced" });
  expect(await readRow("orders", order.id)).toMatchObject({
    status: "submitted",
    number: order.number,
  });
});

test("a sample stays claimed at every moment between queueing and acknowledgement", async () => {
  const order = await submitOrder(phone, inspection, [sample]);
  const observedOrderIds = new Set();
  phone.database.subscribeToRows(() => {
    observedOrderIds.add(phone.database.getRow("samples", sample.id).orderId);
    observedOrderIds.add(phone.database.getRow("orders", order.id)?.id);
  });

  await phone.syncNow();

  expect(phone.database.getRow("orders", order.id).status).toBe("submitted");
  expect([...observedOrderIds]).toEqual([order.id]);
});

test("the second order of one sample stays on its device as rejected, naming it", async () => {
  const tablet = await startSecondDevice();
  phone.setOnline(false);
  const rejectedOrder = await submitOrder(phone, inspection, [sample]);
  const acceptedOrder = await submitOrder(tablet, inspection, [sample]);
  await tablet.syncNow();

  await phone.reconnect();

  const [item] = phone.getUnsentWork().items;
  expect(item).toMatchObject({ rowId: rejectedOrder.id, isFailed: true });
  expect(item.lastError.userMessage).toContain("270108-A301-01");
  expect(phone.database.getRow("orders", rejectedOrder.id).status).toBe("queued");
  expect(phone.database.getRow("samples", sample.id).orderId).toBe(acceptedOrder.id);
});

test("a cancellation, an edit and a new order made offline arrive in that order", async () => {
  const firstOrder = await submitOrder(phone, inspection, [sample]);
  await phone.syncNow();
  phone.setOnline(false);
  await phone.database.enqueueCommand("cancelOrder", { orderId: firstOrder.id });
  const editedSample = await phone.database.updateRow("samples", sample.id, {
    locationDesc: "Attic",
  });
  const secondOrder = await submitOrder(phone, inspection, [editedSample]);

  await phone.reconnect();

  expect(phone.getStatus().state).toBe("synced");
  expect(await readRow("samples", sample.id)).toMatchObject({
    locationDesc: "Attic",
    orderId: secondOrder.id,
  });
});

test("an inspection edited offline can be deleted after its order is cancelled", async () => {
  const order = await submitOrder(phone, inspection, [sample]);
  await phone.syncNow();
  phone.setOnline(false);
  await phone.database.updateRow("inspections", inspection.id, { answers: { findings: "Dry" } });
  await phone.database.enqueueCommand("cancelOrder", { orderId: order.id });
  await phone.database.deleteRow("inspections", inspection.id);
  phone.interceptNext("cancelOrder", dropRequest);

  await phone.reconnect();
  await phone.syncNow();

  expect(await readRow("inspections", inspection.id)).toMatchObject({ deleted: true });
});

test("a signature that the server removed during a long disconnection is uploaded again", async () => {
  phone.interceptNext("submitOrder", () => {
    phone.setOnline(false);
    return dropRequest();
  });
  const order = await submitOrder(phone, inspection, [sample]);
  await phone.syncNow();
  await requestMediaAs(team.inspector, "DELETE", order.signatureImageKey);

  await phone.reconnect();

  expect(await readRow("orders", order.id)).toMatchObject({ status: "submitted" });
});

test("discarding an unsent order releases its sample and removes its signature", async () => {
  await phone.syncNow();
  phone.setOnline(false);
  const order = await submitOrder(phone, inspection, [sample]);

  await phone.database.discardItem(phone.getUnsentWork().items[0].id);

  expect(phone.database.getRow("orders", order.id)).toBeNull();
  expect(phone.database.getRow("samples", sample.id).orderId).toBeFalsy();
  expect(await hasMediaFile(phone, order.signatureImageKey)).toBe(false);
});

test("an order whose response was dropped cannot be discarded", async () => {
  phone.interceptNext("submitOrder", (sendRequest) => {
    phone.setOnline(false);
    return dropResponse(sendRequest);
  });
  await submitOrder(phone, inspection, [sample]);
  await phone.syncNow();

  const discard = phone.database.discardItem(phone.getUnsentWork().items[0].id);

  await expect(discard).rejects.toMatchObject({ reason: "already_sent" });
});

test("a signature upload is retried past five attempts", async () => {
  const order = await submitOrder(phone, inspection, [sample]);
  const failureCount = 6;
  for (let index = 0; index < failureCount; index += 1) {
    phone.interceptNext("putMedia", dropRequest);
  }

  while (phone.getStatus().pendingCount > 0) {
    await phone.syncNow();
  }

  expect(phone.requestNames.filter((name) => name === "putMedia")).toHaveLength(failureCount + 1);
  expect(await readRow("orders", order.id)).toMatchObject({ status: "submitted" });
});

describe("lab commands queued offline", () => {
  let order;
  let lab;

  beforeEach(async () => {
    order = await submitOrder(phone, inspection, [sample]);
    await phone.syncNow();
    lab = await startSyncClient(team.labStaff);
    lab.setOnline(false);
    await lab.database.enqueueCommand("markOrderReceived", buildReceipt(order));
  });

  test("show immediately and are sent in sequence", async () => {
    await lab.database.enqueueCommand("markOrderInAnalysis", { orderId: order.id });
    await postResults(lab, order);
    expect(lab.database.getRow("orders", order.id).status).toBe("results_posted");

    await lab.reconnect();

    expect(await readRow("orders", order.id)).toMatchObject({ status: "results_posted" });
    expect(await lab.database.loadChildRows("statusEvents", order.id)).toHaveLength(4);
    expect(await lab.database.loadChildRows("results", order.id)).toHaveLength(1);
  });

  test("are rejected when the server's status has changed", async () => {
    await callAs(team.inspector, "cancelOrder", { orderId: order.id });

    await lab.reconnect();

    expect(lab.database.getRow("orders", order.id).status).toBe("cancelled");
    expect(lab.getStatus()).toMatchObject({ state: "failed", failedCount: 1 });
  });
});
