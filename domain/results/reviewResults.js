import isEqual from "lodash/isEqual";

import { formatResultLines } from "./formatFinding";
import { interpretOrder } from "./interpretOrder";

function isSameResult(firstResult, secondResult) {
  return (
    firstResult.comment === secondResult.comment &&
    isEqual(formatResultLines(firstResult), formatResultLines(secondResult))
  );
}

/**
 * Interprets the `evaluations` of a draft as the inspector will see them. Each InterpretedSample
 * also has `previousResult`: the current result when the draft changes it, otherwise null.
 */
export function reviewResults({ order, currentResults, evaluations }) {
  const revision = order.revision + 1;
  const results = evaluations.flatMap(({ result }) =>
    result ? [{ ...result, orderId: order.id, revision }] : [],
  );
  const currentResultsBySampleId = new Map(
    currentResults.map((result) => [result.sampleId, result]),
  );
  return interpretOrder({ order, results, revision }).samples.map((sample) => {
    const currentResult = currentResultsBySampleId.get(sample.line.sampleId);
    const isChanged = currentResult && sample.result && !isSameResult(currentResult, sample.result);
    return { ...sample, previousResult: isChanged ? currentResult : null };
  });
}
