import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import Banner from "../ui/Banner";

/** Shown while `form`, a result of `useChildForm`, holds entries from an earlier visit. */
export default function RestoredDraftBanner({ form, code }) {
  const handleDiscard = useConfirmedAction({
    title: "Discard these entries?",
    message: `What you entered for ${code} and didn't save will be removed.`,
    confirmTitle: "Discard entries",
    isDestructive: true,
    onConfirm: form.discardDraft,
  });

  if (!form.isRestored) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="create-outline"
      message="These entries from earlier aren't saved yet."
      actionTitle="Discard"
      onAction={handleDiscard}
    />
  );
}
