import AdminOnlyScreen from "../../../components/admin/AdminOnlyScreen";
import LicenseRow from "../../../components/licenses/LicenseRow";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import NoRecordsState from "../../../components/ui/NoRecordsState";
import { EXPIRY_WARNING_DAY_COUNT } from "../../../domain/licenses";
import { useOrganizationLicenses } from "../../../hooks/useLicenses";
import { useMembers } from "../../../hooks/useMembers";
import { useToday } from "../../../hooks/useNow";
import { useSyncNow } from "../../../hooks/useSyncStatus";

export default function LicensesScreen({ navigation }) {
  const syncNow = useSyncNow();
  const today = useToday();
  const { activeMembers } = useMembers();
  const { expiring, expired, valid, isLoading } = useOrganizationLicenses();
  const namesByMemberId = new Map(activeMembers.map(({ id, displayName }) => [id, displayName]));
  const sections = [
    { title: `Expiring within ${EXPIRY_WARNING_DAY_COUNT} days`, rows: expiring },
    { title: "Expired", rows: expired },
    { title: "Valid", rows: valid },
  ];

  return (
    <AdminOnlyScreen
      title="Licenses"
      isScrollable={false}
      footer={
        <Button
          title="Add license"
          icon="add"
          onPress={() => navigation.navigate("LicenseEditor", { memberId: null })}
        />
      }
    >
      <CardList
        sections={sections}
        isLoading={isLoading}
        onRefresh={syncNow}
        renderRow={(license) => (
          <LicenseRow
            license={license}
            today={today}
            holderName={namesByMemberId.get(license.memberId)}
          />
        )}
        empty={
          <NoRecordsState
            icon="ribbon-outline"
            title="No licenses yet"
            message="Licenses that you or your inspectors add are listed here, the next to expire first."
          />
        }
      />
    </AdminOnlyScreen>
  );
}
