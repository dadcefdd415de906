import { useFeedback } from "../../context/FeedbackContext";
import { useSession } from "../../context/SessionContext";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { formatCount } from "../../utils/format";
import Button from "../ui/Button";

function describeSignOut(unsentCount, email) {
  if (unsentCount === 0) {
    return { title: "Sign out?", message: "You'll need a connection to sign in again." };
  }
  return {
    title: `Sign out with ${formatCount(unsentCount, "unsent change")}?`,
    message: `Unsent work stays on this phone, but nobody else gets it until you sign in here again as ${email}.`,
    isDestructive: true,
  };
}

/** Signs a member out after a confirmation that counts their unsent work. */
export default function SignOutButton() {
  const { confirmAction } = useFeedback();
  const { user, signOut } = useSession();
  const { pendingCount, failedCount } = useSyncStatus();

  async function handlePress() {
    const description = describeSignOut(pendingCount + failedCount, user.email);
    if (
      await confirmAction({
        ...description,
        confirmTitle: "Sign out",
        cancelTitle: "Stay signed in",
      })
    ) {
      await signOut();
    }
  }

  return (
    <Button title="Sign out" icon="log-out-outline" variant="secondary" onPress={handlePress} />
  );
}
