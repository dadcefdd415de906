export const SAMPLE_TYPE_LABELS = {
  air: "Air",
  bulk: "Bulk",
  swab: "Swab",
  tape: "Tape lift",
  "dust-wipe": "Dust wipe",
  "paint-chip": "Paint chip",
  water: "Water",
  soil: "Soil",
};

export const SAMPLE_PURPOSE_LABELS = {
  routine: "Routine",
  outdoor_reference: "Outdoor reference",
  clearance: "Clearance",
  personal: "Personal",
  duplicate: "Duplicate",
  field_blank: "Field blank",
};

export const SURFACE_TYPE_LABELS = {
  floor: "Floor",
  sill: "Sill",
  trough: "Trough",
  play_area: "Play area",
  yard: "Yard",
  other: "Other",
};

export const DIMENSION_UNIT_LABELS = { in: "Inches", cm: "Centimeters" };

const SURFACE_TYPES_BY_SAMPLE_TYPE = new Map([
  ["dust-wipe", ["floor", "sill", "trough", "other"]],
  ["soil", ["play_area", "yard", "other"]],
]);
const TYPES_WITH_DIMENSIONS = ["dust-wipe", "swab", "paint-chip"];
const TYPES_WITH_MATERIAL = ["bulk", "swab", "tape", "dust-wipe", "paint-chip"];

export function isFieldBlank(sample) {
  return sample.purpose === "field_blank";
}

/** Returns whether `sample` is in an active order, queued ones included, which locks it. */
export function isSampleOrdered(sample) {
  return Boolean(sample.orderId);
}

export function hasPump(sample) {
  return sample.type === "air" && !isFieldBlank(sample);
}

export function hasDimensions(sample) {
  return TYPES_WITH_DIMENSIONS.includes(sample.type) && !isFieldBlank(sample);
}

export function hasMaterial(sample) {
  return TYPES_WITH_MATERIAL.includes(sample.type) && !isFieldBlank(sample);
}

export function canHaveHomogeneousArea(sample) {
  return sample.type === "bulk" && !isFieldBlank(sample);
}

/** Returns the `surfaceType` values that apply to `sample`; empty when it has no surface. */
export function getSurfaceTypes(sample) {
  if (isFieldBlank(sample)) {
    return [];
  }
  return SURFACE_TYPES_BY_SAMPLE_TYPE.get(sample.type) ?? [];
}

/** Returns the text that leads a row: the location, or the purpose of a sample without one. */
export function getSampleTitle(sampleOrLine) {
  return sampleOrLine.locationDesc || SAMPLE_PURPOSE_LABELS[sampleOrLine.purpose];
}
