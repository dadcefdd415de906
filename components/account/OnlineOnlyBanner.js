import { useSession } from "../../context/SessionContext";
import { useIsOnline } from "../../hooks/useSyncStatus";
import Banner from "../ui/Banner";
import SignInBanner from "./SignInBanner";

/** Renders while offline or unauthenticated. `action` completes a sentence: "invite a member". */
export default function OnlineOnlyBanner({ action }) {
  const { needsSignIn } = useSession();
  const isOnline = useIsOnline();

  if (needsSignIn) {
    return <SignInBanner message={`Sign in to ${action}.`} />;
  }
  if (isOnline) {
    return null;
  }
  return <Banner icon="cloud-offline-outline" message={`You're offline. Connect to ${action}.`} />;
}
