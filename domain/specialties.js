export const SPECIALTY_LABELS = {
  indoor_air: "Indoor air",
  mold: "Mold",
  lead: "Lead",
  asbestos: "Asbestos",
  other: "Other",
};

export const SPECIALTIES = Object.keys(SPECIALTY_LABELS);

export function isLicenseRequired(specialty) {
  return specialty === "lead" || specialty === "asbestos";
}
