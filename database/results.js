import { buildPostPayload } from "../domain/results/resultDraft";
import { validateResults } from "../domain/results/validateResults";
import { assertNoErrors } from "../domain/validation";

export async function loadOrderResults(database, orders) {
  const resultLists = await Promise.all(
    orders.map((order) => database.loadChildRows("results", order.id)),
  );
  return resultLists.flat();
}

/** Queues `draft` as the revision that follows `order.revision`. */
export async function postResults(database, order, draft) {
  const payload = buildPostPayload(draft, order);
  assertNoErrors(validateResults(payload, order));
  await database.enqueueCommand("postOrderResults", payload);
}
