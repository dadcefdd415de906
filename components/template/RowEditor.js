import { formatInlineLabel } from "../../domain/forms/formatAnswer";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useRowEditor } from "../../hooks/useRowEditor";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import AnswerFieldsCard from "./AnswerFieldsCard";

function DeleteRowButton({ section, rowTitle, onDelete }) {
  const label = `Delete ${formatInlineLabel(rowTitle)}`;
  const handlePress = useConfirmedAction({
    title: `${label}?`,
    message: `It will be removed from ${section.title}, and later entries move up one number.`,
    confirmTitle: "Delete",
    isDestructive: true,
    onConfirm: onDelete,
  });

  return <IconButton icon="trash-outline" label={label} onPress={handlePress} />;
}

/** The props are the options of `useRowEditor`. */
export default function RowEditor({ answerRows, initialRow, rowDraft }) {
  const { section, siteName } = answerRows;
  const editor = useRowEditor({ answerRows, initialRow, rowDraft });
  const { form, title, isStored, isRestored } = editor;
  const [firstField] = section.fields;
  const shouldFocus = !isStored && !firstField.carryOver;

  return (
    <Screen
      isEditor
      title={title}
      subtitle={siteName}
      headerBadge={null}
      headerAction={
        isStored && (
          <DeleteRowButton section={section} rowTitle={title} onDelete={editor.deleteStoredRow} />
        )
      }
      submitCount={form.submitCount}
      footer={
        <ButtonRow>
          <Button title="Save" variant="secondary" onPress={editor.saveAndCloseRow} />
          <Button title="Save & next" onPress={editor.saveAndOpenNextRow} />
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
