import { ROLE_LABELS } from "../../domain/accounts";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useLab } from "../../hooks/useLabs";
import { formatShortDate } from "../../utils/format";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";

export default function InviteRow({ invite, now, onRevoke }) {
  const { lab } = useLab(invite.labId);
  const handleRevoke = useConfirmedAction({
    title: `Revoke the invite for ${invite.inviteeName}?`,
    message: "Their code stops working. You can invite them again.",
    confirmTitle: "Revoke invite",
    isDestructive: true,
    onConfirm: () => onRevoke(invite),
    successMessage: "Invite revoked",
  });
  return (
    <ListRow
      icon="ticket-outline"
      tone="warning"
      title={invite.inviteeName}
      subtitle={`${lab?.name ?? ROLE_LABELS[invite.role]}\nExpires ${formatShortDate(invite.expiresAt, now)}`}
      right={
        <Button
          title="Revoke"
          label={`Revoke the invite for ${invite.inviteeName}`}
          variant="link"
          onPress={handleRevoke}
        />
      }
    />
  );
}
