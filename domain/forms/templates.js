import maxBy from "lodash/maxBy";

import { ASBESTOS_TEMPLATE } from "./builtInTemplates/asbestos";
import { INDOOR_AIR_TEMPLATE } from "./builtInTemplates/indoorAir";
import { LEAD_TEMPLATE } from "./builtInTemplates/lead";
import { MOLD_TEMPLATE } from "./builtInTemplates/mold";
import { OTHER_TEMPLATE } from "./builtInTemplates/other";

// Version 1 of each specialty. Stored answers refer to these keys and options, so neither may change.
const BUILT_IN_TEMPLATES = [
  INDOOR_AIR_TEMPLATE,
  MOLD_TEMPLATE,
  LEAD_TEMPLATE,
  ASBESTOS_TEMPLATE,
  OTHER_TEMPLATE,
];

function listVersions(publishedTemplates, specialty) {
  return [...BUILT_IN_TEMPLATES, ...publishedTemplates].filter(
    (template) => template.specialty === specialty,
  );
}

/** Returns the template of `specialty` at `version`, or null when it is not downloaded. */
export function findTemplate(publishedTemplates, specialty, version) {
  const versions = listVersions(publishedTemplates, specialty);
  return versions.find((template) => template.version === version) ?? null;
}

export function getLatestTemplate(publishedTemplates, specialty) {
  return maxBy(listVersions(publishedTemplates, specialty), "version");
}
