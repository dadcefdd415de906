import { waitFor } from "@testing-library/react-native";

import { readRow } from "./organization";
import { renderApp } from "./renderApp";
import { addInspection, addSite } from "./server/records";

/** Stores an inspection that `owner` owns, with its site, on the server. */
export async function seedInspection(owner, overrides) {
  const site = await addSite(owner);
  return addInspection(owner, { siteId: site.id, ...overrides });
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
