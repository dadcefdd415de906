import { useFeedback } from "../../context/FeedbackContext";
import { useUnsentWorkActions } from "../../hooks/useUnsentWork";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";

/** Discard, which asks first, beside the action that recovers the entry. */
export default function EntryActions({ entry, name, getDiscardMessage, actionTitle, onAction }) {
  const { confirmAction, showSuccess } = useFeedback();
  const { discardEntry } = useUnsentWorkActions();

  async function handleDiscard() {
    const isConfirmed = await confirmAction({
      title: "Discard this change?",
      message: getDiscardMessage(),
      confirmTitle: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardEntry(entry);
      showSuccess("Change discarded");
    }
  }

  // The key resets the buttons' busy state when the list recycles this cell for another entry.
  return (
    <ButtonRow key={entry.id}>
      <Button
        title="Discard"
        label={`Discard ${name}`}
        variant="danger"
        isCompact
        onPress={handleDiscard}
      />
      <Button
        title={actionTitle}
        label={`${actionTitle} ${name}`}
        variant="secondary"
        isCompact
        onPress={onAction}
      />
    </ButtonRow>
  );
}
