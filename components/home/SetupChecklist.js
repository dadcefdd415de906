import { useNavigation } from "@react-navigation/native";

import { useSetupProgress } from "../../hooks/useHome";
import { useIsAdmin } from "../../hooks/useIsAdmin";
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
  const isAdmin = useIsAdmin();
  const progress = useSetupProgress();

  return (
    <ListCard>
      {isAdmin && (
        <ChecklistRow
          icon="flask-outline"
          title="Add a lab"
          subtitle="Where you send samples"
          routeName="LabEditor"
          isDone={progress.hasLab}
        />
      )}
      <ChecklistRow
        icon="business-outline"
        title="Create a site"
        subtitle="The building you will inspect"
        routeName="SiteEditor"
        isDone={progress.hasSite}
      />
      <ChecklistRow
        icon="ribbon-outline"
        title="Add your license"
        subtitle="Needed for lead and asbestos"
        routeName="LicenseEditor"
        isDone={progress.hasLicense}
      />
      {isAdmin && (
        <ChecklistRow
          icon="people-outline"
          title="Invite your team"
          subtitle="Inspectors and lab staff"
          routeName="InviteEditor"
          isDone={progress.hasOtherMembers}
        />
      )}
      {isAdmin && (
        <ChecklistRow
          icon="call-outline"
          title="Add contact details"
          subtitle="For labels and reports"
          routeName="OrganizationEditor"
          isDone={progress.hasContactDetails}
        />
      )}
    </ListCard>
  );
}
