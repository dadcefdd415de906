import { waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { buildInspection } from "./factories/inspections";
import { buildSite } from "./factories/sites";
import { readRow, writeRows } from "./organization";
import { renderApp } from "./renderApp";

/** Stores an inspection that `owner` owns, with its site, on the server. */
export async function seedInspection(owner, overrides) {
  const ownership = { orgId: owner.member.orgId, ownerId: owner.uid };
  const site = buildSite({ ...ownership, id: randomUUID() });
  const inspection = buildInspection({
    ...ownership,
    id: randomUUID(),
    siteId: site.id,
    ...overrides,
  });
  await Promise.all([writeRows("sites", [site]), writeRows("inspections", [inspection])]);
  return inspection;
}

/** Seeds an inspection of `user` and opens its Form tab on a new device. */
export async function openForm(user, overrides) {
  const inspection = await seedInspection(user, overrides);
  const params = { inspectionId: inspection.id };
  const { device } = await renderApp({ user, route: "Inspection", params });
  return { inspection, device, params };
}

/** Retries `assertRow` with the server's copy of `inspection` until it passes. */
export function waitForServerInspection(inspection, assertRow) {
  return waitFor(async () => assertRow(await readRow("inspections", inspection.id)));
}
