import { useSyncNow } from "../../hooks/useSyncStatus";
import EmptyState from "../ui/EmptyState";

export default function MissingTemplateState({ version }) {
  const syncNow = useSyncNow();
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="neutral"
      title="This form hasn't downloaded"
      message={`The answers are safe. Version ${version} of the form arrives with the next sync.`}
      actionTitle="Sync now"
      onAction={syncNow}
    />
  );
}
