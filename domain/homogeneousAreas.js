import maxBy from "lodash/maxBy";
import sortBy from "lodash/sortBy";
import { boolean, number, object, string } from "yup";

import { formatCount, formatNumber, joinParts } from "../utils/format";
import { findNextCode, getCodeSortKey, normalizeSampleCode } from "./samples/codes";
import { isFieldBlank } from "./samples/types";
import { getSchemaErrors, notesSchema, shortTextSchema } from "./validation";

export const MATERIAL_CLASS_LABELS = {
  surfacing: "Surfacing",
  thermal: "Thermal insulation",
  thermal_patch: "Thermal patch",
  miscellaneous: "Miscellaneous",
};

export const QUANTITY_UNIT_LABELS = { square_feet: "ft²", linear_feet: "linear ft", each: "each" };

export const AREA_CONDITION_LABELS = {
  good: "Good",
  damaged: "Damaged",
  significantly_damaged: "Significantly damaged",
};

const FIRST_AREA_CODE = "HA-01";
const MAX_QUANTITY = 10_000_000;
const PATCH_QUANTITY_LIMIT_FEET = 6;

function isOversizedPatch({ materialClass, quantity, quantityUnit }) {
  const isMeasuredPatch = materialClass === "thermal_patch" && quantityUnit !== "each";
  return isMeasuredPatch && quantity >= PATCH_QUANTITY_LIMIT_FEET;
}

/** Returns the number of bulk samples that 40 CFR 763.86 requires. `quantity` is in ft². */
export function getMinimumSampleCount(area) {
  const { materialClass, quantity, isAssumed } = area;
  if (isAssumed) {
    return 0;
  }
  if (materialClass === "thermal" || isOversizedPatch(area)) {
    return 3;
  }
  if (materialClass === "thermal_patch") {
    return 1;
  }
  if (!isSampledBySize(area)) {
    return 2;
  }
  if (quantity > 5000) {
    return 7;
  }
  return quantity > 1000 ? 5 : 3;
}

/** Returns whether the minimum sample count of `area` depends on its square footage. */
export function isSampledBySize({ materialClass, isFriable, isAssumed }) {
  return materialClass === "surfacing" && Boolean(isFriable) && !isAssumed;
}

/** Returns "6,200 ft²", or null for an area without a quantity. */
export function formatAreaQuantity({ quantity, quantityUnit }) {
  return quantity ? `${formatNumber(quantity)} ${QUANTITY_UNIT_LABELS[quantityUnit]}` : null;
}

export function formatAreaName({ code, description }) {
  return joinParts([code, description]);
}

function sortByAreaCode(areas) {
  return sortBy(areas, (area) => getCodeSortKey(area.code));
}

/** Returns whether `sample` counts toward a minimum. A duplicate repeats another sample. */
function isCountedSample(sample) {
  return sample.purpose !== "duplicate" && !isFieldBlank(sample);
}

/** Returns `{ area, sampleCount, minimumCount, isComplete }` for each area, in code order. */
export function getSamplingProgress(areas, samples) {
  const countsByAreaId = new Map();
  for (const { homogeneousAreaId } of samples.filter(isCountedSample)) {
    countsByAreaId.set(homogeneousAreaId, (countsByAreaId.get(homogeneousAreaId) ?? 0) + 1);
  }
  return sortByAreaCode(areas).map((area) => {
    const sampleCount = countsByAreaId.get(area.id) ?? 0;
    const minimumCount = getMinimumSampleCount(area);
    return { area, sampleCount, minimumCount, isComplete: sampleCount >= minimumCount };
  });
}

/** Returns "2 of 5 samples", "6 samples" above the minimum, or "Assumed". */
export function formatSamplingProgress({ area, sampleCount, minimumCount }) {
  if (area.isAssumed) {
    return "Assumed";
  }
  if (sampleCount > minimumCount) {
    return formatCount(sampleCount, "sample");
  }
  return `${sampleCount} of ${formatCount(minimumCount, "sample")}`;
}

export function suggestAreaCode(areas) {
  if (areas.length === 0) {
    return FIRST_AREA_CODE;
  }
  const usedCodes = areas.map((area) => area.code);
  return findNextCode(maxBy(areas, "createdAt").code, usedCodes);
}

function buildOptionSchema(labelsByValue, message) {
  return string().oneOf(Object.keys(labelsByValue), message).required(message);
}

const areaSchema = object({
  code: shortTextSchema.required("Enter a code"),
  description: shortTextSchema.required("Describe the material"),
  materialClass: buildOptionSchema(MATERIAL_CLASS_LABELS, "Choose a class"),
  isFriable: boolean().required("Choose Yes or No"),
  quantity: number()
    .nullable()
    .positive("Enter a number above 0")
    .max(MAX_QUANTITY, `Enter ${formatNumber(MAX_QUANTITY)} or less`),
  quantityUnit: buildOptionSchema(QUANTITY_UNIT_LABELS, "Choose a unit"),
  condition: buildOptionSchema(AREA_CONDITION_LABELS, "Choose a condition").notRequired(),
  locations: notesSchema,
  isAssumed: boolean().required(),
});

function getQuantityErrors(area) {
  if (isSampledBySize(area) && area.quantityUnit !== "square_feet") {
    return { quantityUnit: "Measure friable surfacing in ft²" };
  }
  if (isSampledBySize(area) && area.quantity === null) {
    return { quantity: "Enter the quantity. It sets the number of samples." };
  }
  if (isOversizedPatch(area)) {
    return {
      quantity: `A patch is under ${PATCH_QUANTITY_LIMIT_FEET} ft. Choose Thermal insulation for more.`,
    };
  }
  return {};
}

/** Returns `{ field: message }` for `area`; `areas` are those of its inspection. */
export function validateHomogeneousArea(area, areas = []) {
  const errors = { ...getQuantityErrors(area), ...getSchemaErrors(areaSchema, area) };
  if (errors.code) {
    return errors;
  }
  const code = normalizeSampleCode(area.code);
  const isDuplicate = areas.some(
    (otherArea) => otherArea.id !== area.id && normalizeSampleCode(otherArea.code) === code,
  );
  return isDuplicate ? { code: "Another area has this code", ...errors } : errors;
}
