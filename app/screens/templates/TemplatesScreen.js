import AdminOnlyScreen from "../../../components/admin/AdminOnlyScreen";
import TemplateRow from "../../../components/template/TemplateRow";
import AppText from "../../../components/ui/AppText";
import ListCard from "../../../components/ui/ListCard";
import LoadingState from "../../../components/ui/LoadingState";
import { useSyncNow } from "../../../hooks/useSyncStatus";
import { useLatestTemplates } from "../../../hooks/useTemplates";

export default function TemplatesScreen() {
  const { templates, isLoading } = useLatestTemplates();
  const syncNow = useSyncNow();

  return (
    <AdminOnlyScreen title="Templates" onRefresh={syncNow}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <ListCard>
          {templates.map((template) => (
            <TemplateRow key={template.specialty} template={template} />
          ))}
        </ListCard>
      )}
      <AppText variant="detail" color="mutedText">
        A template sets the questions on a form. New inspections use the latest version; those
        already started keep theirs.
      </AppText>
    </AdminOnlyScreen>
  );
}
