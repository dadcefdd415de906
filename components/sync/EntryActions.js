import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useUnsentWorkActions } from "../../hooks/useUnsentWork";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";

/** Discard, which asks first, beside the action that recovers the entry. */
export default function EntryActions({ entry, name, discardMessage, actionTitle, onAction }) {
  const { discardEntry } = useUnsentWorkActions();

  const handleDiscard = useConfirmedAction({
    title: "Discard this change?",
    message: discardMessage,
    confirmTitle: "Discard",
    isDestructive: true,
    onConfirm: () => discardEntry(entry),
    successMessage: "Change discarded",
  });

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
