import { useFeedback } from "../../context/FeedbackContext";
import { useInviteActions, useInvites } from "../../hooks/useInvites";
import { useNow } from "../../hooks/useNow";
import Banner from "../ui/Banner";
import ListCard from "../ui/ListCard";
import SectionHeader from "../ui/SectionHeader";
import InviteRow from "./InviteRow";

/** Lists the invites that can still be redeemed. Renders nothing when there are none. */
export default function OpenInvites() {
  const now = useNow();
  const { confirmAction, showSuccess } = useFeedback();
  const { invites, error, reloadInvites } = useInvites();
  const { revokeInvite } = useInviteActions();

  async function handleRevoke(invite) {
    const isConfirmed = await confirmAction({
      title: `Revoke the invite for ${invite.inviteeName}?`,
      message: "Their code stops working. You can invite them again.",
      confirmTitle: "Revoke invite",
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeInvite(invite.id).finally(reloadInvites);
      showSuccess("Invite revoked");
    }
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
