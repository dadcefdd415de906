import SignInBanner from "../../../components/account/SignInBanner";
import SignOutButton from "../../../components/account/SignOutButton";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { useSession } from "../../../context/SessionContext";
import { useUnsentCount } from "../../../hooks/useSyncStatus";
import { formatCount } from "../../../utils/format";

/** Sync stays subscribed to the member's row, so a reactivation replaces this screen. */
export default function DeactivatedScreen({ navigation }) {
  const { user, member, organization, signOut } = useSession();
  const unsentCount = useUnsentCount();
  const organizationName = organization?.name ?? "your organization";

  if (member.deleted) {
    return (
      <Screen
        title="Labbound"
        subtitle={user.email}
        footer={<Button title="Sign out" onPress={signOut} />}
      >
        <EmptyState
          icon="person-remove-outline"
          tone="neutral"
          title="This account was deleted"
          message={`It was deleted on another device. The records you synced stay with ${organizationName}. Signing out erases the rest from this phone.`}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Labbound"
      subtitle={user.email}
      footer={
        <>
          <SignOutButton />
          <Button
            title="Delete account"
            variant="link"
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </>
      }
    >
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title="Your account is deactivated"
        message={`Ask an admin at ${organizationName} to reactivate it. The app opens again as soon as they do.`}
      />
      <SignInBanner message="Sign in to check whether you've been reactivated." />
      {unsentCount > 0 && (
        <Banner
          tone="info"
          icon="cloud-upload-outline"
          title={formatCount(unsentCount, "unsent change")}
          message="Your work stays on this phone and is sent once you're reactivated."
        />
      )}
    </Screen>
  );
}
