import { useNavigation } from "@react-navigation/native";

import { useSession } from "../../context/SessionContext";
import { useLabs } from "../../hooks/useLabs";
import { useMyLicenses } from "../../hooks/useLicenses";
import { useRecentRows } from "../../hooks/useRows";
import Chip from "../ui/Chip";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

function ChecklistRow({ routeName, isDone, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      chip={isDone && <Chip label="Done" tone="success" icon="checkmark" />}
      onPress={() => navigation.navigate(routeName, {})}
    />
  );
}

export default function SetupChecklist() {
  const { member, organization } = useSession();
  const isAdmin = member.role === "admin";
  const { labs } = useLabs();
  const { licenses } = useMyLicenses();
  const { rows: sites } = useRecentRows("sites");
  const { rows: members } = useRecentRows("members");

  return (
    <ListCard>
      {isAdmin && (
        <ChecklistRow
          icon="flask-outline"
          title="Add a lab"
          subtitle="Where you send your samples"
          routeName="LabEditor"
          isDone={labs.length > 0}
        />
      )}
      <ChecklistRow
        icon="business-outline"
        title="Create a site"
        subtitle="The building you will inspect"
        routeName="SiteEditor"
        isDone={sites.length > 0}
      />
      <ChecklistRow
        icon="ribbon-outline"
        title="Add your license"
        subtitle="Needed for lead and asbestos"
        routeName="LicenseEditor"
        isDone={licenses.length > 0}
      />
      {isAdmin && (
        <ChecklistRow
          icon="people-outline"
          title="Invite your team"
          subtitle="Inspectors and lab staff"
          routeName="InviteEditor"
          isDone={members.length > 1}
        />
      )}
      {isAdmin && (
        <ChecklistRow
          icon="call-outline"
          title="Add contact details"
          subtitle="For labels and reports"
          routeName="OrganizationEditor"
          isDone={Boolean(organization.address || organization.contactPhone)}
        />
      )}
    </ListCard>
  );
}
