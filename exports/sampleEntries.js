import unionBy from "lodash/unionBy";

import { isOrderActive } from "../domain/orders/status";
import { interpretPostedOrders } from "../domain/results/interpretOrder";
import { sortBySampleCode } from "../domain/samples/codes";

/**
 * Joins each sample of an inspection with its active order and its current result. Returns
 * `[{ sample, homogeneousArea, order, line, interpretation }]` in code order; all but `sample` can
 * be null.
 */
export function buildSampleEntries({ samples, homogeneousAreas, orders, results }) {
  const orderedLines = orders
    .filter(isOrderActive)
    .flatMap((order) => order.sampleLines.map((line) => ({ order, line })));
  const orderedLinesById = new Map(orderedLines.map((entry) => [entry.line.sampleId, entry]));
  const areasById = new Map(homogeneousAreas.map((area) => [area.id, area]));
  const interpretationsById = new Map(
    interpretPostedOrders(orders, results)
      .filter((interpretation) => interpretation.result !== null)
      .map((interpretation) => [interpretation.line.sampleId, interpretation]),
  );
  // An order can download before its samples, in which case its own copies represent them.
  const sampleCopies = orderedLines.map(({ line }) => ({ ...line, id: line.sampleId }));

  return sortBySampleCode(unionBy(samples, sampleCopies, "id")).map((sample) => ({
    sample,
    homogeneousArea: areasById.get(sample.homogeneousAreaId) ?? null,
    order: orderedLinesById.get(sample.id)?.order ?? null,
    line: orderedLinesById.get(sample.id)?.line ?? null,
    interpretation: interpretationsById.get(sample.id) ?? null,
  }));
}

export function getInterpretations(entries) {
  return entries.map((entry) => entry.interpretation).filter(Boolean);
}

/** Returns why an entry has no `interpretation`. */
export function describeMissingResult(entry) {
  return entry.order ? "Awaiting results" : "Not sent to a lab";
}
