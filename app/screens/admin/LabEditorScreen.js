import { useMemo, useState } from "react";

import AdminOnlyScreen from "../../../components/admin/AdminOnlyScreen";
import AnalysesField from "../../../components/labs/AnalysesField";
import LabDetailFields from "../../../components/labs/LabDetailFields";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import { parseAccreditations, validateLabAnalyses, validateLabDetails } from "../../../domain/labs";
import { STARTER_ANALYSES } from "../../../domain/starterAnalyses";
import { useCloseEditor } from "../../../hooks/useCloseEditor";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useForm } from "../../../hooks/useForm";
import { useLab, useLabActions } from "../../../hooks/useLabs";

const NEW_LAB_HINT = "Common analyses are filled in. Remove any that this lab doesn't offer.";
const EXISTING_LAB_HINT = "Inspectors choose from these when they order.";

function parseDetails(values) {
  return { ...values, accreditations: parseAccreditations(values.accreditations) };
}

function ArchiveLabButton({ lab, onArchive }) {
  const handlePress = useConfirmedAction({
    title: `Archive ${lab.name}?`,
    message:
      "It won't be offered for new orders. Its open orders, results and staff stay as they are.",
    confirmTitle: "Archive",
    onConfirm: onArchive,
  });

  return (
    <Button title="Archive lab" icon="archive-outline" variant="secondary" onPress={handlePress} />
  );
}

function LabForm({ lab }) {
  const { saveLab } = useLabActions();
  // The analyses stay outside the form's values, so that a keystroke does not validate them all.
  const [editedAnalyses, setEditedAnalyses] = useState(null);
  const analyses = editedAnalyses ?? lab?.analyses ?? STARTER_ANALYSES;
  const analysesErrors = useMemo(() => validateLabAnalyses(analyses), [analyses]);
  const form = useForm({
    initialValues: {
      name: lab?.name ?? "",
      shipAddress: lab?.shipAddress ?? "",
      accreditations: lab?.accreditations.join(", ") ?? "",
    },
    validate: (values) => ({ ...validateLabDetails(parseDetails(values)), ...analysesErrors }),
    onSubmit: handleSubmit,
  });
  const closeEditor = useCloseEditor(form.isDirty || editedAnalyses !== null);

  async function handleSubmit(
    values,
    { isArchived = lab?.isArchived, successMessage = "Lab saved" } = {},
  ) {
    await saveLab({ ...lab, ...parseDetails(values), analyses, isArchived });
    closeEditor(successMessage);
  }

  return (
    <AdminOnlyScreen
      title={lab ? "Edit lab" : "New lab"}
      isEditor
      submitCount={form.submitCount}
      footer={<Button title="Save lab" onPress={form.submit} />}
    >
      {lab?.isArchived && (
        <Banner
          icon="archive-outline"
          message="Archived. Inspectors can't order from this lab."
          actionTitle="Restore"
          onAction={() => form.submit({ isArchived: false, successMessage: "Lab restored" })}
        />
      )}
      <LabDetailFields form={form} />
      <AnalysesField
        analyses={analyses}
        hint={analyses === STARTER_ANALYSES ? NEW_LAB_HINT : EXISTING_LAB_HINT}
        error={form.errors.analyses}
        onChange={setEditedAnalyses}
      />
      {lab && !lab.isArchived && (
        <ArchiveLabButton
          lab={lab}
          onArchive={() => form.submit({ isArchived: true, successMessage: "Lab archived" })}
        />
      )}
    </AdminOnlyScreen>
  );
}

export default function LabEditorScreen({ route }) {
  const labId = route.params?.labId ?? null;
  const { lab, isLoading } = useLab(labId);
  if (labId && !lab) {
    return <RecordFallbackScreen noun="lab" isLoading={isLoading} />;
  }
  return <LabForm lab={lab} />;
}
