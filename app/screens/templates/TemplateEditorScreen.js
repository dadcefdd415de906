import TemplateEditor from "../../../components/template/TemplateEditor";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import UnreadableDraftScreen from "../../../components/ui/UnreadableDraftScreen";
import { useLatestTemplates, useTemplateDraft } from "../../../hooks/useTemplates";

export default function TemplateEditorScreen({ route }) {
  const { specialty } = route.params;
  const { templates, isLoading } = useLatestTemplates();
  const templateDraft = useTemplateDraft(specialty);

  if (isLoading || templateDraft.isLoading) {
    return <RecordFallbackScreen noun="template" isLoading />;
  }
  if (templateDraft.unreadableKey) {
    return <UnreadableDraftScreen title="Template" draftKey={templateDraft.unreadableKey} />;
  }
  const latestTemplate = templates.find((template) => template.specialty === specialty);
  return <TemplateEditor latestTemplate={latestTemplate} />;
}
