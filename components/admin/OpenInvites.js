import { useInviteActions, useInvites } from "../../hooks/useInvites";
import { useNow } from "../../hooks/useNow";
import Banner from "../ui/Banner";
import ListCard from "../ui/ListCard";
import SectionHeader from "../ui/SectionHeader";
import InviteRow from "./InviteRow";

/** Lists the invites that can still be redeemed. Renders nothing when there are none. */
export default function OpenInvites() {
  const now = useNow();
  const { invites, error, reloadInvites } = useInvites();
  const { revokeInvite } = useInviteActions();

  function handleRevoke(invite) {
    return revokeInvite(invite.id).finally(reloadInvites);
  }

  if (error) {
    return (
      <Banner
        tone="danger"
        message="Couldn't load the open invites."
        actionTitle="Retry"
        onAction={reloadInvites}
      />
    );
  }
  if (invites.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Open invites" />
      <ListCard>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} now={now} onRevoke={handleRevoke} />
        ))}
      </ListCard>
    </>
  );
}
