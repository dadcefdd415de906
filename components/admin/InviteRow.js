import { ROLE_LABELS } from "../../domain/accounts";
import { useLab } from "../../hooks/useLabs";
import { formatShortDate } from "../../utils/format";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";

export default function InviteRow({ invite, now, onRevoke }) {
  const { lab } = useLab(invite.labId);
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
          onPress={() => onRevoke(invite)}
        />
      }
    />
  );
}
