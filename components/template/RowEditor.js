import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useFeedback } from "../../context/FeedbackContext";
import { useServices } from "../../context/ServicesContext";
import { formatInlineLabel } from "../../domain/forms/formatAnswer";
import { buildNextRow } from "../../domain/forms/rows";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useRowForm } from "../../hooks/useRowForm";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import AnswerFieldsCard from "./AnswerFieldsCard";

/**
 * Edits `initialRow`, or a new row, and then each row that "Save & next" moves to.
 * `answerRows` is the result of `useAnswerRows`, and `rowDraft` that of `useDraft`.
 */
export default function RowEditor({ answerRows, initialRow, rowDraft }) {
  const { section, rows, outerStates, siteName, saveRow, deleteRow } = answerRows;
  const { draft, saveDraft, clearDraft } = rowDraft;
  const navigation = useNavigation();
  const { createId } = useServices();
  const { showSuccess, confirmAction } = useFeedback();
  const [isRestored, setIsRestored] = useState(Boolean(draft));
  const [isDirty, setIsDirty] = useState(isRestored);
  const { releaseGuard } = useDiscardGuard(isDirty, { onDiscard: clearDraft });
  const form = useRowForm({
    section,
    outerStates,
    getInitialAnswers: () =>
      draft ?? initialRow?.answers ?? buildNextRow(section, rows.at(-1)?.answers, createId()),
    onChange(answers) {
      setIsDirty(true);
      saveDraft(answers);
    },
  });

  const storedRow = rows.find((row) => row.id === form.rowId);
  const rowNumber = storedRow?.number ?? rows.length + 1;
  const title = `${section.rowLabel} ${rowNumber}`;
  const [firstField] = section.fields;
  const shouldFocus = !storedRow && !firstField.carryOver;

  async function closeEditor() {
    await clearDraft();
    releaseGuard();
    navigation.goBack();
  }

  async function openNextRow(savedAnswers) {
    await clearDraft();
    const nextRow = rows.find((row) => row.number === rowNumber + 1);
    form.resetRow(nextRow?.answers ?? buildNextRow(section, savedAnswers, createId()));
    setIsDirty(false);
    setIsRestored(false);
  }

  async function handleSave(onSaved) {
    const answers = form.submitRow();
    if (answers) {
      await saveRow(answers);
      showSuccess(`${title} saved`);
      await onSaved(answers);
    }
  }

  async function handleDelete() {
    const isConfirmed = await confirmAction({
      title: `Delete ${formatInlineLabel(title)}?`,
      message: `It will be removed from ${section.title}, and later entries move up one number.`,
      confirmTitle: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRow(form.rowId);
      showSuccess(`${title} deleted`);
      await closeEditor();
    }
  }

  return (
    <Screen
      isEditor
      title={title}
      subtitle={siteName}
      headerBadge={null}
      headerAction={
        storedRow && (
          <IconButton
            icon="trash-outline"
            label={`Delete ${formatInlineLabel(title)}`}
            onPress={handleDelete}
          />
        )
      }
      submitCount={form.submitCount}
      footer={
        <ButtonRow>
          <Button title="Save" variant="secondary" onPress={() => handleSave(closeEditor)} />
          <Button title="Save & next" onPress={() => handleSave(openNextRow)} />
        </ButtonRow>
      }
    >
      {isRestored && (
        <Banner
          tone="info"
          message={`${title} was not saved last time. Your entries are restored.`}
        />
      )}
      <AnswerFieldsCard
        key={form.rowId}
        store={form.store}
        fields={section.fields}
        isSubmitted={form.submitCount > 0}
        autoFocusKey={shouldFocus ? firstField.key : null}
      />
    </Screen>
  );
}
