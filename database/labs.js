import { normalizeLab, validateLab } from "../domain/labs";
import { assertNoErrors } from "../domain/validation";

/** Queues the creation of a lab, or an edit when `values` has the `id` and `createdAt` of one. */
export async function saveLab(database, values) {
  assertNoErrors(validateLab(values));
  const lab = {
    ...normalizeLab(values),
    id: values.id ?? database.createId(),
    createdAt: values.createdAt ?? database.getTime(),
  };
  await database.enqueueCommand("saveLab", { lab });
}
