import "../support/server/adminEnvironment";

import { randomUUID } from "node:crypto";

import { requestMediaAs } from "../../dev/emulatorAdmin";
import { createFakePushClient } from "../../dev/functions/fakePushClient";
import { applyOrderCommand } from "../../domain/orders/transitions";
import { firestore } from "../../functions/core/firebase";
import { handleStatusEventCreated } from "../../functions/notifications/notifications";
import { checkPushReceipts, sendStatusEventPush } from "../../functions/notifications/pushMessages";
import { handleInspectionWritten, handlePhotoWritten } from "../../functions/purge";
import { buildTestOrder } from "../support/factories/orders";
import { buildResultsPayload } from "../support/factories/results";
import {
  addMember,
  callAs,
  createTestOrganization,
  findRows,
  readRow,
  writeRows,
} from "../support/organization";
import {
  addInspection,
  addOwnedRow,
  createOrder,
  INSPECTION_CHILD_TABLES,
  uploadMedia,
} from "../support/server/records";
import { waitUntil } from "../support/waitUntil";

const MINUTE_MS = 60_000;

const pushClient = createFakePushClient();
let team;

beforeAll(async () => {
  team = await createTestOrganization();
});

afterAll(() => firestore.terminate());

function buildWriteEvent(rowBefore, rowAfter) {
  return { data: { before: { data: () => rowBefore }, after: { data: () => rowAfter } } };
}

function waitForRows(table, valuesByField, rowCount) {
  return waitUntil(async () => {
    const rows = await findRows(table, valuesByField);
    expect(rows).toHaveLength(rowCount);
    return rows;
  });
}

describe("an order that is taken through to an amendment", () => {
  const token = randomUUID();
  let inspector;
  let order;

  beforeAll(async () => {
    inspector = await addMember(team.orgId, { pushTokens: [token] });
    ({ order } = await createOrder({ ...team, inspector }, "results_posted"));
    const amendment = { commandId: "command-2", expectedRevision: 1, amendmentReason: "Recounted" };
    await callAs(team.labStaff, "postOrderResults", buildResultsPayload(order, amendment));
  });

  test("writes one notification for each change", async () => {
    const notifications = await waitForRows("notifications", { ownerId: inspector.uid }, 5);

    expect(notifications).toMatchObject([
      { status: "in_analysis" },
      { status: "received" },
      { status: "results_posted", revision: 1 },
      { status: "results_posted", revision: 2, note: "Recounted" },
      { status: "submitted", orderId: order.id, orderNumber: order.number, readAt: null },
    ]);
  });

  test("sends one push for each change", async () => {
    const filters = { to: token, "data.orderId": order.id };

    const messages = await waitForRows("recordedPushMessages", filters, 5);

    expect(new Set(messages.map(({ title }) => title)).size).toBe(5);
  });
});

describe("createNotification", () => {
  test("counts the samples that arrived with a problem", async () => {
    const { order, samples } = await createOrder(team, "submitted");
    const sampleConditions = { [samples[0].id]: "not_received" };

    await callAs(team.labStaff, "markOrderReceived", { orderId: order.id, sampleConditions });

    const filters = { orderId: order.id, status: "received" };
    expect(await waitForRows("notifications", filters, 1)).toMatchObject([
      { problemSampleCount: 1 },
    ]);
  });

  test("keeps the one notification read when its event is delivered again", async () => {
    const { order } = await createOrder(team, "submitted");
    const [notification] = await waitForRows("notifications", { orderId: order.id }, 1);
    const readAt = "2027-01-08T16:00:00.000Z";
    await writeRows("notifications", [{ ...notification, readAt }]);
    const statusEvent = await readRow("statusEvents", notification.id);

    await handleStatusEventCreated({ data: { data: () => statusEvent } });

    expect(await findRows("notifications", { orderId: order.id })).toMatchObject([{ readAt }]);
  });
});

describe("sendOrderPush", () => {
  // The status event is not stored, so the emulator's own trigger does not also handle it.
  async function createSubmissionEvent(memberFields) {
    const { uid, member } = await addMember(team.orgId, memberFields);
    const queuedOrder = buildTestOrder({ id: randomUUID(), inspectorId: uid, status: "queued" });
    const command = { name: "submitOrder", actor: member, at: new Date().toISOString() };
    const { order, statusEvent } = applyOrderCommand(queuedOrder, command);
    await writeRows("orders", [order]);
    return { uid, event: statusEvent };
  }

  function writeUnsentClaim(event, ageMs) {
    const claim = { id: event.id, createdAt: Date.now() - ageMs, isSent: false };
    return writeRows("pushDeliveries", [claim]);
  }

  test("sends one message when its event is delivered twice", async () => {
    const token = randomUUID();
    const { event } = await createSubmissionEvent({ pushTokens: [token] });

    await sendStatusEventPush(pushClient, event);
    await sendStatusEventPush(pushClient, event);

    expect(await findRows("recordedPushMessages", { to: token })).toHaveLength(1);
  });

  test("sends the message on the retry after the push service failed", async () => {
    const token = randomUUID();
    const { event } = await createSubmissionEvent({ pushTokens: [token] });
    const failingClient = { sendPushNotificationsAsync: () => Promise.reject(new Error("503")) };
    await expect(sendStatusEventPush(failingClient, event)).rejects.toThrow("503");

    await sendStatusEventPush(pushClient, event);

    expect(await findRows("recordedPushMessages", { to: token })).toHaveLength(1);
  });

  test("asks for a retry while another instance holds the claim", async () => {
    const { event } = await createSubmissionEvent({ pushTokens: [randomUUID()] });
    await writeUnsentClaim(event, 0);

    await expect(sendStatusEventPush(pushClient, event)).rejects.toThrow("holds the claim");
  });

  test("sends the message that a crashed instance claimed 2 minutes ago", async () => {
    const token = randomUUID();
    const { event } = await createSubmissionEvent({ pushTokens: [token] });
    await writeUnsentClaim(event, 2 * MINUTE_MS);

    await sendStatusEventPush(pushClient, event);

    expect(await findRows("recordedPushMessages", { to: token })).toHaveLength(1);
  });

  test.each([{ isActive: false }, { role: "lab" }])("skips a member with %j", async (fields) => {
    const token = randomUUID();
    const { event } = await createSubmissionEvent({ ...fields, pushTokens: [token] });

    await sendStatusEventPush(pushClient, event);

    expect(await findRows("recordedPushMessages", { to: token })).toEqual([]);
  });

  test("removes a token whose ticket is DeviceNotRegistered", async () => {
    const token = randomUUID();
    const { uid, event } = await createSubmissionEvent({
      pushTokens: [`unregistered-ticket-${token}`, token],
    });

    await sendStatusEventPush(pushClient, event);

    expect(await readRow("members", uid)).toMatchObject({ pushTokens: [token] });
  });

  test("removes a token whose receipt is DeviceNotRegistered", async () => {
    const token = randomUUID();
    const { uid, event } = await createSubmissionEvent({
      pushTokens: [`unregistered-receipt-${token}`, token],
    });
    await sendStatusEventPush(pushClient, event);

    await checkPushReceipts(pushClient, Date.now() + 16 * MINUTE_MS);

    expect(await readRow("members", uid)).toMatchObject({ pushTokens: [token] });
  });
});

describe("purging", () => {
  async function addPhoto(inspection) {
    const remoteKey = await uploadMedia(team.inspector, "photo");
    return addOwnedRow("photos", inspection, { remoteKey });
  }

  async function getPhotoStatus({ remoteKey }) {
    const response = await requestMediaAs(team.inspector, "GET", remoteKey);
    return response.status;
  }

  async function deleteInspection(inspection) {
    await writeRows("inspections", [{ ...inspection, deleted: true }]);
    await waitUntil(async () => {
      expect(await readRow("inspections", inspection.id)).not.toHaveProperty("answers");
    });
  }

  test("leaves an empty tombstone, also when the event is delivered again", async () => {
    const inspection = await addInspection(team.inspector, { answers: { client: "Private" } });
    const { id, orgId, ownerId, createdAt, updatedAt } = inspection;
    const tombstone = { id, orgId, ownerId, createdAt, updatedAt, deleted: true };

    await deleteInspection(inspection);
    await handleInspectionWritten(buildWriteEvent(inspection, { ...inspection, deleted: true }));

    expect(await readRow("inspections", id)).toEqual({
      ...tombstone,
      syncedAt: expect.any(Number),
    });
  });

  test.each(INSPECTION_CHILD_TABLES)("removes only the deleted inspection's %s", async (table) => {
    const inspection = await addInspection(team.inspector);
    const row = await addOwnedRow(table, inspection);
    const otherRow = await addOwnedRow(table, await addInspection(team.inspector));

    await deleteInspection(inspection);

    expect(await readRow(table, row.id)).toBeNull();
    expect(await readRow(table, otherRow.id)).toMatchObject(otherRow);
  });

  test("removes the manifest and chunks of a deleted inspection's photo", async () => {
    const inspection = await addInspection(team.inspector);
    const photo = await addPhoto(inspection);
    const chunksPath = `media/${photo.remoteKey.replaceAll("/", ".")}/mediaChunks`;
    expect(await findRows(chunksPath, {})).toHaveLength(1);

    await deleteInspection(inspection);

    expect(await getPhotoStatus(photo)).toBe(404);
    await waitForRows(chunksPath, {}, 0);
  });

  test("removes the file of a deleted photo", async () => {
    const photo = await addPhoto(await addInspection(team.inspector));

    await writeRows("photos", [{ ...photo, deleted: true }]);

    await waitUntil(async () => expect(await getPhotoStatus(photo)).toBe(404));
  });

  test("keeps a file that a restored copy of the photo uses", async () => {
    const photo = await addPhoto(await addInspection(team.inspector));
    const original = { ...photo, id: randomUUID() };

    await handlePhotoWritten(buildWriteEvent(original, { ...original, deleted: true }));

    expect(await getPhotoStatus(photo)).toBe(200);
  });
});
