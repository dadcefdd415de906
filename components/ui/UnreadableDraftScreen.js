import EmptyState from "./EmptyState";
import Screen from "./Screen";

/** Replaces an editor whose draft could not be read, since an edit would overwrite that draft. */
export default function UnreadableDraftScreen({ title, onRetry }) {
  return (
    <Screen title={title}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title="Unsaved entries can't be read"
        message="What you entered earlier hasn't been removed. Retry, or restart the app if this keeps happening."
        actionTitle="Retry"
        onAction={onRetry}
      />
    </Screen>
  );
}
