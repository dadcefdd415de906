import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { buildInspection } from "../support/factories/inspections";
import { buildBulkSample, buildHomogeneousArea } from "../support/factories/samples";
import { pressByRole } from "../support/interactions";
import { addLabOrder, createLabOrder, postTypedResults } from "../support/labOrders";
import { createTestOrganization, writeRows } from "../support/organization";
import { renderApp } from "../support/renderApp";
import {
  BULK_ASBESTOS,
  FLOOR_WIPE,
  OUTDOOR_SPORE_TRAP,
  PCM_CLEARANCE,
  SPORE_TRAP,
} from "../support/resultFixtures";

function openOrder(inspector, order) {
  return renderApp({ user: inspector, route: "OrderDetail", params: { orderId: order.id } });
}

test("shows the summary, and a result beside its limit, outcome and citation", async () => {
  const { inspector, labStaff, order } = await createLabOrder([FLOOR_WIPE]);
  await postTypedResults(labStaff, order, ["7.2"]);

  await openOrder(inspector, order);

  expect(
    await screen.findByText("1 of 1 sample is at or above its action level."),
  ).toBeOnTheScreen();
  for (const text of [
    "7.2 µg/ft²",
    "Action level 5 µg/ft²",
    "At or above",
    "Floor · 40 CFR 745.227(e)(8)",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("an earlier revision stays readable and is marked superseded", async () => {
  const { inspector, labStaff, order } = await createLabOrder([PCM_CLEARANCE]);
  await postTypedResults(labStaff, order, ["0.010"]);
  await postTypedResults(labStaff, order, ["0.011"], {
    expectedRevision: 1,
    amendmentReason: "Recount",
  });
  await openOrder(inspector, order);
  await screen.findByText("0.011 f/cc");

  await pressByRole("radio", "Revision 1 · superseded");

  expect(screen.getByText("0.010 f/cc")).toBeOnTheScreen();
  expect(screen.getByText("Superseded by revision 2")).toBeOnTheScreen();
});

describe("the spore chart", () => {
  beforeEach(async () => {
    const { inspector, labStaff, order } = await createLabOrder([
      SPORE_TRAP,
      SPORE_TRAP,
      OUTDOOR_SPORE_TRAP,
    ]);
    await postTypedResults(labStaff, order, ["2400", "overloaded", "160"]);
    await openOrder(inspector, order);
  });

  test("compares indoor with outdoor counts", async () => {
    expect(
      await screen.findByLabelText("Total spores: 2,400 indoors, 160 outdoors"),
    ).toBeOnTheScreen();
  });

  test("has no number for an overloaded trap", async () => {
    await pressByRole("radio", "02 · Room 102");

    expect(screen.queryByLabelText(/^Total spores/)).toBeNull();
    expect(screen.getByText(/^Not analyzed \(overloaded\)/)).toBeOnTheScreen();
  });
});

test("an area's rollup includes a positive from another order", async () => {
  const team = await createTestOrganization();
  const ownership = { orgId: team.orgId, ownerId: team.inspector.uid };
  const inspectionId = randomUUID();
  const area = buildHomogeneousArea({ ...ownership, id: randomUUID(), inspectionId });
  await writeRows("inspections", [buildInspection({ ...ownership, id: inspectionId })]);
  await writeRows("homogeneousAreas", [area]);
  async function postAreaSample(typedResult) {
    const sample = buildBulkSample({
      ...ownership,
      id: randomUUID(),
      inspectionId,
      homogeneousAreaId: area.id,
    });
    await writeRows("samples", [sample]);
    const line = { ...BULK_ASBESTOS, sampleId: sample.id, homogeneousAreaId: area.id };
    const order = await addLabOrder(team, [line], { inspectionId });
    await postTypedResults(team.labStaff, order, [typedResult]);
    return order;
  }
  await postAreaSample("5% chrysotile");

  await openOrder(team.inspector, await postAreaSample("ND"));

  expect(await screen.findByText("Asbestos-containing")).toBeOnTheScreen();
});
