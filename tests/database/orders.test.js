import {
  createSignature,
  getOrderDraftKey,
  restoreOrderDraft,
  submitOrder,
} from "../../database/orders";
import { getMediaFileKey } from "../../domain/media";
import { buildSampleLine } from "../../domain/orders/buildOrder";
import { buildDraftItems } from "../../domain/orders/orderDraft";
import { buildInspection } from "../support/factories/inspections";
import { buildLab } from "../support/factories/labs";
import { buildAirSample } from "../support/factories/samples";
import { openOfflineStore } from "../support/sync/offlineStore";

const lab = buildLab();
const analysis = lab.analyses.find(({ code }) => code === "SPORE");

let store;
let database;
let inspection;
let sample;

beforeEach(async () => {
  store = await openOfflineStore();
  database = { ...store.database, issueNumberSuffix: async () => "A302" };
  inspection = await database.createRow("inspections", buildInspection());
  sample = await database.createRow("samples", buildAirSample());
});

function signOrder(byteCount = 100) {
  return createSignature(database, {
    lab,
    sampleLines: [buildSampleLine({ sample, analysis })],
    imageBase64: Buffer.alloc(byteCount).toString("base64"),
  });
}

function submitSignedOrder(signature) {
  return submitOrder(database, store.device.files, {
    signature,
    organization: { id: "org-1", name: "Northgate Environmental", orderNumberPrefix: "NGE" },
    inspection,
    lab,
    member: { displayName: "Dana Reyes" },
    turnaround: "standard",
  });
}

describe("createSignature", () => {
  test("accepts an image of 500 KB", () => {
    expect(signOrder(500 * 1024)).toMatchObject({
      labId: "lab-1",
      signedAt: "2027-01-08T16:00:00.000Z",
    });
  });

  test("rejects an image one byte past 500 KB", () => {
    const userMessage = "This signature is larger than 500 KB. Clear it and sign again.";

    expect(() => signOrder(500 * 1024 + 1)).toThrow(expect.objectContaining({ userMessage }));
  });
});

describe("submitOrder", () => {
  test("queues a numbered order with its signature file", async () => {
    await submitSignedOrder(signOrder());

    const [order] = await database.loadRows("orders");
    const fileKey = getMediaFileKey(database.uid, order.signatureImageKey);
    expect(order).toMatchObject({ status: "queued", number: "NGE-270108-A302" });
    expect(await store.device.files.hasFile(fileKey)).toBe(true);
  });

  test("queues one order when a signature is submitted twice concurrently", async () => {
    const signature = signOrder();

    await Promise.all([submitSignedOrder(signature), submitSignedOrder(signature)]);

    expect(await database.loadRows("orders")).toHaveLength(1);
  });

  test("queues nothing when a sample changed after signing", async () => {
    const signature = signOrder();
    await database.updateRow("samples", sample.id, { locationDesc: "Attic" });

    await expect(submitSignedOrder(signature)).rejects.toMatchObject({
      reason: "samples_changed",
      userMessage: "Sample 270108-A301-01 changed after you signed. Sign again.",
    });
    expect(await database.loadRows("orders")).toEqual([]);
  });

  test("accepts the same signature again after a full disk", async () => {
    const signature = signOrder();
    store.storage.setDiskFull(true);
    await expect(submitSignedOrder(signature)).rejects.toMatchObject({
      userMessage: expect.any(String),
    });
    store.storage.setDiskFull(false);

    await submitSignedOrder(signature);

    expect(await database.loadRows("orders")).toMatchObject([{ id: signature.orderId }]);
  });
});

describe("restoreOrderDraft", () => {
  test("selects only the samples of the order", async () => {
    const otherSample = await database.createRow(
      "samples",
      buildAirSample({ id: "sample-2", sampleCode: "02" }),
    );
    await submitSignedOrder(signOrder());
    const [order] = await database.loadRows("orders");

    await restoreOrderDraft(database, order);

    const draft = await database.readDraft(getOrderDraftKey(inspection.id));
    const items = buildDraftItems({
      draft,
      samples: [sample, otherSample],
      lab,
      specialty: inspection.specialty,
    });
    expect(items.map((item) => item.isSelected)).toEqual([true, false]);
  });
});
