import { findTemplate, getLatestTemplate } from "../domain/forms/templates";
import { SPECIALTIES } from "../domain/specialties";
import { useDraft } from "./useDraft";
import { useRows } from "./useRows";

/** `template` is null while `version` is loading or is not downloaded. */
export function useTemplate(specialty, version) {
  const { rows, isLoading } = useRows("templates");
  const template = findTemplate(rows, specialty, version);
  return { template, isLoading: isLoading && template === null };
}

export function useLatestTemplates() {
  const { rows, isLoading } = useRows("templates");
  const templates = SPECIALTIES.map((specialty) => getLatestTemplate(rows, specialty));
  return { templates, isLoading };
}

/** The draft is `{ source, baseVersion }`: unpublished JSON text and the version it started from. */
export function useTemplateDraft(specialty) {
  return useDraft(`template:${specialty}`);
}
