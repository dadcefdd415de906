import { randomUUID } from "node:crypto";

import { buildWipeSample } from "./factories/samples";
import { seedInspection } from "./formScreens";
import { drawSignature, pressButton, pressText } from "./interactions";
import { callAs, createTestOrganization, writeRows } from "./organization";
import { createSignedOrder } from "./server/records";

/**
 * Stores an inspection and its samples in a new organization. The default is three lead wipes, for
 * which the lab has exactly one analysis.
 */
export async function seedJob({
  specialty = "lead",
  sampleCount = 3,
  buildSample = buildWipeSample,
  hasLab,
} = {}) {
  const team = await createTestOrganization({ hasLab });
  const inspection = await seedInspection(team.inspector, { specialty });
  const ownership = { orgId: team.orgId, ownerId: team.inspector.uid, inspectionId: inspection.id };
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    buildSample({
      ...ownership,
      id: randomUUID(),
      sampleCode: `${inspection.number}-${String(index + 1).padStart(2, "0")}`,
      locationDesc: `Room ${101 + index}`,
    }),
  );
  await writeRows("samples", samples);
  return { ...team, inspection, samples, ownership, params: { inspectionId: inspection.id } };
}

/** Submits an order of `job` from another of the inspector's devices. */
export async function submitOrderElsewhere(
  job,
  { samples = job.samples, lab = job.lab, number = "NGE-270108-Z901" } = {},
) {
  const { inspector, inspection } = job;
  const order = await createSignedOrder({ ...job, lab }, { inspection, samples, number });
  await callAs(inspector, "submitOrder", { order });
  return order;
}

/** Signs the order that is open in the order builder. */
export async function signOrder() {
  await pressText(/^Sign( again)?$/);
  await drawSignature();
  await pressButton("Done");
}
