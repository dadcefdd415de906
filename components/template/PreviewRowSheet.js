import { useServices } from "../../context/ServicesContext";
import { buildNextRow, upsertRow } from "../../domain/forms/rows";
import { useRowForm } from "../../hooks/useRowForm";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import AnswerFieldsCard from "./AnswerFieldsCard";

/** Edits the row `rowId`, or a new row, of a repeating section in the preview's `store`. */
export default function PreviewRowSheet({ store, sectionKey, rowId, onClose }) {
  const { createId } = useServices();
  const outerStates = store.getStates();
  const { field: section, answer, rows } = outerStates.get(sectionKey);
  const storedRow = rows.find((row) => row.id === rowId);
  const form = useRowForm({
    section,
    outerStates,
    getInitialAnswers: () =>
      storedRow?.answers ?? buildNextRow(section, rows.at(-1)?.answers, createId()),
  });

  function handleSave() {
    const answers = form.submitRow();
    if (answers) {
      store.setAnswer(sectionKey, upsertRow(answer ?? [], answers));
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title={`${section.rowLabel} ${storedRow?.number ?? rows.length + 1}`}
      onClose={onClose}
      footer={<Button title="Save" onPress={handleSave} />}
    >
      <AnswerFieldsCard
        store={form.store}
        fields={section.fields}
        isSubmitted={form.submitCount > 0}
      />
    </Sheet>
  );
}
