import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { Keyboard } from "react-native";

import { isLicenseMissing } from "../../domain/forms/completion";
import { useAnswers } from "../../hooks/useAnswers";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import FormToolbar from "./FormToolbar";
import LicenseCard from "./LicenseCard";
import ReadOnlyFormBanner from "./ReadOnlyFormBanner";
import TemplateForm from "./TemplateForm";

export default function InspectionForm({ inspection, template, isOwner, isEditable }) {
  const navigation = useNavigation();
  const { store, autosave, submitCount, completeForm } = useAnswers(inspection, template);
  const inspectionId = inspection.id;
  const isSubmitted = submitCount > 0;

  // Row screens read the stored answers, so queued ones are written first.
  const openRow = useCallback(
    async (sectionKey, rowId) => {
      await autosave.flushChanges();
      navigation.navigate("FormRowEditor", { inspectionId, sectionKey, rowId });
    },
    [autosave, navigation, inspectionId],
  );
  const openRowList = useCallback(
    async (sectionKey) => {
      await autosave.flushChanges();
      navigation.navigate("FormRows", { inspectionId, sectionKey });
    },
    [autosave, navigation, inspectionId],
  );

  // Dismissing first would let iOS commit an autocorrection after the form is locked.
  async function handleComplete() {
    await completeForm();
    Keyboard.dismiss();
  }

  const action = isEditable ? (
    <Button title="Complete" isCompact onPress={handleComplete} />
  ) : (
    <Button
      title="Report"
      icon="document-text-outline"
      isCompact
      onPress={() => navigation.navigate("Report", { inspectionId })}
    />
  );

  return (
    <Screen
      hasHeader={false}
      submitCount={submitCount}
      toolbar={
        <FormToolbar store={store} autosave={autosave} isReadOnly={!isEditable} action={action} />
      }
    >
      {!isEditable && <ReadOnlyFormBanner inspection={inspection} isOwner={isOwner} />}
      {isEditable && isLicenseMissing(inspection) && (
        <LicenseCard inspection={inspection} isSubmitted={isSubmitted} />
      )}
      <TemplateForm
        template={template}
        store={store}
        inspectionId={inspectionId}
        isSubmitted={isSubmitted}
        isReadOnly={!isEditable}
        onOpenRow={openRow}
        onOpenRowList={openRowList}
      />
    </Screen>
  );
}
