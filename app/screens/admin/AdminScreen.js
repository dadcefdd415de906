import AdminOnlyScreen from "../../../components/admin/AdminOnlyScreen";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import Chip from "../../../components/ui/Chip";
import ListCard from "../../../components/ui/ListCard";
import ListRow from "../../../components/ui/ListRow";
import SectionHeader from "../../../components/ui/SectionHeader";
import { useSession } from "../../../context/SessionContext";
import { formatAddressInline } from "../../../domain/orders/shippingLabel";
import { useLabs } from "../../../hooks/useLabs";
import { useOrganizationLicenses } from "../../../hooks/useLicenses";
import { useMembers } from "../../../hooks/useMembers";
import { useSyncNow } from "../../../hooks/useSyncStatus";
import { formatCount, joinParts } from "../../../utils/format";

function OrganizationCard() {
  const { name, address, contactPhone, contactEmail } = useSession().organization;
  const contactLines = [formatAddressInline(address), contactPhone, contactEmail].filter(Boolean);
  return (
    <Card isBrand>
      <AppText variant="title" color="onBrand">
        {name}
      </AppText>
      <AppText variant="detail" color="onBrandMuted">
        {contactLines.join("\n") ||
          "Add your contact details below, so labs can reach you about an order."}
      </AppText>
    </Card>
  );
}

function LicensesRow({ onPress }) {
  const { expiring, expired, valid } = useOrganizationLicenses();
  const licenseCount = expiring.length + expired.length + valid.length;
  const summary = joinParts([
    formatCount(licenseCount, "license"),
    expired.length > 0 && `${expired.length} expired`,
  ]);
  return (
    <ListRow
      icon="ribbon-outline"
      title="Licenses"
      subtitle={licenseCount > 0 ? summary : "Everyone's expiration dates"}
      chip={expiring.length > 0 && <Chip label={`${expiring.length} expiring`} tone="warning" />}
      onPress={onPress}
    />
  );
}

export default function AdminScreen({ navigation }) {
  const syncNow = useSyncNow();
  const { activeMembers } = useMembers();
  const { labs } = useLabs();

  return (
    <AdminOnlyScreen
      title="Admin"
      onRefresh={syncNow}
      footer={
        <Button
          title="Invite a member"
          icon="person-add-outline"
          onPress={() => navigation.navigate("InviteEditor")}
        />
      }
    >
      <OrganizationCard />
      <SectionHeader title="People" />
      <ListCard>
        <ListRow
          icon="people-outline"
          title="Members"
          subtitle={formatCount(activeMembers.length, "active member")}
          onPress={() => navigation.navigate("Members")}
        />
        <LicensesRow onPress={() => navigation.navigate("Licenses")} />
      </ListCard>
      <SectionHeader title="Setup" />
      <ListCard>
        <ListRow
          icon="flask-outline"
          title="Labs"
          subtitle={labs.length > 0 ? formatCount(labs.length, "lab") : "Where you send samples"}
          onPress={() => navigation.navigate("Labs")}
        />
        <ListRow
          icon="document-text-outline"
          title="Templates"
          subtitle="The form for each specialty"
          onPress={() => navigation.navigate("Templates")}
        />
        <ListRow
          icon="business-outline"
          title="Organization details"
          subtitle="Name and contact for labs"
          onPress={() => navigation.navigate("OrganizationEditor")}
        />
      </ListCard>
    </AdminOnlyScreen>
  );
}
