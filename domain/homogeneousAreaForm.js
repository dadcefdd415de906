import { validateHomogeneousArea } from "./homogeneousAreas";
import { formatDecimalInput, parseDecimal } from "./numbers";
import { trimToNull } from "./validation";

/** Converts a stored area, or part of one, to form values, in which `quantity` is text. */
export function buildAreaValues(area, decimalSeparator) {
  return {
    id: area.id,
    code: area.code,
    description: area.description ?? "",
    materialClass: area.materialClass ?? null,
    isFriable: area.isFriable ?? null,
    quantity: formatDecimalInput(area.quantity, decimalSeparator),
    quantityUnit: area.quantityUnit ?? "square_feet",
    condition: area.condition ?? null,
    locations: area.locations ?? "",
    isAssumed: area.isAssumed ?? false,
  };
}

function parseQuantity(text, decimalSeparator) {
  return text.trim() === "" ? {} : parseDecimal(text, decimalSeparator);
}

/** Converts form values to the stored fields. A `quantity` that does not parse becomes null. */
export function parseAreaValues(values, decimalSeparator) {
  return {
    ...values,
    code: values.code.trim(),
    description: values.description.trim(),
    quantity: parseQuantity(values.quantity, decimalSeparator).value ?? null,
    locations: trimToNull(values.locations),
  };
}

export function validateAreaValues(values, { decimalSeparator, areas }) {
  const errors = validateHomogeneousArea(parseAreaValues(values, decimalSeparator), areas);
  const { error } = parseQuantity(values.quantity, decimalSeparator);
  return error ? { ...errors, quantity: error } : errors;
}
