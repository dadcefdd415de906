import EmptyState from "../ui/EmptyState";

export default function CameraErrorState({ onRetry }) {
  return (
    <EmptyState
      icon="camera-outline"
      tone="danger"
      title="The camera didn't start"
      message="Another app may be using it. Close that app, then try again."
      actionTitle="Retry"
      onAction={onRetry}
    />
  );
}
