import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useUnreadableDraftActions } from "../../hooks/useDraft";
import Button from "./Button";
import EmptyState from "./EmptyState";
import Screen from "./Screen";

/** Replaces an editor whose draft could not be read, since an edit would overwrite that draft. */
export default function UnreadableDraftScreen({ title, draftKey, pluralNoun = "entries" }) {
  const { retryRead, discardDraft } = useUnreadableDraftActions(draftKey);
  const handleDiscard = useConfirmedAction({
    title: `Discard the unsaved ${pluralNoun}?`,
    message: "You can't get them back. Everything that you saved stays.",
    confirmTitle: "Discard",
    isDestructive: true,
    onConfirm: discardDraft,
  });

  return (
    <Screen title={title}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={`Unsaved ${pluralNoun} can't be read`}
        message="What you entered earlier hasn't been removed. Retry, or restart the app if this keeps happening."
        actionTitle="Retry"
        onAction={retryRead}
      />
      <Button variant="link" title="Discard them" onPress={handleDiscard} />
    </Screen>
  );
}
