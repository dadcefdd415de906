import { randomUUID } from "node:crypto";

import { buildResultsPayload } from "./factories/results";
import { callAs, createTestOrganization, writeRows } from "./organization";
import { buildOrderOfLines, parseTypedResult } from "./resultFixtures";

/** Stores an order of `team` with one line for each of `lineOverrides`; by default in analysis. */
export async function addLabOrder(team, lineOverrides, orderOverrides) {
  const order = buildOrderOfLines(
    lineOverrides.map((overrides) => ({ sampleId: randomUUID(), ...overrides })),
    {
      id: randomUUID(),
      orgId: team.orgId,
      labId: team.lab.id,
      inspectionId: randomUUID(),
      inspectorId: team.inspector.uid,
      ...orderOverrides,
    },
  );
  await writeRows("orders", [order]);
  return order;
}

/** Resolves to the fields of a new test organization, plus its one `order`. */
export async function createLabOrder(lineOverrides, orderOverrides) {
  const team = await createTestOrganization();
  return { ...team, order: await addLabOrder(team, lineOverrides, orderOverrides) };
}

/** Posts one of `typedResults` for each line of `order` through the server, as `labStaff`. */
export function postTypedResults(labStaff, order, typedResults, payloadOverrides) {
  const results = order.sampleLines.map((line, index) =>
    parseTypedResult(line, typedResults[index]),
  );
  const payload = buildResultsPayload(order, {
    commandId: randomUUID(),
    results,
    ...payloadOverrides,
  });
  return callAs(labStaff, "postOrderResults", payload);
}
