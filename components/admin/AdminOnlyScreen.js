import { useIsAdmin } from "../../hooks/useIsAdmin";
import EmptyState from "../ui/EmptyState";
import Screen from "../ui/Screen";

/** A Screen that shows its content and actions to admins only, however it was reached. */
export default function AdminOnlyScreen(screenProps) {
  const isAdmin = useIsAdmin();

  if (isAdmin) {
    return <Screen {...screenProps} />;
  }
  return (
    <Screen title="Admin">
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title="For admins only"
        message="Ask an admin of your organization to make this change."
      />
    </Screen>
  );
}
