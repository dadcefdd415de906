import InspectionForm from "../../../components/template/InspectionForm";
import MissingTemplateState from "../../../components/template/MissingTemplateState";
import LoadingState from "../../../components/ui/LoadingState";
import Screen from "../../../components/ui/Screen";
import { useInspectionForm } from "../../../hooks/useAnswers";

export default function FormTab({ inspectionId }) {
  const { inspection, template, isOwner, isEditable, isLoading } = useInspectionForm(inspectionId);

  if (!template) {
    return (
      <Screen hasHeader={false}>
        {isLoading ? (
          <LoadingState />
        ) : (
          <MissingTemplateState version={inspection.templateVersion} />
        )}
      </Screen>
    );
  }
  return (
    <InspectionForm
      inspection={inspection}
      template={template}
      isOwner={isOwner}
      isEditable={isEditable}
    />
  );
}
