import { useCallback, useMemo } from "react";

import { loadOrderResults } from "../database/results";
import { rollUpAreas } from "../domain/results/areaRollup";
import { interpretOrder, interpretPostedOrders } from "../domain/results/interpretOrder";
import { useDatabase } from "./useDatabase";
import { useQuery } from "./useQuery";
import { useChildRows } from "./useRows";

/** Returns the results of one revision. `isComplete` is false until all of them have downloaded. */
export function useResults(order, revision = order.revision) {
  const { rows, isLoading } = useChildRows("results", order.id);
  const results = useMemo(() => rows.filter((row) => row.revision === revision), [rows, revision]);
  const isComplete = revision === 0 || results.length === order.sampleLines.length;
  return { results, isLoading, isComplete };
}

export function useInterpretedOrder(order, revision) {
  const { results, isLoading, isComplete } = useResults(order, revision);
  const interpretation = useMemo(
    () => interpretOrder({ order, results, revision }),
    [order, results, revision],
  );
  return { ...interpretation, isLoading, isComplete };
}

/** Returns the rollup of each homogeneous area over all of the orders of `order`'s inspection. */
export function useAreaRollups(order) {
  const database = useDatabase();
  const { rows: homogeneousAreas } = useChildRows("homogeneousAreas", order.inspectionId);
  const { rows: samples } = useChildRows("samples", order.inspectionId);
  const { rows: orders } = useChildRows("orders", order.inspectionId);
  const { rows: ownResults } = useChildRows("results", order.id);
  const loadResults = useCallback(() => loadOrderResults(database, orders), [database, orders]);
  // `ownResults` is the reload key because an order's results can download after the order.
  const { value: results } = useQuery(loadResults, ownResults);

  return useMemo(() => {
    if (results === null) {
      return [];
    }
    return rollUpAreas({
      homogeneousAreas,
      samples,
      interpretedSamples: interpretPostedOrders(orders, results),
    });
  }, [homogeneousAreas, samples, orders, results]);
}
