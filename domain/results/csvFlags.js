import truncate from "lodash/truncate";

import { createFinding } from "./findings";
import { isTextNoneDetected } from "./parseResultText";
import { getFindingError } from "./validateResults";

// These flags say nothing beyond their qualifier, so the comment omits them.
const PLAIN_FLAGS = ["<", ">", "U", "UJ", "ND"];

// A flag for a non-detect among other flags: "H,U", "UJ*" or "H ND".
const UNDETECTED_FLAG_PATTERN = /\b(UJ?|ND|BDL)\b/i;
// A sign that makes the result a bound: alone, before another flag, or with a quantitation limit.
// "<AL" and ">MDL" instead compare a measured value with a level.
const BOUND_SIGN_PATTERN = /^([<>]\s*($|[,;*])|<\s*(L?LOQ|LOD|[MP]?[DQR]L)\b|>\s*(ULOQ|UQL)\b)/i;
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
function findFlagType(flag, { qualifier }) {
  const sign = BOUND_SIGN_PATTERN.test(flag) ? flag[0] : null;
  // "<RL" adds nothing to "<1" or "trace", which is a detection in a bulk asbestos sample.
  if (sign && ["below_detection_limit", "trace"].includes(qualifier)) {
    return sign;
  }
  if (isTextNoneDetected(flag) || UNDETECTED_FLAG_PATTERN.test(flag)) {
    return "ND";
  }
  return sign;
}

/**
 * Applies the Qualifier cell `flag` to the `finding` of its row. Some labs export "<" or "U" there,
 * with the detection limit as the result.
 *
 * @returns {{ error: string }|{ finding: object, flagComment: ?string }}
 */
export function applyFlag(finding, flag) {
  const flagComment = flag ? `Lab flag ${flag}` : null;
  const flagType = findFlagType(flag, finding);
  if (flagType === null && finding.qualifier === "measured" && ANY_SIGN_PATTERN.test(flag)) {
    return {
      error: `The qualifier "${truncate(flag)}" is unclear. Remove it if the result is a measured value, or use < or > alone`,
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
