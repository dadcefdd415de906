import partition from "lodash/partition";
import { useState } from "react";

import OnlineOnlyBanner from "../../../components/account/OnlineOnlyBanner";
import AdminOnlyScreen from "../../../components/admin/AdminOnlyScreen";
import MemberRow from "../../../components/admin/MemberRow";
import OpenInvites from "../../../components/admin/OpenInvites";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import NoMatchState from "../../../components/ui/NoMatchState";
import SearchBar from "../../../components/ui/SearchBar";
import { useSession } from "../../../context/SessionContext";
import { useMembers } from "../../../hooks/useMembers";
import { useIsOnline, useSyncNow } from "../../../hooks/useSyncStatus";
import { createRowSearch } from "../../../utils/search";

const searchMembers = createRowSearch((member) => [member.displayName, member.email]);

export default function MembersScreen({ navigation }) {
  const [query, setQuery] = useState("");
  const { needsSignIn } = useSession();
  const isOnline = useIsOnline();
  const syncNow = useSyncNow();
  const { activeMembers, deactivatedMembers } = useMembers();
  const [labStaff, team] = partition(searchMembers(activeMembers, query), { role: "lab" });
  const canListInvites = isOnline && !needsSignIn && query === "";

  const sections = [
    { title: "Your team", rows: team },
    { title: "Lab staff", rows: labStaff },
    { title: "Deactivated", rows: searchMembers(deactivatedMembers, query) },
  ];

  return (
    <AdminOnlyScreen
      title="Members"
      isScrollable={false}
      footer={
        <Button
          title="Invite a member"
          icon="person-add-outline"
          onPress={() => navigation.navigate("InviteEditor")}
        />
      }
    >
      <CardList
        sections={sections}
        // The admin is a member, so an empty table has not been downloaded yet.
        isLoading={activeMembers.length === 0}
        onRefresh={syncNow}
        header={
          <>
            <OnlineOnlyBanner action="see invites or change a member" />
            <SearchBar placeholder="Name or email" value={query} onChange={setQuery} />
          </>
        }
        renderRow={(member) => <MemberRow member={member} />}
        // A new member has redeemed an invite, so the key reloads the list.
        footer={canListInvites && <OpenInvites key={activeMembers.length} />}
        empty={<NoMatchState noun="members" onClear={() => setQuery("")} />}
      />
    </AdminOnlyScreen>
  );
}
