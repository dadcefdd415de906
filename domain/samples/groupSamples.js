import groupBy from "lodash/groupBy";

import { findDuplicateSampleIds, sortBySampleCode } from "./codes";
import { isPumpRunning } from "./measurements";
import { isSampleOrdered } from "./types";

/** Returns `{ running, duplicate, ready, ordered }`: each sample once, in natural code order. */
export function groupSamples(samples) {
  const duplicateIds = findDuplicateSampleIds(samples);

  function getGroupName(sample) {
    if (isSampleOrdered(sample)) {
      return "ordered";
    }
    if (isPumpRunning(sample)) {
      return "running";
    }
    return duplicateIds.has(sample.id) ? "duplicate" : "ready";
  }

  const groups = groupBy(sortBySampleCode(samples), getGroupName);
  return { running: [], duplicate: [], ready: [], ordered: [], ...groups };
}
