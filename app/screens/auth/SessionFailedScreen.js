import Button from "../../../components/ui/Button";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { useSession } from "../../../context/SessionContext";

const CONNECTION_ERROR_CODES = ["unavailable", "deadline-exceeded", "internal"];

const CONNECTION_FAILURE = {
  icon: "cloud-offline-outline",
  tone: "neutral",
  title: "Can't reach the server",
  message: "Finishing your sign-in needs a connection. After that, Labbound works offline.",
};

const STORAGE_FAILURE = {
  icon: "alert-circle-outline",
  tone: "danger",
  title: "Couldn't open your records",
  message:
    "Nothing was removed. If Retry doesn't help, free some space or restart this phone. Don't uninstall the app: that would erase unsent work.",
};

export default function SessionFailedScreen() {
  const { error, restoreSession, signOut } = useSession();
  const isConnectionFailure = CONNECTION_ERROR_CODES.includes(error.code);
  return (
    <Screen
      title="Labbound"
      footer={
        <>
          <Button title="Retry" icon="refresh" onPress={restoreSession} />
          <Button title="Sign out" variant="link" onPress={signOut} />
        </>
      }
    >
      <EmptyState {...(isConnectionFailure ? CONNECTION_FAILURE : STORAGE_FAILURE)} />
    </Screen>
  );
}
