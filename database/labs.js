import { normalizeLab, validateLab } from "../domain/labs";
import { assertNoErrors } from "../domain/validation";
import { loadEditTimestamps } from "./editTimestamps";

/** Queues the creation of a lab, or an edit when `values` has the `id` of one. */
export async function saveLab(database, values) {
  assertNoErrors(validateLab(values));
  const id = values.id ?? database.createId();
  const timestamps = await loadEditTimestamps(database, "labs", id);
  const lab = { ...normalizeLab(values), id, ...timestamps };
  await database.enqueueCommand("saveLab", { lab });
}
