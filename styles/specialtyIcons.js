export const SPECIALTY_ICONS = {
  indoor_air: "cloud-outline",
  mold: "water-outline",
  lead: "color-fill-outline",
  asbestos: "layers-outline",
  other: "flask-outline",
};
