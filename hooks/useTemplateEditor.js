import { useMemo } from "react";

import { useFeedback } from "../context/FeedbackContext";
import { useServices } from "../context/ServicesContext";
import { AppError } from "../domain/errors";
import { formatTemplateSource } from "../domain/forms/templateSource";
import { useCloseEditor } from "./useCloseEditor";
import { useConfirmedAction } from "./useConfirmedAction";
import { useTemplateDraft } from "./useTemplates";

function assertPublishable({ template, errors }, publishedSource) {
  if (!template) {
    const [{ line, message }] = errors;
    throw new AppError(`The template source is invalid at line ${line}`, {
      code: "invalid-argument",
      userMessage: `Fix line ${line} first. ${message}`,
    });
  }
  if (formatTemplateSource(template) === publishedSource) {
    throw new AppError("The template equals the latest version", {
      userMessage: "There are no changes to publish.",
    });
  }
}

/** The JSON text being edited and its actions. */
export function useTemplateEditor(latestTemplate) {
  const closeEditor = useCloseEditor(false);
  const { callFunction } = useServices();
  const { confirmAction } = useFeedback();
  const { specialty } = latestTemplate;
  const { draft, saveDraft, clearDraft } = useTemplateDraft(specialty);
  const publishedSource = useMemo(() => formatTemplateSource(latestTemplate), [latestTemplate]);
  const baseVersion = draft?.baseVersion ?? latestTemplate.version;

  const discardDraft = useConfirmedAction({
    title: "Discard this draft?",
    message: `Your changes are removed and the editor returns to version ${latestTemplate.version}.`,
    confirmTitle: "Discard",
    isDestructive: true,
    onConfirm: clearDraft,
  });

  /** Bypasses the outbox, because only the server knows whether the version number is free. */
  async function publishDraft(parsedSource) {
    assertPublishable(parsedSource, publishedSource);
    const version = latestTemplate.version + 1;
    const isConfirmed = await confirmAction({
      title: `Publish version ${version}?`,
      message: "New inspections will use it. Inspections already started keep their version.",
      confirmTitle: "Publish",
    });
    if (isConfirmed) {
      await callFunction("publishTemplate", { specialty, version, ...parsedSource.template });
      await clearDraft();
      closeEditor(`Version ${version} published`);
    }
  }

  return {
    source: draft?.source ?? publishedSource,
    hasDraft: Boolean(draft),
    baseVersion,
    setSource: (source) => saveDraft({ source, baseVersion }),
    discardDraft,
    publishDraft,
  };
}
