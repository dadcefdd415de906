import truncate from "lodash/truncate";

import { createFinding } from "./findings";
import { isTextNoneDetected } from "./parseResultText";
import { getFindingError } from "./validateResults";

// These flags say nothing beyond their qualifier, so the comment omits them.
const PLAIN_FLAGS = ["<", ">", "U", "UJ", "ND"];

// A flag for a non-detect among other flags: "H,U", "UJ*" or "H ND".
const UNDETECTED_FLAG_PATTERN = /\b(UJ?|ND|BDL)\b/i;
const LEADING_SIGN_PATTERN = /^[<>](?!=)/;
const ANY_SIGN_PATTERN = /[<>≤≥]/;

// Flag type → qualifier of the Result cell → combined qualifier. A missing pair is a conflict.
const COMBINED_QUALIFIERS = {
  ND: {
    measured: "none_detected",
    below_detection_limit: "none_detected",
    none_detected: "none_detected",
  },
  "<": {
    measured: "below_detection_limit",
    below_detection_limit: "below_detection_limit",
    none_detected: "none_detected",
    trace: "trace",
  },
  ">": { measured: "greater_than", greater_than: "greater_than" },
};

/** Returns "ND", "<" or ">", or null when `flag` does not qualify a value. */
function findFlagType(flag) {
  if (isTextNoneDetected(flag) || UNDETECTED_FLAG_PATTERN.test(flag)) {
    return "ND";
  }
  return LEADING_SIGN_PATTERN.exec(flag)?.[0] ?? null;
}

/**
 * Applies the Qualifier cell `flag` to the `finding` of its row. Some labs export "<" or "U" there,
 * with the detection limit as the result.
 *
 * @returns {{ error: string }|{ finding: object, flagComment: ?string }}
 */
export function applyFlag(finding, flag) {
  const flagComment = flag ? `Lab flag ${flag}` : null;
  const flagType = findFlagType(flag);
  if (flagType === null && finding.qualifier === "measured" && ANY_SIGN_PATTERN.test(flag)) {
    return {
      error: `The qualifier "${truncate(flag)}" is unclear. Use < or > alone, or remove it`,
    };
  }
  if (flagType === null || finding.qualifier === null || finding.qualifier === "rating") {
    return { finding, flagComment };
  }
  const qualifier = COMBINED_QUALIFIERS[flagType][finding.qualifier];
  if (!qualifier) {
    return { error: `The qualifier "${truncate(flag)}" contradicts the result. Correct one` };
  }
  const flaggedFinding = createFinding({ ...finding, qualifier });
  const error = getFindingError(flaggedFinding);
  if (error) {
    return { error };
  }
  const isPlainFlag = PLAIN_FLAGS.includes(flag.toUpperCase());
  return { finding: flaggedFinding, flagComment: isPlainFlag ? null : flagComment };
}
