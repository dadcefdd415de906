import { requestMediaAs } from "../../dev/emulatorAdmin";
import { seedDemoOrganization } from "../../dev/seed/seedDemoOrganization";
import { findTemplate } from "../../domain/forms/templates";
import { validateOrder } from "../../domain/orders/validateOrder";
import { validateResults } from "../../domain/results/validateResults";
import { validateSample } from "../../domain/samples/validateSample";
import { SPECIALTIES } from "../../domain/specialties";
import { evaluateForm } from "../support/evaluateForm";
import { findRows, readRow } from "../support/organization";
import { OWNED_TABLES } from "../support/server/records";
import { mergeRowAs } from "../support/server/rulesClient";

let demo;

beforeAll(async () => {
  demo = await seedDemoOrganization();
});

async function findDemoRows(table, filters = {}) {
  const rows = await findRows(table, { orgId: demo.orgId, ...filters });
  expect(rows).not.toEqual([]);
  return rows;
}

test("covers every specialty", async () => {
  const inspections = await findDemoRows("inspections");

  expect(new Set(inspections.map(({ specialty }) => specialty))).toEqual(new Set(SPECIALTIES));
});

test("covers every status that the server stores", async () => {
  const orders = await findDemoRows("orders");

  expect(new Set(orders.map(({ status }) => status))).toEqual(
    new Set(["submitted", "received", "in_analysis", "results_posted", "cancelled"]),
  );
});

test("has no status event in the future", async () => {
  const statusEvents = await findDemoRows("statusEvents");

  expect(statusEvents.filter(({ at }) => Date.parse(at) > Date.now())).toEqual([]);
});

test("completes inspections with valid answers", async () => {
  for (const { specialty, answers } of await findDemoRows("inspections", { status: "completed" })) {
    expect(evaluateForm(findTemplate([], specialty, 1), answers).errors).toEqual({});
  }
});

test("has valid samples", async () => {
  for (const sample of await findDemoRows("samples")) {
    expect(validateSample(sample)).toEqual({});
  }
});

test("has valid orders", async () => {
  for (const order of await findDemoRows("orders")) {
    expect(validateOrder(order, await readRow("labs", order.labId))).toEqual({});
  }
});

test("has valid results", async () => {
  for (const order of await findDemoRows("orders", { status: "results_posted" })) {
    const results = await findDemoRows("results", { orderId: order.id, revision: order.revision });
    expect(validateResults({ ...order.reports.at(-1), results }, order)).toEqual({});
  }
});

test.each(OWNED_TABLES)("has %s that the rules let their owners edit", async (table) => {
  const unlockedRows = (await findDemoRows(table)).filter(({ orderId }) => !orderId);

  for (const { id, ownerId } of unlockedRows) {
    const owner = Object.values(demo.users).find(({ uid }) => uid === ownerId);
    await expect(mergeRowAs(owner, table, id, { updatedAt: Date.now() })).resolves.toBeDefined();
  }
});

test("stores the PDF of each revision", async () => {
  const { reports } = await readRow("orders", demo.ids.orders.pcmAmended);

  for (const { resultFileKey, byteCount } of reports) {
    const response = await requestMediaAs(demo.users.labStaff, "GET", resultFileKey);
    expect((await response.arrayBuffer()).byteLength).toBe(byteCount);
  }
  expect(reports).toHaveLength(2);
});
