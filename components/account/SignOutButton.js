import { useSession } from "../../context/SessionContext";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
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
  const { user, signOut } = useSession();
  const unsentCount = useUnsentCount();

  const handlePress = useConfirmedAction({
    ...describeSignOut(unsentCount, user.email),
    confirmTitle: "Sign out",
    cancelTitle: "Stay signed in",
    onConfirm: signOut,
  });

  return (
    <Button title="Sign out" icon="log-out-outline" variant="secondary" onPress={handlePress} />
  );
}
