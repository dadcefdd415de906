const SURFACING = { classLabel: "Surfacing", friableLabel: "Yes" };
const THERMAL = { classLabel: "Thermal insulation", friableLabel: "Yes" };
const MISCELLANEOUS = { classLabel: "Miscellaneous", friableLabel: "No" };

/** The 19 sampled materials of a school, with 60 samples in all. They become HA-01 to HA-19. */
export const SAMPLED_MATERIALS = [
  { ...SURFACING, description: "Ceiling texture", quantity: "6,200", sampleCount: 7 },
  { ...MISCELLANEOUS, description: "Floor tile and mastic", sampleCount: 3 },
  { ...MISCELLANEOUS, description: "Joint compound", sampleCount: 3 },
  { ...SURFACING, description: "Acoustical plaster", quantity: "5,400", sampleCount: 7 },
  { ...SURFACING, description: "Sprayed fireproofing", quantity: "3,100", sampleCount: 5 },
  { ...SURFACING, description: "Wall texture", quantity: "1,800", sampleCount: 5 },
  { ...THERMAL, description: "Pipe insulation", sampleCount: 3 },
  { ...THERMAL, description: "Pipe elbows", sampleCount: 3 },
  { ...THERMAL, description: "Boiler jacket", sampleCount: 3 },
  { ...THERMAL, description: "Duct wrap", sampleCount: 3 },
  { ...MISCELLANEOUS, description: "Ceiling tile", sampleCount: 2 },
  { ...MISCELLANEOUS, description: "Cove base adhesive", sampleCount: 2 },
  { ...MISCELLANEOUS, description: "Carpet adhesive", sampleCount: 2 },
  { ...MISCELLANEOUS, description: "Sheet vinyl", sampleCount: 2 },
  { ...MISCELLANEOUS, description: "Window glazing", sampleCount: 2 },
  { ...MISCELLANEOUS, description: "Door caulk", sampleCount: 2 },
  { ...MISCELLANEOUS, description: "Sink undercoating", sampleCount: 2 },
  { ...MISCELLANEOUS, description: "Tile grout", sampleCount: 2 },
  { ...MISCELLANEOUS, description: "Roof flashing", sampleCount: 2 },
];

export const ASSUMED_MATERIAL = { ...MISCELLANEOUS, description: "Fire door cores" };
