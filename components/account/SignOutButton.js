import { useFeedback } from "../../context/FeedbackContext";
import { useSession } from "../../context/SessionContext";
import { useUnsentCount } from "../../hooks/useSyncStatus";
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
  const unsentCount = useUnsentCount();

  async function handlePress() {
    const isConfirmed = await confirmAction({
      ...describeSignOut(unsentCount, user.email),
      confirmTitle: "Sign out",
      cancelTitle: "Stay signed in",
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Button title="Sign out" icon="log-out-outline" variant="secondary" onPress={handlePress} />
  );
}
