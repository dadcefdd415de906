import { randomUUID } from "node:crypto";

import { MAX_NOTES_LENGTH, MAX_SAMPLES_PER_ORDER } from "../../domain/limits";
import { buildLicense } from "../support/factories/licenses";
import {
  addLab,
  callAs,
  createTestOrganization,
  findRows,
  readRow,
  writeRows,
} from "../support/organization";
import {
  addInspection,
  addOwnedRow,
  createMediaKey,
  createOrder,
  prepareOrder,
  uploadMedia,
} from "../support/server/records";

let team;

beforeAll(async () => {
  team = await createTestOrganization();
});

function submitOrder(order) {
  return callAs(team.inspector, "submitOrder", { order });
}

function cancelOrder(order) {
  return callAs(team.inspector, "cancelOrder", { orderId: order.id });
}

async function readOrderState({ id, inspectionId }) {
  return {
    order: await readRow("orders", id),
    inspection: await readRow("inspections", inspectionId),
    samples: await findRows("samples", { inspectionId }),
    statusEvents: await findRows("statusEvents", { orderId: id }),
  };
}

describe("submitOrder", () => {
  test("stores the signed order as submitted, with its ID and number", async () => {
    const { order } = await prepareOrder(team);

    await submitOrder(order);

    expect(await readRow("orders", order.id)).toEqual({
      ...order,
      status: "submitted",
      submittedAt: expect.any(String),
      syncedAt: expect.any(Number),
    });
  });

  test("writes the event, the sample claims and the order count", async () => {
    const { order } = await createOrder(team, "submitted", { sampleCount: 1 });

    expect(await readOrderState(order)).toMatchObject({
      statusEvents: [{ status: "submitted", byMemberId: team.inspector.uid }],
      samples: [{ orderId: order.id, analysisCode: "SPORE" }],
      inspection: { activeOrderCount: 1 },
    });
  });

  test("changes nothing when repeated after the lab received the order", async () => {
    const { order } = await createOrder(team, "received");
    const state = await readOrderState(order);

    await submitOrder(order);

    expect(await readOrderState(order)).toEqual(state);
  });

  test("ignores fields that the device does not choose", async () => {
    const { order } = await prepareOrder(team);
    const forgedFields = {
      orgId: "forged",
      inspectorId: "forged",
      status: "forged",
      plan: "forged",
    };
    const sampleLines = order.sampleLines.map((line) => ({ ...line, price: "forged" }));

    await submitOrder({ ...order, ...forgedFields, reports: ["forged"], sampleLines });

    expect(JSON.stringify(await readRow("orders", order.id))).not.toContain("forged");
  });

  test("rejects a second order of a sample, names it and writes nothing", async () => {
    const { order } = await prepareOrder(team);
    await submitOrder({ ...order, id: randomUUID(), sampleLines: [order.sampleLines[1]] });
    const state = await readOrderState(order);

    await expect(submitOrder(order)).rejects.toMatchObject({
      reason: "samples_already_ordered",
      userMessage: "Already in another order: S-2.",
      details: { sampleCodes: ["S-2"] },
    });
    expect(await readOrderState(order)).toEqual(state);
  });

  test.each([{ volumeL: 75 }, { sampleCode: "S-9" }, { deleted: true }])(
    "rejects a line whose sample changed to %j after signing",
    async (changes) => {
      const { order, samples } = await prepareOrder(team);
      await writeRows("samples", [{ ...samples[0], ...changes }]);

      await expect(submitOrder(order)).rejects.toMatchObject({
        reason: "samples_changed",
        details: { sampleCodes: ["S-1"] },
      });
    },
  );

  test("rejects samples of another inspection", async () => {
    const { order } = await prepareOrder(team);
    const { id } = await addInspection(team.inspector);

    const call = submitOrder({ ...order, inspectionId: id });

    await expect(call).rejects.toMatchObject({ reason: "samples_changed" });
  });

  test("rejects a sample code that another device also used", async () => {
    const { order, inspection } = await prepareOrder(team);
    await addOwnedRow("samples", inspection, { sampleCode: "s-2" });

    await expect(submitOrder(order)).rejects.toMatchObject({
      reason: "duplicate_sample_codes",
      details: { sampleCodes: ["S-2"] },
    });
  });

  test("rejects a sample whose pump is running", async () => {
    const { order } = await prepareOrder(team, { sampleFields: { stopAt: null, volumeL: null } });

    await expect(submitOrder(order)).rejects.toMatchObject({ reason: "pump_running" });
  });

  test("rejects an analysis that the lab does not offer for the specialty", async () => {
    const { order } = await prepareOrder(team);
    order.sampleLines[0].analysisCode = "PCM";

    await expect(submitOrder(order)).rejects.toHaveProperty("fieldErrors.sampleLines");
  });

  test("rejects an archived lab", async () => {
    const lab = await addLab(team.orgId, { isArchived: true });
    const { order } = await prepareOrder({ ...team, lab });

    await expect(submitOrder(order)).rejects.toHaveProperty("fieldErrors.labId");
  });

  test.each([
    ["absent", "invalid_input", () => null],
    ["not uploaded", "media_missing", () => createMediaKey(team.inspector, "signature")],
    ["another member's", "not_allowed", () => uploadMedia(team.admin, "signature")],
    ["a photo", "not_allowed", () => uploadMedia(team.inspector, "photo")],
  ])("rejects a signature that is %s with %s", async (_, reason, createKey) => {
    const { order } = await prepareOrder(team);

    const call = submitOrder({ ...order, signatureImageKey: await createKey() });

    await expect(call).rejects.toMatchObject({ reason });
  });

  test.each([
    { sampleLines: [null] },
    { sampleLines: "S-1" },
    { projectName: { text: "School" } },
    { number: 5 },
    { relinquishedAt: "2027-13-45T00:00:00.000Z" },
    { relinquishedAt: "2027-02-30T00:00:00.000Z" },
    { collectorLicenses: [{ kind: "Inspector" }] },
    { collectorLicenses: [buildLicense({ expiresOn: "June" })] },
  ])("rejects the malformed fields %j", async (fields) => {
    const { order } = await prepareOrder(team);

    const call = submitOrder({ ...order, ...fields });

    await expect(call).rejects.toMatchObject({ reason: "invalid_request" });
  });

  test("rejects a line without the analysisName that the chain of custody prints", async () => {
    const { order } = await prepareOrder(team);
    order.sampleLines[0].analysisName = null;

    await expect(submitOrder(order)).rejects.toMatchObject({ reason: "invalid_request" });
  });

  test("accepts at most 200 samples", async () => {
    const { order } = await prepareOrder(team, { sampleCount: MAX_SAMPLES_PER_ORDER + 1 });

    await expect(submitOrder(order)).rejects.toMatchObject({
      userMessage: expect.stringContaining("at most 200 samples"),
    });
    await submitOrder({ ...order, sampleLines: order.sampleLines.slice(1) });
    expect(await findRows("samples", { orderId: order.id })).toHaveLength(200);
  });

  test("accepts notes of at most 5,000 characters", async () => {
    const { order } = await prepareOrder(team);
    const notes = "a".repeat(MAX_NOTES_LENGTH);

    await expect(submitOrder({ ...order, notes: `${notes}a` })).rejects.toHaveProperty(
      "fieldErrors.notes",
    );
    await expect(submitOrder({ ...order, notes })).resolves.toEqual({});
  });
});

describe("cancelOrder", () => {
  test("releases the samples and the inspection", async () => {
    const { order } = await createOrder(team, "submitted", { sampleCount: 1 });

    await cancelOrder(order);

    expect(await readOrderState(order)).toMatchObject({
      order: { status: "cancelled" },
      samples: [{ orderId: null, analysisCode: null }],
      inspection: { activeOrderCount: 0 },
    });
  });

  test("changes nothing when repeated after the samples were ordered again", async () => {
    const { order } = await createOrder(team, "submitted");
    await cancelOrder(order);
    await submitOrder({ ...order, id: randomUUID() });
    const state = await readOrderState(order);

    await cancelOrder(order);

    expect(await readOrderState(order)).toEqual(state);
  });

  test("is not undone by a late repeat of submitOrder", async () => {
    const { order } = await createOrder(team, "submitted");
    await cancelOrder(order);
    const state = await readOrderState(order);

    await submitOrder(order);

    expect(await readOrderState(order)).toEqual(state);
  });

  test("rejects an order that the lab has received", async () => {
    const { order } = await createOrder(team, "received");

    await expect(cancelOrder(order)).rejects.toMatchObject({ reason: "illegal_transition" });
  });
});
