import MemberCard from "../../../components/account/MemberCard";
import SignInBanner from "../../../components/account/SignInBanner";
import SignOutButton from "../../../components/account/SignOutButton";
import MemberLicenses from "../../../components/licenses/MemberLicenses";
import ListCard from "../../../components/ui/ListCard";
import ListRow from "../../../components/ui/ListRow";
import Screen from "../../../components/ui/Screen";
import SectionHeader from "../../../components/ui/SectionHeader";
import { useSession } from "../../../context/SessionContext";
import { INSPECTING_ROLES } from "../../../domain/roles";
import { useSyncNow, useUnsentCount } from "../../../hooks/useSyncStatus";
import { formatCount } from "../../../utils/format";

export default function ProfileScreen({ navigation }) {
  const { user, member } = useSession();
  const syncNow = useSyncNow();
  const unsentCount = useUnsentCount();

  return (
    <Screen title="Profile" onRefresh={syncNow} footer={<SignOutButton />}>
      <SignInBanner />
      <MemberCard member={member} />
      {INSPECTING_ROLES.includes(member.role) && (
        <MemberLicenses title="My licenses" memberId={member.id} />
      )}
      <SectionHeader title="Account" />
      <ListCard>
        <ListRow
          icon="cloud-offline-outline"
          title="Offline data"
          subtitle={
            unsentCount > 0
              ? formatCount(unsentCount, "unsent change")
              : "What's stored on this phone"
          }
          onPress={() => navigation.navigate("OfflineData")}
        />
        <ListRow
          icon="phone-portrait-outline"
          title="Sign in on another device"
          onPress={() => navigation.navigate("SignInCode")}
        />
        <ListRow
          icon="key-outline"
          title="Reset password"
          onPress={() => navigation.navigate("PasswordReset", { email: user.email })}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          titleColor="danger"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListCard>
    </Screen>
  );
}
