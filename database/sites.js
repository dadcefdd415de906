import { normalizeSite, validateSite } from "../domain/sites";
import { assertNoErrors } from "../domain/validation";

export async function createSite(database, values, member) {
  assertNoErrors(validateSite(values));
  return database.createRow("sites", { ...normalizeSite(values), ownerName: member.displayName });
}

export async function updateSite(database, siteId, values) {
  assertNoErrors(validateSite(values));
  return database.updateRow("sites", siteId, normalizeSite(values));
}

/** An inspection that a colleague has not synced yet keeps its own copy of the name and address. */
export function deleteSite(database, siteId) {
  return database.deleteRow("sites", siteId);
}
