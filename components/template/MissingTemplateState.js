import { useSyncNow } from "../../hooks/useSyncStatus";
import EmptyState from "../ui/EmptyState";

export default function MissingTemplateState({ version }) {
  const syncNow = useSyncNow();
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="neutral"
      title="This form hasn't downloaded"
      message={`The inspection uses version ${version}, which arrives with the next sync. Its answers are safe.`}
      actionTitle="Sync now"
      onAction={syncNow}
    />
  );
}
